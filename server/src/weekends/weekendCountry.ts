import type { Weekend, WeekendEdit } from '@crew-travel/contract/plan/weekends';
import { countryOfVenue } from '@crew-travel/contract/venues/circuits';
import { countryOfZone } from '../flightData/airports';

/** For a weekend that was given none: its circuit's country, or else its zone's. */
export function likelyCountry(place: Pick<Weekend, 'venue' | 'timezone'>): string {
  return countryOfVenue(place) || countryOfZone(place.timezone);
}

/** An edit that moves a weekend abroad, and names no country, does not leave it the old one. */
export function withCountryKept(weekend: Weekend, edit: WeekendEdit): WeekendEdit {
  const country = likelyCountry({
    venue: edit.venue ?? weekend.venue,
    timezone: edit.timezone ?? weekend.timezone,
  });
  return country === likelyCountry(weekend) ? edit : { country, ...edit };
}
