import { useShallow } from 'zustand/react/shallow';

import type { Device } from '@/api/types';
import type { Instant } from '@/domain/time';
import { useHomeStore } from '@/stores/homeStore';

/** Returns undefined once the device is removed or the user has lost its home. */
export function useDevice(deviceId: string): Device | undefined {
  return useHomeStore((state) => state.devicesById[deviceId]);
}

export function useDevices(homeId: string, type?: Device['type']): Device[] {
  return useHomeStore(
    useShallow(({ devicesById }) =>
      Object.values(devicesById).filter(
        (device) => device.homeId === homeId && (!type || device.type === type),
      ),
    ),
  );
}

/** An online device's changes arrive as they happen, so its state is as recent as the cache. */
export function useLastSyncTime(device: Device): Instant {
  return useHomeStore((state) => (device.online ? state.lastUpdatedAt : null)) ?? device.lastSeenAt;
}
