import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LeaveHomeSheet } from '@/components/members/LeaveHomeSheet';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Button, Notice, StackHeader } from '@/components/ui';
import { useCurrentHome } from '@/hooks/useHomes';
import { useMembers } from '@/hooks/useMembers';
import { useRunWhenFocused } from '@/hooks/useRunWhenFocused';
import { useSheet } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';

import { InviteButton } from './components/InviteButton';
import { MemberList } from './components/MemberList';
import { PendingInvites } from './components/PendingInvites';

export function MembersScreen() {
  const { t } = useTranslation();
  const home = useCurrentHome();
  const navigation = useNavigation();
  const runWhenFocused = useRunWhenFocused();
  const isOnline = useIsOnline();
  const membersQuery = useMembers(home.id);
  const leaveSheet = useSheet();

  return (
    <Screen
      refreshable
      header={<StackHeader title={t('members.title')} />}
      footer={home.canManage && membersQuery.data && <InviteButton home={home} />}
    >
      <QueryView query={membersQuery}>
        {(members) => (
          <>
            <MemberList home={home} members={members} />
            {home.canManage ? (
              <PendingInvites home={home} members={members} />
            ) : (
              <Notice message={t('members.managersOnly')} />
            )}
            {home.role !== 'owner' && (
              <Button
                variant="dangerOutline"
                label={t('members.leave.action')}
                disabled={!isOnline}
                onPress={leaveSheet.open}
              />
            )}
            <LeaveHomeSheet
              {...leaveSheet.props}
              home={home}
              onLeft={() => runWhenFocused(navigation.goBack)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
