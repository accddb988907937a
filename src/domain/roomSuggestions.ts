import { t } from 'i18next';

import type { Room } from '@/api/types';
import type { IconName } from '@/components/ui';

const MAX_SUGGESTION_COUNT = 5;

/** In the order in which they are suggested. */
const ROOM_KINDS = [
  { key: 'hallway', icon: 'footsteps' },
  { key: 'livingRoom', icon: 'tv' },
  { key: 'kitchen', icon: 'restaurant' },
  { key: 'bedroom', icon: 'bed' },
  { key: 'office', icon: 'briefcase' },
  { key: 'courtyard', icon: 'sunny' },
  { key: 'bathroom', icon: 'water' },
  { key: 'garage', icon: 'car' },
  { key: 'garden', icon: 'leaf' },
] as const;

/** Returns common room names that `rooms` does not have yet. */
export function suggestRoomNames(rooms: Room[]): string[] {
  const existingNames = new Set(rooms.map(({ name }) => name.toLowerCase()));
  return ROOM_KINDS.map(({ key }) => t(`rooms.suggestions.${key}`))
    .filter((name) => !existingNames.has(name.toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** "Master bedroom" gets the icon of Bedroom. */
export function getRoomIcon(name: string): IconName {
  const kind = ROOM_KINDS.find(({ key }) =>
    name.toLowerCase().includes(t(`rooms.suggestions.${key}`).toLowerCase()),
  );
  return kind?.icon ?? 'grid';
}
