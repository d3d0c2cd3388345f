import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  LinesResponse,
  PlacesResponse,
  RouteResponse,
  Surroundings,
} from '@villa/domain/api/nearby';
import type { LatLng } from '@villa/domain/distance';
import { getJson } from '@/lib/api';

export function useSurroundings({
  lat,
  lng,
}: LatLng): UseQueryResult<Surroundings> {
  return useQuery({
    queryKey: ['surroundings', lat, lng],
    queryFn: () => getJson<Surroundings>('/surroundings', { lat, lng }),
  });
}

export function usePlaceSearch(
  { lat, lng }: LatLng,
  q: string,
): UseQueryResult<PlacesResponse> {
  return useQuery({
    queryKey: ['places', lat, lng, q],
    queryFn: () => getJson<PlacesResponse>('/places', { lat, lng, q }),
    placeholderData: keepPreviousData,
  });
}

export function useRoute(
  home: LatLng,
  workplace: LatLng,
): UseQueryResult<RouteResponse> {
  const params = {
    from: `${home.lat},${home.lng}`,
    to: `${workplace.lat},${workplace.lng}`,
  };
  return useQuery({
    queryKey: ['route', params],
    queryFn: () => getJson<RouteResponse>('/route', params),
  });
}

export function useLines(): UseQueryResult<LinesResponse> {
  return useQuery({
    queryKey: ['lines'],
    queryFn: () => getJson<LinesResponse>('/lines'),
  });
}
