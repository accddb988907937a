import { act, screen } from '@testing-library/react-native';

import { changeAppState } from './support/appState';
import { FakeServer } from './support/FakeServer';
import { advanceTime, renderApp } from './support/renderApp';

/** iOS reports the lost socket as soon as the app runs again, which is before it is active. */
function suspendAndResume(server: FakeServer) {
  act(() => {
    ['inactive', 'background', 'inactive'].forEach(changeAppState);
    server.socket.onclose({ code: 1006 });
    changeAppState('active');
  });
}

test('a socket that the system closed during a suspension shows no offline banner', async () => {
  const server = new FakeServer();
  await renderApp(server);

  suspendAndResume(server);

  expect(screen.queryByText(/No connection/)).toBeNull();
});

test('the offline banner appears when the server is unreachable after a suspension', async () => {
  const server = new FakeServer();
  await renderApp(server);
  server.isReachable = false;

  suspendAndResume(server);
  await advanceTime();

  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});
