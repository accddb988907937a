import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import { getHomeQueryKey } from '@/api/queryClient';
import { useSocketMessage } from '@/api/socketMessages';
import type { Device } from '@/api/types';

const LATEST_EVENT_COUNT = 5;

export function useLatestEvents(lock: Device) {
  const api = useApi();
  const params = { path: { id: lock.id }, query: { limit: LATEST_EVENT_COUNT } };
  return useQuery({
    queryKey: [...getHomeQueryKey(lock.homeId, 'events'), 'latest', lock.id],
    queryFn: async () => (await unwrapResponse(api.GET('/devices/{id}/events', { params }))).items,
    meta: { isPersisted: true },
  });
}

export function useLiveUnlockEvents(): void {
  const queryClient = useQueryClient();
  useSocketMessage('unlock.event', ({ homeId }) => {
    void queryClient.invalidateQueries({ queryKey: getHomeQueryKey(homeId, 'events') });
  });
}
