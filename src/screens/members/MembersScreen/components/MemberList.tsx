import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/api/types';
import { MemberRow } from '@/components/members/MemberRow';
import { NewMemberNotice } from '@/components/members/NewMemberNotice';
import { ListGroup, Section } from '@/components/ui';
import { formatAccessSummary, type Member } from '@/domain/access';
import { useDevices } from '@/hooks/useDevices';
import { useNow } from '@/hooks/useNow';

export function MemberList({ home, members }: { home: Home; members: Member[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const locks = useDevices(home.id, 'lock');
  const openEditor = ({ id }: Member) => navigation.navigate('MemberEditor', { membershipId: id });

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
      <NewMemberNotice homeId={home.id} />
    </Section>
  );
}
