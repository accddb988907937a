import { getItemAsync } from 'expo-secure-store';

import { changeAppState } from '@tests/support/appState';

import { secureTokenStore } from './secureTokenStore';

jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));

test('a start on a locked phone reads the token once the app is in the foreground', async () => {
  jest.useFakeTimers();
  changeAppState('background');
  getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
  const token = secureTokenStore.loadToken();
  await jest.advanceTimersByTimeAsync(0);

  getItemAsync.mockResolvedValue('token-1');
  changeAppState('active');

  await expect(token).resolves.toBe('token-1');
});

test('a token that is unreadable in the foreground is an error', async () => {
  getItemAsync.mockRejectedValue(new Error('Could not decrypt'));

  await expect(secureTokenStore.loadToken()).rejects.toThrow('Could not decrypt');
});
