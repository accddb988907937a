import { act, fireEvent, screen } from '@testing-library/react-native';

import * as deviceCardModule from '@/screens/homes/HomeScreen/components/DeviceCard';

import { createEvent, createLock, createSwitch, NOW } from './support/factories';
import { FakeServer, FakeSocket } from './support/FakeServer';
import { advanceTime, pressButton, receiveSocketMessage, renderApp, restartApp } from './support/renderApp';

const ROW_HEIGHT = 64;
const cardSpy = jest.spyOn(deviceCardModule, 'DeviceCard');
const listRenderedCards = () => cardSpy.mock.calls.map(([{ name }]) => name);

async function renderHome() {
  const devices = [createLock(), createSwitch(), createSwitch({ id: 'switch-2', name: 'Porch light' })];
  const server = new FakeServer({ devices });
  const services = await renderApp(server);
  await advanceTime(10);
  cardSpy.mockClear();
  return { server, services };
}

async function scrollLog(rowIndex: number) {
  const nativeEvent = {
    contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
    contentSize: { width: 390, height: 5_100 * ROW_HEIGHT },
    layoutMeasurement: { width: 390, height: 844 },
  };
  fireEvent.scroll(screen.getByTestId('log-list'), { nativeEvent });
  await advanceTime(500);
}

test('one device update renders one card again', async () => {
  const { server } = await renderHome();

  const update = { ...createSwitch({ power: true, stateVersion: 2 }), deviceId: 'switch-1' };
  await receiveSocketMessage(server, 'switch.state', update);

  expect(listRenderedCards()).toEqual(['Desk lamp']);
});

test('a heartbeat, an unchanged snapshot and passing time render no card again', async () => {
  const { server } = await renderHome();

  act(() => server.socket.receiveMessage({ type: 'heartbeat', serverTime: NOW }));
  await receiveSocketMessage(server, 'home.changed', { resource: 'devices' });
  await advanceTime(25_000);

  expect(listRenderedCards()).toEqual([]);
});

test('the cached Home shows before any network reply', async () => {
  const { services } = await renderHome();

  await restartApp({ ...services, fetch: () => new Promise(() => {}), createSocket: () => new FakeSocket() });

  expect(screen.getByRole('button', { name: /^Front door, Locked/ })).toBeOnTheScreen();
});

test('the number of mounted log rows stays flat over 5,000 events', async () => {
  const { server } = await renderHome();
  const items = Array.from({ length: 5_000 }, (_, index) => {
    const at = new Date(Date.parse(NOW) - index * 60_000).toISOString();
    return createEvent({ id: `event-${index}`, actorName: `Person ${index}`, at });
  });
  server.setReply('GET /homes/home-1/events', { items, gaps: [], nextCursor: null });
  await pressButton('Smart Lock');
  await pressButton('See all');
  await advanceTime(10);

  for (const rowIndex of [0, 1_000, 2_000, 3_000, 4_000, 4_990]) {
    await scrollLog(rowIndex);

    expect(screen.getByText(`Person ${rowIndex}`)).toBeOnTheScreen();
    expect(screen.getAllByTestId('log-row').length).toBeLessThan(40);
  }
});
