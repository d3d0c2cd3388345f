import { STATION_REACH_METRES } from '@villa/domain/api/listings';
import {
  boxAround,
  isInBox,
  metresBetween,
  type BoundingBox,
  type LatLng,
} from '@villa/domain/distance';

const CELLS_PER_DEGREE = 200;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;

const cellOf = (degrees: number): number =>
  Math.floor(degrees * CELLS_PER_DEGREE);

/** A test of whether a point is within reach of any of the stations, quick enough to run on every listing. */
export function withinReachOf(
  stations: readonly LatLng[],
): (point: LatLng) => boolean {
  const cells = new Map<number, { station: LatLng; box: BoundingBox }[]>();
  for (const station of stations) {
    const box = boxAround(station, STATION_REACH_METRES);
    for (let row = cellOf(box.south); row <= cellOf(box.north); row++) {
      for (
        let column = cellOf(box.west);
        column <= cellOf(box.east);
        column++
      ) {
        const key = row * CELLS_PER_ROW + column;
        cells.set(key, [...(cells.get(key) ?? []), { station, box }]);
      }
    }
  }
  return (point) =>
    cells
      .get(cellOf(point.lat) * CELLS_PER_ROW + cellOf(point.lng))
      ?.some(
        ({ station, box }) =>
          isInBox(point, box) &&
          metresBetween(point, station) <= STATION_REACH_METRES,
      ) ?? false;
}
