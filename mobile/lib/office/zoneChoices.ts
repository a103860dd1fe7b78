import { isKnownZone } from '@crew-travel/contract/time/time';
import { zoneNames } from '@crew-travel/contract/time/zones';
import type { Airport } from '@crew-travel/contract/plan/weekends';
import { bestMatches } from '@crew-travel/contract/text/matching';
import { CIRCUITS } from '@crew-travel/contract/venues/circuits';
import { countryName } from '@crew-travel/contract/venues/countries';

export interface ZoneChoice {
  zone: string;
  place: string;
  /** An ISO code, or '' where it is not known. */
  country: string;
}

const MOST_CHOICES = 30;

const OFTEN_RACED = [
  'Europe/London',
  'Europe/Paris',
  'Europe/Berlin',
  'Europe/Rome',
  'Europe/Madrid',
  'Europe/Brussels',
  'Europe/Amsterdam',
  'Europe/Vienna',
  'Europe/Budapest',
  'Europe/Lisbon',
  'Europe/Monaco',
  'America/New_York',
  'America/Chicago',
  'America/Los_Angeles',
  'America/Toronto',
  'America/Mexico_City',
  'America/Sao_Paulo',
  'Asia/Bahrain',
  'Asia/Qatar',
  'Asia/Dubai',
  'Asia/Riyadh',
  'Asia/Baku',
  'Asia/Kolkata',
  'Asia/Singapore',
  'Asia/Shanghai',
  'Asia/Tokyo',
  'Australia/Melbourne',
  'UTC',
];

export function placeOfZone(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** The closest match first, and of equals the best known: circuits, the usual zones, airports, then any zone. */
export function zoneChoices(search: string, airports: readonly Airport[]): ZoneChoice[] {
  const typed = search.trim();
  const countryByZone = new Map([...airports, ...CIRCUITS].map(({ zone, country }) => [zone, country]));
  const ofZone = (zone: string) => {
    const [place, country] = [placeOfZone(zone), countryByZone.get(zone) ?? ''];
    return {
      zone,
      place,
      country,
      names: [place, zone, zone.replaceAll('_', ' '), country && countryName(country)],
    };
  };
  if (typed === '') return OFTEN_RACED.map(ofZone);

  const places = [
    ...CIRCUITS.map(({ zone, name, otherNames, country }) => ({
      zone,
      place: name,
      country,
      names: [name, ...otherNames],
    })),
    ...OFTEN_RACED.map(ofZone),
    ...airports.map(({ zone, city, name, code, country }) => ({
      zone,
      place: city,
      country,
      names: [city, code, `${city} ${name}`],
    })),
    ...zoneNames().map(ofZone),
  ];
  const found = bestMatches(places, typed, ({ names }) => names);
  if (found.length === 0 && isKnownZone(typed)) return [ofZone(typed)];
  const distinct = new Map(found.map((choice) => [`${choice.zone} ${choice.place}`, choice]));
  return [...distinct.values()].slice(0, MOST_CHOICES);
}
