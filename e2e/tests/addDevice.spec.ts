import { getHeading, openAppAs, pressButton } from '../support/actions';
import {
  createNewDevice,
  pickDevice,
  selectFindMethod,
  startAddingDevice,
  submitCode,
  submitWifi,
} from '../support/addDevice';
import { createAccount, createApiClient, simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page }) => {
  const user = await createAccount();
  await (await createApiClient(user)).post('/homes', { name: 'Flat', timeZone: 'Europe/Berlin' });
  await openAppAs(page, user);
});

test('acceptance 2: a lock added by its QR code appears under the new room Office', async ({ page }) => {
  const lock = await createNewDevice('lock');

  await startAddingDevice(page, 'lock');
  await pickDevice(page, lock);
  await submitWifi(page);
  await page.getByLabel('Device name').fill('Office door');
  await pressButton(page, 'Add Office');
  await expect(page.getByRole('radio', { name: 'Office' })).toBeChecked();
  await pressButton(page, 'Finish');
  await pressButton(page, 'Done');

  const office = page.getByRole('group', { name: 'Office' });
  await expect(
    office.getByRole('button', { name: 'Office door, Locked, Battery 100%, Online' }),
  ).toBeVisible();
});

test('Wi-Fi entries corrected after a wrong password reach the device byte for byte', async ({ page }) => {
  const lock = await createNewDevice('lock');
  const wifi = { wifiSsid: "Ana’s & Bo's 🏠 ", wifiPassword: '  open sesame ' };
  await startAddingDevice(page, 'lock');
  await pickDevice(page, lock);
  await submitWifi(page, wifi.wifiSsid, 'wrong-password');
  await expect(page.getByText('Wrong Wi-Fi password')).toBeVisible();

  await page.getByLabel('Wi-Fi password').fill(wifi.wifiPassword);
  await pressButton(page, 'Connect');

  await expect(getHeading(page, 'Name your lock')).toBeVisible();
  expect(await simulator.getDevice(lock)).toMatchObject(wifi);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('open sesame');
});

test('a switch found nearby is under Unassigned when the last step is closed', async ({ page }) => {
  const lightSwitch = await createNewDevice('switch');
  await startAddingDevice(page, 'switch');
  await selectFindMethod(page, 'Nearby');
  await pickDevice(page, lightSwitch);
  await submitCode(page, lightSwitch.printedCode);
  await pressButton(page, /^Skip/);
  await expect(getHeading(page, 'Name your switch')).toBeVisible();

  await pressButton(page, 'Close');

  await expect(page.getByRole('group', { name: 'Unassigned' }).getByRole('switch')).toBeEnabled();
});

test('a switch that was started as a lock is added without entering anything again', async ({ page }) => {
  const lightSwitch = await createNewDevice('switch');
  await startAddingDevice(page, 'lock');
  await pickDevice(page, lightSwitch);
  await submitWifi(page);

  await pressButton(page, 'Add as a switch');

  await expect(getHeading(page, 'Name your switch')).toBeVisible();
});

test.describe('with the dev menu', () => {
  test.use({ showsDevMenu: true });

  test('a typed code works when the camera and Bluetooth are denied', async ({ page }) => {
    const lock = await createNewDevice('lock');
    await pressButton(page, 'Simulator');
    await page.getByRole('checkbox', { name: 'Deny camera' }).click();
    await page.getByRole('checkbox', { name: 'Deny Bluetooth' }).click();
    await pressButton(page, 'Simulator');

    await startAddingDevice(page, 'lock');
    await pressButton(page, 'Search nearby');
    await submitCode(page, lock.printedCode);
    await submitWifi(page);

    await expect(getHeading(page, 'Name your lock')).toBeVisible();
  });
});
