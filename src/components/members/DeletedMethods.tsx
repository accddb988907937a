import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, Notice, Stack, Text } from '@/components/ui';
import { METHOD_ICONS } from '@/domain/eventText';
import { useDevices } from '@/hooks/useDevices';
import type { MemberMethod } from '@/hooks/useMembers';

/** The member's own methods that the change being confirmed deletes. */
export function DeletedMethodList({ methods }: { methods: MemberMethod[] }) {
  const { t } = useTranslation();
  if (methods.length === 0) return null;

  return (
    <Stack gap="sm">
      <Text variant="labelStrong">{t('members.methods.held')}</Text>
      <ListGroup>
        {methods.map(({ id, kind, label, deviceName }) => (
          <ListRow key={id} icon={METHOD_ICONS[kind]} iconTone="red" title={label} value={deviceName} />
        ))}
      </ListGroup>
    </Stack>
  );
}

/** Warns if one of `methods` is on an offline lock, which cannot delete it yet. */
export function OfflineLockNotice({ homeId, methods }: { homeId: string; methods: MemberMethod[] }) {
  const { t } = useTranslation();
  const lockNames = useDevices(homeId, 'lock')
    .filter((lock) => !lock.online && methods.some(({ deviceId }) => deviceId === lock.id))
    .map(({ name }) => name);
  if (lockNames.length === 0) return null;

  return (
    <Notice
      tone="amber"
      icon="cloud-offline-outline"
      message={t('members.methods.offline', { count: lockNames.length, locks: lockNames.join(', ') })}
    />
  );
}
