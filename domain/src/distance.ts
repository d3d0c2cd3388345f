export interface LatLng {
  lat: number;
  lng: number;
}

export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

const WALKING_METRES_PER_MINUTE = 80;

/** South Korea with its islands, from 마라도 to 독도. */
export const KOREA_BOX: BoundingBox = {
  west: 124.5,
  south: 33,
  east: 132,
  north: 38.7,
};

const EARTH_RADIUS_METRES = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;

/** Straight-line distance, in whole metres. */
export function metresBetween(from: LatLng, to: LatLng): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, sinLat ** 2 + cosines * sinLng ** 2);
  return Math.round(2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine)));
}

export function walkingMinutes(metres: number): number {
  return Math.ceil(metres / WALKING_METRES_PER_MINUTE);
}

/** A box that holds every point within `metres` of the centre. */
export function boxAround(centre: LatLng, metres: number): BoundingBox {
  // The extra metre keeps the points whose distance rounds down to the limit.
  const latSpan = (metres + 1) / METRES_PER_DEGREE;
  const poleward = Math.min(89, Math.abs(centre.lat) + latSpan);
  const lngSpan = latSpan / Math.cos(poleward * RADIANS_PER_DEGREE);
  return {
    west: centre.lng - lngSpan,
    south: centre.lat - latSpan,
    east: centre.lng + lngSpan,
    north: centre.lat + latSpan,
  };
}

export function isInBox({ lat, lng }: LatLng, box: BoundingBox): boolean {
  return (
    lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east
  );
}

/** The items within `limitMetres` of a point, each with its distance, nearest first. */
export function nearestFirst<Item extends LatLng>(
  items: readonly Item[],
  point: LatLng,
  limitMetres: number,
): (Item & { metres: number })[] {
  const box = boxAround(point, limitMetres);
  return items
    .filter((item) => isInBox(item, box))
    .map((item) => ({ ...item, metres: metresBetween(point, item) }))
    .filter((item) => item.metres <= limitMetres)
    .sort((a, b) => a.metres - b.metres);
}
