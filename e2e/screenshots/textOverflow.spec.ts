import type { Page } from '@playwright/test';

import { getHeading, openAppAs, openTab, pressButton } from '../support/actions';
import { createNewDevice, selectFindMethod, submitCode, submitWifi } from '../support/addDevice';
import { getAlertRows, openInbox, openProfile } from '../support/alerts';
import { captureScreen } from '../support/capture';
import { createAccount, createApiClient, simulator } from '../support/clients';
import { type DemoHome, expect, test } from '../support/fixtures';
import { setFontScale } from '../support/fontScale';
import { waitForSheetsToClose } from '../support/homes';
import { getLogRows, openLog, selectLastChartDay } from '../support/log';
import { addActivePassword } from '../support/members';

const DEMO_NAMES = {
  home: 'Flat',
  room: 'Hallway',
  lock: 'Front door',
  lightSwitch: 'Ceiling light',
  owner: 'Alex',
  member: 'Maya',
  label: 'Spare code',
};

/** Each has its field's maximum length: 40 for a home or a person, otherwise 30. */
const LONG_NAMES: typeof DEMO_NAMES = {
  home: 'Grandmother’s summer house by Lake Tegel',
  room: 'Downstairs hallway and laundry',
  lock: 'Front door by the bicycle shed',
  lightSwitch: 'Reading lamp by the bay window',
  owner: 'Alexander Maximilian von Hohenberg-Lutzy',
  member: 'Maya Alexandra Featherstonehaugh-Okonkwo',
  label: 'Spare code for the dog walkers',
};

/** Renames the demo home, and then leaves its lock open, so that the newest events have the new names. */
async function prepareHome(demo: DemoHome, names: typeof DEMO_NAMES) {
  const lock = demo.devices['Front door'];
  const api = await createApiClient(demo.users.Alex);
  const [room] = (await api.get(`/homes/${demo.homeId}/rooms`)).items;
  await api.patch('/me', { displayName: names.owner });
  await api.patch(`/homes/${demo.homeId}`, { name: names.home });
  await api.patch(`/rooms/${room.id}`, { name: names.room });
  await api.patch(`/devices/${lock.id}`, { name: names.lock });
  await api.patch(`/devices/${demo.devices['Ceiling light'].id}`, { name: names.lightSwitch });
  await (await createApiClient(demo.users.Maya)).patch('/me', { displayName: names.member });
  const password = '804213';
  await addActivePassword(demo.users.Alex, lock.id, {
    label: names.label,
    password,
    holderUserId: demo.users.Maya.id,
  });
  await simulator.attemptUnlock(lock, { method: 'password', password: '000000' });
  await simulator.attemptUnlock(lock, { method: 'password', password });
}

function pressButtonWithPrefix(page: Page, prefix: string) {
  return pressButton(page, new RegExp(`^${prefix}`));
}

for (const { variant, names, fontScale } of [
  { variant: 'long-names', names: LONG_NAMES, fontScale: 1 },
  { variant: 'large-text', names: DEMO_NAMES, fontScale: 2 },
]) {
  test.describe(variant, () => {
    async function captureVariant(page: Page, name: string) {
      await expect(page.getByRole('progressbar').first()).not.toBeInViewport();
      await captureScreen(page, `${variant}-${name}`);
    }

    test.beforeEach(async ({ page, demo, viewport }) => {
      // The height grows with the text, so that a picture includes what the user would scroll to.
      await page.setViewportSize({ width: viewport!.width, height: viewport!.height * fontScale });
      await setFontScale(page, fontScale);
      await prepareHome(demo, names);
      await openAppAs(page, demo.users.Alex);
    });

    test('Home, Smart Lock and the log', async ({ page }) => {
      await expect(getHeading(page, names.room)).toBeVisible();
      await captureVariant(page, 'home');
      await openTab(page, 'Smart Lock');
      await captureVariant(page, 'lock');
      await openLog(page);
      await captureVariant(page, 'log');
      await getLogRows(page).first().click();
      await captureVariant(page, 'log-event');
      await pressButton(page, /^Show .* activity/);
      await waitForSheetsToClose(page);
      await selectLastChartDay(page);
      await captureVariant(page, 'log-filtered');
    });

    test('Lock Detail, Access and Unlock Methods', async ({ page }) => {
      await pressButtonWithPrefix(page, names.lock);
      await captureVariant(page, 'lock-detail');
      await pressButtonWithPrefix(page, 'Access');
      await captureVariant(page, 'access');
      await pressButton(page, 'Back');
      await pressButtonWithPrefix(page, 'Unlock Methods');
      await captureVariant(page, 'methods');
      await pressButtonWithPrefix(page, names.label);
      await captureVariant(page, 'method');
      await pressButton(page, 'Delete');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Add a method');
      await pressButton(page.getByRole('dialog'), /^Password/);
      await waitForSheetsToClose(page);
      await captureVariant(page, 'method-form');
    });

    test('Me and Members', async ({ page }) => {
      await openTab(page, 'Me');
      await captureVariant(page, 'me');
      await pressButton(page, 'Members');
      await captureVariant(page, 'members');
      await pressButtonWithPrefix(page, names.member);
      await captureVariant(page, 'member-editor');
      await pressButton(page, 'Remove from home');
      await captureVariant(page, 'member-revoke');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Back');
      await pressButton(page, 'Invite someone');
      await pressButton(page, 'Create invite code');
      await expect(page.getByText(/Works once/)).toBeVisible();
      await captureVariant(page, 'invite');
    });

    test('Profile, Rooms and Homes', async ({ page }) => {
      await openProfile(page);
      await captureVariant(page, 'profile');
      await pressButton(page, 'Back');
      await pressButton(page, 'Rooms');
      await captureVariant(page, 'rooms');
      await pressButton(page, 'Back');
      await pressButton(page, 'Homes');
      await captureVariant(page, 'homes');
      await pressButton(page, /Current/);
      await captureVariant(page, 'home-settings');
    });

    test('Alerts, Switch Detail and Timer Editor', async ({ page }) => {
      await openInbox(page);
      await expect(getAlertRows(page).first()).toBeVisible();
      await captureVariant(page, 'alerts');
      await pressButton(page, 'Back');
      await pressButtonWithPrefix(page, names.lightSwitch);
      await captureVariant(page, 'switch');
      await pressButton(page, 'Add Timer');
      await captureVariant(page, 'timer');
    });

    test('Add Device', async ({ page }) => {
      const lock = await createNewDevice('lock');
      await pressButton(page, 'Add device');
      await pressButton(page, 'Door lock');
      await selectFindMethod(page, 'Type code');
      await captureVariant(page, 'add-device-code');
      await submitCode(page, lock.printedCode);
      await submitWifi(page);
      await page.getByLabel('Device name').fill(names.lock);
      await page.getByRole('radio', { name: names.room }).click();
      await captureVariant(page, 'add-device-name');
    });
  });
}

test('first use with large text', async ({ page }) => {
  await setFontScale(page, 2);
  await page.goto('/');
  await expect(getHeading(page, 'Porchlight')).toBeVisible();
  await captureScreen(page, 'large-text-sign-in');
  await openAppAs(page, await createAccount());
  await expect(getHeading(page, 'Name your home')).toBeVisible();
  await captureScreen(page, 'large-text-create-home');
});
