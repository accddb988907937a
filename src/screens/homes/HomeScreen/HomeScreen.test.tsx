import { act, screen } from '@testing-library/react-native';

import { createLock, createSwitch, createUser } from '@tests/support/factories';
import { ErrorReply, FakeServer } from '@tests/support/FakeServer';
import { createMember } from '@tests/support/memberFactories';
import { createMembersServer } from '@tests/support/members';
import {
  advanceTime,
  pressButton,
  pressControl,
  receiveSocketMessage,
  renderApp,
} from '@tests/support/renderApp';

test('a toggle changes at once and rolls back when the switch does not respond', async () => {
  let sendReply;
  const server = new FakeServer({ devices: [createSwitch()] });
  server.setReply('PUT /switches/switch-1/power', new Promise((resolve) => (sendReply = resolve)));
  await renderApp(server);

  await pressControl('switch', 'Desk lamp');
  expect(screen.getByRole('switch')).toBeChecked();
  sendReply(new ErrorReply(504, { code: 'no_response', message: 'Switch did not respond' }));

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  expect(screen.getByText('Switch did not respond')).toBeOnTheScreen();
});

test('a device without a room is under Unassigned', async () => {
  await renderApp(new FakeServer({ devices: [createLock({ roomId: null })] }));

  expect(screen.getByRole('heading', { name: 'Unassigned' })).toBeOnTheScreen();
});

test('the owner is led to the locks of a new member without grants', async () => {
  await renderApp(createMembersServer(createMember({ grantedLockIds: [] })));

  await pressButton('Choose locks');

  expect(screen.getByRole('switch', { name: 'Front door' })).not.toBeChecked();
});

test('a new member without grants is told whom to ask', async () => {
  const server = createMembersServer(createMember({ grantedLockIds: [], canEdit: false }));
  server.user = createUser({ id: 'user-2', displayName: 'Maya' });

  await renderApp(server);

  expect(await screen.findByText(/ask Alex for access/)).toBeOnTheScreen();
});

test('losing the only home leads to Create Home', async () => {
  const server = new FakeServer({ devices: [createLock()] });
  await renderApp(server);
  server.homes = [];

  await receiveSocketMessage(server, 'home.removed', null);

  expect(screen.getByRole('button', { name: 'Create home' })).toBeOnTheScreen();
});

test('a session that the server ended deletes the token and shows sign-in', async () => {
  const server = new FakeServer();
  const { tokenStore } = await renderApp(server);

  act(() => server.socket.onclose({ code: 4401 }));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  expect(tokenStore.deleteToken).toHaveBeenCalled();
});
