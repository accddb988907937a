import { useTranslation } from 'react-i18next';

import { DeviceSettings } from '@/components/devices/DeviceSettings';
import { MissingDeviceScreen } from '@/components/devices/MissingDeviceScreen';
import { DeviceIllustration } from '@/components/illustrations/DeviceIllustration';
import { Screen } from '@/components/Screen';
import { SettingsIntro } from '@/components/SettingsIntro';
import { StackHeader } from '@/components/ui';
import { joinDetails } from '@/domain/text';
import { useDevice } from '@/hooks/useDevices';
import type { ScreenProps } from '@/navigation/types';

export function DeviceSettingsScreen({ route }: ScreenProps<'DeviceSettings'>) {
  const { t } = useTranslation();
  const device = useDevice(route.params.deviceId);
  if (!device) return <MissingDeviceScreen />;

  return (
    <Screen refreshable header={<StackHeader title={t('device.settings.title')} />}>
      <SettingsIntro
        illustration={<DeviceIllustration type={device.type} size={120} />}
        title={device.name}
        message={joinDetails(
          t(`addDevice.type.${device.type}.title`),
          t(device.online ? 'device.online' : 'device.offline'),
        )}
      />
      <DeviceSettings device={device} />
    </Screen>
  );
}
