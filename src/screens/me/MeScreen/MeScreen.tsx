import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PermissionHint } from '@/components/alerts/PermissionHint';
import { Screen } from '@/components/Screen';
import { SignOutSheet } from '@/components/SignOutSheet';
import { Avatar, ListGroup, ListRow, TabHeader } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useSession';
import { useSheet } from '@/hooks/useSheet';

import { AppSection } from './components/AppSection';
import { HomeSection } from './components/HomeSection';

export function MeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const signOutSheet = useSheet();

  return (
    <Screen refreshable header={<TabHeader title={t('common.tabs.me')} />}>
      <ListGroup>
        <ListRow
          leading={<Avatar name={user.displayName} size={56} />}
          title={user.displayName}
          subtitle={user.email}
          onPress={() => navigation.navigate('Profile')}
        />
      </ListGroup>
      <PermissionHint />
      <HomeSection />
      <AppSection />
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          iconTone="red"
          titleTone="red"
          title={t('auth.signOut.action')}
          onPress={signOutSheet.open}
        />
      </ListGroup>
      <SignOutSheet {...signOutSheet.props} />
    </Screen>
  );
}
