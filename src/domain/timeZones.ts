import { getCalendars } from 'expo-localization';
import moment from 'moment-timezone';

export function getPhoneTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  return timeZone && moment.tz.zone(timeZone) ? timeZone : 'UTC';
}

export function differsFromPhoneTime(timeZone: string, now: number): boolean {
  return moment.tz(now, timeZone).utcOffset() !== moment.tz(now, getPhoneTimeZone()).utcOffset();
}

/** "America/New_York" gives "New York". */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** "GMT+1" or "GMT+5:30". */
export function formatUtcOffset(timeZone: string, now: number): string {
  const offset = moment.tz(now, timeZone).format('Z');
  return `GMT${offset.replace(/^([+-])0/, '$1').replace(':00', '')}`;
}

/** "Berlin (GMT+1)". */
export function formatTimeZone(timeZone: string, now: number): string {
  return `${getTimeZoneCity(timeZone)} (${formatUtcOffset(timeZone, now)})`;
}
