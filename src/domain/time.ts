import { getCalendars, getLocales } from 'expo-localization';
import { t } from 'i18next';
import moment from 'moment-timezone';

import { formatClockTime } from './timeOfDay';

/** An ISO 8601 time, or milliseconds since the epoch. */
export type Instant = string | number;
/** A calendar date as YYYY-MM-DD. */
export type DateKey = string;

const MINUTE_MS = 60_000;
const DATE_KEY_FORMAT = 'YYYY-MM-DD';

const DATE_FORMATS = {
  weekdayInitial: { weekday: 'narrow' },
  shortWeekday: { weekday: 'short' },
  weekday: { weekday: 'long' },
  dayOfMonth: { day: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  shortDate: { day: 'numeric', month: 'short' },
  shortDateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  longDate: { weekday: 'long', day: 'numeric', month: 'long' },
  longDateWithYear: { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateFormatName = keyof typeof DATE_FORMATS;
type FormatName = DateFormatName | 'time' | 'timeWithSeconds';

const formatters: Partial<Record<DateFormatName, Intl.DateTimeFormat>> = {};

/** The pickers are Gregorian, and the default calendar of a locale such as fa-IR or th-TH is not. */
function createFormatter(name: DateFormatName): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(getLocales()[0].languageTag, {
    ...DATE_FORMATS[name],
    calendar: 'gregory',
    timeZone: 'UTC',
  });
}

/** Formats in the phone's locale. The offset comes from moment, whose zone data is the same on every phone. */
export function formatInstant(instant: Instant, timeZone: string, format: FormatName): string {
  const time = moment.tz(instant, timeZone);
  if (format === 'time' || format === 'timeWithSeconds') return formatClockTime(time, format !== 'time');
  const formatter = (formatters[format] ??= createFormatter(format));
  return formatter.format(time.valueOf() + time.utcOffset() * MINUTE_MS);
}

export function formatDate(date: DateKey, format: FormatName): string {
  return formatInstant(date, 'UTC', format);
}

export function getDateKey(instant: Instant, timeZone: string): DateKey {
  return moment.tz(instant, timeZone).format(DATE_KEY_FORMAT);
}

export function getDayStartMs(instant: Instant, timeZone: string): number {
  return moment.tz(instant, timeZone).startOf('day').valueOf();
}

export function addDays(date: DateKey, dayCount: number): DateKey {
  return moment.utc(date).add(dayCount, 'days').format(DATE_KEY_FORMAT);
}

/** Includes the year only if it differs from that of `today`. */
export function formatCalendarDate(
  date: DateKey,
  today: DateKey,
  length: 'short' | 'long' = 'short',
): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? `${length}Date` : `${length}DateWithYear`);
}

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function formatRelativeDate(date: DateKey, today: DateKey, length?: 'short' | 'long'): string {
  if (date === today) return t('common.time.today');
  if (date === addDays(today, -1)) return t('common.time.yesterday');
  if (date === addDays(today, 1)) return t('common.time.tomorrow');
  return formatCalendarDate(date, today, length);
}

/** The time of day, preceded by the date unless that is today. */
export function formatTimestamp(instant: Instant, timeZone: string, now: number): string {
  const time = formatInstant(instant, timeZone, 'time');
  const date = getDateKey(instant, timeZone);
  const today = getDateKey(now, timeZone);
  return date === today
    ? time
    : t('common.time.dateAndTime', { date: formatCalendarDate(date, today), time });
}

/** "just now", "4 min ago", "3 h ago" or "2 days ago". */
export function formatElapsedTime(instant: Instant, now: number): string {
  const minuteCount = moment(now).diff(instant, 'minutes');
  if (minuteCount < 1) return t('common.time.justNow');
  if (minuteCount < 60) return t('common.time.minutesAgo', { count: minuteCount });
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount < 24) return t('common.time.hoursAgo', { count: hourCount });
  return t('common.time.daysAgo', { count: Math.floor(hourCount / 24) });
}

/** The phone's first day of the week, from 0 for Sunday. */
export function getFirstWeekday(): number {
  // expo-localization counts from 1 for Sunday. Without a value, ISO 8601's Monday applies.
  return (getCalendars()[0].firstWeekday ?? 2) - 1;
}

/** The ISO 8601 weekdays (1 is Monday, 7 is Sunday) in the order of the phone's locale. */
export function listWeekdays(): number[] {
  return Array.from({ length: 7 }, (_, index) => (getFirstWeekday() + index) % 7 || 7);
}

export function formatWeekday(
  isoWeekday: number,
  format: 'weekdayInitial' | 'shortWeekday' | 'weekday',
): string {
  return formatInstant(moment.utc().isoWeekday(isoWeekday).valueOf(), 'UTC', format);
}
