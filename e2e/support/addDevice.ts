import { expect, type Page } from '@playwright/test';

import { pressButton } from './actions';
import { createApiClient, simulator } from './clients';

const TYPE_LABELS = { lock: 'Door lock', switch: 'Light switch' };

type DeviceType = keyof typeof TYPE_LABELS;

/** Creates a factory-new device. `printedCode` identifies it in the camera and Bluetooth stand-ins. */
export async function createNewDevice(type: DeviceType) {
  const device = await simulator.post('/devices', { type });
  const code: string = device.manualCode;
  return { ...device, printedCode: [code.slice(0, 4), code.slice(4, 7), code.slice(7)].join('-') };
}

/** Binds `device` to a new home of `owner` through the API. */
export async function createHomeWithLock(owner: { email: string }, device: { setupCode: string }) {
  const api = await createApiClient(owner);
  const home = await api.post('/homes', { name: 'Cabin', timeZone: 'Europe/Berlin' });
  const binding = await api.post(`/homes/${home.id}/bindings`, { type: 'lock', setupCode: device.setupCode });
  await expect.poll(() => api.get(`/bindings/${binding.id}`)).toMatchObject({ status: 'succeeded' });
}

export async function startAddingDevice(page: Page, type: DeviceType) {
  await pressButton(page, 'Add device');
  await pressButton(page, TYPE_LABELS[type]);
}

export function selectFindMethod(page: Page, name: 'Scan' | 'Nearby' | 'Type code') {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Presses the device's label in the camera stand-in, or its row in the list of nearby devices. */
export function pickDevice(page: Page, { printedCode }: { printedCode: string }) {
  return pressButton(page, new RegExp(printedCode));
}

export async function submitCode(page: Page, code: string) {
  await page.getByLabel('Device code').fill(code);
  await pressButton(page, 'Continue');
}

export async function submitWifi(page: Page, ssid = 'Flat 2.4G', password = 'correct horse') {
  await page.getByLabel('Network name').fill(ssid);
  await page.getByLabel('Wi-Fi password').fill(password);
  await pressButton(page, 'Connect');
}
