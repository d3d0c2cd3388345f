import { RECODED_PROVINCES } from './district-changes';
import { RETIRED_DISTRICTS } from './former-names';
import { OTHER_PROVINCE_NAMES } from './province-table';
import { CITIES, DISTRICTS, PROVINCES, provinceCodeOf } from './tree';
import type { Region } from './types';

function todaysProvince(code: string): string {
  return RECODED_PROVINCES[code] ?? code;
}

/** Old files drop the 시 of a city with districts: 수원장안구. */
function spellingsOf({ nameKo, parentCode }: Region): string[] {
  const city = CITIES.find(({ code }) => code === parentCode);
  return city
    ? [city.nameKo + nameKo, city.nameKo.slice(0, -1) + nameKo]
    : [nameKo];
}

const PROVINCE_BY_NAME = new Map<string, string>([
  ...PROVINCES.flatMap(({ code, nameKo, shortNameKo }) =>
    [nameKo, shortNameKo].map((name): [string, string] => [name, code]),
  ),
  ...Object.entries(OTHER_PROVINCE_NAMES).flatMap(([code, names]) =>
    names
      .split(' ')
      .map((name): [string, string] => [name, todaysProvince(code)]),
  ),
]);

const CODE_BY_SPELLING = new Map<string, string>([
  ...RETIRED_DISTRICTS.map(({ code, nameKo }): [string, string] => [
    todaysProvince(provinceCodeOf(code)) + nameKo,
    code,
  ]),
  ...[...CITIES, ...DISTRICTS].flatMap((region) =>
    spellingsOf(region).map((name): [string, string] => [
      provinceCodeOf(region.code) + name,
      region.code,
    ]),
  ),
]);

const SEJONG = { provinceCode: '36', districtCode: '36110' };

/** Reads the province and district that open an address. The code may be a retired one, or a city's. */
export function readDistrict(
  words: readonly string[],
): { code: string; rest: string[] } | null {
  const [provinceName = '', ...rest] = words;
  const provinceCode = PROVINCE_BY_NAME.get(provinceName);
  if (provinceCode === undefined) return null;
  if (provinceCode === SEJONG.provinceCode) {
    return {
      code: SEJONG.districtCode,
      rest: rest.filter((word) => PROVINCE_BY_NAME.get(word) !== provinceCode),
    };
  }
  for (const length of [2, 1]) {
    const code = CODE_BY_SPELLING.get(
      provinceCode + rest.slice(0, length).join(''),
    );
    if (code !== undefined) return { code, rest: rest.slice(length) };
  }
  return null;
}
