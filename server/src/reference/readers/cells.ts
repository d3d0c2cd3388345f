import { KOREA_BOX, type LatLng, isInBox } from '@villa/domain/distance';

const YEAR_FIRST =
  /(?<!\d)((?:19|20)\d\d)(?:\D{1,2}(\d{1,2})\D{1,2}(\d{1,2})|(\d\d)(\d\d))(?!\d)/;
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

/** Latitudes and longitudes in Korea never overlap, so the two may come in either order. */
export function readPosition(first: string, second: string): LatLng | null {
  const numbers = [first, second].map((text) => Number(text.replace(',', '.')));
  const position = { lat: Math.min(...numbers), lng: Math.max(...numbers) };
  return isInBox(position, KOREA_BOX) ? position : null;
}

/** The first date in a cell, as `YYYY-MM-DD`. A bare five-digit number is a spreadsheet's day count. */
export function readDay(text: string): string | null {
  if (/^\d{5}$/.test(text))
    return new Date(SPREADSHEET_DAY_ZERO + Number(text) * DAY_MS)
      .toISOString()
      .slice(0, 10);
  const [, year, ...parts] = YEAR_FIRST.exec(text) ?? [];
  const [month, day] = parts
    .filter(Boolean)
    .map((part) => part.padStart(2, '0'));
  if (!year || !month || month < '01' || month > '12') return null;
  return `${year}-${month}-${day}`;
}
