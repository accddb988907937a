export const fakeScanning = {};
