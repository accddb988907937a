import { useTranslation } from 'react-i18next';

import limits from '@/api/limits.json';
import type { Room } from '@/api/types';
import { NameSheet } from '@/components/ui';
import { useCreateRoom } from '@/hooks/useRoomMutations';
import type { SheetControlProps } from '@/hooks/useSheet';

export interface NewRoomProps {
  homeId: string;
  onCreate?: (room: Room) => void;
}

export function NewRoomSheet({ homeId, onCreate, ...sheetProps }: NewRoomProps & SheetControlProps) {
  const { t } = useTranslation();
  const createRoom = useCreateRoom(homeId, 'fields');

  return (
    <NameSheet
      {...sheetProps}
      title={t('rooms.newRoom')}
      label={t('rooms.nameLabel')}
      limits={limits.CreateRoomBody.name}
      onSave={(name) => createRoom.mutateAsync(name).then(onCreate)}
    />
  );
}
