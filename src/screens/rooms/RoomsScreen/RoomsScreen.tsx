import { useTranslation } from 'react-i18next';

import { PorchIllustration } from '@/components/illustrations/PorchIllustration';
import { NewRoomSheet } from '@/components/rooms/NewRoomSheet';
import { Screen } from '@/components/Screen';
import { Button, EmptyState, IconButton, showToast, StackHeader } from '@/components/ui';
import { useDevices } from '@/hooks/useDevices';
import { useCurrentHome, useRooms } from '@/hooks/useHomes';
import { useSheet } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';

import { RoomList } from './components/RoomList';

export function RoomsScreen() {
  const { t } = useTranslation();
  const home = useCurrentHome();
  const rooms = useRooms(home.id);
  const devices = useDevices(home.id);
  const isOnline = useIsOnline();
  const newRoomSheet = useSheet(home.canManage);
  const addButtonProps = { label: t('rooms.addTitle'), disabled: !isOnline, onPress: newRoomSheet.open };
  const isEmpty = rooms.length === 0 && devices.length === 0;
  const addButton = home.canManage && !isEmpty && (
    <IconButton {...addButtonProps} variant="accent" icon="add" />
  );

  return (
    <Screen refreshable header={<StackHeader title={t('rooms.title')} action={addButton} />}>
      {isEmpty ? (
        <EmptyState
          illustration={<PorchIllustration badgeIcon="grid" />}
          title={t('rooms.empty.title')}
          message={t(home.canManage ? 'rooms.empty.managerMessage' : 'rooms.empty.memberMessage')}
          action={home.canManage && <Button {...addButtonProps} />}
        />
      ) : (
        <RoomList rooms={rooms} devices={devices} canManage={home.canManage} />
      )}
      <NewRoomSheet
        {...newRoomSheet.props}
        homeId={home.id}
        onCreate={() => showToast('success', t('rooms.added'))}
      />
    </Screen>
  );
}
