import { useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import { getHomeQueryKey } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { removeHome } from '@/stores/homeStore';

export type Member = Schemas['MembershipResponse'];

/** The home's active members: the owner, the admins, then the rest. */
export function useMembers(homeId: string) {
  const api = useApi();
  const params = { path: { id: homeId } };
  return useQuery({
    queryKey: getHomeQueryKey(homeId, 'members'),
    queryFn: async () => (await unwrapResponse(api.GET('/homes/{id}/members', { params }))).items,
    meta: { isPersisted: true },
  });
}

export function useLeaveHome() {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id }: Member) =>
      unwrapResponse(api.DELETE('/memberships/{id}', { params: { path: { id } } })),
    onSuccess: (_data, { homeId }) => removeHome(homeId),
  });
}
