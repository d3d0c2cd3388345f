import type { PriceFigure } from '@villa/domain/api/prices';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { medianText } from '@/utils/prices/figures';

interface UnitPriceProps {
  figure: PriceFigure;
  variant: 'display' | 'heading';
}

const styles = StyleSheet.create({ price: { alignItems: 'baseline' } });

/** A median with its unit set small, which drops to the next line whole when there is no room. */
export function UnitPrice({ figure, variant }: UnitPriceProps): ReactElement {
  const format = useFormat();
  return (
    <Row accessible wrap gap="none" style={styles.price}>
      <Text variant={variant}>{medianText(figure, format)}</Text>
      <Text
        variant={variant === 'display' ? 'body' : 'caption'}
        color="secondary"
      >
        /{format.unitSymbol}
      </Text>
    </Row>
  );
}
