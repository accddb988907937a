import { QueryClient, useQuery } from '@tanstack/react-query';

import { showToast } from '@/components/ui';

import { devOptions } from './options';

const POLL_INTERVAL_MS = 1000;

export interface SimulatedDevice {
  hardwareId: string;
  type: 'lock' | 'switch';
  setupCode: string;
  manualCode: string;
  discriminator: number;
  vendorId: number;
  productId: number;
  commissioned: boolean;
  enrolling: boolean;
  online: boolean;
  battery: number | null;
  mode: 'normal' | 'deadbolt' | 'alwaysOpen';
  jammed: boolean;
  power: boolean;
  dropReplies: boolean;
  commandDelayMs: number;
  credentials: Record<string, { kind: 'fingerprint' | 'password' | 'card' }>;
}

// Separate from the app's client, which signing out clears.
const simulatorQueryClient = new QueryClient();

export async function requestSimulator<Result>(method: string, path: string, body?: object): Promise<Result> {
  const response = await fetch(`http://${devOptions.host}:${devOptions.simulatorPort}${path}`, {
    method,
    headers: body && { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`Simulator answered ${method} ${path} with status ${response.status}`);
  return response.json();
}

/** Sends a change, refreshes the dev menu, and reports a failure in a toast. */
export function changeSimulator(method: string, path: string, body?: object): void {
  requestSimulator(method, path, body).then(
    () => simulatorQueryClient.invalidateQueries(),
    showSimulatorError,
  );
}

export function showSimulatorError(error: Error): void {
  showToast('error', `Simulator: ${error.message}`);
}

/** Polls one of the control API's lists. */
export function useSimulatorList<Item>(path: string): Item[] | undefined {
  const queryFn = () => requestSimulator<{ items: Item[] }>('GET', path);
  const query = useQuery(
    { queryKey: [path], queryFn, refetchInterval: POLL_INTERVAL_MS, retry: false },
    simulatorQueryClient,
  );
  return query.data?.items;
}

export function useSimulatedDevices(): SimulatedDevice[] {
  return useSimulatorList<SimulatedDevice>('/devices') ?? [];
}
