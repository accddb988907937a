import { NOW } from '@tests/support/factories';

import { formatTimeZone, searchTimeZones } from './timeZones';

test.each([
  ['são paulo', 'America/Sao_Paulo'],
  [' NEW YORK ', 'America/New_York'],
  ['oslo', 'Europe/Oslo'],
])('searching for "%s" finds %s', (query, expectedTimeZone) => {
  expect(searchTimeZones(query)[0]).toBe(expectedTimeZone);
});

test.each([
  ['Europe/Berlin', 'Berlin (GMT+1)'],
  ['America/St_Johns', 'St Johns (GMT-3:30)'],
])('%s is shown as %s', (timeZone, expectedText) => {
  expect(formatTimeZone(timeZone, Date.parse(NOW))).toBe(expectedText);
});
