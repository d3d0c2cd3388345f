import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '@/constants/theme';
import { useIsSample } from '@/hooks/useIsSample';
import { makeStyles } from '@/hooks/useTheme';
import { Text } from './Text';

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    backgroundColor: colors.cautionTint,
    paddingVertical: 3,
    paddingHorizontal: space.sm,
  },
}));

export function SampleStrip(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useIsSample()) return null;
  return (
    <Text variant="caption" bold center color="caution" style={styles.strip}>
      {t('common.sample')}
    </Text>
  );
}
