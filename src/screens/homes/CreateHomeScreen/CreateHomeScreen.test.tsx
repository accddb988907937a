import { fireEvent, screen } from '@testing-library/react-native';

import { FakeServer } from '@tests/support/FakeServer';
import { pressButton, renderApp } from '@tests/support/renderApp';

test('no string is rendered outside a Text, which is an error on a phone', async () => {
  await renderApp(new FakeServer({ homes: [] }));
  await screen.findByRole('heading', { name: 'Name your home' });

  const children = screen.UNSAFE_getAllByType('View').flatMap((view) => view.children);

  expect(children.filter((child) => typeof child === 'string')).toEqual([]);
});

test('a retry after a lost reply repeats the request id', async () => {
  const server = new FakeServer({ homes: [] });
  await renderApp(server);
  fireEvent.changeText(await screen.findByLabelText('Home name'), 'Cabin');
  server.isReachable = false;

  await pressButton('Create home');
  await pressButton('Create home');

  const requestIds = server.getRequests('POST /homes').map(({ body }) => body.requestId);
  expect(requestIds).toEqual([expect.any(String), requestIds[0]]);
});
