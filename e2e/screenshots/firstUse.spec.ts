import { getHeading, openAppAs, openTab, pressButton, restartAppOffline } from '../support/actions';
import { createHomeWithLock, createNewDevice } from '../support/addDevice';
import { API_URL, SOCKET_URL } from '../support/addresses';
import { captureFrame, captureScreen } from '../support/capture';
import { createAccount, createApiClient, simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';
import { enterInviteCode } from '../support/members';

test('first sync', async ({ page, demo }) => {
  await page.route(`${API_URL}/**`, () => {});
  await page.routeWebSocket(SOCKET_URL, () => {});
  await openAppAs(page, demo.users.Alex);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureFrame(page, 'first-sync');
  await restartAppOffline(page);
  await expect(getHeading(page, 'No connection')).toBeVisible();
  await captureScreen(page, 'first-sync-offline');
});

test('Account sheet before the first home', async ({ page }) => {
  await openAppAs(page, await createAccount());
  await expect(getHeading(page, 'Name your home')).toBeVisible();
  await pressButton(page, 'Account');
  await captureScreen(page, 'onboarding-account');
});

test('log of a new lock', async ({ page }) => {
  const [owner, lock] = await Promise.all([createAccount(), createNewDevice('lock')]);
  await createHomeWithLock(owner, lock);
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(/\/homes\/.*\/events/, (route) => release.then(() => route.continue()));
  await openAppAs(page, owner);
  await openTab(page, 'Smart Lock');
  await expect(page.getByText(/^No unlocks yet/)).toBeVisible();
  await captureScreen(page, 'lock-new');
  await pressButton(page, 'See all');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureFrame(page, 'log-loading');
  releaseRequests();
  await expect(getHeading(page, 'No unlocks yet')).toBeVisible();
  await captureScreen(page, 'log-empty');
  await simulator.attemptUnlock(lock, { method: 'key' });
  await expect(page.getByText(/^The log starts on/)).toBeVisible();
  await captureScreen(page, 'log-history-start');
});

test('an invited member joins', async ({ page, demo }) => {
  const ownerApi = await createApiClient(demo.users.Alex);
  const { code } = await ownerApi.post('/invites', { homeId: demo.homeId, role: 'member' });
  await openAppAs(page, await createAccount('Noor'));
  await pressButton(page, 'I have an invite code');
  await enterInviteCode(page, code);
  await expect(page.getByText(/^Welcome!/)).toBeVisible();
  await captureScreen(page, 'home-new-member');
  await openTab(page, 'Smart Lock');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'lock-new-member');
  await openAppAs(page, demo.users.Alex);
  await expect(page.getByText(/^Noor has joined/)).toBeVisible();
  await captureScreen(page, 'home-member-joined');
});
