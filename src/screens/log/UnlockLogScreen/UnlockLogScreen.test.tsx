import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createEvent, createHome, createLock } from '@tests/support/factories';
import { ErrorReply, FakeServer } from '@tests/support/FakeServer';
import { advanceTime, pressButton, pressControl, renderApp } from '@tests/support/renderApp';

async function openLog({ events = [], gaps = [], summary = { days: [] }, ...snapshot } = {}) {
  const page = { items: events, gaps, nextCursor: null };
  const server = new FakeServer({ devices: [createLock()], ...snapshot })
    .setReply('GET /devices/lock-1/events', page)
    .setReply('GET /homes/home-1/events', page)
    .setReply('GET /homes/home-1/events/summary', summary)
    .setReply('GET /homes/home-1/events/filter-options', { locks: [], members: [] });
  const services = await renderApp(server);
  await pressButton('Smart Lock');
  await pressButton('See all');
  return { server, services };
}

async function selectToday() {
  const days = [
    { date: '2027-01-07', successCount: 5, deniedCount: 1, unconfirmedCount: 0 },
    { date: '2027-01-08', successCount: 2, deniedCount: 0, unconfirmedCount: 0 },
  ];
  const { server } = await openLog({ summary: { days } });
  await pressControl('checkbox', /2 unlocked/);
  return server;
}

async function exportLog(announcedRowCount: number, csv: string) {
  const { server, services } = await openLog();
  const file = { appendBytes: jest.fn(), share: jest.fn(), discard: jest.fn() };
  services.fileSharing.createCsvFile.mockReturnValue(file);
  server.setReply(
    'GET /homes/home-1/events/export',
    new Response(csv, { headers: { 'X-Row-Count': String(announcedRowCount) } }),
  );
  await pressButton('Export the log');
  await pressButton('Export');
  return file;
}

test('a lock without events shows the empty state', async () => {
  await openLog();

  expect(await screen.findByRole('heading', { name: 'No unlocks yet' })).toBeOnTheScreen();
});

test('the home time zone is named when the phone is in another', async () => {
  await openLog({ homes: [createHome({ timeZone: 'America/New_York' })], events: [createEvent()] });

  expect(await screen.findByText('11:46')).toBeOnTheScreen();
  expect(screen.getByText('Times are in New York time.')).toBeOnTheScreen();
});

test('an offline lock is not called up to date', async () => {
  await openLog({ devices: [createLock({ online: false })] });

  expect(screen.getByText(/Front door has been offline since 17:46/)).toBeOnTheScreen();
  expect(screen.queryByText(/Up to date/)).toBeNull();
});

test('a gap names its time range without blaming the lock', async () => {
  const gap = {
    id: 'gap-1',
    deviceName: 'Front door',
    startAt: '2027-01-08T08:00:00Z',
    endAt: '2027-01-08T09:00:00Z',
  };

  await openLog({ gaps: [gap] });

  expect(
    await screen.findByText(/^The log of Front door has a gap between .*09:00 and .*10:00/),
  ).toBeOnTheScreen();
});

test('a log that failed to load is not called up to date', async () => {
  await openLog({ summary: new ErrorReply(503, { code: 'unavailable', message: 'Porchlight is busy' }) });

  expect(await screen.findByText('Porchlight is busy')).toBeOnTheScreen();
  expect(screen.queryByText(/Up to date/)).toBeNull();
});

test('the previous day button shows that day', async () => {
  const server = await selectToday();

  await pressButton('Previous day');

  const { query } = server.getRequests('GET /homes/home-1/events').at(-1);
  expect([query.get('startDate'), query.get('endDate')]).toEqual(['2027-01-07', '2027-01-07']);
  expect(screen.getByText('5 unlocks · 1 denied')).toBeOnTheScreen();
});

test('a screen reader announces the day after a step', async () => {
  await selectToday();

  await pressButton('Previous day');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/7 January: 5 unlocked, 1 denied/),
  );
});

test('the next day button is disabled on the last day of the chart', async () => {
  await selectToday();

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('no other day can be selected offline', async () => {
  const server = await selectToday();

  server.isReachable = false;
  act(() => server.socket.onclose({ code: 1006 }));
  await advanceTime(5_000);

  expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: /5 unlocked/ })).toBeDisabled();
});

test('showing all days removes the date filter', async () => {
  await selectToday();

  await pressButton('Show all days');

  expect(screen.getByRole('button', { name: 'Dates' })).toBeOnTheScreen();
});

test('a complete export is shared', async () => {
  const file = await exportLog(2, 'header\r\nfirst\r\nsecond\r\n');

  expect(file.share).toHaveBeenCalledTimes(1);
});

test('a truncated export is discarded', async () => {
  const file = await exportLog(2, 'header\r\nfirst\r\n');

  expect(file.discard).toHaveBeenCalledTimes(1);
  expect(file.share).not.toHaveBeenCalled();
});
