import { useTranslation } from 'react-i18next';

import type { UnlockEvent } from '@/api/types';
import { EventSheet } from '@/components/events/EventSheet';
import { ExportSheet } from '@/components/events/ExportSheet';
import { Screen } from '@/components/Screen';
import { IconButton, StackHeader } from '@/components/ui';
import { useCurrentHome } from '@/hooks/useHomes';
import { useToday } from '@/hooks/useNow';
import { useItemSheet, useSheet } from '@/hooks/useSheet';
import type { ScreenProps } from '@/navigation/types';
import { useIsOnline } from '@/stores/connectionStore';

import { ActivityCard } from './components/ActivityCard';
import { FilterBar } from './components/FilterBar';
import { LogList } from './components/LogList';
import { useLogFilters } from './hooks/useLogFilters';

export function UnlockLogScreen({ route }: ScreenProps<'UnlockLog'>) {
  const { t } = useTranslation();
  const home = useCurrentHome();
  const isOnline = useIsOnline();
  const eventSheet = useItemSheet<UnlockEvent>();
  const exportSheet = useSheet();
  const today = useToday(home.timeZone);
  const { filters, lastUseMethodId, chartProps, changeFilters, resetFilters } = useLogFilters(
    route.params ?? {},
    today,
  );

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
        lastUseMethodId={lastUseMethodId}
        header={<ActivityCard {...chartProps} home={home} />}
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
