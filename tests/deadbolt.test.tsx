import { act } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createLock, NOW } from './support/factories';
import { FakeServer } from './support/FakeServer';
import { advanceTime, pressButton, renderApp } from './support/renderApp';

test('a tap on a deadbolted lock sends a request that has already expired', async () => {
  const server = new FakeServer({ devices: [createLock({ mode: 'deadbolt' })] });
  await renderApp(server);
  await pressButton('Smart Lock');

  act(() => getByGestureTestId('dial-hold').handlers.onBegin());
  act(() => getByGestureTestId('dial-tap').handlers.onStart());
  await advanceTime();

  const [{ body }] = server.getRequests('POST /devices/lock-1/unlock');
  expect(Date.parse(body.expiresAt)).toBeLessThan(Date.parse(NOW));
});
