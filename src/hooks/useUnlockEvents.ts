import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import { getHomeQueryKey, refetchQueries } from '@/api/queryClient';
import { useSocketMessage } from '@/api/socketMessages';
import type { Device, Home } from '@/api/types';
import { hasActiveFilters, type LogFilters } from '@/domain/logFilters';

const LATEST_EVENT_COUNT = 5;

export function getEventsQueryKey(homeId: string, view: 'latest' | 'summary' | 'pages' | 'filterOptions') {
  return [...getHomeQueryKey(homeId, 'events'), view];
}

/** An unfiltered view is kept for offline use. A filtered one is dropped when it leaves the screen. */
export function getLogCacheOptions(filters: LogFilters) {
  return hasActiveFilters(filters) ? { gcTime: 0 } : { meta: { isPersisted: true } };
}

export function useLatestEvents(lock: Device) {
  const api = useApi();
  const params = { path: { id: lock.id }, query: { limit: LATEST_EVENT_COUNT } };
  return useQuery({
    queryKey: [...getEventsQueryKey(lock.homeId, 'latest'), lock.id],
    queryFn: async () => (await unwrapResponse(api.GET('/devices/{id}/events', { params }))).items,
    meta: { isPersisted: true },
  });
}

/** Counts for each day. Without a date filter it covers the 14 days that end today. */
export function useEventSummary(homeId: string, filters: LogFilters) {
  const api = useApi();
  const params = { path: { id: homeId }, query: filters };
  return useQuery({
    queryKey: [...getEventsQueryKey(homeId, 'summary'), filters],
    queryFn: () => unwrapResponse(api.GET('/homes/{id}/events/summary', { params })),
    placeholderData: keepPreviousData,
    ...getLogCacheOptions(filters),
  });
}

/** The home's locks and members, including removed locks and former members. */
export function useLogFilterOptions(home: Home) {
  const api = useApi();
  const params = { path: { id: home.id } };
  return useQuery({
    queryKey: getEventsQueryKey(home.id, 'filterOptions'),
    queryFn: () => unwrapResponse(api.GET('/homes/{id}/events/filter-options', { params })),
    meta: { isPersisted: true },
  });
}

export function useLiveUnlockEvents(): void {
  const queryClient = useQueryClient();
  useSocketMessage('unlock.event', ({ homeId }) => {
    void refetchQueries(queryClient, getEventsQueryKey(homeId, 'latest'));
    void refetchQueries(queryClient, getEventsQueryKey(homeId, 'summary'));
  });
}
