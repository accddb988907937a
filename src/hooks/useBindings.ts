import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import { getHomeQueryKey } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

const GATEWAY_POLL_INTERVAL_MS = 3000;
const BINDING_POLL_INTERVAL_MS = 400;

/** Undefined until the server has answered. */
export function useGatewayStatus(homeId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...getHomeQueryKey(homeId), 'gateway'],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/homes/{id}/gateway', { params: { path: { id: homeId } }, signal })),
    refetchInterval: GATEWAY_POLL_INTERVAL_MS,
    gcTime: 0,
  }).data?.status;
}

export function useValidateSetupCode(homeId: string) {
  const api = useApi();
  return useMutation({
    meta: { handledErrors: 'all' },
    mutationFn: (setupCode: string) =>
      unwrapResponse(
        api.POST('/homes/{id}/setup-codes/validate', {
          params: { path: { id: homeId } },
          body: { setupCode },
        }),
      ),
  });
}

export function useCreateBinding(homeId: string) {
  const api = useApi();
  return useMutation({
    meta: { handledErrors: 'all' },
    mutationFn: (body: Schemas['CreateBindingBody']) =>
      unwrapResponse(api.POST('/homes/{id}/bindings', { params: { path: { id: homeId } }, body })),
  });
}

/** Polls while `bindingId` is set, also through a loss of connection. */
export function useBinding(bindingId: string | null) {
  const api = useApi();
  return useQuery({
    queryKey: ['bindings', bindingId],
    queryFn: bindingId
      ? ({ signal }) =>
          unwrapResponse(api.GET('/bindings/{id}', { params: { path: { id: bindingId } }, signal }))
      : skipToken,
    refetchInterval: BINDING_POLL_INTERVAL_MS,
    retry: false,
    gcTime: 0,
  }).data;
}
