import { setStringAsync } from 'expo-clipboard';

import { Chip, showToast } from '@/components/ui';

import { SCANNING_FAULT_LABELS, type ScanningFault, useScanningFaults } from '../services/scanningFaults';
import { formatDeviceName, selectUnboundDevices } from '../services/unboundDevices';
import { changeSimulator, useSimulatedDevices } from '../simulator';
import { MenuSection } from './MenuSection';

/** Creates factory-new devices, copies their codes, and sets what the phone allows Add Device to use. */
export function ScanningControls() {
  const faults = useScanningFaults();
  const devices = selectUnboundDevices(useSimulatedDevices());

  return (
    <>
      <MenuSection title="Devices to add">
        {['lock', 'switch'].map((type) => (
          <Chip
            key={type}
            icon="add"
            label={`New ${type}`}
            onPress={() => changeSimulator('POST', '/devices', { type })}
          />
        ))}
        {devices.map((device) => (
          <Chip
            key={device.hardwareId}
            label={formatDeviceName(device)}
            trailingIcon="copy-outline"
            onPress={() => setStringAsync(device.manualCode).then(() => showToast('info', 'Code copied'))}
          />
        ))}
      </MenuSection>
      <MenuSection title="Camera and Bluetooth">
        {(Object.keys(SCANNING_FAULT_LABELS) as ScanningFault[]).map((fault) => (
          <Chip
            key={fault}
            role="checkbox"
            label={SCANNING_FAULT_LABELS[fault]}
            selected={faults[fault]}
            onPress={() => useScanningFaults.setState({ [fault]: !faults[fault] })}
          />
        ))}
      </MenuSection>
    </>
  );
}
