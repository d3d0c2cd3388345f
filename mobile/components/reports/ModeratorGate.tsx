import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '@/components/account/AccountGate';
import { EmptyState } from '@/components/ui/EmptyState';

export function ModeratorGate({
  title,
  children,
}: {
  title: string;
  children: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <AccountGate holdsForm title={title}>
      {({ role }) =>
        role === 'moderator' ? (
          children
        ) : (
          <EmptyState
            icon="lock-closed-outline"
            title={t('reports.queue.onlyModerators')}
          />
        )
      }
    </AccountGate>
  );
}
