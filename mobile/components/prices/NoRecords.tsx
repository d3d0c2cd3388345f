import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';

interface NoRecordsProps {
  /** True when the server holds no records at all, not just none for this province. */
  isStoreEmpty: boolean;
  onRetry: () => void;
}

export function NoRecords({
  isStoreEmpty,
  onRetry,
}: NoRecordsProps): ReactElement {
  const { t } = useTranslation();
  if (!isStoreEmpty) {
    return (
      <EmptyState
        icon="calendar-clear-outline"
        title={t('prices.noData')}
        hint={t('prices.noProvince')}
        action={{
          label: t('common.screens.about'),
          onPress: () => router.push('/about'),
        }}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon="file-tray-outline"
        title={t('prices.emptyStore.title')}
        hint={t('prices.emptyStore.hint')}
      />
      <Notice
        tone="neutral"
        icon="terminal-outline"
        text={t('prices.emptyStore.command')}
      />
      <Button variant="brand" label={t('common.retry')} onPress={onRetry} />
    </>
  );
}
