import { TextInput } from 'react-native';

/** Removes two differences between a browser and a phone. */
export function prepareBrowserPreview(): void {
  // The bottom sheet's input calls this method, which react-native-web has under its former name.
  TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField as never;

  // A browser scrolls even a clipped view to reveal a focused input, which displaces an opening sheet.
  const resetClippedView = ({ target }: Event) => {
    if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
  };
  document.addEventListener('scroll', resetClippedView, { capture: true });
}
