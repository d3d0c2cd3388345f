import { romanize } from 'es-hangul';

const UNIT_ENDING = /^(.+?)(동|읍|면|리|구|군|시)?(?:(\d+)(가|동))?$/;

const BEFORE_Y_OR_I = /(?=[야-얗여-옣요-욯유-윻이-잏])/;
const BEFORE_A_VOWEL: Record<string, string> = { k: 'g', l: 'r', p: 'b' };

// es-hangul adds the ㄴ of compound words (안양 as annyang), which place names do not take.
function romaniseWord(hangul: string): string {
  return hangul
    .split(BEFORE_Y_OR_I)
    .map((piece) => romanize(piece))
    .reduce(
      (latin, piece) =>
        latin.replace(/[klp]$/, (last) => BEFORE_A_VOWEL[last] ?? last) + piece,
    );
}

/** Hangul in Latin letters with a capital first, other characters as they are. */
export function romaniseName(name: string): string {
  const latin = name.replace(/[가-힣]+/g, romaniseWord);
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
