import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';

export default function MissingPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <PageTitle title={t('common.appName')} />
      <EmptyState
        icon="compass-outline"
        title={t('common.missingPage.title')}
        hint={t('common.missingPage.hint')}
        action={{
          label: t('common.missingPage.action'),
          onPress: () => router.replace('/'),
        }}
      />
    </Screen>
  );
}
