import { useTranslation } from 'react-i18next';

import type { DaySummary, Home } from '@/api/types';
import { QueryView } from '@/components/QueryView';
import { Badge, Card, Row, Skeleton, Stack, Text } from '@/components/ui';
import type { LogFilters } from '@/domain/logFilters';
import type { DateKey } from '@/domain/time';
import { useToday } from '@/hooks/useNow';
import { useEventSummary } from '@/hooks/useUnlockEvents';
import { spacing } from '@/theme';

import { DayChart } from './DayChart';
import { DayStepper } from './DayStepper';
import { SyncStatus } from './SyncStatus';

interface ActivityCardProps {
  home: Home;
  filters: LogFilters;
  selectedDate?: DateKey;
  onSelectDate: (date: DateKey | undefined) => void;
}

export function ActivityCard({ home, filters, selectedDate, onSelectDate }: ActivityCardProps) {
  const summary = useEventSummary(home.id, filters);
  const today = useToday(home.timeZone);

  return (
    <Card
      style={{
        gap: spacing.md,
        marginHorizontal: spacing.lg,
        marginTop: spacing.sm,
        marginBottom: spacing.sm,
      }}
    >
      <QueryView query={summary} skeleton={<Skeleton height={130} />} inline>
        {({ days }) => (
          <Stack gap="xs">
            <Totals days={days} />
            <DayChart
              days={days}
              today={today}
              selectedDate={selectedDate}
              onPressDate={(date) => onSelectDate(date === selectedDate ? undefined : date)}
            />
            <DayStepper days={days} today={today} selectedDate={selectedDate} onSelectDate={onSelectDate} />
          </Stack>
        )}
      </QueryView>
      <SyncStatus home={home} lockId={filters.deviceId} isLoaded={summary.isSuccess} />
    </Card>
  );
}

function Totals({ days }: { days: DaySummary[] }) {
  const { t } = useTranslation();
  const sumCounts = (field: Exclude<keyof DaySummary, 'date'>) =>
    days.reduce((sum, day) => sum + day[field], 0);
  const successCount = sumCounts('successCount');
  const deniedCount = sumCounts('deniedCount');
  const unconfirmedCount = sumCounts('unconfirmedCount');

  return (
    <Row wrap gap="xs" justify="space-between">
      <Text variant="secondary">
        <Text variant="title">{successCount.toLocaleString()}</Text>{' '}
        {t('log.chart.total', { count: successCount, dayCount: days.length })}
      </Text>
      <Row wrap gap="xs">
        {unconfirmedCount > 0 && (
          <Badge tone="amber" label={t('log.chart.unconfirmed', { count: unconfirmedCount })} />
        )}
        {deniedCount > 0 && <Badge tone="red" label={t('log.chart.denied', { count: deniedCount })} />}
      </Row>
    </Row>
  );
}
