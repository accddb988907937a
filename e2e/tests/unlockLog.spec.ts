import moment from 'moment-timezone';
import fs from 'node:fs/promises';

import { getHeading, openAppAs, pressButton, restartAppOffline } from '../support/actions';
import { createApiClient, simulator } from '../support/clients';
import { expect, test } from '../support/fixtures';
import {
  applyFilter,
  getLogRows,
  openLog,
  scrollLog,
  scrollLogUntilVisible,
  waitForCachedLog,
} from '../support/log';

// The demo history has no event with this method.
const MANUAL_UNLOCK = { method: 'manual' };

test.beforeEach(async ({ page, demo }) => {
  await openAppAs(page, demo.users.Maya);
  await openLog(page);
});

test('scrolling loads every page and ends at the start of the history', async ({ page }) => {
  await scrollLogUntilVisible(page, page.getByText(/The log starts on/));

  expect(await getLogRows(page).count()).toBeLessThan(50);
});

test('a failed page can be retried', async ({ page }) => {
  await page.route(/cursor=/, (route) => route.abort());
  await scrollLogUntilVisible(page, page.getByRole('button', { name: 'Try again' }));
  await page.unroute(/cursor=/);

  await pressButton(page, 'Try again');

  await scrollLogUntilVisible(page, page.getByText(/The log starts on/));
});

test('a row opens its event', async ({ page, demo }) => {
  await simulator.attemptUnlock(demo.devices['Front door'], MANUAL_UNLOCK);

  await pressButton(page, /Opened by hand/);

  await expect(page.getByRole('dialog', { name: 'Front door was unlocked' })).toContainText('Hallway');
});

test('live events respect the filters', async ({ page, demo }) => {
  await applyFilter(page, 'Method', 'Key or handle');
  await expect(getHeading(page, 'No matching events')).toBeVisible();

  await simulator.attemptUnlock(demo.devices['Front door'], { method: 'key' });
  await simulator.attemptUnlock(demo.devices['Garden gate'], MANUAL_UNLOCK);
  await simulator.attemptUnlock(demo.devices['Front door'], MANUAL_UNLOCK);

  await expect(page.getByText('1 unlock in 14 days')).toBeVisible();
  await expect(getLogRows(page)).toHaveText([/Opened by hand/]);
});

test('a new event does not move a scrolled list, and the pill leads to it', async ({ page, demo }) => {
  const readCenterRow = () =>
    page.evaluate(() => {
      const row = document.elementsFromPoint(180, 500).find((element) => element.textContent);
      return { text: row.textContent, top: Math.round(row.getBoundingClientRect().top) };
    });
  await scrollLog(page, 900);
  await expect(page.getByText(/Up to date/)).not.toBeInViewport();
  await expect.poll(async () => (await readCenterRow()).top).toBeGreaterThan(400);
  const initialRow = await readCenterRow();

  await simulator.attemptUnlock(demo.devices['Front door'], MANUAL_UNLOCK);

  await expect(page.getByRole('button', { name: 'New events' })).toBeVisible();
  await expect
    .poll(readCenterRow)
    .toEqual({ text: initialRow.text, top: expect.closeTo(initialRow.top, -1) });
  await pressButton(page, 'New events');
  await expect(page.getByRole('button', { name: /Opened by hand/ })).toBeInViewport();
});

test('a new day does not move a list that is at the top', async ({ page, demo }) => {
  const lock = demo.devices['Front door'];
  // A former member has no event today. The lock's buffer overflows, and no filter hides the gap.
  await applyFilter(page, 'Member', 'Jo Former member');
  await expect(getLogRows(page).first()).toContainText('Jo');
  await simulator.updateDevice(lock, { online: false });
  await simulator.attemptUnlock(lock, { ...MANUAL_UNLOCK, attemptCount: 512 });

  await simulator.updateDevice(lock, { online: true });

  await expect(page.getByText('12 events are missing')).toBeInViewport();
  await expect(page.getByText(/unlocks in 14 days/)).toBeInViewport({ ratio: 1 });
});

test('a former member can be filtered by', async ({ page }) => {
  await applyFilter(page, 'Member', 'Jo Former member');

  await expect(getLogRows(page).first()).toContainText('Jo');
  await expect(getLogRows(page).filter({ hasNotText: 'Jo' })).toHaveCount(0);
});

test('a removed lock keeps its history', async ({ page }) => {
  await pressButton(page, 'Lock: Front door');

  await page.getByRole('radio', { name: /Old back door/ }).click();

  await expect(page.getByText(/Old back door was removed on/)).toBeVisible();
  await expect(getLogRows(page).first()).toContainText('Opened with a key');
});

test('tapping a bar shows only that day', async ({ page, demo }) => {
  const api = await createApiClient(demo.users.Maya);
  const { days } = await api.get(
    `/homes/${demo.homeId}/events/summary?deviceId=${demo.devices['Front door'].id}`,
  );
  // Unlike "Yesterday", the name of this day does not change if midnight passes during the test.
  const { date, successCount, deniedCount } = days.at(-4);

  await page.getByRole('checkbox', { name: new RegExp(moment.utc(date).format(' D MMMM:')) }).click();

  await expect(
    page.getByRole('button', { name: `Dates: ${moment.utc(date).format('D MMM')}` }),
  ).toBeVisible();
  await expect(getLogRows(page)).toHaveCount(successCount + deniedCount);
});

test('the export holds exactly the matching events', async ({ page, demo }) => {
  await simulator.attemptUnlock(demo.devices['Front door'], { ...MANUAL_UNLOCK, attemptCount: 120 });
  await applyFilter(page, 'Method', 'Key or handle');
  await expect(page.getByText('120 unlocks')).toBeVisible();

  await pressButton(page, 'Export the log');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Export')]);

  const csv = await fs.readFile(await download.path(), 'utf8');
  expect(csv.trimEnd().split('\r\n')).toHaveLength(1 + 120);
});

test('the first page is readable offline', async ({ page }) => {
  await waitForCachedLog(page);

  await restartAppOffline(page);
  await openLog(page);

  await expect(page.getByText('Saved on this phone')).toBeVisible();
});
