import { getHeading, openAppAs, pressButton } from '../support/actions';
import { simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';
import { getRoom, waitForSheetsToClose } from '../support/homes';

test.beforeEach(async ({ page, secondPage, demo }) => {
  await openAppAs(page, demo.users.Alex);
  await pressButton(page, /^Garden gate/);
  await openAppAs(secondPage, demo.users.Sam);
  await expect(getRoom(secondPage, 'Courtyard')).toBeVisible();
});

test('a renamed and moved lock changes live on a second phone', async ({ page, secondPage }) => {
  await pressButton(page, /^Name/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Office door');
  await pressButton(page, 'Save');
  await waitForSheetsToClose(page);
  await pressButton(page, /^Room/);
  await page.getByRole('radio', { name: 'Office' }).click();

  await expect(getRoom(secondPage, 'Office')).toContainText('Office door');
});

test('a removed lock leaves every phone and forgets its passwords', async ({ page, secondPage, demo }) => {
  const tryPassword = () =>
    simulator.attemptUnlock(demo.devices['Garden gate'], { method: 'password', password: '135790' });
  expect(await tryPassword()).toEqual({ result: 'success' });
  await pressButton(getRoom(secondPage, 'Courtyard'), /^Garden gate/);

  await pressButton(page, 'Remove lock');
  await pressButton(page, 'Remove');

  await waitForSheetsToClose(page);
  await expect(page.getByText('1 lock · 4 lights')).toBeVisible();
  await expect(getHeading(secondPage, 'This device is gone')).toBeVisible();
  await expect.poll(tryPassword).toEqual({ result: 'denied' });
});

test('removing a switch closes its screens', async ({ secondPage }) => {
  await pressButton(secondPage, /^Desk lamp/);
  await pressButton(secondPage, 'Switch settings');

  await pressButton(secondPage, 'Remove switch');
  await pressButton(secondPage, 'Remove');

  await waitForSheetsToClose(secondPage);
  await expect(secondPage.getByText('2 locks · 3 lights')).toBeVisible();
});
