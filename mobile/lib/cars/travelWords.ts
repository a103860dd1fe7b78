import { endZoneOf } from '@crew-travel/contract/journey/steps';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { weekdayInWords } from '@crew-travel/contract/time/dateWords';
import { clockAt, dateAt, toInstant } from '@crew-travel/contract/time/time';
import type { AirportCall, GroundTravel } from '@crew-travel/contract/vehicles/groundTravel';
import { hourText } from '../time/formats';

function callText(verb: string, { airport, atMs }: AirportCall, zone: string): string {
  const at = toInstant(atMs);
  return [verb, airport, weekdayInWords(dateAt(at, zone)), hourText(clockAt(at, zone))]
    .filter(Boolean)
    .join('\u00a0');
}

/** "Lands LHR Thu 09:05", "Leaves LHR Mon 10:00", and the hotel. */
export function travelWords(
  { arrival, departure, hotelId }: GroundTravel,
  { hotels }: Plan,
): Record<'arrives' | 'leaves' | 'hotel', string> {
  return {
    arrives: arrival ? callText('Lands', arrival, endZoneOf(arrival.flight)) : 'No flight in',
    leaves: departure ? callText('Leaves', departure, departure.flight.item.startZone) : '',
    hotel: hotels.find(({ id }) => id === hotelId)?.name ?? '',
  };
}
