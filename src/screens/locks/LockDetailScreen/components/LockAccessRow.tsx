import type { Device } from '@/api/types';

export function LockAccessRow(_props: { lock: Device }) {
  return null;
}
