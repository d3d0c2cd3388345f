import {
  KOREA_BOX,
  type BoundingBox,
  type LatLng,
} from '@villa/domain/distance';

export const SEOUL_CITY_HALL: LatLng = { lat: 37.5663, lng: 126.9779 };

export function centreOf({ west, south, east, north }: BoundingBox): LatLng {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** The part of an area that lies in Korea, or null. A world-wide view can run past ±180°. */
export function partInKorea(area: BoundingBox): BoundingBox | null {
  const west = Math.max(area.west, KOREA_BOX.west);
  const south = Math.max(area.south, KOREA_BOX.south);
  const east = Math.min(area.east, KOREA_BOX.east);
  const north = Math.min(area.north, KOREA_BOX.north);
  return west <= east && south <= north ? { west, south, east, north } : null;
}

export function bboxParam({ west, south, east, north }: BoundingBox): string {
  return [west, south, east, north].join(',');
}
