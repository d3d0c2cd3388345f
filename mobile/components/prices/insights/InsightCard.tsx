import type { MonthSpan } from '@villa/domain/months';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SkeletonBlocks } from '@/components/ui/Skeleton';
import { useFormat } from '@/hooks/useFormat';
import { windowText } from '@/utils/prices/figures';

interface InsightCardProps<Data> {
  title: string;
  /** What the figures are, said after their months. */
  measure?: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
  testID: string;
}

/** A card over pooled months. It fails in one line, so that the cards around it stay in reach. */
export function InsightCard<Data extends { window: MonthSpan | null }>({
  title,
  measure,
  query: { data, error, refetch },
  children,
  testID,
}: InsightCardProps<Data>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const subtitle = data?.window
    ? [windowText(data.window, format), measure].filter(Boolean).join(' · ')
    : undefined;
  const waiting = error ? (
    <Notice
      tone="neutral"
      text={t(`common.failure.${error.kind}.title`)}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  ) : (
    <SkeletonBlocks heights={[40, 40, 40]} />
  );
  return (
    <Card title={title} subtitle={subtitle} testID={testID}>
      {data ? children(data) : waiting}
    </Card>
  );
}
