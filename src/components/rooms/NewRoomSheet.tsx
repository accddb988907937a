import { useTranslation } from 'react-i18next';

import limits from '@/api/limits.json';
import { NameSheet } from '@/components/ui';
import { useCreateRoom } from '@/hooks/useRoomMutations';
import type { SheetControlProps } from '@/hooks/useSheet';

import { type NewRoomProps, RoomSuggestions } from './RoomSuggestions';

export function NewRoomSheet({ homeId, onCreate, ...sheetProps }: NewRoomProps & SheetControlProps) {
  const { t } = useTranslation();
  const createRoom = useCreateRoom(homeId, 'fields');

  function handleSuggestionCreated(roomId: string): void {
    onCreate(roomId);
    sheetProps.onClose();
  }

  return (
    <NameSheet
      {...sheetProps}
      title={t('rooms.newRoom')}
      label={t('rooms.nameLabel')}
      limits={limits.CreateRoomBody.name}
      onSave={(name) => createRoom.mutateAsync(name).then(({ id }) => onCreate(id))}
    >
      <RoomSuggestions
        homeId={homeId}
        title={t('rooms.suggestionsTitle')}
        onCreate={handleSuggestionCreated}
      />
    </NameSheet>
  );
}
