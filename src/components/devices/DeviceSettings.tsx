import { useTranslation } from 'react-i18next';

import limits from '@/api/limits.json';
import type { Device } from '@/api/types';
import { MoveDeviceSheet } from '@/components/rooms/MoveDeviceSheet';
import { SettingRow } from '@/components/SettingRow';
import { Button, FieldMessage, ListGroup, NameSheet, Stack } from '@/components/ui';
import { useUpdateDevice } from '@/hooks/useDeviceSettings';
import { useRooms } from '@/hooks/useHomes';
import { useSheet } from '@/hooks/useSheet';
import { useIsOnline } from '@/stores/connectionStore';

import { RemoveDeviceSheet } from './RemoveDeviceSheet';

/** A device's name, its room and the button that removes it. */
export function DeviceSettings({ device }: { device: Device }) {
  const { t } = useTranslation();
  const room = useRooms(device.homeId).find(({ id }) => id === device.roomId);
  const isOnline = useIsOnline();
  const updateDevice = useUpdateDevice();
  const nameSheet = useSheet(device.canManage);
  const roomSheet = useSheet(device.canManage);
  const removeSheet = useSheet(device.canManage);

  return (
    <Stack gap={device.canManage ? 'xxl' : 'sm'}>
      <ListGroup>
        <SettingRow
          icon="pricetag"
          title={t('device.settings.name')}
          value={device.name}
          canEdit={device.canManage}
          onEdit={nameSheet.open}
        />
        <SettingRow
          icon="grid"
          title={t('rooms.room')}
          value={room?.name ?? t('home.unassigned')}
          canEdit={device.canManage}
          onEdit={roomSheet.open}
        />
      </ListGroup>
      {device.canManage ? (
        <Button
          variant="dangerOutline"
          label={t(`device.remove.action.${device.type}`)}
          disabled={!isOnline}
          onPress={removeSheet.open}
        />
      ) : (
        <FieldMessage hint={t('device.settings.readOnly')} />
      )}
      <NameSheet
        {...nameSheet.props}
        title={t(`device.settings.rename.${device.type}`)}
        label={t('device.settings.name')}
        limits={limits.UpdateDeviceBody.name}
        initialName={device.name}
        onSave={(name) => updateDevice.mutateAsync({ deviceId: device.id, name })}
      />
      <MoveDeviceSheet {...roomSheet.props} device={device} />
      <RemoveDeviceSheet {...removeSheet.props} device={device} />
    </Stack>
  );
}
