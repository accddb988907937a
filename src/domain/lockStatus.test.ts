import { createEvent, createLock } from '@tests/support/factories';

import { findOpeningEvent, getBatteryTone, getLockStatus, LOCK_APPEARANCES } from './lockStatus';

test.each([
  [{}, 'green'],
  [{ bolt: 'unlocked' }, 'orange'],
  [{ mode: 'deadbolt' }, 'red'],
  [{ jammed: true }, 'red'],
  [{ bolt: null }, 'neutral'],
  [{ online: false }, 'neutral'],
])('a lock with %j is %s', (fields, expectedTone) => {
  expect(LOCK_APPEARANCES[getLockStatus(createLock(fields))].tone).toBe(expectedTone);
});

test.each([
  [19, 'red'],
  [20, 'amber'],
  [50, 'amber'],
  [51, 'green'],
  [null, 'neutral'],
])('battery %s is %s', (battery, expectedTone) => {
  expect(getBatteryTone(battery)).toBe(expectedTone);
});

test('an earlier unlock is not credited with the current opening', () => {
  const earlierEvent = createEvent({ at: '2027-01-08T16:45:00Z' });

  expect(findOpeningEvent(createLock({ bolt: 'unlocked' }), [earlierEvent])).toBeUndefined();
});
