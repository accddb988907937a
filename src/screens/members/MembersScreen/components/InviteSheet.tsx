import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { Home } from '@/api/types';
import { Button, ButtonRow, CodeTiles, Icon, Row, Sheet, showToast, Stack, Text } from '@/components/ui';
import { formatInviteExpiry, type Invite } from '@/domain/invites';
import { useInvites } from '@/hooks/useInvites';
import type { SheetControlProps } from '@/hooks/useSheet';
import { useServices } from '@/services/services';

interface InviteSheetProps extends SheetControlProps {
  home: Home;
  invite: Invite;
  onCancelInvite?: (invite: Invite) => void;
}

function showError(error: unknown): void {
  showToast('error', getErrorMessage(error));
}

/** Shows the code of one of the user's own invites, and closes once that is used or cancelled. */
export function InviteSheet({ home, invite, visible, onClose, onCancelInvite }: InviteSheetProps) {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const isPending = useInvites(home.id).data?.some(({ id }) => id === invite.id) ?? true;
  const { code } = invite;
  if (code === null) return null;

  const time = formatInviteExpiry(invite);
  const shareCode = () =>
    shareText(t('members.invite.shareText', { code, home: home.name, time })).catch(showError);
  const copyCode = () =>
    setStringAsync(code).then(() => showToast('success', t('members.invite.copied')), showError);

  return (
    <Sheet
      visible={visible && isPending}
      onClose={onClose}
      title={t('members.invite.title', { home: home.name })}
      message={t(`members.invite.codeMessages.${invite.role}`)}
    >
      <Stack
        accessible
        role="img"
        aria-label={t('members.invite.codeLabel', { characters: [...code].join(' ') })}
      >
        <CodeTiles code={code} />
      </Stack>
      <Row gap="xs" justify="center">
        <Icon name="time-outline" size={16} />
        <Text variant="secondary">{t('members.invite.expiry', { time })}</Text>
      </Row>
      <Stack gap="md">
        <Button icon="share-outline" label={t('members.invite.share')} onPress={shareCode} />
        <ButtonRow>
          {onCancelInvite && (
            <Button
              variant="dangerOutline"
              label={t('members.invite.cancel')}
              onPress={() => onCancelInvite(invite)}
            />
          )}
          <Button
            variant="secondary"
            icon="copy-outline"
            label={t('members.invite.copy')}
            onPress={copyCode}
          />
        </ButtonRow>
      </Stack>
    </Sheet>
  );
}
