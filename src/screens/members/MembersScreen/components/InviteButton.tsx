import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/types';
import { RolePicker } from '@/components/members/RolePicker';
import { Button, Notice, Sheet, SheetDismissGuard } from '@/components/ui';
import type { AssignableRole } from '@/domain/access';
import type { Invite } from '@/domain/invites';
import { useCreateInvite } from '@/hooks/useInvites';
import { useItemSheet, useSheet } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';

import { InviteSheet } from './InviteSheet';

/** Asks for a role, creates the invite and shows its code. */
export function InviteButton({ home }: { home: Home }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const createInvite = useCreateInvite(home.id);
  const roleSheet = useSheet();
  const inviteSheet = useItemSheet<Invite>();
  const [role, setRole] = useState<AssignableRole>('member');

  function openRoleSheet(): void {
    setRole('member');
    roleSheet.open();
  }

  function showInvite(invite: Invite): void {
    roleSheet.close();
    inviteSheet.open(invite);
  }

  return (
    <>
      <Button
        icon="person-add"
        label={t('members.invite.action')}
        disabled={!isOnline}
        onPress={openRoleSheet}
      />
      <Sheet
        {...roleSheet.props}
        title={t('members.invite.title', { home: home.name })}
        message={t('members.invite.roleMessage')}
      >
        <RolePicker value={role} onChange={setRole} />
        <Notice icon="eye-outline" message={t('members.invite.logNotice')} />
        <Button
          label={t('members.invite.create')}
          loading={createInvite.isPending}
          disabled={!isOnline}
          onPress={() => createInvite.mutate(role, { onSuccess: showInvite })}
        />
        <SheetDismissGuard isActive={createInvite.isPending} />
      </Sheet>
      {inviteSheet.item && <InviteSheet {...inviteSheet.props} home={home} invite={inviteSheet.item} />}
    </>
  );
}
