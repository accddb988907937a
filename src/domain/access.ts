import { t } from 'i18next';

import type { Device, Schemas } from '@/api/types';

import { getWindowStatus } from './accessWindow';
import { joinDetails } from './text';
import { formatCalendarDate, formatInstant, getDateKey } from './time';

export type Member = Schemas['MembershipResponse'];
export type AssignableRole = Schemas['CreateInviteBody']['role'];

export function hasLockGrant(member: Member, lockId: string): boolean {
  return member.role !== 'member' || member.grantedLockIds.includes(lockId);
}

/** For display only. The server decides each unlock. */
export function getAccessStatus(member: Member, lockId: string, now: number) {
  return hasLockGrant(member, lockId) ? getWindowStatus(member, now) : 'noGrant';
}

export function listMembersWithAccess(members: Member[], lockId: string, now: number): Member[] {
  return members.filter((member) => getAccessStatus(member, lockId, now) === 'open');
}

/** "All locks", "Front door", "2 locks · until 31 Jan" or "Access ended 3 Jan". */
export function formatAccessSummary(member: Member, locks: Device[], timeZone: string, now: number): string {
  if (member.role !== 'member') return t('members.summary.allLocks');
  const grantedLocks = locks.filter(({ id }) => hasLockGrant(member, id));
  if (grantedLocks.length === 0) return t('members.summary.noLocks');

  const status = getWindowStatus(member, now);
  const edge = status === 'notStarted' ? member.accessStart : member.accessEnd;
  const lockCount = t('home.lockCount', { count: grantedLocks.length });
  if (!edge) return grantedLocks.length > 2 ? lockCount : grantedLocks.map(({ name }) => name).join(', ');

  const date = formatTimeOrDate(edge, timeZone, now);
  if (status === 'ended') return t('members.summary.ended', { date });
  return joinDetails(lockCount, t(`members.summary.${status === 'open' ? 'until' : 'from'}`, { date }));
}

function formatTimeOrDate(instant: string, timeZone: string, now: number): string {
  const date = getDateKey(instant, timeZone);
  const today = getDateKey(now, timeZone);
  return date === today ? formatInstant(instant, timeZone, 'time') : formatCalendarDate(date, today);
}
