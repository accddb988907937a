import { t } from 'i18next';

import type { Device, Schemas } from '@/api/types';
import type { DeviceScanning, NearbyDevice } from '@/services/scanning/types';

import {
  type BindingErrorCode,
  type BindingFailure,
  isWifiFailure,
  WIFI_FAILURE_FIELDS,
} from './bindingFailures';

type BindingRequest = Schemas['CreateBindingBody'];
type BindingStage = Schemas['BindingResponse']['stage'];
export type PermissionName = keyof DeviceScanning['permissions'];
type FindMethod = PermissionName | 'manual';
export type WifiField = 'wifiSsid' | 'wifiPassword';

export interface FlowState {
  /** `progress` belongs to the third step and `success` follows the fourth. */
  step: 'type' | 'find' | 'wifi' | 'progress' | 'name' | 'success';
  deviceType: Device['type'];
  findMethod: FindMethod;
  /** A permission is absent until it has been requested. */
  permissions: Partial<Record<PermissionName, 'granted' | 'denied'>>;
  nearbyDevice: NearbyDevice | null;
  typedCode: string;
  /** The scanned or typed code that the server accepted. Empty before that. */
  setupCode: string;
  wifi: Record<WifiField, string>;
  wifiErrors: Partial<Record<WifiField, string>>;
  isWifiSkipped: boolean;
  pendingBindingId: string | null;
  stage: BindingStage;
  failure: BindingFailure | null;
  deviceId: string | null;
}

export type BindingOptions = Partial<Pick<FlowState, 'deviceType' | 'isWifiSkipped'>>;

export type FlowAction =
  | { type: 'selectType'; deviceType: Device['type'] }
  | { type: 'selectFindMethod'; findMethod: FindMethod }
  | { type: 'setPermission'; name: PermissionName; isGranted: boolean }
  | { type: 'selectNearbyDevice'; nearbyDevice: NearbyDevice | null }
  | { type: 'editCode'; typedCode: string }
  | { type: 'acceptCode'; setupCode: string }
  | { type: 'discardCode' }
  | { type: 'editWifi'; field: WifiField; value: string }
  | { type: 'rejectWifi'; wifiErrors: FlowState['wifiErrors'] }
  | { type: 'startBinding'; options: BindingOptions }
  | { type: 'updateBinding'; binding: Schemas['BindingResponse'] }
  | { type: 'failBinding'; code: BindingErrorCode }
  | { type: 'finishNaming' }
  | { type: 'goBack' }
  | { type: 'restartFlow' };

export const BINDING_STAGES: BindingStage[] = ['discovering', 'connecting', 'configuring'];

export const INITIAL_FLOW_STATE: FlowState = {
  step: 'type',
  deviceType: 'lock',
  findMethod: 'camera',
  permissions: {},
  nearbyDevice: null,
  typedCode: '',
  setupCode: '',
  wifi: { wifiSsid: '', wifiPassword: '' },
  wifiErrors: {},
  isWifiSkipped: false,
  pendingBindingId: null,
  stage: 'discovering',
  failure: null,
  deviceId: null,
};

export function reduceFlow(state: FlowState, action: FlowAction): FlowState {
  switch (action.type) {
    case 'selectType':
      return { ...state, step: 'find', deviceType: action.deviceType };
    case 'selectFindMethod':
      if (action.findMethod === state.findMethod) return state;
      return { ...state, findMethod: action.findMethod, nearbyDevice: null, setupCode: '' };
    case 'setPermission':
      return applyPermission(state, action.name, action.isGranted);
    case 'selectNearbyDevice':
      return { ...state, nearbyDevice: action.nearbyDevice };
    case 'editCode':
      return { ...state, typedCode: action.typedCode };
    case 'acceptCode':
      return { ...state, step: 'wifi', setupCode: action.setupCode };
    case 'discardCode':
      return { ...state, step: 'find', setupCode: '', nearbyDevice: null, failure: null };
    case 'editWifi':
      return { ...state, wifi: { ...state.wifi, [action.field]: action.value }, wifiErrors: {} };
    case 'rejectWifi':
      return { ...state, step: 'wifi', wifiErrors: action.wifiErrors };
    case 'startBinding':
      return {
        ...state,
        ...action.options,
        step: 'progress',
        stage: 'discovering',
        failure: null,
        wifiErrors: {},
      };
    case 'updateBinding':
      return isBindingRunning(state) ? applyBinding(state, action.binding) : state;
    case 'failBinding':
      return applyFailure(state, action.code);
    case 'finishNaming':
      return { ...state, step: 'success' };
    case 'goBack':
      return getPreviousState(state) ?? state;
    case 'restartFlow':
      return {
        ...INITIAL_FLOW_STATE,
        findMethod: state.findMethod,
        permissions: state.permissions,
        wifi: state.wifi,
      };
  }
}

export function listFindMethods({ permissions }: FlowState): FindMethod[] {
  return permissions.bluetooth === 'denied' ? ['camera', 'manual'] : ['camera', 'bluetooth', 'manual'];
}

export function canGoBack(state: FlowState): boolean {
  return getPreviousState(state) !== null;
}

/** A running binding continues on the server, so leaving then discards nothing. */
export function hasUnsentEntries(state: FlowState): boolean {
  if (state.deviceId !== null || isBindingRunning(state)) return false;
  return [state.typedCode, state.setupCode, ...Object.values(state.wifi)].some((entry) => entry !== '');
}

/** Wi-Fi entries are sent exactly as typed. An empty password means an open network. */
export function createBindingRequest({
  deviceType,
  setupCode,
  wifi,
  isWifiSkipped,
}: FlowState): BindingRequest {
  const request = { type: deviceType, setupCode };
  return isWifiSkipped
    ? request
    : { ...request, wifiSsid: wifi.wifiSsid, wifiPassword: wifi.wifiPassword || null };
}

function isBindingRunning({ step, failure }: FlowState): boolean {
  return step === 'progress' && failure === null;
}

function getPreviousState(state: FlowState): FlowState | null {
  if (state.failure) return { ...state, step: 'wifi', failure: null };
  if (state.step === 'wifi') return { ...state, step: 'find' };
  if (state.step !== 'find') return null;
  return state.nearbyDevice ? { ...state, nearbyDevice: null } : { ...state, step: 'type' };
}

function applyPermission(state: FlowState, name: PermissionName, isGranted: boolean): FlowState {
  const nextState: FlowState = {
    ...state,
    permissions: { ...state.permissions, [name]: isGranted ? 'granted' : 'denied' },
  };
  if (listFindMethods(nextState).includes(state.findMethod)) return nextState;
  const findMethod = state.permissions.camera === 'denied' ? 'manual' : 'camera';
  return reduceFlow(nextState, { type: 'selectFindMethod', findMethod });
}

function applyBinding(
  state: FlowState,
  { id, stage, deviceId, error }: Schemas['BindingResponse'],
): FlowState {
  const finishedState = { ...state, stage, pendingBindingId: null };
  if (error) return applyFailure(finishedState, error.code);
  if (deviceId) return { ...finishedState, step: 'name', deviceId };
  return { ...state, stage, pendingBindingId: id };
}

function applyFailure(state: FlowState, code: BindingErrorCode): FlowState {
  if (!isWifiFailure(code)) return { ...state, failure: code };
  const wifiErrors = { [WIFI_FAILURE_FIELDS[code]]: t(`addDevice.wifi.errors.${code}`) };
  return { ...state, step: 'wifi', wifiErrors };
}
