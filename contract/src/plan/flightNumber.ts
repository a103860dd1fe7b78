import { dateAt } from '../time/time';

const FLIGHT_NUMBER = /^([A-Z]{2}|[A-Z]\d|\d[A-Z])0*([1-9]\d{0,3}[A-Z]?)$/;

export const FLIGHT_NUMBER_HINT = 'Enter the two-character airline code and the number, such as BA123.';

/** "ba-0123" gives "BA123"; null when it is not an IATA flight number. */
export function normaliseFlightNumber(typed: string): string | null {
  const match = FLIGHT_NUMBER.exec(typed.toUpperCase().replace(/[\s./\u2010-\u2015-]/g, ''));
  return match ? `${match[1]}${match[2]}` : null;
}

/** A flight is known by the date on which it leaves, at the airport that it leaves from. */
export function flightDate(departureAt: string, departureZone: string): string {
  return dateAt(departureAt, departureZone);
}
