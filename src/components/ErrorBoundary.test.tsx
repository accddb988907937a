import { screen } from '@testing-library/react-native';

import { createLock } from '@tests/support/factories';
import { FakeServer } from '@tests/support/FakeServer';
import { pressButton, renderApp } from '@tests/support/renderApp';

const EVENTS_ROUTE = 'GET /devices/lock-1/events';

test('trying again discards the cached response that caused the error', async () => {
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const server = new FakeServer({ devices: [createLock()] }).setReply(EVENTS_ROUTE, { items: [null] });
  await renderApp(server);
  await pressButton('Smart Lock');
  await screen.findByRole('heading', { name: 'Something went wrong' });
  server.setReply(EVENTS_ROUTE, { items: [] });

  await pressButton('Try again');
  await pressButton('Smart Lock');

  expect(await screen.findByText(/No unlocks yet/)).toBeOnTheScreen();
  consoleError.mockRestore();
});
