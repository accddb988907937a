import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/types';
import { MemberRow } from '@/components/members/MemberRow';
import { ListGroup, Notice, Section } from '@/components/ui';
import { formatAccessSummary, hasLockGrant, type Member } from '@/domain/access';
import { useDevices } from '@/hooks/useDevices';
import { useNow } from '@/hooks/useNow';

const NEW_MEMBER_DURATION_MS = 24 * 60 * 60 * 1000;

export function MemberList({ home, members }: { home: Home; members: Member[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const locks = useDevices(home.id, 'lock');
  const openEditor = ({ id }: Member) => navigation.navigate('MemberEditor', { membershipId: id });
  const newMemberWithoutGrants = members.find(
    (member) =>
      member.canEdit &&
      now - Date.parse(member.createdAt) < NEW_MEMBER_DURATION_MS &&
      !locks.some(({ id }) => hasLockGrant(member, id)),
  );

  return (
    <Section title={home.name} detail={t('members.peopleCount', { count: members.length })}>
      <ListGroup>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            subtitle={formatAccessSummary(member, locks, home.timeZone, now)}
            onPress={member.canEdit ? () => openEditor(member) : undefined}
          />
        ))}
      </ListGroup>
      {newMemberWithoutGrants && locks.length > 0 && (
        <Notice
          icon="key-outline"
          message={t('members.newMember.message', { name: newMemberWithoutGrants.displayName })}
          action={{ label: t('members.newMember.action'), onPress: () => openEditor(newMemberWithoutGrants) }}
        />
      )}
    </Section>
  );
}
