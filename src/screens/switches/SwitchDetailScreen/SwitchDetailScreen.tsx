import { useTranslation } from 'react-i18next';

import { MissingDeviceScreen } from '@/components/devices/MissingDeviceScreen';
import { Screen } from '@/components/Screen';
import { IconButton, StackHeader } from '@/components/ui';
import { useDevice } from '@/hooks/useDevices';
import type { ScreenProps } from '@/navigation/types';

import { AddTimerFooter } from './components/AddTimerFooter';
import { PowerControl } from './components/PowerControl';
import { TimerSection } from './components/TimerSection';

export function SwitchDetailScreen({ route, navigation }: ScreenProps<'SwitchDetail'>) {
  const { t } = useTranslation();
  const device = useDevice(route.params.deviceId);
  if (!device) return <MissingDeviceScreen />;

  const settingsButton = device.canManage && (
    <IconButton
      variant="accent"
      icon="settings-outline"
      label={t('timers.switchSettings')}
      onPress={() => navigation.navigate('DeviceSettings', { deviceId: device.id })}
    />
  );

  return (
    <Screen
      refreshable
      header={<StackHeader title={device.name} action={settingsButton} />}
      footer={device.canManage && <AddTimerFooter device={device} />}
    >
      <PowerControl device={device} />
      <TimerSection device={device} />
    </Screen>
  );
}
