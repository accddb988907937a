import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, Stack } from '@/components/ui';
import { useRooms } from '@/hooks/useHomes';
import { useSheet } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';

import { NewRoomSheet } from './NewRoomSheet';
import { RoomSuggestions } from './RoomSuggestions';

/** With more rooms, suggestions would crowd the picker. The New room sheet still has them. */
const MAX_ROOM_COUNT_WITH_SUGGESTIONS = 2;

interface RoomPickerProps {
  homeId: string;
  /** A room's id, or null for no room. */
  value: string | null;
  onChange: (roomId: string | null) => void;
}

/** Picks one of the home's rooms or none. A room that is added here becomes the value. */
export function RoomPicker({ homeId, value, onChange }: RoomPickerProps) {
  const { t } = useTranslation();
  const rooms = useRooms(homeId);
  const isOnline = useIsOnline();
  const newRoomSheet = useSheet();
  const hasSuggestions = rooms.length <= MAX_ROOM_COUNT_WITH_SUGGESTIONS;

  const newRoomChip = (
    <Chip
      icon="pencil"
      iconTone="accent"
      label={t('rooms.newRoom')}
      disabled={!isOnline}
      onPress={newRoomSheet.open}
    />
  );

  return (
    <Stack gap={hasSuggestions ? 'sm' : undefined}>
      {rooms.length > 0 && (
        <ChipGroup role="radiogroup" aria-label={t('rooms.room')}>
          {[...rooms, { id: null, name: t('home.unassigned') }].map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              icon={id === value ? 'checkmark' : undefined}
              selected={id === value}
              disabled={!isOnline}
              onPress={() => onChange(id)}
            />
          ))}
        </ChipGroup>
      )}
      {hasSuggestions ? (
        <RoomSuggestions homeId={homeId} title={t('rooms.addTitle')} onCreate={onChange}>
          {newRoomChip}
        </RoomSuggestions>
      ) : (
        <ChipGroup>{newRoomChip}</ChipGroup>
      )}
      <NewRoomSheet {...newRoomSheet.props} homeId={homeId} onCreate={onChange} />
    </Stack>
  );
}
