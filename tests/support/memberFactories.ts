import type { Member } from '@/domain/access';

import { createLock, NOW } from './factories';

export function createMember(fields: Partial<Member> = {}): Member {
  return {
    id: 'membership-2',
    homeId: 'home-1',
    userId: 'user-2',
    displayName: 'Maya',
    role: 'member',
    grantedLockIds: ['lock-1'],
    accessStart: null,
    accessEnd: null,
    status: 'active',
    createdAt: NOW,
    canEdit: true,
    canRevoke: true,
    canTransferOwnership: false,
    ...fields,
  };
}

export function createLocks() {
  return [createLock(), createLock({ id: 'lock-2', name: 'Garden gate', online: false })];
}
