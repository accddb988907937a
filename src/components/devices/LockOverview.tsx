import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { DeviceIllustration } from '@/components/illustrations/DeviceIllustration';
import { Stack, Text } from '@/components/ui';
import { getLockStatus, LOCK_APPEARANCES } from '@/domain/lockStatus';
import { formatElapsedTime } from '@/domain/time';
import { useLastSyncTime } from '@/hooks/useDevices';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useLiveRegion } from '@/hooks/useLiveRegion';
import { useNow } from '@/hooks/useNow';

/** A lock's picture, status and last sync time, for screens without the dial. */
export function LockOverview({ lock }: { lock: Device }) {
  const { t } = useTranslation();
  const now = useNow();
  const isShortScreen = useIsShortScreen();
  const time = formatElapsedTime(useLastSyncTime(lock), now);
  const status = getLockStatus(lock);
  const appearance = LOCK_APPEARANCES[status];
  const statusText = t(`lock.statuses.${status}`);
  const liveRegionProps = useLiveRegion(statusText);

  return (
    <Stack gap="md" align="center">
      <DeviceIllustration type="lock" size={isShortScreen ? 104 : 144} badge={appearance} />
      <Stack accessible {...liveRegionProps}>
        <Text variant="title" tone={appearance.tone} centered>
          {statusText}
        </Text>
        <Text variant="secondary" centered>
          {t(lock.online ? 'lock.synced' : 'device.lastSeen', { time })}
        </Text>
      </Stack>
    </Stack>
  );
}
