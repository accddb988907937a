import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeScanning } from './createFakeScanning';
import { FakeServer } from './FakeServer';
import { advanceTime, pressButton, renderApp } from './renderApp';

export const QR_CODE = 'MT:-24J0AFN00KA0648G00';
export const VALIDATE_ROUTE = 'POST /homes/home-1/setup-codes/validate';
export const CREATE_ROUTE = 'POST /homes/home-1/bindings';
export const PENDING_BINDING = {
  id: 'lock-1',
  status: 'pending',
  stage: 'discovering',
  deviceId: null,
  error: null,
};

export async function openFindStep(permissions = {}) {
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

export async function scanCode(text = QR_CODE) {
  fireEvent(screen.getByTestId('camera-preview'), 'scan', text);
  await advanceTime();
}
