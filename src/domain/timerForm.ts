import { t } from 'i18next';
import { z } from 'zod';

import { pickChangedFields } from './changedFields';
import { getDateKey } from './time';
import { findTimeOfDayError } from './timeOfDay';
import { computeNextRuns, findEmptyDayField, type Timer } from './timerRuns';

const DEFAULT_TIME_OF_DAY = '07:00';

const fieldsSchema = z.object({
  action: z.enum(['on', 'off']),
  timeOfDay: z.string(),
  repeat: z.enum(['daily', 'weekly', 'monthly']),
  weekdays: z.array(z.number()),
  monthDays: z.array(z.number()),
  startDate: z.string(),
  endDate: z.string().nullable(),
  timeZone: z.string(),
});

export type TimerValues = z.infer<typeof fieldsSchema>;

export const TIMER_ACTIONS = fieldsSchema.shape.action.options;
export const TIMER_REPEATS = fieldsSchema.shape.repeat.options;

export function createTimerSchema(getNow: () => number) {
  return fieldsSchema.superRefine((values, context) => {
    const addIssue = (field: keyof TimerValues, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const emptyDayField = findEmptyDayField(values);
    const timeError = findTimeOfDayError(values.timeOfDay);

    if (timeError) addIssue('timeOfDay', timeError);
    if (emptyDayField) addIssue(emptyDayField, t('timers.errors.noDays'));
    if (values.endDate !== null && values.endDate < values.startDate) {
      addIssue('endDate', t('timers.errors.endBeforeStart'));
    } else if (!timeError && !emptyDayField && computeNextRuns(values, getNow(), 1).length === 0) {
      addIssue('endDate', t('timers.errors.neverRuns'));
    }
  });
}

/** Returns the editable fields of `timer`, or the defaults of a new one. */
export function getInitialValues(timer: Timer | undefined, homeTimeZone: string, now: number): TimerValues {
  if (timer) return fieldsSchema.parse(timer);
  return {
    action: 'on',
    timeOfDay: DEFAULT_TIME_OF_DAY,
    repeat: 'daily',
    weekdays: [],
    monthDays: [],
    startDate: getDateKey(now, homeTimeZone),
    endDate: null,
    timeZone: homeTimeZone,
  };
}

/** Returns what saving `values` changes in `timer`. A paused timer resumes, so the previewed runs happen. */
export function computeTimerChanges(timer: Timer, values: TimerValues) {
  const changes = pickChangedFields(fieldsSchema.parse(timer), values);
  const { repeat, weekdays, monthDays } = values;
  // The server clears the days that its `repeat` ignores, so these fields change together.
  const hasRecurrenceChanged = changes.repeat ?? changes.weekdays ?? changes.monthDays;
  return {
    ...changes,
    ...(hasRecurrenceChanged && { repeat, weekdays, monthDays }),
    ...(!timer.enabled && { enabled: true }),
  };
}
