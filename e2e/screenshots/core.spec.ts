import {
  getDial,
  getHeading,
  holdDial,
  openAppAs,
  openTab,
  pressButton,
  requestSignInCode,
  restartAppOffline,
  startHoldingDial,
} from '../support/actions';
import { API_URL } from '../support/addresses';
import { captureFrame, captureScreen } from '../support/capture';
import { createUniqueEmail, simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';

test('sign-in and first home', async ({ page }) => {
  const email = createUniqueEmail();
  await page.goto('/');
  await expect(getHeading(page, 'Porchlight')).toBeVisible();
  await captureScreen(page, 'auth-sign-in');

  await requestSignInCode(page, email);
  const code = await simulator.getSignInCode(email);
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.fill(code.slice(0, 3));
  await captureScreen(page, 'auth-code');
  await codeField.fill(code === '123456' ? '654321' : '123456');
  await expect(page.getByText('That code is not right')).toBeVisible();
  await captureScreen(page, 'auth-code-wrong');

  await codeField.fill(code);
  await page.getByLabel('Your name').fill('Ana');
  await captureScreen(page, 'auth-name');
  await pressButton(page, 'Continue');
  await page.getByLabel('Home name').fill('Flat');
  await captureScreen(page, 'create-home');
  await pressButton(page, /Time zone/);
  await page.getByLabel('Search for a city').fill('san');
  await captureScreen(page, 'create-home-time-zone');
});

test('Home tab', async ({ page, demo }) => {
  await openAppAs(page, demo.users.Alex);
  await expect(page.getByText('All doors are locked')).toBeVisible();
  await captureScreen(page, 'home');

  await simulator.updateDevice(demo.devices['Porch light'], { online: false });
  await simulator.updateDevice(demo.devices['Garden gate'], { battery: 15 });
  await simulator.attemptUnlock(demo.devices['Garden gate'], { method: 'password', password: '135790' });
  await expect(page.getByText('Sam, just now')).toBeVisible();
  await captureScreen(page, 'home-unlocked');

  await pressButton(page, /switch home/);
  await captureScreen(page, 'home-switcher');

  await restartAppOffline(page);
  await expect(page.getByText(/Last updated/)).toBeVisible();
  await captureScreen(page, 'home-offline');
  await openTab(page, 'Smart Lock');
  await captureScreen(page, 'lock-app-offline');
});

test('Smart Lock tab', async ({ page, demo }) => {
  const lock = demo.devices['Front door'];
  await openAppAs(page, demo.users.Alex);
  await openTab(page, 'Smart Lock');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'lock-locked');

  await startHoldingDial(page);
  await captureFrame(page, 'lock-holding');
  await expect(page.getByText('By you, just now')).toBeVisible();
  await page.mouse.up();
  await captureScreen(page, 'lock-unlocked');

  await simulator.updateDevice(lock, { bolt: 'locked', mode: 'deadbolt' });
  await expect(getHeading(page, 'Deadbolt on')).toBeVisible();
  await captureScreen(page, 'lock-deadbolt');
  await simulator.updateDevice(lock, { bolt: null, mode: 'normal', jammed: true });
  await expect(getHeading(page, 'The lock is jammed')).toBeVisible();
  await captureScreen(page, 'lock-jammed');
  await simulator.updateDevice(lock, { bolt: 'locked', jammed: false });
  await simulator.updateDevice(lock, { online: false });
  await expect(getDial(page)).toBeDisabled();
  await captureScreen(page, 'lock-offline');

  await simulator.updateDevice(lock, { online: true, commandDelayMs: 11_000 });
  await holdDial(page);
  await captureFrame(page, 'lock-unlocking');
  await expect(page.getByText('Lock did not respond')).toBeVisible();
  await captureScreen(page, 'lock-no-response');
});

test('lock without access', async ({ page, demo }) => {
  await openAppAs(page, demo.users.Maya);
  await openTab(page, 'Smart Lock');
  await page.getByRole('radio', { name: /Garden gate/ }).click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'lock-no-access');
});

test('Lock Detail', async ({ page, demo }) => {
  await openAppAs(page, demo.users.Alex);
  await pressButton(page, /^Front door/);
  await captureScreen(page, 'lock-detail');
  await simulator.updateDevice(demo.devices['Front door'], { online: false });
  await expect(page.getByText('Last seen just now')).toBeVisible();
  await captureScreen(page, 'lock-detail-offline');
});

test('error boundary', async ({ page, demo }) => {
  // Rendering a null event throws a TypeError.
  await page.route(`${API_URL}/devices/*/events*`, (route) => route.fulfill({ json: { items: [null] } }));
  await openAppAs(page, demo.users.Alex);
  await openTab(page, 'Smart Lock');
  await expect(getHeading(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'error-boundary');
});
