import { foldText } from '@crew-travel/contract/people/names';
import type { Airport } from '@crew-travel/contract/plan/weekends';
// "code|name|city|zone", from Open Travel Data (CC BY); see NOTICE.md.
import rows from './airports.json' with { type: 'json' };

const MAX_FOUND = 12;

const rowByCode = new Map(rows.map((row) => [row.slice(0, 3), row]));
let searchable: string[] | undefined;

function airportOf(row: string): Airport {
  const [code = '', name = '', city = '', zone = ''] = row.split('|');
  return { code, name, city, zone };
}

export function airportZone(code: string): string | undefined {
  const row = rowByCode.get(code);
  return row && airportOf(row).zone;
}

export function searchAirports(search: string): Airport[] {
  const folded = (searchable ??= rows.map((row) => foldText(row.slice(0, row.lastIndexOf('|')))));
  const words = foldText(search).split(/\s+/);
  const exact = rowByCode.get(search.toUpperCase());
  const named = rows.filter(
    (row, index) => row !== exact && words.every((word) => folded[index]?.includes(word)),
  );
  return [...(exact ? [exact] : []), ...named].slice(0, MAX_FOUND).map(airportOf);
}
