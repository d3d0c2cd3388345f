import type { LatLng } from '@villa/domain/distance';
import L from 'leaflet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

interface LeafletMarkerProps extends LatLng {
  map: L.Map;
  layer: number;
  /** Lets taps through to the map. */
  inert?: boolean;
  children: ReactNode;
}

const LAYER_STEP = 10_000;

function createHost(inert: boolean | undefined): HTMLElement {
  const host = document.createElement('div');
  host.style.cssText = `width: max-content; transform: translate(-50%, -50%); pointer-events: ${inert ? 'none' : 'auto'}`;
  return host;
}

/** Draws React content centred on a point of a Leaflet map. */
export function LeafletMarker({
  map,
  lat,
  lng,
  layer,
  inert,
  children,
}: LeafletMarkerProps): ReactElement {
  const [host] = useState(() => createHost(inert));

  useEffect(() => {
    const icon = L.divIcon({ html: host, className: '', iconSize: [0, 0] });
    const marker = L.marker([lat, lng], {
      icon,
      keyboard: false,
      interactive: !inert,
      zIndexOffset: layer * LAYER_STEP,
    });
    // With a listener of its own, Leaflet does not pass the marker's click on to the map.
    marker.on('click', () => undefined).addTo(map);
    return () => void marker.remove();
  }, [map, host, lat, lng, layer, inert]);

  return createPortal(children, host);
}
