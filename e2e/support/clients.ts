import { API_URL, SIMULATOR_URL } from './addresses';

/** A JSON client that throws for an error status. */
function createClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: object) => sendRequest('POST', path, body),
    put: (path: string, body: object) => sendRequest('PUT', path, body),
    patch: (path: string, body: object) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

type DeviceReference = { hardwareId: string };

const controlApi = createClient(SIMULATOR_URL);

export const simulator = {
  ...controlApi,
  getDevice: ({ hardwareId }: DeviceReference) => controlApi.get(`/devices/${hardwareId}`),
  updateDevice: ({ hardwareId }: DeviceReference, fields: object) =>
    controlApi.patch(`/devices/${hardwareId}`, fields),
  attemptUnlock: ({ hardwareId }: DeviceReference, attempt: object) =>
    controlApi.post(`/devices/${hardwareId}/unlock-attempts`, attempt),
  async getSignInCode(email: string): Promise<string> {
    const { items } = await controlApi.get(`/mail?to=${encodeURIComponent(email)}`);
    return items.at(-1).body.match(/\d{6}/)[0];
  },
};

/** Returns a client of the product's API that is signed in to an existing account. */
export async function createApiClient({ email }: { email: string }) {
  const { token } = await simulator.post('/sessions', { email });
  return createClient(API_URL, token);
}

export function createUniqueEmail(): string {
  return `ana.${crypto.randomUUID().slice(0, 6)}@example.com`;
}

/** Creates a named account that has no home. */
export async function createAccount(displayName = 'Ana') {
  const email = createUniqueEmail();
  const api = createClient(API_URL);
  await api.post('/auth/code', { email });
  const { token } = await api.post('/auth/verify', { email, code: await simulator.getSignInCode(email) });
  return createClient(API_URL, token).patch('/me', { displayName });
}
