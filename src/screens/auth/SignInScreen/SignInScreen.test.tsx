import { fireEvent, screen } from '@testing-library/react-native';

import { ErrorReply, FakeServer } from '@tests/support/FakeServer';
import { advanceTime, pressButton, renderApp } from '@tests/support/renderApp';

async function submitEmail(email: string, reply: unknown = {}) {
  const server = new FakeServer().setReply('POST /auth/code', reply);
  await renderApp(server, { isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  await pressButton('Send me a code');
  return server;
}

test('a field error from the server keeps what was typed', async () => {
  const fields = { email: 'Enter an e-mail address' };

  await submitEmail('alex@', new ErrorReply(422, { code: 'invalid_input', message: '', fields }));

  expect(screen.getByRole('alert', { name: /Enter an e-mail address/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('alex@');
});

test('a pasted code with separators is submitted without a tap', async () => {
  const server = await submitEmail('alex@example.com');

  fireEvent.changeText(screen.getByLabelText('Code'), ' 012-345 ');
  await advanceTime();

  expect(server.getRequests('POST /auth/verify')).toMatchObject([{ body: { code: '012345' } }]);
});

test('a new code can be requested after 30 s', async () => {
  const server = await submitEmail('alex@example.com');

  await advanceTime(30_000);
  await pressButton('Send a new code');

  expect(server.getRequests('POST /auth/code')).toHaveLength(2);
});
