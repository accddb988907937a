import vectors from '@tests/fixtures/timer-vectors.json';
import { NOW } from '@tests/support/factories';
import { createTimer } from '@tests/support/timers';

import { computeNextRuns, findNextSwitchRun } from './timerRuns';

const now = Date.parse(NOW);

test.each(vectors)('vector: $name', ({ timer, after, expectedRuns }) => {
  expect(computeNextRuns(timer, Date.parse(after), 3)).toEqual(expectedRuns.map(Date.parse));
});

test('a weekly timer without weekdays has no runs', () => {
  expect(computeNextRuns(createTimer({ repeat: 'weekly' }), now, 3)).toEqual([]);
});

test('the next run of a switch ignores disabled and ended timers', () => {
  const timers = [
    createTimer({ timeOfDay: '18:00', enabled: false }),
    createTimer({ timeOfDay: '19:00', endDate: '2027-01-07' }),
    createTimer({ timeOfDay: '07:00' }),
    createTimer({ timeOfDay: '20:00' }),
  ];

  expect(findNextSwitchRun(timers, now).at).toBe(Date.parse('2027-01-08T19:00Z'));
});

test('off wins a tie', () => {
  const timers = [createTimer({ action: 'on' }), createTimer({ action: 'off' })];

  expect(findNextSwitchRun(timers, now).action).toBe('off');
});

test('a reported run is not the next one, even if the clock is behind', () => {
  const timer = createTimer({ timeOfDay: '17:47', lastRunAt: '2027-01-08T16:47:00Z' });

  expect(findNextSwitchRun([timer], now).at).toBe(Date.parse('2027-01-09T16:47Z'));
});
