import { useTranslation } from 'react-i18next';

import { PermissionHint } from '@/components/alerts/PermissionHint';
import { Screen } from '@/components/Screen';
import { SignOutSheet } from '@/components/SignOutSheet';
import { ListGroup, ListRow, TabHeader } from '@/components/ui';
import { useSheet } from '@/hooks/useSheet';

import { AccountGroup } from './components/AccountGroup';
import { AppSection } from './components/AppSection';
import { HomeSection } from './components/HomeSection';

export function MeScreen() {
  const { t } = useTranslation();
  const signOutSheet = useSheet();

  return (
    <Screen refreshable header={<TabHeader title={t('common.tabs.me')} />}>
      <AccountGroup />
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
