import type { PriceFigure } from '@villa/domain/api/prices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { isThin, medianText } from '@/utils/prices/figures';
import { Meter } from './Meter';

interface FigureRowProps {
  label: string;
  figure: PriceFigure;
  /** The figures shown with it. The dearest of those that are not thin fills the bar. */
  among: readonly PriceFigure[];
  isCurrent?: boolean;
}

const styles = StyleSheet.create({
  words: { columnGap: space.sm, alignItems: 'baseline' },
  label: { flexShrink: 1 },
});

export function FigureRow({
  label,
  figure,
  among,
  isCurrent,
}: FigureRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const thin = isThin(figure);
  const firm = among.filter((other) => !isThin(other));
  const dearest = Math.max(
    ...(firm.length > 0 ? firm : among).map(
      ({ medianPerM2 }) => medianPerM2 ?? 0,
    ),
  );
  const fill = isCurrent ? 'accent' : 'brand';
  return (
    <Column gap="xs" testID="figure-row">
      <Row>
        <Row fill wrap gap="none" style={styles.words}>
          <Text variant="small" bold={isCurrent} style={styles.label}>
            {label}
          </Text>
          <Text variant="caption" color="secondary">
            {t('prices.deals', { count: figure.sampleCount })}
            {thin && ` · ${t('prices.thin')}`}
          </Text>
        </Row>
        <Text variant="small" bold color={thin ? 'secondary' : 'text'}>
          {medianText(figure, format)}
        </Text>
      </Row>
      <Meter
        share={(figure.medianPerM2 ?? 0) / dearest}
        color={thin ? 'inputBorder' : fill}
      />
    </Column>
  );
}
