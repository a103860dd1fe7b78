import { bestMatches, wordsOf } from '../text/matching';
import { CIRCUIT_ROWS } from './circuitRows';

export interface Circuit {
  name: string;
  /** Its town first. */
  otherNames: string[];
  zone: string;
  /** ISO 3166, such as GB. */
  country: string;
  latitude: number;
  longitude: number;
}

export const CIRCUITS = CIRCUIT_ROWS.trim()
  .split('\n')
  .map((row): Circuit => {
    const [name = '', others, zone = '', country = '', latitude, longitude] = row.split('|');
    const otherNames = others ? others.split(',') : [];
    return { name, otherNames, zone, country, latitude: Number(latitude), longitude: Number(longitude) };
  });

const ANY_CIRCUIT =
  /^(circuito?|autodrom[eo]?|interna[tcz]ionale?|nazionale|motor|speedway|raceway|racing|course|street|track|the|of|d[eio]|del|la)$/;

const namesOf = ({ name, otherNames }: Circuit): string[] => [name, ...otherNames];
const telling = (name: string): string =>
  wordsOf(name)
    .filter((word) => !ANY_CIRCUIT.test(word))
    .join(' ');
const tellingNames = CIRCUITS.map((circuit) => namesOf(circuit).map(telling));

export function searchCircuits(search: string): Circuit[] {
  const named = findCircuit(search);
  return [...new Set([...(named ? [named] : []), ...bestMatches(CIRCUITS, search, namesOf)])];
}

/** The circuit that a venue names, in words that are all its own: "Circuit de Spa" does, and "Spa Hotel, Bath" does not. */
export function findCircuit(venue: string): Circuit | undefined {
  const written = telling(venue);
  const words = written.split(' ');
  return CIRCUITS.find((_, index) => {
    const names = tellingNames[index] ?? [];
    if (!names.some((name) => ` ${written} `.includes(` ${name} `))) return false;
    const own = names.join(' ').split(' ');
    return words.every((word) => own.includes(word));
  });
}

/** The country of a listed circuit, unless the zone shows that the venue is a namesake elsewhere. */
export function countryOfVenue({ venue, timezone }: { venue: string; timezone: string }): string {
  const circuit = findCircuit(venue);
  return circuit?.zone === timezone ? circuit.country : '';
}
