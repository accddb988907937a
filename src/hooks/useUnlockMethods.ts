import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/ApiProvider';
import { type ApiClient, unwrapResponse } from '@/api/client';
import { getHomeQueryKey, refetchQueries } from '@/api/queryClient';
import type { Device, Schemas } from '@/api/types';
import type { MethodList } from '@/domain/unlockMethods';

function getMethodsQueryKey(lock: Device) {
  return [...getHomeQueryKey(lock.homeId, 'methods'), lock.id];
}

function deleteMethod(api: ApiClient, id: string) {
  return unwrapResponse(api.DELETE('/methods/{id}', { params: { path: { id } } }));
}

export function useUnlockMethods(lock: Device) {
  const api = useApi();
  return useQuery({
    queryKey: getMethodsQueryKey(lock),
    queryFn: () => unwrapResponse(api.GET('/devices/{id}/methods', { params: { path: { id: lock.id } } })),
    meta: { isPersisted: true },
  });
}

/** `failedMethodId` names an earlier attempt, which is deleted first. */
export function useAddMethod(lock: Device) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { handledErrors: 'fields' },
    async mutationFn({ failedMethodId, ...body }: Schemas['CreateMethodBody'] & { failedMethodId?: string }) {
      if (failedMethodId) await deleteMethod(api, failedMethodId);
      return unwrapResponse(api.POST('/devices/{id}/methods', { params: { path: { id: lock.id } }, body }));
    },
    // The list contains the method even if the refetch fails, so its absence means that it was deleted.
    async onSuccess(method) {
      const queryKey = getMethodsQueryKey(lock);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<MethodList>(queryKey, (list) =>
        list?.items.every(({ id }) => id !== method.id) ? { ...list, items: [...list.items, method] } : list,
      );
    },
    onSettled: () => refetchQueries(queryClient, getMethodsQueryKey(lock)),
  });
}

export function useDeleteMethod(lock: Device) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (methodId: string) => deleteMethod(api, methodId),
    onSuccess: () => refetchQueries(queryClient, getMethodsQueryKey(lock)),
  });
}
