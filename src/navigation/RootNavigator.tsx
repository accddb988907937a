import { NavigationContainer } from '@react-navigation/native';
import { useReducer } from 'react';

import { NotificationListener } from '@/components/alerts/NotificationListener';
import { SheetProvider } from '@/components/ui/SheetProvider';
import { useHomeLoss } from '@/hooks/useHomeLoss';
import { useLiveSync } from '@/hooks/useLiveSync';
import { useHomeStore } from '@/stores/homeStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useTheme } from '@/theme';
import { createNavigationTheme } from '@/theme/libraryThemes';

import { type AppPhase, StackNavigator } from './StackNavigator';

function useAppPhase(): AppPhase {
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const needsName = useSessionStore((state) => state.user?.needsName);
  const hasSnapshot = useHomeStore((state) => state.lastUpdatedAt !== null);
  const hasHome = useHomeStore((state) => state.homes.length > 0);

  if (!isSignedIn) return 'signedOut';
  if (needsName) return 'needsName';
  if (!hasSnapshot) return 'needsSnapshot';
  return hasHome ? 'ready' : 'needsHome';
}

export function RootNavigator() {
  const theme = useTheme();
  const phase = useAppPhase();
  const [resetCount, resetNavigation] = useReducer((count) => count + 1, 0);
  useLiveSync();
  useHomeLoss(resetNavigation);

  // The key unmounts a phase's screens and sheets in the render in which their user or home disappears.
  return (
    <NavigationContainer key={`${phase}:${resetCount}`} theme={createNavigationTheme(theme)}>
      <SheetProvider>
        <StackNavigator phase={phase} />
        {phase === 'ready' && <NotificationListener />}
      </SheetProvider>
    </NavigationContainer>
  );
}
