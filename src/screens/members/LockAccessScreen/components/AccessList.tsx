import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Device, Home } from '@/api/types';
import { OfflineLocksNotice } from '@/components/devices/OfflineLocksNotice';
import { MemberRow } from '@/components/members/MemberRow';
import { QueryView } from '@/components/QueryView';
import { TimeZoneHint } from '@/components/TimeZoneHint';
import { GradientCardSkeleton, ListGroup, ListSkeleton, Notice, Section } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import { selectHome } from '@/stores/preferencesStore';

import { AccessSummaryCard } from './AccessSummaryCard';
import { MemberAccessCard } from './MemberAccessCard';

export function AccessList({ home, lock }: { home: Home; lock: Device }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membersQuery = useMembers(home.id);
  const restrictedMembers = membersQuery.data?.filter(({ role }) => role === 'member') ?? [];

  function openMembers(): void {
    selectHome(home.id);
    navigation.navigate('Members');
  }

  return (
    <QueryView
      query={membersQuery}
      skeleton={
        <>
          <GradientCardSkeleton />
          <ListSkeleton />
        </>
      }
    >
      {(members) => (
        <>
          <AccessSummaryCard lock={lock} members={members} />
          <Section title={t('members.access.managers')}>
            <ListGroup>
              {members.map(
                (member) => member.role !== 'member' && <MemberRow key={member.id} member={member} />,
              )}
            </ListGroup>
          </Section>
          <Section title={t('members.title')}>
            {home.canManage && restrictedMembers.length > 0 && (
              <OfflineLocksNotice homeId={home.id} lockIds={[lock.id]} change="accessWindow" />
            )}
            {restrictedMembers.map((member) => (
              <MemberAccessCard key={member.id} member={member} lock={lock} timeZone={home.timeZone} />
            ))}
            {restrictedMembers.length > 0 ? (
              <TimeZoneHint timeZone={home.timeZone} />
            ) : (
              <Notice
                icon="person-add-outline"
                message={t('members.access.noMembers')}
                action={{ label: t('members.access.invite'), onPress: openMembers }}
              />
            )}
          </Section>
          {home.canManage ? (
            <Notice
              icon="keypad-outline"
              message={t('members.access.unheldMethods')}
              action={{
                label: t('members.access.showMethods'),
                onPress: () => navigation.navigate('UnlockMethods', { deviceId: lock.id }),
              }}
            />
          ) : (
            <Notice message={t('members.managersOnly')} />
          )}
        </>
      )}
    </QueryView>
  );
}
