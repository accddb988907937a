import moment from 'moment-timezone';

import { ALIASES_BY_COUNTRY, ALIASES_BY_TIME_ZONE } from './timeZoneAliases';
import timeZonesByCountry from './timeZonesByCountry.json';
import { searchTimeZones } from './timeZoneSearch';

function findTimeZones(query: string, suggestedTimeZones = []) {
  return searchTimeZones(query, suggestedTimeZones).map(({ timeZone }) => timeZone);
}

test.each([
  ['são paulo', 'America/Sao_Paulo'],
  [' NEW YORK ', 'America/New_York'],
  ['oslo', 'Europe/Oslo'],
  ['St. John’s', 'America/St_Johns'],
  ['Munich', 'Europe/Berlin'],
  ['munchen, germany', 'Europe/Berlin'],
  ['delhi', 'Asia/Kolkata'],
  ['san fran', 'America/Los_Angeles'],
  ['Germany', 'Europe/Berlin'],
  ['india', 'Asia/Kolkata'],
  ['spain', 'Europe/Madrid'],
  ['UK', 'Europe/London'],
  ['U.S.A.', 'America/New_York'],
  ['Europe/Berlin', 'Europe/Berlin'],
])('the first result for "%s" is %s', (query, expectedTimeZone) => {
  expect(findTimeZones(query)[0]).toBe(expectedTimeZone);
});

test('a result has the name that matched, once for each zone', () => {
  const berlin = { timeZone: 'Europe/Berlin', country: 'Germany' };

  expect(searchTimeZones('munich', [])).toEqual([{ ...berlin, name: 'Munich' }]);
  expect(searchTimeZones('berlin', [])).toEqual([{ ...berlin, name: 'Berlin' }]);
});

test('an unknown name has no results', () => {
  expect(findTimeZones('Atlantis')).toEqual([]);
});

test('an empty query lists each suggestion once, before the other zones', () => {
  const timeZones = findTimeZones(' ', ['Asia/Calcutta', 'Asia/Calcutta']);

  expect(timeZones.slice(0, 2)).toEqual(['Asia/Calcutta', 'Africa/Abidjan']);
});

test('the list has exactly the zones that moment-timezone assigns to a country, and UTC', () => {
  const expectedTimeZones = moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code));

  expect(new Set(findTimeZones(''))).toEqual(new Set(['UTC', ...expectedTimeZones]));
});

test('every alias belongs to a listed zone or country', () => {
  expect(findTimeZones('')).toEqual(expect.arrayContaining(Object.keys(ALIASES_BY_TIME_ZONE)));
  expect(Object.keys(timeZonesByCountry)).toEqual(expect.arrayContaining(Object.keys(ALIASES_BY_COUNTRY)));
});
