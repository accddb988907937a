import Ionicons from '@expo/vector-icons/Ionicons';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { HOLD_DURATION_MS } from '@/config/timings';
import { changeAppState } from '@tests/support/appState';

import { HoldDial } from './HoldDial';

function renderDial() {
  jest.useFakeTimers();
  const onAction = jest.fn();
  render(
    <HoldDial
      state="locked"
      lockName="Front door"
      isHolding={false}
      onHoldingChange={jest.fn()}
      onAction={onAction}
    />,
  );
  return onAction;
}

function holdDial(runDuringHold: () => void) {
  const { handlers } = getByGestureTestId('dial-hold');
  act(() => {
    handlers.onBegin();
    runDuringHold();
    handlers.onStart();
  });
}

beforeAll(() => Ionicons.loadFont());

test('a completed hold unlocks', () => {
  const onAction = renderDial();

  holdDial(() => jest.advanceTimersByTime(HOLD_DURATION_MS));

  expect(onAction.mock.calls).toEqual([['unlock']]);
});

test('a hold during which the app left the foreground does not unlock', () => {
  const onAction = renderDial();

  holdDial(() => {
    jest.advanceTimersByTime(HOLD_DURATION_MS);
    ['inactive', 'active'].forEach(changeAppState);
  });

  expect(onAction.mock.calls).toEqual([['showHint']]);
});

test('a hold that is delivered late does not unlock', () => {
  const onAction = renderDial();

  holdDial(() => jest.advanceTimersByTime(5_000));

  expect(onAction.mock.calls).toEqual([['showHint']]);
});

test('a hold whose events arrive together shows the hint instead of unlocking', () => {
  const onAction = renderDial();

  holdDial(() => jest.advanceTimersByTime(20));

  expect(onAction.mock.calls).toEqual([['showHint']]);
});

test('the double tap of VoiceOver asks for a confirmation', () => {
  const onAction = renderDial();

  fireEvent(screen.getByTestId('lock-dial'), 'accessibilityTap');

  expect(onAction.mock.calls).toEqual([['confirmUnlock']]);
});
