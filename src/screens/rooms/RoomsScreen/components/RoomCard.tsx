import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconTile, ListGroup, ListRow, Stack, Text } from '@/components/ui';
import type { RoomSection } from '@/domain/roomSections';
import { getRoomIcon } from '@/domain/roomSuggestions';
import { useIsOnline } from '@/stores/connectionStore';

const ROOM_TILE_SIZE = 44;
// A key instead of a padlock, which would suggest the lock's state.
const DEVICE_ICONS = { lock: 'key', switch: 'bulb' } as const;

interface RoomCardProps {
  section: RoomSection;
  canManage: boolean;
  /** Absent for Unassigned. */
  onEdit?: () => void;
  onMoveDevice: (deviceId: string) => void;
}

export function RoomCard({
  section: { roomId, title, devices },
  canManage,
  onEdit,
  onMoveDevice,
}: RoomCardProps) {
  const { t } = useTranslation();
  const isEditable = useIsOnline() && canManage;
  const detail = devices.length > 0 ? t('home.deviceCount', { count: devices.length }) : t('rooms.noDevices');

  return (
    <View role="group" aria-label={title}>
      <ListGroup>
        <ListRow
          leading={
            <IconTile
              icon={roomId ? getRoomIcon(title) : 'file-tray'}
              tone={roomId ? 'accent' : 'amber'}
              size={ROOM_TILE_SIZE}
            />
          }
          title={title}
          subtitle={detail}
          trailing={isEditable && onEdit && <Icon name="ellipsis-horizontal" />}
          hasChevron={false}
          aria-label={t('rooms.edit', { name: title, detail })}
          onPress={isEditable ? onEdit : undefined}
        />
        {devices.map(({ id, name, type }) => (
          <ListRow
            key={id}
            leading={
              <Stack align="center" style={{ width: ROOM_TILE_SIZE }}>
                <IconTile icon={DEVICE_ICONS[type]} tone="neutral" size={32} round />
              </Stack>
            }
            title={name}
            trailing={
              isEditable && (
                <Text variant="labelStrong" tone="accent">
                  {t('rooms.move.action')}
                </Text>
              )
            }
            hasChevron={false}
            aria-label={t('rooms.move.label', { name })}
            onPress={isEditable ? () => onMoveDevice(id) : undefined}
          />
        ))}
      </ListGroup>
    </View>
  );
}
