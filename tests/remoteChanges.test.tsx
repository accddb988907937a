import { screen } from '@testing-library/react-native';

import { createHome, createLock, createSwitch } from './support/factories';
import type { FakeServer } from './support/FakeServer';
import { createMembersServer } from './support/members';
import { openKindSheet } from './support/methods';
import { advanceTime, pressButton, receiveSocketMessage, renderApp } from './support/renderApp';
import { setTimers } from './support/timers';

const ROOM_MENU_PATH = ['Me', /^Rooms/, /^Edit Hallway/];

async function openEditor(buttonNames: (string | RegExp)[], home = createHome()) {
  const server = setTimers(createMembersServer(), []);
  Object.assign(server, { homes: [home], devices: [createLock(), createSwitch()] });
  await renderApp(server);
  for (const name of buttonNames) await pressButton(name);
  return server;
}

async function updateSnapshot(server: FakeServer, snapshot: object) {
  Object.assign(server, snapshot);
  await receiveSocketMessage(server, 'home.changed', { resource: 'rooms' });
  await advanceTime(100);
}

function demoteUser(server: FakeServer) {
  return updateSnapshot(server, {
    homes: [createHome({ role: 'member', canManage: false })],
    devices: server.devices.map((device) => ({ ...device, canManage: false })),
  });
}

function countSheets() {
  return screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.role === 'dialog').length;
}

test.each([
  ['menu', ROOM_MENU_PATH],
  ['rename sheet', [...ROOM_MENU_PATH, 'Rename room']],
])('the %s of a room closes when the room is deleted', async (_, buttonNames) => {
  const server = await openEditor(buttonNames);
  expect(countSheets()).toBe(1);

  await updateSnapshot(server, { rooms: [] });

  expect(countSheets()).toBe(0);
});

test.each([
  ['renames a room', [...ROOM_MENU_PATH, 'Rename room']],
  ['adds a room', ['Me', /^Rooms/, 'Add a room']],
  ['renames a lock', [/^Front door/, /^Name/]],
  ['removes a lock', [/^Front door/, 'Remove lock']],
  ['renames a home', ['Me', /^Homes/, /^Flat/, /^Name/]],
])('the sheet that %s closes when the user is demoted', async (_, buttonNames) => {
  const server = await openEditor(buttonNames);
  expect(countSheets()).toBe(1);

  await demoteUser(server);

  expect(countSheets()).toBe(0);
});

test('the sheet that leaves a home does not offer to delete it when the user becomes its owner', async () => {
  const server = await openEditor(['Me', /^Homes/, /^Flat/, /^Leave/], createHome({ role: 'admin' }));

  await updateSnapshot(server, { homes: [createHome({ role: 'owner' })] });

  expect(countSheets()).toBe(0);
});

test('the timer editor is replaced when the user is demoted', async () => {
  await demoteUser(await openEditor([/^Desk lamp/, 'Add Timer']));

  expect(screen.getByText('You can’t change timers')).toBeOnTheScreen();
});

test('the password form is replaced when the user is demoted', async () => {
  const { server } = await openKindSheet();
  await pressButton(/Digits to type/);

  await demoteUser(server);

  expect(screen.getByText('You can’t add methods')).toBeOnTheScreen();
});

test('saving an unchanged name does not undo a rename from another phone', async () => {
  const server = await openEditor([/^Front door/, /^Name/]);
  await updateSnapshot(server, { devices: [createLock({ name: 'Porch door' })] });

  await pressButton('Save');

  expect(server.getRequests('PATCH /devices/lock-1')).toEqual([]);
  expect(countSheets()).toBe(0);
});
