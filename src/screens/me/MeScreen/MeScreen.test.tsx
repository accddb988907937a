import { act, screen } from '@testing-library/react-native';

import { createFakeNotifications } from '@tests/support/createFakeNotifications';
import { createHome } from '@tests/support/factories';
import { ErrorReply, FakeServer } from '@tests/support/FakeServer';
import { advanceTime, pressButton, renderApp } from '@tests/support/renderApp';

async function openMeTab(notificationOptions = {}, server = new FakeServer()) {
  const notifications = createFakeNotifications(notificationOptions);
  const services = await renderApp(server, { services: { notifications } });
  await pressButton('Me');
  return services;
}

test('the permission prompt appears only after Turn on', async () => {
  const { notifications } = await openMeTab({ permission: 'requestable' });
  expect(notifications.requestPermission).not.toHaveBeenCalled();

  await pressButton('Turn on');
  await advanceTime(10);

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('after a refusal the hint opens the settings of the phone', async () => {
  const { notifications } = await openMeTab({ permission: 'requestable', answer: 'blocked' });
  await pressButton('Turn on');

  await pressButton('Open Settings');

  expect(notifications.openSettings).toHaveBeenCalled();
  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('the hint disappears when the permission is granted outside the app', async () => {
  const { notifications } = await openMeTab({ permission: 'blocked' });
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();

  act(() => notifications.changePermission('granted'));
  await advanceTime(10);

  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('signing out dismisses the shown notifications', async () => {
  const server = new FakeServer();
  const { notifications } = await openMeTab({}, server);

  act(() => server.socket.onclose({ code: 4401 }));
  await advanceTime();

  expect(notifications.dismissNotifications).toHaveBeenCalled();
});

test('a refused account deletion shows the cause and keeps the session', async () => {
  const server = new FakeServer({ homes: [createHome({ role: 'admin' })] });
  server.setReply('DELETE /me', new ErrorReply(409, { code: 'owns_home', message: 'You own a home' }));
  const { tokenStore } = await openMeTab({}, server);
  await pressButton(/alex@example.com/);
  await pressButton(/^Delete account/);

  await pressButton('Delete');

  expect(await screen.findByText('You own a home')).toBeOnTheScreen();
  expect(tokenStore.deleteToken).not.toHaveBeenCalled();
});
