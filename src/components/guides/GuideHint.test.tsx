import { screen } from '@testing-library/react-native';

import { createHome, createLock } from '@tests/support/factories';
import { ErrorReply, FakeServer } from '@tests/support/FakeServer';
import { advanceTime, pressButton, renderApp } from '@tests/support/renderApp';

const BIND_HINT = /^Tap \+ to add/;
const ROOM_HINT = /^Tap Choose rooms/;
const COMPLETE_BIND_ROUTE = 'POST /me/guides/bind/complete';

function createServer(snapshot = {}, completedGuides = new Set()) {
  const guides = ['bind', 'room', 'timer'];
  const server = new FakeServer(snapshot);
  server.setReply('GET /me/guides', () => ({
    items: guides.map((guide) => ({ guide, completed: completedGuides.has(guide) })),
  }));
  for (const guide of guides)
    server.setReply(`POST /me/guides/${guide}/complete`, () => completedGuides.add(guide));
  return server;
}

async function renderHome(server: FakeServer) {
  await renderApp(server);
  await advanceTime(1000);
}

test('showing a hint completes its guide and keeps it on screen', async () => {
  const server = createServer();

  await renderHome(server);

  expect(server.getRequests(COMPLETE_BIND_ROUTE)).toHaveLength(1);
  expect(screen.getByText(BIND_HINT)).toBeOnTheScreen();
});

test('a completed guide has no hint', async () => {
  await renderHome(createServer({}, new Set(['bind'])));

  expect(screen.queryByText(BIND_HINT)).toBeNull();
});

test('a member gets no hint and no button, and the guide stays pending', async () => {
  const server = createServer({ homes: [createHome({ role: 'member', canManage: false })] });

  await renderHome(server);

  expect(screen.queryByText(BIND_HINT)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Add a device' })).toBeNull();
  expect(server.getRequests(COMPLETE_BIND_ROUTE)).toEqual([]);
});

test('a second hint waits until the first is dismissed', async () => {
  await renderHome(createServer({ devices: [createLock({ roomId: null })] }));
  expect(screen.queryByText(ROOM_HINT)).toBeNull();

  await pressButton('Hide this tip');

  expect(screen.queryByText(BIND_HINT)).toBeNull();
  expect(screen.getByText(ROOM_HINT)).toBeOnTheScreen();
});

test('a hint is gone after leaving its screen and returning', async () => {
  await renderHome(createServer({ devices: [createLock({ roomId: null })] }, new Set(['bind'])));
  expect(screen.getByText(ROOM_HINT)).toBeOnTheScreen();

  await pressButton('Choose rooms');
  await pressButton('Back');

  expect(screen.getByText('Choose rooms')).toBeOnTheScreen();
  expect(screen.queryByText(ROOM_HINT)).toBeNull();
});

test('a hint whose completion failed shows no error and stays dismissed', async () => {
  const error = new ErrorReply(503, { code: 'database_unavailable', message: 'Unavailable' });
  await renderHome(createServer().setReply(COMPLETE_BIND_ROUTE, error));

  await pressButton('Hide this tip');

  expect(screen.queryByText(BIND_HINT)).toBeNull();
  expect(screen.queryByText('Unavailable')).toBeNull();
});
