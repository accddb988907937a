import { getDial, getHeading, holdDial, openAppAs, openTab, pressButton } from '../support/actions';
import { createApiClient, simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';

test.describe('as the owner', () => {
  test.beforeEach(async ({ page, demo }) => {
    await openAppAs(page, demo.users.Alex);
    await openTab(page, 'Smart Lock');
    await expect(getHeading(page, 'Locked')).toBeVisible();
  });

  test('acceptance 3: holding the dial unlocks the lock and logs a remote success', async ({
    page,
    demo,
  }) => {
    const lock = demo.devices['Front door'];

    await holdDial(page);

    await expect(getHeading(page, 'Unlocked')).toBeVisible();
    await expect(page.getByText('By you, just now')).toBeVisible();
    expect(await simulator.getDevice(lock)).toMatchObject({
      bolt: 'unlocked',
      commands: [{ type: 'unlock' }],
    });
    const api = await createApiClient(demo.users.Alex);
    const { items } = await api.get(`/devices/${lock.id}/events?limit=1`);
    expect(items).toMatchObject([{ method: 'remote', result: 'success', actorName: 'Alex' }]);
  });

  test('acceptance 4: an offline lock disables the dial and gets no command', async ({ page, demo }) => {
    const lock = demo.devices['Front door'];
    await simulator.updateDevice(lock, { online: false });
    await expect(getHeading(page, 'This lock is offline')).toBeVisible();

    await getDial(page).click({ force: true, delay: 1000 });

    await expect(getDial(page)).toBeDisabled();
    await simulator.updateDevice(lock, { online: true });
    await expect(getHeading(page, 'Locked')).toBeVisible();
    expect((await simulator.getDevice(lock)).commands).toEqual([]);
  });

  test('acceptance 6: a deadbolted lock refuses a tap and gets no command', async ({ page, demo }) => {
    const lock = demo.devices['Front door'];
    await simulator.updateDevice(lock, { mode: 'deadbolt' });
    await expect(getHeading(page, 'Deadbolt on')).toBeVisible();

    await getDial(page).click();

    await expect(page.getByRole('alert')).toContainText('Deadbolt on');
    expect((await simulator.getDevice(lock)).commands).toEqual([]);
  });

  test('releasing the dial early shows a hint and sends no command', async ({ page, demo }) => {
    await getDial(page).click({ delay: 100 });

    await expect(page.getByRole('alert')).toContainText('Hold to unlock');
    expect((await simulator.getDevice(demo.devices['Front door'])).commands).toEqual([]);
  });

  test('one tap locks an unlocked lock', async ({ page, demo }) => {
    const lock = demo.devices['Front door'];
    await simulator.updateDevice(lock, { bolt: 'unlocked' });
    await expect(getHeading(page, 'Unlocked')).toBeVisible();

    await getDial(page).click();

    await expect(getHeading(page, 'Locked')).toBeVisible();
    expect((await simulator.getDevice(lock)).commands).toEqual([{ type: 'lock' }]);
  });

  test('a second phone sees the unlock live', async ({ page, secondPage, demo }) => {
    await openAppAs(secondPage, demo.users.Maya);
    await expect(secondPage.getByText('All doors are locked')).toBeVisible();

    await holdDial(page);

    await expect(secondPage.getByText('Front door is unlocked')).toBeVisible();
    await expect(secondPage.getByText('Alex, just now')).toBeVisible();
  });

  test('a dropped reply shows "Lock did not respond"', async ({ page, demo }) => {
    await simulator.updateDevice(demo.devices['Front door'], { dropReplies: true });

    await holdDial(page);

    await expect(page.getByRole('alert')).toContainText('Lock did not respond');
    await expect(page.getByText('No response')).toBeVisible();
  });

  test('a command delayed by 11 s never opens the door', async ({ page, demo }) => {
    const lock = demo.devices['Front door'];
    await simulator.updateDevice(lock, { commandDelayMs: 11_000 });

    await holdDial(page);
    await expect(page.getByRole('alert')).toContainText('Lock did not respond');

    // This command reaches the lock after the moment at which the delayed unlock would have.
    await simulator.updateDevice(lock, { commandDelayMs: 2000 });
    await (await createApiClient(demo.users.Alex)).post(`/devices/${lock.id}/lock`);
    expect((await simulator.getDevice(lock)).commands).toEqual([{ type: 'lock' }]);
  });
});

test('acceptance 5: a member without a grant has no dial but can read the log', async ({ page, demo }) => {
  await openAppAs(page, demo.users.Maya);
  await openTab(page, 'Smart Lock');

  await page.getByRole('radio', { name: /Garden gate/ }).click();

  await expect(page.getByText('You don’t have access to this lock')).toBeVisible();
  await expect(getDial(page)).toHaveCount(0);
  await expect(page.getByText('Password · Gate code').first()).toBeVisible();
});

test('Lock Detail leads to the dial with its lock’s name in view', async ({ page, demo }) => {
  const api = await createApiClient(demo.users.Alex);
  await api.patch(`/devices/${demo.devices['Garden gate'].id}`, { name: 'Garden gate by the wooden shed' });
  await api.patch(`/devices/${demo.devices['Front door'].id}`, { name: 'Front door by the bicycle shed' });
  await openAppAs(page, demo.users.Alex);
  await pressButton(page, /^Garden gate/);

  await pressButton(page, 'Lock or unlock');

  await expect(page.getByRole('radio', { name: /^Garden gate/, checked: true })).toBeInViewport({ ratio: 1 });
});
