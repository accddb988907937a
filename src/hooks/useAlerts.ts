import { type InfiniteData, useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/api/ApiProvider';
import { unwrapResponse } from '@/api/client';
import { keepFirstPage, refetchQueries } from '@/api/queryClient';
import { useSocketMessage } from '@/api/socketMessages';
import { type AlertPage, filterPagesByHome } from '@/domain/alerts';
import { useServices } from '@/services/services';
import { useHomeStore } from '@/stores/homeStore';

const ALERTS_QUERY_KEY = ['alerts'];

function useAlertPages() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ALERTS_QUERY_KEY,
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/alerts', { params: { query: { cursor } }, signal })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: { isPersisted: true },
  });
}

export type InboxQuery = ReturnType<typeof useAlertPages>;

export function useUnreadAlertCount(): number {
  return useAlertPages().data?.pages[0]?.unreadCount ?? 0;
}

/** The alerts of all of the user's homes. */
export function useInbox(): InboxQuery {
  const queryClient = useQueryClient();
  // The bell keeps the query active, and would otherwise fetch every loaded page on each change.
  useEffect(
    () => () => void queryClient.setQueriesData({ queryKey: ALERTS_QUERY_KEY }, keepFirstPage),
    [queryClient],
  );
  return useAlertPages();
}

function useRefetchAlerts(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => refetchQueries(queryClient, ALERTS_QUERY_KEY);
}

/** A failure is not reported, since the alert opens anyway and only stays unread. */
export function useMarkAlertRead() {
  const api = useApi();
  return useMutation({
    meta: { handledErrors: 'all' },
    mutationFn: (id: string) => unwrapResponse(api.POST('/alerts/{id}/read', { params: { path: { id } } })),
    onSuccess: useRefetchAlerts(),
  });
}

export function useMarkAlertsRead() {
  const api = useApi();
  return useMutation({
    mutationFn: (newestAlertId: string) =>
      unwrapResponse(api.POST('/alerts/read', { body: { newestAlertId } })),
    onSuccess: useRefetchAlerts(),
  });
}

/** Keeps the inbox current, and removes cached alerts and shown notifications when a home is lost. */
export function useLiveAlerts(): void {
  const queryClient = useQueryClient();
  const { notifications } = useServices();
  useSocketMessage('alerts.changed', useRefetchAlerts());

  useEffect(
    () =>
      useHomeStore.subscribe((state, previousState) => {
        const homeIds = new Set(state.homes.map(({ id }) => id));
        // Signing out clears the snapshot, and with it every cache.
        if (state.lastUpdatedAt === null || previousState.homes.every(({ id }) => homeIds.has(id))) return;
        queryClient.setQueryData<InfiniteData<AlertPage>>(
          ALERTS_QUERY_KEY,
          (data) => data && { ...data, pages: filterPagesByHome(data.pages, homeIds) },
        );
        void refetchQueries(queryClient, ALERTS_QUERY_KEY);
        void notifications.dismissNotifications();
      }),
    [queryClient, notifications],
  );
}
