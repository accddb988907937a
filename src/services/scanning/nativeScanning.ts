import { Linking, Platform } from 'react-native';

import { bluetoothPermission, startBluetoothScan } from './nativeBluetooth';
import { cameraPermission, CameraPreview } from './nativeCamera';
import type { DeviceScanning } from './types';

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export const nativeScanning: DeviceScanning = {
  permissions: { camera: cameraPermission, bluetooth: bluetoothPermission },
  CameraPreview,
  startBluetoothScan,
  // iOS lets an app open only its own page.
  openSettings: (page) =>
    Platform.OS === 'android' && page !== 'app'
      ? Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
      : Linking.openSettings(),
};
