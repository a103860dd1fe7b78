import type { Airport } from '../plan/weekends';
import { durationInWords } from '../time/durations';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/time';

export type Position = Pick<Airport, 'latitude' | 'longitude'>;
export type PlacedAirport = Position & Pick<Airport, 'code'>;

const EARTH_RADIUS_KM = 6371;
/** No timetable counts on a better tailwind than this. */
const FASTEST_KM_AN_HOUR = 1050;
const SLOWEST_KM_AN_HOUR = 650;
/** Room for a turboprop, a closed airspace or a stop on the way. */
const LONGEST_DETOUR_MS = 4 * HOUR_MS;
const SHORTEST_TAXI_MS = 10 * MINUTE_MS;

/** Along the great circle. */
export function kilometresBetween(a: Position, b: Position): number {
  const radians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine = (degrees: number): number => Math.sin(radians(degrees) / 2) ** 2;
  const across = Math.cos(radians(a.latitude)) * Math.cos(radians(b.latitude));
  const chord = haversine(b.latitude - a.latitude) + across * haversine(b.longitude - a.longitude);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, chord)));
}

/** "9,400 km" */
export function kilometresInWords(km: number): string {
  return `${String(Number(km.toPrecision(2))).replace(/\B(?=\d{3}$)/, ',')} km`;
}

export interface UnlikelyTime {
  isTooLong: boolean;
  /** "MUC to SFO in 35 h 40 min is too long for 9,400 km." */
  message: string;
  /** The days to add to the landing that would make it fit, if a slip of the date explains it. */
  daysOut: number | null;
}

/** Null when a flight's time fits its distance. */
export function unlikelyFlightTime(
  from: PlacedAirport,
  to: PlacedAirport,
  flyingMs: number,
): UnlikelyTime | null {
  const km = kilometresBetween(from, to);
  const inTheAirMs = (km / FASTEST_KM_AN_HOUR) * HOUR_MS;
  const leastMs = inTheAirMs + Math.min(SHORTEST_TAXI_MS, inTheAirMs);
  const mostMs = (km / SLOWEST_KM_AN_HOUR) * HOUR_MS + LONGEST_DETOUR_MS;
  const fits = (ms: number): boolean => ms >= leastMs && ms <= mostMs;
  if (fits(flyingMs)) return null;

  const days = Math.ceil((leastMs - flyingMs) / DAY_MS);
  const route = `${from.code} to ${to.code}`;
  return {
    isTooLong: flyingMs > mostMs,
    message:
      flyingMs <= 0
        ? `${route} lands before it leaves.`
        : `${route} in ${durationInWords(flyingMs)} is too ${flyingMs > mostMs ? 'long' : 'quick'} for ${kilometresInWords(km)}.`,
    daysOut: fits(flyingMs + days * DAY_MS) ? days : null,
  };
}
