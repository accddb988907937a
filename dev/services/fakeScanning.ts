import { showToast } from '@/components/ui';
import type { BluetoothScanListener, DeviceScanning, Permission } from '@/services/scanning/types';

import { requestSimulator, type SimulatedDevice } from '../simulator';
import { FakeCameraPreview } from './FakeCameraPreview';
import { type ScanningFault, useScanningFaults } from './scanningFaults';
import { formatDeviceName, selectUnboundDevices } from './unboundDevices';

const ADVERTISING_INTERVAL_MS = 600;
const NEWEST_DEVICE_RSSI = -50;
const RSSI_STEP = -15;

function createPermission(denial: ScanningFault): Permission {
  const isGranted = async () => !useScanningFaults.getState()[denial];
  return { isGranted, requestAccess: isGranted };
}

function startBluetoothScan({ onDevice, onStatusChange }: BluetoothScanListener): () => void {
  function reportStatus(): void {
    onStatusChange(useScanningFaults.getState().isBluetoothOff ? 'poweredOff' : 'scanning');
  }

  async function reportDevices(): Promise<void> {
    if (useScanningFaults.getState().isBluetoothOff) return;
    const { items } = await requestSimulator<{ items: SimulatedDevice[] }>('GET', '/devices');
    selectUnboundDevices(items).forEach((device, index) =>
      onDevice({
        id: device.hardwareId,
        name: formatDeviceName(device),
        discriminator: device.discriminator,
        rssi: NEWEST_DEVICE_RSSI + index * RSSI_STEP,
      }),
    );
  }

  reportStatus();
  const unsubscribe = useScanningFaults.subscribe(reportStatus);
  const intervalId = setInterval(
    () => reportDevices().catch(() => onStatusChange('failed')),
    ADVERTISING_INTERVAL_MS,
  );
  return () => {
    unsubscribe();
    clearInterval(intervalId);
  };
}

export const fakeScanning: DeviceScanning = {
  permissions: {
    camera: createPermission('isCameraDenied'),
    bluetooth: createPermission('isBluetoothDenied'),
  },
  CameraPreview: FakeCameraPreview,
  startBluetoothScan,
  openSettings: async (page) =>
    showToast('info', `A phone opens its ${page} settings. Use the Simulator menu.`),
};
