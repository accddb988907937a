import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { DaySummary } from '@/api/types';
import { IconButton, Row, Stack, Text } from '@/components/ui';
import { describeDay, formatDayCounts } from '@/domain/daySummary';
import { type DateKey, formatCalendarDate } from '@/domain/time';
import { useIsOnline } from '@/stores/connectionStore';
import { createStyles, radii, spacing } from '@/theme';

interface DayStepperProps {
  days: DaySummary[];
  today: DateKey;
  selectedDate?: DateKey;
  onSelectDate: (date: DateKey | undefined) => void;
}

/** Names the chart's selected day, and moves or clears the selection with full-size targets. */
export function DayStepper({ days, today, selectedDate, onSelectDate }: DayStepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);
  const selectedDay = days[selectedIndex];
  if (!selectedDay) return null;

  function getStepProps(offset: number) {
    const day = days[selectedIndex + offset];
    return { disabled: !day || !isOnline, onPress: () => day && selectDay(day) };
  }

  function selectDay(day: DaySummary): void {
    onSelectDate(day.date);
    AccessibilityInfo.announceForAccessibility(describeDay(day));
  }

  return (
    <Row gap="xs" style={styles.row}>
      <Row fill style={styles.stepper}>
        <IconButton
          {...getStepProps(-1)}
          variant="accent"
          icon="chevron-back"
          label={t('log.chart.previousDay')}
        />
        <Stack fill accessible>
          <Text variant="labelStrong" centered>
            {formatCalendarDate(selectedDay.date, today, 'long')}
          </Text>
          <Text variant="caption" centered>
            {formatDayCounts(selectedDay)}
          </Text>
        </Stack>
        <IconButton
          {...getStepProps(1)}
          variant="accent"
          icon="chevron-forward"
          label={t('log.chart.nextDay')}
        />
      </Row>
      <IconButton icon="close" label={t('log.chart.allDays')} onPress={() => onSelectDate(undefined)} />
    </Row>
  );
}

const useStyles = createStyles(({ tones }) => ({
  row: { marginTop: spacing.sm, marginRight: -spacing.sm },
  stepper: { paddingVertical: spacing.xs, borderRadius: radii.control, backgroundColor: tones.accent.tint },
}));
