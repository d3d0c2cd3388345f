import type { TrendsResponse } from '@villa/domain/api/trends';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ChartCursor } from '@/components/charts/ChartCursor';
import { LegendMark } from '@/components/charts/ChartLegend';
import { ChartScrubber } from '@/components/charts/ChartScrubber';
import type { Heights } from '@/components/charts/paths';
import type { Plot } from '@/components/charts/plot';
import { Column, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useWords } from '@/hooks/trends/useWords';
import { makeStyles } from '@/hooks/useTheme';
import { lastIndexWithValue } from '@/utils/trends/figures';

export interface ChartedRow {
  key: string;
  name: string;
  colour: string;
  /** Where it is drawn each month, in the axis's unit. */
  levels: readonly (number | null)[];
  textAt: (index: number) => string;
}

interface MonthReaderProps {
  label: string;
  trends: TrendsResponse;
  rows: ChartedRow[];
  plot: Plot;
  dotHeights: Heights[];
  height: number;
  children: ReactNode;
}

const useStyles = makeStyles(({ colors }) => ({
  readout: {
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  month: { minHeight: 22 },
  name: { flex: 1 },
}));

/** Holds the month being read. The drawing comes as children, so a drag never redraws it. */
export function MonthReader({
  label,
  trends,
  rows,
  plot,
  dotHeights,
  height,
  children,
}: MonthReaderProps): ReactElement {
  const { t, format } = useWords();
  const styles = useStyles();
  const [picked, setPicked] = useState<number>();
  const index = picked ?? lastIndexWithValue(trends.overall.values);
  const month = format.month(trends.months[index] ?? trends.to);
  const hollow = trends.provisional[index];
  const missing =
    trends.measure !== 'interest' && trends.overall.values[index] === null;
  const mark =
    (hollow && t('trends.history.provisional')) ||
    (missing && t('trends.history.missing'));
  const spoken = [
    month,
    mark,
    ...rows.map((row) => `${row.name} ${row.textAt(index)}`),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Column>
      <View style={{ height }}>
        {children}
        <ChartCursor
          plot={plot}
          index={index}
          dots={rows.map(({ colour }, position) => ({
            y: dotHeights[position]?.[index] ?? null,
            color: colour,
            hollow,
          }))}
        />
        <ChartScrubber
          plot={plot}
          index={index}
          onChange={setPicked}
          label={label}
          valueText={spoken}
        />
      </View>
      <Column aria-hidden gap="xs" style={styles.readout}>
        <Row spread style={styles.month}>
          <Text variant="small" bold>
            {month}
          </Text>
          {mark && <Tag label={mark} tone="caution" />}
        </Row>
        {rows.map((row) => (
          <Row key={row.key}>
            <LegendMark mark="square" color={row.colour} />
            <Text variant="small" color="secondary" style={styles.name}>
              {row.name}
            </Text>
            <Text variant="small" bold>
              {row.textAt(index)}
            </Text>
          </Row>
        ))}
      </Column>
    </Column>
  );
}
