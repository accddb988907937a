import Ionicons from '@expo/vector-icons/Ionicons';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useServices } from '@/services/services';
import { restoreSession } from '@/stores/sessionLifecycle';

/** Loads the session, the offline cache and the icon font, and returns true once the app can render. */
export function useStartup(): boolean {
  const services = useServices();
  const queryClient = useQueryClient();
  const isRestoringQueries = useIsRestoring();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isRestoringQueries) return;
    void Promise.allSettled([restoreSession(services, queryClient), loadAsync(Ionicons.font)]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [isRestoringQueries, services, queryClient]);

  return isReady;
}
