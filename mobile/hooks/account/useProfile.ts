import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ProfileChanges, User } from '@villa/domain/api/accounts';
import { api, getJson } from '@/lib/api';
import type { ApiFailure } from '@/lib/failure';
import { updateUser } from '@/stores/session';

export type SaveProfile = UseMutationResult<User, ApiFailure, ProfileChanges>;

/** Fetches the account into the session, since role and points change on the server. */
export function useProfileRefresh(): UseQueryResult<User> {
  return useQuery({
    queryKey: ['me'],
    queryFn: async () => {
      const user = await getJson<User>('/me', undefined, { background: true });
      updateUser(user);
      return user;
    },
    meta: { account: true },
  });
}

export function useSaveProfile(): SaveProfile {
  const client = useQueryClient();
  return useMutation({
    mutationFn: async (changes) => (await api.patch<User>('/me', changes)).data,
    onSuccess: (user) => {
      updateUser(user);
      // Suggestions are ranked by the interests.
      void client.invalidateQueries({ queryKey: ['listings'] });
    },
  });
}
