import fc from 'fast-check';
import { expect, test } from 'vitest';
import { valueHome } from './valuation';

const YEAR = 2026;
type Row = [unitPrice: number, areaM2: number, builtYear: number];
const columns = (rows: Row[]) => ({
  unitPrice: Float64Array.from(rows, (row) => row[0]),
  areaM2: Float64Array.from(rows, (row) => row[1]),
  builtYear: Uint16Array.from(rows, (row) => row[2]),
});
const five = (row: Row) => columns(Array<Row>(5).fill(row));
const mid = (builtYear: number | null, comparableYear: number) =>
  valueHome({ areaM2: 50, builtYear }, five([8e6, 50, comparableYear]), YEAR)
    .band?.midKRW;

test('the band is the quartiles of the unit prices times the area', () => {
  const deals = columns(
    [5e6, 1e6, 4e6, 2e6, 3e6].map((price) => [price, 45, 2010]),
  );
  expect(valueHome({ areaM2: 50, builtYear: 2010 }, deals, YEAR)).toEqual({
    comparableCount: 5,
    band: { lowKRW: 100e6, midKRW: 150e6, highKRW: 200e6 },
  });
});

test('four comparables give no band, and areas count up to exactly 20% either way', () => {
  const deals = columns(
    [47.91, 47.92, 59.9, 60, 71.88, 71.89].map((area) => [1e6, area, 0]),
  );
  expect(valueHome({ areaM2: 59.9, builtYear: null }, deals, YEAR)).toEqual({
    comparableCount: 4,
    band: null,
  });
});

test('each year of age takes 1% off, up to 60 years', () => {
  expect(mid(2026, 2006)).toBe(500e6);
  expect(mid(2006, 2026)).toBe(320e6);
  expect(mid(1920, 2026)).toBe(160e6);
  expect(mid(2028, 2026)).toBe(400e6);
});

test('an unknown age on either side skips the scaling', () => {
  expect(mid(null, 2006)).toBe(400e6);
  expect(mid(2006, 0)).toBe(400e6);
});

test('the band is ordered, ignores the order of the deals, and never rises with age', () => {
  const year = fc.integer({ min: 1950, max: YEAR });
  const row = fc.tuple(
    fc.integer({ min: 1e5, max: 3e7 }),
    fc.integer({ min: 40, max: 60 }),
    year,
  );
  fc.assert(
    fc.property(fc.array(row, { minLength: 5 }), year, (rows, builtYear) => {
      const bandOf = (deals: Row[], built: number) =>
        valueHome({ areaM2: 50, builtYear: built }, columns(deals), YEAR).band!;
      const band = bandOf(rows, builtYear);
      expect(band.lowKRW).toBeLessThanOrEqual(band.midKRW);
      expect(band.midKRW).toBeLessThanOrEqual(band.highKRW);
      expect(bandOf([...rows].reverse(), builtYear)).toEqual(band);
      expect(bandOf(rows, builtYear - 1).midKRW).toBeLessThanOrEqual(
        band.midKRW,
      );
    }),
  );
});
