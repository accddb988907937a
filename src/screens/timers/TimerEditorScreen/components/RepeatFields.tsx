import { useTranslation } from 'react-i18next';

import { FieldMessage, Notice, SegmentedControl, Stack } from '@/components/ui';
import { formatWeekday, listWeekdays } from '@/domain/time';
import { TIMER_REPEATS } from '@/domain/timerForm';
import { formatMonthDay, formatShortMonthNote } from '@/domain/timerText';

import type { TimerForm } from '../useTimerForm';
import { DayPicker } from './DayPicker';

const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

export function RepeatFields({ form: { values, errors, setField } }: { form: TimerForm }) {
  const { t } = useTranslation();
  const shortMonthNote = values.repeat === 'monthly' && formatShortMonthNote(values.monthDays);

  return (
    <Stack gap="md">
      <SegmentedControl
        label={t('timers.editor.repeat')}
        options={TIMER_REPEATS.map((value) => ({ value, label: t(`timers.repeats.${value}`) }))}
        value={values.repeat}
        onChange={(repeat) => setField('repeat', repeat)}
      />
      {values.repeat === 'weekly' && (
        <DayPicker
          label={t('timers.editor.weekdays')}
          options={listWeekdays().map((day) => ({
            day,
            text: formatWeekday(day, 'weekdayInitial'),
            name: formatWeekday(day, 'weekday'),
          }))}
          selectedDays={values.weekdays}
          onChange={(weekdays) => setField('weekdays', weekdays)}
        />
      )}
      {values.repeat === 'monthly' && (
        <DayPicker
          label={t('timers.editor.monthDays')}
          options={MONTH_DAYS.map((day) => ({ day, text: String(day), name: formatMonthDay(day) }))}
          selectedDays={values.monthDays}
          onChange={(monthDays) => setField('monthDays', monthDays)}
        />
      )}
      <FieldMessage error={(errors.weekdays ?? errors.monthDays)?.message} />
      {shortMonthNote ? <Notice tone="amber" icon="calendar-outline" message={shortMonthNote} /> : null}
    </Stack>
  );
}
