import { useTranslation } from 'react-i18next';

import limits from '@/api/limits.json';
import { Screen } from '@/components/Screen';
import { SignOutSheet } from '@/components/SignOutSheet';
import { Avatar, ListGroup, ListRow, NameSheet, TabHeader } from '@/components/ui';
import { useCurrentUser, useUpdateUser } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';

import { HomeSection } from './components/HomeSection';

export function MeScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateUser = useUpdateUser();
  const nameSheet = useSheet();
  const signOutSheet = useSheet();

  return (
    <Screen header={<TabHeader title={t('common.tabs.me')} />}>
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.displayName} size={56} />}
          title={user.displayName}
          subtitle={user.email}
          onPress={nameSheet.open}
        />
      </ListGroup>
      <HomeSection />
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          iconTone="red"
          titleTone="red"
          title={t('auth.signOut.action')}
          onPress={signOutSheet.open}
        />
      </ListGroup>
      <NameSheet
        {...nameSheet.props}
        title={t('me.editName')}
        label={t('auth.name.label')}
        field="displayName"
        limits={limits.UpdateUserBody.displayName}
        initialName={user.displayName}
        onSave={(displayName) => updateUser.mutateAsync({ displayName })}
      />
      <SignOutSheet {...signOutSheet.props} />
    </Screen>
  );
}
