import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ChartAxes } from '@/components/charts/ChartAxes';
import { BAND_OPACITY } from '@/components/charts/ChartLegend';
import {
  type Heights,
  bandPath,
  barsPath,
  dotsPath,
  linePaths,
  loneHeights,
  stripesPath,
} from '@/components/charts/paths';
import { type Plot, slotWidth } from '@/components/charts/plot';
import { useTheme } from '@/hooks/useTheme';
import {
  PLOTS_HEIGHT,
  type PlacedLine,
  type PriceChartModel,
} from '@/utils/prices/chart-model';
import { isThin } from '@/utils/prices/figures';

/** With less room than this per month, dots would merge into a rope. */
const DOTTED_SLOT = 7;

function LineLayers({
  plot,
  line: { heights, points, color },
}: {
  plot: Plot;
  line: PlacedLine;
}): ReactElement {
  const { colors } = useTheme();
  const isRoomy = slotWidth(plot) >= DOTTED_SLOT;
  const thin = points.map((point) => point !== undefined && isThin(point));
  const where = (all: Heights, wanted: boolean): Heights =>
    all.map((y, index) => (thin[index] === wanted ? y : null));
  const provisional = points.map((point) => point?.provisional ?? false);
  const { solid, dashed } = linePaths(plot, heights, provisional);
  const stroke = {
    fill: 'none',
    stroke: color,
    strokeWidth: isRoomy ? 2.25 : 1.75,
  };
  const filled = where(isRoomy ? heights : loneHeights(heights), false);
  return (
    <>
      <Path testID="line" d={solid} {...stroke} strokeLinejoin="round" />
      <Path testID="line-dashed" d={dashed} {...stroke} strokeDasharray="2 2" />
      <Path testID="dots" d={dotsPath(plot, filled, 2.5)} fill={color} />
      <Path
        testID="dots-hollow"
        d={dotsPath(plot, where(heights, true), isRoomy ? 3.25 : 1.75)}
        fill={colors.card}
        stroke={color}
        strokeWidth={isRoomy ? 1.5 : 1}
      />
    </>
  );
}

/** All that stays still during a drag: one path per layer, however many months there are. */
export function PriceLayers({
  model,
}: {
  model: PriceChartModel;
}): ReactElement {
  const { colors, series: palette } = useTheme();
  const { series, pricePlot, volumePlot, wholePlot, band } = model;
  const notLoaded = series.map(({ loaded }) => !loaded);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <ChartAxes
        plot={pricePlot}
        axis={model.priceAxis}
        labels={model.priceLabels}
      />
      <ChartAxes
        plot={volumePlot}
        axis={model.volumeAxis}
        labels={model.volumeLabels}
        months={series.map(({ month }) => month)}
      />
      <View>
        <Svg width={wholePlot.left + wholePlot.width} height={PLOTS_HEIGHT}>
          <Path
            testID="not-loaded"
            d={stripesPath(wholePlot, notLoaded)}
            fill={colors.secondary}
            fillOpacity={BAND_OPACITY}
          />
          {band && (
            <Path
              testID="band"
              d={
                bandPath(pricePlot, band.lower, band.upper) +
                barsPath(pricePlot, loneHeights(band.upper), band.lower)
              }
              fill={palette[0]}
              fillOpacity={BAND_OPACITY}
            />
          )}
          <Path
            testID="volume"
            d={barsPath(volumePlot, model.barTops, PLOTS_HEIGHT)}
            fill={colors.secondary}
            fillOpacity={0.55}
          />
          {model.lines
            .map((line, index) => (
              <LineLayers key={index} plot={pricePlot} line={line} />
            ))
            .reverse()}
        </Svg>
      </View>
    </View>
  );
}
