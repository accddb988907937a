import type { Schemas } from '@/api/types';
import type { NearbyDevice } from '@/services/scanning/types';

const MIN_STRONG_RSSI = -60;
const MIN_MEDIUM_RSSI = -80;

export function getSignalStrength({ rssi }: NearbyDevice): 'strong' | 'medium' | 'weak' {
  if (rssi === null || rssi < MIN_MEDIUM_RSSI) return 'weak';
  return rssi < MIN_STRONG_RSSI ? 'medium' : 'strong';
}

/** A setup code's short discriminator is the top 4 of the advertised 12 bits. */
export function matchesSetupCode(device: NearbyDevice, code: Schemas['SetupCodeResponse']): boolean {
  return device.discriminator >> 8 === code.shortDiscriminator;
}
