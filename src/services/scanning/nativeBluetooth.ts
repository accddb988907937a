import { type Permission as AndroidPermission, PermissionsAndroid, Platform } from 'react-native';
import { type BleError, BleErrorCode, BleManager, type Device, State } from 'react-native-ble-plx';

import { parseDiscriminator } from './advertisement';
import type { BluetoothProblem, BluetoothScanListener, Permission } from './types';

const ANDROID_12_API_LEVEL = 31;

const PROBLEMS_BY_STATE: Partial<Record<State, BluetoothProblem>> = {
  [State.PoweredOff]: 'poweredOff',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'failed',
};
const PROBLEMS_BY_ERROR_CODE: Partial<Record<BleErrorCode, BluetoothProblem>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'poweredOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

let sharedManager: BleManager | undefined;

/** Created on first use, because on iOS its creation prompts for the permission. */
function getManager(): BleManager {
  return (sharedManager ??= new BleManager());
}

/** The state stays Unknown until the user has answered the prompt. */
function waitForIosAuthorization(): Promise<boolean> {
  return new Promise((resolve) => {
    const subscription = getManager().onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state !== State.Unauthorized);
    }, true);
  });
}

/** The library reads the name of each scanned device, which requires BLUETOOTH_CONNECT. */
function listAndroidPermissions(): AndroidPermission[] {
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export const bluetoothPermission: Permission = {
  async isGranted() {
    if (Platform.OS === 'ios') return waitForIosAuthorization();
    const results = await Promise.all(listAndroidPermissions().map((name) => PermissionsAndroid.check(name)));
    return results.every(Boolean);
  },
  async requestAccess() {
    if (Platform.OS === 'ios') return waitForIosAuthorization();
    const names = listAndroidPermissions();
    const results = await PermissionsAndroid.requestMultiple(names);
    return names.every((name) => results[name] === 'granted');
  },
};

export function startBluetoothScan({ onDevice, onStatusChange }: BluetoothScanListener): () => void {
  const manager = getManager();

  function handleError(error: BleError): void {
    onStatusChange(PROBLEMS_BY_ERROR_CODE[error.errorCode] ?? 'failed');
  }

  function handleScanResult(error: BleError | null, device: Device | null): void {
    if (error) handleError(error);
    if (!device) return;
    const discriminator = parseDiscriminator(device.serviceData);
    if (discriminator === null) return;
    onDevice({ id: device.id, name: device.localName ?? device.name, discriminator, rssi: device.rssi });
  }

  function stopScan(): void {
    // A scan that cannot be stopped has already ended with its adapter.
    manager.stopDeviceScan().catch(() => undefined);
  }

  const subscription = manager.onStateChange((state) => {
    stopScan();
    const problem = PROBLEMS_BY_STATE[state];
    if (problem) onStatusChange(problem);
    if (state !== State.PoweredOn) return;
    onStatusChange('scanning');
    // A UUID filter matches the advertised service list, which a Matter advertisement can lack.
    manager.startDeviceScan([], {}, handleScanResult).catch(handleError);
  }, true);

  return () => {
    subscription.remove();
    stopScan();
  };
}
