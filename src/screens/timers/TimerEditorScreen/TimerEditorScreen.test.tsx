import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, receiveSocketMessage } from '@tests/support/renderApp';
import { createTimer, createTimerServer, openSwitchDetail, setTimers } from '@tests/support/timers';

const CREATE_ROUTE = 'POST /switches/switch-1/timers';

async function openNewTimer() {
  const server = await openSwitchDetail(createTimerServer().setReply(CREATE_ROUTE, createTimer()));
  await pressButton('Add Timer');
  return server;
}

async function openExistingTimer(fields = {}) {
  const server = await openSwitchDetail(createTimerServer([createTimer(fields)]));
  await pressButton(/^Turn on at/);
  return server;
}

test('a new timer starts today in the home’s time zone', async () => {
  const server = await openNewTimer();

  await pressButton('Save timer');

  expect(server.getRequests(CREATE_ROUTE)).toMatchObject([
    { body: { startDate: '2027-01-08', endDate: null, timeZone: 'Europe/Berlin' } },
  ]);
});

test('a weekly timer needs a weekday', async () => {
  const server = await openNewTimer();
  await pressControl('radio', 'Weekly');

  await pressButton('Save timer');

  expect(screen.getAllByText('Pick at least one day')).not.toHaveLength(0);
  expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('day 31 shows the note, and the preview skips February', async () => {
  await openNewTimer();
  await pressControl('radio', 'Monthly');

  await pressControl('checkbox', '31st');

  expect(screen.getByText(/Not every month has a 31st/)).toBeOnTheScreen();
  expect(screen.getByText(/31 March/)).toBeOnTheScreen();
  expect(screen.queryByText(/February/)).toBeNull();
});

test('a change that leaves no run in the date range shows the error at once', async () => {
  await openExistingTimer({ endDate: '2027-01-10' });
  await pressControl('radio', 'Weekly');

  await pressControl('checkbox', 'Monday');

  expect(screen.getByText(/would never run/)).toBeOnTheScreen();
});

test('the preview explains a run that a DST gap moves', async () => {
  await openExistingTimer({ timeOfDay: '02:30', startDate: '2027-03-27' });

  expect(screen.getByText('03:00')).toBeOnTheScreen();
  expect(screen.getByText(/Moved from 02:30/)).toBeOnTheScreen();
});

test('saving a paused timer resumes it', async () => {
  const server = await openExistingTimer({ enabled: false });
  server.setReply('PATCH /timers/timer-1', createTimer());

  await pressButton('Save and resume');

  expect(server.getRequests('PATCH /timers/timer-1')).toMatchObject([{ body: { enabled: true } }]);
});

test('input survives another phone’s change and a failed save', async () => {
  const server = await openExistingTimer();
  await pressButton('Later hour');
  setTimers(server, [createTimer({ timeOfDay: '22:00' })]);
  await receiveSocketMessage(server, 'home.changed', { resource: 'timers' });
  server.isReachable = false;

  await pressButton('Save timer');

  expect(await screen.findByText(/Can’t reach Porchlight/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Hour')).toHaveDisplayValue('08');
});

test('closing with changes asks first', async () => {
  await openNewTimer();
  await pressControl('radio', 'Turn off');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an hour out of range blocks saving and previews no run', async () => {
  const server = await openNewTimer();
  fireEvent.changeText(screen.getByLabelText('Hour'), '25');

  await pressButton('Save timer');

  expect(server.getRequests(CREATE_ROUTE)).toEqual([]);
  expect(screen.getByText('Correct the time to see when it runs.')).toBeOnTheScreen();
});

test('saving sends only the changed field', async () => {
  const server = await openExistingTimer();
  await pressButton('Later hour');

  await pressButton('Save timer');

  expect(server.getRequests('PATCH /timers/timer-1')[0].body).toEqual({ timeOfDay: '08:00' });
});

test('changed days are sent with their repeat', async () => {
  const server = await openExistingTimer({ repeat: 'monthly', monthDays: [1] });
  await pressControl('checkbox', '15th');

  await pressButton('Save timer');

  expect(server.getRequests('PATCH /timers/timer-1')[0].body).toEqual({
    repeat: 'monthly',
    weekdays: [],
    monthDays: [1, 15],
  });
});

test('only a retry with the same values repeats the request id', async () => {
  const server = await openNewTimer();
  server.isReachable = false;

  for (const name of ['Save timer', 'Save timer', 'Later hour', 'Save timer']) await pressButton(name);

  const [firstId, retryId, changedId] = server.getRequests(CREATE_ROUTE).map(({ body }) => body.requestId);
  expect(retryId).toBe(firstId);
  expect(changedId).toEqual(expect.any(String));
  expect(changedId).not.toBe(firstId);
});

test('the editor says so when another phone deletes its timer', async () => {
  const server = await openExistingTimer();

  setTimers(server, []);
  await receiveSocketMessage(server, 'home.changed', { resource: 'timers' });

  expect(await screen.findByText('This timer was deleted')).toBeOnTheScreen();
});

test('deleting closes the editor even if the list changes before the reply', async () => {
  const server = await openExistingTimer();
  const sendReply = server.setReply('DELETE /timers/timer-1', {}).deferReply('DELETE /timers/timer-1');
  await pressButton('Delete timer');
  await pressButton('Delete');
  setTimers(server, []);
  await receiveSocketMessage(server, 'home.changed', { resource: 'timers' });

  sendReply();

  expect(await screen.findByText('No timers yet')).toBeOnTheScreen();
});
