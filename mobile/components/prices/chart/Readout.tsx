import type { PricePoint } from '@villa/domain/api/prices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LegendMark } from '@/components/charts/ChartLegend';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles } from '@/hooks/useTheme';
import type { PriceLine } from '@/utils/prices/chart-model';
import { medianText, middleHalfText } from '@/utils/prices/figures';
import { caveatsOf } from './describe-point';

interface ReadoutProps {
  point: PricePoint;
  onOpenDeals: () => void;
}

export const READOUT_HEIGHT = 50;

const useStyles = makeStyles(({ colors }) => ({
  readout: {
    minHeight: READOUT_HEIGHT,
    paddingLeft: 10,
    paddingRight: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  words: { flex: 1 },
}));

const CHEVRON = <Icon name="chevron-forward" size={14} />;

/** The month under the cursor, and the way to its deals. Its height never changes during a drag. */
export function Readout({ point, onOpenDeals }: ReadoutProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const caveats = caveatsOf(point, t);
  const spread = `${t('prices.chart.middleHalf')} ${middleHalfText(point, format)}`;
  const details = caveats.length > 0 ? caveats : [spread];
  return (
    <Touchable testID="readout" onPress={onOpenDeals} style={styles.readout}>
      <Row gap="xs">
        <Text variant="small" bold numberOfLines={1} style={styles.words}>
          {format.month(point.month)}
          {point.medianPerM2 !== null && ` · ${medianText(point, format)}`}
        </Text>
        <Text variant="caption" bold color="brandText">
          {point.loaded && t('prices.deals', { count: point.sampleCount })}
        </Text>
        {CHEVRON}
      </Row>
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {details.join(' · ')}
      </Text>
    </Touchable>
  );
}

/** Names each compared line, with its figure for the month under the cursor. */
export function ComparedFigures({
  lines,
  index,
}: {
  lines: readonly PriceLine[];
  index: number;
}): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  return (
    <View testID="compared">
      {lines.map(({ label, color, points }, place) => (
        <Row key={place}>
          <LegendMark mark="line" color={color} />
          <Text
            variant="small"
            color="secondary"
            numberOfLines={1}
            style={styles.words}
          >
            {label}
          </Text>
          <Text variant="small" bold>
            {medianText(points[index], format)}
          </Text>
        </Row>
      ))}
    </View>
  );
}
