import { createEvent } from '@tests/support/factories';

import { getChartRange, matchesFilters, selectRangeDate } from './logFilters';

test.each([
  [{ method: [] }, true],
  [{ method: ['card', 'remote'], actorUserId: ['user-1'] }, true],
  [{ method: ['remote'], result: ['denied'] }, false],
  [{ deviceId: 'lock-2' }, false],
  [{ actorUserId: ['user-2'] }, false],
  [{ startDate: '2027-01-09', endDate: '2027-01-09' }, true],
  [{ startDate: '2027-01-08', endDate: '2027-01-08' }, false],
])('filters %j give %s for a remote unlock at 00:30 home time', (filters, expected) => {
  expect(matchesFilters(createEvent({ at: '2027-01-08T23:30:00Z' }), filters, 'Europe/Berlin')).toBe(
    expected,
  );
});

test('tapping an earlier day extends the range backwards', () => {
  const range = selectRangeDate({ startDate: '2027-01-08', endDate: '2027-01-08' }, '2027-01-02');

  expect(range).toEqual({ startDate: '2027-01-02', endDate: '2027-01-08' });
});

test.each([
  ['2027-01-01', '2027-01-03', { startDate: '2027-01-01', endDate: '2027-01-03' }],
  ['2026-12-26', '2026-12-26', {}],
  ['2026-12-25', '2026-12-25', { startDate: '2026-12-12', endDate: '2026-12-25' }],
])('the chart of %s to %s has the range %j', (startDate, endDate, expectedRange) => {
  expect(getChartRange({ startDate, endDate }, '2027-01-08')).toEqual(expectedRange);
});
