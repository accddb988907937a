import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { hasLockGrant } from '@/domain/access';
import { useDevices } from '@/hooks/useDevices';
import { useMembers } from '@/hooks/useMembers';
import { useNow } from '@/hooks/useNow';
import { useCurrentUser } from '@/hooks/useSession';

const NEW_MEMBER_DURATION_MS = 24 * 60 * 60 * 1000;

/** A member joins without grants. For a day, this prompts those who can add one and informs the member. */
export function NewMemberNotice({ homeId }: { homeId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const user = useCurrentUser();
  const locks = useDevices(homeId, 'lock');
  const members = useMembers(homeId).data ?? [];
  const newMember = members.find(
    (member) =>
      (member.canEdit || member.userId === user.id) &&
      now - Date.parse(member.createdAt) < NEW_MEMBER_DURATION_MS &&
      !locks.some(({ id }) => hasLockGrant(member, id)),
  );
  if (!newMember || locks.length === 0) return null;

  if (newMember.userId === user.id) {
    const owner = members.find(({ role }) => role === 'owner');
    return (
      owner && (
        <Notice icon="key-outline" message={t('members.newMember.welcome', { owner: owner.displayName })} />
      )
    );
  }
  return (
    <Notice
      icon="key-outline"
      message={t('members.newMember.message', { name: newMember.displayName })}
      action={{
        label: t('members.newMember.action'),
        onPress: () => navigation.navigate('MemberEditor', { membershipId: newMember.id }),
      }}
    />
  );
}
