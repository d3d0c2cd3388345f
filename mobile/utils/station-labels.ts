import type { BoundingBox } from '@villa/domain/distance';
import type { MapMarker } from '@/components/map/map-types';
import { centreOf } from './map-area';

const LIFTS = [0, -20, 20, -36, 36, -52, 52];

/** Half the width and height of a marker's face, in points. Text is estimated, since a map cannot measure it. */
function reachOf({ kind, text = '' }: MapMarker): [x: number, y: number] {
  if (kind === 'cluster') return [20, 20];
  const letters = text.replace(/[가-힣]/g, '--').length;
  return [12 + 3.3 * letters, 12];
}

/** Lifts or lowers each named station that another marker would cover. `width` is the map's, in points. */
export function clearStationLabels(
  markers: MapMarker[],
  area: BoundingBox,
  width: number,
): MapMarker[] {
  const pointsPerLng = width / (area.east - area.west);
  const pointsPerLat =
    pointsPerLng / Math.cos((centreOf(area).lat * Math.PI) / 180);
  const others = markers.filter(({ kind }) => kind !== 'station');

  const covers = (
    other: MapMarker,
    station: MapMarker,
    lift: number,
  ): boolean => {
    const [otherX, otherY] = reachOf(other);
    const [stationX, stationY] = reachOf(station);
    const across = (station.lng - other.lng) * pointsPerLng;
    const up = (station.lat - other.lat) * pointsPerLat + lift;
    return (
      Math.abs(across) < otherX + stationX && Math.abs(up) < otherY + stationY
    );
  };
  return markers.map((marker) =>
    marker.kind === 'station' && marker.text !== undefined
      ? {
          ...marker,
          lift: LIFTS.find(
            (lift) => !others.some((other) => covers(other, marker, lift)),
          ),
        }
      : marker,
  );
}
