import type { Language } from '../money';
import { PROVINCES, ancestorsOf, findRegion } from './tree';
import type { Region } from './types';

const SEJONG_DISTRICT_CODE = '36110';

/** The region's own name as people say it: 서울 for 서울특별시. */
export function regionName(region: Region, language: Language): string {
  if (language === 'en') return region.nameEn;
  return (
    PROVINCES.find(({ code }) => code === region.code)?.shortNameKo ??
    region.nameKo
  );
}

/** 서울 강서구 화곡동, or Hwagok-dong, Gangseo-gu, Seoul. An unknown code is given back. */
export function regionLabel(code: string, language: Language): string {
  const region = findRegion(code);
  if (!region) return code;
  const names = [...ancestorsOf(code), region]
    // 세종's only district has no name of its own.
    .filter((part) => part.code !== SEJONG_DISTRICT_CODE)
    .map((part) => regionName(part, language));
  return language === 'en' ? names.reverse().join(', ') : names.join(' ');
}
