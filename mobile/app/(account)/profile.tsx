import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account/AccountGate';
import { ProfileForm } from '@/components/account/ProfileForm';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountGate holdsForm title={t('account.profile.title')}>
      {(user) => <ProfileForm user={user} />}
    </AccountGate>
  );
}
