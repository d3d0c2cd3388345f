import Joi from 'joi';
import {
  PLACE_CATEGORIES,
  type PlaceCategory,
  SEARCH_TEXT_LIMIT,
} from '../api/nearby';
import type { BoundingBox, LatLng } from '../distance';

export interface PlacesQuery extends LatLng {
  q: string;
  category?: PlaceCategory;
}

// `unsafe` lets a device send more decimals than a double holds.
const positionKeys = {
  lat: Joi.number().unsafe().min(-90).max(90).required(),
  lng: Joi.number().unsafe().min(-180).max(180).required(),
};

export const positionSchema = Joi.object<LatLng>(positionKeys);

const boxSchema = Joi.object<BoundingBox>({
  west: positionKeys.lng,
  south: positionKeys.lat,
  east: positionKeys.lng.min(Joi.ref('west')),
  north: positionKeys.lat.min(Joi.ref('south')),
});

/** Numbers with commas between, converted to an object with these keys. */
function numberList(
  keys: string[],
  schema: Joi.ObjectSchema,
): Joi.StringSchema {
  return Joi.string()
    .max(128)
    .custom((text: string, helpers) => {
      const numbers = text.split(',');
      const entries = keys.map((key, index) => [key, numbers[index]]);
      const { value, error } = schema.validate(Object.fromEntries(entries));
      return error || numbers.length !== keys.length
        ? helpers.message({
            custom: `{#label} must be ${keys.join(',')} in degrees`,
          })
        : value;
    });
}

const pointSchema = numberList(['lat', 'lng'], positionSchema);
export const bboxSchema = numberList(
  ['west', 'south', 'east', 'north'],
  boxSchema,
);

const searchTextSchema = Joi.string().trim().max(SEARCH_TEXT_LIMIT);

export const stationsQuerySchema = Joi.object<{ bbox?: BoundingBox }>({
  bbox: bboxSchema.empty(''),
});

export const placesQuerySchema = Joi.object<PlacesQuery>({
  ...positionKeys,
  q: searchTextSchema.allow('').default(''),
  category: Joi.string().valid(...PLACE_CATEGORIES),
});

export const geocodeQuerySchema = Joi.object<{ q: string }>({
  q: searchTextSchema.required(),
});

export const routeQuerySchema = Joi.object<{ from: LatLng; to: LatLng }>({
  from: pointSchema.required(),
  to: pointSchema.required(),
});
