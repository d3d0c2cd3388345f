import type { PriceChange, Prices } from '@villa/domain/api/prices';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChangeLabel } from '@/components/ui/ChangeLabel';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import {
  hasSpread,
  isThin,
  middleHalfText,
  roughly,
} from '@/utils/prices/figures';

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  fact: { minWidth: '46%', maxWidth: '100%' },
  half: { width: '46%' },
  change: { columnGap: space.xs },
});

function Fact({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.fact}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="small" bold>
        {children}
      </Text>
    </View>
  );
}

function ChangeFact({
  label,
  change,
  thin,
}: {
  label: string;
  change: PriceChange | null;
  thin: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.half}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Row wrap gap="none" style={styles.change}>
        {change ? (
          <ChangeLabel percent={change.percent} muted={thin} />
        ) : (
          <Text variant="small" color="secondary">
            {t('common.change.unknown')}
          </Text>
        )}
        {change && !change.beyondNoise && (
          <Text variant="caption" color="secondary">
            {t(thin ? 'prices.thin' : 'prices.headline.noise')}
          </Text>
        )}
      </Row>
    </View>
  );
}

export function HeadlineFacts({ prices }: { prices: Prices }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { latest, recent, usualAreaM2 } = prices;
  // A thin month says little about spread or worth, so these come from the pooled months.
  const pooled = !latest || isThin(latest) ? recent : null;
  const basis = pooled ?? latest;
  const over = (label: string): string =>
    pooled
      ? t('prices.headline.pooledLabel', { label, months: pooled.months })
      : label;
  return (
    <>
      {latest && (
        <Row style={styles.pair}>
          <ChangeFact
            label={t('prices.headline.onMonth')}
            change={prices.change}
            thin={isThin(latest)}
          />
          <ChangeFact
            label={t('prices.headline.onYear')}
            change={prices.yearChange}
            thin={isThin(latest)}
          />
        </Row>
      )}
      {basis?.medianPerM2 != null && (
        <Row wrap style={styles.pair}>
          {hasSpread(basis) && (
            <Fact label={over(t('prices.headline.middleHalf'))}>
              {middleHalfText(basis, format)}
            </Fact>
          )}
          {usualAreaM2 !== null && (
            <Fact label={over(t('prices.headline.usualHome'))}>
              {`${format.area(usualAreaM2)} ≈ ${format.money(roughly(basis.medianPerM2 * usualAreaM2))}`}
            </Fact>
          )}
        </Row>
      )}
    </>
  );
}
