import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Stack, Text } from '@/components/ui';
import { joinDetails } from '@/domain/text';
import { formatCalendarDate, formatInstant, getDateKey } from '@/domain/time';
import { findTimeOfDayError, formatTimeOfDay } from '@/domain/timeOfDay';
import { computeNextRuns, findEmptyDayField, type TimerSchedule } from '@/domain/timerRuns';
import { getTimeZoneCity } from '@/domain/timeZones';
import { useNow } from '@/hooks/useNow';
import { createStyles, radii, spacing } from '@/theme';

const PREVIEW_RUN_COUNT = 3;
const MINUTE_MS = 60_000;

export function RunPreview({ schedule }: { schedule: TimerSchedule }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Runs start on full minutes, so the list is computed again as soon as a minute begins.
  const now = Math.floor(useNow(1000) / MINUTE_MS) * MINUTE_MS;
  const { timeZone } = schedule;
  const isTimeValid = !findTimeOfDayError(schedule.timeOfDay);
  const runs = useMemo(
    () => (isTimeValid ? computeNextRuns(schedule, now, PREVIEW_RUN_COUNT) : []),
    [isTimeValid, schedule, now],
  );
  const scheduledTime = formatTimeOfDay(schedule.timeOfDay);
  const emptyReason = findEmptyDayField(schedule) ? 'noDays' : 'empty';
  const emptyMessage = t(`timers.preview.${isTimeValid ? emptyReason : 'invalidTime'}`);

  return (
    <Stack role="group" aria-label={t('timers.preview.label')} gap="xxs" style={styles.preview}>
      <Text variant="labelStrong" tone="accent">
        {joinDetails(
          t('timers.preview.title', { count: runs.length }),
          t('common.timeZone.cityTime', { city: getTimeZoneCity(timeZone) }),
        )}
      </Text>
      {runs.map((runAt) => {
        const time = formatInstant(runAt, timeZone, 'time');
        return (
          <Stack key={runAt} accessible>
            <Row gap="md" justify="space-between">
              <Text>
                {formatCalendarDate(getDateKey(runAt, timeZone), getDateKey(now, timeZone), 'long')}
              </Text>
              <Text variant="bodyStrong" tabular>
                {time}
              </Text>
            </Row>
            {time !== scheduledTime && (
              <Text variant="caption">{t('timers.preview.clockChange', { time: scheduledTime })}</Text>
            )}
          </Stack>
        );
      })}
      {runs.length < PREVIEW_RUN_COUNT && (
        <Text variant="secondary">{runs.length > 0 ? t('timers.preview.thenEnds') : emptyMessage}</Text>
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ tones }) => ({
  preview: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: tones.accent.tint,
  },
}));
