import { openAppAs, openTab, pressButton, restartAppOffline } from '../support/actions';
import { captureScreen } from '../support/capture';
import { createApiClient, simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';
import {
  createEmptyHomeOwner,
  openHomes,
  openHomeSettings,
  openRooms,
  waitForSheetsToClose,
} from '../support/homes';

const LONG_NAME = 'Grandmother’s guest bedroom up';

test('empty home', async ({ page }) => {
  await openAppAs(page, await createEmptyHomeOwner());
  await expect(page.getByRole('note')).toBeVisible();
  await captureScreen(page, 'home-empty');
  await openTab(page, 'Smart Lock');
  await captureScreen(page, 'lock-empty');

  await openTab(page, 'Me');
  await pressButton(page, /^Rooms/);
  await captureScreen(page, 'rooms-empty');
  await pressButton(page, 'Add a room');
  await captureScreen(page, 'rooms-new');
});

test('room guide', async ({ page, demo }) => {
  const api = await createApiClient(demo.users.Alex);
  for (const room of (await api.get(`/homes/${demo.homeId}/rooms`)).items)
    await api.delete(`/rooms/${room.id}`);
  await api.delete('/me/guides');
  await api.post('/me/guides/bind/complete');

  await openAppAs(page, demo.users.Alex);
  await expect(page.getByRole('note')).toBeVisible();
  await captureScreen(page, 'home-room-guide');
  await pressButton(page, 'Choose rooms');
  await pressButton(page, 'Move Front door');
  await captureScreen(page, 'rooms-move-first');
  await pressButton(page, 'Add Hallway');
  await waitForSheetsToClose(page);
  await captureScreen(page, 'rooms-unassigned');
});

test('Rooms', async ({ page, demo }) => {
  await (await createApiClient(demo.users.Alex)).post(`/homes/${demo.homeId}/rooms`, { name: LONG_NAME });
  await openRooms(page, demo.users.Alex);
  await captureScreen(page, 'rooms');
  await pressButton(page, 'Reorder');
  await captureScreen(page, 'rooms-reorder');
  await pressButton(page, 'Done');
  await pressButton(page, 'Move Front door');
  await captureScreen(page, 'rooms-move');
});

test('editing a room', async ({ page, demo }) => {
  await openRooms(page, demo.users.Alex);
  await pressButton(page, /^Edit Hallway/);
  await captureScreen(page, 'rooms-menu');
  await pressButton(page, 'Delete room');
  await captureScreen(page, 'rooms-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^Edit Hallway/);
  await pressButton(page, 'Rename room');
  await page.getByLabel('Room name').fill('office');
  await pressButton(page, 'Save');
  await expect(page.getByText(/already have a room/)).toBeVisible();
  await captureScreen(page, 'rooms-rename-conflict');
});

test('Rooms read-only', async ({ page, demo }) => {
  await openRooms(page, demo.users.Maya);
  await captureScreen(page, 'rooms-member');

  await openRooms(page, demo.users.Alex);
  await restartAppOffline(page);
  await openTab(page, 'Me');
  await pressButton(page, /^Rooms/);
  await captureScreen(page, 'rooms-offline');
});

test('lock settings', async ({ page, demo }) => {
  await openAppAs(page, demo.users.Alex);
  await pressButton(page, /^Front door/);
  await page.getByRole('button', { name: 'Remove lock' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'lock-settings');
  await pressButton(page, 'Remove lock');
  await captureScreen(page, 'lock-remove');

  await simulator.updateDevice(demo.devices['Front door'], { online: false });
  await expect(page.getByText(/factory reset/)).toBeVisible();
  await captureScreen(page, 'lock-remove-offline');
});

test('switch settings', async ({ page, demo }) => {
  await openAppAs(page, demo.users.Alex);
  await pressButton(page, /^Ceiling light/);
  await pressButton(page, 'Switch settings');
  await captureScreen(page, 'switch-settings');
  await pressButton(page, 'Remove switch');
  await captureScreen(page, 'switch-remove');
});

test('Homes', async ({ page, demo }) => {
  const api = await createApiClient(demo.users.Alex);
  await api.post('/homes', { name: 'Grandmother’s summer house by the lake', timeZone: 'Europe/Oslo' });
  await openHomes(page, demo.users.Alex);
  await captureScreen(page, 'homes');
  await pressButton(page, /Current/);
  await captureScreen(page, 'home-settings');

  await pressButton(page, 'Delete home');
  await captureScreen(page, 'home-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Time zone/);
  await page.getByLabel('Search for a city').fill('mu');
  await captureScreen(page, 'home-time-zone');
});

test('Home Settings of a member', async ({ page, demo }) => {
  await openHomeSettings(page, demo.users.Maya);
  await captureScreen(page, 'home-settings-member');
});
