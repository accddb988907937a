export const nativeScanning = {};
