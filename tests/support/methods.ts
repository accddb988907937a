import { fireEvent, screen } from '@testing-library/react-native';

import { createLock, NOW } from './factories';
import { FakeServer } from './FakeServer';
import { pressButton, renderApp } from './renderApp';
import { finishSheetAnimations } from './sheets';

export const CREATE_ROUTE = 'POST /devices/lock-1/methods';
const ENROLLMENT = { expiresAt: '2027-01-08T16:47:00Z', completedScanCount: 0, requiredScanCount: 0 };
const LIMITS = {
  kinds: ['fingerprint', 'password', 'card'],
  localEnrollmentKinds: [],
  capacity: 100,
  usedCount: 0,
  minPasswordLength: 6,
  maxPasswordLength: 10,
};

export async function openKindSheet(limits = {}) {
  const list = {
    items: [],
    limits: { ...LIMITS, ...limits },
    holders: [{ userId: 'user-1', displayName: 'Alex' }],
  };
  const server = new FakeServer({ devices: [createLock()] })
    .setReply('GET /devices/lock-1/methods', list)
    .setReply('DELETE /methods/method-1', {})
    .setReply(CREATE_ROUTE, ({ body: { kind, label } }) => {
      list.items = [
        { id: 'method-1', kind, label, status: 'pending', createdAt: NOW, enrollment: ENROLLMENT },
      ];
      return list.items[0];
    });
  const services = await renderApp(server);
  await pressButton(/^Front door/);
  await pressButton(/Unlock Methods/);
  fireEvent.press((await screen.findAllByRole('button', { name: 'Add a method' }))[0]);
  await finishSheetAnimations();
  return { server, services, list };
}

export async function submitPassword(password: string) {
  await pressButton(/Digits to type/);
  await finishSheetAnimations();
  fireEvent.changeText(screen.getByLabelText('Label'), 'Cleaner');
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await pressButton('Add password');
}
