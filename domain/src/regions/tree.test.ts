import { describe, expect, it } from 'vitest';
import { KOREA_BOX, isInBox } from '../distance';
import {
  CITIES,
  DISTRICTS,
  PROVINCES,
  ancestorsOf,
  childrenOf,
  districtCodeOf,
  districtsUnder,
  findRegion,
  isCapitalRegion,
  nearestDistrict,
  regionLabel,
} from '../regions';

const codesOf = (regions) => regions.map(({ code }) => code);

describe('the region tree', () => {
  it('has every district under exactly one province, each at its own spot in Korea', () => {
    expect(
      codesOf(PROVINCES.flatMap(({ code }) => districtsUnder(code))).sort(),
    ).toEqual(codesOf(DISTRICTS).sort());
    for (const district of DISTRICTS) {
      expect(isInBox(district, KOREA_BOX)).toBe(true);
      expect(nearestDistrict(district)).toBe(district);
    }
  });

  it('puts the districts of a city under it, and no others', () => {
    expect(codesOf(childrenOf('41110'))).toEqual([
      '41111',
      '41113',
      '41115',
      '41117',
    ]);
    expect(codesOf(ancestorsOf('41111-정자동'))).toEqual([
      '41',
      '41110',
      '41111',
    ]);
    expect(findRegion('43745')?.parentCode).toBe('43');
    expect(CITIES.every(({ code }) => childrenOf(code).length > 1)).toBe(true);
  });

  it('accepts any neighbourhood of a district, and none of a city or retired district', () => {
    expect(findRegion('11500-새이름동')).toMatchObject({
      level: 'neighbourhood',
      parentCode: '11500',
    });
    for (const code of [
      '41110-정자동',
      '28260-청라동',
      '11500-',
      '11500-<b>',
      '99',
      '',
      'constructor',
    ]) {
      expect(findRegion(code)).toBeUndefined();
    }
    expect(
      ['11500-화곡동', '11500', '41110', '11'].map(districtCodeOf),
    ).toEqual(['11500', '11500', null, null]);
  });

  it('counts Seoul, Gyeonggi and Incheon as the capital region', () => {
    expect(codesOf(PROVINCES).filter(isCapitalRegion).sort()).toEqual([
      '11',
      '28',
      '41',
    ]);
    expect(isCapitalRegion('28177-주안동')).toBe(true);
  });

  it.each([
    ['11500-화곡동', '서울 강서구 화곡동', 'Hwagok-dong, Gangseo-gu, Seoul'],
    [
      '41171-안양동',
      '경기 안양시 만안구 안양동',
      'Anyang-dong, Manan-gu, Anyang-si, Gyeonggi',
    ],
    ['11110-종로1가', '서울 종로구 종로1가', 'Jongno 1-ga, Jongno-gu, Seoul'],
    [
      '11200-성수동2가',
      '서울 성동구 성수동2가',
      'Seongsu-dong 2-ga, Seongdong-gu, Seoul',
    ],
    ['36110-조치원읍', '세종 조치원읍', 'Jochiwon-eup, Sejong'],
  ])('labels %s', (code, korean, english) => {
    expect([regionLabel(code, 'ko'), regionLabel(code, 'en')]).toEqual([
      korean,
      english,
    ]);
  });
});
