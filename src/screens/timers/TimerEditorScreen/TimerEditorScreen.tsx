import { MissingDeviceScreen } from '@/components/devices/MissingDeviceScreen';
import { useDevice } from '@/hooks/useDevices';
import type { ScreenProps } from '@/navigation/types';

import { TimerEditor } from './components/TimerEditor';

export function TimerEditorScreen({ route }: ScreenProps<'TimerEditor'>) {
  const { deviceId, timerId } = route.params;
  const device = useDevice(deviceId);
  return device ? <TimerEditor key={timerId} device={device} timerId={timerId} /> : <MissingDeviceScreen />;
}
