import { getHeading, openAppAs, pressButton, restartAppOffline } from '../support/actions';
import { captureScreen } from '../support/capture';
import { simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';
import {
  applyFilter,
  getLogRows,
  openLog,
  scrollLog,
  scrollLogUntilVisible,
  selectLastChartDay,
  waitForCachedLog,
} from '../support/log';

test.beforeEach(async ({ page, demo }) => {
  await openAppAs(page, demo.users.Alex);
  await openLog(page);
});

test('log, event and export', async ({ page, demo }) => {
  await captureScreen(page, 'log');
  await getLogRows(page).filter({ hasText: 'Right thumb' }).first().click();
  await captureScreen(page, 'log-event');
  await pressButton(page, 'Show Maya’s activity');
  await pressButton(page, 'Export the log');
  await captureScreen(page, 'log-export');
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();

  await scrollLogUntilVisible(page, page.getByText('That’s every event that matches.'));
  await simulator.attemptUnlock(demo.devices['Front door'], { method: 'fingerprint', slot: 1 });
  await expect(page.getByText('New events')).toBeVisible();
  await captureScreen(page, 'log-end-and-new-events');
});

test('a day of the chart', async ({ page }) => {
  await selectLastChartDay(page);
  await pressButton(page, 'Previous day');
  await expect(getHeading(page, 'Yesterday').first()).toBeVisible();
  await captureScreen(page, 'log-day');
});

test('log filters', async ({ page }) => {
  await pressButton(page, 'Lock: Front door');
  await captureScreen(page, 'log-filter-lock');
  await page.getByRole('radio', { name: 'All locks' }).click();
  await pressButton(page, 'Dates');
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, /^Dates/);
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, 'log-filter-dates');
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'log-all-locks');
  await pressButton(page, 'Member');
  await captureScreen(page, 'log-filter-member');
  await pressButton(page, 'Done');
  await applyFilter(page, 'Method', 'Other');
  await expect(getHeading(page, 'No matching events')).toBeVisible();
  await captureScreen(page, 'log-no-matches');
});

test('log with a gap', async ({ page, demo }) => {
  const lock = demo.devices['Front door'];
  await simulator.updateDevice(lock, { online: false });
  await simulator.attemptUnlock(lock, { method: 'inside', attemptCount: 512 });
  await applyFilter(page, 'Result', 'Denied');
  await captureScreen(page, 'log-lock-offline');

  await simulator.updateDevice(lock, { online: true });
  await expect(page.getByText('12 events are missing')).toBeVisible();
  await captureScreen(page, 'log-gap');
});

test('log offline', async ({ page }) => {
  await waitForCachedLog(page);
  await restartAppOffline(page);
  await openLog(page);
  await captureScreen(page, 'log-offline');
  await scrollLog(page, 3000);
  await scrollLogUntilVisible(page, page.getByRole('button', { name: 'Try again' }));
  await captureScreen(page, 'log-failed-page');
});
