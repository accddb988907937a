import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { OfflineLocksNotice } from '@/components/devices/OfflineLocksNotice';
import { QueryView } from '@/components/QueryView';
import { ConfirmSheet, ListSkeleton } from '@/components/ui';
import type { Member } from '@/domain/access';
import { useMemberMethods } from '@/hooks/useMembers';
import type { SheetControlProps } from '@/hooks/useSheet';

import { DeletedMethodList } from './DeletedMethodList';

interface RemoveGrantsSheetProps extends SheetControlProps {
  member: Member;
  locks: Device[];
  onConfirm: () => void;
}

/** Confirms that a member loses `locks`, which also deletes the member's unlock methods on them. */
export function RemoveGrantsSheet({ member, locks, onConfirm, ...sheetProps }: RemoveGrantsSheetProps) {
  const { t } = useTranslation();

  function handleConfirm(): void {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      icon="key-outline"
      title={t('members.removeGrant.title', { name: member.displayName })}
      message={t('members.removeGrant.message', {
        count: locks.length,
        locks: locks.map(({ name }) => name).join(', '),
      })}
      confirmLabel={t('members.removeGrant.confirm')}
      onConfirm={handleConfirm}
    >
      <AffectedMethods member={member} locks={locks} />
    </ConfirmSheet>
  );
}

function AffectedMethods({ member, locks }: Pick<RemoveGrantsSheetProps, 'member' | 'locks'>) {
  return (
    <QueryView inline query={useMemberMethods(member)} skeleton={<ListSkeleton rowCount={1} />}>
      {({ heldMethods }) => {
        const methods = heldMethods.filter(({ deviceId }) => locks.some(({ id }) => id === deviceId));
        return (
          <>
            <DeletedMethodList methods={methods} />
            <OfflineLocksNotice
              homeId={member.homeId}
              lockIds={methods.map(({ deviceId }) => deviceId)}
              change="methodDeletion"
            />
          </>
        );
      }}
    </QueryView>
  );
}
