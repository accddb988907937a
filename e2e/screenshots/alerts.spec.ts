import {
  getHeading,
  openAppAs,
  pressButton,
  restartAppOffline,
  waitForCachedQuery,
} from '../support/actions';
import { API_URL } from '../support/addresses';
import { getAlertRows, openInbox } from '../support/alerts';
import { captureFrame, captureScreen } from '../support/capture';
import { createAccount, createApiClient, simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';

test('bell, inbox and settings', async ({ page, demo }) => {
  await openAppAs(page, demo.users.Alex);
  await simulator.attemptUnlock(demo.devices['Front door'], { method: 'password', password: '000000' });
  await simulator.updateDevice(demo.devices['Garden gate'], { battery: 15 });
  await expect(page.getByRole('button', { name: 'Alerts, 4 unread' })).toBeVisible();
  await captureScreen(page, 'alerts-bell');

  await openInbox(page);
  await captureScreen(page, 'alerts-permission');
  await pressButton(page, 'Turn on');
  await captureScreen(page, 'alerts');
  await getAlertRows(page).filter({ hasText: 'Denied attempt' }).first().click();
  await captureScreen(page, 'alerts-event');

  await page.reload();
  await openInbox(page);
  await pressButton(page, 'Mark all as read');
  await expect(page.getByText('No unread alerts')).toBeVisible();
  await captureScreen(page, 'alerts-all-read');
  await pressButton(page, 'Notification settings');
  await expect(page.getByRole('switch', { name: 'Low battery' })).toBeVisible();
  await pressButton(page, 'Turn on');
  await captureScreen(page, 'notification-settings');

  await waitForCachedQuery(page, 'lowBattery');
  await restartAppOffline(page);
  await openInbox(page);
  await expect(getAlertRows(page).first()).toBeVisible();
  await captureScreen(page, 'alerts-offline');
  await pressButton(page, 'Notification settings');
  await expect(page.getByRole('switch', { name: 'Low battery' })).toBeDisabled();
  await captureScreen(page, 'notification-settings-offline');
});

test('inbox with long names and two homes', async ({ page, demo }) => {
  const lock = demo.devices['Front door'];
  const api = await createApiClient(demo.users.Alex);
  await api.post('/homes', { name: 'Cabin', timeZone: 'Europe/Oslo' });
  await api.patch(`/homes/${demo.homeId}`, { name: 'Grandmother’s summer house by the lake' });
  await api.patch(`/devices/${lock.id}`, { name: 'Side entrance behind the shed' });
  await simulator.updateDevice(lock, { battery: 4, jammed: true });
  await openAppAs(page, demo.users.Alex);
  await openInbox(page);
  await expect(page.getByText('4 unread')).toBeVisible();
  await captureScreen(page, 'alerts-long-names');
});

test('loading, failed and empty inbox', async ({ page }) => {
  const user = await createAccount();
  await (await createApiClient(user)).post('/homes', { name: 'Flat', timeZone: 'Europe/Berlin' });
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(`${API_URL}/alerts`, (route) => failure.then(() => route.abort()));
  await openAppAs(page, user);
  await openInbox(page);
  await pressButton(page, 'Turn on');
  await captureFrame(page, 'alerts-loading');

  failRequests();
  await expect(getHeading(page, 'This didn’t load')).toBeVisible();
  await captureScreen(page, 'alerts-error');

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await expect(getHeading(page, 'All quiet')).toBeVisible();
  await captureScreen(page, 'alerts-empty');
});
