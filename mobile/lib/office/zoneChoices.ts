import { isKnownZone } from '@crew-travel/contract/time/time';
import { zoneNames } from '@crew-travel/contract/time/zones';
import type { Airport } from '@crew-travel/contract/plan/weekends';
import { matchesSearch } from '@crew-travel/contract/text/matching';

export interface ZoneChoice {
  zone: string;
  place: string;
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

/** Zones by their own name, then by the cities of airports, so that "Austin" finds America/Chicago. */
export function zoneChoices(search: string, airports: readonly Airport[]): ZoneChoice[] {
  const typed = search.trim();
  const every = typed === '' ? [] : zoneNames();
  const named = [...new Set([...OFTEN_RACED, ...every])].filter((zone) =>
    matchesSearch(zone.replaceAll('_', ' '), typed),
  );
  const choices = [
    ...(named.length === 0 && isKnownZone(typed) ? [typed] : named).map((zone) => ({
      zone,
      place: placeOfZone(zone),
    })),
    ...airports.map(({ zone, city }) => ({ zone, place: city })),
  ];
  const distinct = new Map(choices.map((choice) => [`${choice.zone} ${choice.place}`, choice]));
  return [...distinct.values()].slice(0, MOST_CHOICES);
}
