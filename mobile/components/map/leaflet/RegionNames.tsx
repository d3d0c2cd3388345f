import { isInBox, type BoundingBox } from '@villa/domain/distance';
import { DISTRICTS, PROVINCES, regionName } from '@villa/domain/regions';
import type L from 'leaflet';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { LeafletMarker } from './LeafletMarker';

const WIDEST_DISTRICT_VIEW_DEGREES = 0.6;

/** The web map has no tiles, so place names are what one steers by. */
export function RegionNames({
  map,
  area,
}: {
  map: L.Map;
  area: BoundingBox;
}): ReactElement[] {
  const { language } = useFormat();
  const regions =
    area.north - area.south > WIDEST_DISTRICT_VIEW_DEGREES
      ? PROVINCES
      : DISTRICTS;
  return regions
    .filter((region) => isInBox(region, area))
    .map((region) => (
      <LeafletMarker
        key={region.code}
        map={map}
        lat={region.lat}
        lng={region.lng}
        layer={-1}
        inert
      >
        <Text
          aria-hidden
          variant="small"
          bold
          color="secondary"
          style={{ paddingTop: 56 }}
        >
          {regionName(region, language)}
        </Text>
      </LeafletMarker>
    ));
}
