import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { HOLD_DURATION_MS } from '@/config/timings';
import { createHome, createLock } from '@tests/support/factories';
import { FakeServer } from '@tests/support/FakeServer';
import { advanceTime, pressButton, receiveSocketMessage, renderApp } from '@tests/support/renderApp';

const UNLOCK_ROUTE = 'POST /devices/lock-1/unlock';
const NEVER_RESOLVED = new Promise(() => {});

async function openSmartLock(snapshot = {}) {
  const server = new FakeServer({ devices: [createLock()], ...snapshot })
    .setReply('GET /devices/lock-1/events', { items: [] })
    .setReply(UNLOCK_ROUTE, NEVER_RESOLVED);
  await renderApp(server);
  await pressButton('Smart Lock');
  return server;
}

async function changeHoldState(oldState: State, state: State) {
  const { handlerTag } = getByGestureTestId('dial-hold');
  act(() => DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state }));
  await advanceTime();
}

async function beginHold() {
  await changeHoldState(State.UNDETERMINED, State.BEGAN);
  await advanceTime(HOLD_DURATION_MS);
}

const completeHold = () => changeHoldState(State.BEGAN, State.ACTIVE);
const holdDial = () => beginHold().then(completeHold);

test('the deadline is 10 s in server time when the phone clock is wrong', async () => {
  const server = await openSmartLock();
  await beginHold();
  act(() => server.socket.receiveMessage({ type: 'heartbeat', serverTime: '2027-01-08T12:00:00.000Z' }));

  await completeHold();

  expect(server.getRequests(UNLOCK_ROUTE)).toMatchObject([
    { body: { expiresAt: '2027-01-08T12:00:10.000Z' } },
  ]);
});

test('the dial waits for the lock instead of showing it unlocked', async () => {
  await openSmartLock();

  await holdDial();

  expect(screen.getByRole('heading', { name: 'Unlocking…' })).toBeOnTheScreen();
});

test('VoiceOver announces the result of an unlock', async () => {
  const server = await openSmartLock();
  await holdDial();

  await receiveSocketMessage(server, 'lock.state', {
    ...createLock({ bolt: 'unlocked', stateVersion: 2 }),
    deviceId: 'lock-1',
  });

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith('Unlocked', {
    queue: true,
  });
});

test('Fabric cannot flatten the live region of the caption', async () => {
  await openSmartLock();

  let region = screen.getByRole('heading', { name: 'Locked' });
  while (!region.props['aria-live']) region = region.parent;

  expect(region.props.collapsable).toBe(false);
});

test('"Lock did not respond" appears at 10 s', async () => {
  await openSmartLock();
  await holdDial();

  await advanceTime(9_999);
  expect(screen.queryByText('Lock did not respond')).toBeNull();
  await advanceTime(1);
  expect(screen.getByText('Lock did not respond')).toBeOnTheScreen();
});

test('an unlock that fails in the network is not sent again', async () => {
  const server = await openSmartLock();
  server.isReachable = false;
  await holdDial();

  server.isReachable = true;
  await advanceTime(5_000);

  expect(server.getRequests(UNLOCK_ROUTE)).toHaveLength(1);
});

test('a press on "Tap to lock" does not unlock a door that relocks meanwhile', async () => {
  const server = await openSmartLock({ devices: [createLock({ bolt: 'unlocked' })] });
  await beginHold();

  await receiveSocketMessage(server, 'lock.state', {
    ...createLock({ stateVersion: 2 }),
    deviceId: 'lock-1',
  });
  await completeHold();

  expect(screen.getByRole('heading', { name: 'Locked' })).toBeOnTheScreen();
  expect(server.getRequests(UNLOCK_ROUTE)).toEqual([]);
});

test('a screen reader unlocks only after a confirmation', async () => {
  const server = await openSmartLock();

  fireEvent(screen.getByRole('button', { name: 'Unlock Front door' }), 'accessibilityAction');
  await advanceTime();
  expect(server.getRequests(UNLOCK_ROUTE)).toHaveLength(0);
  await pressButton('Unlock');

  expect(server.getRequests(UNLOCK_ROUTE)).toHaveLength(1);
});

test('the dial disappears when the access window ends', async () => {
  const server = await openSmartLock({ homes: [createHome({ accessEnd: '2027-01-08T16:46:02Z' })] });
  server.devices = [createLock({ canUnlock: false, unlockRestriction: 'access_ended' })];

  await advanceTime(2_000);

  expect(screen.getByText(/Your access ended/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Unlock Front door' })).toBeNull();
});

describe('for a member with access to the second lock only', () => {
  const gardenGate = createLock({ id: 'lock-2', name: 'Garden gate' });
  const devices = [createLock({ canUnlock: false, unlockRestriction: 'no_grant' }), gardenGate];

  test('the tab opens on that lock', async () => {
    await openSmartLock({ devices });

    expect(screen.getByRole('button', { name: 'Unlock Garden gate' })).toBeOnTheScreen();
  });

  test('a grant on the first lock does not change the selection', async () => {
    const server = await openSmartLock({ devices });
    server.devices = [createLock({ name: 'Main door' }), gardenGate];

    await receiveSocketMessage(server, 'home.changed', { resource: 'devices' });

    expect(await screen.findByRole('radio', { name: /^Main door/ })).not.toBeChecked();
  });
});
