import { getDial, getHeading, openAppAs, openTab, pressButton } from '../support/actions';
import { createAccount, createApiClient, simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';
import { addActivePassword, enterInviteCode, openAccessAs, openMembersAs } from '../support/members';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('acceptance 10: a revoked member loses access and their methods', async ({ page, secondPage, demo }) => {
  const lock = demo.devices['Front door'];
  const invitee = await createAccount('Ana');
  const password = '480215';
  const attemptUnlock = async () =>
    (await simulator.attemptUnlock(lock, { method: 'password', password })).result;
  const readCache = () => secondPage.evaluate(() => Object.values(localStorage).join());

  await openMembersAs(page, demo.users.Alex);
  await pressButton(page, 'Invite someone');
  await expect(page.getByText(/can read the unlock log/)).toBeVisible();
  await pressButton(page, 'Create invite code');
  await pressButton(page, 'Copy');
  await expect(page.getByText('Code copied')).toBeVisible();
  const code = await page.evaluate(() => navigator.clipboard.readText());

  await openAppAs(secondPage, invitee);
  await pressButton(secondPage, 'I have an invite code');
  await enterInviteCode(secondPage, code.toLowerCase());
  await openTab(secondPage, 'Smart Lock');
  await expect(secondPage.getByText('Latest activity')).toBeVisible();
  await expect(getDial(secondPage)).toBeHidden();

  await pressButton(page, 'Choose locks');
  await page.getByRole('switch', { name: 'Front door' }).click();
  await pressButton(page, 'Save');
  await expect(getDial(secondPage)).toBeEnabled();
  const getMethodStatus = await addActivePassword(demo.users.Alex, lock.id, {
    label: 'Guest password',
    holderUserId: invitee.id,
    password,
  });
  expect(await attemptUnlock()).toBe('success');
  expect(await readCache()).toContain('Front door');

  await pressButton(page, /^Ana/);
  await pressButton(page, 'Remove from home');
  await expect(page.getByRole('dialog')).toContainText('Guest password');
  await pressButton(page, 'Remove');

  await expect(getHeading(page, 'Members')).toBeVisible();
  await expect(page.getByText('3 people')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getHeading(secondPage, 'Name your home')).toBeVisible();
  await expect.poll(readCache).not.toContain('Front door');
  expect(await getMethodStatus()).toBe('deleted');
  await expect.poll(attemptUnlock).toBe('denied');
  await expect((await createApiClient(invitee)).post(`/devices/${lock.id}/unlock`)).rejects.toThrow(
    'returned 404',
  );
  expect((await simulator.getDevice(lock)).commands.map(({ type }) => type)).not.toContain('unlock');
});

test('changes on the Access screen reach the member at once', async ({ page, secondPage, demo }) => {
  await openAppAs(secondPage, demo.users.Maya);
  await openTab(secondPage, 'Smart Lock');
  await expect(getDial(secondPage)).toBeEnabled();
  await openAccessAs(page, demo.users.Sam, 'Front door');
  const toggle = page.getByRole('switch', { name: 'Maya can open Front door' });

  await toggle.click();
  await expect(page.getByRole('dialog')).toContainText('Right thumb');
  await pressButton(page, 'Remove');
  await expect(getDial(secondPage)).toBeHidden();

  await toggle.click();
  await expect(getDial(secondPage)).toBeEnabled();

  await pressButton(page, /^When Maya/);
  await pressButton(page, /^Starts/);
  await pressButton(page, 'Next month');
  await page.getByRole('checkbox', { name: / 15 / }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await expect(page.getByText(/^From 15 .+ 09:00$/)).toBeVisible();
  await expect(getDial(secondPage)).toBeHidden();
});

test('an owner can leave after transferring ownership', async ({ page, secondPage, demo }) => {
  await openMembersAs(secondPage, demo.users.Sam);
  await openMembersAs(page, demo.users.Alex);

  await pressButton(page, /^Sam/);
  await pressButton(page, /^Make owner/);
  await pressButton(page.getByRole('dialog'), 'Make owner');
  await expect(secondPage.getByRole('button', { name: /^Alex/ })).toContainText('Admin');
  await pressButton(page, 'Leave home');
  await pressButton(page, 'Leave');

  await expect(getHeading(page, 'Name your home')).toBeVisible();
  await expect(secondPage.getByText('2 people')).toBeVisible();
});

test('joining a second home selects it, and leaving returns to the first', async ({ page, demo }) => {
  const invitee = await createAccount();
  await (await createApiClient(invitee)).post('/homes', { name: 'Cabin', timeZone: 'Europe/Oslo' });
  const ownerApi = await createApiClient(demo.users.Alex);
  const { code } = await ownerApi.post('/invites', { homeId: demo.homeId, role: 'member' });
  await openAppAs(page, invitee);
  await openTab(page, 'Me');

  await pressButton(page, 'Join a home');
  await enterInviteCode(page, code);
  await expect(page.getByRole('button', { name: 'Flat, switch home' })).toBeVisible();

  await openTab(page, 'Me');
  await pressButton(page, /^Members/);
  await pressButton(page, 'Leave home');
  await pressButton(page, 'Leave');
  await expect(getHeading(page, 'Cabin')).toBeVisible();
});

test('the Access screen warns that an offline lock keeps its old times', async ({ page, demo }) => {
  await openAccessAs(page, demo.users.Alex, 'Front door');

  await simulator.updateDevice(demo.devices['Front door'], { online: false });

  await expect(page.getByText(/follows these times once it reconnects/)).toBeVisible();
});
