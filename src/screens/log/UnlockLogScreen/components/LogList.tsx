import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';

import { loadNextPage } from '@/api/queryClient';
import type { Home, UnlockEvent } from '@/api/types';
import { Stack } from '@/components/ui';
import type { LogFilters } from '@/domain/logFilters';
import type { LogRow } from '@/domain/logRows';
import { useToday } from '@/hooks/useNow';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useUnlockLog } from '@/hooks/useUnlockLog';

import { LogFooter } from './LogFooter';
import { LogRowView } from './LogRowView';
import { NewEventsPill } from './NewEventsPill';
import { useLastUse } from '../hooks/useLastUse';

/** About the height of the chart. Beyond it, a new first row would be out of sight. */
const SCROLLED_OFFSET = 200;

/**
 * FlashList scrolls to follow the key of its first visible row. The key at index 0 is constant, so a list
 * that is at the top stays there when a new day is inserted.
 */
function getRowKey(row: LogRow, index: number): string {
  return index === 0 ? 'first-heading' : row.id;
}

interface LogListProps {
  home: Home;
  filters: LogFilters;
  lastUseMethodId?: string;
  header: ReactElement;
  onOpenEvent: (event: UnlockEvent) => void;
  onClearFilters: () => void;
}

export function LogList({
  home,
  filters,
  lastUseMethodId,
  header,
  onOpenEvent,
  onClearFilters,
}: LogListProps) {
  const { query, rows } = useUnlockLog(home, filters);
  const today = useToday(home.timeZone);
  const refreshProps = usePullToRefresh();
  const listRef = useRef<FlashListRef<LogRow>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const headingIndices = useMemo(
    () => rows.flatMap((row, index) => (row.type === 'day' ? index : [])),
    [rows],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const lastUseId = useLastUse({ methodId: lastUseMethodId, query, rows, listRef, onOpenEvent });

  const renderRow = useCallback(
    ({ item }: { item: LogRow }) => (
      <LogRowView
        row={item}
        timeZone={home.timeZone}
        today={today}
        showsLockName={filters.deviceId === undefined}
        isHighlighted={item.id === lastUseId}
        onOpenEvent={onOpenEvent}
      />
    ),
    [home.timeZone, today, filters.deviceId, lastUseId, onOpenEvent],
  );

  return (
    <Stack fill style={{ overflow: 'hidden' }}>
      <FlashList
        ref={listRef}
        testID="log-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={(row) => row.type}
        stickyHeaderIndices={headingIndices}
        // Never toggled: when it is enabled again, iOS corrects the offset against a recycled view.
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: SCROLLED_OFFSET }}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET)}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1.5}
        refreshControl={<RefreshControl {...refreshProps} />}
        ListHeaderComponent={header}
        ListFooterComponent={
          <LogFooter
            home={home}
            filters={filters}
            query={query}
            isEmpty={rows.length === 0}
            onClearFilters={onClearFilters}
          />
        }
      />
      {isScrolled && (
        <NewEventsPill
          newestEntryId={rows[1]?.id}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: true })}
        />
      )}
    </Stack>
  );
}
