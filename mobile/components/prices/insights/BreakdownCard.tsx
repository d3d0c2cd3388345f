import type { CategoryQuery } from '@villa/domain/api/prices';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { useBreakdown } from '@/hooks/prices/queries';
import { useFormat } from '@/hooks/useFormat';
import { type GroupKey, breakdownGroups } from './breakdown-groups';
import { FigureRow } from './FigureRow';
import { InsightCard } from './InsightCard';

export function BreakdownCard(query: CategoryQuery): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [wanted, setWanted] = useState<GroupKey>('area');
  return (
    <InsightCard
      testID="breakdown"
      title={t('prices.breakdown.title')}
      measure={t('prices.chart.medianPer', { unit: format.unitSymbol })}
      query={useBreakdown(query)}
    >
      {(breakdown) => {
        const groups = breakdownGroups(breakdown, t, format);
        const group = groups.find(({ key }) => key === wanted) ?? groups[0];
        if (!group)
          return <Notice tone="neutral" text={t('prices.noPooledDeals')} />;
        const figures = group.rows.map(({ figure }) => figure);
        return (
          <>
            <Segmented
              label={t('prices.breakdown.label')}
              options={groups.map(({ key }) => ({
                value: key,
                label: t(`prices.breakdown.${key}`),
              }))}
              value={group.key}
              onChange={setWanted}
            />
            {group.rows.map((row) => (
              <FigureRow key={row.label} {...row} among={figures} />
            ))}
            {group.finding && (
              <Notice icon="bulb-outline" text={group.finding} />
            )}
          </>
        );
      }}
    </InsightCard>
  );
}
