import { useTranslation } from 'react-i18next';

import type { Device, UnlockEvent } from '@/api/types';
import { EventRow } from '@/components/events/EventRow';
import { QueryView } from '@/components/QueryView';
import { ListGroup, Notice, Section } from '@/components/ui';
import { formatRelativeDate, getDateKey } from '@/domain/time';
import { useNow } from '@/hooks/useNow';
import { useLatestEvents } from '@/hooks/useUnlockEvents';

export function LatestActivity({ lock, timeZone }: { lock: Device; timeZone: string }) {
  const { t } = useTranslation();
  const query = useLatestEvents(lock);
  const today = getDateKey(useNow(), timeZone);

  function renderEvent(event: UnlockEvent) {
    const date = getDateKey(event.at, timeZone);
    const dateLabel = date === today ? undefined : formatRelativeDate(date, today);
    return <EventRow key={event.id} event={event} timeZone={timeZone} dateLabel={dateLabel} />;
  }

  return (
    <Section title={t('lock.latestActivity')}>
      <QueryView query={query} inline>
        {(events) =>
          events.length > 0 ? (
            <ListGroup>{events.map(renderEvent)}</ListGroup>
          ) : (
            <Notice icon="time-outline" message={t('lock.noActivity')} />
          )
        }
      </QueryView>
    </Section>
  );
}
