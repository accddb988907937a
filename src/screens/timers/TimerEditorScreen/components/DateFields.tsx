import { useTranslation } from 'react-i18next';

import { Calendar } from '@/components/calendar/Calendar';
import { TimeZoneSheet } from '@/components/TimeZoneSheet';
import { Button, FieldMessage, ListGroup, Sheet, Stack, ValueRow } from '@/components/ui';
import { type DateKey, formatRelativeDate, getDateKey } from '@/domain/time';
import { formatTimeZone } from '@/domain/timeZones';
import { useNow } from '@/hooks/useNow';
import { useSheet } from '@/hooks/useSheet';
import { spacing } from '@/theme';

import type { TimerForm } from '../useTimerForm';

export function DateFields({ form: { values, errors, setField } }: { form: TimerForm }) {
  const { t } = useTranslation();
  const now = useNow();
  const startSheet = useSheet();
  const endSheet = useSheet();
  const timeZoneSheet = useSheet();
  const { startDate, endDate, timeZone } = values;
  const today = getDateKey(now, timeZone);

  function selectStartDate(date: DateKey): void {
    setField('startDate', date);
    startSheet.close();
  }

  function selectEndDate(date: DateKey | null): void {
    setField('endDate', date);
    endSheet.close();
  }

  function selectTimeZone(nextTimeZone: string): void {
    // A timer that starts today still does when the new zone has another date.
    if (startDate === today) setField('startDate', getDateKey(now, nextTimeZone));
    setField('timeZone', nextTimeZone);
  }

  return (
    <>
      <ListGroup>
        <FieldRow
          label={t('timers.editor.starts')}
          value={formatRelativeDate(startDate, today)}
          error={errors.startDate?.message}
          onPress={startSheet.open}
        />
        <FieldRow
          label={t('timers.editor.ends')}
          value={endDate ? formatRelativeDate(endDate, today) : t('timers.editor.never')}
          error={errors.endDate?.message}
          onPress={endSheet.open}
        />
        <FieldRow
          label={t('common.timeZone.label')}
          value={formatTimeZone(timeZone, now)}
          error={errors.timeZone?.message}
          onPress={timeZoneSheet.open}
        />
      </ListGroup>
      <Sheet
        {...startSheet.props}
        title={t('timers.editor.startTitle')}
        message={t('timers.editor.startMessage')}
      >
        <Calendar today={today} startDate={startDate} onSelectDate={selectStartDate} />
      </Sheet>
      <Sheet {...endSheet.props} title={t('timers.editor.endTitle')} message={t('timers.editor.endMessage')}>
        <Calendar
          today={today}
          startDate={startDate}
          endDate={endDate ?? undefined}
          onSelectDate={selectEndDate}
        />
        <Button variant="secondary" label={t('timers.editor.clearEnd')} onPress={() => selectEndDate(null)} />
      </Sheet>
      <TimeZoneSheet {...timeZoneSheet.props} value={timeZone} onSelect={selectTimeZone} />
    </>
  );
}

interface FieldRowProps {
  label: string;
  value: string;
  error?: string;
  onPress: () => void;
}

function FieldRow({ error, ...rowProps }: FieldRowProps) {
  return (
    <>
      <ValueRow {...rowProps} />
      {error ? (
        <Stack style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.md }}>
          <FieldMessage error={error} />
        </Stack>
      ) : null}
    </>
  );
}
