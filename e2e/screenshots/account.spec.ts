import type { Page } from '@playwright/test';

import { openAppAs, openTab, pressButton, restartAppOffline } from '../support/actions';
import { openProfile } from '../support/alerts';
import { captureScreen } from '../support/capture';
import { createApiClient } from '../support/clients';
import { expect, test } from '../support/fixtures';

async function captureSheet(page: Page, rowName: RegExp, screenshotName: string) {
  await pressButton(page, rowName);
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, screenshotName);
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('Me tab and profile of an owner', async ({ page, demo }) => {
  await openAppAs(page, demo.users.Alex);
  await openTab(page, 'Me');
  await expect(page.getByRole('button', { name: 'Members' })).toContainText(/\d/);
  await captureScreen(page, 'me');

  await openProfile(page);
  await captureScreen(page, 'profile');
  await captureSheet(page, /^Name/, 'profile-rename');
  await captureSheet(page, /^Sign out of other phones/, 'profile-sign-out-others');
  await captureSheet(page, /^Delete account/, 'profile-delete-as-owner');

  await restartAppOffline(page);
  await openProfile(page);
  await captureScreen(page, 'profile-offline');
});

test('profile of a member with a long name', async ({ page, demo }) => {
  const api = await createApiClient(demo.users.Maya);
  await api.patch('/me', { displayName: 'Maya Alexandra Featherstonehaugh-Okonkwo' });
  await openAppAs(page, demo.users.Maya);
  await openProfile(page);
  await captureScreen(page, 'profile-long-name');
  await captureSheet(page, /^Delete account/, 'profile-delete');
});

test.describe('with the dev menu', () => {
  test.use({ showsDevMenu: true });

  test('Me tab with notifications denied', async ({ page, demo }) => {
    await openAppAs(page, demo.users.Maya);
    await openTab(page, 'Me');
    await pressButton(page, 'Simulator');
    await page.getByRole('radio', { name: 'Notifications denied' }).click();
    await pressButton(page, 'Simulator');
    await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    await captureScreen(page, 'me-notifications-denied');
  });
});
