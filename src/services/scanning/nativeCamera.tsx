import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, Permission } from './types';

export const cameraPermission: Permission = {
  isGranted: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};

export function CameraPreview({ isTorchOn, onScan, onError }: CameraPreviewProps) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
