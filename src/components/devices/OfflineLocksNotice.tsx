import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { Notice } from '@/components/ui';

/** Warns, before a removal, that the gateway cannot clear the credentials of an offline lock. */
export function OfflineLocksNotice({ devices }: { devices: Device[] }) {
  const { t } = useTranslation();
  const names = devices.filter(({ type, online }) => type === 'lock' && !online).map(({ name }) => name);
  if (names.length === 0) return null;

  const message = t('device.remove.offlineWarning', { count: names.length, names: names.join(', ') });
  return <Notice tone="amber" icon="warning-outline" message={message} />;
}
