import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { BluetoothProblem, NearbyDevice } from '@/services/scanning/types';
import { useServices } from '@/services/services';

const SCAN_DURATION_MS = 20_000;

/** Scans for SCAN_DURATION_MS from when Bluetooth is on. Devices keep the order of their discovery. */
export function useNearbyDevices(isPermitted: boolean) {
  const { scanning } = useServices();
  const [status, setStatus] = useState<'scanning' | 'finished' | BluetoothProblem>('scanning');
  const [devicesById, setDevicesById] = useState(new Map<string, NearbyDevice>());
  const [scanNumber, setScanNumber] = useState(0);

  useEffect(() => {
    if (!isPermitted) return;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const stopScan = scanning.startBluetoothScan({
      onDevice: (device) =>
        setDevicesById((devices) =>
          devices.has(device.id) ? devices : new Map(devices).set(device.id, device),
        ),
      onStatusChange(nextStatus) {
        setStatus(nextStatus);
        clearTimeout(timeoutId);
        if (nextStatus === 'scanning') timeoutId = setTimeout(finishScan, SCAN_DURATION_MS);
      },
    });

    function finishScan(): void {
      stopScan();
      setStatus('finished');
    }

    return () => {
      clearTimeout(timeoutId);
      stopScan();
    };
  }, [isPermitted, scanning, scanNumber]);

  // Unlike Bluetooth's state, the location setting has no change event.
  useEffect(() => {
    if (status !== 'locationOff') return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setScanNumber((number) => number + 1);
    });
    return () => subscription.remove();
  }, [status]);

  function restartScan(): void {
    setStatus('scanning');
    setDevicesById(new Map());
    setScanNumber(scanNumber + 1);
  }

  return { status, devices: [...devicesById.values()], restartScan };
}
