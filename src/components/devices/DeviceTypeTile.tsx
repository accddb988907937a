import type { Device } from '@/api/types';
import { IconTile } from '@/components/ui';

const ICONS = { lock: 'key', switch: 'bulb' } as const;

/** Shows a device's type and nothing about its state. */
export function DeviceTypeTile({ type, size }: { type: Device['type']; size: number }) {
  return <IconTile icon={ICONS[type]} tone="neutral" size={size} round />;
}
