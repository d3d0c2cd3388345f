import type { Report } from '@villa/domain/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useAccountList } from '@/hooks/account/useAccountList';
import { ReportCard } from './ReportCard';

export function MyReports(): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useAccountList<Report>('reports', '/me/reports')}
      keyOf={({ id }) => id}
      renderItem={(report) => <ReportCard report={report} />}
      empty={
        <EmptyState
          icon="flag-outline"
          title={t('reports.empty')}
          hint={t('reports.emptyHint')}
        />
      }
    />
  );
}
