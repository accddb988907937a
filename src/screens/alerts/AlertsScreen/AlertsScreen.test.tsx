import { act, fireEvent, screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { createFakeNotifications } from '@tests/support/createFakeNotifications';
import { createEvent, createHome, createLock, NOW } from '@tests/support/factories';
import { ErrorReply, FakeServer } from '@tests/support/FakeServer';
import {
  advanceTime,
  pressButton,
  pressControl,
  receiveSocketMessage,
  renderApp,
} from '@tests/support/renderApp';

const PUSH = { title: 'Cabin door battery is low', body: '15% left.' };

function createAlert(fields = {}) {
  const source = { homeId: 'home-2', deviceId: 'lock-2', kind: 'low_battery' };
  return { id: 'alert-1', ...source, ...PUSH, createdAt: NOW, readAt: null, event: null, ...fields };
}

function createPage(items, nextCursor = null) {
  return { items, nextCursor, unreadCount: items.length };
}

/** The alerts belong to the second home, which is not selected. */
function createServer(alerts = [createAlert()]) {
  return new FakeServer({
    homes: [createHome(), createHome({ id: 'home-2', name: 'Cabin', timeZone: 'Asia/Tokyo' })],
    devices: [createLock({ id: 'lock-2', homeId: 'home-2', name: 'Cabin door' })],
  }).setReply('GET /alerts', createPage(alerts));
}

async function openInbox(server) {
  const services = await renderApp(server);
  await pressButton(/^Alerts/);
  return services;
}

test('the bell shows the count of a new alert', async () => {
  const server = createServer([]);
  await renderApp(server);
  server.setReply('GET /alerts', createPage([createAlert()]));

  await receiveSocketMessage(server, 'alerts.changed', null);

  expect(await screen.findByRole('button', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
});

test('an alert selects its home, opens its lock and is marked read', async () => {
  const server = createServer();
  await openInbox(server);

  await pressButton(/battery is low/);

  expect(screen.getByRole('heading', { name: 'Cabin door' })).toBeOnTheScreen();
  expect(usePreferencesStore.getState().selectedHomeId).toBe('home-2');
  expect(server.getRequests('POST /alerts/alert-1/read')).toHaveLength(1);
});

test('an alert opens its event in the time zone of its home', async () => {
  await openInbox(
    createServer([createAlert({ title: 'Unlocked', event: createEvent({ homeId: 'home-2' }) })]),
  );

  await pressButton(/^Unlocked/);

  expect(screen.getByText(/01:46:00 Tokyo time/)).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const olderPage = createPage([createAlert({ id: 'alert-2', createdAt: '2027-01-07T10:00:00Z' })]);
  const server = createServer().setReply('GET /alerts', ({ query }) =>
    query.get('cursor') === 'alert-1' ? olderPage : createPage([createAlert()], 'alert-1'),
  );
  await openInbox(server);

  fireEvent(screen.getByTestId('alert-list'), 'endReached');

  expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('losing a home removes its alerts without waiting for the server', async () => {
  const server = createServer();
  const { notifications } = await openInbox(server);
  expect(screen.getByText(PUSH.title)).toBeOnTheScreen();
  server.isReachable = false;

  act(() => server.socket.receiveMessage({ type: 'home.removed', homeId: 'home-2', data: null }));
  await advanceTime(10);

  expect(screen.queryByText(PUSH.title)).toBeNull();
  expect(notifications.dismissNotifications).toHaveBeenCalled();
});

test.each([
  ['granted', [[PUSH]]],
  ['blocked', []],
])('a push shows a notification only with permission: %s', async (permission, expectedCalls) => {
  const server = createServer();
  const notifications = createFakeNotifications({ permission });
  await renderApp(server, { services: { notifications } });

  await receiveSocketMessage(server, 'push.notification', PUSH);

  expect(notifications.showNotification.mock.calls).toEqual(expectedCalls);
});

test('a tap that started the app opens the inbox', async () => {
  const subscribeToTaps = (listener) => void listener();

  await renderApp(createServer(), {
    services: { notifications: { ...createFakeNotifications(), subscribeToTaps } },
  });

  expect(await screen.findByText(PUSH.title)).toBeOnTheScreen();
});

test.each([
  ['apns-token', [{ token: 'apns-token' }]],
  [null, []],
])('the device token is registered if there is one: %s', async (deviceToken, expectedBodies) => {
  const server = createServer();

  await renderApp(server, { services: { notifications: createFakeNotifications({ deviceToken }) } });
  await advanceTime(10);

  expect(server.getRequests('PUT /me/push-token').map(({ body }) => body)).toEqual(expectedBodies);
});

test('a setting changes at once and rolls back when saving fails', async () => {
  let sendReply;
  const server = createServer()
    .setReply('GET /me/notification-settings', { lowBattery: true })
    .setReply('PATCH /me/notification-settings', new Promise((resolve) => (sendReply = resolve)));
  await openInbox(server);
  await pressButton('Notification settings');

  await pressControl('switch', 'Low battery');
  expect(await screen.findByRole('switch', { name: 'Low battery', checked: false })).toBeOnTheScreen();
  sendReply(new ErrorReply(503, { code: 'unavailable', message: 'Try again soon' }));

  expect(await screen.findByRole('switch', { name: 'Low battery', checked: true })).toBeOnTheScreen();
  expect(screen.getByText('Try again soon')).toBeOnTheScreen();
});
