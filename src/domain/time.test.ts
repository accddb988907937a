import { formatDate, formatInstant } from './time';

let mockUses24HourClock: boolean;
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'fa-IR' }],
  getCalendars: () => [{ uses24hourClock: mockUses24HourClock }],
}));

test.each([
  [true, 'time', '00:15'],
  [true, 'timeWithSeconds', '00:15:07'],
  [false, 'time', '12:15 AM'],
])(
  'a time after midnight with uses24hourClock %s and format %s is %s',
  (uses24HourClock, format, expected) => {
    mockUses24HourClock = uses24HourClock;

    expect(formatInstant('2027-01-08T23:15:07Z', 'Europe/Berlin', format)).toBe(expected);
  },
);

test('a date is Gregorian in a locale with another default calendar', () => {
  expect(formatDate('2027-01-08', 'shortDateWithYear')).toBe('۸ ژانویه ۲۰۲۷');
});
