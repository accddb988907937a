import type { Device, UnlockEvent } from '@/api/types';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

/** An event belongs to a bolt change if their times differ by at most this much. */
const EVENT_MATCH_TOLERANCE_MS = 5_000;

export type LockStatus = 'offline' | 'deadbolt' | 'jammed' | 'unknown' | 'unlocked' | 'locked';

export const LOCK_APPEARANCES: Record<LockStatus, { icon: IconName; tone: Tone }> = {
  offline: { icon: 'lock-closed-outline', tone: 'neutral' },
  deadbolt: { icon: 'shield', tone: 'red' },
  jammed: { icon: 'warning', tone: 'red' },
  unknown: { icon: 'help-circle', tone: 'neutral' },
  unlocked: { icon: 'lock-open', tone: 'orange' },
  locked: { icon: 'lock-closed', tone: 'green' },
};

export function getLockStatus({ online, lockState }: Device): LockStatus {
  if (!online) return 'offline';
  if (lockState?.mode === 'deadbolt') return 'deadbolt';
  if (lockState?.jammed) return 'jammed';
  return lockState?.bolt ?? 'unknown';
}

export function getBatteryTone(battery: number | null): Tone {
  if (battery === null) return 'neutral';
  if (battery < 20) return 'red';
  return battery <= 50 ? 'amber' : 'green';
}

/** Returns the event that opened the lock, if it has arrived. `events` is newest first. */
export function findOpeningEvent({ lockState }: Device, events: UnlockEvent[] = []): UnlockEvent | undefined {
  const event = events.find(({ result }) => result === 'success');
  if (!event || lockState?.bolt !== 'unlocked') return undefined;
  const differenceMs = Math.abs(Date.parse(event.at) - Date.parse(lockState.updatedAt));
  return differenceMs <= EVENT_MATCH_TOLERANCE_MS ? event : undefined;
}
