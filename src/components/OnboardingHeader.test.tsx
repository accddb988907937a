import { FakeServer } from '@tests/support/FakeServer';
import { pressButton, renderApp } from '@tests/support/renderApp';

test('a user without a home can delete the account', async () => {
  const server = new FakeServer({ homes: [] }).setReply('DELETE /me', {});
  await renderApp(server);

  await pressButton('Account');
  await pressButton(/Delete account/);
  await pressButton('Delete');

  expect(server.getRequests('DELETE /me')).toHaveLength(1);
});
