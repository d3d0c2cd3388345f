import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  boxAround,
  isInBox,
  metresBetween,
  nearestFirst,
  walkingMinutes,
} from './distance';

const degrees = (min, max) => fc.double({ min, max, noNaN: true });

describe('distance', () => {
  it('measures Seoul City Hall to Busan City Hall as 325 km', () => {
    const metres = metresBetween(
      { lat: 37.5665, lng: 126.978 },
      { lat: 35.1796, lng: 129.0756 },
    );
    expect(Math.round(metres / 1000)).toBe(325);
  });

  it.each([
    [0, 0],
    [80, 1],
    [81, 2],
    [600, 8],
    [900, 12],
  ])('walks %i m in %i min', (metres, minutes) => {
    expect(walkingMinutes(metres)).toBe(minutes);
  });

  it('puts every point within a distance inside the box for that distance', () => {
    fc.assert(
      fc.property(
        degrees(33, 39),
        degrees(124, 132),
        degrees(-0.5, 0.5),
        degrees(-0.5, 0.5),
        (lat, lng, north, east) => {
          const point = { lat: lat + north, lng: lng + east };
          expect(
            isInBox(
              point,
              boxAround({ lat, lng }, metresBetween({ lat, lng }, point)),
            ),
          ).toBe(true);
        },
      ),
    );
  });

  it('lists what lies within a limit, nearest first', () => {
    const items = [0.009, 0.03, 0.001].map((north) => ({
      lat: 37 + north,
      lng: 127,
    }));
    expect(
      nearestFirst(items, { lat: 37, lng: 127 }, 2000).map(
        ({ metres }) => metres,
      ),
    ).toEqual([111, 1001]);
  });
});
