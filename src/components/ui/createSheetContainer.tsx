import type { PropsWithChildren } from 'react';
import { create } from 'zustand';

import { SheetLayer } from './SheetProvider';

/**
 * Returns the root component of one sheet and a function that unmounts it. The library restores the portal
 * of a dismissed sheet whose owner renders at that moment, and props no longer reach that portal.
 */
export function createSheetContainer(name: string) {
  const useIsMounted = create<boolean>(() => false);

  function Container({ children }: PropsWithChildren) {
    return useIsMounted() ? <SheetLayer name={name}>{children}</SheetLayer> : null;
  }

  return { Container, setContainerMounted: (isMounted: boolean) => useIsMounted.setState(isMounted) };
}
