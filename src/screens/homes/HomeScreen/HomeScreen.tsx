import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AlertBell } from '@/components/alerts/AlertBell';
import { GuideHint } from '@/components/guides/GuideHint';
import { Screen } from '@/components/Screen';
import { IconButton, TabHeader } from '@/components/ui';
import { useDevices } from '@/hooks/useDevices';
import { useCurrentHome } from '@/hooks/useHomes';
import { useIsOnline } from '@/stores/connectionStore';

import { HomeContent } from './components/HomeContent';
import { HomeSwitcher } from './components/HomeSwitcher';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useCurrentHome();
  const hasDevices = useDevices(home.id).length > 0;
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
      <GuideHint
        guide="bind"
        message={t(hasDevices ? 'guides.nextDevice' : 'guides.firstDevice')}
        hasPointer
      />
      <HomeContent home={home} />
    </Screen>
  );
}
