import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/components/ui';
import type { ListRowProps } from '@/components/ui/ListRow';
import { getSignalStrength } from '@/domain/nearbyDevices';
import type { NearbyDevice } from '@/services/scanning/types';

interface NearbyDeviceRowProps extends Pick<ListRowProps, 'onPress' | 'trailing'> {
  device: NearbyDevice;
}

export function NearbyDeviceRow({ device, ...rowProps }: NearbyDeviceRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon="bluetooth" />}
      title={device.name || t('addDevice.bluetooth.unnamedDevice')}
      subtitle={t(`addDevice.bluetooth.signals.${getSignalStrength(device)}`)}
    />
  );
}
