import { create } from 'zustand';

/** `online` means that the socket is open and the snapshot was fetched after it opened. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

interface ConnectionState {
  status: ConnectionStatus;
  serverClockOffsetMs: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  status: 'connecting',
  serverClockOffsetMs: 0,
}));

/** Controls that change anything are disabled while this is false. */
export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.status === 'online');
}

export function setServerTime(serverTime: string): void {
  useConnectionStore.setState({ serverClockOffsetMs: Date.parse(serverTime) - Date.now() });
}

/** Lags the server's clock by the message latency, which can only shorten a deadline derived from it. */
export function getServerTimeMs(): number {
  return Date.now() + useConnectionStore.getState().serverClockOffsetMs;
}
