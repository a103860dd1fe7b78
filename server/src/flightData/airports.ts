import type { Airport } from '@crew-travel/contract/plan/weekends';
import { foldForSearch, matchRank } from '@crew-travel/contract/text/matching';
// "code|name|city|zone|country|latitude|longitude", from Open Travel Data (CC BY); see NOTICE.md.
import rows from './airports.json' with { type: 'json' };
import { BUSY_AIRPORTS } from './busyAirports';

const MAX_FOUND = 12;

const rowByCode = new Map(rows.map((row) => [row.slice(0, 3), row]));
const fameOf = new Map(BUSY_AIRPORTS.map((code, index) => [code, index]));
let searchable: string[] | undefined;

function airportOf(row: string): Airport {
  const [code = '', name = '', city = '', zone = '', country = '', latitude, longitude] = row.split('|');
  return { code, name, city, zone, country, latitude: Number(latitude), longitude: Number(longitude) };
}

export function allAirports(): Airport[] {
  return rows.map(airportOf);
}

export function findAirport(code: string): Airport | undefined {
  const row = rowByCode.get(code);
  return row ? airportOf(row) : undefined;
}

export function airportZone(code: string): string | undefined {
  return findAirport(code)?.zone;
}

/** The country with the most airports in a zone, or '' for a zone with none. */
export function countryOfZone(zone: string): string {
  const countries = rows.flatMap((row) => (row.includes(`|${zone}|`) ? airportOf(row).country : []));
  const count = (country: string): number => countries.filter((other) => other === country).length;
  return [...new Set(countries)].sort((a, b) => count(b) - count(a))[0] ?? '';
}

/** Lower is better. A busy airport leads any airstrip, unless the search is only somewhere inside a word of its name. */
function rankOf({ code, name, city }: Airport, search: string): number {
  const match = Math.min(matchRank(city, search), matchRank(`${city} ${name} ${code}`, search), 10);
  const fame = fameOf.get(code);
  return match + (fame === undefined ? 3 : fame / fameOf.size);
}

export function searchAirports(search: string): Airport[] {
  const folded = (searchable ??= rows.map((row) => foldForSearch(row.split('|', 3).join('|'))));
  const words = foldForSearch(search).split(/\s+/);
  const exact = rowByCode.get(search.toUpperCase());
  const named = rows.filter(
    (row, index) => row !== exact && words.every((word) => folded[index]?.includes(word)),
  );
  const ranked = named
    .map(airportOf)
    .map((airport) => ({ airport, rank: rankOf(airport, search) }))
    .sort((a, b) => a.rank - b.rank);
  return [...(exact ? [airportOf(exact)] : []), ...ranked.map(({ airport }) => airport)].slice(0, MAX_FOUND);
}
