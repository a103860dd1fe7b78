import { pick } from '@crew-travel/contract/plan/fields';
import type { Plan } from '@crew-travel/contract/plan/plan';
import { ENTRY_DEFAULTS } from '@crew-travel/contract/trip/entryFields';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import type { Entry, ToldEntry } from '@crew-travel/contract/trip/trip';
import { secretsHider } from '../plan/secretsHider';

const OPEN_FIELDS = [
  'id',
  'type',
  'startAt',
  'startZone',
  'endAt',
  'endZone',
  'dueAt',
  'flightIata',
  'from',
  'to',
  'terminal',
] as const;

export interface Discretion {
  /** An entry of these people, as a stranger may read it. */
  entry(entry: ToldEntry, userIds: string[]): ToldEntry;
  /** For an address or a plate, which anyone can look up: to blank a bare number there would give it away. */
  text(text: string): string;
}

/** It lists what stays, so a new field is private until it is named here. `former` are entries as they once were. */
export function discretionFor(plans: Plan[], former: Entry[] = []): Discretion {
  const rooms = plans.flatMap((plan) => plan.rooms);
  const tickets = plans.flatMap(({ items }) => items.flatMap((item) => item.tickets));
  const formerRooms = former.flatMap(({ stay }) => stay?.roomNumber ?? []);
  const hideFrom = secretsHider(
    [
      ...[...tickets, ...former].map(({ bookingRef }) => bookingRef),
      ...rooms.map(({ confirmation }) => confirmation),
      ...plans.flatMap(({ vehicles }) => vehicles.map(({ reference }) => reference)),
    ],
    [...rooms.flatMap(({ roomNumber }) => roomNumber ?? []), ...formerRooms],
  );
  const roomsOf = new Map<string, string[]>();
  for (const { roomNumber, occupants } of rooms)
    for (const { userId } of occupants) if (roomNumber) appendTo(roomsOf, userId, roomNumber);

  const hideInPublic: Discretion['text'] = (text) => text && hideFrom(text, []);
  const discreetEntry: Discretion['entry'] = (entry, userIds) => {
    const ownRooms = [...userIds.flatMap((userId) => roomsOf.get(userId) ?? []), ...formerRooms];
    const hide = (text: string): string => text && hideFrom(text, ownRooms);
    const { stay, flightNews: news } = entry;
    return {
      ...ENTRY_DEFAULTS,
      ...pick(entry, [...OPEN_FIELDS]),
      title: hide(entry.title),
      location: (stay ? hideInPublic : hide)(entry.location),
      address: hideInPublic(entry.address),
      vehicle: hideInPublic(entry.vehicle),
      stay: stay && { ...stay, roomNumber: null, roommateIds: [] },
      ...(entry.car && { car: { driverIds: [], riderIds: [] } }),
      ...(news && {
        flightNews: { ...news, affects: news.affects.map((hit) => ({ ...hit, name: hide(hit.name) })) },
      }),
    };
  };
  return { entry: discreetEntry, text: hideInPublic };
}
