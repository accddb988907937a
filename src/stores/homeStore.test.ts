import { createHome, createLock } from '@tests/support/factories';

import { applyDeviceState, beginSnapshot, clearHomes, removeHome, useHomeStore } from './homeStore';

const createSnapshot = (lockFields = {}) => ({
  homes: [createHome()],
  rooms: [],
  devices: [createLock(lockFields)],
});
const getLock = () => useHomeStore.getState().devicesById['lock-1'];

beforeEach(clearHomes);

test('a slow snapshot does not overwrite a newer message', () => {
  beginSnapshot()(createSnapshot());
  const commitSnapshot = beginSnapshot();
  applyDeviceState('lock-1', createLock({ bolt: 'unlocked', stateVersion: 2 }));

  commitSnapshot(createSnapshot({ name: 'Renamed' }));

  expect(getLock()).toMatchObject({ name: 'Renamed', lockState: { bolt: 'unlocked' } });
});

test('a message that precedes the first snapshot is kept', () => {
  const commitSnapshot = beginSnapshot();
  applyDeviceState('lock-1', createLock({ bolt: 'unlocked', stateVersion: 2 }));

  commitSnapshot(createSnapshot());

  expect(getLock().lockState.bolt).toBe('unlocked');
});

test('a message about a new device outlasts an older snapshot that lacks the device', () => {
  const commitOlderSnapshot = beginSnapshot();
  const commitNewerSnapshot = beginSnapshot();
  applyDeviceState('lock-1', createLock({ bolt: 'unlocked', stateVersion: 2 }));

  commitOlderSnapshot({ ...createSnapshot(), devices: [] });
  commitNewerSnapshot(createSnapshot());

  expect(getLock().lockState.bolt).toBe('unlocked');
});

test('a snapshot from a restored server replaces a cached state with a higher version', () => {
  beginSnapshot()(createSnapshot({ stateVersion: 90 }));

  beginSnapshot()(createSnapshot({ bolt: 'unlocked', stateVersion: 5 }));

  expect(getLock().lockState.bolt).toBe('unlocked');
});

test('an unchanged device keeps its identity across snapshots', () => {
  beginSnapshot()(createSnapshot());
  const initialLock = getLock();

  beginSnapshot()(createSnapshot());

  expect(getLock()).toBe(initialLock);
});

test.each([
  ['a revocation', () => removeHome('home-1')],
  ['a sign-out', clearHomes],
])('a snapshot that started before %s does not bring the home back', (_, dropHome) => {
  const commitSnapshot = beginSnapshot();
  dropHome();

  commitSnapshot(createSnapshot());

  expect(useHomeStore.getState().homes).toEqual([]);
});
