import { t } from 'i18next';

import type { UnlockEvent } from '@/api/types';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

import { joinDetails } from './text';
import { formatTimestamp } from './time';

const LATE_DELIVERY_THRESHOLD_MS = 120_000;

export const METHOD_ICONS: Record<UnlockEvent['method'], IconName> = {
  remote: 'phone-portrait-outline',
  fingerprint: 'finger-print',
  password: 'keypad',
  card: 'card-outline',
  key: 'key-outline',
  inside: 'exit-outline',
  manual: 'hand-left-outline',
  other: 'ellipsis-horizontal',
};

export const RESULT_TONES: Record<UnlockEvent['result'], Tone> = {
  success: 'green',
  denied: 'red',
  unconfirmed: 'amber',
};

/** The person, or the label of a method that has no holder. */
function getSubjectName(event: UnlockEvent): string | null {
  return event.actorName ?? event.methodLabel;
}

export function isLateEvent({ at, receivedAt }: UnlockEvent): boolean {
  return Date.parse(receivedAt) - Date.parse(at) > LATE_DELIVERY_THRESHOLD_MS;
}

export function getEventTone(event: UnlockEvent): Tone {
  if (event.result !== 'success') return RESULT_TONES[event.result];
  return getSubjectName(event) ? 'accent' : 'neutral';
}

export function formatEventTitle(event: UnlockEvent): string {
  const { method, result, reason } = event;
  const name = getSubjectName(event);
  if (name) return name;
  if (result === 'success') return t(`events.anonymousTitles.${method}`);
  const isCredential = method === 'password' || method === 'fingerprint' || method === 'card';
  return reason === 'invalid_credential' && isCredential
    ? t(`events.invalidCredentialTitles.${method}`)
    : t('events.attemptTitle');
}

/** The second line of a row. It starts with the lock's name in a list of several locks. */
export function formatEventDetail(event: UnlockEvent, timeZone: string, showsLockName: boolean): string {
  const { method, reason } = event;
  const isInvalidCredential = reason === 'invalid_credential';
  const syncTime = isLateEvent(event) && formatTimestamp(event.receivedAt, timeZone, Date.parse(event.at));
  return joinDetails(
    showsLockName && event.deviceName,
    isInvalidCredential && method === 'password' ? t('events.keypad') : t(`events.methods.${method}`),
    reason && !isInvalidCredential && t(`events.reasons.${reason}`),
    !reason && !showsLockName && !syncTime && event.actorName && event.methodLabel,
    syncTime && t('events.syncedAt', { time: syncTime }),
  );
}

/** "Maya unlocked Front door". */
export function formatEventSentence(event: UnlockEvent): string {
  const name = getSubjectName(event);
  if (!name && event.result === 'success') return t('events.sentences.anonymous', { lock: event.deviceName });
  return t(event.result === 'success' ? 'events.sentences.unlocked' : 'events.sentences.attempted', {
    name: name ?? t('events.someone'),
    lock: event.deviceName,
  });
}
