import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import { getHomeQueryKey, refetchQueries } from '@/api/queryClient';
import type { AssignableRole } from '@/domain/access';
import type { Invite } from '@/domain/invites';

import { useRefreshSnapshot } from './useHomes';

/** The pending invites, for the owner and admins. Not persisted, because the codes are secrets. */
export function useInvites(homeId: string) {
  const api = useApi();
  const params = { path: { id: homeId } };
  return useQuery({
    queryKey: getHomeQueryKey(homeId, 'invites'),
    queryFn: async () => (await unwrapResponse(api.GET('/homes/{id}/invites', { params }))).items,
  });
}

export function useCreateInvite(homeId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (role: AssignableRole) => unwrapResponse(api.POST('/invites', { body: { homeId, role } })),
    onSuccess: () => refetchQueries(queryClient, getHomeQueryKey(homeId, 'invites')),
  });
}

export function useCancelInvite({ id, homeId }: Invite) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/invites/{id}', { params: { path: { id } } })),
    onSuccess: () => void refetchQueries(queryClient, getHomeQueryKey(homeId, 'invites')),
  });
}

export function useRedeemInvite() {
  const api = useApi();
  return useMutation({
    meta: { handledErrors: 'all' },
    mutationFn: (code: string) =>
      unwrapResponse(api.POST('/invites/{code}/redeem', { params: { path: { code } } })),
    onSuccess: useRefreshSnapshot(),
  });
}
