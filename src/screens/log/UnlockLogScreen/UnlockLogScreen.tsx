import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnlockEvent } from '@/api/types';
import { EventSheet } from '@/components/events/EventSheet';
import { ExportSheet } from '@/components/events/ExportSheet';
import { Screen } from '@/components/Screen';
import { IconButton, StackHeader } from '@/components/ui';
import type { LogFilters, LogParams } from '@/domain/logFilters';
import type { DateKey } from '@/domain/time';
import { useCurrentHome } from '@/hooks/useHomes';
import { useItemSheet, useSheet } from '@/hooks/useSheet';
import type { ScreenProps } from '@/navigation/types';
import { useIsOnline } from '@/stores/connectionStore';

import { ActivityCard } from './components/ActivityCard';
import { FilterBar } from './components/FilterBar';
import { LogList } from './components/LogList';

function parseParams({ lastUseMethodId, ...initialFilters }: LogParams = {}) {
  return { lastUseMethodId, initialFilters };
}

export function UnlockLogScreen({ route }: ScreenProps<'UnlockLog'>) {
  const { t } = useTranslation();
  const home = useCurrentHome();
  const isOnline = useIsOnline();
  const eventSheet = useItemSheet<UnlockEvent>();
  const exportSheet = useSheet();
  const [{ lastUseMethodId, initialFilters }] = useState(() => parseParams(route.params));
  const [chartFilters, setChartFilters] = useState<LogFilters>(initialFilters);
  // A day picked in the chart narrows the list, while the chart keeps its range.
  const [selectedDate, setSelectedDate] = useState<DateKey>();
  const filters = useMemo(
    () => (selectedDate ? { ...chartFilters, startDate: selectedDate, endDate: selectedDate } : chartFilters),
    [chartFilters, selectedDate],
  );

  function changeFilters(changes: LogFilters): void {
    setChartFilters({ ...chartFilters, ...changes });
    if ('startDate' in changes) setSelectedDate(undefined);
  }

  function resetFilters(nextFilters: LogFilters = {}): void {
    setChartFilters({ deviceId: filters.deviceId, ...nextFilters });
    setSelectedDate(undefined);
  }

  const exportButton = (
    <IconButton
      variant="accent"
      icon="share-outline"
      label={t('log.export.title')}
      disabled={!isOnline}
      onPress={exportSheet.open}
    />
  );
  return (
    <Screen layout="custom" header={<StackHeader title={t('log.title')} action={exportButton} />}>
      <FilterBar home={home} filters={filters} onChange={changeFilters} onClear={() => resetFilters()} />
      <LogList
        home={home}
        filters={filters}
        // Other filters may exclude the event, and the search would then load every page.
        lastUseMethodId={filters === initialFilters ? lastUseMethodId : undefined}
        header={
          <ActivityCard
            home={home}
            filters={chartFilters}
            selectedDate={selectedDate}
            onSelectDate={setSelectedDate}
          />
        }
        onOpenEvent={eventSheet.open}
        onClearFilters={() => resetFilters()}
      />
      {eventSheet.item && (
        <EventSheet
          {...eventSheet.props}
          event={eventSheet.item}
          timeZone={home.timeZone}
          onShowActivity={(userId) => resetFilters({ actorUserId: [userId] })}
        />
      )}
      <ExportSheet {...exportSheet.props} home={home} filters={filters} />
    </Screen>
  );
}
