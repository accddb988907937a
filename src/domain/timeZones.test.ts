import { NOW } from '@tests/support/factories';

import { formatTimeZone } from './timeZones';

test.each([
  ['Europe/Berlin', 'Berlin (GMT+1)'],
  ['America/St_Johns', 'St Johns (GMT-3:30)'],
])('%s is shown as %s', (timeZone, expectedText) => {
  expect(formatTimeZone(timeZone, Date.parse(NOW))).toBe(expectedText);
});
