import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

/**
 * Decides whether a touch may still trigger its action: `state` is as it was at `beginTouch`, the app has
 * stayed in the foreground, and between `minDurationMs` and `timeoutMs` have passed.
 */
export function useTouchGuard<State>(state: State, timeoutMs: number) {
  const touchRef = useRef<{ state: State; startTimeMs: number }>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => (touchRef.current = null));
    return () => subscription.remove();
  }, []);

  function beginTouch(): void {
    touchRef.current = { state, startTimeMs: performance.now() };
  }

  function isTouchValid(minDurationMs = 0): boolean {
    const touch = touchRef.current;
    if (touch === null || touch.state !== state) return false;
    const durationMs = performance.now() - touch.startTimeMs;
    return durationMs >= minDurationMs && durationMs <= timeoutMs;
  }

  return { beginTouch, isTouchValid };
}
