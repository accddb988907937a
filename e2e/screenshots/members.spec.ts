import {
  getHeading,
  openAppAs,
  openTab,
  pressButton,
  restartAppOffline,
  waitForCachedQuery,
} from '../support/actions';
import { captureFrame, captureScreen } from '../support/capture';
import { createAccount, createApiClient, simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';
import {
  addActivePassword,
  addMember,
  enterInviteCode,
  openAccessAs,
  openMembersAs,
} from '../support/members';

const LONG_NAME = 'Maximiliane von Hohenberg-Lutz';
const DAY_MS = 24 * 60 * 60 * 1000;

async function addScheduledMember(demo) {
  return addMember(demo.homeId, demo.users.Alex, await createAccount(LONG_NAME), {
    grantedLockIds: [demo.devices['Front door'].id],
    accessStart: new Date(Date.now() + 3 * DAY_MS),
    accessEnd: new Date(Date.now() + 10 * DAY_MS),
  });
}

test('Members and invites', async ({ page, demo }) => {
  await addScheduledMember(demo);
  await addMember(demo.homeId, demo.users.Alex, await createAccount('Noor'));
  await (await createApiClient(demo.users.Sam)).post('/invites', { homeId: demo.homeId, role: 'admin' });
  await openMembersAs(page, demo.users.Alex);
  await expect(page.getByText('Invite from Sam')).toBeVisible();
  await captureScreen(page, 'members');

  await pressButton(page, /^[A-Z0-9]{6} Member/);
  await captureScreen(page, 'members-invite-pending');
  await pressButton(page, 'Cancel invite');
  await captureScreen(page, 'members-invite-cancel');
  await pressButton(page.getByRole('dialog', { name: 'Cancel this invite?' }), 'Cancel invite');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('alert')).toBeHidden();

  await pressButton(page, 'Invite someone');
  await captureScreen(page, 'members-invite-role');
  await pressButton(page, 'Create invite code');
  await expect(page.getByText(/Works once/)).toBeVisible();
  await captureScreen(page, 'members-invite-code');
});

test('member editor', async ({ page, demo }) => {
  await openMembersAs(page, demo.users.Alex);
  await pressButton(page, /^Maya/);
  await captureScreen(page, 'member-editor');
  await page.getByRole('radio', { name: '7 days' }).click();
  await pressButton(page, /^Ends/);
  await captureScreen(page, 'member-window-date');
  await page.getByRole('radio', { name: /^Time/ }).click();
  await captureScreen(page, 'member-window-time');
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: 'Remove from home' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'member-editor-changed');

  await page.getByRole('switch', { name: 'Front door' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText('Right thumb');
  await captureScreen(page, 'member-remove-grant');
});

test('transfer and revocation', async ({ page, demo }) => {
  await addActivePassword(demo.users.Sam, demo.devices['Garden gate'].id, {
    label: 'Gardener',
    password: '804213',
  });
  await simulator.updateDevice(demo.devices['Garden gate'], { online: false });
  await openMembersAs(page, demo.users.Alex);
  await pressButton(page, /^Sam/);
  await captureScreen(page, 'member-editor-admin');
  await pressButton(page, /^Make owner/);
  await captureScreen(page, 'member-transfer');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Remove from home');
  await expect(page.getByRole('checkbox', { name: /Gardener/ })).toBeChecked();
  await captureScreen(page, 'member-revoke');

  const adminApi = await createApiClient(demo.users.Sam);
  const { items } = await adminApi.get(`/homes/${demo.homeId}/members`);
  await adminApi.delete(`/memberships/${items.find(({ role }) => role === 'admin').id}`);
  await expect(getHeading(page, 'No longer a member')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'member-missing');
});

test('Members as a member', async ({ page, demo }) => {
  await openMembersAs(page, demo.users.Maya);
  await captureScreen(page, 'members-read-only');
  await pressButton(page, 'Leave home');
  await expect(page.getByRole('dialog')).toContainText('Right thumb');
  await captureScreen(page, 'members-leave');
  await openAccessAs(page, demo.users.Maya, 'Front door');
  await captureScreen(page, 'access-read-only');
});

test('Members while loading, failed, empty and offline', async ({ page }) => {
  const owner = await createAccount();
  await (await createApiClient(owner)).post('/homes', { name: 'Cabin', timeZone: 'Europe/Oslo' });
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route('**/members', (route) => failure.then(() => route.abort()));
  await openAppAs(page, owner);
  await openTab(page, 'Me');
  await pressButton(page, /^Members/);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureFrame(page, 'members-loading');

  failRequests();
  await expect(getHeading(page, 'This didn’t load')).toBeVisible();
  await captureScreen(page, 'members-error');

  await page.unroute('**/members');
  await pressButton(page, 'Try again');
  await expect(getHeading(page, 'Just you so far')).toBeVisible();
  await captureScreen(page, 'members-empty');

  await waitForCachedQuery(page, 'grantedLockIds');
  await restartAppOffline(page);
  await openTab(page, 'Me');
  await pressButton(page, /^Members/);
  await expect(page.getByText('Ana (you)')).toBeVisible();
  await captureScreen(page, 'members-offline');
});

test('Join Home', async ({ page }) => {
  await openAppAs(page, await createAccount());
  await expect(getHeading(page, 'Name your home')).toBeVisible();
  await captureScreen(page, 'join-entry');
  await pressButton(page, 'I have an invite code');
  await enterInviteCode(page, 'k7m');
  await captureScreen(page, 'join-home');
  await enterInviteCode(page, 'k7m-4q0');
  await expect(page.getByText(/No invite has this code/)).toBeVisible();
  await captureScreen(page, 'join-home-unknown');
});

test('Access', async ({ page, demo }) => {
  await addScheduledMember(demo);
  await addMember(demo.homeId, demo.users.Alex, await createAccount('Noor'));
  await openAccessAs(page, demo.users.Alex, 'Front door');
  await captureScreen(page, 'access');
  await simulator.updateDevice(demo.devices['Front door'], { online: false });
  await expect(page.getByText(/follows these times/)).toBeVisible();
  await captureScreen(page, 'access-lock-offline');
  await pressButton(page, new RegExp(`^When ${LONG_NAME}`));
  await captureScreen(page, 'access-window');
});

test('rights that change while a screen is open', async ({ page, demo }) => {
  const ownerApi = await createApiClient(demo.users.Alex);
  const [, admin, member] = (await ownerApi.get(`/homes/${demo.homeId}/members`)).items;
  await (await createApiClient(demo.users.Sam)).post('/homes', { name: 'Cabin', timeZone: 'Europe/Oslo' });
  await openMembersAs(page, demo.users.Sam);
  await pressButton(page, /^Maya/);

  await ownerApi.patch(`/memberships/${member.id}`, { role: 'admin' });
  await expect(getHeading(page, 'You can’t change this person')).toBeVisible();
  await captureScreen(page, 'member-forbidden');
  await pressButton(page, 'Go back');
  await ownerApi.delete(`/memberships/${admin.id}`);
  await expect(page.getByText('You no longer have access to Flat')).toBeVisible();
  await captureScreen(page, 'home-lost');

  await openAccessAs(page, demo.users.Alex, 'Front door');
  await captureScreen(page, 'access-no-members');
});
