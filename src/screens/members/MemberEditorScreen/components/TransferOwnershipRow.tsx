import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListGroup, ListRow } from '@/components/ui';
import { useTransferOwnership } from '@/hooks/useMembers';
import { useSheet } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';

import type { MemberActionProps } from './types';

export function TransferOwnershipRow({ home, member, onDone }: MemberActionProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const names = { name: member.displayName, home: home.name };
  const transferOwnership = useTransferOwnership(member, () => {
    sheet.close();
    onDone(t('members.transfer.done', names));
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="swap-horizontal"
          iconTone="amber"
          title={t('members.transfer.action')}
          subtitle={t('members.transfer.description')}
          disabled={!isOnline}
          onPress={sheet.open}
        />
      </ListGroup>
      <ConfirmSheet
        {...sheet.props}
        icon="swap-horizontal"
        tone="amber"
        title={t('members.transfer.title', names)}
        message={t('members.transfer.message', names)}
        confirmLabel={t('members.transfer.action')}
        loading={transferOwnership.isPending}
        onConfirm={() => transferOwnership.mutate()}
      />
    </>
  );
}
