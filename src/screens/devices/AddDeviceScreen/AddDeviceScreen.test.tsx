import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { createFakeScanning } from '@tests/support/createFakeScanning';
import { createHome } from '@tests/support/factories';
import { ErrorReply, FakeServer } from '@tests/support/FakeServer';
import {
  advanceTime,
  pressButton,
  pressControl,
  receiveSocketMessage,
  renderApp,
} from '@tests/support/renderApp';

const QR_CODE = 'MT:-24J0AFN00KA0648G00';
const VALIDATE_ROUTE = 'POST /homes/home-1/setup-codes/validate';
const CREATE_ROUTE = 'POST /homes/home-1/bindings';
const PENDING_BINDING = {
  id: 'lock-1',
  status: 'pending',
  stage: 'discovering',
  deviceId: null,
  error: null,
};

async function openFindStep(permissions = {}) {
  const server = new FakeServer()
    .setReply('GET /homes/home-1/gateway', { status: 'connected' })
    .setReply(VALIDATE_ROUTE, { shortDiscriminator: 15 })
    .setReply(CREATE_ROUTE, PENDING_BINDING)
    .setReply('GET /bindings/lock-1', PENDING_BINDING);
  const scanning = createFakeScanning(permissions);
  await renderApp(server, { services: { scanning } });
  await pressButton('Add device');
  await pressButton('Door lock');
  return { server, scanning };
}

async function scanCode(text = QR_CODE) {
  fireEvent(screen.getByTestId('camera-preview'), 'scan', text);
  await advanceTime();
}

async function startBinding() {
  await scanCode();
  fireEvent.changeText(screen.getByLabelText('Network name'), 'Flat');
  await pressButton('Connect');
}

async function updateBinding(server, fields) {
  server.setReply('GET /bindings/lock-1', { ...PENDING_BINDING, ...fields });
  await advanceTime(1000);
}

describe('permissions', () => {
  test('Bluetooth is requested only when Nearby is selected', async () => {
    const { scanning } = await openFindStep();
    expect(scanning.permissions.bluetooth.requestAccess).not.toHaveBeenCalled();

    await pressControl('radio', 'Nearby');

    expect(scanning.permissions.bluetooth.requestAccess).toHaveBeenCalledTimes(1);
  });

  test('a camera permission granted in Settings starts the camera without another prompt', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener');
    const { scanning } = await openFindStep({ isCameraGranted: false });
    await pressButton('Open Settings');
    expect(scanning.openSettings).toHaveBeenCalledWith('app');

    scanning.permissions.camera.isGranted.mockResolvedValue(true);
    await act(() => addListener.mock.lastCall[1]('active'));

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
    expect(scanning.permissions.camera.requestAccess).toHaveBeenCalledTimes(1);
  });

  test('denied Bluetooth removes the search and returns to the camera', async () => {
    const { scanning } = await openFindStep({ isBluetoothGranted: false });

    await pressControl('radio', 'Nearby');

    expect(screen.queryByRole('radio', { name: 'Nearby' })).toBeNull();
    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
    expect(scanning.bluetoothListener).toBeNull();
  });

  test('a demoted admin cannot continue', async () => {
    const { server } = await openFindStep();
    server.homes = [createHome({ role: 'member', canManage: false })];

    await receiveSocketMessage(server, 'home.changed', { resource: 'home' });

    expect(screen.getByText('Ask the owner or an admin')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('a rejected code that stays in view is checked once', async () => {
    const { server } = await openFindStep();
    const message = 'This is not a device code';
    server.setReply(VALIDATE_ROUTE, new ErrorReply(422, { code: 'invalid_setup_code', message }));

    await scanCode('https://example.com');
    await scanCode('https://example.com');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(server.getRequests(VALIDATE_ROUTE)).toHaveLength(1);
  });

  test('the torch button turns the torch on', async () => {
    await openFindStep();

    await pressButton('Turn on the torch');

    expect(screen.getByTestId('camera-preview')).toHaveProp('isTorchOn', true);
  });

  test('a camera that fails to start offers the typed code', async () => {
    await openFindStep();

    fireEvent(screen.getByTestId('camera-preview'), 'error');
    await pressButton('Type the code');

    expect(screen.getByLabelText('Device code')).toBeOnTheScreen();
  });

  test('the Android back button returns to the scanned code', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openFindStep();
    await scanCode();

    await act(async () => addListener.mock.lastCall[1]());

    expect(screen.getByText('Code scanned')).toBeOnTheScreen();
  });
});

describe('nearby search', () => {
  test('a search without results ends and stops the scan', async () => {
    const { scanning } = await openFindStep();
    await pressControl('radio', 'Nearby');

    await advanceTime(20_000);

    expect(screen.getByText('Nothing found nearby')).toBeOnTheScreen();
    expect(scanning.bluetoothListener).toBeNull();
  });

  test.each([
    ['poweredOff', 'bluetooth'],
    ['locationOff', 'location'],
  ])('%s links to the %s settings', async (status, expectedPage) => {
    const { scanning } = await openFindStep();
    await pressControl('radio', 'Nearby');
    act(() => scanning.bluetoothListener.onStatusChange(status));

    await pressButton('Open Settings');

    expect(scanning.openSettings).toHaveBeenCalledWith(expectedPage);
  });

  test('the code of another device than the picked one is rejected', async () => {
    const { scanning } = await openFindStep();
    await pressControl('radio', 'Nearby');
    act(() => scanning.bluetoothListener.onDevice({ id: 'A', name: null, discriminator: 2828, rssi: -50 }));
    await pressButton(/New device/);

    fireEvent.changeText(screen.getByLabelText('Device code'), '34970112332');
    await pressButton('Continue');

    expect(screen.getByText(/belongs to a different device/)).toBeOnTheScreen();
  });
});

describe('binding', () => {
  test('a disconnected gateway suspends the flow until it returns', async () => {
    const { server } = await openFindStep();

    server.setReply('GET /homes/home-1/gateway', { status: 'disconnected' });
    await advanceTime(4000);
    expect(screen.getByText('Your Porchlight hub is offline')).toBeOnTheScreen();

    server.setReply('GET /homes/home-1/gateway', { status: 'connected' });
    await advanceTime(4000);
    expect(screen.getByText('Find your lock')).toBeOnTheScreen();
  });

  test('the checklist follows the running stage', async () => {
    const { server } = await openFindStep();
    await startBinding();

    await updateBinding(server, { stage: 'connecting' });

    expect(screen.getByLabelText('Finding the lock: Done')).toBeOnTheScreen();
    expect(screen.getByLabelText('Joining your network: In progress')).toBeOnTheScreen();
  });

  test.each([
    ['timeout', 'It didn’t respond in time', 'Try again'],
    ['device_not_found', 'Device not found', 'Try again'],
    ['wrong_device_type', 'This is not a lock', 'Add as a switch'],
    ['already_bound', 'Already bound to another home', 'Use another code'],
    ['already_in_home', 'Already in this home', 'Go to Home'],
  ])('%s shows its cause and its recovery', async (code, expectedTitle, expectedAction) => {
    const { server } = await openFindStep();
    await startBinding();

    await updateBinding(server, { status: 'failed', error: { code } });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: expectedAction })).toBeEnabled();
  });

  test('a retry after a refusal sends the same entries', async () => {
    const { server } = await openFindStep();
    server.setReply(CREATE_ROUTE, new ErrorReply(409, { code: 'no_gateway', message: 'No hub' }));
    await startBinding();

    await pressButton('Try again');

    const expectedBody = { type: 'lock', setupCode: QR_CODE, wifiSsid: 'Flat', wifiPassword: null };
    expect(server.getRequests(CREATE_ROUTE).map(({ body }) => body)).toEqual([expectedBody, expectedBody]);
  });

  test('a success after failed polls opens the last step and completes the guide', async () => {
    const { server } = await openFindStep();
    await startBinding();
    server.isReachable = false;
    await advanceTime(2000);
    server.isReachable = true;

    await updateBinding(server, { status: 'succeeded', deviceId: 'lock-1' });

    expect(screen.getByText('Name your lock')).toBeOnTheScreen();
    expect(server.getRequests('POST /me/guides/bind/complete')).toHaveLength(1);
  });
});
