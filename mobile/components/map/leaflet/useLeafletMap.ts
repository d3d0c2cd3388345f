import type { BoundingBox, LatLng } from '@villa/domain/distance';
import type L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapCanvasProps } from '../map-types';
import { areaOf, createMap, showArea } from './create-map';

interface LeafletView {
  map: L.Map;
  area: BoundingBox;
}

export function useLeafletMap(
  container: HTMLElement | null,
  { focus, onAreaChange, onDrag, onPress }: MapCanvasProps,
): LeafletView | null {
  const [view, setView] = useState<LeafletView | null>(null);
  const shown = useRef<BoundingBox | null>(null);

  const moved = useEffectEvent((map: L.Map): void => {
    const area = areaOf(map);
    setView({ map, area });
    onAreaChange?.(area);
  });
  const dragged = useEffectEvent((): void => onDrag?.());
  const pressed = useEffectEvent(({ lat, lng }: LatLng): void =>
    onPress?.({ lat, lng }),
  );
  const fit = useEffectEvent((map: L.Map): void => {
    // Under another screen the map has no size, so fitting waits until it shows again.
    if (!container?.clientWidth) return;
    map.invalidateSize({ animate: false });
    if (shown.current !== focus) showArea(map, focus);
    shown.current = focus;
  });

  useEffect(() => {
    if (!container) return;
    const map = createMap(container);
    map.on({
      moveend: () => moved(map),
      dragstart: () => dragged(),
      click: ({ latlng }) => pressed(latlng),
    });
    const observer = new ResizeObserver(() => fit(map));
    observer.observe(container);
    return () => {
      observer.disconnect();
      shown.current = null;
      map.remove();
    };
  }, [container]);

  const map = view?.map;
  useEffect(() => {
    if (map) fit(map);
  }, [map, focus]);

  return view;
}
