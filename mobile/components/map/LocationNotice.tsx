import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { useLocation } from '@/stores/location';

/** Says why there is no position, and what to do about it. */
export function LocationNotice({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useLocation();
  if (status === 'found' || status === 'unknown') return null;

  const retry = { label: t('common.retry'), onPress: onRetry };
  if (status === 'unavailable')
    return (
      <Notice
        tone="caution"
        icon="navigate-outline"
        text={t('map.unavailable')}
        action={retry}
      />
    );
  // A page cannot open the browser's settings.
  if (Platform.OS === 'web')
    return (
      <Notice
        icon="navigate-outline"
        text={t('map.deniedInBrowser')}
        action={retry}
      />
    );
  return (
    <Notice
      icon="navigate-outline"
      text={t('map.denied')}
      action={{
        label: t('common.openSettings'),
        onPress: () => void Linking.openSettings(),
      }}
    />
  );
}
