import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { showToast, StackHeader } from '@/components/ui';
import { UnavailableState } from '@/components/UnavailableState';
import { useCurrentHome } from '@/hooks/useHomes';
import { useMembers } from '@/hooks/useMembers';
import { useRunWhenFocused } from '@/hooks/useRunWhenFocused';
import type { ScreenProps } from '@/navigation/types';

import { MemberForm } from './components/MemberForm';

export function MemberEditorScreen({ route, navigation }: ScreenProps<'MemberEditor'>) {
  const { t } = useTranslation();
  const home = useCurrentHome();
  const runWhenFocused = useRunWhenFocused();
  const membersQuery = useMembers(home.id);
  const member = membersQuery.data?.find(({ id }) => id === route.params.membershipId);

  function closeEditor(successMessage: string): void {
    showToast('success', successMessage);
    runWhenFocused(() => navigation.popTo('Members'));
  }

  if (member?.canEdit) return <MemberForm home={home} member={member} onDone={closeEditor} />;

  const reason = member ? 'forbidden' : 'missingMember';
  return (
    <Screen header={<StackHeader />}>
      <QueryView query={membersQuery}>
        {() => (
          <UnavailableState
            icon="person"
            title={t(`members.unavailable.${reason}.title`)}
            message={t(`members.unavailable.${reason}.message`)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
