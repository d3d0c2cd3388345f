import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { AnyListing } from '@villa/domain/api/listings';
import { api } from '@/lib/api';
import type { ApiFailure } from '@/lib/failure';
import { factsIn, type PostValues } from '@/utils/post/form-values';

export function useSaveListing(
  listing: AnyListing | undefined,
  idempotencyKey: string,
): UseMutationResult<AnyListing, ApiFailure, PostValues> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: async (values) => {
      // Editing a published listing leaves it active, closed or hidden as it was.
      const status =
        listing && listing.status !== 'draft' ? undefined : values.status;
      const body = { ...factsIn(values), status };
      const { data } = await (listing
        ? api.patch<AnyListing>(`/listings/${listing.id}`, body)
        : api.post<AnyListing>('/listings', body, {
            headers: { 'Idempotency-Key': idempotencyKey },
          }));
      return data;
    },
    onSuccess: () => void client.invalidateQueries({ queryKey: ['listings'] }),
  });
}
