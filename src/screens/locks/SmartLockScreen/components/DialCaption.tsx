import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { Stack, Text } from '@/components/ui';
import type { DialState } from '@/domain/dialState';
import { findOpeningEvent, LOCK_APPEARANCES } from '@/domain/lockStatus';
import { formatElapsedTime, formatTimestamp } from '@/domain/time';
import { useLastSyncTime } from '@/hooks/useDevices';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import { useNow } from '@/hooks/useNow';
import { useCurrentUser } from '@/hooks/useSession';
import { useLatestEvents } from '@/hooks/useUnlockEvents';

interface DialCaptionProps {
  lock: Device;
  state: DialState;
  isHolding: boolean;
  timeZone: string;
}

export function DialCaption({ lock, state, isHolding, timeZone }: DialCaptionProps) {
  const { t } = useTranslation();
  const now = useNow();
  const user = useCurrentUser();
  const lastSyncTime = useLastSyncTime(lock);
  const openingEvent = findOpeningEvent(lock, useLatestEvents(lock).data);
  const title = t(`lock.dial.${state}.title`);
  const liveRegionProps = useLiveRegion(title);

  function formatDetail(): string {
    if (isHolding) return t('lock.dial.holding.detail');
    if (state === 'offline' || state === 'appOffline') {
      const time = formatTimestamp(lastSyncTime, timeZone, now);
      return t(`lock.dial.lastSeen.${lock.lockState?.bolt ?? 'unknown'}`, { time });
    }
    if (state === 'unlocked' && openingEvent?.actorName) {
      const key = openingEvent.actorUserId === user.id ? 'lock.dial.unlockedByYou' : 'lock.dial.unlockedBy';
      return t(key, { name: openingEvent.actorName, time: formatElapsedTime(openingEvent.at, now) });
    }
    return t(`lock.dial.${state}.detail`, {
      time: formatTimestamp(lock.lockState?.updatedAt ?? now, timeZone, now),
    });
  }

  const tone = state === 'locked' || state === 'unlocked' ? LOCK_APPEARANCES[state].tone : undefined;
  return (
    <Stack {...liveRegionProps}>
      <Text role="heading" variant="title" tone={tone} centered>
        {title}
      </Text>
      <Text variant="secondary" centered>
        {formatDetail()}
      </Text>
    </Stack>
  );
}
