import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { showToast, StackHeader } from '@/components/ui';
import { useCurrentHome } from '@/hooks/useHomes';
import { useMembers } from '@/hooks/useMembers';
import { useRunWhenFocused } from '@/hooks/useRunWhenFocused';
import type { ScreenProps } from '@/navigation/types';

import { MemberForm } from './components/MemberForm';
import { UnavailableState } from './components/UnavailableState';

export function MemberEditorScreen({ route, navigation }: ScreenProps<'MemberEditor'>) {
  const home = useCurrentHome();
  const runWhenFocused = useRunWhenFocused();
  const membersQuery = useMembers(home.id);
  const member = membersQuery.data?.find(({ id }) => id === route.params.membershipId);

  function closeEditor(successMessage: string): void {
    showToast('success', successMessage);
    runWhenFocused(() => navigation.popTo('Members'));
  }

  if (member?.canEdit) return <MemberForm home={home} member={member} onDone={closeEditor} />;

  return (
    <Screen header={<StackHeader />}>
      <QueryView query={membersQuery}>
        {() => <UnavailableState reason={member ? 'forbidden' : 'missingMember'} />}
      </QueryView>
    </Screen>
  );
}
