import { ENGLISH_SCALES, EOK, MAN } from './money';
import { parseNumber } from './numbers';

export type MoneyProblem = 'empty' | 'unreadable' | 'ambiguous';
export type ParsedMoney = { won: number } | { problem: MoneyProblem };

const MAX_LENGTH = 40;
/** Agents quote in 만, so a smaller number with no unit could mean either 원 or 만. */
const SMALLEST_BARE_WON = 100_000;
/** `2억 5` is said for 2억 5,000만 but reads as 2억 5만. */
const SMALLEST_BARE_MAN = 100;

const WON_MARK = /^(₩|\\|KRW)|(원|WON|KRW)$/g;
const ENGLISH = /^([\d,.]+)([BMK])$/;
const KOREAN = /^(?:([^억만]+)억)?(?:([^억만]+)만)?([^억만]*)$/;
const GROUP = /^(?:([\d.]*)천)?(?:([\d.]*)백)?(?:([\d.]*)십)?([\d,.]*)$/;

/** Reads what stands before 억 or 만, such as `4,500` or `4천5백`. */
function groupValue(text: string = ''): number {
  const match = GROUP.exec(text);
  if (!match) return NaN;
  const [, thousands, hundreds, tens, ones] = match;
  const times = (digits: string | undefined, place: number): number =>
    digits === undefined ? 0 : parseNumber(digits || '1') * place;
  const places =
    times(thousands, 1000) + times(hundreds, 100) + times(tens, 10);
  return places + (ones ? parseNumber(ones) : 0);
}

function wholeWon(amount: number): ParsedMoney {
  const won = Math.round(amount);
  return Number.isSafeInteger(won) && Math.abs(amount - won) < 0.001
    ? { won }
    : { problem: 'unreadable' };
}

function parseKorean(text: string, saysWon: boolean): ParsedMoney {
  const match = KOREAN.exec(text);
  if (!match || text === '') return { problem: 'unreadable' };
  const [, eokText, manText, restText] = match;
  const eok = groupValue(eokText) * EOK;
  const man = groupValue(manText) * MAN;
  const rest = groupValue(restText);

  if (
    (eokText && man >= EOK) ||
    (manText && rest >= MAN) ||
    (eokText && rest >= EOK)
  ) {
    return { problem: 'unreadable' };
  }
  if (eokText && !manText && rest > 0 && rest < MAN) {
    return saysWon || rest < SMALLEST_BARE_MAN
      ? { problem: 'ambiguous' }
      : wholeWon(eok + rest * MAN);
  }
  if (
    !eokText &&
    !manText &&
    !saysWon &&
    rest > 0 &&
    rest < SMALLEST_BARE_WON
  ) {
    return { problem: 'ambiguous' };
  }
  return wholeWon(eok + man + rest);
}

/** Reads an amount as people type it: `2억 4500`, `2.45억`, `24,500만`, `245,000,000` or `245M`. */
export function parseMoney(typed: string): ParsedMoney {
  const spaced = typed.normalize('NFKC').trim().toUpperCase();
  if (spaced === '') return { problem: 'empty' };
  if (spaced.length > MAX_LENGTH || spaced.includes('-'))
    return { problem: 'unreadable' };

  const compact = spaced.replace(/(\d) (?=\d{3}(\D|$))/g, '$1,');
  if (/\d\s+\d/.test(compact)) return { problem: 'ambiguous' };
  const marked = compact.replace(/\s/g, '');
  const text = marked.replace(WON_MARK, '');

  const [, digits, suffix] = ENGLISH.exec(text) ?? [];
  return digits
    ? wholeWon(
        parseNumber(digits) *
          ENGLISH_SCALES[suffix as keyof typeof ENGLISH_SCALES],
      )
    : parseKorean(text, text !== marked);
}
