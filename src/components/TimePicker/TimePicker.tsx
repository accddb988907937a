import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { FieldMessage, Row, Stack, Text } from '@/components/ui';
import {
  createTimeOfDay,
  findTimeOfDayError,
  MAX_TIME_VALUES,
  padTwoDigits,
  parseTimeOfDay,
  resolve12HourInput,
  type TimeOfDay,
  uses12HourClock,
} from '@/domain/timeOfDay';
import { spacing } from '@/theme';

import { PeriodPicker } from './PeriodPicker';
import { TimeTile } from './TimeTile';

const MINUTE_STEP = 5;

interface TimePickerProps {
  value: TimeOfDay;
  /** Also receives a time that is out of range, which the caller must not save. */
  onChange: (value: TimeOfDay) => void;
}

/** Shows the phone's 12- or 24-hour clock. `value` is always 24-hour. Works on a screen and in a sheet. */
export function TimePicker({ value, onChange }: TimePickerProps) {
  const minuteInputRef = useRef<TextInput>(null);
  const [is12HourClock] = useState(uses12HourClock);
  const { hour, minute } = parseTimeOfDay(value);
  const error = findTimeOfDayError(value);
  const isHourValid = hour <= MAX_TIME_VALUES.hour;
  // The period of the last valid hour, which applies to the hour that corrects an invalid one.
  const [isPm, setIsPm] = useState(false);
  if (isHourValid && isPm !== hour >= 12) setIsPm(hour >= 12);

  const setHour = (nextHour: number) => onChange(createTimeOfDay(nextHour, minute));
  const setMinute = (nextMinute: number) => onChange(createTimeOfDay(hour, nextMinute));

  function stepHour(direction: 1 | -1): void {
    setHour(isHourValid ? (hour + direction + 24) % 24 : MAX_TIME_VALUES.hour);
  }

  function setPeriod(nextIsPm: boolean): void {
    if (isHourValid) setHour((hour % 12) + (nextIsPm ? 12 : 0));
    else setIsPm(nextIsPm);
  }

  /** Moves to the adjacent multiple of MINUTE_STEP. */
  function stepMinute(direction: 1 | -1): void {
    const stepIndex = direction > 0 ? Math.floor(minute / MINUTE_STEP) : Math.ceil(minute / MINUTE_STEP);
    setMinute(((stepIndex + direction) * MINUTE_STEP + 60) % 60);
  }

  return (
    <Stack align="center" style={error !== undefined && { paddingBottom: spacing.md }}>
      <Row gap="md">
        <TimeTile
          unit="hour"
          text={is12HourClock && isHourValid ? String(hour % 12 || 12) : padTwoDigits(hour)}
          onType={(digits) => setHour(is12HourClock ? resolve12HourInput(digits, isPm) : Number(digits))}
          onStep={stepHour}
          onComplete={() => minuteInputRef.current?.focus()}
        />
        <Text aria-hidden variant="display" maxFontSizeMultiplier={1.3}>
          :
        </Text>
        <TimeTile
          unit="minute"
          inputRef={minuteInputRef}
          text={padTwoDigits(minute)}
          onType={(digits) => setMinute(Number(digits))}
          onStep={stepMinute}
          onComplete={() => minuteInputRef.current?.blur()}
        />
        {is12HourClock && <PeriodPicker isPm={isPm} onChange={setPeriod} />}
      </Row>
      <FieldMessage error={error} />
    </Stack>
  );
}
