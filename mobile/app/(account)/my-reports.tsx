import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account/AccountGate';
import { MyReports } from '@/components/reports/MyReports';

export default function MyReportsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountGate title={t('reports.mine')}>{() => <MyReports />}</AccountGate>
  );
}
