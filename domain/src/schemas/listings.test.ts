import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LISTING_DEAL_TYPES } from '../api/listings';
import { listingTitle, PRICE_FIELDS, PRICES_OF } from '../listings';
import { THEMES } from '../themes';
import { FACT_NAMES, listingSchema } from './listings';

const HOME = {
  areaM2: 50,
  floor: -1,
  address: '서울 강서구 화곡동 1',
  regionCode: '11500-화곡동',
  lat: 37.54,
  lng: 126.84,
  photoPaths: ['/media/00000000-0000-0000-0000-000000000000.jpg'],
};
const price = fc.option(fc.integer({ min: 1, max: 10_000_000_000 }), {
  freq: 3,
});
const posts = fc
  .record({
    status: fc.constantFrom('draft', 'active'),
    dealType: fc.constantFrom(...LISTING_DEAL_TYPES),
    salePrice: price,
    deposit: price,
    monthlyRent: price,
    rooms: fc.integer({ min: 1, max: 10 }),
    themes: fc.subarray([...THEMES]),
  })
  .map((post) => ({ ...HOME, ...post }));

it('publishes exactly when the prices of the deal type are there, and keeps no others', () => {
  fc.assert(
    fc.property(posts, (post) => {
      const { value, error } = listingSchema.validate(post);
      const needed = PRICES_OF[post.dealType];
      expect(!error).toBe(
        post.status === 'draft' ||
          needed.every((field) => post[field] !== null),
      );
      if (error) return;
      for (const field of PRICE_FIELDS)
        expect(value[field]).toBe(needed.includes(field) ? post[field] : null);
      expect(listingSchema.validate(value)).toEqual({ value });
    }),
  );
});

it('blames the one field that holds a value of the wrong kind', () => {
  const post = {
    ...HOME,
    dealType: 'monthly',
    deposit: 1,
    monthlyRent: 1,
    rooms: 1,
    regionCode: '11500',
  };
  for (const name of FACT_NAMES.filter((each) => each !== 'salePrice')) {
    for (const wrong of [{}, [[]], NaN]) {
      const { error } = listingSchema.validate(
        { ...post, [name]: wrong },
        { abortEarly: false },
      );
      expect([...new Set(error.details.map(({ path }) => path[0]))]).toEqual([
        name,
      ]);
    }
  }
});

it('titles an untitled listing by neighbourhood, rooms and deal type', () => {
  const untitled = {
    title: null,
    regionCode: '11500-화곡동',
    rooms: 2,
    dealType: 'jeonse',
  } as const;
  expect(listingTitle(untitled, 'ko')).toBe('화곡동 투룸 전세');
  expect(listingTitle(untitled, 'en')).toBe('Hwagok-dong 2-room jeonse');
  expect(listingTitle({ ...untitled, title: '밝은 집' }, 'en')).toBe('밝은 집');
});
