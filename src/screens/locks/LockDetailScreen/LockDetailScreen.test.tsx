import { screen } from '@testing-library/react-native';

import { createLock } from '@tests/support/factories';
import { FakeServer } from '@tests/support/FakeServer';
import { pressButton, renderApp } from '@tests/support/renderApp';

test('an offline lock says what to check instead of leading to the dial', async () => {
  await renderApp(new FakeServer({ devices: [createLock({ online: false })] }));

  await pressButton(/^Front door/);

  expect(screen.getByRole('button', { name: 'Lock or unlock' })).toBeDisabled();
  expect(screen.getByText(/Check its batteries/)).toBeOnTheScreen();
});
