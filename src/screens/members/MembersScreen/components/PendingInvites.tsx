import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/types';
import { PorchIllustration } from '@/components/illustrations/PorchIllustration';
import { RoleBadge } from '@/components/members/RoleBadge';
import { RetryNotice } from '@/components/QueryView';
import { EmptyState, IconTile, ListGroup, ListRow, Section } from '@/components/ui';
import type { Member } from '@/domain/access';
import { formatInviteExpiry, type Invite } from '@/domain/invites';
import { useInvites } from '@/hooks/useInvites';
import { useNow } from '@/hooks/useNow';
import { useItemSheet } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';

import { CancelInviteSheet } from './CancelInviteSheet';
import { InviteSheet } from './InviteSheet';

export function PendingInvites({ home, members }: { home: Home; members: Member[] }) {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useInvites(home.id);
  const inviteSheet = useItemSheet<Invite>();
  const invites = data?.filter(({ expiresAt }) => Date.parse(expiresAt) > now) ?? [];
  const cancelSheet = useItemSheet<Invite>((invite) => invites.some(({ id }) => id === invite.id));

  function getTitle({ code, createdBy }: Invite): string {
    if (code) return code;
    const creator = members.find(({ userId }) => userId === createdBy);
    return creator
      ? t('members.invite.createdBy', { name: creator.displayName })
      : t('members.invite.createdByUnknown');
  }

  function confirmCancellation(invite: Invite): void {
    inviteSheet.close();
    cancelSheet.open(invite);
  }

  return (
    <>
      {error && isOnline && <RetryNotice error={error} onRetry={refetch} />}
      {invites.length > 0 && (
        <Section title={t('members.invite.pending')}>
          <ListGroup>
            {invites.map((invite) => (
              <ListRow
                key={invite.id}
                leading={<IconTile icon="ticket" round />}
                title={getTitle(invite)}
                subtitle={t('members.invite.expiresAt', { time: formatInviteExpiry(invite) })}
                badge={<RoleBadge role={invite.role} />}
                onPress={() => (invite.code ? inviteSheet : cancelSheet).open(invite)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {invites.length === 0 && members.length === 1 && (
        <EmptyState
          illustration={<PorchIllustration width={200} badgeIcon="people" />}
          title={t('members.empty.title')}
          message={t('members.empty.message')}
        />
      )}
      {inviteSheet.item && (
        <InviteSheet
          {...inviteSheet.props}
          home={home}
          invite={inviteSheet.item}
          onCancelInvite={confirmCancellation}
        />
      )}
      {cancelSheet.item && <CancelInviteSheet {...cancelSheet.props} invite={cancelSheet.item} />}
    </>
  );
}
