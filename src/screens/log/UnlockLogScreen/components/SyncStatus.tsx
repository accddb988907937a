import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/types';
import { Icon, type IconName, Row, Stack, Text } from '@/components/ui';
import { formatCalendarDate, formatTimestamp, getDateKey } from '@/domain/time';
import { differsFromPhoneTime, getTimeZoneCity } from '@/domain/timeZones';
import { useDevices } from '@/hooks/useDevices';
import { useNow } from '@/hooks/useNow';
import { useLogFilterOptions } from '@/hooks/useUnlockEvents';
import { useIsOnline } from '@/stores/connectionStore';
import { useHomeStore } from '@/stores/homeStore';
import type { Tone } from '@/theme';

interface SyncStatusProps {
  home: Home;
  lockId?: string;
  isLoaded: boolean;
}

/** Says whether the log can be trusted to be current, for one lock or, without `lockId`, for all. */
export function SyncStatus({ home, lockId, isLoaded }: SyncStatusProps) {
  const { t } = useTranslation();
  const { timeZone } = home;
  const now = useNow();
  const isOnline = useIsOnline();
  const lastUpdatedAt = useHomeStore((state) => state.lastUpdatedAt) ?? now;
  const locks = useDevices(home.id, 'lock').filter(({ id }) => id === (lockId ?? id));
  const offlineLocks = locks.filter(({ online }) => !online);
  const selectedLock = useLogFilterOptions(home).data?.locks.find(({ id }) => id === lockId);

  return (
    <Stack gap="xs">
      {!isOnline && <StatusLine icon="cloud-offline" tone="amber" text={t('log.sync.appOffline')} />}
      {isOnline && isLoaded && locks.length > 0 && offlineLocks.length === 0 && (
        <StatusLine
          icon="shield-checkmark"
          tone="green"
          text={t('log.sync.current', {
            count: locks.length,
            time: formatTimestamp(lastUpdatedAt, timeZone, now),
          })}
        />
      )}
      {offlineLocks.map(({ id, name, lastSeenAt }) => (
        <StatusLine
          key={id}
          icon="warning"
          tone="amber"
          text={t('log.sync.lockOffline', { name, time: formatTimestamp(lastSeenAt, timeZone, now) })}
        />
      ))}
      {selectedLock?.removedAt && (
        <StatusLine
          icon="archive"
          text={t('log.sync.removed', {
            name: selectedLock.name,
            date: formatCalendarDate(getDateKey(selectedLock.removedAt, timeZone), getDateKey(now, timeZone)),
          })}
        />
      )}
      {differsFromPhoneTime(timeZone, now) && (
        <StatusLine icon="globe-outline" text={t('log.timeZoneNote', { city: getTimeZoneCity(timeZone) })} />
      )}
    </Stack>
  );
}

function StatusLine({ icon, tone, text }: { icon: IconName; tone?: Tone; text: string }) {
  return (
    <Row align="flex-start" style={{ gap: 6 }}>
      <Icon name={icon} tone={tone} size={15} />
      <Text variant="caption">{text}</Text>
    </Row>
  );
}
