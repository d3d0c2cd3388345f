import fc from 'fast-check';
import { expect, test } from 'vitest';
import { quantile, quartiles } from './quantiles';

test('quartiles interpolate between ranks and are rounded to the won', () => {
  expect(quartiles(Float64Array.of(40, 10, 21, 30))).toEqual({
    p25: 18,
    median: 26,
    p75: 33,
  });
  expect(quartiles(Float64Array.of(7))).toEqual({ p25: 7, median: 7, p75: 7 });
  expect(quartiles(new Float64Array())).toBeNull();
});

test('selection finds what sorting finds, with ties and at any size', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 300 }), {
        minLength: 1,
        maxLength: 1500,
        size: 'max',
      }),
      fc.constantFrom(0, 0.25, 0.5, 0.75, 1),
      (values, share) => {
        const sorted = [...values].sort((a, b) => a - b);
        const rank = (sorted.length - 1) * share;
        const below = sorted[Math.floor(rank)]!;
        const expected =
          below + (sorted[Math.ceil(rank)]! - below) * (rank % 1);
        expect(quantile(Float64Array.from(values), share)).toBe(expected);
      },
    ),
  );
});
