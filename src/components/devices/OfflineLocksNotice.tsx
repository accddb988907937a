import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useDevices } from '@/hooks/useDevices';

interface OfflineLocksNoticeProps {
  homeId: string;
  /** Defaults to every lock of the home. */
  lockIds?: string[];
  change: 'removal' | 'methodDeletion' | 'accessWindow';
}

/** Names the locks that are offline, and says what that means for `change`. */
export function OfflineLocksNotice({ homeId, lockIds, change }: OfflineLocksNoticeProps) {
  const { t } = useTranslation();
  const names = useDevices(homeId, 'lock')
    .filter(({ id, online }) => !online && (lockIds?.includes(id) ?? true))
    .map(({ name }) => name);
  if (names.length === 0) return null;

  const message = t(`lock.offlineWarnings.${change}`, { count: names.length, names: names.join(', ') });
  return <Notice tone="amber" icon="cloud-offline-outline" message={message} />;
}
