import createClient, { type Client } from 'openapi-fetch';

import { REQUEST_TIMEOUT_MS } from '@/config/timings';
import type { Services } from '@/services/services';

import { ApiError, NetworkError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

export type ApiClient = Client<paths>;

interface ApiClientOptions extends Pick<Services, 'apiUrl' | 'fetch'> {
  getToken: () => string | null;
  onUnauthorized: () => void;
}

interface ApiResult<Data> {
  data?: Data;
  error?: Schemas['ErrorResponse'];
  response: Response;
}

export function createApiClient({ apiUrl, fetch, getToken, onUnauthorized }: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);

    const controller = new AbortController();
    request.signal.addEventListener('abort', () => controller.abort());
    const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(request, { signal: controller.signal });
      const currentToken = getToken();
      // A late reply to an earlier session must neither end the current one nor reach its cache.
      if (token && currentToken && token !== currentToken)
        throw new Error('The session changed during the request');
      if (response.status === 401 && token && currentToken) onUnauthorized();
      return response;
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest });
}

/** expo/fetch has no read timeout, and on Android it never settles a body that failed after its headers. */
export function waitForBody<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectRequest = (cause?: unknown) =>
      reject(new NetworkError(`No complete response arrived within ${timeoutMs} ms`, { cause }));
    const timeoutId = setTimeout(rejectRequest, timeoutMs);
    void request.then(resolve, rejectRequest).finally(() => clearTimeout(timeoutId));
  });
}

/** Returns the response body, or throws ApiError or NetworkError. */
export async function unwrapResponse<Data>(
  request: Promise<ApiResult<Data>>,
  timeoutMs?: number,
): Promise<Data> {
  const { data, error, response } = await waitForBody(request, timeoutMs);
  if (response.ok) return data as Data;
  if (error?.code) throw new ApiError(error);
  throw new NetworkError(`Status ${response.status} came from a proxy, not from the API`);
}
