export interface Quartiles {
  p25: number;
  median: number;
  p75: number;
}

/** Interpolates linearly between ranks. `sorted` is ascending and not empty. */
export function quantileOfSorted(
  sorted: ArrayLike<number>,
  share: number,
): number {
  const rank = (sorted.length - 1) * share;
  const below = sorted[Math.floor(rank)] ?? NaN;
  const above = sorted[Math.ceil(rank)] ?? NaN;
  return below + (above - below) * (rank - Math.floor(rank));
}

/** Rounded to the won; null for no values. Reorders `values`. */
export function quartiles(values: Float64Array): Quartiles | null {
  if (values.length === 0) return null;
  values.sort();
  return {
    p25: Math.round(quantileOfSorted(values, 0.25)),
    median: Math.round(quantileOfSorted(values, 0.5)),
    p75: Math.round(quantileOfSorted(values, 0.75)),
  };
}
