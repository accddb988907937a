import { createEvent } from '@tests/support/factories';

import { buildLogRows } from './logRows';

const createPage = (items, fields = {}) => ({ items, gaps: [], nextCursor: null, ...fields });
const createEventAt = (id, time) => createEvent({ id, at: `2027-01-08T${time}:00Z` });
const listRowIds = (pages, liveEvents = []) =>
  buildLogRows(pages, liveEvents, 'Europe/Berlin').map(({ id }) => id);

test('days follow the time zone of the home', () => {
  const page = createPage([createEventAt('b', '23:00'), createEventAt('a', '22:59')]);

  expect(listRowIds([page])).toEqual(['2027-01-09', 'b', '2027-01-08', 'a']);
});

test('a live event that a page also holds appears once', () => {
  const event = createEventAt('a', '10:00');

  expect(listRowIds([createPage([event])], [event])).toEqual(['2027-01-08', 'a']);
});

test('a late event sorts by when it happened', () => {
  const page = createPage([createEventAt('b', '12:00'), createEventAt('a', '10:00')]);

  expect(listRowIds([page], [createEventAt('late', '11:00')])).toEqual(['2027-01-08', 'b', 'late', 'a']);
});

test('a late event beyond the loaded pages waits for its page', () => {
  const page = createPage([createEventAt('a', '10:00')], { nextCursor: 'next' });

  expect(listRowIds([page], [createEventAt('late', '09:00')])).toEqual(['2027-01-08', 'a']);
});

test('a gap follows the first event after it', () => {
  const gaps = [{ id: 'gap', endAt: '2027-01-08T12:00:00Z' }];
  const page = createPage([createEventAt('b', '12:00'), createEventAt('a', '10:00')], { gaps });

  expect(listRowIds([page])).toEqual(['2027-01-08', 'b', 'gap', 'a']);
});

test('a day that may continue on the next page has no count', () => {
  const page = createPage([createEventAt('b', '23:30'), createEventAt('a', '10:00')], { nextCursor: 'next' });

  const days = buildLogRows([page], [], 'Europe/Berlin').filter(({ type }) => type === 'day');

  expect(days.map(({ eventCount }) => eventCount)).toEqual([1, null]);
});
