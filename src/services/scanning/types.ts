import type { ComponentType } from 'react';

export interface Permission {
  /** Never prompts. */
  isGranted: () => Promise<boolean>;
  /** Prompts if the system still allows it, and resolves to whether the permission is granted. */
  requestAccess: () => Promise<boolean>;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
  onError: () => void;
}

/** A Matter device in pairing mode. */
export interface NearbyDevice {
  id: string;
  name: string | null;
  discriminator: number;
  /** The signal strength in dBm. */
  rssi: number | null;
}

export type BluetoothProblem = 'poweredOff' | 'locationOff' | 'unsupported' | 'failed';

export interface BluetoothScanListener {
  /** Can be called more than once for a device. */
  onDevice: (device: NearbyDevice) => void;
  onStatusChange: (status: 'scanning' | BluetoothProblem) => void;
}

export type SettingsPage = 'app' | 'bluetooth' | 'location';

/** The ways in which the phone finds a new device. */
export interface DeviceScanning {
  permissions: Record<'camera' | 'bluetooth', Permission>;
  /** Fills its parent. Requires the camera permission. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Scans whenever Bluetooth is on, until the returned function is called. Requires its permission. */
  startBluetoothScan: (listener: BluetoothScanListener) => () => void;
  openSettings: (page: SettingsPage) => Promise<void>;
}
