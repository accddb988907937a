import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';

import { loadNextPage } from '@/api/queryClient';
import type { UnlockEvent } from '@/api/types';
import type { LogRow } from '@/domain/logRows';
import type { UnlockLogQuery } from '@/hooks/useUnlockLog';

interface LastUseOptions {
  methodId?: string;
  query: UnlockLogQuery;
  rows: LogRow[];
  listRef: RefObject<FlashListRef<LogRow> | null>;
  onOpenEvent: (event: UnlockEvent) => void;
}

/**
 * Loads pages up to the newest unlock with `methodId`, for which the API has no filter. Scrolls to that
 * event and opens it once, and returns its id.
 */
export function useLastUse({ methodId, query, rows, listRef, onOpenEvent }: LastUseOptions) {
  const hasOpenedRef = useRef(false);
  const index = methodId ? rows.findIndex((row) => isUnlockWithMethod(row, methodId)) : -1;
  const row = rows[index];
  const event = row?.type === 'event' ? row.event : undefined;
  const needsNextPage =
    Boolean(methodId) && !event && query.hasNextPage && !query.isFetching && !query.isError;

  useEffect(() => {
    if (needsNextPage) void loadNextPage(query);
  }, [needsNextPage, query]);

  useEffect(() => {
    if (!event || hasOpenedRef.current) return;
    hasOpenedRef.current = true;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    onOpenEvent(event);
  }, [event, index, listRef, onOpenEvent]);

  return event?.id;
}

function isUnlockWithMethod(row: LogRow, methodId: string): boolean {
  return row.type === 'event' && row.event.methodId === methodId && row.event.result === 'success';
}
