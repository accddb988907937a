import type { Schemas } from '@/api/types';

import { formatInstant } from './time';
import { getPhoneTimeZone } from './timeZones';

export type Invite = Schemas['InviteResponse'];

export const INVITE_CODE_LENGTH = 6;

/** "Sunday 17:46", on the phone's clock. An invite lasts 48 hours, so the weekday is unambiguous. */
export function formatInviteExpiry({ expiresAt }: Invite): string {
  const timeZone = getPhoneTimeZone();
  return `${formatInstant(expiresAt, timeZone, 'weekday')} ${formatInstant(expiresAt, timeZone, 'time')}`;
}
