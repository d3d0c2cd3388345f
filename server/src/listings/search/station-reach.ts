import { STATION_REACH_METRES } from '@villa/domain/api/listings';
import { boxAround, metresBetween, type LatLng } from '@villa/domain/distance';

const CELLS_PER_DEGREE = 250;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;
// No point of a cell is further than this from its middle.
const CELL_RADIUS_METRES = 320;

/** `true` where the whole cell is in reach, otherwise the stations that may reach into it. */
type Cells = Map<number, LatLng[] | true>;

const cellOf = (degrees: number): number =>
  Math.floor(degrees * CELLS_PER_DEGREE);
const middleOf = (cell: number): number => (cell + 0.5) / CELLS_PER_DEGREE;

function addStation(cells: Cells, station: LatLng): void {
  const box = boxAround(station, STATION_REACH_METRES);
  for (let row = cellOf(box.south); row <= cellOf(box.north); row++) {
    for (let column = cellOf(box.west); column <= cellOf(box.east); column++) {
      const key = row * CELLS_PER_ROW + column;
      const known = cells.get(key) ?? [];
      if (known === true) continue;
      const spare =
        STATION_REACH_METRES -
        metresBetween(station, { lat: middleOf(row), lng: middleOf(column) });
      if (spare >= CELL_RADIUS_METRES) cells.set(key, true);
      else if (spare >= -CELL_RADIUS_METRES)
        cells.set(key, [...known, station]);
    }
  }
}

/** A test of whether a point is within reach of any of the stations, quick enough to run on every listing. */
export function withinReachOf(
  stations: readonly LatLng[],
): (point: LatLng) => boolean {
  const cells: Cells = new Map();
  for (const station of stations) addStation(cells, station);
  return (point) => {
    const cell =
      cells.get(cellOf(point.lat) * CELLS_PER_ROW + cellOf(point.lng)) ?? false;
    return typeof cell === 'boolean'
      ? cell
      : cell.some(
          (station) => metresBetween(point, station) <= STATION_REACH_METRES,
        );
  };
}
