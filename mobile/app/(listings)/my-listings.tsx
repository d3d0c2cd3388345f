import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account/AccountGate';
import { MyListings } from '@/components/post/MyListings';

export default function MyListingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountGate title={t('post.mine.title')}>
      {(user) => <MyListings key={user.id} userId={user.id} />}
    </AccountGate>
  );
}
