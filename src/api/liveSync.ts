import NetInfo from '@react-native-community/netinfo';
import type { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Services } from '@/services/services';
import { setServerTime, useConnectionStore } from '@/stores/connectionStore';
import { applyDeviceState, markSnapshotCurrent, removeHome } from '@/stores/homeStore';
import { clearSession } from '@/stores/sessionLifecycle';

import type { ApiClient } from './client';
import { PhoneSocket } from './PhoneSocket';
import { getHomeQueryKey, refetchQueries } from './queryClient';
import { refreshSnapshot } from './snapshot';
import { publishSocketMessage } from './socketMessages';
import type { HomeResource, PhoneMessage } from './types';

const SNAPSHOT_RESOURCES: HomeResource[] = ['home', 'rooms', 'devices'];

// The socket shows whether the server is reachable. NetInfo's own probe would contact a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

interface LiveSyncOptions {
  services: Services;
  api: ApiClient;
  queryClient: QueryClient;
  token: string;
}

/** Keeps the stores and the query cache equal to the server's state. Returns a function that stops it. */
export function startLiveSync({ services, api, queryClient, token }: LiveSyncOptions): () => void {
  // Incremented when a connection ends, so that its snapshot cannot change the next one's status.
  let connectionNumber = 0;
  // Stays true through `inactive`, during which iOS resumes the app and reports the lost socket.
  let isInBackground = AppState.currentState === 'background';

  const socket = new PhoneSocket({
    token,
    openSocket: () => services.createSocket(services.socketUrl),
    onMessage: handleMessage,
    // The system closes a suspended app's socket, which says nothing about the server.
    onDisconnect: () => (isInBackground ? interruptConnection() : endConnection('offline')),
    onUnauthorized: () => void clearSession(services, queryClient),
  });

  function endConnection(status: 'connecting' | 'offline'): void {
    connectionNumber += 1;
    useConnectionStore.setState({ status });
  }

  function interruptConnection(): void {
    endConnection(useConnectionStore.getState().status === 'offline' ? 'offline' : 'connecting');
  }

  function reconnect(): void {
    interruptConnection();
    socket.connect();
  }

  async function synchronizeSnapshot(): Promise<void> {
    const startingNumber = connectionNumber;
    try {
      await refreshSnapshot(api);
      if (startingNumber === connectionNumber) useConnectionStore.setState({ status: 'online' });
    } catch {
      if (startingNumber === connectionNumber) socket.reconnectLater();
    }
  }

  function handleMessage(message: PhoneMessage): void {
    switch (message.type) {
      case 'ready':
        setServerTime(message.serverTime);
        void synchronizeSnapshot();
        void refetchQueries(queryClient);
        break;
      case 'heartbeat':
        setServerTime(message.serverTime);
        markSnapshotCurrent();
        break;
      case 'lock.state':
      case 'switch.state':
      case 'device.online':
        applyDeviceState(message.data.deviceId, message.data);
        break;
      case 'home.changed': {
        const { resource } = message.data;
        if (SNAPSHOT_RESOURCES.includes(resource)) void synchronizeSnapshot();
        // A change of the home's time zone or of the user's role affects every query of the home.
        const queryKey = getHomeQueryKey(message.homeId, resource === 'home' ? undefined : resource);
        void refetchQueries(queryClient, queryKey);
        break;
      }
      case 'home.removed':
        removeHome(message.homeId);
        void synchronizeSnapshot();
        break;
    }
    publishSocketMessage(message);
  }

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'inactive') return;
    if (appState === 'active' && isInBackground) reconnect();
    isInBackground = appState === 'background';
  });

  let previousNetwork: string | undefined;
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type}:${isConnected}`;
    if (previousNetwork !== undefined && network !== previousNetwork) reconnect();
    previousNetwork = network;
  });

  reconnect();

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    socket.close();
    endConnection('connecting');
  };
}
