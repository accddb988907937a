import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ui';
import { useCurrentHome } from '@/hooks/useHomes';

import { HomeContent } from './components/HomeContent';
import { HomeSwitcher } from './components/HomeSwitcher';

export function HomeScreen() {
  const home = useCurrentHome();

  return (
    <Screen refreshable header={<TabHeader title={<HomeSwitcher home={home} />} />}>
      <HomeContent home={home} />
    </Screen>
  );
}
