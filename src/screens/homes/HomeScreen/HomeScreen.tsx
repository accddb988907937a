import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AlertBell } from '@/components/alerts/AlertBell';
import { Screen } from '@/components/Screen';
import { IconButton, TabHeader } from '@/components/ui';
import { useCurrentHome } from '@/hooks/useHomes';
import { useIsOnline } from '@/stores/connectionStore';

import { HomeContent } from './components/HomeContent';
import { HomeSwitcher } from './components/HomeSwitcher';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useCurrentHome();
  const isOnline = useIsOnline();
  const actions = (
    <>
      <AlertBell />
      {home.canManage && (
        <IconButton
          variant="filled"
          icon="add"
          label={t('home.addDevice')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('AddDevice')}
        />
      )}
    </>
  );

  return (
    <Screen refreshable header={<TabHeader title={<HomeSwitcher home={home} />} action={actions} />}>
      <HomeContent home={home} />
    </Screen>
  );
}
