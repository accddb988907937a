import type { Device } from '@/api/types';

export function UnlockMethodsRow(_props: { lock: Device }) {
  return null;
}
