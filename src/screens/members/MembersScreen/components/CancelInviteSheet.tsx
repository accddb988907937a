import { useTranslation } from 'react-i18next';

import { ConfirmSheet, showToast } from '@/components/ui';
import type { Invite } from '@/domain/invites';
import { useCancelInvite } from '@/hooks/useInvites';
import type { SheetControlProps } from '@/hooks/useSheet';

export function CancelInviteSheet({ invite, ...sheetProps }: SheetControlProps & { invite: Invite }) {
  const { t } = useTranslation();
  const cancelInvite = useCancelInvite(invite);

  function handleCancelled(): void {
    sheetProps.onClose();
    showToast('success', t('members.invite.cancelled'));
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      icon="ticket-outline"
      title={t('members.invite.cancelTitle')}
      message={t('members.invite.cancelMessage')}
      cancelLabel={t('members.invite.keep')}
      confirmLabel={t('members.invite.cancel')}
      loading={cancelInvite.isPending}
      onConfirm={() => cancelInvite.mutate(undefined, { onSuccess: handleCancelled })}
    />
  );
}
