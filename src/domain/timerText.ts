import { t } from 'i18next';
import moment from 'moment-timezone';

import {
  addDays,
  type DateKey,
  formatCalendarDate,
  formatDate,
  formatInstant,
  formatWeekday,
  getDateKey,
  type Instant,
  listWeekdays,
} from './time';
import type { TimerRun, TimerSchedule } from './timerRuns';

const DAY_MS = 86_400_000;
const SHORTEST_MONTH_DAY_COUNT = 28;
const WEEKDAY_SET_NAMES: Record<string, 'everyDay' | 'weekdays' | 'weekends'> = {
  '1,2,3,4,5,6,7': 'everyDay',
  '1,2,3,4,5': 'weekdays',
  '6,7': 'weekends',
};

/** "1st", "22nd". */
export function formatMonthDay(monthDay: number): string {
  return moment.localeData().ordinal(monthDay);
}

/** "1st, 10th and 20th". */
function formatMonthDays(monthDays: number[]): string {
  const ordinals = monthDays.map(formatMonthDay);
  if (ordinals.length < 2) return ordinals.join();
  return t('timers.schedule.list', { others: ordinals.slice(0, -1).join(', '), last: ordinals.at(-1) });
}

/** "Every day", "Mon, Wed" or "Monthly on the 1st and 15th". Both lists must be sorted. */
export function formatRepeat({ repeat, weekdays, monthDays }: TimerSchedule): string {
  if (repeat === 'monthly') return t('timers.schedule.monthly', { days: formatMonthDays(monthDays) });
  const setName = repeat === 'daily' ? 'everyDay' : WEEKDAY_SET_NAMES[weekdays.join()];
  if (setName) return t(`timers.schedule.${setName}`);
  return listWeekdays()
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, 'shortWeekday'))
    .join(', ');
}

/** "from 1 Feb", "until 28 Feb" or both dates. A start date that has been reached is omitted. */
export function formatActivePeriod(
  { startDate, endDate }: TimerSchedule,
  today: DateKey,
): string | undefined {
  const start = startDate > today && formatCalendarDate(startDate, today);
  const end = endDate && formatCalendarDate(endDate, today);
  if (start && end) return t('timers.schedule.between', { start, end });
  if (start) return t('timers.schedule.from', { start });
  return end ? t('timers.schedule.until', { end }) : undefined;
}

/** Returns a note if some months lack one of `monthDays`. */
export function formatShortMonthNote(monthDays: number[]): string | undefined {
  const lateDays = monthDays.filter((monthDay) => monthDay > SHORTEST_MONTH_DAY_COUNT);
  if (lateDays.length === 0) return undefined;
  return t('timers.editor.shortMonths', { days: formatMonthDays(lateDays), count: lateDays.length });
}

/** "today", "yesterday", "tomorrow" or the date, for the middle of a sentence. */
export function formatRunDay(runAt: Instant, timeZone: string, now: number): string {
  const date = getDateKey(runAt, timeZone);
  const today = getDateKey(now, timeZone);
  const dayIndex = moment.utc(date).diff(moment.utc(today), 'days') + 1;
  const dayName = (['yesterday', 'today', 'tomorrow'] as const)[dayIndex];
  return dayName ? t(`timers.days.${dayName}`) : formatCalendarDate(date, today);
}

/** "off at 23:00" or "Turns off at 23:00". It names the day of a run that is 24 hours away or more. */
export function formatNextRun(
  run: TimerRun,
  timeZone: string,
  now: number,
  length: 'short' | 'long',
  currentPower?: boolean,
): string {
  const change = currentPower === (run.action === 'on') ? 'none' : run.action;
  const text = t(`timers.nextRun.${length}.${change}`, { time: formatInstant(run.at, timeZone, 'time') });
  if (run.at - now < DAY_MS) return text;

  const date = getDateKey(run.at, timeZone);
  const today = getDateKey(now, timeZone);
  const weekdayFormat = length === 'short' ? 'shortWeekday' : 'weekday';
  const day = date < addDays(today, 7) ? formatDate(date, weekdayFormat) : formatCalendarDate(date, today);
  return t(`timers.nextRun.${length}.withDay`, { text, day });
}
