import { getHeading, openAppAs, pressButton } from '../support/actions';
import { captureScreen } from '../support/capture';
import { simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';
import { getLogRows } from '../support/log';
import { deleteMethod, fillMethodForm, openUnlockMethods } from '../support/methods';

test('method list and details', async ({ page, demo }) => {
  await openAppAs(page, demo.users.Alex);
  await openUnlockMethods(page);
  await captureScreen(page, 'methods');
  await simulator.updateDevice(demo.devices['Front door'], { online: false });
  await deleteMethod(page, 'Cleaner');
  await captureScreen(page, 'methods-removal-pending');
  await pressButton(page, /^Blue fob/);
  await captureScreen(page, 'methods-details');
  await pressButton(page, /^Last used/);
  await expect(page.getByRole('dialog', { name: 'Sam unlocked Front door' })).toContainText('Blue fob');
  await captureScreen(page, 'methods-last-use');
});

test('a last use on the second page of its day', async ({ page, demo }) => {
  const lock = demo.devices['Front door'];
  await simulator.attemptUnlock(lock, { method: 'fingerprint', slot: 2 });
  await simulator.attemptUnlock(lock, { method: 'fingerprint', slot: 1, attemptCount: 60 });
  await openAppAs(page, demo.users.Alex);
  await openUnlockMethods(page);
  await pressButton(page, /^Left index.*just now/);
  await pressButton(page, /^Last used/);
  await expect(page.getByRole('dialog', { name: 'Alex unlocked Front door' })).toBeInViewport();
  await page
    .getByRole('button', { name: 'Dismiss' })
    .last()
    .click({ position: { x: 10, y: 10 } });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getLogRows(page).filter({ hasText: 'Left index' }).first()).toBeInViewport();
  await captureScreen(page, 'methods-last-use-in-log');
});

test('adding a password', async ({ page, demo }) => {
  await openAppAs(page, demo.users.Alex);
  await openUnlockMethods(page);
  await fillMethodForm(page, 'Password', 'Dog walker', '246810');
  await pressButton(page, 'Add password');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'methods-password-duplicate');
  await pressButton(page, 'Make one up for me');
  await pressButton(page, 'Add password');
  await expect(getHeading(page, 'Password added')).toBeVisible();
  await captureScreen(page, 'methods-password-added');
  await pressButton(page, 'Done');
  await pressButton(page, 'Add a method');
  await captureScreen(page, 'methods-kinds');
});

test('adding a fingerprint', async ({ page, demo }) => {
  const scanFinger = () =>
    simulator.post(`/devices/${demo.devices['Front door'].hardwareId}/enrollment-scans`);
  await openAppAs(page, demo.users.Alex);
  await openUnlockMethods(page);
  await fillMethodForm(page, 'Fingerprint', 'Left thumb');
  await captureScreen(page, 'methods-fingerprint-form');
  await pressButton(page, 'Start at the lock');
  await expect(getHeading(page, 'Touch the sensor')).toBeVisible();
  await scanFinger().then(scanFinger);
  await expect(page.getByText('2 of 4 touches')).toBeVisible();
  await captureScreen(page, 'methods-fingerprint-touch');
});

test('no methods', async ({ page, demo }) => {
  await openAppAs(page, demo.users.Maya);
  await openUnlockMethods(page, 'Garden gate');
  await expect(getHeading(page, 'No unlock methods yet')).toBeVisible();
  await captureScreen(page, 'methods-empty');
});

test('a failed enrollment', async ({ page, demo }) => {
  const lock = demo.devices['Front door'];
  await openAppAs(page, demo.users.Alex);
  await openUnlockMethods(page);
  await fillMethodForm(page, 'Fingerprint', 'Left thumb');
  await pressButton(page, 'Start at the lock');
  await expect(getHeading(page, 'Touch the sensor')).toBeVisible();
  await simulator.updateDevice(lock, { online: false });
  await expect(page.getByText(/^The lock went offline/)).toBeVisible();
  await captureScreen(page, 'methods-enrollment-offline');

  // Reports the timeout at the next refetch, instead of after 60 s.
  const failure = { status: 'failed', failureReason: 'timeout', enrollment: null };
  await page.route(/\/methods(\?|$)/, async (route) => {
    const list = await (await route.fetch()).json();
    const items = list.items.map((method) => (method.enrollment ? { ...method, ...failure } : method));
    await route.fulfill({ json: { ...list, items } });
  });
  await simulator.updateDevice(lock, { online: true });
  await simulator.post(`/devices/${lock.hardwareId}/enrollment-scans`);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'methods-enrollment-failed');
  await page.reload();
  await openUnlockMethods(page);
  await pressButton(page, /^Left thumb/);
  await captureScreen(page, 'methods-failed-details');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
