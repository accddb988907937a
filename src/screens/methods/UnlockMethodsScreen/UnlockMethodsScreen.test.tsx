import { screen } from '@testing-library/react-native';

import { createEvent, createLock, NOW } from '@tests/support/factories';
import { ErrorReply, FakeServer } from '@tests/support/FakeServer';
import { advanceTime, pressButton, renderApp } from '@tests/support/renderApp';

const EVENTS_ROUTE = 'GET /homes/home-1/events';
const LAST_USE = createEvent({
  id: 'last-use',
  at: '2027-01-08T08:02:03Z',
  method: 'password',
  methodId: 'method-1',
});
const OTHER_METHOD_USE = {
  ...LAST_USE,
  id: 'other-method',
  at: '2027-01-08T15:00:00Z',
  methodId: 'method-2',
};
const METHOD = {
  id: 'method-1',
  deviceId: 'lock-1',
  kind: 'password',
  label: 'Cleaner',
  status: 'active',
  createdAt: NOW,
  lastUsedAt: LAST_USE.at,
};

function createPage(items, nextCursor = null) {
  return { items, gaps: [], nextCursor };
}

/** A cursor is an index into `replies`. */
async function openLastUse(replies) {
  const server = new FakeServer({ devices: [createLock()] })
    .setReply('GET /devices/lock-1/methods', { items: [METHOD], limits: { kinds: [] }, holders: [] })
    .setReply(EVENTS_ROUTE, ({ query }) => replies[Number(query.get('cursor'))]);
  await renderApp(server);
  await pressButton(/^Front door/);
  await pressButton(/Unlock Methods/);
  await pressButton(/Cleaner/);
  await pressButton(/Last used/);
  return server;
}

test('the last use opens the newest successful event of that method', async () => {
  const deniedAttempt = { ...LAST_USE, id: 'denied', at: '2027-01-08T12:00:00Z', result: 'denied' };
  const earlierUse = { ...LAST_USE, id: 'earlier-use', at: '2027-01-08T07:00:00Z' };

  await openLastUse([createPage([OTHER_METHOD_USE, deniedAttempt, LAST_USE, earlierUse])]);

  expect(await screen.findByText(/09:02:03 Berlin time/)).toBeOnTheScreen();
});

test('the last use is found on a later page', async () => {
  const server = await openLastUse([
    createPage([OTHER_METHOD_USE], '1'),
    createPage([{ ...OTHER_METHOD_USE, id: 'second-page' }], '2'),
    createPage([LAST_USE]),
  ]);

  expect(await screen.findByText(/09:02:03 Berlin time/)).toBeOnTheScreen();
  expect(server.getRequests(EVENTS_ROUTE)).toHaveLength(3);
});

test('a failed page stops the search for the last use', async () => {
  const failure = new ErrorReply(503, { code: 'unavailable', message: 'Porchlight is busy' });
  const server = await openLastUse([createPage([OTHER_METHOD_USE], '1'), failure]);

  await screen.findByText('Porchlight is busy');
  await advanceTime(5_000);

  expect(server.getRequests(EVENTS_ROUTE)).toHaveLength(2);
});

async function openMethodWithEndedAccess() {
  const items = [{ ...METHOD, isDisablePending: true, canDelete: true }];
  const server = new FakeServer({ devices: [createLock({ online: false })] });
  await renderApp(
    server.setReply('GET /devices/lock-1/methods', { items, limits: { kinds: [] }, holders: [] }),
  );
  await pressButton(/^Front door/);
  await pressButton(/Unlock Methods/);
  await pressButton(/Cleaner/);
}

test('ended access that the lock has not confirmed shows a warning on the row and the sheet', async () => {
  await openMethodWithEndedAccess();

  expect(
    screen.getAllByText('Still works until the lock reconnects', { includeHiddenElements: true }),
  ).toHaveLength(2);
});

test('deleting a method with ended access asks for confirmation', async () => {
  await openMethodWithEndedAccess();

  await pressButton('Delete');

  expect(await screen.findByText('Delete “Cleaner”?')).toBeOnTheScreen();
});
