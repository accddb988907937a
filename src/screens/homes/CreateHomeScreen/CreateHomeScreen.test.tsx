import { screen } from '@testing-library/react-native';

import { FakeServer } from '@tests/support/FakeServer';
import { renderApp } from '@tests/support/renderApp';

test('no string is rendered outside a Text, which is an error on a phone', async () => {
  await renderApp(new FakeServer({ homes: [] }));
  await screen.findByRole('heading', { name: 'Name your home' });

  const children = screen.UNSAFE_getAllByType('View').flatMap((view) => view.children);

  expect(children.filter((child) => typeof child === 'string')).toEqual([]);
});
