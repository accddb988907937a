import type { EventGap, EventPage, UnlockEvent } from '@/api/types';

import { type DateKey, getDateKey, getDayStartMs } from './time';

type LogEntry = { id: string; timeMs: number } & (
  { type: 'event'; event: UnlockEvent } | { type: 'gap'; gap: EventGap }
);

export type LogRow =
  /** `eventCount` is null while the day may continue on the next page. */
  | { type: 'day'; id: string; date: DateKey; eventCount: number | null }
  | (LogEntry & { isFirstOfDay: boolean; isLastOfDay: boolean });

/** Drops the live events that a page already holds, and those that belong on a page that is not loaded. */
function selectLiveEvents(liveEvents: UnlockEvent[], pagedEvents: UnlockEvent[], hasNextPage: boolean) {
  const pagedIds = new Set(pagedEvents.map(({ id }) => id));
  const oldestEvent = hasNextPage ? pagedEvents.at(-1) : undefined;
  const minTimeMs = oldestEvent ? Date.parse(oldestEvent.at) : -Infinity;
  return liveEvents.filter(({ id, at }) => !pagedIds.has(id) && Date.parse(at) >= minTimeMs);
}

/** `entries` is newest first. A time zone conversion is slow, so there is one a day and not one an entry. */
function groupByDate(entries: LogEntry[], timeZone: string): Map<DateKey, LogEntry[]> {
  const groups = new Map<DateKey, LogEntry[]>();
  let group: LogEntry[] = [];
  let dayStartMs = Infinity;
  for (const entry of entries) {
    if (entry.timeMs < dayStartMs) {
      const date = getDateKey(entry.timeMs, timeZone);
      dayStartMs = getDayStartMs(entry.timeMs, timeZone);
      group = groups.get(date) ?? [];
      groups.set(date, group);
    }
    group.push(entry);
  }
  return groups;
}

/** Merges pages, their gaps and `liveEvents` into rows under day headings. Both inputs are newest first. */
export function buildLogRows(pages: EventPage[], liveEvents: UnlockEvent[], timeZone: string): LogRow[] {
  const hasNextPage = Boolean(pages.at(-1)?.nextCursor);
  const pagedEvents = pages.flatMap((page) => page.items);
  const events = [...selectLiveEvents(liveEvents, pagedEvents, hasNextPage), ...pagedEvents];
  // The sort is stable, so events within one millisecond keep the server's order.
  const entries = [
    ...events.map((event): LogEntry => ({
      type: 'event',
      event,
      id: event.id,
      timeMs: Date.parse(event.at),
    })),
    ...pages
      .flatMap((page) => page.gaps)
      .map((gap): LogEntry => ({ type: 'gap', gap, id: gap.id, timeMs: Date.parse(gap.endAt) })),
  ].sort((a, b) => b.timeMs - a.timeMs);

  const days = [...groupByDate(entries, timeZone)];
  const incompleteDate = hasNextPage ? days.at(-1)?.[0] : undefined;
  return days.flatMap(([date, dayEntries]): LogRow[] => [
    {
      type: 'day',
      id: date,
      date,
      eventCount: date === incompleteDate ? null : dayEntries.filter(({ type }) => type === 'event').length,
    },
    ...dayEntries.map((entry, index) => ({
      ...entry,
      isFirstOfDay: index === 0,
      isLastOfDay: index === dayEntries.length - 1,
    })),
  ]);
}
