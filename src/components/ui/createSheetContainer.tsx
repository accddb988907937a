import type { PropsWithChildren } from 'react';
import { create } from 'zustand';

import { SheetLayer } from './SheetProvider';

/**
 * Returns the root component of one sheet and the setters of its state. The library restores the portal
 * of a dismissed sheet whose owner renders at that moment, and props no longer reach that portal.
 */
export function createSheetContainer(name: string) {
  const useContainerStore = create(() => ({ isMounted: false, isDismissible: true }));

  function Container({ children }: PropsWithChildren) {
    const { isMounted, isDismissible } = useContainerStore();
    return isMounted ? (
      <SheetLayer name={name} isDismissible={isDismissible}>
        {children}
      </SheetLayer>
    ) : null;
  }

  return {
    Container,
    setContainerMounted: (isMounted: boolean) => useContainerStore.setState({ isMounted }),
    setContainerDismissible: (isDismissible: boolean) => useContainerStore.setState({ isDismissible }),
  };
}
