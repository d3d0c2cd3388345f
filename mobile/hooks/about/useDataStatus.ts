import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DataStatus } from '@villa/domain/api/status';
import { getJson } from '@/lib/api';

export function useDataStatus(): UseQueryResult<DataStatus> {
  return useQuery({
    queryKey: ['status'],
    queryFn: () => getJson<DataStatus>('/status'),
    meta: { persist: true },
  });
}
