import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/api/types';
import { MissingDeviceScreen } from '@/components/devices/MissingDeviceScreen';
import { BatteryIcon, WifiIcon } from '@/components/devices/StatusIcons';
import { DeviceIllustration } from '@/components/illustrations/DeviceIllustration';
import { Screen } from '@/components/Screen';
import { Button, Intro, ListGroup, Row, Stack, StackHeader, Text, ValueRow } from '@/components/ui';
import { useDevice } from '@/hooks/useDevices';
import { useRooms } from '@/hooks/useHomes';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

import type { AddDeviceFlow } from '../hooks/useAddDeviceFlow';
import { useExitFlow } from '../hooks/useExitFlow';

export function SuccessStep({ flow, deviceId }: { flow: AddDeviceFlow; deviceId: string }) {
  const { t } = useTranslation();
  const exitFlow = useExitFlow();
  const isShortScreen = useIsShortScreen();
  const device = useDevice(deviceId);
  if (!device) return <MissingDeviceScreen />;

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('addDevice.success.addAnother')}
        onPress={() => flow.dispatch({ type: 'restartFlow' })}
      />
      <Button label={t('common.done')} onPress={exitFlow} />
    </>
  );
  return (
    <Screen layout="form" header={<StackHeader isModal />} footer={footer}>
      <Stack gap={isShortScreen ? 'lg' : 'xl'} justify="center" style={{ flexGrow: 1 }}>
        <DeviceIllustration
          type={device.type}
          size={isShortScreen ? 104 : 184}
          badge={{ icon: 'checkmark-sharp', tone: 'green' }}
        />
        <Intro
          title={t('addDevice.success.title', { name: device.name })}
          message={t(`addDevice.success.messages.${device.type}`)}
        />
        <DeviceSummary device={device} />
      </Stack>
    </Screen>
  );
}

function DeviceSummary({ device }: { device: Device }) {
  const { t } = useTranslation();
  const room = useRooms(device.homeId).find(({ id }) => id === device.roomId);

  return (
    <ListGroup>
      <ValueRow label={t('rooms.room')} value={room?.name ?? t('home.unassigned')} />
      <ReadingRow
        label={t('device.wifi')}
        icon={<WifiIcon device={device} />}
        value={t(device.online ? 'device.online' : 'device.offline')}
      />
      {device.battery !== null && (
        <ReadingRow
          label={t('device.battery')}
          icon={<BatteryIcon device={device} />}
          value={t('device.batteryLevel', { level: device.battery })}
        />
      )}
    </ListGroup>
  );
}

function ReadingRow({ label, icon, value }: { label: string; icon: ReactNode; value: string }) {
  const reading = (
    <Row gap="sm">
      {icon}
      <Text variant="bodyMedium">{value}</Text>
    </Row>
  );
  return <ValueRow label={label} value={reading} />;
}
