import { getHeading, openAppAs, pressButton } from '../support/actions';
import { simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';
import { getLogRows } from '../support/log';
import { deleteMethod, fillMethodForm, openUnlockMethods } from '../support/methods';

const CLEANER_PASSWORD = '246810';

async function tryPassword(lock: { hardwareId: string }, password: string) {
  return (await simulator.attemptUnlock(lock, { method: 'password', password })).result;
}

test.beforeEach(async ({ page, demo }) => {
  await openAppAs(page, demo.users.Alex);
});

test('acceptance 7: adding the same password again is rejected', async ({ page, demo }) => {
  await openUnlockMethods(page, 'Garden gate');
  await fillMethodForm(page, 'Password', 'Gardener', '135790');

  await pressButton(page, 'Add password');

  await expect(page.getByRole('alert')).toContainText(/already/);
  const { credentials } = await simulator.getDevice(demo.devices['Garden gate']);
  expect(Object.keys(credentials)).toHaveLength(1);
});

test('a generated password opens the door', async ({ page, demo }) => {
  await openUnlockMethods(page);
  await fillMethodForm(page, 'Password', 'Dog walker');
  await pressButton(page, 'Make one up for me');
  const password = await page.getByLabel('Password', { exact: true }).inputValue();

  await pressButton(page, 'Add password');

  await expect(page.getByRole('dialog', { name: 'Password added' })).toContainText(password);
  expect(await tryPassword(demo.devices['Front door'], password)).toBe('success');
});

test('cancelling ends the enrollment at the lock', async ({ page, demo }) => {
  await openUnlockMethods(page);
  await fillMethodForm(page, 'Card', 'Red fob');
  await pressButton(page, 'Start at the lock');
  await expect(getHeading(page, 'Hold the card to the lock')).toBeVisible();

  await pressButton(page, 'Cancel');

  await expect
    .poll(() => simulator.getDevice(demo.devices['Front door']))
    .toMatchObject({ enrolling: false });
  await expect(page.getByLabel('Label')).toHaveValue('Red fob');
});

test('a password deleted while the lock is offline shows a warning until it is cleared', async ({
  page,
  demo,
}) => {
  const lock = demo.devices['Front door'];
  await simulator.updateDevice(lock, { online: false });
  await openUnlockMethods(page);

  await deleteMethod(page, 'Cleaner');
  await expect(page.getByText('Still works until the lock reconnects')).toBeVisible();
  await simulator.updateDevice(lock, { online: true });

  await expect(page.getByRole('button', { name: /^Cleaner/ })).toBeHidden();
  expect(await tryPassword(lock, CLEANER_PASSWORD)).toBe('denied');
});

test('the last use leads to its day in the log', async ({ page }) => {
  await openUnlockMethods(page);
  await pressButton(page, /^Blue fob/);

  await pressButton(page, /^Last used/);

  await expect(getLogRows(page).first()).toContainText('Card · Blue fob');
  await expect(page.getByRole('button', { name: /^Dates: / })).toBeVisible();
});

test.describe('with the dev menu', () => {
  test.use({ showsDevMenu: true });

  test('the prompts follow the touches until the fingerprint is added', async ({ page }) => {
    await openUnlockMethods(page);
    await fillMethodForm(page, 'Fingerprint', 'Left thumb');
    await pressButton(page, 'Start at the lock');

    for (const touchCount of [0, 1, 2, 3]) {
      await expect(page.getByText(`${touchCount} of 4 touches`)).toBeVisible();
      await pressButton(page, 'Scan at the lock');
    }
    await pressButton(page, 'Done');

    await expect(page.getByRole('button', { name: 'Left thumb Alex' })).toBeVisible();
  });
});
