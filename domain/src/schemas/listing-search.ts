import Joi from 'joi';
import {
  LISTING_DEAL_TYPES,
  LISTING_SORTS,
  type ListingDealType,
  type ListingSort,
  type ListingsQuery,
} from '../api/listings';
import { SEARCH_TEXT_LIMIT } from '../api/nearby';
import type { PageQuery } from '../api/paging';
import type { BoundingBox, LatLng } from '../distance';
import { LISTING_LIMITS } from '../listings';
import { THEMES, type Theme } from '../themes';
import { idSchema, pageKeys, regionCodeSchema } from './common';
import { bboxSchema, positionSchema } from './nearby';

export interface ListingSearch
  extends
    Omit<ListingsQuery, 'bbox' | 'dealType' | 'theme' | keyof PageQuery>,
    PageQuery {
  bbox?: BoundingBox;
  dealType?: ListingDealType[];
  theme?: Theme[];
  sort: ListingSort;
}

export type SuggestionsQuery = PageQuery & Partial<LatLng>;

function listOf(names: readonly string[]): Joi.Schema {
  return Joi.string().custom((joined: string, helpers) => {
    const items = joined.split(',').map((item) => item.trim());
    return items.every((item) => names.includes(item))
      ? items
      : helpers.message({
          custom: `{#label} must be one or more of ${names.join(', ')}`,
        });
  });
}

function atLeast(lowerKey: string): Joi.Schema {
  return Joi.number()
    .min(
      Joi.ref(lowerKey, {
        adjust: (lower: unknown) => (typeof lower === 'number' ? lower : 0),
      }),
    )
    .messages({ 'number.min': `{#label} must not be below ${lowerKey} or 0` });
}

/** An empty parameter, as in `?bbox=&dealType=`, counts as absent. */
function querySchema<Query>(
  keys: Record<string, Joi.Schema>,
): Joi.ObjectSchema<Query> {
  const all = {
    ...keys,
    ...pageKeys,
    lat: positionSchema.extract('lat'),
    lng: positionSchema.extract('lng'),
  };
  return Joi.object(all)
    .fork(Object.keys(all), (rule) => rule.empty('').optional())
    .and('lat', 'lng');
}

export const listingSearchSchema = querySchema<ListingSearch>({
  bbox: bboxSchema,
  regionCode: regionCodeSchema,
  line: idSchema,
  stationId: idSchema,
  q: Joi.string().trim().max(SEARCH_TEXT_LIMIT),
  dealType: listOf(LISTING_DEAL_TYPES),
  theme: listOf(THEMES),
  isNewBuild: Joi.boolean(),
  isDirectDeal: Joi.boolean(),
  minPrice: Joi.number().min(0),
  maxPrice: atLeast('minPrice'),
  minArea: Joi.number().min(0),
  maxArea: atLeast('minArea'),
  rooms: Joi.number().integer().min(1).max(LISTING_LIMITS.maxRooms),
  sort: Joi.string()
    .valid(...LISTING_SORTS)
    .default('newest'),
});

export const suggestionsQuerySchema = querySchema<SuggestionsQuery>({});
