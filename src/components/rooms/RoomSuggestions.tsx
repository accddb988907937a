import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Stack, Text } from '@/components/ui';
import { suggestRoomNames } from '@/domain/roomSuggestions';
import { useRooms } from '@/hooks/useHomes';
import { useCreateRoom } from '@/hooks/useRoomMutations';
import { useIsOnline } from '@/stores/connectionStore';

export interface NewRoomProps {
  homeId: string;
  onCreate: (roomId: string) => void;
}

interface RoomSuggestionsProps extends NewRoomProps {
  title: string;
  /** More chips, after the suggestions. */
  children?: ReactNode;
}

/** Adds a common room with one tap. */
export function RoomSuggestions({ homeId, onCreate, title, children }: RoomSuggestionsProps) {
  const { t } = useTranslation();
  const names = suggestRoomNames(useRooms(homeId));
  const createRoom = useCreateRoom(homeId);
  const isOnline = useIsOnline();
  if (names.length === 0 && !children) return null;

  return (
    <Stack gap="xxs">
      <Text variant="secondary">{title}</Text>
      <ChipGroup>
        {names.map((name) => (
          <Chip
            key={name}
            icon="add"
            iconTone="accent"
            label={name}
            accessibilityLabel={t('rooms.addSuggestion', { name })}
            disabled={!isOnline || createRoom.isPending}
            onPress={() => createRoom.mutate(name, { onSuccess: ({ id }) => onCreate(id) })}
          />
        ))}
        {children}
      </ChipGroup>
    </Stack>
  );
}
