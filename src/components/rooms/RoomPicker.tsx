import { useTranslation } from 'react-i18next';

import { Chip, Row, Stack, Text } from '@/components/ui';
import { useRooms } from '@/hooks/useHomes';
import { useIsOnline } from '@/stores/connectionStore';
import { spacing } from '@/theme';

import { AddRoomChips } from './AddRoomChips';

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

  return (
    <Stack gap="md">
      {rooms.length > 0 && (
        <Row wrap role="radiogroup" aria-label={t('rooms.room')} style={{ columnGap: spacing.sm }}>
          {[...rooms, { id: null, name: t('rooms.noRoom') }].map(({ id, name }) => (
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
        </Row>
      )}
      <Stack gap="xxs">
        <Text variant="secondary">{t('rooms.addTitle')}</Text>
        <AddRoomChips homeId={homeId} onCreate={({ id }) => onChange(id)} />
      </Stack>
    </Stack>
  );
}
