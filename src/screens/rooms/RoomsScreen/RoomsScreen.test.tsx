import { act, screen } from '@testing-library/react-native';

import { createLock, createRoom } from '@tests/support/factories';
import { ErrorReply, FakeServer } from '@tests/support/FakeServer';
import { advanceTime, pressButton, renderApp } from '@tests/support/renderApp';

const MOVE_ROUTE = 'PATCH /rooms/room-2';

async function renderRooms() {
  const rooms = ['hallway', 'Office', 'Attic'].map((name, sortOrder) =>
    createRoom({ id: `room-${sortOrder}`, name, sortOrder }),
  );
  const server = new FakeServer({ rooms, devices: [createLock({ roomId: null })] });
  await renderApp(server);
  await pressButton('Choose rooms');
  return server;
}

function getRoomNames() {
  return screen.getAllByText(/^(hallway|Office|Attic)$/).map(({ props }) => props.children);
}

test('suggestions omit existing rooms, ignoring case', async () => {
  await renderRooms();

  await pressButton('Add a room');

  expect(screen.getByRole('button', { name: 'Add Kitchen' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add Hallway' })).toBeNull();
});

test('the refusal of a suggestion is shown', async () => {
  const server = await renderRooms();
  const message = 'You already have a room called Kitchen';
  server.setReply(
    'POST /homes/home-1/rooms',
    new ErrorReply(409, { code: 'room_name_taken', message, fields: { name: message } }),
  );

  await pressButton('Add a room');
  await pressButton('Add Kitchen');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('moves are shown at once and sent one at a time', async () => {
  const server = await renderRooms();
  server.setReply(MOVE_ROUTE, new Promise(() => {}));
  await pressButton('Reorder');

  await pressButton('Move Attic up');
  await pressButton('Move Attic up');

  expect(getRoomNames()).toEqual(['Attic', 'hallway', 'Office']);
  expect(server.getRequests(MOVE_ROUTE).map(({ body }) => body)).toEqual([{ sortOrder: 1 }]);
});

test('a refused move is rolled back with its cause', async () => {
  const server = await renderRooms();
  server.setReply(MOVE_ROUTE, new ErrorReply(403, { code: 'manager_required', message: 'Not allowed' }));
  await pressButton('Reorder');

  await pressButton('Move Attic up');

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  expect(getRoomNames()).toEqual(['hallway', 'Office', 'Attic']);
});

test('rooms are read-only offline', async () => {
  const server = await renderRooms();
  server.isReachable = false;

  act(() => server.socket.onclose({ code: 1006 }));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Add a room' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /^(Edit|Move|Reorder)/ })).toBeNull();
});
