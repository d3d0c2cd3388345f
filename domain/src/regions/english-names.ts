import { romanize } from 'es-hangul';

const UNIT_ENDING = /^(.+?)(동|읍|면|리|구|군|시)?(?:(\d+)(가|동))?$/;

/** Hangul in Latin letters with a capital first, other characters as they are. */
export function romaniseName(name: string): string {
  const latin = name.replace(/[가-힣]+/g, (hangul) => romanize(hangul));
  return latin.charAt(0).toUpperCase() + latin.slice(1);
}

/** As on road signs, where no sound carries over the hyphen: Hwagok-dong, Jongno 1-ga. */
export function romanisePlaceName(name: string): string {
  const [, stem = name, unit, number, numberedUnit = ''] =
    UNIT_ENDING.exec(name) ?? [];
  const unitPart = unit ? `-${romanize(unit)}` : '';
  const numberPart = number ? ` ${number}-${romanize(numberedUnit)}` : '';
  return romaniseName(stem) + unitPart + numberPart;
}
