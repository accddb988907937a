import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { MemberRow } from '@/components/members/MemberRow';
import { RemoveGrantsSheet } from '@/components/members/RemoveGrantsSheet';
import { ListGroup, Toggle, ValueRow } from '@/components/ui';
import { getAccessStatus, type Member } from '@/domain/access';
import { formatAccessWindow } from '@/domain/accessWindow';
import { useSetLockGrant } from '@/hooks/useMembers';
import { useNow } from '@/hooks/useNow';
import { useSheet } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';

import { AccessWindowSheet } from './AccessWindowSheet';

interface MemberAccessCardProps {
  member: Member;
  lock: Device;
  timeZone: string;
}

export function MemberAccessCard({ member, lock, timeZone }: MemberAccessCardProps) {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const setLockGrant = useSetLockGrant(member, lock.id);
  const removalSheet = useSheet(member.canEdit);
  const windowSheet = useSheet(member.canEdit);
  const name = member.displayName;
  const status = getAccessStatus(member, lock.id, now);
  const windowText = formatAccessWindow(member, timeZone, now);

  return (
    <>
      <ListGroup>
        <MemberRow
          badge={null}
          member={member}
          subtitle={t(`members.access.statuses.${status}`)}
          trailing={
            member.canEdit && (
              <Toggle
                label={t('members.access.toggle', { name, lock: lock.name })}
                value={setLockGrant.isPending ? setLockGrant.variables : status !== 'noGrant'}
                disabled={!isOnline || setLockGrant.isPending}
                onChange={(isGranted) => (isGranted ? setLockGrant.mutate(true) : removalSheet.open())}
              />
            )
          }
        />
        {status !== 'noGrant' && (
          <ValueRow
            label={t('members.window.title')}
            value={windowText}
            aria-label={t('members.access.windowLabel', { name, window: windowText })}
            onPress={member.canEdit && isOnline ? windowSheet.open : undefined}
          />
        )}
      </ListGroup>
      <RemoveGrantsSheet
        {...removalSheet.props}
        member={member}
        locks={[lock]}
        onConfirm={() => setLockGrant.mutate(false)}
      />
      <AccessWindowSheet {...windowSheet.props} member={member} timeZone={timeZone} />
    </>
  );
}
