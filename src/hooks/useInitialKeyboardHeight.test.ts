import { act, renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard } from 'react-native';

import { useInitialKeyboardHeight } from './useInitialKeyboardHeight';

const showKeyboard = () =>
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
const hideKeyboard = () => act(() => DeviceEventEmitter.emit('keyboardDidHide'));

test('only the keyboard that was open at mount counts', () => {
  // React Native loads the module, which tracks the events, on first use.
  Keyboard.isVisible();
  showKeyboard();
  const { result } = renderHook(useInitialKeyboardHeight);
  expect(result.current).toBe(300);

  hideKeyboard();
  showKeyboard();

  expect(result.current).toBe(0);
});
