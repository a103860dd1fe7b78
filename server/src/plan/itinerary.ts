import { namesOf, pick } from '@crew-travel/contract/plan/fields';
import { HANDOVERS } from '@crew-travel/contract/plan/vehicleFields';
import { OFFICE_FIELDS } from '@crew-travel/contract/trip/entryFields';
import { entryOf, inItineraryOrder, type PersonalPlan } from '@crew-travel/contract/trip/personalPlan';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { entriesOfStay, stayOf, type BareStay } from '@crew-travel/contract/trip/stayEntries';
import { toInstant } from '@crew-travel/contract/time/time';
import type { Entry, ItineraryItem, Stay } from '@crew-travel/contract/trip/trip';
import { mapYielding, yieldToRequests } from '../platform/yieldToRequests';
import type { PlanReading, SharedFacts } from './planReading';
import type { RecordStamp } from './planStore';

/** For a record that exists only in a draft. */
const UNPUBLISHED = { version: 0, updatedAt: toInstant(0) };

/** What a reading must hold for its items to be listed. */
type Listing = Pick<PlanReading, 'plan' | 'stampOf' | 'statusByItem' | 'namesInOrder'>;

function factsOf(listing: Listing, id: string, assigneeIds: string[], stamp?: RecordStamp): SharedFacts {
  const { version, updatedAt } = stamp ?? UNPUBLISHED;
  return {
    weekendId: listing.plan.weekend.id,
    assigneeIds,
    flightStatus: listing.statusByItem.get(id) ?? null,
    version,
    updatedAt,
    companions: listing.namesInOrder(assigneeIds).map((displayName) => ({ displayName })),
  };
}

function listed(entry: Entry, facts: SharedFacts, companions = facts.companions): ItineraryItem {
  const { weekendId, assigneeIds, flightStatus, version, updatedAt } = facts;
  // One spread, and last: adding fields after a leading spread is several times slower.
  return { weekendId, assigneeIds, flightStatus, version, updatedAt, companions, ...entry };
}

export function personalItinerary(
  reading: PlanReading,
  userId: string,
  { entries, stays, vehicles }: PersonalPlan,
): ItineraryItem[] {
  const { itemById, sharedFacts, stampOf } = reading;
  const ownName = reading.nameOf(userId);

  function factsFor({ id, stay }: Entry): SharedFacts {
    const item = itemById.get(id);
    if (item) {
      const facts = factsOf(reading, id, item.assigneeIds, stampOf('item', id));
      sharedFacts.set(id, facts);
      return facts;
    }
    // A pick-up or a check-in carries the version of its car or room.
    const car = vehicles.find((own) => HANDOVERS.some((edge) => id === `${own.id}-${edge}`));
    const bed = stay && stays.find((own) => id.startsWith(own.hotelId) && stay.date === own[stay.edge]);
    return factsOf(
      reading,
      id,
      [userId],
      car ? stampOf('vehicle', car.id) : stampOf('room', bed?.roomId ?? ''),
    );
  }

  return entries.map((entry) => {
    const facts = sharedFacts.get(entry.id) ?? factsFor(entry);
    const own = facts.companions.findIndex(({ displayName }) => displayName === ownName);
    return listed(entry, facts, facts.companions.toSpliced(own, 1));
  });
}

export function withRoommateNames({ nameOf }: PlanReading, stay: BareStay): Stay {
  const roommates = stay.roommates.map((roommate) => ({ ...roommate, displayName: nameOf(roommate.userId) }));
  return { ...stay, roommates };
}

export function officeItem(listing: Listing, item: PlanItem): ItineraryItem {
  const facts = factsOf(listing, item.id, item.assigneeIds, listing.stampOf('item', item.id));
  return Object.assign(listed(entryOf(item), facts), pick(item, namesOf(OFFICE_FIELDS)));
}

/** Every item, and a check-in and a check-out for each room's occupants, grouped by their dates. */
export async function wholeItinerary(reading: PlanReading): Promise<ItineraryItem[]> {
  const { weekend, items, hotels, rooms } = reading.plan;
  const hotelById = new Map(hotels.map((hotel) => [hotel.id, hotel]));
  const stayItems = new Map<string, { entry: Entry; roomId: string; userIds: string[] }>();
  for (const room of rooms) {
    await yieldToRequests();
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
  const stays = await mapYielding(stayItems.values(), ({ entry, roomId, userIds }) =>
    listed(entry, factsOf(reading, entry.id, userIds, reading.stampOf('room', roomId))),
  );
  const all = stays
    .concat(await mapYielding(items, (item) => officeItem(reading, item)))
    .sort(inItineraryOrder);
  // Turning them into JSON takes a while too.
  await yieldToRequests();
  return all;
}
