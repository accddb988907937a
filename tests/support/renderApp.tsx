import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { clearHomes } from '@/stores/homeStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';

import { createFakeNotifications } from './createFakeNotifications';
import { createFakeScanning } from './createFakeScanning';
import { NOW } from './factories';
import type { FakeServer } from './FakeServer';

/** Runs the fake timers that are due within `durationMs`, and the renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // Effects run when act() ends, and the requests that they start need another pass.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function resetStores() {
  clearHomes();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useSessionStore.setState(useSessionStore.getInitialState());
}

async function startApp(services) {
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
}

/** Renders the whole app with fake timers that start at NOW. `services` replaces default fakes. */
export async function renderApp(server: FakeServer, { isSignedIn = true, services = {} } = {}) {
  jest.useFakeTimers({ now: Date.parse(NOW), doNotFake: ['queueMicrotask', 'nextTick'] });
  await AsyncStorage.clear();
  resetStores();
  if (isSignedIn) useSessionStore.setState({ user: server.user });

  const allServices = {
    apiUrl: 'http://api.test',
    socketUrl: 'ws://api.test/ws',
    fetch: server.fetch,
    createSocket: server.createSocket,
    tokenStore: {
      loadToken: async () => (isSignedIn ? 'token-1' : null),
      saveToken: jest.fn(),
      deleteToken: jest.fn(),
    },
    fileSharing: { createCsvFile: jest.fn(), deleteFiles: jest.fn() },
    shareText: jest.fn(async () => {}),
    scanning: createFakeScanning(),
    notifications: createFakeNotifications(),
    ...services,
  };
  await startApp(allServices);
  return allServices;
}

export async function readStorage() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

/** Starts the app again with only what it has stored. `services` is the result of `renderApp`. */
export async function restartApp(services) {
  screen.unmount();
  const storedEntries = await readStorage();
  resetStores();
  await AsyncStorage.multiSet(storedEntries);
  await startApp(services);
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function receiveSocketMessage(server: FakeServer, type: string, data: unknown) {
  act(() => server.socket.receiveMessage({ type, homeId: 'home-1', data }));
  await advanceTime();
}
