import type { QueryClient } from '@tanstack/react-query';

import { deletePersistedQueries } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import type { Services } from '@/services/services';

import { clearHomes, useHomeStore } from './homeStore';
import { usePreferencesStore } from './preferencesStore';
import { useSessionStore } from './sessionStore';

export async function startSession(services: Services, session: Schemas['SessionResponse']): Promise<void> {
  await services.tokenStore.saveToken(session.token);
  useSessionStore.setState(session);
}

/** Removes the token and everything that the phone has stored about the user's homes. */
export async function clearSession(services: Services, queryClient: QueryClient): Promise<void> {
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  clearHomes();
  queryClient.clear();
  // One failed deletion must not prevent the others. The next start repeats them.
  await Promise.allSettled([
    services.tokenStore.deleteToken(),
    deletePersistedQueries(),
    services.notifications.dismissNotifications(),
  ]);
  services.fileSharing.deleteFiles();
}

export async function restoreSession(services: Services, queryClient: QueryClient): Promise<void> {
  const [token] = await Promise.all([
    // The Android keystore can lose its key, which makes the token unreadable.
    services.tokenStore.loadToken().catch(() => null),
    useSessionStore.persist.rehydrate(),
    usePreferencesStore.persist.rehydrate(),
    useHomeStore.persist.rehydrate(),
  ]);
  // The iOS keychain outlives an uninstallation, so a token without a stored user is discarded.
  if (token && useSessionStore.getState().user) useSessionStore.setState({ token });
  else await clearSession(services, queryClient);
}
