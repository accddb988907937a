import { ALIASES_BY_COUNTRY, ALIASES_BY_TIME_ZONE } from './timeZoneAliases';
import { getTimeZoneCity } from './timeZones';
import timeZonesByCountry from './timeZonesByCountry.json';

export interface TimeZoneOption {
  timeZone: string;
  /** The zone's own city, or the alias that matched the query. */
  name: string;
  country: string;
}

const COUNTRIES_BY_TIME_ZONE = new Map([
  ['UTC', ''],
  ...Object.entries(timeZonesByCountry).flatMap(([country, timeZones]) =>
    timeZones.map((timeZone) => [timeZone, country] as const),
  ),
]);

/** Returns lower-case words without accents or punctuation, each preceded by a space. */
function normalizeText(text: string): string {
  return ` ${text}`
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’]/g, '')
    .replace(/[\s_/,()-]+/g, ' ')
    .replaceAll('&', 'and')
    .trimEnd();
}

function createOption(timeZone: string, name = getTimeZoneCity(timeZone)): TimeZoneOption {
  return { timeZone, name, country: COUNTRIES_BY_TIME_ZONE.get(timeZone) ?? '' };
}

/** Returns 0 unless each word of the normalized `query` starts a word of the option. Higher is better. */
function scoreOption({ timeZone, name, country }: TimeZoneOption, query: string): number {
  const names = [name, country, ...(ALIASES_BY_COUNTRY[country] ?? []), timeZone].map(normalizeText);
  const searchText = names.join('');
  if (!query.split(' ').every((word) => searchText.includes(` ${word}`))) return 0;
  if (names.includes(query)) return 3;
  return normalizeText(name).startsWith(query) ? 2 : 1;
}

function findBestMatch(timeZone: string, query: string) {
  const aliases = ALIASES_BY_TIME_ZONE[timeZone] ?? [];
  return [getTimeZoneCity(timeZone), ...aliases]
    .map((name) => createOption(timeZone, name))
    .map((option) => ({ option, score: scoreOption(option, query), aliasCount: aliases.length }))
    .reduce((bestMatch, match) => (match.score > bestMatch.score ? match : bestMatch));
}

function compareNames(a: TimeZoneOption, b: TimeZoneOption): number {
  return a.name < b.name ? -1 : 1;
}

/**
 * Searches by city, region, country or IANA name, ignoring case and accents. An empty `query` lists
 * `suggestedTimeZones` and then all other zones.
 */
export function searchTimeZones(query: string, suggestedTimeZones: string[]): TimeZoneOption[] {
  const timeZones = [...COUNTRIES_BY_TIME_ZONE.keys()];
  const normalizedQuery = normalizeText(query);
  if (!normalizedQuery) {
    const otherTimeZones = timeZones.filter((timeZone) => !suggestedTimeZones.includes(timeZone));
    return [
      ...[...new Set(suggestedTimeZones)].map((timeZone) => createOption(timeZone)),
      ...otherTimeZones.map((timeZone) => createOption(timeZone)).sort(compareNames),
    ];
  }

  // The alias count approximates a zone's population, which puts New York before Adak.
  return timeZones
    .map((timeZone) => findBestMatch(timeZone, normalizedQuery))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score || b.aliasCount - a.aliasCount || compareNames(a.option, b.option))
    .map(({ option }) => option);
}
