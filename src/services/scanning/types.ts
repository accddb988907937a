export type DeviceScanning = object;
