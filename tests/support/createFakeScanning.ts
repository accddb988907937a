export function createFakeScanning() {
  return {};
}
