import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { isKnownZone } from '@crew-travel/contract/time/time';
import { findCircuit, searchCircuits } from '@crew-travel/contract/venues/circuits';
import { countryCodeOf, countryName } from '@crew-travel/contract/venues/countries';
import { allAirports, searchAirports } from '../../flightData/airports';
import { quoted, type Questions } from '../importer/questions';
import type { TableRow } from '../importer/table';
import type { SeasonColumn } from './layout';

type Place = Pick<Weekend, 'timezone' | 'country'>;

const MOST_CHOICES = 6;

function zonesLike(venue: string, country: string): [zone: string, label: string][] {
  const parts = [venue, ...venue.split(/[,(/)]/).slice(0, 4)]
    .map((part) => part.trim())
    .filter((part) => part.length > 2);
  const places = [
    ...parts.flatMap(searchCircuits),
    ...parts.flatMap(searchAirports).map((airport) => ({ ...airport, name: airport.city })),
    ...(country ? allAirports().map((airport) => ({ ...airport, name: '' })) : []),
  ].filter((place) => !country || place.country === country);
  const choices = new Map<string, string>();
  for (const { zone, name, country: code } of places)
    if (!choices.has(zone)) choices.set(zone, `${name && `${name}, `}${countryName(code)} (${zone})`);
  return [...choices];
}

/** The zone that the row states, else its circuit's, else its country's only one. Nothing is guessed from a town. */
export function readPlace(row: TableRow<SeasonColumn>, questions: Questions, known?: Place): Place | null {
  const place = row.place(row.text('venue') ? 'venue' : 'name');
  const [timezone, country] = [row.text('timezone'), countryCodeOf(row.text('country')) ?? ''];
  // "BST" and "UTC+2" name no zone, since they say nothing of summer time.
  if (timezone.includes('/')) {
    if (isKnownZone(timezone)) return { timezone, country };
    return questions.askToMend(
      row.place('timezone'),
      `${quoted(timezone)} is not a time zone. Enter one such as Europe/London.`,
    );
  }
  if (known) return { timezone: known.timezone, country: country || known.country };
  const circuit = findCircuit(place.value);
  if (circuit && (!country || circuit.country === country))
    return { timezone: circuit.zone, country: circuit.country };

  const choices = zonesLike(place.value, country);
  const zone =
    (country && choices.length === 1 && choices[0]?.[0]) ||
    questions.ask({
      key: `zone ${place.value}`,
      topic: `zone ${place.value}`,
      rememberAs: `zone of ${place.value}`,
      place,
      message: `Which time zone is ${quoted(place.value)} in? For more choices, add a comma and the nearest big city.`,
      choices: choices.slice(0, MOST_CHOICES),
      accepts: isKnownZone,
      remedy: 'text',
    });
  return zone ? { timezone: zone, country } : null;
}
