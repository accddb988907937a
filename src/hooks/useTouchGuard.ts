import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

/**
 * Decides whether a touch may still trigger its action: `state` is as it was at `beginTouch`, the app has
 * stayed in the foreground, and at most `timeoutMs` have passed.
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

  function isTouchValid(): boolean {
    const touch = touchRef.current;
    return touch !== null && touch.state === state && performance.now() - touch.startTimeMs <= timeoutMs;
  }

  return { beginTouch, isTouchValid };
}
