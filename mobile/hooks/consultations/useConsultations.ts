import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type {
  Consultation,
  ConsultationBox,
  ConsultationRequest,
  ConsultationStatus,
} from '@villa/domain/api/consultations';
import { useRef } from 'react';
import { useAccountList } from '@/hooks/account/useAccountList';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { api } from '@/lib/api';
import type { ApiFailure } from '@/lib/failure';
import { randomId } from '@/lib/random-id';

export function useConsultations(
  box: ConsultationBox,
): PagedQuery<Consultation> {
  return useAccountList('consultations', '/consultations', { box });
}

/** Sending the same contents again, as after a timeout, makes no second request. */
export function useRequestConsultation(): UseMutationResult<
  unknown,
  ApiFailure,
  ConsultationRequest
> {
  const keys = useRef(new Map<string, string>());
  return useMutation({
    mutationFn: (request) => {
      const contents = JSON.stringify(request);
      const key = keys.current.get(contents) ?? randomId();
      keys.current.set(contents, key);
      return api.post('/consultations', request, {
        headers: { 'Idempotency-Key': key },
      });
    },
  });
}

export function useMoveConsultation(
  id: string,
): UseMutationResult<unknown, ApiFailure, ConsultationStatus> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (status) => api.patch(`/consultations/${id}`, { status }),
    onSuccess: () => client.invalidateQueries({ queryKey: ['consultations'] }),
  });
}
