import Joi from 'joi';
import {
  MAX_TREND_LIMIT,
  MEASURES_OF,
  TREND_DIMENSIONS,
  TREND_MEASURES,
  type InterestBody,
  type TrendsQuery,
} from '../api/trends';
import { monthSchema, regionCodeSchema } from './common';

const MAX_MONTHS = 1200;

export const trendsQuerySchema = Joi.object<TrendsQuery>({
  dimension: Joi.string()
    .valid(...TREND_DIMENSIONS)
    .required(),
  measure: Joi.string()
    .valid(...TREND_MEASURES)
    .when('dimension', {
      switch: TREND_DIMENSIONS.map((is) => ({
        is,
        then: Joi.valid(Joi.override, ...MEASURES_OF[is]),
      })),
    }),
  from: monthSchema,
  to: monthSchema,
  last: Joi.number().integer().min(1).max(MAX_MONTHS),
  regionCode: regionCodeSchema,
  limit: Joi.number().integer().min(1).max(MAX_TREND_LIMIT),
});

export const interestBodySchema = Joi.object<InterestBody>({
  regionCode: regionCodeSchema.required(),
}).required();
