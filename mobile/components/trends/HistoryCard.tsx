import type { TrendsResponse } from '@villa/domain/api/trends';
import type { ReactElement } from 'react';
import { countAxis } from '@/components/charts/axes';
import { Card } from '@/components/ui/Card';
import { useWords } from '@/hooks/trends/useWords';
import type { TrendRow } from '@/utils/trends/rows';
import { MOST_CHARTED } from '@/utils/trends/selection';
import { amountText } from '@/utils/trends/wording';
import { HistoryLine } from './HistoryLine';
import { MonthChart } from './MonthChart';
import type { ChartedRow } from './MonthReader';

// Beyond three years the months are a thicket, so the eye is given an average to follow.
const MOST_PLAIN_MONTHS = 36;

export function HistoryCard({
  trends,
  rows,
}: {
  trends: TrendsResponse;
  rows: TrendRow[];
}): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const charted = rows.map(
    ({ key, fullName, paint: colour, values }): ChartedRow => ({
      key,
      name: fullName,
      colour,
      levels: values,
      textAt: (index) => {
        const value = values[index] ?? null;
        return value === null ? '–' : amountText(words, trends.measure, value);
      },
    }),
  );
  const averaged = trends.months.length > MOST_PLAIN_MONTHS;
  const hint =
    trends.series.length > 1
      ? t('trends.history.hint', {
          most: Math.min(MOST_CHARTED, trends.series.length),
        })
      : undefined;
  const highest = Math.max(
    0,
    ...rows.flatMap(({ values }) => values.map((value) => value ?? 0)),
  );

  return (
    <Card
      testID="trends-history"
      title={t('trends.history.title')}
      subtitle={averaged ? t('trends.history.averaged') : hint}
    >
      <MonthChart
        dots
        label={t('trends.history.title')}
        trends={trends}
        rows={charted}
        axis={countAxis(highest)}
        tickLabel={(tick) => format.count(tick)}
        draw={(plot, heights) =>
          charted
            .map(({ key, colour }, position) => (
              <HistoryLine
                key={key}
                plot={plot}
                heights={heights[position] ?? []}
                marked={trends.provisional}
                colour={colour}
                averaged={averaged}
              />
            ))
            // The largest row is drawn last, on top.
            .reverse()
        }
      />
    </Card>
  );
}
