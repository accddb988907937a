import { expect, type Page } from '@playwright/test';

import { openAppAs, openTab, pressButton } from './actions';
import { createAccount, createApiClient } from './clients';

type Account = { email: string };

/** Creates an account that has seen no guide and owns a home without rooms or devices. */
export async function createEmptyHomeOwner() {
  const user = await createAccount();
  const api = await createApiClient(user);
  await api.post('/homes', { name: 'Flat', timeZone: 'Europe/Berlin' });
  return user;
}

export async function openRooms(page: Page, user: Account) {
  await openAppAs(page, user);
  await openTab(page, 'Me');
  await pressButton(page, /^Rooms/);
}

export async function openHomes(page: Page, user: Account) {
  await openAppAs(page, user);
  await openTab(page, 'Me');
  await pressButton(page, /^Homes/);
}

export async function openHomeSettings(page: Page, user: Account) {
  await openHomes(page, user);
  await pressButton(page, /Current/);
}

export function getRoom(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

export function waitForSheetsToClose(page: Page) {
  return expect(page.getByRole('dialog')).toHaveCount(0);
}
