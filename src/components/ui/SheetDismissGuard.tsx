import { createContext, useContext, useEffect } from 'react';

export const SetDismissibleContext = createContext<((isDismissible: boolean) => void) | null>(null);

/**
 * While `isActive`, the enclosing sheet ignores the backdrop, a swipe and the back gestures, so that only its
 * own buttons discard its input. A sheet has at most one.
 */
export function SheetDismissGuard({ isActive }: { isActive: boolean }) {
  const setIsDismissible = useContext(SetDismissibleContext);

  useEffect(() => {
    if (!isActive) return;
    setIsDismissible?.(false);
    return () => setIsDismissible?.(true);
  }, [isActive, setIsDismissible]);

  return null;
}
