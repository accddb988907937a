import { useTranslation } from 'react-i18next';

import { Chip, Row } from '@/components/ui';
import { suggestRoomNames } from '@/domain/roomSuggestions';
import { useRooms } from '@/hooks/useHomes';
import { useCreateRoom } from '@/hooks/useRoomMutations';
import { useSheet } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';
import { spacing } from '@/theme';

import { type NewRoomProps, NewRoomSheet } from './NewRoomSheet';

/** Adds a suggested room with one tap, or one with a typed name. */
export function AddRoomChips({ homeId, onCreate }: NewRoomProps) {
  const { t } = useTranslation();
  const rooms = useRooms(homeId);
  const createRoom = useCreateRoom(homeId);
  const sheet = useSheet();
  const isDisabled = !useIsOnline() || createRoom.isPending;

  return (
    <Row wrap style={{ columnGap: spacing.sm }}>
      {suggestRoomNames(rooms).map((name) => (
        <Chip
          key={name}
          icon="add"
          iconTone="accent"
          label={name}
          accessibilityLabel={t('rooms.addSuggestion', { name })}
          disabled={isDisabled}
          onPress={() => createRoom.mutate(name, { onSuccess: onCreate })}
        />
      ))}
      <Chip
        icon="pencil"
        iconTone="accent"
        label={t('rooms.newRoom')}
        disabled={isDisabled}
        onPress={sheet.open}
      />
      <NewRoomSheet {...sheet.props} homeId={homeId} onCreate={onCreate} />
    </Row>
  );
}
