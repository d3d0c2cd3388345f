import type { Deal } from '@villa/domain/deals';
import { addMonths, koreanDay, type Month } from '@villa/domain/months';
import type { MonthReceipt } from '../../statistics';
import { CONTRACT_KINDS, contractKindOf, hasDay, type Cover } from '../cover';

const REPORTS_DUE_MS = 31 * 24 * 60 * 60 * 1000;

/** Deals may be reported 30 days late, so records obtained sooner after their month are incomplete. */
export function isObtainedEarly(month: Month, now: Date): boolean {
  const nextMonthBegins = `${addMonths(month, 1)}-01`;
  return koreanDay(new Date(now.getTime() - REPORTS_DUE_MS)) < nextMonthBegins;
}

export function noteDays(
  receipt: MonthReceipt,
  areaCode: string,
  cover: Cover,
): void {
  receipt.days[areaCode] = (receipt.days[areaCode] ?? 0) | cover.days;
}

export function markEarly(
  receipt: MonthReceipt,
  districtCode: string,
  cover: Cover,
): void {
  receipt.early[districtCode] = CONTRACT_KINDS.map(
    (kind, index) =>
      (receipt.early[districtCode]?.[index] ?? 0) |
      (cover.kinds.includes(kind) ? cover.days : 0),
  );
}

/** A mark stays on a kind of contract while deals on those days lie outside the cover. */
export function clearEarly(
  receipt: MonthReceipt,
  districtCode: string,
  cover: Cover,
  outside: readonly Deal[],
): void {
  const remaining = receipt.early[districtCode]?.map((days, index) =>
    outside.some(
      (deal) =>
        contractKindOf(deal.flags) === CONTRACT_KINDS[index] &&
        hasDay(cover.days, deal.day),
    )
      ? days
      : days & ~cover.days,
  );
  if (remaining?.some(Boolean)) receipt.early[districtCode] = remaining;
  else Reflect.deleteProperty(receipt.early, districtCode);
}
