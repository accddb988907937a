import { REQUEST_TIMEOUT_MS } from '@/config/timings';

import { createApiClient } from './client';
import { NetworkError } from './errors';
import { downloadLog } from './logExport';

test('an export whose stream stalls is a NetworkError after the timeout', async () => {
  jest.useFakeTimers();
  const body = { getReader: () => ({ read: () => new Promise(() => {}) }) };
  const api = createApiClient({
    apiUrl: 'http://api.test',
    fetch: async () => ({ ok: true, status: 200, headers: new Headers(), body }),
    getToken: () => 'token-1',
  });
  const onError = jest.fn();
  downloadLog(api, { homeId: 'home-1', filters: {} }).catch(onError);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
});
