import { Chip } from '@/components/ui';
import { useHomeStore } from '@/stores/homeStore';

import { changeSimulator, useSimulatedDevices } from '../simulator';

/** Appears while one of the user's locks waits for a finger or a card. */
export function EnrollmentControl() {
  const devices = Object.values(useHomeStore((state) => state.devicesById));
  const lock = useSimulatedDevices().find(
    ({ enrolling, hardwareId }) => enrolling && devices.some((device) => device.hardwareId === hardwareId),
  );
  if (!lock) return null;

  return (
    <Chip
      selected
      icon="finger-print"
      label="Scan at the lock"
      onPress={() => changeSimulator('POST', `/devices/${lock.hardwareId}/enrollment-scans`)}
    />
  );
}
