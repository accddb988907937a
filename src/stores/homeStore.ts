import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Device, Home, Room, Schemas } from '@/api/types';

import { getServerTimeMs } from './connectionStore';
import { createPersistOptions } from './persistence';

type ReportedState = Omit<Schemas['DeviceStateUpdate'], 'deviceId'>;

interface Snapshot {
  homes: Home[];
  rooms: Room[];
  devices: Device[];
}

/** The offline cache of all of the user's homes. */
interface HomeState {
  homes: Home[];
  rooms: Room[];
  /** In the server's order. */
  devicesById: Record<string, Device>;
  /** States that arrived before a snapshot that contains their device. */
  earlyStatesById: Record<string, ReportedState>;
  /** When the cache was last known to be current, in server time. Null before the first snapshot. */
  lastUpdatedAt: number | null;
}

export const useHomeStore = create<HomeState>()(
  persist(
    (): HomeState => ({ homes: [], rooms: [], devicesById: {}, earlyStatesById: {}, lastUpdatedAt: null }),
    createPersistOptions('homes', (state) => ({ ...state, earlyStatesById: {} })),
  ),
);

let latestSnapshotNumber = 0;
let minValidSnapshotNumber = 0;

function mergeNewerState(device: Device, state: ReportedState | undefined): Device {
  if (!state || state.stateVersion <= device.stateVersion) return device;
  const { online, battery, lastSeenAt, lockState, switchState, stateVersion } = state;
  return { ...device, online, battery, lastSeenAt, lockState, switchState, stateVersion };
}

/**
 * Call before fetching a snapshot. The returned function stores the result and returns true, unless a
 * later snapshot, the removal of a home or a sign-out has made it obsolete.
 */
export function beginSnapshot(): (snapshot: Snapshot) => boolean {
  const snapshotNumber = ++latestSnapshotNumber;
  const initialDevicesById = useHomeStore.getState().devicesById;

  return ({ homes, rooms, devices }) => {
    if (snapshotNumber < minValidSnapshotNumber) return false;
    minValidSnapshotNumber = snapshotNumber;
    useHomeStore.setState((state) => {
      const entries = devices.map((device) => {
        const cachedState = state.devicesById[device.id] ?? state.earlyStatesById[device.id];
        // Only a state that arrived during the fetch can be newer. A restored server reuses versions.
        const hasChanged = cachedState !== initialDevicesById[device.id];
        return [device.id, hasChanged ? mergeNewerState(device, cachedState) : device] as const;
      });
      return replaceEqualDeep(state, {
        homes,
        rooms,
        devicesById: Object.fromEntries(entries),
        // A later snapshot that is still in flight may contain their devices.
        earlyStatesById: snapshotNumber < latestSnapshotNumber ? state.earlyStatesById : {},
        lastUpdatedAt: getServerTimeMs(),
      });
    });
    return true;
  };
}

export function applyDeviceState(deviceId: string, reportedState: ReportedState): void {
  useHomeStore.setState(({ devicesById, earlyStatesById }) => {
    const device = devicesById[deviceId];
    if (!device) return { earlyStatesById: { ...earlyStatesById, [deviceId]: reportedState } };
    return {
      devicesById: { ...devicesById, [deviceId]: mergeNewerState(device, reportedState) },
    };
  });
}

export function markSnapshotCurrent(): void {
  if (useHomeStore.getState().lastUpdatedAt !== null)
    useHomeStore.setState({ lastUpdatedAt: getServerTimeMs() });
}

export function removeHome(homeId: string): void {
  minValidSnapshotNumber = latestSnapshotNumber + 1;
  useHomeStore.setState(({ homes, rooms, devicesById }) => ({
    homes: homes.filter((home) => home.id !== homeId),
    rooms: rooms.filter((room) => room.homeId !== homeId),
    devicesById: Object.fromEntries(
      Object.entries(devicesById).filter(([, device]) => device.homeId !== homeId),
    ),
  }));
}

export function clearHomes(): void {
  minValidSnapshotNumber = latestSnapshotNumber + 1;
  useHomeStore.setState(useHomeStore.getInitialState());
}
