import { useTranslation } from 'react-i18next';

import type { UnlockEvent } from '@/api/types';
import { Badge, Button, ListGroup, Notice, Sheet, ValueRow } from '@/components/ui';
import {
  formatEventSentence,
  getEventTone,
  isLateEvent,
  METHOD_ICONS,
  RESULT_TONES,
} from '@/domain/eventText';
import { formatCalendarDate, formatInstant, formatTimestamp, getDateKey } from '@/domain/time';
import { getTimeZoneCity } from '@/domain/timeZones';
import { useToday } from '@/hooks/useNow';
import type { SheetControlProps } from '@/hooks/useSheet';

/** A button has one line, which a longer name would fill. */
const MAX_BUTTON_NAME_LENGTH = 12;

interface EventSheetProps extends SheetControlProps {
  event: UnlockEvent;
  timeZone: string;
  onShowActivity: (actorUserId: string) => void;
}

export function EventSheet({ event, timeZone, onShowActivity, ...sheetProps }: EventSheetProps) {
  const { t } = useTranslation();
  const today = useToday(timeZone);
  const { actorUserId, actorName, reason, result } = event;
  const time = t('log.details.time', {
    date: formatCalendarDate(getDateKey(event.at, timeZone), today, 'long'),
    time: formatInstant(event.at, timeZone, 'timeWithSeconds'),
    city: getTimeZoneCity(timeZone),
  });

  function showActivity(userId: string): void {
    sheetProps.onClose();
    onShowActivity(userId);
  }

  return (
    <Sheet
      {...sheetProps}
      icon={METHOD_ICONS[event.method]}
      tone={getEventTone(event)}
      title={formatEventSentence(event)}
      message={time}
    >
      {event.isTimeApproximate && <Notice icon="time-outline" message={t('log.details.approximateTime')} />}
      {result === 'unconfirmed' && <Notice tone="amber" message={t('log.details.unconfirmed')} />}
      <ListGroup>
        <ValueRow
          label={t('log.details.result')}
          value={<Badge label={t(`events.results.${result}`)} tone={RESULT_TONES[result]} />}
        />
        {reason && <ValueRow label={t('log.details.reason')} value={t(`events.reasons.${reason}`)} />}
        <ValueRow label={t('log.details.method')} value={t(`events.methods.${event.method}`)} />
        {event.methodLabel && <ValueRow label={t('log.details.label')} value={event.methodLabel} />}
        {event.roomName && <ValueRow label={t('log.details.room')} value={event.roomName} />}
        {isLateEvent(event) && (
          <ValueRow
            label={t('log.details.synced')}
            value={formatTimestamp(event.receivedAt, timeZone, Date.parse(event.at))}
          />
        )}
      </ListGroup>
      {actorUserId && actorName && (
        <Button
          variant="secondary"
          label={
            actorName.length > MAX_BUTTON_NAME_LENGTH
              ? t('log.details.showTheirActivity')
              : t('log.details.showActivity', { name: actorName })
          }
          onPress={() => showActivity(actorUserId)}
        />
      )}
    </Sheet>
  );
}
