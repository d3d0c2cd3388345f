import type { TrendsResponse } from '@villa/domain/api/trends';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChangeLabel } from '@/components/ui/ChangeLabel';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/trends/useWords';
import { changePercent, isThinChange, percentOf } from '@/utils/trends/figures';
import type { TrendRow } from '@/utils/trends/rows';
import { amountText } from '@/utils/trends/wording';
import { LineBadge } from './LineBadge';
import { RankedBar } from './RankedBar';

export interface RowProps {
  trends: TrendsResponse;
  row: TrendRow;
  /** The total that fills a bar. */
  longest: number;
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });

export function RowFigures({ trends, row, longest }: RowProps): ReactElement {
  const words = useWords();
  const { t, format } = words;
  const withheld = trends.measure === 'interest' && row.total === 0;
  const share = t('trends.ranking.share', { share: format.percent(row.share) });

  return (
    <Column fill gap="xs">
      <Row>
        <Row fill gap="xs">
          {row.badge && row.colour && (
            <LineBadge badge={row.badge} colour={row.colour} />
          )}
          <Text bold style={styles.name}>
            {row.name}
          </Text>
          {trends.dimension === 'region' && (
            <Icon name="chevron-forward" size={14} color="secondary" />
          )}
        </Row>
        <Text bold color={withheld ? 'secondary' : 'text'}>
          {withheld
            ? t('trends.ranking.withheld')
            : amountText(words, trends.measure, row.total)}
        </Text>
      </Row>
      <RankedBar percent={percentOf(row.total, longest)} colour={row.paint} />
      <Row spread>
        <Text variant="caption" color="secondary" style={styles.name}>
          {withheld
            ? t('trends.ranking.underFive')
            : [row.within, share].filter(Boolean).join(' · ')}
        </Text>
        {trends.preceding && (
          <ChangeLabel
            variant="caption"
            percent={changePercent(row)}
            muted={isThinChange(row)}
          />
        )}
      </Row>
    </Column>
  );
}
