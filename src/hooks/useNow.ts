import { useEffect, useState } from 'react';

import { type DateKey, getDateKey } from '@/domain/time';
import { getServerTimeMs } from '@/stores/connectionStore';

/** Returns the server's time in milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs = 20_000): number {
  const [now, setNow] = useState(getServerTimeMs);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(getServerTimeMs()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);

  return now;
}

export function useToday(timeZone: string): DateKey {
  return getDateKey(useNow(), timeZone);
}
