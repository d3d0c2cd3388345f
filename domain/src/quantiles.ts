import quickselect from 'quickselect';

export interface Quartiles {
  p25: number;
  median: number;
  p75: number;
}

/** Interpolates linearly between ranks. `values` is not empty, and is reordered. */
export function quantile(values: Float64Array, share: number): number {
  const rank = (values.length - 1) * share;
  const lower = Math.floor(rank);
  // Selection is several times faster than sorting. It only indexes, so a typed array will do.
  quickselect(values as unknown as number[], lower);
  const below = values[lower] ?? NaN;
  if (rank === lower) return below;
  let above = Infinity;
  for (let index = lower + 1; index < values.length; index++) {
    const value = values[index] ?? Infinity;
    if (value < above) above = value;
  }
  return below + (above - below) * (rank - lower);
}

/** Rounded to the won; null for no values. Reorders `values`. */
export function quartiles(values: Float64Array): Quartiles | null {
  if (values.length === 0) return null;
  return {
    median: Math.round(quantile(values, 0.5)),
    p25: Math.round(quantile(values, 0.25)),
    p75: Math.round(quantile(values, 0.75)),
  };
}
