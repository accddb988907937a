import { useTranslation } from 'react-i18next';

import type { Device, Home } from '@/api/types';
import { LockOverview } from '@/components/devices/LockOverview';
import { Notice } from '@/components/ui';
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
  const windowEdge = restriction === 'access_not_started' ? home.accessStart : home.accessEnd;
  const time = windowEdge && formatTimestamp(windowEdge, home.timeZone, now);

  return (
    <>
      <LockOverview lock={lock} />
      <Notice icon="key-outline" message={t(`lock.restrictions.${restriction}`, { time })} />
    </>
  );
}
