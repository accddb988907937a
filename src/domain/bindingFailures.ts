import type { Schemas } from '@/api/types';

export type BindingErrorCode = Schemas['BindingErrorResponse']['code'];

/** The failures that the user corrects in the Wi-Fi form, with the field that shows each. */
export const WIFI_FAILURE_FIELDS = {
  wrong_wifi_password: 'wifiPassword',
  network_not_found: 'wifiSsid',
  wifi_required: 'wifiSsid',
  open_network: 'wifiPassword',
} as const;

type WifiFailure = keyof typeof WIFI_FAILURE_FIELDS;
export type BindingFailure = Exclude<BindingErrorCode, WifiFailure>;

/** The action that the flow offers after each of the other failures. */
export const FAILURE_RECOVERIES: Record<BindingFailure, 'retry' | 'changeType' | 'changeCode' | 'exit'> = {
  no_gateway: 'retry',
  device_not_found: 'retry',
  timeout: 'retry',
  refused: 'retry',
  wrong_device_type: 'changeType',
  already_bound: 'changeCode',
  wrong_setup_code: 'changeCode',
  no_bluetooth: 'changeCode',
  unsupported: 'changeCode',
  already_in_home: 'exit',
  binding_in_progress: 'exit',
};

export function isWifiFailure(code: string): code is WifiFailure {
  return code in WIFI_FAILURE_FIELDS;
}

export function isBindingFailure(code: string): code is BindingFailure {
  return code in FAILURE_RECOVERIES;
}
