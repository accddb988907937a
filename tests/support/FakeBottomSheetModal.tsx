import { useEffect, useImperativeHandle, useState } from 'react';

/** Unlike the library's mock, it renders its children only while it is presented. */
export function FakeBottomSheetModal({ ref, onChange, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  useEffect(() => {
    if (isPresented) onChange(0);
  }, [isPresented, onChange]);
  return isPresented ? children : null;
}
