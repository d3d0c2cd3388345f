import type { LatLng } from '../distance';

export type RegionLevel = 'province' | 'city' | 'district' | 'neighbourhood';

/** The position is a rough centre. A neighbourhood carries its district's. */
export interface Region extends LatLng {
  code: string;
  level: RegionLevel;
  /** The region's own name, without those above it: 장안구, not 수원시 장안구. */
  nameKo: string;
  nameEn: string;
  parentCode: string | null;
}

export interface Province extends Region {
  shortNameKo: string;
}

export interface ResolvedAddress {
  districtCode: string;
  /** Today's name of the 동, 읍 or 면. */
  neighbourhood: string;
  /** The 리 within an 읍 or 면. */
  ri: string | null;
}

export type DistrictRow = readonly [
  code: string,
  nameKo: string,
  nameEn: string,
  lat: number,
  lng: number,
];
