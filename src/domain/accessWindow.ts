import { t } from 'i18next';
import moment from 'moment-timezone';

import { type DateKey, formatTimestamp, getDateKey } from './time';
import type { TimeOfDay } from './timeOfDay';

export type WindowEdge = 'accessStart' | 'accessEnd';
/** Includes its start and excludes its end. Null is no limit. */
export type AccessWindow = Record<WindowEdge, string | null>;

interface LocalDateTime {
  date: DateKey;
  time: TimeOfDay;
}

const DEFAULT_TIMES = { accessStart: '09:00', accessEnd: '23:59' };

export function getWindowStatus({ accessStart, accessEnd }: AccessWindow, now: number) {
  if (accessStart && now < Date.parse(accessStart)) return 'notStarted';
  return accessEnd && now >= Date.parse(accessEnd) ? 'ended' : 'open';
}

export function isValidWindow({ accessStart, accessEnd }: AccessWindow): boolean {
  return !accessStart || !accessEnd || Date.parse(accessStart) < Date.parse(accessEnd);
}

/** Omits a start that has passed. */
export function formatAccessWindow(accessWindow: AccessWindow, timeZone: string, now: number): string {
  const status = getWindowStatus(accessWindow, now);
  const formatEdge = (instant: string | null) => (instant ? formatTimestamp(instant, timeZone, now) : '');
  const start = formatEdge(accessWindow.accessStart);
  const end = formatEdge(accessWindow.accessEnd);
  if (status === 'ended') return t('members.window.ended', { end });
  if (status === 'open') return end ? t('members.window.until', { end }) : t('members.window.always');
  return end ? t('members.window.between', { start, end }) : t('members.window.from', { start });
}

function getEffectiveStart({ accessStart }: AccessWindow, now: number): number {
  return accessStart ? Math.max(Date.parse(accessStart), now) : now;
}

/** The same wall-clock time, `dayCount` days after the window's start, or after `now` if that is later. */
export function computeWindowEnd(
  accessWindow: AccessWindow,
  dayCount: number,
  timeZone: string,
  now: number,
): string {
  const start = moment.tz(getEffectiveStart(accessWindow, now), timeZone);
  return start.add(dayCount, 'days').startOf('minute').toISOString();
}

/** The edge in `timeZone`, or a suggestion if it is unset. */
export function getLocalEdge(
  accessWindow: AccessWindow,
  edge: WindowEdge,
  timeZone: string,
  now: number,
): LocalDateTime {
  const instant = accessWindow[edge];
  return {
    date: getDateKey(instant ?? getEffectiveStart(accessWindow, now), timeZone),
    time: instant ? moment.tz(instant, timeZone).format('HH:mm') : DEFAULT_TIMES[edge],
  };
}

export function convertToInstant({ date, time }: LocalDateTime, timeZone: string): string {
  return moment.tz(`${date}T${time}`, timeZone).toISOString();
}
