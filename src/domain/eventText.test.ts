import { createEvent } from '@tests/support/factories';

import { formatEventDetail, formatEventTitle } from './eventText';

const ANONYMOUS = { actorUserId: null, actorName: null };

test.each([
  ['Alex', 'Fingerprint · Right thumb', { method: 'fingerprint', methodLabel: 'Right thumb' }],
  ['Alex', 'Remote unlock · Deadbolt was on', { result: 'denied', reason: 'deadbolt' }],
  [
    'Cleaner',
    'Password · synced 19:00',
    { ...ANONYMOUS, method: 'password', methodLabel: 'Cleaner', receivedAt: '2027-01-08T18:00:00Z' },
  ],
  [
    'Wrong password',
    'Keypad',
    { ...ANONYMOUS, method: 'password', result: 'denied', reason: 'invalid_credential' },
  ],
  ['Opened from inside', 'Inside handle', { ...ANONYMOUS, method: 'inside' }],
])('a row reads "%s" and "%s"', (expectedTitle, expectedDetail, fields) => {
  const event = createEvent(fields);

  expect([formatEventTitle(event), formatEventDetail(event, 'Europe/Berlin', false)]).toEqual([
    expectedTitle,
    expectedDetail,
  ]);
});
