import { fireEvent, screen } from '@testing-library/react-native';

import { createLock, NOW } from '@tests/support/factories';
import { FakeServer } from '@tests/support/FakeServer';
import { pressButton, receiveSocketMessage, renderApp } from '@tests/support/renderApp';

const CREATE_ROUTE = 'POST /devices/lock-1/methods';
const ENROLLMENT = { expiresAt: '2027-01-08T16:47:00Z', completedScanCount: 0, requiredScanCount: 0 };
const LIMITS = {
  kinds: ['fingerprint', 'password', 'card'],
  localEnrollmentKinds: [],
  capacity: 100,
  usedCount: 0,
  minPasswordLength: 6,
  maxPasswordLength: 10,
};

async function openKindSheet(limits = {}) {
  const list = {
    items: [],
    limits: { ...LIMITS, ...limits },
    holders: [{ userId: 'user-1', displayName: 'Alex' }],
  };
  const server = new FakeServer({ devices: [createLock()] })
    .setReply('GET /devices/lock-1/methods', list)
    .setReply('DELETE /methods/method-1', {})
    .setReply(CREATE_ROUTE, ({ body: { kind, label } }) => {
      list.items = [
        { id: 'method-1', kind, label, status: 'pending', createdAt: NOW, enrollment: ENROLLMENT },
      ];
      return list.items[0];
    });
  await renderApp(server);
  await pressButton(/^Front door/);
  await pressButton(/Unlock Methods/);
  fireEvent.press((await screen.findAllByRole('button', { name: 'Add a method' }))[0]);
  return { server, list };
}

async function submitPassword(password: string) {
  await pressButton(/Digits to type/);
  fireEvent.changeText(screen.getByLabelText('Label'), 'Cleaner');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Add password');
}

test('a password typed with spaces keeps its leading zero', async () => {
  const { server } = await openKindSheet();

  await submitPassword('012 345');

  expect(server.getRequests(CREATE_ROUTE)).toMatchObject([{ body: { password: '012345' } }]);
});

test('the password length limit of the lock applies', async () => {
  const { server } = await openKindSheet({ maxPasswordLength: 8 });

  await submitPassword('123456789');

  expect(screen.getByText('Use 6 to 8 digits')).toBeOnTheScreen();
  expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('trying again replaces the method that timed out', async () => {
  const { server, list } = await openKindSheet();
  await submitPassword('135790');
  Object.assign(list.items[0], { status: 'failed', failureReason: 'timeout', enrollment: null });
  await receiveSocketMessage(server, 'home.changed', { resource: 'methods' });

  await pressButton('Try again');

  expect(server.getRequests('DELETE /methods/method-1')).toHaveLength(1);
  expect(server.getRequests(CREATE_ROUTE).map(({ body }) => body.password)).toEqual(['135790', '135790']);
});

test('a kind that the lock lacks cannot be chosen', async () => {
  await openKindSheet({ kinds: ['password', 'card'] });

  expect(await screen.findByRole('button', { name: /This lock does not offer it/ })).toBeDisabled();
});

test('a lock that cannot start an enrollment asks for it at the lock', async () => {
  await openKindSheet({ localEnrollmentKinds: ['card'] });
  await pressButton(/Have the card/);
  fireEvent.changeText(screen.getByLabelText('Label'), 'Red fob');

  await pressButton('Start at the lock');

  expect(await screen.findByText('Add it on the lock itself')).toBeOnTheScreen();
});

test('closing the form asks before discarding what was typed', async () => {
  await openKindSheet();
  await pressButton(/Have the card/);
  fireEvent.changeText(screen.getByLabelText('Label'), 'Red fob');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
