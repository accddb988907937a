import { act, fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { useHomeStore } from '@/stores/homeStore';

import { createFakeNotifications } from './support/createFakeNotifications';
import { createLock, createUser } from './support/factories';
import { FakeServer } from './support/FakeServer';
import {
  advanceTime,
  pressButton,
  pressControl,
  readStorage,
  renderApp,
  restartApp,
} from './support/renderApp';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

async function signOutWithoutReply() {
  const server = new FakeServer({ devices: [createLock()] });
  await renderApp(server.setReply('POST /auth/sign-out', new Promise(() => {})));
  await pressButton('Me');
  await pressButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTime();
  return server;
}

async function signInAs(server: FakeServer, user) {
  server.user = user;
  server.setReply('POST /auth/code', {}).setReply('POST /auth/verify', { token: 'token-2', user });
  fireEvent.changeText(screen.getByLabelText('E-mail'), user.email);
  await pressButton('Send me a code');
  fireEvent.changeText(screen.getByLabelText('Code'), '012345');
  await advanceTime();
}

async function openNotificationSettings() {
  await pressButton('Me');
  await pressButton(/^Notification/);
}

test('signing out clears the phone before the server replies', async () => {
  await signOutWithoutReply();

  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  expect(String(await readStorage())).not.toMatch(/alex@example.com|Front door/);
});

test('the sign-out request carries the deleted token', async () => {
  const server = await signOutWithoutReply();

  expect(server.getRequests('POST /auth/sign-out')[0].headers.get('Authorization')).toBe('Bearer token-1');
});

test('a reply that arrives after a sign-out is not shown to the next account', async () => {
  let sendReply;
  const server = new FakeServer()
    .setReply('GET /me/notification-settings', { lowBattery: true })
    .setReply('PATCH /me/notification-settings', new Promise((resolve) => (sendReply = resolve)));
  await renderApp(server);
  await openNotificationSettings();
  await pressControl('switch', 'Low battery');
  await act(async () => server.socket.onclose({ code: 4401 }));
  sendReply({ lowBattery: false });
  await advanceTime();

  server.setReply('GET /me/notification-settings', new Promise(() => {}));
  await signInAs(server, createUser({ id: 'user-2', email: 'sam@example.com' }));
  await openNotificationSettings();

  expect(screen.queryByRole('switch', { name: 'Low battery' })).toBeNull();
});

test('a slow first snapshot does not ask for the saved name again', async () => {
  let sendHomes;
  const server = new FakeServer({ user: createUser({ needsName: true }) })
    .setReply('GET /homes', new Promise((resolve) => (sendHomes = resolve)))
    .setReply('PATCH /me', createUser());
  await renderApp(server);
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Alex');
  fireEvent(screen.getByLabelText('Your name'), 'submitEditing');
  await advanceTime();

  await act(async () => sendHomes({ items: [] }));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Create home' })).toBeOnTheScreen();
});

test('the tap on a notification that starts the app opens the inbox', async () => {
  function subscribeToTaps(listener) {
    listener();
    return () => {};
  }
  const notifications = { ...createFakeNotifications(), subscribeToTaps };

  await renderApp(new FakeServer(), { services: { notifications } });

  expect(screen.getByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
});

test('an error at the start hides the splash screen and offers a retry', async () => {
  const services = await renderApp(new FakeServer());
  screen.rerender(<></>);
  useHomeStore.setState({ homes: null });
  SplashScreen.hide.mockClear();
  const errorLog = jest.spyOn(console, 'error').mockImplementation();

  await restartApp(services);

  errorLog.mockRestore();
  expect(SplashScreen.hide).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
