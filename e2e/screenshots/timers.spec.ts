import { pressButton } from '../support/actions';
import { API_URL } from '../support/addresses';
import { captureFrame, captureScreen } from '../support/capture';
import { createApiClient, simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';
import {
  getHomeTime,
  getPreview,
  openSwitchAs,
  reopenSwitchOffline,
  selectCalendarDay,
  selectDateInNextMonth,
  selectDays,
  typeTime,
} from '../support/timers';

test('Switch Detail', async ({ page, demo }) => {
  await openSwitchAs(page, demo.users.Alex, 'Ceiling light');
  await expect(page.getByText('3 of 30')).toBeVisible();
  await captureScreen(page, 'switch-on');

  await pressButton(page, 'Back');
  await captureScreen(page, 'switch-cards');
  await pressButton(page, /^Bedside lamp/);
  await captureScreen(page, 'switch-off');
  await simulator.updateDevice(demo.devices['Bedside lamp'], { online: false });
  await expect(page.getByText(/^Check the switch’s power/)).toBeVisible();
  await captureScreen(page, 'switch-offline');

  await reopenSwitchOffline(page, 'Porch light');
  await expect(page.getByText(/Last updated/).last()).toBeVisible();
  await captureScreen(page, 'switch-app-offline');
});

test('Switch Detail of a member', async ({ page, demo }) => {
  await openSwitchAs(page, demo.users.Maya, 'Porch light');
  await expect(page.getByText('2 of 30')).toBeVisible();
  await captureScreen(page, 'switch-member');
});

test('timers that are loading or failed to load', async ({ page, demo }) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(`${API_URL}/homes/*/timers`, (route) => failure.then(() => route.abort()));
  await openSwitchAs(page, demo.users.Alex, 'Ceiling light');
  await captureFrame(page, 'switch-loading');

  failRequests();
  await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'switch-error');
});

test('no timers and the most timers', async ({ page, demo }) => {
  const { id } = demo.devices['Desk lamp'];
  const api = await createApiClient(demo.users.Alex);
  await api.delete('/me/guides');
  await openSwitchAs(page, demo.users.Alex, 'Desk lamp');
  await expect(page.getByText(/^Tap Add Timer/)).toBeVisible();
  await captureScreen(page, 'switch-empty');

  await api.patch(`/devices/${id}`, { name: 'Reading lamp by the bay window' });
  const fields = {
    repeat: 'monthly',
    monthDays: [1, 8, 15, 22, 29],
    startDate: getHomeTime().add(2, 'weeks').format('YYYY-MM-DD'),
    endDate: getHomeTime().add(1, 'year').format('YYYY-MM-DD'),
    timeZone: 'America/Argentina/Buenos_Aires',
  };
  for (let minute = 10; minute < 40; minute++) {
    const action = minute % 2 ? 'off' : 'on';
    await api.post(`/switches/${id}/timers`, { ...fields, action, timeOfDay: `20:${minute}` });
  }
  await page.getByRole('button', { name: /^Turn off at 20:39/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'switch-timer-limit');
});

test('new timer', async ({ page, demo }) => {
  await openSwitchAs(page, demo.users.Alex, 'Desk lamp');
  await pressButton(page, 'Add Timer');
  await captureScreen(page, 'timer-daily');
  await selectDays(page, 'Weekly', ['Monday', 'Wednesday']);
  await captureScreen(page, 'timer-weekly');
  await selectDays(page, 'Monthly', ['15th', '31st']);
  await getPreview(page).scrollIntoViewIfNeeded();
  await captureScreen(page, 'timer-monthly');
});

test('timer dates', async ({ page, demo }) => {
  await openSwitchAs(page, demo.users.Alex, 'Desk lamp');
  await pressButton(page, 'Add Timer');
  await selectDateInNextMonth(page, 'Starts', 12);
  await pressButton(page, /^Ends/);
  await selectCalendarDay(page, 24);
  await pressButton(page, /^Ends/);
  await captureScreen(page, 'timer-end-date');
  await selectCalendarDay(page, 5);
  await getPreview(page).scrollIntoViewIfNeeded();
  await captureScreen(page, 'timer-date-error');
});

test.describe('on a 12-hour phone', () => {
  test.use({ locale: 'en-US' });

  test('existing timer', async ({ page, demo }) => {
    await openSwitchAs(page, demo.users.Alex, 'Bedside lamp');
    await pressButton(page, /^Turn on at/);
    await typeTime(page, '19');
    await captureScreen(page, 'timer-edit-12-hour');
    await pressButton(page, 'Delete timer');
    await captureScreen(page, 'timer-delete');
  });
});

test('a timer with an invalid time, and one that is being saved', async ({ page, demo }) => {
  await page.route(`${API_URL}/switches/*/timers`, () => {});
  await openSwitchAs(page, demo.users.Alex, 'Desk lamp');
  await pressButton(page, 'Add Timer');
  await typeTime(page, '25');
  await captureScreen(page, 'timer-time-error');

  await pressButton(page, 'Save timer');
  await typeTime(page, '0730');
  await pressButton(page, 'Save timer');
  await pressButton(page, 'Close');
  await expect(page.getByText(/^Still saving/)).toBeVisible();
  await captureScreen(page, 'timer-saving');
});
