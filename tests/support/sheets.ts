import { act, screen } from '@testing-library/react-native';

/** Jest has no layout, which the real library needs before it moves a sheet. */
export async function finishSheetAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(100));
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 844 } };
  for (const { props } of screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')) {
    act(() => void props.onLayout?.({ nativeEvent, persist: jest.fn() }));
  }
  await act(() => jest.advanceTimersByTimeAsync(1000));
}
