import { createElement } from 'react';
import { View } from 'react-native';

function createPermission(isGranted: boolean) {
  return { isGranted: jest.fn(async () => isGranted), requestAccess: jest.fn(async () => isGranted) };
}

/** Fire `scan` or `error` on the view `camera-preview`, and call `bluetoothListener` while a scan runs. */
export function createFakeScanning({ isCameraGranted = true, isBluetoothGranted = true } = {}) {
  const scanning = {
    permissions: {
      camera: createPermission(isCameraGranted),
      bluetooth: createPermission(isBluetoothGranted),
    },
    CameraPreview: (props) => createElement(View, { ...props, testID: 'camera-preview' }),
    bluetoothListener: null,
    startBluetoothScan(listener) {
      scanning.bluetoothListener = listener;
      listener.onStatusChange('scanning');
      return () => (scanning.bluetoothListener = null);
    },
    openSettings: jest.fn(async () => {}),
  };
  return scanning;
}
