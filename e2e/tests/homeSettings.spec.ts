import fs from 'node:fs/promises';

import { getHeading, openAppAs, openTab, pressButton } from '../support/actions';
import { createApiClient } from '../support/clients';
import { expect, test } from '../support/fixtures';
import { openHomes, openHomeSettings, waitForSheetsToClose } from '../support/homes';

const SECOND_HOME = { name: 'Cabin', timeZone: 'Europe/Oslo' };

test('a renamed home changes live on a second phone', async ({ page, secondPage, demo }) => {
  await openAppAs(secondPage, demo.users.Maya);
  await openHomeSettings(page, demo.users.Sam);

  await pressButton(page, /^Name/);
  await page.getByLabel('Home name').fill('Town house');
  await pressButton(page, 'Save');

  await expect(secondPage.getByRole('button', { name: 'Town house, switch home' })).toBeVisible();
});

test('the time zone is found by a city that has no zone of its own', async ({ page, demo }) => {
  await openHomeSettings(page, demo.users.Alex);

  await pressButton(page, /^Time zone/);
  await page.getByLabel('Search for a city').fill('seattle');
  await page.getByRole('radio', { name: /Seattle/ }).click();

  await expect(page.getByRole('button', { name: /^Time zone/ })).toContainText('Los Angeles');
});

test('switching homes changes the Home tab', async ({ page, demo }) => {
  await (await createApiClient(demo.users.Alex)).post('/homes', SECOND_HOME);
  await openHomes(page, demo.users.Alex);

  await pressButton(page, 'Switch to this home');

  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await expect(getHeading(page, 'No devices yet')).toBeVisible();
});

test('deleting a home offers the export and ends everyone’s access', async ({ page, secondPage, demo }) => {
  await openHomeSettings(secondPage, demo.users.Maya);
  await openHomeSettings(page, demo.users.Alex);

  await pressButton(page, 'Delete home');
  await pressButton(page, /^Export the log first/);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export')]);
  await pressButton(page, 'Delete');

  expect(await fs.readFile(await download.path(), 'utf8')).toContain('Front door');
  await expect(getHeading(page, 'Name your home')).toBeVisible();
  await expect(getHeading(secondPage, 'Name your home')).toBeVisible();
});

test('deleting one of two homes makes the other current', async ({ page, demo }) => {
  await (await createApiClient(demo.users.Alex)).post('/homes', SECOND_HOME);
  await openHomeSettings(page, demo.users.Alex);

  await pressButton(page, 'Delete home');
  await pressButton(page, 'Delete');

  await waitForSheetsToClose(page);
  await expect(page.getByRole('button', { name: /Current/ })).toContainText('Cabin');
});

test('a member who leaves one of two homes keeps the other', async ({ page, demo }) => {
  await (await createApiClient(demo.users.Maya)).post('/homes', SECOND_HOME);
  await openHomeSettings(page, demo.users.Maya);

  await pressButton(page, 'Leave home');
  await pressButton(page, 'Leave');

  await waitForSheetsToClose(page);
  await expect(page.getByRole('button', { name: /Current/ })).toContainText('Cabin');
});
