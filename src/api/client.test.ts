import { REQUEST_TIMEOUT_MS } from '@/config/timings';

import { createApiClient, unwrapResponse } from './client';
import { NetworkError } from './errors';

function requestUser(response: Response, options = {}) {
  const api = createApiClient({
    apiUrl: 'http://api.test',
    fetch: async () => response,
    getToken: () => 'token-1',
    onUnauthorized: jest.fn(),
    ...options,
  });
  return unwrapResponse(api.GET('/me'));
}

test('a body that never completes is a NetworkError after the timeout', async () => {
  jest.useFakeTimers();
  const response = Object.assign(new Response(), { text: () => new Promise(() => {}) });
  const error = requestUser(response).catch((cause) => cause);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await error).toBeInstanceOf(NetworkError);
});

test('the page of a captive portal is a NetworkError', async () => {
  await expect(requestUser(new Response('<html>'))).rejects.toBeInstanceOf(NetworkError);
});

test('a reply to an earlier session is discarded', async () => {
  const getToken = jest.fn(() => 'token-2').mockReturnValueOnce('token-1');

  await expect(requestUser(new Response('{}'), { getToken })).rejects.toBeInstanceOf(NetworkError);
});
