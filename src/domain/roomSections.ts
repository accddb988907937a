import { t } from 'i18next';

import type { Device, Room } from '@/api/types';

export interface RoomSection {
  /** Null for Unassigned. */
  roomId: string | null;
  title: string;
  devices: Device[];
}

/** Returns a section for each room, empty ones included, followed by Unassigned. */
export function groupDevicesByRoom(rooms: Room[], devices: Device[]): RoomSection[] {
  const roomIds = new Set<string | null>(rooms.map(({ id }) => id));
  return [
    ...rooms.map(({ id, name }) => ({
      roomId: id,
      title: name,
      devices: devices.filter(({ roomId }) => roomId === id),
    })),
    {
      roomId: null,
      title: t('home.unassigned'),
      devices: devices.filter(({ roomId }) => !roomIds.has(roomId)),
    },
  ];
}

export interface RoomMove {
  roomId: string;
  sortOrder: number;
}

/** Applying a move that `rooms` already reflects changes nothing. */
export function applyRoomMove(rooms: Room[], { roomId, sortOrder }: RoomMove): Room[] {
  const otherRooms = rooms.filter(({ id }) => id !== roomId);
  const movedRooms = rooms.filter(({ id }) => id === roomId);
  return [...otherRooms.slice(0, sortOrder), ...movedRooms, ...otherRooms.slice(sortOrder)];
}
