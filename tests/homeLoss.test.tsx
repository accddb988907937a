import { act, screen } from '@testing-library/react-native';

import { createEvent, createHome, createLock } from './support/factories';
import { FakeServer } from './support/FakeServer';
import { advanceTime, pressButton, readStorage, renderApp, restartApp } from './support/renderApp';

function createServer() {
  const homes = [createHome(), createHome({ id: 'home-2', name: 'Cabin' })];
  return new FakeServer({ homes, devices: [createLock()] }).setReply('GET /devices/lock-1/events', {
    items: [createEvent({ actorName: 'Maya' })],
  });
}

async function revokeMembership(server: FakeServer, homeId: string) {
  server.homes = server.homes.filter(({ id }) => id !== homeId);
  act(() => server.socket.receiveMessage({ type: 'home.removed', homeId, data: null }));
  await advanceTime();
}

test('losing the current home says so and returns to the Home tab', async () => {
  const server = createServer();
  await renderApp(server);
  await pressButton(/^Front door,/);

  await revokeMembership(server, 'home-1');

  expect(screen.getByText('You no longer have access to Flat')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cabin, switch home' })).toBeOnTheScreen();
});

test('losing another home says so and keeps the screen', async () => {
  const server = createServer();
  await renderApp(server);
  await pressButton(/^Front door,/);

  await revokeMembership(server, 'home-2');

  expect(screen.getByText('You no longer have access to Cabin')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Front door' })).toBeOnTheScreen();
});

test('a home that the user is deleting is not reported as lost', async () => {
  const server = createServer().setReply('DELETE /homes/home-1', new Promise(() => {}));
  await renderApp(server);
  for (const name of ['Me', /^Homes/, /Current/, 'Delete home', 'Delete']) await pressButton(name);

  await revokeMembership(server, 'home-1');

  expect(screen.queryByText(/no longer have access/)).toBeNull();
});

test('a home that was lost while the app was closed is deleted from the storage', async () => {
  const server = createServer();
  const services = await renderApp(server);
  await pressButton('Smart Lock');
  await advanceTime(2_000);
  expect(String(await readStorage())).toContain('Maya');

  server.homes.shift();
  await restartApp(services);
  await advanceTime(2_000);

  expect(String(await readStorage())).not.toMatch(/Maya|Front door|Flat/);
});
