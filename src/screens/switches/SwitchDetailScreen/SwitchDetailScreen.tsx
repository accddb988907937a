import { MissingDeviceScreen } from '@/components/devices/MissingDeviceScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/ui';
import { useDevice } from '@/hooks/useDevices';
import type { ScreenProps } from '@/navigation/types';

import { PowerControl } from './components/PowerControl';

export function SwitchDetailScreen({ route }: ScreenProps<'SwitchDetail'>) {
  const device = useDevice(route.params.deviceId);
  if (!device) return <MissingDeviceScreen />;

  return (
    <Screen refreshable header={<StackHeader title={device.name} />}>
      <PowerControl device={device} />
    </Screen>
  );
}
