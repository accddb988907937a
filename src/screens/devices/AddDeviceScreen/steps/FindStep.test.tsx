import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

import { openFindStep, scanCode, VALIDATE_ROUTE } from '@tests/support/addDevice';
import { createHome } from '@tests/support/factories';
import { ErrorReply } from '@tests/support/FakeServer';
import { advanceTime, pressButton, pressControl, receiveSocketMessage } from '@tests/support/renderApp';

test('a code typed with Persian digits is sent in ASCII', async () => {
  const { server } = await openFindStep();
  await pressControl('radio', 'Type code');
  fireEvent.changeText(screen.getByLabelText('Device code'), '۳۴۹۷۰۱۱۲۳۳۲');

  await pressButton('Continue');

  expect(server.getRequests(VALIDATE_ROUTE)).toMatchObject([{ body: { setupCode: '34970112332' } }]);
});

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
