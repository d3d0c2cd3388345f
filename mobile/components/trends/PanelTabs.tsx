import {
  TREND_DIMENSIONS,
  type TrendDimension,
} from '@villa/domain/api/trends';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/useTheme';

export const PANEL_ICONS: Record<TrendDimension, IconName> = {
  region: 'location-outline',
  line: 'subway-outline',
  price_band: 'cash-outline',
  area_band: 'resize-outline',
  gender: 'people-outline',
};

const useStyles = makeStyles(({ colors, shadow }) => ({
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.pill - space.xs,
  },
  selected: { backgroundColor: colors.brandText },
}));

interface PanelTabsProps {
  value: TrendDimension;
  onChange: (dimension: TrendDimension) => void;
}

/** Icon above label, so that all five panels show at once on the narrowest phone. */
export function PanelTabs({ value, onChange }: PanelTabsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('trends.panel')} style={styles.track}>
      {TREND_DIMENSIONS.map((dimension) => {
        const selected = dimension === value;
        return (
          <Touchable
            key={dimension}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(dimension)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Icon
              name={PANEL_ICONS[dimension]}
              color={selected ? 'onBrand' : 'brandText'}
            />
            <Text
              variant="caption"
              bold
              numberOfLines={1}
              adjustsFontSizeToFit
              color={selected ? 'onBrand' : 'text'}
            >
              {t(`trends.tab.${dimension}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
