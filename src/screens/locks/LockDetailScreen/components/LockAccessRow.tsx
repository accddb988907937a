import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { ListRow } from '@/components/ui';
import { listMembersWithAccess } from '@/domain/access';
import { useMembers } from '@/hooks/useMembers';
import { useNow } from '@/hooks/useNow';

export function LockAccessRow({ lock }: { lock: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const members = useMembers(lock.homeId).data;

  return (
    <ListRow
      icon="people"
      title={t('members.access.title')}
      value={
        members && t('members.peopleCount', { count: listMembersWithAccess(members, lock.id, now).length })
      }
      onPress={() => navigation.navigate('LockAccess', { deviceId: lock.id })}
    />
  );
}
