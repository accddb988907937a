import '@/i18n';

import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ApiProvider } from '@/api/ApiProvider';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ui';
import { useStartup } from '@/hooks/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { type Services, ServicesContext } from '@/services/services';
import { ThemeProvider } from '@/theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <ServicesContext value={services}>
            <ApiProvider>
              <AppContent />
            </ApiProvider>
          </ServicesContext>
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Starts outside the error boundary, so that the splash screen never covers the error screen. */
function AppContent() {
  const isReady = useStartup();
  if (!isReady) return null;

  return (
    <ErrorBoundary>
      <RootNavigator />
    </ErrorBoundary>
  );
}
