const MATTER_SERVICE_UUID = '0000fff6-0000-1000-8000-00805f9b34fb';
const SERVICE_DATA_BYTE_COUNT = 8;
const COMMISSIONABLE_OPCODE = 0;
const DISCRIMINATOR_MASK = 0x0fff;

/** `serviceData` maps service UUIDs to base64. Returns null unless a commissionable Matter device sent it. */
export function parseDiscriminator(serviceData: Record<string, string> | null): number | null {
  const bytes = atob(serviceData?.[MATTER_SERVICE_UUID] ?? '');
  if (bytes.length < SERVICE_DATA_BYTE_COUNT || bytes.charCodeAt(0) !== COMMISSIONABLE_OPCODE) return null;
  return (bytes.charCodeAt(1) | (bytes.charCodeAt(2) << 8)) & DISCRIMINATOR_MASK;
}
