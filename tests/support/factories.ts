import type { Device, Home, Room, UnlockEvent, User } from '@/api/types';

/** Friday 8 January 2027, 17:46 in Berlin. */
export const NOW = '2027-01-08T16:46:00.000Z';

export function createUser(fields: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'alex@example.com',
    displayName: 'Alex',
    needsName: false,
    createdAt: NOW,
    ...fields,
  };
}

export function createHome(fields: Partial<Home> = {}): Home {
  return {
    id: 'home-1',
    name: 'Flat',
    ownerId: 'user-1',
    timeZone: 'Europe/Berlin',
    createdAt: NOW,
    role: 'owner',
    canManage: true,
    accessStart: null,
    accessEnd: null,
    ...fields,
  };
}

export function createRoom(fields: Partial<Room> = {}): Room {
  return { id: 'room-1', homeId: 'home-1', name: 'Hallway', sortOrder: 0, ...fields };
}

const DEVICE_DEFAULTS = {
  homeId: 'home-1',
  roomId: 'room-1',
  hardwareId: 'SIM-1',
  online: true,
  lastSeenAt: NOW,
  stateVersion: 1,
  canManage: true,
  unlockRestriction: null,
};

export function createLock({ bolt = 'locked', mode = 'normal', jammed = false, ...fields } = {}): Device {
  const lockState = { bolt, mode, jammed, updatedAt: NOW };
  return {
    ...DEVICE_DEFAULTS,
    id: 'lock-1',
    type: 'lock',
    name: 'Front door',
    battery: 82,
    canUnlock: true,
    lockState,
    switchState: null,
    ...fields,
  };
}

export function createSwitch({ power = false, ...fields } = {}): Device {
  const switchState = { power, updatedAt: NOW };
  return {
    ...DEVICE_DEFAULTS,
    id: 'switch-1',
    type: 'switch',
    name: 'Desk lamp',
    battery: null,
    canUnlock: false,
    lockState: null,
    switchState,
    ...fields,
  };
}

export function createEvent(fields: Partial<UnlockEvent> = {}): UnlockEvent {
  return {
    id: 'event-1',
    homeId: 'home-1',
    deviceId: 'lock-1',
    at: NOW,
    receivedAt: fields.at ?? NOW,
    isTimeApproximate: false,
    method: 'remote',
    result: 'success',
    reason: null,
    actorUserId: 'user-1',
    actorName: 'Alex',
    methodId: null,
    methodLabel: null,
    deviceName: 'Front door',
    roomName: 'Hallway',
    ...fields,
  };
}
