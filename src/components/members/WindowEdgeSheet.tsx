import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Calendar } from '@/components/calendar/Calendar';
import { TimePicker } from '@/components/TimePicker/TimePicker';
import { Button, ButtonRow, FieldMessage, SegmentedControl, Sheet, SheetDismissGuard } from '@/components/ui';
import { type AccessWindow, convertToInstant, getLocalEdge, type WindowEdge } from '@/domain/accessWindow';
import { formatRelativeDate, getDateKey } from '@/domain/time';
import { findTimeOfDayError, formatTimeOfDay } from '@/domain/timeOfDay';
import { getTimeZoneCity } from '@/domain/timeZones';
import { useNow } from '@/hooks/useNow';
import type { SheetControlProps } from '@/hooks/useSheet';

interface EdgePickerProps {
  edge: WindowEdge;
  value: AccessWindow;
  timeZone: string;
  onChange: (changes: Partial<AccessWindow>) => void;
  onClose: () => void;
}

/** Picks the start or the end of an access window, as a date and a time in `timeZone`. */
export function WindowEdgeSheet({ visible, ...props }: SheetControlProps & EdgePickerProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      onClose={props.onClose}
      title={t(`members.window.${props.edge}.title`)}
      message={t('common.timeZone.cityTime', { city: getTimeZoneCity(props.timeZone) })}
    >
      <EdgePicker key={props.edge} {...props} />
    </Sheet>
  );
}

function EdgePicker({ edge, value, timeZone, onChange, onClose }: EdgePickerProps) {
  const { t } = useTranslation();
  const now = useNow();
  const today = getDateKey(now, timeZone);
  const [initialDateTime] = useState(() => getLocalEdge(value, edge, timeZone, now));
  const [{ date, time }, setDateTime] = useState(initialDateTime);
  const [activeTab, setActiveTab] = useState<'date' | 'time'>('date');
  const hasChanges = date !== initialDateTime.date || time !== initialDateTime.time;
  const isTimeValid = !findTimeOfDayError(time);

  function saveEdge(instant: string | null): void {
    onChange({ [edge]: instant });
    onClose();
  }

  return (
    <>
      <SegmentedControl
        label={t('members.window.pickerLabel')}
        options={[
          { value: 'date', label: t('members.window.date', { date: formatRelativeDate(date, today) }) },
          {
            value: 'time',
            label: t('members.window.time', { time: isTimeValid ? formatTimeOfDay(time) : time }),
          },
        ]}
        value={activeTab}
        onChange={setActiveTab}
      />
      {activeTab === 'date' ? (
        <Calendar
          today={today}
          minDate={today}
          startDate={date}
          onSelectDate={(nextDate) => setDateTime({ date: nextDate, time })}
        />
      ) : (
        <TimePicker value={time} onChange={(nextTime) => setDateTime({ date, time: nextTime })} />
      )}
      {activeTab === 'date' && !isTimeValid && <FieldMessage error={findTimeOfDayError(time)} />}
      <ButtonRow>
        <Button
          variant="secondary"
          label={t(hasChanges ? 'common.cancel' : `members.window.${edge}.unset`)}
          onPress={hasChanges ? onClose : () => saveEdge(null)}
        />
        <Button
          label={t('common.done')}
          disabled={!isTimeValid}
          onPress={() => saveEdge(convertToInstant({ date, time }, timeZone))}
        />
      </ButtonRow>
      <SheetDismissGuard isActive={hasChanges} />
    </>
  );
}
