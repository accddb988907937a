import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useDevices } from '@/hooks/useDevices';

interface OfflineLockNoticeProps {
  homeId: string;
  lockIds: string[];
  subject: 'methods' | 'window';
}

/** Names those of `lockIds` that are offline, and so cannot apply a deletion or an access window yet. */
export function OfflineLockNotice({ homeId, lockIds, subject }: OfflineLockNoticeProps) {
  const { t } = useTranslation();
  const lockNames = useDevices(homeId, 'lock')
    .filter(({ id, online }) => !online && lockIds.includes(id))
    .map(({ name }) => name);
  if (lockNames.length === 0) return null;

  return (
    <Notice
      tone="amber"
      icon="cloud-offline-outline"
      message={t(`members.${subject}.offline`, { count: lockNames.length, locks: lockNames.join(', ') })}
    />
  );
}
