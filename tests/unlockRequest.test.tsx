import { act, fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { COMMAND_TIMEOUT_MS } from '@/config/timings';

import { createLock, NOW } from './support/factories';
import { FakeServer } from './support/FakeServer';
import { advanceTime, pressButton, renderApp } from './support/renderApp';

const UNLOCK_ROUTE = 'POST /devices/lock-1/unlock';

async function openSmartLock(lock = createLock()) {
  const server = new FakeServer({ devices: [lock] });
  await renderApp(server);
  await pressButton('Smart Lock');
  return server;
}

function openConfirmation() {
  fireEvent(screen.getByTestId('lock-dial'), 'accessibilityAction');
  return screen.getByRole('button', { name: 'Unlock' });
}

test('a tap on a deadbolted lock sends a request that has already expired', async () => {
  const server = await openSmartLock(createLock({ mode: 'deadbolt' }));

  act(() => getByGestureTestId('dial-hold').handlers.onBegin());
  act(() => getByGestureTestId('dial-tap').handlers.onStart());
  await advanceTime();

  const [{ body }] = server.getRequests(UNLOCK_ROUTE);
  expect(Date.parse(body.expiresAt)).toBeLessThan(Date.parse(NOW));
});

test.each([60_000, -60_000])('a phone clock change of %d ms does not move the deadline', async (changeMs) => {
  const server = await openSmartLock();
  const expectedDeadlineMs = Date.now() + COMMAND_TIMEOUT_MS;
  jest.setSystemTime(Date.now() + changeMs);

  fireEvent.press(openConfirmation());
  await advanceTime();

  const [{ body }] = server.getRequests(UNLOCK_ROUTE);
  expect(Date.parse(body.expiresAt)).toBe(expectedDeadlineMs);
});

test('two presses before the next render send one unlock', async () => {
  const server = await openSmartLock();
  const button = openConfirmation();

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();

  expect(server.getRequests(UNLOCK_ROUTE)).toHaveLength(1);
});
