import { useTranslation } from 'react-i18next';

import { DeviceSettings } from '@/components/devices/DeviceSettings';
import { DeviceTypeTile } from '@/components/devices/DeviceTypeTile';
import { MissingDeviceScreen } from '@/components/devices/MissingDeviceScreen';
import { Screen } from '@/components/Screen';
import { Badge, ListGroup, ListRow, StackHeader } from '@/components/ui';
import { useDevice } from '@/hooks/useDevices';
import type { ScreenProps } from '@/navigation/types';

export function DeviceSettingsScreen({ route }: ScreenProps<'DeviceSettings'>) {
  const { t } = useTranslation();
  const device = useDevice(route.params.deviceId);
  if (!device) return <MissingDeviceScreen />;

  return (
    <Screen refreshable header={<StackHeader title={t('device.settings.title')} />}>
      <ListGroup>
        <ListRow
          leading={<DeviceTypeTile type={device.type} size={56} />}
          title={device.name}
          subtitle={t(`device.settings.type.${device.type}`)}
          trailing={
            device.online ? (
              <Badge tone="green" label={t('device.online')} />
            ) : (
              <Badge label={t('device.offline')} />
            )
          }
        />
      </ListGroup>
      <DeviceSettings device={device} />
    </Screen>
  );
}
