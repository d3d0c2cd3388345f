import type { ProfileChanges } from '@villa/domain/api/accounts';
import type { LatLng } from '@villa/domain/distance';
import { useUser } from '@/stores/session';

export interface Workplace extends LatLng {
  label: string;
}

export function useWorkplace(): Workplace | null {
  const {
    workplaceLat: lat = null,
    workplaceLng: lng = null,
    workplaceLabel: label,
  } = useUser() ?? {};
  return lat === null || lng === null ? null : { lat, lng, label: label ?? '' };
}

export function workplaceChanges(workplace: Workplace | null): ProfileChanges {
  return {
    workplaceLat: workplace?.lat ?? null,
    workplaceLng: workplace?.lng ?? null,
    workplaceLabel: workplace?.label ?? null,
  };
}
