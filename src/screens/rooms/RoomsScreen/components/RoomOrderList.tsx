import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { Room } from '@/api/types';
import { Card, IconButton, IconTile, ListRow, Row, Stack, Text } from '@/components/ui';
import { getRoomIcon } from '@/domain/roomSuggestions';
import { useRoomOrder } from '@/hooks/useRoomMutations';

export function RoomOrderList({ rooms }: { rooms: Room[] }) {
  const { t } = useTranslation();
  const { orderedRooms, moveRoom } = useRoomOrder(rooms);

  function handleMove(roomId: string, sortOrder: number): void {
    void selectionAsync();
    moveRoom({ roomId, sortOrder });
  }

  return (
    <>
      <Stack role="list" gap="sm">
        {orderedRooms.map(({ id, name }, index) => (
          <Animated.View key={id} role="listitem" layout={LinearTransition.duration(200)}>
            <Card padded={false}>
              <ListRow
                leading={<IconTile icon={getRoomIcon(name)} size={44} />}
                title={name}
                trailing={
                  <Row gap="sm">
                    <IconButton
                      variant="outlined"
                      icon="arrow-up"
                      label={t('rooms.reorder.moveUp', { name })}
                      disabled={index === 0}
                      onPress={() => handleMove(id, index - 1)}
                    />
                    <IconButton
                      variant="outlined"
                      icon="arrow-down"
                      label={t('rooms.reorder.moveDown', { name })}
                      disabled={index === orderedRooms.length - 1}
                      onPress={() => handleMove(id, index + 1)}
                    />
                  </Row>
                }
              />
            </Card>
          </Animated.View>
        ))}
      </Stack>
      <Text variant="secondary" centered>
        {t('rooms.reorder.hint')}
      </Text>
    </>
  );
}
