import { createLock, createSwitch } from '@tests/support/factories';

import { summarizeHome } from './homeSummary';

test.each([
  [{}, 'All doors are locked'],
  [{ bolt: 'unlocked' }, 'Gate is unlocked'],
  [{ jammed: true }, 'Gate is jammed'],
  [{ online: false }, 'Gate is offline'],
  [{ bolt: null }, 'Check Gate'],
])('a second lock with %j gives "%s"', (fields, expectedTitle) => {
  expect(summarizeHome([createLock(), createLock({ name: 'Gate', ...fields })]).title).toBe(expectedTitle);
});

test('counts the other locks that need attention', () => {
  const locks = [createLock({ bolt: 'unlocked' }), createLock({ online: false })];

  expect(summarizeHome(locks).detail).toBe('1 more lock to check');
});

test('does not call an offline light off', () => {
  expect(summarizeHome([createSwitch({ online: false })]).title).toBe('1 light offline');
});

test.each([
  [{}, { power: true }, 'lit'],
  [{}, { power: true, online: false }, 'unlit'],
  [{ jammed: true }, { power: true }, 'lockProblem'],
])('a lock with %j and a switch with %j have the status %s', (lockFields, switchFields, expectedStatus) => {
  expect(summarizeHome([createLock(lockFields), createSwitch(switchFields)]).status).toBe(expectedStatus);
});
