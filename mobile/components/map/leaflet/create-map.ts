import 'leaflet/dist/leaflet.css';
import type { BoundingBox } from '@villa/domain/distance';
import L from 'leaflet';

/** A faint grid in place of tiles, so that panning and zooming can be seen. */
class Grid extends L.GridLayer {
  override createTile(): HTMLElement {
    const tile = document.createElement('div');
    tile.style.cssText =
      'box-sizing: border-box; border: solid currentColor; border-width: 1px 0 0 1px';
    return tile;
  }
}

export function createMap(container: HTMLElement): L.Map {
  const map = L.map(container, {
    attributionControl: false,
    zoomControl: false,
    minZoom: 6,
    maxZoom: 21,
    zoomSnap: 0.25,
    trackResize: false,
    // Leaflet drops a move that is asked for during a zoom animation.
    zoomAnimation: false,
  });
  new Grid({ tileSize: 64 }).addTo(map);
  L.control.scale({ imperial: false }).addTo(map);
  return map;
}

export function showArea(
  map: L.Map,
  { west, south, east, north }: BoundingBox,
): void {
  map.fitBounds(
    [
      [south, west],
      [north, east],
    ],
    { animate: false },
  );
}

export function areaOf(map: L.Map): BoundingBox {
  const bounds = map.getBounds();
  return {
    west: bounds.getWest(),
    south: bounds.getSouth(),
    east: bounds.getEast(),
    north: bounds.getNorth(),
  };
}
