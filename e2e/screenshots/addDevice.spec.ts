import type { Page } from '@playwright/test';

import { openAppAs, pressButton } from '../support/actions';
import {
  createHomeWithLock,
  createNewDevice,
  pickDevice,
  selectFindMethod,
  startAddingDevice,
  submitCode,
  submitWifi,
} from '../support/addDevice';
import { API_URL, SIMULATOR_URL, SOCKET_URL } from '../support/addresses';
import { captureScreen } from '../support/capture';
import { createAccount } from '../support/clients';
import { expect, test } from '../support/fixtures';

async function captureState(page: Page, text: string, name: string) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, `add-device-${name}`);
}

function replaceResponse(page: Page, url: string, json: object) {
  return page.route(url, (route) => route.fulfill({ json }));
}

/** Reports every binding as pending at `stage` or, with `errorCode`, as failed there. */
async function replaceBinding(page: Page, stage: string, errorCode?: string) {
  const outcome = errorCode
    ? { status: 'failed', error: { code: errorCode } }
    : { status: 'pending', error: null };
  const binding = { id: 'binding-1', stage, deviceId: null, ...outcome };
  await replaceResponse(page, `${API_URL}/homes/*/bindings`, binding);
  await replaceResponse(page, `${API_URL}/bindings/*`, binding);
}

/** Hides the unbound devices of other tests from the stand-ins. */
async function createOnlyNearbyDevices(page: Page) {
  const devices = { lightSwitch: await createNewDevice('switch'), lock: await createNewDevice('lock') };
  await replaceResponse(page, `${SIMULATOR_URL}/devices`, { items: Object.values(devices) });
  return devices;
}

function setScanningFaults(page: Page, faults: object) {
  return page.addInitScript(
    (value) => Object.assign(globalThis, { porchlightScanningFaults: value }),
    faults,
  );
}

test('the four steps', async ({ page, demo }) => {
  const { lock } = await createOnlyNearbyDevices(page);
  await openAppAs(page, demo.users.Alex);
  await pressButton(page, 'Add device');
  await captureState(page, 'What are you adding?', 'type');
  await pressButton(page, 'Door lock');
  await captureState(page, lock.printedCode, 'scan');
  await pickDevice(page, lock);
  await captureState(page, 'Connect it to Wi-Fi', 'wifi');
  await submitWifi(page, 'Flat 2.4G', 'wrong-password');
  await captureState(page, 'Wrong Wi-Fi password', 'wrong-password');
  await submitWifi(page, 'missing-network');
  await captureState(page, 'Network not found', 'network-not-found');
  await submitWifi(page);
  await page.getByLabel('Device name').fill('Side door by the bicycle shed');
  await page.getByRole('radio', { name: 'Courtyard' }).click();
  await captureState(page, 'Name your lock', 'name');
  await pressButton(page, 'Finish');
  await captureState(page, 'is ready', 'success');
});

test('other ways to find a device', async ({ page, demo }) => {
  const { lightSwitch } = await createOnlyNearbyDevices(page);
  await openAppAs(page, demo.users.Alex);
  await startAddingDevice(page, 'switch');
  await pickDevice(page, lightSwitch);
  await expect(page.getByLabel('Network name')).toBeVisible();
  await pressButton(page, 'Back');
  await captureState(page, 'Code scanned', 'scanned');
  await selectFindMethod(page, 'Nearby');
  await captureState(page, 'Very close', 'nearby');
  await pickDevice(page, lightSwitch);
  await captureState(page, 'to show that it’s yours', 'nearby-code');
  await selectFindMethod(page, 'Type code');
  await captureState(page, '11 or 21 digits', 'code');
  await submitCode(page, '3497-011-2333');
  await captureState(page, 'This is not a device code', 'code-invalid');
  await pressButton(page, 'Close');
  await captureState(page, 'Discard your changes?', 'discard');
});

test('progress and failures', async ({ page, demo }) => {
  const { lightSwitch } = await createOnlyNearbyDevices(page);
  await openAppAs(page, demo.users.Alex);
  await startAddingDevice(page, 'lock');
  await pickDevice(page, lightSwitch);
  await submitWifi(page);
  await captureState(page, 'This is not a lock', 'wrong-type');

  await replaceBinding(page, 'connecting');
  await pressButton(page, 'Add as a switch');
  await expect(page.getByRole('group', { name: 'Joining your network: In progress' })).toBeVisible();
  await captureState(page, 'Connecting your switch', 'progress');
  await replaceBinding(page, 'connecting', 'timeout');
  await captureState(page, 'It didn’t respond in time', 'timeout');
});

test('limits of the gateway', async ({ page, demo }) => {
  const { lock } = await createOnlyNearbyDevices(page);
  await openAppAs(page, demo.users.Alex);
  await startAddingDevice(page, 'lock');
  await pickDevice(page, lock);
  await replaceBinding(page, 'discovering', 'open_network');
  await submitWifi(page, 'Guest network', '');
  await captureState(page, 'Enter the password', 'open-network');
  await replaceBinding(page, 'discovering', 'no_bluetooth');
  await submitWifi(page);
  await captureState(page, 'Your hub has no Bluetooth', 'no-bluetooth');
});

test('a device of another home', async ({ page, demo }) => {
  const { lock } = await createOnlyNearbyDevices(page);
  await createHomeWithLock(await createAccount(), lock);

  await openAppAs(page, demo.users.Alex);
  await startAddingDevice(page, 'lock');
  await pickDevice(page, lock);
  await captureState(page, 'Already bound to another home', 'already-bound');
});

test('denied permissions', async ({ page, demo }) => {
  await setScanningFaults(page, { isCameraDenied: true, isBluetoothDenied: true });
  await openAppAs(page, demo.users.Alex);
  await startAddingDevice(page, 'lock');
  await captureState(page, 'Camera access is off', 'camera-denied');
  await pressButton(page, 'Search nearby');
  await captureState(page, 'needs Bluetooth access', 'bluetooth-denied');
});

test('Bluetooth switched off', async ({ page, demo }) => {
  await setScanningFaults(page, { isBluetoothOff: true });
  await openAppAs(page, demo.users.Alex);
  await startAddingDevice(page, 'lock');
  await selectFindMethod(page, 'Nearby');
  await captureState(page, 'Bluetooth is off', 'bluetooth-off');
});

test('an empty search', async ({ page, demo }) => {
  await page.clock.install();
  await replaceResponse(page, `${SIMULATOR_URL}/devices`, { items: [] });
  await openAppAs(page, demo.users.Alex);
  await startAddingDevice(page, 'lock');
  await selectFindMethod(page, 'Nearby');
  await captureState(page, 'Searching nearby', 'searching');
  await page.clock.fastForward(20_000);
  await captureState(page, 'Nothing found nearby', 'nothing-found');
});

test('no gateway', async ({ page, demo }) => {
  await replaceResponse(page, `${API_URL}/homes/*/gateway`, { status: 'unregistered' });
  await openAppAs(page, demo.users.Alex);
  await pressButton(page, 'Add device');
  await captureState(page, 'This home needs a Porchlight hub', 'no-hub');
  await replaceResponse(page, `${API_URL}/homes/*/gateway`, { status: 'disconnected' });
  await captureState(page, 'Your Porchlight hub is offline', 'hub-offline');
});

test('a lost connection', async ({ page, demo }) => {
  const { lock } = await createOnlyNearbyDevices(page);
  let closeSocket: (() => Promise<void>) | undefined;
  await page.routeWebSocket(SOCKET_URL, (socket) => {
    if (closeSocket) return socket.close();
    socket.connectToServer();
    closeSocket = () => socket.close();
  });
  await openAppAs(page, demo.users.Alex);
  await startAddingDevice(page, 'lock');
  await pickDevice(page, lock);
  await page.getByLabel('Network name').fill('Flat 2.4G ');
  await page.getByLabel('Wi-Fi password').focus();
  await closeSocket?.();
  await expect(page.getByRole('button', { name: 'Connect', exact: true })).toBeDisabled();
  await captureState(page, 'ends with a space', 'offline');
});
