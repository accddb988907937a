import type { Page } from '@playwright/test';

import { lightTones } from '@/theme/colors';

import { getHeading, openAppAs, openTab, pressButton } from '../support/actions';
import { getAlertRows, openInbox } from '../support/alerts';
import { createApiClient, simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';

const BATTERY_TITLE = 'Front door battery is low';

async function listPushTitles(user: { id: string }): Promise<string[]> {
  const pushes: { userId: string; title: string }[] = (await simulator.get('/push-notifications')).items;
  return pushes.filter(({ userId }) => userId === user.id).map(({ title }) => title);
}

async function allowNotifications(page: Page) {
  await openTab(page, 'Me');
  await pressButton(page, 'Turn on');
  await expect(page.getByText(/Notifications are off/)).toBeHidden();
  await openTab(page, 'Home');
}

/** Returns a zone whose current hour is 12. The sign of an `Etc/GMT` name is the inverse of its offset. */
function getMiddayTimeZone(): string {
  const hourCount = new Date().getUTCHours() - 12;
  return `Etc/GMT${hourCount < 0 ? '' : '+'}${hourCount}`;
}

test.beforeEach(async ({ page, demo }) => {
  // The home's midnight during a test would allow a second battery alert.
  const api = await createApiClient(demo.users.Alex);
  await api.patch(`/homes/${demo.homeId}`, { timeZone: getMiddayTimeZone() });
  await openAppAs(page, demo.users.Alex);
});

test('acceptance 11: a battery of 15 turns the card icon red and sends one push alert', async ({
  page,
  demo,
}) => {
  const lock = demo.devices['Front door'];
  await allowNotifications(page);

  await simulator.updateDevice(lock, { battery: 15 });

  const icon = page.getByRole('button', { name: /^Front door/ }).getByTestId('battery-icon');
  await expect(icon.locator('rect').first()).toHaveAttribute('stroke', lightTones.red.icon);
  await expect(page.getByText(`Notification: ${BATTERY_TITLE}`)).toBeVisible();

  // Pushes are sent in order, so a second battery alert would precede the jam's.
  await simulator.updateDevice(lock, { battery: 14 });
  await expect(page.getByText('14%')).toBeVisible();
  await simulator.updateDevice(lock, { jammed: true });
  await expect.poll(() => listPushTitles(demo.users.Alex)).toEqual([BATTERY_TITLE, 'Front door is jammed']);
});

test('without permission a battery alert reaches the inbox and the mailbox', async ({ page, demo }) => {
  await openInbox(page);

  await simulator.updateDevice(demo.devices['Front door'], { battery: 15 });
  await getAlertRows(page).filter({ hasText: BATTERY_TITLE }).click();

  await expect(getHeading(page, 'Front door')).toBeVisible();
  await expect
    .poll(() => simulator.get(`/mail?to=${demo.users.Alex.email}`))
    .toMatchObject({ items: [{ subject: BATTERY_TITLE }] });
});

test('marking all alerts as read clears the bell on another phone', async ({ page, secondPage, demo }) => {
  await openAppAs(secondPage, demo.users.Alex);
  await expect(secondPage.getByRole('button', { name: 'Alerts, 2 unread' })).toBeVisible();
  await openInbox(page);

  await pressButton(page, 'Mark all as read');

  await expect(secondPage.getByRole('button', { name: 'Alerts', exact: true })).toBeVisible();
});

test('with its setting on, another person’s unlock raises an alert that opens the event', async ({
  page,
  demo,
}) => {
  await openInbox(page);
  await pressButton(page, 'Notification settings');
  const savedResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Unlocks by others' }).click();
  await savedResponse;
  await pressButton(page, 'Back');

  await simulator.attemptUnlock(demo.devices['Front door'], { method: 'fingerprint', slot: 1 });
  await getAlertRows(page).filter({ hasText: 'Maya unlocked Front door' }).click();

  await expect(page.getByRole('dialog')).toContainText('Right thumb');
});

test.describe('with the dev menu', () => {
  test.use({ showsDevMenu: true });

  test('a tap on a notification opens the inbox', async ({ page, demo }) => {
    await allowNotifications(page);
    await simulator.updateDevice(demo.devices['Front door'], { battery: 15 });

    await pressButton(page, 'Simulator');
    await pressButton(page, BATTERY_TITLE);

    await expect(getAlertRows(page).filter({ hasText: BATTERY_TITLE })).toBeVisible();
  });
});
