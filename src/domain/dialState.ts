import type { Device } from '@/api/types';
import type { ConnectionStatus } from '@/stores/connectionStore';

import { getLockStatus, type LockStatus } from './lockStatus';

/** `logAttempt` is an unlock whose deadline has passed: the server logs its refusal, and it opens nothing. */
export type BoltAction = 'unlock' | 'lock' | 'logAttempt';
export type DialState = LockStatus | 'connecting' | 'appOffline' | 'unlocking' | 'locking';
export type DialAction = BoltAction | 'showHint' | 'confirmUnlock';

interface DialActions {
  tap: DialAction;
  hold: DialAction;
  screenReader: DialAction;
}

/** The dial is disabled in a state that has no entry. */
export const DIAL_ACTIONS: Partial<Record<DialState, DialActions>> = {
  locked: { tap: 'showHint', hold: 'unlock', screenReader: 'confirmUnlock' },
  unknown: { tap: 'showHint', hold: 'unlock', screenReader: 'confirmUnlock' },
  jammed: { tap: 'showHint', hold: 'unlock', screenReader: 'confirmUnlock' },
  // A tap must not open a door whose deadbolt was released before this phone was told.
  deadbolt: { tap: 'logAttempt', hold: 'unlock', screenReader: 'confirmUnlock' },
  unlocked: { tap: 'lock', hold: 'lock', screenReader: 'lock' },
};

export function getDialState(
  lock: Device,
  connection: ConnectionStatus,
  pendingAction?: BoltAction,
): DialState {
  if (connection !== 'online') return connection === 'connecting' ? 'connecting' : 'appOffline';
  const status = getLockStatus(lock);
  if (status === 'offline' || status === 'deadbolt') return status;
  if (pendingAction === 'unlock' && status !== 'unlocked') return 'unlocking';
  if (pendingAction === 'lock' && status !== 'locked') return 'locking';
  return status;
}
