import { getRandomValues } from 'expo-crypto';
import { t } from 'i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import type { Tone } from '@/theme';

import { normalizeCode } from './text';

export type MethodList = Schemas['MethodListResponse'];
export type UnlockMethod = MethodList['items'][number];
export type MethodLimits = MethodList['limits'];
export type MethodKind = UnlockMethod['kind'];
type MethodState = UnlockMethod['status'] | 'removing' | 'disabling';

export const METHOD_KINDS: MethodKind[] = ['fingerprint', 'password', 'card'];

export const METHOD_STATE_TONES: Record<MethodState, Tone> = {
  pending: 'amber',
  active: 'green',
  failed: 'red',
  removing: 'amber',
  disabling: 'amber',
  deleted: 'neutral',
};

export function getMethodState({ status, isRemovalPending, isDisablePending }: UnlockMethod): MethodState {
  if (isDisablePending) return 'disabling';
  return status !== 'failed' && isRemovalPending ? 'removing' : status;
}

/** Whether the method can still open the door although it should not. */
export function isRevocationPending(state: MethodState): boolean {
  return state === 'removing' || state === 'disabling';
}

export function getMethodIconTone(state: MethodState): Tone {
  return state === 'active' ? 'accent' : METHOD_STATE_TONES[state];
}

export function formatFailureReason({ failureReason }: UnlockMethod): string {
  return t(`methods.failures.${failureReason ?? 'refused'}`);
}

/** What the person at the lock should do next, according to the lock's latest report. */
export function formatEnrollmentPrompt({ kind, enrollment }: UnlockMethod, limits: MethodLimits): string {
  if (kind === 'password') return t('methods.enrollment.password');
  if (limits.localEnrollmentKinds.includes(kind)) return t('methods.enrollment.local');
  if (!enrollment?.requiredScanCount) return t('methods.enrollment.starting');
  if (kind === 'card') return t('methods.enrollment.card');
  return t(
    enrollment.completedScanCount ? 'methods.enrollment.fingerprintAgain' : 'methods.enrollment.fingerprint',
  );
}

export function createPasswordSchema({ minPasswordLength, maxPasswordLength }: MethodLimits) {
  const pattern = new RegExp(`^[0-9]{${minPasswordLength},${maxPasswordLength}}$`);
  return z
    .string()
    .overwrite(normalizeCode)
    .regex(pattern, t('methods.form.passwordLength', { minPasswordLength, maxPasswordLength }));
}

export function generatePassword(length: number): string {
  return Array.from(getRandomValues(new Uint32Array(length)), (value) => value % 10).join('');
}
