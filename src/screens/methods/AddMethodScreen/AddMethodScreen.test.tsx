import { fireEvent, screen } from '@testing-library/react-native';

import { CREATE_ROUTE, openKindSheet, submitPassword } from '@tests/support/methods';
import { pressButton, receiveSocketMessage } from '@tests/support/renderApp';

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
