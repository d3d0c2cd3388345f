import type { Month } from './months';

export const DEAL_TYPES = ['sale', 'jeonse'] as const;
export type DealType = (typeof DEAL_TYPES)[number];

/** Bits of `Deal.flags`. They are stored, so a bit never changes its meaning. */
export const DealFlag = {
  cancelled: 1,
  publicBuyer: 2,
  direct: 4,
  /** A lease with neither this bit nor `renewal` has no stated contract kind. */
  newLease: 8,
  renewal: 16,
  /** Old records give only the third of the month; `day` is then its first day. */
  dayIsRange: 32,
} as const;

/** One reported sale or jeonse lease. */
export interface Deal {
  dealType: DealType;
  districtCode: string;
  /** The 동, 읍 or 면, under today's name. */
  neighbourhood: string;
  /** With its 리 where there is one: `269-10`, `양지리 산93-2`. Empty when unknown. */
  lot: string;
  building: string;
  month: Month;
  day: number;
  /** The price, or the deposit, in KRW. */
  price: number;
  areaM2: number;
  /** Negative below ground; 0 when unknown. */
  floor: number;
  /** 0 when unknown. */
  builtYear: number;
  flags: number;
}

/** Only market deals enter a figure. */
export function isMarketDeal(flags: number): boolean {
  return (flags & (DealFlag.cancelled | DealFlag.publicBuyer)) === 0;
}

export function isBasement(floor: number): boolean {
  return floor < 0;
}
