import type { SimulatedDevice } from '../simulator';

/** Returns the devices in pairing mode, newest first. */
export function selectUnboundDevices(devices: SimulatedDevice[]): SimulatedDevice[] {
  return devices.filter(({ commissioned, online }) => online && !commissioned).reverse();
}

/** The name contains the manual code, since a simulated device has no label to read it from. */
export function formatDeviceName({ type, manualCode }: SimulatedDevice): string {
  return `${type === 'lock' ? 'Lock' : 'Switch'} ${manualCode.replace(/(\d{4})(\d{3})/, '$1-$2-')}`;
}
