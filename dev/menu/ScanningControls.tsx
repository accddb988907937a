export function ScanningControls() {
  return null;
}
