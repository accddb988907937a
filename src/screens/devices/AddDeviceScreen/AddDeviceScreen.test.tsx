import { fireEvent, screen } from '@testing-library/react-native';

import { CREATE_ROUTE, openFindStep, PENDING_BINDING, QR_CODE, scanCode } from '@tests/support/addDevice';
import { createLock } from '@tests/support/factories';
import { ErrorReply } from '@tests/support/FakeServer';
import { advanceTime, pressButton, receiveSocketMessage } from '@tests/support/renderApp';

async function startBinding() {
  await scanCode();
  fireEvent.changeText(screen.getByLabelText('Network name'), 'Flat');
  await pressButton('Connect');
}

async function updateBinding(server, fields) {
  server.setReply('GET /bindings/lock-1', { ...PENDING_BINDING, ...fields });
  await advanceTime(1000);
}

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

describe('naming', () => {
  async function openNameStep() {
    const { server } = await openFindStep();
    await startBinding();
    server.devices = [createLock()];
    await updateBinding(server, { status: 'succeeded', deviceId: 'lock-1' });
    return server;
  }

  test('the step ends when another phone removes the device', async () => {
    const server = await openNameStep();

    server.devices = [];
    await receiveSocketMessage(server, 'home.changed', { resource: 'devices' });

    expect(await screen.findByText('This device is gone')).toBeOnTheScreen();
  });

  test('a room that was not chosen is not sent', async () => {
    const server = await openNameStep();
    fireEvent.changeText(screen.getByDisplayValue('Door lock'), 'Shed');

    await pressButton('Finish');

    expect(server.getRequests('PATCH /devices/lock-1')[0].body).toEqual({ name: 'Shed' });
  });
});
