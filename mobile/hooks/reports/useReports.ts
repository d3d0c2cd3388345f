import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {
  Announcement,
  AnnouncementSent,
} from '@villa/domain/api/accounts';
import type { ReportRequest, Resolution } from '@villa/domain/api/reports';
import { api } from '@/lib/api';
import type { ApiFailure } from '@/lib/failure';

/** A report can hide a listing, and resolving one can bring it back. */
function useReportChange<Body>(
  path: string,
): UseMutationResult<unknown, ApiFailure, Body> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.post(path, body),
    onSuccess: () => {
      for (const key of ['reports', 'listings'])
        void client.invalidateQueries({ queryKey: [key] });
    },
  });
}

export function useFileReport(): UseMutationResult<
  unknown,
  ApiFailure,
  ReportRequest
> {
  return useReportChange('/reports');
}

export function useResolveReport(
  id: string,
): UseMutationResult<unknown, ApiFailure, Resolution> {
  return useReportChange(`/reports/${id}/resolve`);
}

export function useAnnounce(): UseMutationResult<
  AnnouncementSent,
  ApiFailure,
  Announcement
> {
  return useMutation({
    mutationFn: async (notice) =>
      (await api.post<AnnouncementSent>('/notices', notice)).data,
  });
}
