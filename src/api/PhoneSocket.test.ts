import { FakeSocket } from '@tests/support/FakeServer';

import { PhoneSocket } from './PhoneSocket';

function connectSocket() {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const sockets = [];
  const callbacks = { onMessage: jest.fn(), onDisconnect: jest.fn(), onUnauthorized: jest.fn() };
  const openSocket = () => {
    sockets.push(new FakeSocket());
    return sockets.at(-1);
  };
  new PhoneSocket({ token: 'token-1', openSocket, ...callbacks }).connect();
  return { sockets, ...callbacks };
}

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('sends the token as its first message', () => {
  const { sockets } = connectSocket();

  sockets[0].onopen();

  expect(sockets[0].sentMessages).toEqual([{ type: 'auth', token: 'token-1' }]);
});

test('doubles the reconnection delay up to 15 s', () => {
  const { sockets } = connectSocket();

  const delaysMs = Array.from({ length: 7 }, () => {
    const closedAt = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });

  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('treats 30 s without a heartbeat as a disconnection', () => {
  const { sockets, onDisconnect } = connectSocket();
  sockets[0].receiveMessage({ type: 'ready' });

  jest.advanceTimersByTime(30_000);

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('does not reconnect after the server rejects the token', () => {
  const { sockets, onUnauthorized } = connectSocket();

  sockets[0].onclose({ code: 4401 });
  jest.advanceTimersByTime(60_000);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});
