import { renderHook } from '@testing-library/react-native';

import { useTouchGuard } from './useTouchGuard';

test('a touch expires although the phone clock is set back', () => {
  jest.useFakeTimers();
  const { result } = renderHook(() => useTouchGuard('locked', 1000));
  result.current.beginTouch();

  jest.setSystemTime(Date.now() - 60_000);
  jest.advanceTimersByTime(1001);

  expect(result.current.isTouchValid()).toBe(false);
});
