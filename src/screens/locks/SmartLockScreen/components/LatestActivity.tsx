import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Device, UnlockEvent } from '@/api/types';
import { EventRow } from '@/components/events/EventRow';
import { EventSheet } from '@/components/events/EventSheet';
import { QueryView } from '@/components/QueryView';
import { TimeZoneHint } from '@/components/TimeZoneHint';
import { ListGroup, Notice, Section, TextButton } from '@/components/ui';
import { formatRelativeDate, getDateKey } from '@/domain/time';
import { useToday } from '@/hooks/useNow';
import { useItemSheet } from '@/hooks/useSheet';
import { useLatestEvents } from '@/hooks/useUnlockEvents';

export function LatestActivity({ lock, timeZone }: { lock: Device; timeZone: string }) {
  const { t } = useTranslation();
  const query = useLatestEvents(lock);
  const navigation = useNavigation();
  const eventSheet = useItemSheet<UnlockEvent>();
  const today = useToday(timeZone);

  function renderEvent(event: UnlockEvent) {
    const date = getDateKey(event.at, timeZone);
    const dateLabel = date === today ? undefined : formatRelativeDate(date, today);
    return (
      <EventRow
        key={event.id}
        event={event}
        timeZone={timeZone}
        dateLabel={dateLabel}
        onPress={eventSheet.open}
      />
    );
  }

  return (
    <Section
      title={t('lock.latestActivity')}
      action={
        <TextButton
          label={t('log.seeAll')}
          onPress={() => navigation.navigate('UnlockLog', { deviceId: lock.id })}
        />
      }
    >
      <QueryView query={query} inline>
        {(events) =>
          events.length > 0 ? (
            <ListGroup>{events.map(renderEvent)}</ListGroup>
          ) : (
            <Notice icon="time-outline" message={t('lock.noActivity')} />
          )
        }
      </QueryView>
      <TimeZoneHint timeZone={timeZone} />
      {eventSheet.item && (
        <EventSheet
          {...eventSheet.props}
          event={eventSheet.item}
          timeZone={timeZone}
          onShowActivity={(userId) =>
            navigation.navigate('UnlockLog', { deviceId: lock.id, actorUserId: [userId] })
          }
        />
      )}
    </Section>
  );
}
