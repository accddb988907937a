import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { ListGroup, ListRow, Notice, Section, Toggle } from '@/components/ui';
import { hasLockGrant, type Member } from '@/domain/access';
import { useRooms } from '@/hooks/useHomes';
import { useIsOnline } from '@/stores/connectionStore';

interface LockGrantsProps {
  member: Member;
  locks: Device[];
  onChange: (lockId: string, isGranted: boolean) => void;
}

export function LockGrants({ member, locks, onChange }: LockGrantsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const rooms = useRooms(member.homeId);
  if (locks.length === 0) return <Notice message={t('members.editor.noLocks')} />;

  return (
    <Section
      title={t('members.editor.locks')}
      detail={t('members.editor.lockCount', {
        grantedCount: member.grantedLockIds.length,
        totalCount: locks.length,
      })}
    >
      <ListGroup>
        {locks.map((lock) => {
          const isGranted = hasLockGrant(member, lock.id);
          return (
            <ListRow
              key={lock.id}
              icon={isGranted ? 'key' : 'lock-closed'}
              iconTone={isGranted ? 'accent' : 'neutral'}
              title={lock.name}
              subtitle={rooms.find(({ id }) => id === lock.roomId)?.name ?? t('home.unassigned')}
              trailing={
                <Toggle
                  label={lock.name}
                  value={isGranted}
                  disabled={!isOnline}
                  onChange={(value) => onChange(lock.id, value)}
                />
              }
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
