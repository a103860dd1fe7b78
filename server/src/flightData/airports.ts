import type { Airport } from '@crew-travel/contract/plan/weekends';
import { foldForSearch } from '@crew-travel/contract/text/matching';
// "code|name|city|zone|country|latitude|longitude", from Open Travel Data (CC BY); see NOTICE.md.
import rows from './airports.json' with { type: 'json' };

const MAX_FOUND = 12;

const rowByCode = new Map(rows.map((row) => [row.slice(0, 3), row]));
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

export function searchAirports(search: string): Airport[] {
  const folded = (searchable ??= rows.map((row) => foldForSearch(row.split('|', 3).join('|'))));
  const words = foldForSearch(search).split(/\s+/);
  const exact = rowByCode.get(search.toUpperCase());
  const named = rows.filter(
    (row, index) => row !== exact && words.every((word) => folded[index]?.includes(word)),
  );
  return [...(exact ? [exact] : []), ...named].slice(0, MAX_FOUND).map(airportOf);
}
