import Joi from 'joi';
import {
  type BuildingQuery,
  type CategoryQuery,
  DEAL_SORTS,
  type DealsQuery,
  type PriceCheckQuery,
  type PricesQuery,
  type RegionQuery,
} from '../api/prices';
import {
  DEFAULT_SEARCH_LIMIT,
  MAX_SEARCH_LENGTH,
  MAX_SEARCH_LIMIT,
  type RegionSearchQuery,
} from '../api/regions';
import { CATEGORIES } from '../categories';
import { LISTING_LIMITS } from '../listings';
import { monthSchema, pageKeys, regionCodeSchema, typedText } from './common';
import { areaSchema, priceSchema } from './listings';

const MAX_LOT_LENGTH = 100;
const LAST_BUILT_YEAR = 2100;

const regionKeys = { regionCode: regionCodeSchema.required() };
const categoryKeys = {
  ...regionKeys,
  category: Joi.string()
    .valid(...CATEGORIES)
    .required(),
};

export const regionQuerySchema = Joi.object<RegionQuery>(regionKeys);
export const categoryQuerySchema = Joi.object<CategoryQuery>(categoryKeys);

export const pricesQuerySchema = Joi.object<PricesQuery>({
  ...categoryKeys,
  from: monthSchema,
  to: monthSchema,
});

export const dealsQuerySchema = Joi.object<Required<DealsQuery>>({
  ...categoryKeys,
  ...pageKeys,
  month: monthSchema.required(),
  sort: Joi.string()
    .valid(...DEAL_SORTS)
    .default('day'),
  order: Joi.string().valid('asc', 'desc').default('desc'),
});

export const buildingQuerySchema = Joi.object<Required<BuildingQuery>>({
  ...regionKeys,
  ...pageKeys,
  lot: typedText.max(MAX_LOT_LENGTH).required(),
});

/** The inputs of the price check form. */
export const priceCheckKeys = {
  areaM2: areaSchema.required(),
  price: priceSchema.required(),
  builtYear: Joi.number()
    .integer()
    .min(LISTING_LIMITS.firstBuiltYear)
    .max(LAST_BUILT_YEAR),
};
export const priceCheckQuerySchema = Joi.object<PriceCheckQuery>({
  ...categoryKeys,
  ...priceCheckKeys,
});

export const regionSearchQuerySchema = Joi.object<Required<RegionSearchQuery>>({
  q: typedText.allow('').max(MAX_SEARCH_LENGTH).required(),
  limit: Joi.number()
    .integer()
    .min(1)
    .max(MAX_SEARCH_LIMIT)
    .default(DEFAULT_SEARCH_LIMIT),
});
