import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/api/ApiProvider';
import { startLiveSync } from '@/api/liveSync';
import { useServices } from '@/services/services';
import { getServerTimeMs } from '@/stores/connectionStore';
import { useHomeStore } from '@/stores/homeStore';
import { useSessionStore } from '@/stores/sessionStore';

import { useRefreshSnapshot } from './useHomes';
import { useLiveUnlockEvents } from './useUnlockEvents';

const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Connects to the server while a user is signed in. */
export function useLiveSync(): void {
  const services = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.token);

  useEffect(
    () => (token ? startLiveSync({ services, api, queryClient, token }) : undefined),
    [services, api, queryClient, token],
  );
  useLiveUnlockEvents();
  useAccessWindowRefresh();
}

/** No message announces the start or end of an access window, although it changes `canUnlock`. */
function useAccessWindowRefresh(): void {
  const homes = useHomeStore((state) => state.homes);
  const refreshSnapshot = useRefreshSnapshot();

  useEffect(() => {
    const timeoutIds = homes
      .flatMap((home) => [home.accessStart, home.accessEnd])
      .map((edge) => (edge ? Date.parse(edge) - getServerTimeMs() : 0))
      .filter((delayMs) => delayMs > 0 && delayMs < MAX_TIMEOUT_MS)
      .map((delayMs) => setTimeout(refreshSnapshot, delayMs));
    return () => timeoutIds.forEach(clearTimeout);
  }, [homes, refreshSnapshot]);
}
