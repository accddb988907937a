import { t } from 'i18next';

import type { UnlockEvent } from '@/api/types';

import { addDays, type DateKey, formatCalendarDate, formatRelativeDate, getDateKey } from './time';

/** The length of the server's summary without a date range. */
const DEFAULT_CHART_DAY_COUNT = 14;

/** Inclusive, in the home's time zone. */
export interface DateRange {
  startDate: DateKey;
  endDate: DateKey;
}

/** Has the names of the API's query parameters. An absent or empty filter matches everything. */
export interface LogFilters extends Partial<DateRange> {
  deviceId?: string;
  method?: UnlockEvent['method'][];
  actorUserId?: string[];
  result?: UnlockEvent['result'][];
}

export interface LogParams extends LogFilters {
  /** Opens and highlights the newest unlock with this unlock method among the matching events. */
  lastUseMethodId?: string;
}

/** The choice of lock does not count, because it selects a log rather than narrowing one. */
export function hasActiveFilters({ method, actorUserId, result, startDate }: LogFilters): boolean {
  return Boolean(method?.length || actorUserId?.length || result?.length || startDate);
}

function allowsValue(allowedValues: (string | null)[] | undefined, value: string | null): boolean {
  return !allowedValues?.length || allowedValues.includes(value);
}

/** Applies the server's filters to an event that arrived over the socket. */
export function matchesFilters(event: UnlockEvent, filters: LogFilters, timeZone: string): boolean {
  const date = getDateKey(event.at, timeZone);
  const { deviceId = event.deviceId, startDate = date, endDate = date } = filters;
  return (
    deviceId === event.deviceId &&
    startDate <= date &&
    date <= endDate &&
    allowsValue(filters.method, event.method) &&
    allowsValue(filters.actorUserId, event.actorUserId) &&
    allowsValue(filters.result, event.result)
  );
}

/** A single day is charted among its neighbours: in the default range, or at the end of an older one. */
export function getChartRange(
  { startDate, endDate }: Partial<DateRange>,
  today: DateKey,
): Partial<DateRange> {
  if (!endDate || startDate !== endDate) return { startDate, endDate };
  if (endDate > addDays(today, -DEFAULT_CHART_DAY_COUNT)) return {};
  return { startDate: addDays(endDate, 1 - DEFAULT_CHART_DAY_COUNT), endDate };
}

export function listDatePresets(today: DateKey): DateRange[] {
  const yesterday = addDays(today, -1);
  return [
    { startDate: today, endDate: today },
    { startDate: yesterday, endDate: yesterday },
    { startDate: addDays(today, -6), endDate: today },
    { startDate: addDays(today, -29), endDate: today },
  ];
}

export function formatDateRange({ startDate, endDate }: DateRange, today: DateKey): string {
  if (startDate === endDate) return formatRelativeDate(startDate, today);
  const presetDayCount = [7, 30].find(
    (count) => endDate === today && startDate === addDays(today, 1 - count),
  );
  if (presetDayCount) return t('log.filters.lastDays', { count: presetDayCount });
  return t('log.filters.dateRange', {
    start: formatCalendarDate(startDate, today),
    end: formatCalendarDate(endDate, today),
  });
}

/** A tap on a day extends a one-day range, and otherwise starts a new range. */
export function selectRangeDate({ startDate, endDate }: Partial<DateRange>, date: DateKey): DateRange {
  if (!startDate || startDate !== endDate) return { startDate: date, endDate: date };
  return date < startDate ? { startDate: date, endDate: startDate } : { startDate, endDate: date };
}
