import { useCallback, useState } from 'react';

export interface SheetControlProps {
  visible: boolean;
  onClose: () => void;
}

/** The visibility of a sheet. Spread `props` on it. It closes when `isAvailable` becomes false. */
export function useSheet(isAvailable = true) {
  const [visible, setVisible] = useState(false);
  if (visible && !isAvailable) setVisible(false);
  const open = useCallback(() => setVisible(true), []);
  const close = useCallback(() => setVisible(false), []);
  const props: SheetControlProps = { visible, onClose: close };
  return { open, close, props };
}

/** A sheet about one item. `item` stays set after closing, so the content lasts through the animation. */
export function useItemSheet<Item>(isAvailable: (item: Item) => boolean = () => true) {
  const [item, setItem] = useState<Item>();
  const { open: openSheet, close, props } = useSheet(item !== undefined && isAvailable(item));
  const open = useCallback(
    (nextItem: Item) => {
      setItem(nextItem);
      openSheet();
    },
    [openSheet],
  );
  return { item, open, close, props };
}
