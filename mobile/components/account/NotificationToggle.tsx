import type { User } from '@villa/domain/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';
import { FormError } from '@/components/ui/FormError';
import { ListRow } from '@/components/ui/ListRow';
import { useSaveProfile } from '@/hooks/account/useProfile';
import { useTheme } from '@/hooks/useTheme';

export function NotificationToggle({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const save = useSaveProfile();
  return (
    <>
      <ListRow
        icon="notifications-outline"
        title={t('account.notices.toggle')}
        subtitle={t('account.notices.toggleHint')}
        right={
          <Switch
            aria-label={t('account.notices.toggle')}
            value={
              save.isPending ? save.variables.notifyOptIn : user.notifyOptIn
            }
            disabled={save.isPending}
            trackColor={{ true: colors.brand, false: colors.inputBorder }}
            onValueChange={(notifyOptIn) =>
              save.mutate({ notifyOptIn, pushToken: null })
            }
          />
        }
      />
      <FormError error={save.error} />
    </>
  );
}
