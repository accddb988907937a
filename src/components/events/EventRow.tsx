import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnlockEvent } from '@/api/types';
import { Badge, IconTile, ListRow, Stack, Text } from '@/components/ui';
import {
  formatEventDetail,
  formatEventTitle,
  getEventTone,
  METHOD_ICONS,
  RESULT_TONES,
} from '@/domain/eventText';
import { formatInstant } from '@/domain/time';

interface EventRowProps {
  event: UnlockEvent;
  timeZone: string;
  showsLockName?: boolean;
  /** Appears under the time, in a list without day headings. */
  dateLabel?: string;
  onPress?: (event: UnlockEvent) => void;
}

export const EventRow = memo(function EventRow({
  event,
  timeZone,
  showsLockName = false,
  dateLabel,
  onPress,
}: EventRowProps) {
  const { t } = useTranslation();
  const time = formatInstant(event.at, timeZone, 'time');

  return (
    <ListRow
      leading={<IconTile round icon={METHOD_ICONS[event.method]} tone={getEventTone(event)} />}
      title={formatEventTitle(event)}
      badge={
        event.result !== 'success' && (
          <Badge label={t(`events.results.${event.result}`)} tone={RESULT_TONES[event.result]} />
        )
      }
      subtitle={formatEventDetail(event, timeZone, showsLockName)}
      trailing={
        <Stack align="flex-end">
          <Text variant="secondary" tabular>
            {event.isTimeApproximate ? t('events.approximateTime', { time }) : time}
          </Text>
          {dateLabel ? <Text variant="caption">{dateLabel}</Text> : null}
        </Stack>
      }
      hasChevron={false}
      onPress={onPress && (() => onPress(event))}
    />
  );
});
