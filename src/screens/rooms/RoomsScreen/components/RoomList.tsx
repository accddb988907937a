import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device, Room } from '@/api/types';
import { GuideHint } from '@/components/guides/GuideHint';
import { MoveDeviceSheet } from '@/components/rooms/MoveDeviceSheet';
import { Notice, SectionHeader, Stack, TextButton } from '@/components/ui';
import { groupDevicesByRoom } from '@/domain/roomSections';
import { useItemSheet } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';

import { RoomCard } from './RoomCard';
import { RoomOrderList } from './RoomOrderList';
import { RoomSheets } from './RoomSheets';

interface RoomListProps {
  rooms: Room[];
  devices: Device[];
  canManage: boolean;
}

export function RoomList({ rooms, devices, canManage }: RoomListProps) {
  const { t } = useTranslation();
  const [isReordering, setIsReordering] = useState(false);
  const roomSheet = useItemSheet<string>(() => canManage);
  const moveSheet = useItemSheet<string>(() => canManage);
  const selectedRoom = rooms.find(({ id }) => id === roomSheet.item);
  const selectedDevice = devices.find(({ id }) => id === moveSheet.item);
  const canReorder = useIsOnline() && canManage && rooms.length > 1;
  const sections = groupDevicesByRoom(rooms, devices);
  // Unassigned comes first, because its devices are the ones that need a room.
  const orderedSections = [
    ...sections.filter((section) => section.roomId === null && section.devices.length > 0),
    ...sections.filter((section) => section.roomId !== null),
  ];

  return (
    <Stack gap="md">
      {devices.length > 0 && <GuideHint guide="room" message={t('guides.arrangeRooms')} />}
      {!canManage && <Notice message={t('rooms.readOnly')} />}
      <SectionHeader
        title={t('rooms.count', { count: rooms.length })}
        action={
          canReorder && (
            <TextButton
              label={t(isReordering ? 'common.done' : 'rooms.reorder.action')}
              onPress={() => setIsReordering(!isReordering)}
            />
          )
        }
      />
      {canReorder && isReordering ? (
        <RoomOrderList rooms={rooms} />
      ) : (
        orderedSections.map((section) => {
          const room = rooms.find(({ id }) => id === section.roomId);
          return (
            <RoomCard
              key={section.roomId}
              section={section}
              canManage={canManage}
              onEdit={room && (() => roomSheet.open(room.id))}
              onMoveDevice={moveSheet.open}
            />
          );
        })
      )}
      {selectedRoom && canManage && (
        <RoomSheets
          {...roomSheet.props}
          room={selectedRoom}
          deviceCount={devices.filter(({ roomId }) => roomId === selectedRoom.id).length}
        />
      )}
      {selectedDevice && <MoveDeviceSheet {...moveSheet.props} device={selectedDevice} />}
    </Stack>
  );
}
