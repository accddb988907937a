import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Sheet, showToast } from '@/components/ui';
import type { Invite } from '@/domain/invites';
import { useCancelInvite } from '@/hooks/useInvites';
import type { SheetControlProps } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';

/** Not a ConfirmSheet, whose Cancel button would be ambiguous here. */
export function CancelInviteSheet({ invite, ...sheetProps }: SheetControlProps & { invite: Invite }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cancelInvite = useCancelInvite(invite);

  function handleCancelled(): void {
    sheetProps.onClose();
    showToast('success', t('members.invite.cancelled'));
  }

  return (
    <Sheet
      {...sheetProps}
      icon="ticket-outline"
      tone="red"
      title={t('members.invite.cancelTitle')}
      message={t('members.invite.cancelMessage')}
    >
      <ButtonRow>
        <Button variant="secondary" label={t('members.invite.keep')} onPress={sheetProps.onClose} />
        <Button
          variant="danger"
          label={t('members.invite.cancel')}
          loading={cancelInvite.isPending}
          disabled={!isOnline}
          onPress={() => cancelInvite.mutate(undefined, { onSuccess: handleCancelled })}
        />
      </ButtonRow>
    </Sheet>
  );
}
