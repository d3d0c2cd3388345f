import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account/AccountGate';
import { NoticeList } from '@/components/account/NoticeList';

export default function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountGate title={t('account.notices.title')}>
      {() => <NoticeList />}
    </AccountGate>
  );
}
