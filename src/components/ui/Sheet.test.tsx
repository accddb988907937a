import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, StyleSheet, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { finishSheetAnimations } from '@tests/support/sheets';

import { Sheet } from './Sheet';
import { SheetDismissGuard } from './SheetDismissGuard';
import { SheetProvider } from './SheetProvider';

// The real library, except for its scroll view, whose worklets Jest does not compile.
jest.mock('@gorhom/bottom-sheet', () => {
  const library = jest.requireActual('@gorhom/bottom-sheet');
  return { ...library, BottomSheetScrollView: library.BottomSheetView };
});

const onClose = jest.fn();
const closeUpperSheet = () => onClose('Upper');

function SheetScreen({ sheetCount, isMounted = true, isGuarded = false }) {
  return (
    <GestureHandlerRootView>
      <SheetProvider>
        <Text>Screen</Text>
        {isMounted && (
          <Sheet title="Lower" visible={sheetCount > 0} onClose={() => onClose('Lower')}>
            <SheetDismissGuard isActive={isGuarded} />
          </Sheet>
        )}
        <Sheet title="Upper" visible={sheetCount > 1} onClose={closeUpperSheet} />
      </SheetProvider>
    </GestureHandlerRootView>
  );
}

async function setSheetCount(sheetCount: number) {
  screen.rerender(<SheetScreen sheetCount={sheetCount} />);
  await finishSheetAnimations();
}

/** Returns the host views around `text`, from the innermost. */
function listAncestorProps(text: string) {
  const ancestorProps = [];
  for (let node = screen.queryByText(text, { includeHiddenElements: true }); node; node = node.parent) {
    if (typeof node.type === 'string') ancestorProps.push(node.props);
  }
  return ancestorProps;
}

/** Unlike the queries of Testing Library, TalkBack ignores `accessibilityViewIsModal`. */
function listTalkBackTitles() {
  return ['Screen', 'Lower', 'Upper'].filter((title) => {
    const values = listAncestorProps(title).map((props) => props.importantForAccessibility);
    return values.length > 0 && !values.includes('no-hide-descendants');
  });
}

function getLayerProps(title: string) {
  return listAncestorProps(title).find((props) => props.accessibilityViewIsModal !== undefined);
}

beforeEach(() => {
  jest.useFakeTimers();
  onClose.mockClear();
  render(<SheetScreen sheetCount={0} />);
});

test.each([
  [[1], 'Lower'],
  [[1, 2], 'Upper'],
  [[1, 2, 1], 'Lower'],
  [[1, 2, 0], 'Screen'],
])('after the sheet counts %j TalkBack reaches only "%s"', async (sheetCounts, expectedTitle) => {
  for (const sheetCount of sheetCounts) await setSheetCount(sheetCount);

  expect(listTalkBackTitles()).toEqual([expectedTitle]);
});

test('a sheet closes when its owner unmounts', async () => {
  await setSheetCount(1);

  screen.rerender(<SheetScreen sheetCount={1} isMounted={false} />);
  await finishSheetAnimations();

  expect(listTalkBackTitles()).toEqual(['Screen']);
});

test('a sheet whose owner unmounts before its layout does not open', async () => {
  screen.rerender(<SheetScreen sheetCount={1} />);
  await screen.findByText('Lower');

  screen.rerender(<SheetScreen sheetCount={1} isMounted={false} />);
  await finishSheetAnimations();

  expect(listTalkBackTitles()).toEqual(['Screen']);
});

test('the sheet that opened last is drawn on top', async () => {
  await setSheetCount(1);
  await setSheetCount(2);

  const getZIndex = (title) => StyleSheet.flatten(getLayerProps(title).style).zIndex;
  expect(getZIndex('Upper')).toBeGreaterThan(getZIndex('Lower'));
});

test('the back button closes the top sheet after a lower one has rendered', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await setSheetCount(1);
  await setSheetCount(2);
  screen.rerender(<SheetScreen sheetCount={2} />);

  const [, handleBackPress] = addEventListener.mock.lastCall;
  handleBackPress();

  expect(onClose.mock.calls).toEqual([['Upper']]);
});

test('the escape gesture of VoiceOver closes the top sheet', async () => {
  await setSheetCount(1);
  await setSheetCount(2);

  act(() => getLayerProps('Upper').onAccessibilityEscape());
  await finishSheetAnimations();

  expect(onClose.mock.calls).toEqual([['Upper']]);
});

test.each(['accessibilityTap', 'accessibilityAction'])(
  '%s on the backdrop closes the sheet',
  async (eventName) => {
    await setSheetCount(1);

    fireEvent(screen.getByRole('button', { name: 'Dismiss' }), eventName);
    await finishSheetAnimations();

    expect(onClose.mock.calls).toEqual([['Lower']]);
  },
);

describe('a sheet with an active SheetDismissGuard', () => {
  beforeEach(async () => {
    jest.spyOn(BackHandler, 'addEventListener');
    screen.rerender(<SheetScreen sheetCount={1} isGuarded />);
    await finishSheetAnimations();
  });

  test.each([
    ['the back button', () => jest.mocked(BackHandler.addEventListener).mock.lastCall[1]()],
    ['the escape gesture of VoiceOver', () => getLayerProps('Lower').onAccessibilityEscape()],
  ])('ignores %s', async (_, dismissSheet) => {
    act(() => void dismissSheet());
    await finishSheetAnimations();

    expect(onClose).not.toHaveBeenCalled();
  });

  test('closes when its owner hides it', async () => {
    screen.rerender(<SheetScreen sheetCount={0} isGuarded />);
    await finishSheetAnimations();

    expect(listTalkBackTitles()).toEqual(['Screen']);
  });
});
