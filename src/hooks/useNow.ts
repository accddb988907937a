import { useEffect, useState, useSyncExternalStore } from 'react';

import { type DateKey, getDateKey } from '@/domain/time';
import { getServerTimeMs } from '@/stores/connectionStore';

const TICK_INTERVAL_MS = 20_000;

/** Returns the server's time in milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs = TICK_INTERVAL_MS): number {
  const [now, setNow] = useState(getServerTimeMs);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(getServerTimeMs()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  return now;
}

function subscribeToTicks(listener: () => void): () => void {
  const intervalId = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Unlike `useNow`, this renders the component again only when the result of `formatText` changes. */
export function useTimeText<Text extends string | undefined>(formatText: (now: number) => Text): Text {
  return useSyncExternalStore(subscribeToTicks, () => formatText(getServerTimeMs()));
}

export function useToday(timeZone: string): DateKey {
  return useTimeText((now) => getDateKey(now, timeZone));
}
