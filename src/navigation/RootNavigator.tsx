import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';

import { NotificationListener } from '@/components/alerts/NotificationListener';
import { useLiveSync } from '@/hooks/useLiveSync';
import { useStartup } from '@/hooks/useStartup';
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
  const isReady = useStartup();
  const phase = useAppPhase();
  useLiveSync();
  if (!isReady) return null;

  // The key unmounts a phase's screens and sheets in the render in which their user or home disappears.
  return (
    <NavigationContainer key={phase} theme={createNavigationTheme(theme)}>
      <BottomSheetModalProvider>
        <StackNavigator phase={phase} />
        {phase === 'ready' && <NotificationListener />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
