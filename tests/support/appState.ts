import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

/** Makes React Native's mock of AppState deliver the changes of `changeAppState`. */
export function installFakeAppState() {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function changeAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  listeners.forEach((listener) => listener(appState));
}
