import { DEFAULT_SERIES_MONTHS } from '@villa/domain/api/prices';
import { AREA_UNITS, type AreaUnit } from '@villa/domain/area';
import {
  CATEGORIES,
  type Category,
  categoriesOffered,
} from '@villa/domain/categories';
import { currentRegionCode, findRegion } from '@villa/domain/regions';

export const RANGES = ['2y', '5y', 'all'] as const;
export type Range = (typeof RANGES)[number];
export const RANGE_MONTHS: Record<Range, number> = {
  '2y': DEFAULT_SERIES_MONTHS,
  '5y': 60,
  all: Infinity,
};

export const OTHER_CATEGORIES = 'categories';

/** All that the Prices tab needs to draw itself again. */
export interface PriceView {
  regionCode: string;
  /** As asked for. The region may not offer it: see `offeredCategory`. */
  category: Category;
  range: Range;
  /** `OTHER_CATEGORIES`, a second region's code, or null. */
  overlay: string | null;
}

export type LinkParams = Record<string, string | string[] | undefined>;

export const FIRST_VIEW: PriceView = {
  regionCode: '11',
  category: 'old_sale',
  range: '2y',
  overlay: null,
};

/** A repeated parameter counts once, and Hangul pasted from a Mac's file names arrives decomposed. */
export function linkText(param: LinkParams[string]): string {
  return ([param].flat()[0] ?? '').trim().normalize('NFC');
}

export function linkChoice<Choice extends string>(
  param: LinkParams[string],
  choices: readonly Choice[],
): Choice | undefined {
  return choices.find((choice) => choice === linkText(param));
}

/** A retired code gives its single successor. Any other is kept, for the screen to explain. */
export function linkRegion(param: LinkParams[string]): string {
  const code = linkText(param);
  const today = currentRegionCode(code);
  return 'code' in today ? today.code : code;
}

export function offeredCategory(
  regionCode: string,
  wanted: Category | undefined,
): Category {
  return wanted && categoriesOffered(regionCode).includes(wanted)
    ? wanted
    : FIRST_VIEW.category;
}

/** Null for a link that names no region. What a link leaves out or gets wrong takes its default. */
export function viewOfLink(params: LinkParams): PriceView | null {
  const regionCode = linkRegion(params.regionCode);
  if (regionCode === '') return null;
  const overlay = linkRegion(params.overlay);
  return {
    regionCode,
    category: linkChoice(params.category, CATEGORIES) ?? FIRST_VIEW.category,
    range: linkChoice(params.range, RANGES) ?? FIRST_VIEW.range,
    overlay:
      overlay === OTHER_CATEGORIES || findRegion(overlay) ? overlay : null,
  };
}

export function unitOfLink(params: LinkParams): AreaUnit | undefined {
  return linkChoice(params.unit, AREA_UNITS);
}

export function linkOfView(view: PriceView, unit: AreaUnit): LinkParams {
  return {
    regionCode: view.regionCode,
    category: offeredCategory(view.regionCode, view.category),
    range: view.range === FIRST_VIEW.range ? undefined : view.range,
    overlay: view.overlay ?? undefined,
    unit,
  };
}

/** Equal for two links that open the same view. */
export function linkKey(params: LinkParams): string {
  return JSON.stringify([viewOfLink(params), unitOfLink(params)]);
}
