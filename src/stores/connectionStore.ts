import { create } from 'zustand';

/** `online` means that the socket is open and the snapshot was fetched after it opened. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

interface ConnectionState {
  status: ConnectionStatus;
  /** Server time minus `Date.now()`. */
  serverClockOffsetMs: number;
  /** Server time minus `performance.now()`. */
  monotonicClockOffsetMs: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  status: 'connecting',
  serverClockOffsetMs: 0,
  monotonicClockOffsetMs: 0,
}));

/** Controls that change anything are disabled while this is false. */
export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.status === 'online');
}

export function setServerTime(serverTime: string): void {
  const serverTimeMs = Date.parse(serverTime);
  useConnectionStore.setState({
    serverClockOffsetMs: serverTimeMs - Date.now(),
    monotonicClockOffsetMs: serverTimeMs - performance.now(),
  });
}

/** For display. It advances while the phone sleeps, but follows a change of the phone's clock. */
export function getServerTimeMs(): number {
  return Date.now() + useConnectionStore.getState().serverClockOffsetMs;
}

/** For deadlines. It lags the server's clock by the latency and any time asleep, and never leads it. */
export function getMinServerTimeMs(): number {
  return performance.now() + useConnectionStore.getState().monotonicClockOffsetMs;
}
