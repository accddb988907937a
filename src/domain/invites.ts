import limits from '@/api/limits.json';
import type { Schemas } from '@/api/types';

import type { CodeFormat } from './codeInput';
import { formatInstant } from './time';
import { getPhoneTimeZone } from './timeZones';

export type Invite = Schemas['InviteResponse'];

export const INVITE_CODE_FORMAT: CodeFormat = {
  length: limits.InviteResponse.code.maxLength,
  pattern: new RegExp(limits.InviteResponse.code.pattern),
};

/** "Sunday 17:46", on the phone's clock. An invite lasts 48 hours, so the weekday is unambiguous. */
export function formatInviteExpiry({ expiresAt }: Invite): string {
  const timeZone = getPhoneTimeZone();
  return `${formatInstant(expiresAt, timeZone, 'weekday')} ${formatInstant(expiresAt, timeZone, 'time')}`;
}
