import { useTranslation } from 'react-i18next';

import { IconButton, Row, Stack, Text } from '@/components/ui';
import { formatDate, formatWeekday, listWeekdays } from '@/domain/time';
import { useLiveRegion } from '@/hooks/useLiveRegion';

/** The props that react-native-calendars passes to a custom header. */
interface CalendarHeaderProps {
  month: { toString(format: string): string };
  addMonth: (monthCount: number) => void;
}

export function CalendarHeader({ month, addMonth }: CalendarHeaderProps) {
  const { t } = useTranslation();
  const title = formatDate(month.toString('yyyy-MM-dd'), 'monthAndYear');
  const liveRegionProps = useLiveRegion(title);
  return (
    <Stack>
      <Row justify="space-between">
        <IconButton
          variant="accent"
          icon="chevron-back"
          label={t('common.time.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Stack fill {...liveRegionProps}>
          <Text variant="bodyStrong" centered>
            {title}
          </Text>
        </Stack>
        <IconButton
          variant="accent"
          icon="chevron-forward"
          label={t('common.time.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden>
        {listWeekdays().map((weekday) => (
          <Text key={weekday} variant="caption" centered maxFontSizeMultiplier={1.3} style={{ flex: 1 }}>
            {formatWeekday(weekday, 'shortWeekday')}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}
