import { getCalendars, getLocales } from 'expo-localization';
import { t } from 'i18next';
import moment, { type Moment } from 'moment-timezone';

/** A wall-clock time as HH:mm. A typed one can be out of range, which `findTimeOfDayError` reports. */
export type TimeOfDay = string;

export const MAX_TIME_VALUES = { hour: 23, minute: 59 };

export function parseTimeOfDay(timeOfDay: TimeOfDay): { hour: number; minute: number } {
  const [hour, minute] = timeOfDay.split(':');
  return { hour: Number(hour), minute: Number(minute) };
}

export function findTimeOfDayError(timeOfDay: TimeOfDay): string | undefined {
  const values = parseTimeOfDay(timeOfDay);
  const unit = (['hour', 'minute'] as const).find((name) => values[name] > MAX_TIME_VALUES[name]);
  return unit && t(`timers.picker.${unit}.outOfRange`, { digits: String(values[unit]) });
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createTimeOfDay(hour: number, minute: number): TimeOfDay {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

/**
 * "19:30" or "7:30 PM", following the phone's setting. Hermes's Intl is not used, because it shows 00:15 as
 * 24:15 on Android.
 */
export function formatClockTime(time: Moment, hasSeconds = false): string {
  const minutePattern = hasSeconds ? 'mm:ss' : 'mm';
  return time.format(uses12HourClock() ? `h:${minutePattern} A` : `HH:${minutePattern}`);
}

export function formatTimeOfDay(timeOfDay: TimeOfDay): string {
  return formatClockTime(moment.utc(parseTimeOfDay(timeOfDay)));
}

/** Without a setting on the phone, its locale decides. */
export function uses12HourClock(): boolean {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock !== null) return !uses24hourClock;
  const formatter = new Intl.DateTimeFormat(getLocales()[0].languageTag, { hour: 'numeric' });
  return Boolean(formatter.resolvedOptions().hour12);
}

/** Returns the hour from 0 to 23 for `digits` typed on a 12-hour clock. "19" and "00" also set AM or PM. */
export function resolve12HourInput(digits: string, isPm: boolean): number {
  const hour = Number(digits);
  if (hour > 12 || digits === '00') return hour;
  return (hour % 12) + (isPm ? 12 : 0);
}
