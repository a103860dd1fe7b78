import { byDisplayName } from '@crew-travel/contract/people/names';
import { entryOf, inItineraryOrder } from '@crew-travel/contract/trip/personalPlan';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { entriesOfStay, stayOf, type BareStay } from '@crew-travel/contract/trip/stayEntries';
import { toInstant } from '@crew-travel/contract/time/time';
import type { Entry, ItineraryItem, Stay } from '@crew-travel/contract/trip/trip';
import type { PlanReading } from './planReading';
import type { RecordStamp } from './planStore';

/** For a record that exists only in a draft. */
const UNPUBLISHED = { version: 0, updatedAt: toInstant(0) };

/** What a reading must hold for its items to be listed. */
type Listing = Pick<PlanReading, 'plan' | 'stampOf' | 'statusByItem' | 'nameOf'>;

/** The part of a listed item that is the same for everyone on it. */
export type SharedFacts = Omit<ItineraryItem, keyof Entry | 'companions' | 'tickets'>;

function factsOf(
  listing: Listing,
  id: string,
  assigneeIds: string[],
  stamp: RecordStamp | undefined,
): SharedFacts {
  const { version, updatedAt } = stamp ?? UNPUBLISHED;
  const flightStatus = listing.statusByItem.get(id) ?? null;
  return { weekendId: listing.plan.weekend.id, assigneeIds, flightStatus, version, updatedAt };
}

export function sharedFacts(listing: Listing, { id, assigneeIds }: PlanItem): SharedFacts {
  return factsOf(listing, id, assigneeIds, listing.stampOf('item', id));
}

/** For a person's own check-in or check-out, which carries the version of their room. */
export function sharedFactsOfStay(
  listing: Listing,
  entry: Entry,
  userId: string,
  stays: BareStay[],
): SharedFacts {
  const stay = stays.find(
    ({ hotelId, ...dates }) =>
      entry.id.startsWith(hotelId) && entry.stay?.date === dates[entry.stay?.edge ?? 'checkIn'],
  );
  return factsOf(listing, entry.id, [userId], listing.stampOf('room', stay?.roomId ?? ''));
}

export function companionsOn({ nameOf }: Listing, userIds: string[]): { id: string; displayName: string }[] {
  return userIds.map((id) => ({ id, displayName: nameOf(id) })).sort(byDisplayName);
}

export function withRoommateNames({ nameOf }: Listing, stay: BareStay): Stay {
  const roommates = stay.roommates.map((roommate) => ({ ...roommate, displayName: nameOf(roommate.userId) }));
  return { ...stay, roommates };
}

function listedForOffice(listing: Listing, entry: Entry, facts: SharedFacts): ItineraryItem {
  const companions = companionsOn(listing, facts.assigneeIds).map(({ displayName }) => ({ displayName }));
  return { ...entry, ...facts, companions };
}

export function officeItem(listing: Listing, item: PlanItem): ItineraryItem {
  return { ...listedForOffice(listing, entryOf(item), sharedFacts(listing, item)), tickets: item.tickets };
}

/** Every item, and a check-in and a check-out for each room's occupants, grouped by their dates. */
export function wholeItinerary(reading: PlanReading): ItineraryItem[] {
  const { weekend, items, hotels, rooms } = reading.plan;
  const hotelById = new Map(hotels.map((hotel) => [hotel.id, hotel]));
  const stayItems = new Map<string, { entry: Entry; roomId: string; userIds: string[] }>();
  for (const room of rooms) {
    const hotel = hotelById.get(room.hotelId);
    if (!hotel) continue;
    for (const own of room.occupants) {
      for (const entry of entriesOfStay(stayOf(own, room, hotel, weekend.timezone), room.id, [])) {
        const id = `${entry.id}-${entry.stay?.date}`;
        const userIds = [...(stayItems.get(id)?.userIds ?? []), own.userId];
        stayItems.set(id, { entry: { ...entry, id }, roomId: room.id, userIds });
      }
    }
  }
  return [
    ...items.map((item) => officeItem(reading, item)),
    ...[...stayItems.values()].map(({ entry, roomId, userIds }) =>
      listedForOffice(reading, entry, factsOf(reading, entry.id, userIds, reading.stampOf('room', roomId))),
    ),
  ].sort(inItineraryOrder);
}
