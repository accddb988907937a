import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, State } from 'react-native-ble-plx';

import { bluetoothPermission, startBluetoothScan } from './nativeBluetooth';

const mockManager = {
  stateListener: null,
  scanListener: null,
  onStateChange(listener) {
    this.stateListener = listener;
    return { remove: () => (this.stateListener = null) };
  },
  async startDeviceScan(_uuids, _options, listener) {
    this.scanListener = listener;
  },
  async stopDeviceScan() {
    this.scanListener = null;
  },
};

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: function () {
    return mockManager;
  },
}));

afterEach(() => jest.restoreAllMocks());

function startScan(state) {
  const listener = { onDevice: jest.fn(), onStatusChange: jest.fn() };
  const stopScan = startBluetoothScan(listener);
  mockManager.stateListener(state);
  return { ...listener, stopScan };
}

test('the scan starts only once Bluetooth is on', () => {
  const { onStatusChange } = startScan(State.PoweredOff);
  expect(mockManager.scanListener).toBeNull();

  mockManager.stateListener(State.PoweredOn);

  expect(mockManager.scanListener).not.toBeNull();
  expect(onStatusChange.mock.calls).toEqual([['poweredOff'], ['scanning']]);
});

test('only Matter devices are reported', () => {
  const { onDevice } = startScan(State.PoweredOn);
  const serviceData = { '0000fff6-0000-1000-8000-00805f9b34fb': 'AAwL8f8BgAA=' };

  mockManager.scanListener(null, { id: 'A', name: 'Headphones', serviceData: null });
  mockManager.scanListener(null, { id: 'B', localName: 'Lock', rssi: -50, serviceData });

  expect(onDevice.mock.calls).toEqual([[{ id: 'B', name: 'Lock', discriminator: 2828, rssi: -50 }]]);
});

test('disabled location services have their own status', () => {
  const { onStatusChange } = startScan(State.PoweredOn);

  mockManager.scanListener({ errorCode: BleErrorCode.LocationServicesDisabled }, null);

  expect(onStatusChange).toHaveBeenLastCalledWith('locationOff');
});

test('stopping ends the scan and the state subscription', () => {
  startScan(State.PoweredOn).stopScan();

  expect(mockManager).toMatchObject({ stateListener: null, scanListener: null });
});

test.each([
  [State.Unauthorized, false],
  [State.PoweredOff, true],
])('on iOS the state %s after the prompt resolves the permission to %s', async (state, expectedResult) => {
  const request = bluetoothPermission.requestAccess();

  mockManager.stateListener(State.Unknown);
  mockManager.stateListener(state);

  expect(await request).toBe(expectedResult);
});

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('Android API level %d requests %j', async (apiLevel, expectedNames) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const results = Object.fromEntries(expectedNames.map((name) => [name, 'granted']));
  const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue(results);

  expect(await bluetoothPermission.requestAccess()).toBe(true);
  expect(requestMultiple).toHaveBeenCalledWith(expectedNames);
});
