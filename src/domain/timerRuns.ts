import moment from 'moment-timezone';

import type { Schemas } from '@/api/types';

import { addDays, type DateKey, getDateKey } from './time';

export type Timer = Schemas['TimerResponse'];
export type TimerSchedule = Pick<
  Timer,
  'timeOfDay' | 'repeat' | 'weekdays' | 'monthDays' | 'startDate' | 'endDate' | 'timeZone'
>;

export interface TimerRun {
  action: Timer['action'];
  /** Milliseconds since the epoch. */
  at: number;
}

function matchesRepeat({ repeat, weekdays, monthDays }: TimerSchedule, date: DateKey): boolean {
  if (repeat === 'weekly') return weekdays.includes(moment.utc(date).isoWeekday());
  if (repeat === 'monthly') return monthDays.includes(moment.utc(date).date());
  return true;
}

/** Returns the first occurrence of a repeated local time, or the first minute after a skipped one. */
function resolveLocalTime({ timeOfDay, timeZone }: TimerSchedule, date: DateKey): number {
  const clockReading = moment.utc(`${date}T${timeOfDay}`);
  for (;;) {
    // moment selects the first occurrence, and changes the clock reading only in a DST gap.
    const time = moment.tz(clockReading.toArray(), timeZone);
    if (moment.utc(time.toArray()).isSame(clockReading)) return time.valueOf();
    clockReading.add(1, 'minute');
  }
}

/** Returns the list of days that `repeat` requires, if that list is empty. */
export function findEmptyDayField(schedule: TimerSchedule): 'weekdays' | 'monthDays' | undefined {
  if (schedule.repeat === 'daily') return undefined;
  const field = schedule.repeat === 'weekly' ? 'weekdays' : 'monthDays';
  return schedule[field].length === 0 ? field : undefined;
}

/** Returns up to `runCount` times later than `after`. The server's recurrence.py passes the same vectors. */
export function computeNextRuns(schedule: TimerSchedule, after: number, runCount: number): number[] {
  if (findEmptyDayField(schedule)) return [];
  const { startDate, endDate, timeZone } = schedule;
  // A DST gap that ends at midnight moves the previous day's run into the day of `after`.
  const previousDate = addDays(getDateKey(after, timeZone), -1);
  const runs: number[] = [];

  let date = startDate > previousDate ? startDate : previousDate;
  for (; runs.length < runCount && (endDate === null || date <= endDate); date = addDays(date, 1)) {
    if (!matchesRepeat(schedule, date)) continue;
    const runAt = resolveLocalTime(schedule, date);
    if (runAt > after) runs.push(runAt);
  }
  return runs;
}

/** Ignores `enabled`. Unlike the timer's `nextRunAt`, the result stays correct in the offline cache. */
export function findNextRunTime(timer: Timer, now: number): number | undefined {
  // `now` advances in steps, so it can be earlier than a run that was just reported.
  const after = timer.lastRunAt ? Math.max(now, Date.parse(timer.lastRunAt)) : now;
  return computeNextRuns(timer, after, 1)[0];
}

/** Returns the earliest run of a switch's enabled timers. As on the server, off wins a tie. */
export function findNextSwitchRun(timers: Timer[], now: number): TimerRun | undefined {
  const runs = timers.flatMap((timer) => {
    const at = timer.enabled ? findNextRunTime(timer, now) : undefined;
    return at === undefined ? [] : [{ action: timer.action, at }];
  });
  return runs.sort((a, b) => a.at - b.at || Number(a.action === 'on') - Number(b.action === 'on'))[0];
}
