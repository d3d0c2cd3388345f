import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ModeratorGate } from '@/components/reports/ModeratorGate';
import { ReportQueue } from '@/components/reports/ReportQueue';

export default function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ModeratorGate title={t('common.screens.moderation')}>
      <ReportQueue />
    </ModeratorGate>
  );
}
