import type { Device, Schemas } from '@/api/types';

import type { AssignableRole, Member } from './access';
import type { AccessWindow } from './accessWindow';

/** Only what the user changed, so that saving does not undo what another phone changed meanwhile. */
export interface MemberDraft extends Partial<AccessWindow> {
  role?: AssignableRole;
  grantsByLockId?: Record<string, boolean>;
}

export type MemberChanges = Schemas['UpdateMembershipBody'];

/** Returns the fields in which `draft` differs from `member`. */
export function computeMemberChanges(member: Member, draft: MemberDraft, locks: Device[]): MemberChanges {
  const changes: MemberChanges = {};
  if (draft.role && draft.role !== member.role) changes.role = draft.role;
  if ((draft.role ?? member.role) !== 'member') return changes;

  const wasGranted = ({ id }: Device) => member.grantedLockIds.includes(id);
  const isGranted = (lock: Device) => draft.grantsByLockId?.[lock.id] ?? wasGranted(lock);
  if (locks.some((lock) => isGranted(lock) !== wasGranted(lock)))
    changes.grantedLockIds = locks.filter(isGranted).map(({ id }) => id);

  for (const edge of ['accessStart', 'accessEnd'] as const) {
    const instant = draft[edge];
    if (instant !== undefined && parseEdge(instant) !== parseEdge(member[edge])) changes[edge] = instant;
  }
  return changes;
}

function parseEdge(instant: string | null): number | null {
  return instant === null ? null : Date.parse(instant);
}
