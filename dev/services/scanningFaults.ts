import { create } from 'zustand';

export const SCANNING_FAULT_LABELS = {
  isCameraDenied: 'Deny camera',
  isBluetoothDenied: 'Deny Bluetooth',
  isBluetoothOff: 'Bluetooth off',
};

export type ScanningFault = keyof typeof SCANNING_FAULT_LABELS;
type ScanningFaults = Partial<Record<ScanningFault, boolean>>;

declare global {
  /** Set by the end-to-end tests before the bundle loads. */
  var porchlightScanningFaults: ScanningFaults | undefined;
}

export const useScanningFaults = create<ScanningFaults>(() => ({ ...globalThis.porchlightScanningFaults }));
