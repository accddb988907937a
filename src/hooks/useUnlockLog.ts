import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import { keepFirstPage } from '@/api/queryClient';
import { useSocketMessage } from '@/api/socketMessages';
import type { Home, UnlockEvent } from '@/api/types';
import { type LogFilters, matchesFilters } from '@/domain/logFilters';
import { buildLogRows } from '@/domain/logRows';

import { getEventsQueryKey, getLogCacheOptions } from './useUnlockEvents';

/** The log's pages and the events that arrive while it is open, as rows. */
export function useUnlockLog(home: Home, filters: LogFilters) {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey: [...getEventsQueryKey(home.id, 'pages'), filters],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/homes/{id}/events', {
          params: { path: { id: home.id }, query: { ...filters, cursor } },
          signal,
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...getLogCacheOptions(filters),
  });

  // Kept outside the query, because a page request in flight would overwrite an event inserted there.
  const [liveEvents, setLiveEvents] = useState<UnlockEvent[]>([]);
  useSocketMessage('unlock.event', ({ homeId, data: event }) => {
    if (homeId === home.id) setLiveEvents((events) => [event, ...events]);
  });

  // Otherwise the next visit would fetch every page of this one again.
  useEffect(() => {
    const queryKey = getEventsQueryKey(home.id, 'pages');
    return () => void queryClient.setQueriesData({ queryKey }, keepFirstPage);
  }, [queryClient, home.id]);

  const rows = useMemo(() => {
    const matchingEvents = liveEvents.filter((event) => matchesFilters(event, filters, home.timeZone));
    return query.data ? buildLogRows(query.data.pages, matchingEvents, home.timeZone) : [];
  }, [query.data, liveEvents, filters, home.timeZone]);

  return { query, rows };
}

export type UnlockLogQuery = ReturnType<typeof useUnlockLog>['query'];
