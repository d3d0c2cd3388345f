import { JEONSE_CAUTION_RATIO } from '@villa/domain/api/prices';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { needsCaution } from '@/utils/prices/figures';
import { Meter } from './insights/Meter';

interface DepositShareProps {
  /** The deposit over the sale value. */
  ratio: number;
  /** Shown from `JEONSE_CAUTION_RATIO`. */
  caution: string;
  children: ReactNode;
}

const styles = StyleSheet.create({ top: { alignItems: 'baseline' } });

/** A low share gets no reassurance, since the debts on a home are unknown here. */
export function DepositShare({
  ratio,
  caution,
  children,
}: DepositShareProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isHigh = needsCaution(ratio);
  return (
    <>
      <Column gap="sm">
        <Row spread wrap style={styles.top}>
          <Text variant="display">{format.percent(ratio * 100)}</Text>
          <Text variant="caption" color="secondary">
            {t('prices.ratio.threshold', {
              limit: format.percent(JEONSE_CAUTION_RATIO * 100, 0),
            })}
          </Text>
        </Row>
        <Meter
          share={ratio}
          mark={JEONSE_CAUTION_RATIO}
          color={isHigh ? 'accent' : 'brand'}
        />
      </Column>
      {children}
      {isHigh && (
        <Notice
          tone="caution"
          title={t('prices.ratio.cautionTitle')}
          text={caution}
        />
      )}
      <Text variant="caption" color="secondary">
        {t('prices.ratio.limits')}
      </Text>
    </>
  );
}
