import { screen } from '@testing-library/react-native';

import { createSwitch } from '@tests/support/factories';
import { ErrorReply } from '@tests/support/FakeServer';
import { pressControl, receiveSocketMessage, renderApp } from '@tests/support/renderApp';
import {
  createTimer,
  createTimerServer,
  openSwitchDetail,
  setTimers,
  TIMERS_ROUTE,
} from '@tests/support/timers';

test('the cards of a home get their next runs from one request', async () => {
  const server = createTimerServer();
  server.devices.push(createSwitch({ id: 'switch-2', name: 'Porch light', power: true }));
  await renderApp(server);
  const initialRequestCount = server.getRequests(TIMERS_ROUTE).length;
  setTimers(server, [
    createTimer(),
    createTimer({ deviceId: 'switch-2', action: 'off', timeOfDay: '23:00' }),
  ]);

  await receiveSocketMessage(server, 'home.changed', { resource: 'timers' });

  expect(await screen.findByText('Off · on at 07:00')).toBeOnTheScreen();
  expect(screen.getByText('On · off at 23:00')).toBeOnTheScreen();
  expect(server.getRequests(TIMERS_ROUTE)).toHaveLength(initialRequestCount + 1);
});

test('a missed run is shown with the next one', async () => {
  const timer = createTimer({ lastRunAt: '2027-01-08T06:00:00Z', lastRunStatus: 'missed' });

  await openSwitchDetail(createTimerServer([timer]));

  expect(screen.getByText('Missed today')).toBeOnTheScreen();
  expect(screen.getByText('Next run tomorrow')).toBeOnTheScreen();
});

test('a timer’s toggle changes at once and rolls back when the server refuses', async () => {
  let sendReply;
  const server = await openSwitchDetail(createTimerServer([createTimer()]));
  server.setReply('PATCH /timers/timer-1', new Promise((resolve) => (sendReply = resolve)));

  await pressControl('switch', /^Turn on at 07:00/);
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  sendReply(new ErrorReply(503, { code: 'database_unavailable', message: 'Porchlight is unavailable' }));

  expect(await screen.findByRole('switch', { name: /^Turn on at 07:00/, checked: true })).toBeOnTheScreen();
  expect(screen.getByText('Porchlight is unavailable')).toBeOnTheScreen();
});

test('a member sees timers without controls', async () => {
  await openSwitchDetail(createTimerServer([createTimer()], { canManage: false }));

  expect(screen.getByRole('button', { name: /^Turn on at 07:00/ })).toBeDisabled();
  expect(screen.queryByRole('switch', { name: /^Turn on at 07:00/ })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Add Timer' })).toBeNull();
});

test('Add Timer is disabled at the limit', async () => {
  const timers = Array.from({ length: 30 }, (_, index) => createTimer({ id: `timer-${index}` }));

  await openSwitchDetail(createTimerServer(timers));

  expect(screen.getByText('30 of 30')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add Timer' })).toBeDisabled();
});

test('a run that leaves the light as it is does not read as a change', async () => {
  const server = createTimerServer();
  setTimers(server, [createTimer({ action: 'off', timeOfDay: '23:00' })]);

  await renderApp(server);

  expect(await screen.findByText('Off · timer at 23:00')).toBeOnTheScreen();
});
