import { getHeading, pressButton } from '../support/actions';
import { API_URL } from '../support/addresses';
import { createApiClient } from '../support/clients';
import { expect, test } from '../support/fixtures';
import {
  getHomeTime,
  getPreview,
  openSwitchAs,
  reopenSwitchOffline,
  selectCalendarDay,
  selectDateInNextMonth,
  selectDays,
  selectOption,
  typeTime,
} from '../support/timers';

async function listTimers(demo, switchName: string) {
  const api = await createApiClient(demo.users.Alex);
  return (await api.get(`/switches/${demo.devices[switchName].id}/timers`)).items;
}

function getHomeDate(): string {
  return getHomeTime().format('YYYY-MM-DD');
}

/** Returns the next three Mondays and Wednesdays at 07:00 in Berlin. */
function listExpectedRuns() {
  return Array.from({ length: 15 }, (_, dayCount) =>
    getHomeTime().add(dayCount, 'days').hour(7).startOf('hour'),
  )
    .filter((time) => [1, 3].includes(time.isoWeekday()) && time.isAfter())
    .slice(0, 3);
}

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('acceptance 8: a weekly timer previews Mondays and Wednesdays at 07:00 Berlin time', async ({
    page,
    demo,
  }) => {
    const initialDate = getHomeDate();
    await openSwitchAs(page, demo.users.Alex, 'Desk lamp');
    await expect(page.getByText('No timers yet')).toBeVisible();
    await pressButton(page, 'Add Timer');

    await selectOption(page, 'Turn on');
    await typeTime(page, '0700');
    await selectDays(page, 'Weekly', ['Monday', 'Wednesday']);

    await expect(getPreview(page)).toContainText('Next 3 runs · Berlin time');
    // The expected runs are computed on each attempt, since 07:00 can pass during the test.
    await expect(async () => {
      const patterns = listExpectedRuns().map((time) => time.format('ddd[.*] D MMMM[.*07:00]'));
      expect(await getPreview(page).textContent()).toMatch(new RegExp(patterns.join('')));
    }).toPass({ timeout: 5000 });

    await pressButton(page, 'Save timer');
    await expect(page.getByText('Mon, Wed · Berlin time')).toBeVisible();
    const timers = await listTimers(demo, 'Desk lamp');
    expect(timers).toMatchObject([
      { action: 'on', timeOfDay: '07:00', repeat: 'weekly', weekdays: [1, 3], timeZone: 'Europe/Berlin' },
    ]);
    // The two dates differ if midnight passes during the test.
    expect([initialDate, getHomeDate()]).toContain(timers[0].startDate);
  });
});

test('acceptance 9: an end date before the start date blocks saving', async ({ page, demo }) => {
  await openSwitchAs(page, demo.users.Alex, 'Desk lamp');
  await pressButton(page, 'Add Timer');
  await selectDateInNextMonth(page, 'Starts', 20);

  await pressButton(page, /^Ends/);
  await selectCalendarDay(page, 10);
  await expect(page.getByText('The end date can’t be before the start date')).toBeVisible();
  await pressButton(page, 'Save timer');

  await expect(page.getByText('The end date can’t be before the start date')).toHaveCount(2);
  await expect(getHeading(page, 'New Timer')).toBeVisible();
  expect(await listTimers(demo, 'Desk lamp')).toEqual([]);
});

test('an admin’s edit, pause and deletion appear on a member’s phone', async ({ page, secondPage, demo }) => {
  await openSwitchAs(secondPage, demo.users.Maya, 'Bedside lamp');
  await openSwitchAs(page, demo.users.Sam, 'Bedside lamp');

  await pressButton(page, /^Turn on at 06:45/);
  await typeTime(page, '9:30');
  await pressButton(page, 'Save timer');
  await expect(secondPage.getByText('09:30', { exact: true })).toBeVisible();

  await page.getByRole('switch', { name: /^Turn on at 09:30/ }).click();
  await expect(secondPage.getByText('Paused')).toBeVisible();

  await pressButton(page, /^Turn on at 09:30/);
  await pressButton(page, 'Delete timer');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No timers yet')).toBeVisible();
  await expect(secondPage.getByText('No timers yet')).toBeVisible();
});

test('saving a timer completes the timer guide', async ({ page, demo }) => {
  const api = await createApiClient(demo.users.Alex);
  await api.delete('/me/guides');
  await openSwitchAs(page, demo.users.Alex, 'Desk lamp');
  await expect(page.getByText(/^Tap Add Timer/)).toBeVisible();

  await pressButton(page, 'Add Timer');
  await pressButton(page, 'Save timer');

  await expect(page.getByText('1 of 30')).toBeVisible();
  await expect(page.getByText(/^Tap Add Timer/)).toBeHidden();
});

test('without the server, cached timers are read-only', async ({ page, demo }) => {
  await openSwitchAs(page, demo.users.Alex, 'Ceiling light');

  await reopenSwitchOffline(page, 'Ceiling light');

  await expect(page.getByRole('switch', { name: /^Turn off at 23:00/ })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Add Timer' })).toBeDisabled();
});

test('saving again after a lost reply creates one timer', async ({ page, demo }) => {
  await openSwitchAs(page, demo.users.Alex, 'Desk lamp');
  await pressButton(page, 'Add Timer');
  await page.route(`${API_URL}/switches/*/timers`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await pressButton(page, 'Save timer');
  await expect(page.getByRole('alert')).toBeVisible();
  const createdTimers = await listTimers(demo, 'Desk lamp');

  await pressButton(page, 'Save timer');

  await expect(page.getByText('1 of 30')).toBeVisible();
  expect(await listTimers(demo, 'Desk lamp')).toEqual(createdTimers);
});
