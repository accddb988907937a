// matter.js implements a lock's Matter side. This adds its keypad, its sensors and the vendor's app.

/* eslint import/no-unresolved: [error, { ignore: ["^@matter/"] }] -- only test:matter installs them */
import { Bytes, Endpoint, Supervision } from '@matter/main';
import { DoorLockServer, LockAuth } from '@matter/main/behaviors/door-lock';
import { PowerSourceServer } from '@matter/main/behaviors/power-source';
import { DoorLock } from '@matter/main/clusters/door-lock';
import { PowerSource } from '@matter/main/clusters/power-source';
import { DoorLockDevice } from '@matter/main/devices/door-lock';
import { setTimeout } from 'node:timers/promises';

const { CredentialType, DataOperationType, OperationError, OperationSource, UserStatus } = DoorLock;

const METHODS = {
  password: { credentialType: CredentialType.Pin, operationSource: OperationSource.Keypad },
  card: { credentialType: CredentialType.Rfid, operationSource: OperationSource.Rfid },
  fingerprint: { credentialType: CredentialType.Fingerprint, operationSource: OperationSource.Biometric },
};
const ANONYMOUS_UNLOCK = {
  lockOperationType: DoorLock.LockOperationType.Unlock,
  userIndex: null,
  fabricIndex: null,
  sourceNode: null,
  credentials: null,
};
const VENDOR_FABRIC_INDEX = 200;
// The default of every Matter Server, including the gateway's.
const VENDOR_NODE_ID = 112233n;
const VENDOR_SOURCE = {
  operationSource: OperationSource.Remote,
  fabricIndex: VENDOR_FABRIC_INDEX,
  sourceNode: VENDOR_NODE_ID,
};

let unlockCommandCount = 0;
// Some locks answer a command only after the motor has finished.
let motorDelayMs = 0;

class VirtualLockServer extends DoorLockServer.with(
  'PinCredential',
  'RfidCredential',
  'FingerCredentials',
  'CredentialOverTheAirAccess',
  'User',
) {
  initialize() {
    unlockCommandCount = 0;
    motorDelayMs = 0;
    return super.initialize();
  }

  async unlockDoor(request) {
    unlockCommandCount += 1;
    await setTimeout(motorDelayMs);
    return super.unlockDoor(request);
  }

  setCredential(request) {
    const response = super.setCredential(request);
    // matter.js 0.18.2 rejects its own Duplicate and Occupied statuses.
    Supervision(response, 'status').validate = false;
    return response;
  }
}

export function createLockEndpoint() {
  return new Endpoint(DoorLockDevice.with(VirtualLockServer, PowerSourceServer.with('Battery')), {
    id: 'lock',
    // Not 1, which a driver might assume.
    number: 3,
    doorLock: {
      lockState: DoorLock.LockState.Locked,
      lockType: DoorLock.LockType.DeadBolt,
      actuatorEnabled: true,
      operatingMode: DoorLock.OperatingMode.Normal,
      // A set bit means unsupported.
      supportedOperatingModes: { vacation: true, alwaysSet: 2047 },
      numberOfTotalUsersSupported: 10,
      numberOfPinUsersSupported: 15,
      numberOfRfidUsersSupported: 10,
      numberOfCredentialsSupportedPerUser: 5,
      credentialRulesSupport: { single: true },
      minPinCodeLength: 4,
      maxPinCodeLength: 8,
      minRfidCodeLength: 4,
      maxRfidCodeLength: 20,
      wrongCodeEntryLimit: 5,
      userCodeTemporaryDisableTime: 10,
      requirePinForRemoteOperation: false,
    },
    powerSource: {
      status: PowerSource.PowerSourceStatus.Active,
      order: 0,
      description: 'Battery',
      batPercentRemaining: 180,
      batChargeLevel: PowerSource.BatChargeLevel.Ok,
      batReplacementNeeded: false,
      batReplaceability: PowerSource.BatReplaceability.UserReplaceable,
    },
  });
}

export function createLockOperations(endpoint) {
  const bindToLock = (operation) => (argument) =>
    endpoint.act(async (agent) => {
      await agent.context.transaction.addResources(agent.doorLock);
      await agent.context.transaction.begin();
      return operation(agent.doorLock, argument);
    });
  return {
    getUnlockCommandCount: () => unlockCommandCount,
    setMotorDelay: (delayMs) => {
      motorDelayMs = delayMs;
    },
    getUserCount: () => endpoint.state.doorLock.users.length,
    isUserDisabled: bindToLock(
      (lock, userIndex) => lock.auth.findUser(userIndex).userStatus === UserStatus.OccupiedDisabled,
    ),
    isLocked: () => endpoint.state.doorLock.lockState === DoorLock.LockState.Locked,
    attemptUnlock: bindToLock(attemptUnlock),
    unlockManually: bindToLock((lock) => unlockBolt(lock, { operationSource: OperationSource.Manual })),
    unlockFromVendorApp: bindToLock((lock) => unlockBolt(lock, VENDOR_SOURCE)),
    addVendorCredential: bindToLock(addVendorCredential),
    clearUserFromVendorApp: bindToLock(clearUserFromVendorApp),
    enableUserFromVendorApp: bindToLock(enableUserFromVendorApp),
    raiseJamAlarm: bindToLock((lock) => {
      lock.events.doorLockAlarm.emit({ alarmCode: DoorLock.AlarmCode.LockJammed }, lock.context);
    }),
  };
}

function unlockBolt(lock, eventFields) {
  lock.state.lockState = DoorLock.LockState.Unlocked;
  lock.events.lockOperation.emit({ ...ANONYMOUS_UNLOCK, ...eventFields }, lock.context);
  return 'success';
}

function denyUnlock(lock, eventFields) {
  lock.events.lockOperationError.emit({ ...ANONYMOUS_UNLOCK, ...eventFields }, lock.context);
  return 'denied';
}

function attemptUnlock(lock, { kind, secret }) {
  const { auth } = lock;
  const { credentialType, operationSource } = METHODS[kind];
  const credential = auth.credentials.find(
    (candidate) =>
      candidate.credentialType === credentialType &&
      Bytes.areEqual(auth.decrypt(candidate.credentialData), Bytes.fromString(secret)),
  );
  if (!credential) {
    return denyUnlock(lock, { operationSource, operationError: OperationError.InvalidCredential });
  }
  const { credentialIndex } = credential;
  const userIndex = auth.findUserIndexForCredential(credentialType, credentialIndex);
  const eventFields = { operationSource, userIndex, credentials: [{ credentialType, credentialIndex }] };
  return auth.findUser(userIndex).userStatus === UserStatus.OccupiedDisabled
    ? denyUnlock(lock, { ...eventFields, operationError: OperationError.DisabledUserDenied })
    : unlockBolt(lock, eventFields);
}

/** Takes the lowest free credential index, and without `userIndex` the lowest free user index. */
function addVendorCredential(lock, { kind, secret, userIndex = addVendorUser(lock) }) {
  const { auth } = lock;
  const { credentialType } = METHODS[kind];
  const capacity = lock.state.numberOfTotalUsersSupported;
  const credentialIndex = auth.findNextAvailableCredentialIndex(credentialType, 0, capacity);
  auth.addCredential(credentialType, credentialIndex, Bytes.fromString(secret), VENDOR_FABRIC_INDEX);
  const user = auth.findUser(userIndex);
  const credentials = [...user.credentials, { credentialType, credentialIndex }];
  auth.replaceUser(userIndex, { ...user, credentials });
  const lockDataType = LockAuth.credentialTypeToLockDataType(credentialType);
  emitUserChange(lock, DataOperationType.Add, userIndex, { lockDataType, dataIndex: credentialIndex });
}

function addVendorUser(lock) {
  const userIndex = lock.auth.findAvailableUserIndex(lock.state.numberOfTotalUsersSupported);
  lock.auth.addUser({
    ...new LockAuth.User(),
    userIndex,
    userStatus: UserStatus.OccupiedEnabled,
    creatorFabricIndex: VENDOR_FABRIC_INDEX,
    lastModifiedFabricIndex: VENDOR_FABRIC_INDEX,
  });
  emitUserChange(lock, DataOperationType.Add, userIndex);
  return userIndex;
}

function clearUserFromVendorApp(lock, userIndex) {
  const { auth } = lock;
  for (const { credentialType, credentialIndex } of auth.findUser(userIndex).credentials) {
    auth.removeCredential(credentialType, credentialIndex);
  }
  auth.removeUser(userIndex);
  emitUserChange(lock, DataOperationType.Clear, userIndex);
}

function enableUserFromVendorApp(lock, userIndex) {
  const { auth } = lock;
  auth.replaceUser(userIndex, { ...auth.findUser(userIndex), userStatus: UserStatus.OccupiedEnabled });
  emitUserChange(lock, DataOperationType.Modify, userIndex);
}

function emitUserChange(lock, dataOperationType, userIndex, credentialFields) {
  const subject = credentialFields ?? { lockDataType: DoorLock.LockDataType.UserIndex, dataIndex: userIndex };
  lock.events.lockUserChange.emit(
    { ...VENDOR_SOURCE, ...subject, dataOperationType, userIndex },
    lock.context,
  );
}
