import { fireEvent, screen } from '@testing-library/react-native';

import { createHome } from '@tests/support/factories';
import { ErrorReply } from '@tests/support/FakeServer';
import { createMember } from '@tests/support/memberFactories';
import { createMembersServer, openMeTabRow } from '@tests/support/members';
import { advanceTime, pressButton, pressControl } from '@tests/support/renderApp';

const UPDATE_ROUTE = 'PATCH /memberships/membership-2';

async function openEditor(server = createMembersServer()) {
  await openMeTabRow(server, /^Members/);
  await pressButton(/^Maya/);
  return server;
}

function createPassword(label, fields = {}) {
  return { id: label, label, kind: 'password', deviceId: 'lock-1', canDelete: true, ...fields };
}

async function openRevokeSheet({ heldMethods = [], createdPasswords = [] }) {
  const server = await openEditor();
  server.setReply('GET /memberships/membership-2/methods', { heldMethods, createdPasswords });
  await pressButton('Remove from home');
  return server;
}

test('the window is picked in the time zone of the home', async () => {
  const server = createMembersServer();
  server.homes = [createHome({ timeZone: 'America/New_York' })];
  await openEditor(server);
  expect(screen.getByText('Times are in New York time.')).toBeOnTheScreen();

  await pressButton(/^Ends/);
  await pressControl('checkbox', /20 January/);
  await pressButton('Done');
  await pressButton('Save');

  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ accessEnd: '2027-01-21T04:59:00.000Z' });
});

test('a start after the end blocks saving', async () => {
  await openEditor(createMembersServer(createMember({ accessEnd: '2027-01-10T12:00:00Z' })));

  await pressButton(/^Starts/);
  await pressControl('checkbox', /20 January/);
  await pressButton('Done');

  expect(screen.getByText('Access must end after it starts')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an hour out of range cannot become the end of the window', async () => {
  await openEditor();
  await pressButton(/^Ends/);
  await pressControl('radio', /23:59/);

  fireEvent.changeText(screen.getByLabelText('Hour'), '25');

  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('a preset stays selected when the minute changes', async () => {
  await openEditor();

  await pressControl('radio', '7 days');
  await advanceTime(61_000);

  expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
});

test('the window names a granted lock that is offline', async () => {
  await openEditor();

  await pressControl('switch', 'Garden gate');

  expect(screen.getByText(/^Garden gate is offline. It follows these times/)).toBeOnTheScreen();
});

test('removing a grant is sent only after a confirmation', async () => {
  const server = await openEditor();

  await pressControl('switch', 'Front door');
  await pressButton('Save');
  expect(server.getRequests(UPDATE_ROUTE)).toEqual([]);
  await pressButton('Remove');

  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ grantedLockIds: [] });
});

test('a failed save shows the cause and keeps the changes', async () => {
  const server = await openEditor();
  server.setReply(UPDATE_ROUTE, new ErrorReply(503, { code: 'unavailable', message: 'Try again soon' }));

  await pressControl('switch', 'Garden gate');
  await pressButton('Save');

  expect(await screen.findByText('Try again soon')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Garden gate' })).toBeChecked();
});

test('revocation deletes created passwords unless they are deselected or protected', async () => {
  const server = await openRevokeSheet({
    createdPasswords: [
      createPassword('Cleaner'),
      createPassword('Gardener'),
      createPassword('Owner code', { canDelete: false }),
    ],
  });

  await pressControl('checkbox', /^Gardener/);
  await pressButton('Remove');

  expect(server.getRequests('DELETE /memberships/membership-2')[0].body).toEqual({
    deleteMethodIds: ['Cleaner'],
  });
});

test('the revoke sheet names an offline lock that holds a method', async () => {
  await openRevokeSheet({ heldMethods: [createPassword('Gate code', { deviceId: 'lock-2' })] });

  expect(await screen.findByText(/^Garden gate is offline.+until it reconnects/)).toBeOnTheScreen();
});
