import { useTranslation } from 'react-i18next';

import limits from '@/api/limits.json';
import type { Room } from '@/api/types';
import { ConfirmSheet, ListGroup, ListRow, NameSheet, Sheet } from '@/components/ui';
import { getRoomIcon } from '@/domain/roomSuggestions';
import { useDeleteRoom, useRenameRoom } from '@/hooks/useRoomMutations';
import { type SheetControlProps, useSheet } from '@/hooks/useSheet';

interface RoomSheetsProps extends SheetControlProps {
  room: Room;
  deviceCount: number;
}

/** A room's menu, and the sheets that rename and delete it. */
export function RoomSheets({ room, deviceCount, ...menuProps }: RoomSheetsProps) {
  const { t } = useTranslation();
  const renameRoom = useRenameRoom(room.id);
  const deleteRoom = useDeleteRoom(room.id);
  const nameSheet = useSheet();
  const deleteSheet = useSheet();

  function replaceMenu(openSheet: () => void): void {
    menuProps.onClose();
    openSheet();
  }

  return (
    <>
      <Sheet {...menuProps} icon={getRoomIcon(room.name)} title={room.name}>
        <ListGroup>
          <ListRow icon="pencil" title={t('rooms.rename')} onPress={() => replaceMenu(nameSheet.open)} />
          <ListRow
            icon="trash-outline"
            iconTone="red"
            titleTone="red"
            title={t('rooms.delete.action')}
            onPress={() => replaceMenu(deleteSheet.open)}
          />
        </ListGroup>
      </Sheet>
      <NameSheet
        {...nameSheet.props}
        title={t('rooms.rename')}
        label={t('rooms.nameLabel')}
        limits={limits.UpdateRoomBody.name}
        initialName={room.name}
        onSave={renameRoom.mutateAsync}
      />
      <ConfirmSheet
        {...deleteSheet.props}
        icon="trash-outline"
        title={t('rooms.delete.title', { name: room.name })}
        message={t('rooms.delete.message', { count: deviceCount })}
        confirmLabel={t('rooms.delete.confirm')}
        loading={deleteRoom.isPending}
        onConfirm={() => deleteRoom.mutate(undefined, { onSuccess: deleteSheet.close })}
      />
    </>
  );
}
