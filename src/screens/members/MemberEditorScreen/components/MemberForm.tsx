import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { AccessWindowFields } from '@/components/members/AccessWindowFields';
import { RemoveGrantsSheet } from '@/components/members/RemoveGrantsSheet';
import { RolePicker } from '@/components/members/RolePicker';
import { Screen } from '@/components/Screen';
import { Button, Notice, Section, StackHeader } from '@/components/ui';
import { UnsavedChangesGuard } from '@/components/UnsavedChangesGuard';
import { hasLockGrant } from '@/domain/access';
import { isValidWindow } from '@/domain/accessWindow';
import { computeMemberChanges, type MemberDraft } from '@/domain/memberDraft';
import { useDevices } from '@/hooks/useDevices';
import { useUpdateMember } from '@/hooks/useMembers';
import { useItemSheet } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';

import { LockGrants } from './LockGrants';
import { MemberHeader } from './MemberHeader';
import { RevokeButton } from './RevokeButton';
import { TransferOwnershipRow } from './TransferOwnershipRow';
import type { MemberActionProps } from './types';

export function MemberForm(props: MemberActionProps) {
  const { home, member, onDone } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const locks = useDevices(home.id, 'lock');
  const updateMember = useUpdateMember(member);
  const removalSheet = useItemSheet<Device[]>();
  const [draft, setDraft] = useState<MemberDraft>({});

  const changes = computeMemberChanges(member, draft, locks);
  const hasChanges = Object.keys(changes).length > 0;
  const editedMember = { ...member, ...changes };
  const isRestricted = editedMember.role === 'member';

  const updateDraft = (fields: MemberDraft) => setDraft({ ...draft, ...fields });
  const saveChanges = () =>
    updateMember.mutate(changes, { onSuccess: () => onDone(t('members.editor.saved')) });

  function handleSave(): void {
    const lostLocks = locks.filter(({ id }) => hasLockGrant(member, id) && !hasLockGrant(editedMember, id));
    if (lostLocks.length > 0) removalSheet.open(lostLocks);
    else saveChanges();
  }

  return (
    <Screen
      header={<StackHeader title={t('members.editor.title')} subtitle={member.displayName} />}
      footer={
        hasChanges && (
          <Button
            label={t('common.save')}
            loading={updateMember.isPending}
            disabled={!isOnline || (isRestricted && !isValidWindow(editedMember))}
            onPress={handleSave}
          />
        )
      }
    >
      <MemberHeader member={member} timeZone={home.timeZone} />
      <Section title={t('members.editor.role')}>
        <RolePicker
          value={editedMember.role}
          disabled={!isOnline}
          onChange={(role) => updateDraft({ role })}
        />
        {changes.role === 'admin' && home.role === 'admin' && (
          <Notice message={t('members.editor.promotionNotice', { name: member.displayName })} />
        )}
      </Section>
      {isRestricted && (
        <>
          <LockGrants
            member={editedMember}
            locks={locks}
            onChange={(lockId, isGranted) =>
              updateDraft({ grantsByLockId: { ...draft.grantsByLockId, [lockId]: isGranted } })
            }
          />
          <Section title={t('members.window.title')}>
            <AccessWindowFields member={editedMember} timeZone={home.timeZone} onChange={updateDraft} />
          </Section>
        </>
      )}
      {member.canTransferOwnership && !hasChanges && <TransferOwnershipRow {...props} />}
      <RevokeButton {...props} />
      {removalSheet.item && (
        <RemoveGrantsSheet
          {...removalSheet.props}
          member={member}
          locks={removalSheet.item}
          onConfirm={saveChanges}
        />
      )}
      <UnsavedChangesGuard hasChanges={hasChanges} mutation={updateMember} />
    </Screen>
  );
}
