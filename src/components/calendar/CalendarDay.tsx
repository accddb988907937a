import { createContext } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Text, Touchable } from '@/components/ui';
import { type DateKey, formatDate } from '@/domain/time';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { createStyles, DISABLED_OPACITY, MIN_TARGET_SIZE, radii } from '@/theme';

const MARKER_SIZE = 38;

export interface CalendarSelection {
  /** In the time zone that the dates refer to, which may not be the phone's. */
  today: DateKey;
  startDate?: DateKey;
  endDate?: DateKey;
  onSelectDate: (date: DateKey) => void;
}

// The library memoizes its days, so the selection reaches them through a context.
export const CalendarSelectionContext = createContext<CalendarSelection | null>(null);

export function CalendarDay({ date, state }: { date?: DateData; state?: string }) {
  const styles = useStyles();
  const {
    today,
    startDate = '',
    endDate = startDate,
    onSelectDate,
  } = useRequiredContext(CalendarSelectionContext, 'Calendar');
  if (!date) return null;

  const dateKey = date.dateString;
  const isDisabled = state === 'disabled';
  const isSelected = startDate <= dateKey && dateKey <= endDate;
  const isEndpoint = dateKey === startDate || dateKey === endDate;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatDate(dateKey, 'longDate')}
      disabled={isDisabled}
      onPress={() => onSelectDate(dateKey)}
      style={[styles.day, isDisabled && styles.disabled]}
    >
      {isSelected && (
        <View
          style={[
            styles.band,
            { left: dateKey === startDate ? '50%' : 0, right: dateKey === endDate ? '50%' : 0 },
          ]}
        />
      )}
      <View style={[styles.marker, dateKey === today && styles.today, isEndpoint && styles.endpoint]}>
        <Text
          variant={isEndpoint ? 'bodyStrong' : 'body'}
          color={isEndpoint ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  day: { alignSelf: 'stretch', height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  band: { position: 'absolute', height: MARKER_SIZE, backgroundColor: tones.accent.tint },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: 1.5, borderColor: colors.accent },
  endpoint: { backgroundColor: colors.accent },
}));
