import { NOW } from '@tests/support/factories';
import { createTimer } from '@tests/support/timers';

import { formatActivePeriod, formatNextRun, formatRepeat } from './timerText';

test.each([
  [{ repeat: 'daily' }, 'Every day'],
  [{ repeat: 'weekly', weekdays: [1, 3] }, 'Mon, Wed'],
  [{ repeat: 'weekly', weekdays: [1, 2, 3, 4, 5] }, 'Monday to Friday'],
  [{ repeat: 'monthly', monthDays: [22] }, 'Monthly on the 22nd'],
  [{ repeat: 'monthly', monthDays: [1, 3, 11] }, 'Monthly on the 1st, 3rd and 11th'],
])('the repeat %j reads "%s"', (fields, expectedText) => {
  expect(formatRepeat(createTimer(fields))).toBe(expectedText);
});

test.each([
  [{}, undefined],
  [{ startDate: '2027-02-01' }, 'from 1 Feb'],
  [{ endDate: '2028-02-01' }, 'until 1 Feb 2028'],
  [{ startDate: '2027-02-01', endDate: '2027-02-14' }, '1 Feb to 14 Feb'],
])('the period %j reads "%s"', (fields, expectedText) => {
  expect(formatActivePeriod(createTimer(fields), '2027-01-08')).toBe(expectedText);
});

test.each([
  ['2027-01-09T06:00Z', 'Turns on at 07:00'],
  ['2027-01-11T06:00Z', 'Turns on at 07:00 on Monday'],
  ['2027-01-15T06:00Z', 'Turns on at 07:00 on 15 Jan'],
])('a run at %s reads "%s"', (at, expectedText) => {
  const run = { action: 'on', at: Date.parse(at) };

  expect(formatNextRun(run, 'Europe/Berlin', Date.parse(NOW), 'long')).toBe(expectedText);
});
