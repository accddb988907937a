import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { FieldMessage, Row, Stack, Text } from '@/components/ui';
import {
  createTimeOfDay,
  padTwoDigits,
  parseTimeOfDay,
  resolve12HourInput,
  type TimeOfDay,
  uses12HourClock,
} from '@/domain/timeOfDay';

import { PeriodPicker } from './PeriodPicker';
import { TimeTile } from './TimeTile';

const MINUTE_STEP = 5;

interface TimePickerProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

/** Shows the phone's 12- or 24-hour clock. `value` is always 24-hour. Works on a screen and in a sheet. */
export function TimePicker({ value, onChange }: TimePickerProps) {
  const minuteInputRef = useRef<TextInput>(null);
  const [error, setError] = useState<string>();
  const [is12HourClock] = useState(uses12HourClock);
  const { hour, minute } = parseTimeOfDay(value);
  const isPm = hour >= 12;

  const setHour = (nextHour: number) => onChange(createTimeOfDay(nextHour, minute));
  const setMinute = (nextMinute: number) => onChange(createTimeOfDay(hour, nextMinute));

  /** Moves to the adjacent multiple of MINUTE_STEP. */
  function stepMinute(direction: 1 | -1): void {
    const stepIndex = direction > 0 ? Math.floor(minute / MINUTE_STEP) : Math.ceil(minute / MINUTE_STEP);
    setMinute((stepIndex + direction) * MINUTE_STEP);
  }

  return (
    <Stack align="center">
      <Row gap="md">
        <TimeTile
          unit="hour"
          text={is12HourClock ? String(hour % 12 || 12) : padTwoDigits(hour)}
          onType={(digits) => setHour(is12HourClock ? resolve12HourInput(digits, isPm) : Number(digits))}
          onStep={(direction) => setHour(hour + direction)}
          onComplete={() => minuteInputRef.current?.focus()}
          onErrorChange={setError}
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
          onErrorChange={setError}
        />
        {is12HourClock && (
          <PeriodPicker isPm={isPm} onChange={(nextIsPm) => setHour((hour % 12) + (nextIsPm ? 12 : 0))} />
        )}
      </Row>
      <FieldMessage error={error} />
    </Stack>
  );
}
