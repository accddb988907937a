import { getDial, openAppAs, openTab, pressButton, restartAppOffline } from '../support/actions';
import { simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';
import { setFontScale } from '../support/fontScale';

test.beforeEach(async ({ page, demo }) => {
  await openAppAs(page, demo.users.Alex);
  await expect(page.getByText('All doors are locked')).toBeVisible();
});

test('the toggle on a card switches the light', async ({ page, demo }) => {
  await page.getByRole('switch', { name: 'Porch light' }).click();

  await expect(page.getByText('3 lights on')).toBeVisible();
  expect((await simulator.getDevice(demo.devices['Porch light'])).power).toBe(true);
});

test('the wall switch updates Switch Detail', async ({ page, demo }) => {
  await pressButton(page, /^Ceiling light/);

  await simulator.updateDevice(demo.devices['Ceiling light'], { power: false });

  await expect(page.getByRole('button', { name: 'Turn on Ceiling light' })).toBeVisible();
});

test('a cold start without the server shows the cache read-only', async ({ page }) => {
  await restartAppOffline(page);

  await expect(page.getByText(/Last updated/)).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Porch light' })).toBeDisabled();
  await openTab(page, 'Smart Lock');
  await expect(getDial(page)).toBeDisabled();
});

test('the app catches up when the server returns', async ({ page, demo }) => {
  const restoreConnection = await restartAppOffline(page);
  await expect(page.getByText(/Last updated/)).toBeVisible();
  await simulator.updateDevice(demo.devices['Porch light'], { power: true });

  restoreConnection();

  await expect(page.getByText('3 lights on')).toBeVisible();
  await expect(page.getByText(/Last updated/)).toBeHidden();
});

test('with large text no Wi-Fi icon is alone on its line', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 1600 });
  await setFontScale(page, 2);
  await page.reload();
  const cards = page.getByRole('button').filter({ has: page.getByTestId('wifi-icon') });
  await expect(cards.filter({ hasText: '·' }).first()).toBeVisible();

  for (const card of await cards.all()) {
    const iconBox = await card.getByTestId('wifi-icon').boundingBox();
    const textBox = await card.getByText(/\w/).last().boundingBox();
    expect(iconBox.y + iconBox.height / 2).toBeLessThan(textBox.y + textBox.height);
  }
});
