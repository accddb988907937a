import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';

import { SheetModal } from './SheetModal';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

test('a sheet that is hidden before its layout is dismissed only after it', () => {
  render(<SheetModal visible onClose={jest.fn()} />);
  const modal = screen.UNSAFE_getByType(BottomSheetModal);
  const dismiss = jest.spyOn(modal.instance, 'dismiss');

  screen.rerender(<SheetModal visible={false} onClose={jest.fn()} />);
  expect(dismiss).not.toHaveBeenCalled();
  act(() => modal.props.onAnimate(-1, 0));

  expect(dismiss).toHaveBeenCalledTimes(1);
});
