import { type ReactElement, memo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonBlocks } from '@/components/ui/Skeleton';
import { size, space } from '@/constants/theme';
import { usePrices } from '@/hooks/prices/usePrices';
import type { ChangeView } from '@/hooks/prices/usePriceView';
import type { PriceView } from '@/utils/prices/view';
import { ChartOptions } from './chart/ChartOptions';
import { PriceChart } from './chart/PriceChart';
import { Headline } from './Headline';
import { NoRecords } from './NoRecords';

export interface PriceAnswerProps extends PriceView {
  onChange: ChangeView;
  onPickRegion: (code: string) => void;
}

const SKELETON = <SkeletonBlocks heights={[56, 78, 48, 240]} />;

/** The first screenful: the median, its change and the chart. */
export const PriceAnswer = memo(function PriceAnswer({
  regionCode,
  category,
  onChange,
  onPickRegion,
  ...view
}: PriceAnswerProps): ReactElement {
  const query = usePrices({ regionCode, category }, view.range);
  // On a phone the window's width is right, so the chart is drawn once and not after a layout.
  const expected =
    Math.min(useWindowDimensions().width, size.content) - 2 * space.lg;
  const [measured, setMeasured] = useState<number>();
  const width = (measured ?? expected) - 2 * space.lg;
  const isDrawable = query.data?.month !== null;
  return (
    <Card
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden tab measures zero.
        if (layout.width > 0)
          setMeasured(layout.width === expected ? undefined : layout.width);
      }}
    >
      <QueryState query={query} skeleton={SKELETON}>
        {(prices) =>
          prices.month === null ? (
            <NoRecords
              isStoreEmpty={prices.storeEmpty}
              onRetry={() => void query.refetch()}
            />
          ) : (
            <>
              <Headline
                prices={prices}
                month={prices.month}
                onPickRegion={onPickRegion}
              />
              <PriceChart prices={prices} width={width} {...view} />
            </>
          )
        }
      </QueryState>
      {isDrawable && <ChartOptions {...view} onChange={onChange} />}
    </Card>
  );
});
