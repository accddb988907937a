import { useTranslation } from 'react-i18next';

import type { Device, Home } from '@/api/types';
import { IconTile, Notice, Stack, Text } from '@/components/ui';
import { getLockStatus, LOCK_APPEARANCES } from '@/domain/lockStatus';
import { formatTimestamp } from '@/domain/time';
import { useNow } from '@/hooks/useNow';

interface RestrictedLockProps {
  lock: Device;
  restriction: NonNullable<Device['unlockRestriction']>;
  home: Home;
}

/** Replaces the dial for a member who may not open the lock. */
export function RestrictedLock({ lock, restriction, home }: RestrictedLockProps) {
  const { t } = useTranslation();
  const now = useNow();
  const status = getLockStatus(lock);
  const { icon, tone } = LOCK_APPEARANCES[status];
  const windowEdge = restriction === 'access_not_started' ? home.accessStart : home.accessEnd;
  const time = windowEdge && formatTimestamp(windowEdge, home.timeZone, now);

  return (
    <>
      <Stack gap="md" align="center">
        <IconTile icon={icon} tone={tone} size={104} />
        <Text variant="title" tone={tone}>
          {t(`lock.statuses.${status}`)}
        </Text>
      </Stack>
      <Notice icon="key-outline" message={t(`lock.restrictions.${restriction}`, { time })} />
    </>
  );
}
