import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function BrokenLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="help-circle-outline"
        title={t('common.missingPage.title')}
        hint={t('common.missingPage.hint')}
        action={{
          label: t('prices.goToPrices'),
          onPress: () => router.dismissTo('/prices'),
        }}
      />
    </Screen>
  );
}
