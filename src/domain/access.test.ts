import { NOW } from '@tests/support/factories';
import { createLocks, createMember } from '@tests/support/memberFactories';

import { formatAccessSummary } from './access';
import { computeWindowEnd } from './accessWindow';
import { computeMemberChanges } from './memberDraft';

const TIME_ZONE = 'Europe/Berlin';

test.each([
  [{ role: 'admin' }, 'All locks'],
  [{ grantedLockIds: [] }, 'No locks'],
  [{}, 'Front door'],
  [{ accessStart: NOW }, 'Front door'],
  [{ accessEnd: '2027-01-30T23:30:00Z' }, '1 lock · until 31 Jan'],
  [{ accessStart: '2027-01-08T19:00:00Z' }, '1 lock · from 20:00'],
  [{ accessEnd: NOW }, 'Access ended 17:46'],
])('the summary of %j is %p', (fields, expected) => {
  expect(formatAccessSummary(createMember(fields), createLocks(), TIME_ZONE, Date.parse(NOW))).toBe(expected);
});

test('a preset counts calendar days from a future start across a clock change', () => {
  const accessWindow = { accessStart: '2027-03-27T11:00:00Z', accessEnd: null };

  expect(computeWindowEnd(accessWindow, 1, TIME_ZONE, Date.parse(NOW))).toBe('2027-03-28T10:00:00.000Z');
});

test('a draft does not restore a grant that was removed meanwhile', () => {
  const draft = { grantsByLockId: { 'lock-2': true } };

  expect(computeMemberChanges(createMember({ grantedLockIds: [] }), draft, createLocks())).toEqual({
    grantedLockIds: ['lock-2'],
  });
});

test('a promotion omits the restrictions of the draft', () => {
  const draft = { role: 'admin', accessEnd: NOW, grantsByLockId: { 'lock-2': true } };

  expect(computeMemberChanges(createMember(), draft, createLocks())).toEqual({ role: 'admin' });
});
