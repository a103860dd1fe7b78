import { findAirport } from '../../flightData/airports';
import { placeCalled, Precision, wordsIn, type Place as Airports } from '../bookings/text/gazetteer';
import { quoted, type Place, type Questions } from '../importer/questions';

export function airportsCalled(name: string): Airports | undefined {
  return placeCalled(wordsIn(name.slice(0, 80)).join(' '));
}

/** A flight's airport, written as a name. A city is asked about, since airlines lend its name to airports far from it. */
export function airportNamed(place: Place, flight: string, questions: Questions): string | null {
  const { codes = [], precision } = airportsCalled(place.value) ?? {};
  const [only = null] = codes;
  if (!only)
    return questions.askToMend(place, `${quoted(place.value)} is not a known airport code, such as LHR.`);
  if (codes.length === 1 && precision !== Precision.city) return only;
  const key = `airport ${wordsIn(place.value).join(' ')} ${codes.length > 1 ? flight : flight.slice(0, 2)}`;
  return questions.ask({
    key,
    rememberAs: flight ? key : undefined,
    place,
    message: `Which airport is ${quoted(place.value)}${flight && ` for ${flight}`}?`,
    choices: codes.map((code) => [code, `${findAirport(code)?.name} (${code})`]),
    remedy: 'text',
  });
}
