import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account/AccountGate';
import { InterestsForm } from '@/components/account/InterestsForm';

export default function InterestsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountGate holdsForm title={t('account.interests.title')}>
      {(user) => <InterestsForm user={user} />}
    </AccountGate>
  );
}
