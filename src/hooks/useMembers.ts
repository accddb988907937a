import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import { getHomeQueryKey, HOME_REMOVAL_MUTATION_KEY, refetchQueries } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import type { Member } from '@/domain/access';
import type { MemberChanges } from '@/domain/memberDraft';
import { removeHome } from '@/stores/homeStore';

import { useRefreshSnapshot } from './useHomes';
import { useCurrentUser } from './useSession';

export type MemberMethod = Schemas['MemberMethodResponse'];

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

/** The methods that a member holds or has created. Not cached, because a confirmation relies on it. */
export function useMemberMethods({ id, homeId }: Member) {
  const api = useApi();
  return useQuery({
    queryKey: [...getHomeQueryKey(homeId, 'methods'), 'membership', id],
    queryFn: () => unwrapResponse(api.GET('/memberships/{id}/methods', { params: { path: { id } } })),
    gcTime: 0,
  });
}

/** Returns a function that writes a saved membership to the cached list and refetches what it affects. */
function useStoreMember() {
  const queryClient = useQueryClient();
  return (savedMember: Member) => {
    queryClient.setQueryData<Member[]>(getHomeQueryKey(savedMember.homeId, 'members'), (members) =>
      members
        ?.map((member) => (member.id === savedMember.id ? savedMember : member))
        .filter(({ status }) => status === 'active'),
    );
    for (const resource of ['members', 'invites', 'methods'] as const)
      void refetchQueries(queryClient, getHomeQueryKey(savedMember.homeId, resource));
  };
}

export function useUpdateMember({ id }: Member) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: MemberChanges) =>
      unwrapResponse(api.PATCH('/memberships/{id}', { params: { path: { id } }, body })),
    onSuccess: useStoreMember(),
  });
}

export function useSetLockGrant({ id }: Member, lockId: string) {
  const api = useApi();
  const path = '/memberships/{id}/grants/{lockId}';
  const options = { params: { path: { id, lockId } } };
  return useMutation({
    mutationFn: (isGranted: boolean) =>
      unwrapResponse(isGranted ? api.PUT(path, options) : api.DELETE(path, options)),
    onSuccess: useStoreMember(),
  });
}

/** `onSuccess` runs even if the change has already unmounted the caller, unlike a callback of `mutate`. */
export function useTransferOwnership({ id }: Member, onSuccess: () => void) {
  const api = useApi();
  const storeMember = useStoreMember();
  const refreshSnapshot = useRefreshSnapshot();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST('/memberships/{id}/transfer-ownership', { params: { path: { id } } })),
    onSuccess(newOwner) {
      onSuccess();
      storeMember(newOwner);
      return refreshSnapshot();
    },
  });
}

/** Revoking the user's own membership leaves the home. `onSuccess` is as in `useTransferOwnership`. */
export function useRevokeMembership(member: Member, onSuccess: () => void) {
  const api = useApi();
  const user = useCurrentUser();
  const storeMember = useStoreMember();
  const params = { path: { id: member.id } };
  const isLeaving = member.userId === user.id;
  return useMutation({
    mutationKey: isLeaving ? HOME_REMOVAL_MUTATION_KEY : undefined,
    mutationFn: (deleteMethodIds: string[]) =>
      unwrapResponse(api.DELETE('/memberships/{id}', { params, body: { deleteMethodIds } })),
    onSuccess() {
      onSuccess();
      if (isLeaving) removeHome(member.homeId);
      else storeMember({ ...member, status: 'revoked' });
    },
  });
}
