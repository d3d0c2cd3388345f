import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ModeratorGate } from '@/components/reports/ModeratorGate';
import { AnnouncementForm } from '@/components/reports/AnnouncementForm';

export default function AnnounceScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ModeratorGate title={t('reports.announce.open')}>
      <AnnouncementForm />
    </ModeratorGate>
  );
}
