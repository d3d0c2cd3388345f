import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addMonths,
  daysInMonth,
  FIRST_MONTH,
  lastFullMonth,
  MONTH_PATTERN,
  monthRange,
  monthsApart,
  windowStart,
} from './months';

const months = fc
  .integer({ min: 0, max: 600 })
  .map((offset) => addMonths(FIRST_MONTH, offset));

test('adding months and measuring between them agree', () => {
  fc.assert(
    fc.property(months, fc.integer({ min: -200, max: 200 }), (month, count) => {
      const other = addMonths(month, count);
      expect(other).toMatch(MONTH_PATTERN);
      expect(monthsApart(month, other)).toBe(count);
      expect(monthRange(month, other)).toHaveLength(Math.max(0, count + 1));
    }),
  );
});

test('a window stops at the start of the history', () => {
  expect([windowStart('2016-07', 24), windowStart('2015-01', 24)]).toEqual([
    '2014-08',
    '2014-07',
  ]);
});

test('a month ends at midnight in Korea', () => {
  expect(lastFullMonth(new Date('2026-12-31T14:59:59Z'))).toBe('2026-11');
  expect(lastFullMonth(new Date('2026-12-31T15:00:00Z'))).toBe('2026-12');
  expect(['2024-02', '2025-02', '2025-12'].map(daysInMonth)).toEqual([
    29, 28, 31,
  ]);
});
