import { fireEvent, screen } from '@testing-library/react-native';

import { ErrorReply } from '@tests/support/FakeServer';
import { CREATE_ROUTE, openKindSheet, submitPassword } from '@tests/support/methods';
import { advanceTime, pressButton, receiveSocketMessage } from '@tests/support/renderApp';

test.each(['012 345', '٠١٢٣٤٥'])(
  'the password %s is sent as ASCII digits with its leading zero',
  async (password) => {
    const { server } = await openKindSheet();

    await submitPassword(password);

    expect(server.getRequests(CREATE_ROUTE)).toMatchObject([{ body: { password: '012345' } }]);
  },
);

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

test('the confirmation shares the submitted password, not one typed before the reply', async () => {
  const { server, services, list } = await openKindSheet();
  const sendReply = server.deferReply(CREATE_ROUTE);
  await submitPassword('111 222');
  fireEvent.changeText(screen.getByLabelText('Password'), '999999');
  sendReply();
  await advanceTime();
  Object.assign(list.items[0], { status: 'active', enrollment: null });
  await receiveSocketMessage(server, 'home.changed', { resource: 'methods' });

  await pressButton('Share');

  expect(screen.getByText('111222')).toBeOnTheScreen();
  expect(services.shareText).toHaveBeenCalledWith('Your password for Front door is 111222');
});

test('the form cannot be discarded while its request is pending', async () => {
  const { server } = await openKindSheet();
  server.deferReply(CREATE_ROUTE);
  await submitPassword('135790');

  await pressButton('Close');

  expect(screen.getByText(/^Still saving/)).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

test('after a lost reply and a refused retry, closing says that the password may be saved', async () => {
  const { server } = await openKindSheet();
  server.setReply(CREATE_ROUTE, () => Promise.reject(new TypeError('Network request failed')));
  await submitPassword('135790');
  server.setReply(CREATE_ROUTE, new ErrorReply(409, { code: 'duplicate', message: 'Already on this lock' }));
  await pressButton('Add password');
  await advanceTime(100);

  await pressButton('Close');

  expect(screen.getByText(/may have been saved/)).toBeOnTheScreen();
});

test('after a failed cancellation, closing says that the password may be saved', async () => {
  const { server } = await openKindSheet();
  await submitPassword('135790');
  server.isReachable = false;
  await pressButton('Cancel');

  await pressButton('Close');

  expect(screen.getByText(/may have been saved/)).toBeOnTheScreen();
});

test('an enrollment ends when another phone deletes its method', async () => {
  const { server, list } = await openKindSheet();
  await submitPassword('135790');

  list.items = [];
  await receiveSocketMessage(server, 'home.changed', { resource: 'methods' });

  expect(await screen.findByText('“Cleaner” was deleted from another phone.')).toBeOnTheScreen();
  await pressButton('Go back');
  expect(server.getRequests('DELETE /methods/method-1')).toEqual([]);
});

test('a failed refetch of the list does not end an enrollment', async () => {
  const { server } = await openKindSheet();
  server.setReply(
    'GET /devices/lock-1/methods',
    new ErrorReply(503, { code: 'unavailable', message: 'Busy' }),
  );

  await submitPassword('135790');

  expect(await screen.findByText('Sending it to the lock…')).toBeOnTheScreen();
});
