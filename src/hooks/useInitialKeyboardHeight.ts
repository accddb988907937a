import { useState, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboardHide(listener: () => void): () => void {
  const subscription = Keyboard.addListener('keyboardDidHide', listener);
  return () => subscription.remove();
}

/** The height of a keyboard that was open at mount, until it closes. KeyboardAvoidingView ignores that one. */
export function useInitialKeyboardHeight(): number {
  const isVisible = useSyncExternalStore(subscribeToKeyboardHide, () => Keyboard.isVisible());
  const [height, setHeight] = useState(() => (isVisible && Keyboard.metrics()?.height) || 0);
  if (!isVisible && height > 0) setHeight(0);
  return height;
}
