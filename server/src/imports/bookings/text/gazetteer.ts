import { kilometresBetween } from '@crew-travel/contract/flights/distance';
import { allAirports, findAirport } from '../../../flightData/airports';
import { BUSY_AIRPORTS, DOMESTIC_NAMESAKES } from '../../../flightData/busyAirports';
import { AIRPORT_NAMES, CITY_NAMES, SECOND_AIRPORTS } from './placeNames';
import { plainLetters } from './scanner';

/** How surely the words point at one airport. */
export const Precision = { city: 0, name: 1, code: 2 };

export interface Place {
  codes: string[];
  precision: number;
}

const SAME_AREA_KM = 100;
const GENERIC = new Set(['airport', 'international', 'intl', 'apt', 'aeroport', 'regional']);
/** Part of an airport's name only beside its city. */
const EVERYDAY =
  /^(?:city|capital|national|central|south|north|west|metropolitan|municipal|county|field|island|new)$/;

export const REGULAR_AIRPORTS = new Set([...BUSY_AIRPORTS, ...SECOND_AIRPORTS]);
let placesByPhrase: Map<string, Place> | undefined;

export function wordsIn(name: string): string[] {
  return (
    plainLetters(name)
      .toLowerCase()
      .match(/[a-z]+/g) ?? []
  );
}

function listed(table: string, precision: number): [string, Place][] {
  return table.split(';').flatMap((entry) => {
    const [codes = '', names = ''] = entry.split(':');
    const place = { codes: codes.trim().split(' '), precision };
    return names.split(',').map((name): [string, Place] => [name.trim(), place]);
  });
}

function gathered(phrases: [string[], string][], precision: number): Map<string, Place> {
  const places = new Map<string, Place>();
  for (const [words, code] of phrases) {
    const phrase = words.join(' ');
    const codes = new Set(places.get(phrase)?.codes).add(code);
    if (phrase.length > 3 && !EVERYDAY.test(phrase)) places.set(phrase, { codes: [...codes], precision });
  }
  return places;
}

function compile(): Map<string, Place> {
  const small: [string[], string][] = [];
  const names: [string[], string][] = [];
  const cities: [string[], string][] = [];
  for (const airport of allAirports()) {
    const [name, city, { code }] = [wordsIn(airport.name), wordsIn(airport.city), airport];
    const short = name.filter((word) => !GENERIC.has(word));
    const own = short.filter((word) => !city.includes(word));
    if (REGULAR_AIRPORTS.has(code)) {
      names.push([name, code], [name.filter((word) => word !== 'airport'), code], [short, code], [own, code]);
      if (!SECOND_AIRPORTS.includes(code)) cities.push([city, code]);
    } else if (short.length > 0 && !EVERYDAY.test(short.join(' '))) {
      small.push([[...short, 'airport'], code]);
      small.push([[...city, 'airport'], code]);
      if (city.length > 0 && own.length > 0) small.push([[...city, ...own], code]);
    }
  }
  // A later meaning replaces an earlier one.
  return new Map([
    ...gathered(small, Precision.city),
    ...gathered(names, Precision.name),
    ...gathered(cities, Precision.city),
    ...listed(CITY_NAMES, Precision.city),
    ...listed(AIRPORT_NAMES, Precision.name),
  ]);
}

/** The phrase is in lower case, with single spaces. */
export function placeCalled(phrase: string): Place | undefined {
  placesByPhrase ??= compile();
  const place = placesByPhrase.get(phrase);
  // "London Airport" is the name of a small one in Ontario.
  const isSmall = place && !place.codes.some((code) => REGULAR_AIRPORTS.has(code));
  return (isSmall ? placesByPhrase.get(phrase.replace(/ airport$/, '')) : undefined) ?? place;
}

/** True for "London" and "Heathrow", and for "Brussels" and "CRL". */
export function isSamePlace(a: Place, b: Place): boolean {
  if (a.codes.some((code) => b.codes.includes(code))) return true;
  if (a.precision === b.precision && a.precision !== Precision.city) return false;
  const [first, second] = [findAirport(a.codes[0] ?? ''), findAirport(b.codes[0] ?? '')];
  return !!first && !!second && kilometresBetween(first, second) < SAME_AREA_KM;
}

/** From Budapest, "Birmingham" is not the one in Alabama. */
export function reachableFrom(otherEnd: string[], codes: string[]): string[] {
  const countries = otherEnd.map((code) => findAirport(code)?.country);
  const reachable = codes.filter(
    (code) => !DOMESTIC_NAMESAKES.includes(code) || countries.includes(findAirport(code)?.country),
  );
  return reachable.length > 0 ? reachable : codes;
}

/** What two mentions of one place say together. */
export function bothOf(a: Place, b: Place): Place {
  if (a.precision !== b.precision) return a.precision > b.precision ? a : b;
  const shared = a.codes.filter((code) => b.codes.includes(code));
  return { codes: shared.length > 0 ? shared : [...a.codes, ...b.codes], precision: a.precision };
}
