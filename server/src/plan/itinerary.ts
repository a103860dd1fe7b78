import { namesOf, pick } from '@crew-travel/contract/plan/fields';
import { HANDOVERS } from '@crew-travel/contract/plan/vehicleFields';
import { OFFICE_FIELDS } from '@crew-travel/contract/trip/entryFields';
import {
  entryOf,
  inItineraryOrder,
  sharedPartOf,
  type PersonalPlan,
} from '@crew-travel/contract/trip/personalPlan';
import type { PlanItem } from '@crew-travel/contract/plan/plan';
import { entriesOfStay, stayOf, type BareStay } from '@crew-travel/contract/trip/stayEntries';
import { toInstant } from '@crew-travel/contract/time/time';
import type { Entry, ItineraryItem, Stay } from '@crew-travel/contract/trip/trip';
import { mapYielding, yieldToRequests } from '../platform/yieldToRequests';
import type { PlanReading } from './planReading';
import type { RecordStamp } from './planStore';

/** For a record that exists only in a draft. */
const UNPUBLISHED = { version: 0, updatedAt: toInstant(0) };

/** What a reading must hold for its items to be listed. */
type Listing = Pick<PlanReading, 'plan' | 'stampOf' | 'statusByItem' | 'namesInOrder'>;

function listed(listing: Listing, entry: Entry, assigneeIds: string[], stamp?: RecordStamp): ItineraryItem {
  const { version, updatedAt } = stamp ?? UNPUBLISHED;
  return {
    weekendId: listing.plan.weekend.id,
    assigneeIds,
    flightStatus: listing.statusByItem.get(entry.id) ?? null,
    version,
    updatedAt,
    companions: listing.namesInOrder(assigneeIds).map((displayName) => ({ displayName })),
    // Last: adding fields after a leading spread is several times slower.
    ...entry,
  };
}

export function personalItinerary(
  reading: PlanReading,
  userId: string,
  { entries, stays, vehicles }: PersonalPlan,
): ItineraryItem[] {
  const { itemById, sharedItems, stampOf } = reading;
  const ownName = reading.nameOf(userId);

  /** A pick-up or a check-in carries the version of its car or room. */
  function derivedItem(entry: Entry): ItineraryItem {
    const { id, stay } = entry;
    const car = vehicles.find((own) => HANDOVERS.some((edge) => id === `${own.id}-${edge}`));
    const bed = stay && stays.find((own) => id.startsWith(own.hotelId) && stay.date === own[stay.edge]);
    const stamp = car ? stampOf('vehicle', car.id) : stampOf('room', bed?.roomId ?? '');
    return { ...listed(reading, entry, [userId], stamp), companions: [] };
  }

  return entries.map((entry) => {
    const { id, dueAt, seat, bookingRef } = entry;
    let shared = sharedItems.get(id);
    if (!shared) {
      const item = itemById.get(id);
      if (!item) return derivedItem(entry);
      shared = listed(reading, sharedPartOf(entry), item.assigneeIds, stampOf('item', id));
      sharedItems.set(id, shared);
    }
    const own = shared.companions.findIndex(({ displayName }) => displayName === ownName);
    return { ...shared, companions: shared.companions.toSpliced(own, 1), dueAt, seat, bookingRef };
  });
}

export function withRoommateNames({ nameOf }: PlanReading, stay: BareStay): Stay {
  const roommates = stay.roommates.map((roommate) => ({ ...roommate, displayName: nameOf(roommate.userId) }));
  return { ...stay, roommates };
}

export function officeItem(listing: Listing, item: PlanItem): ItineraryItem {
  const seenByAll = listed(listing, entryOf(item), item.assigneeIds, listing.stampOf('item', item.id));
  return Object.assign(seenByAll, pick(item, namesOf(OFFICE_FIELDS)));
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
    listed(reading, entry, userIds, reading.stampOf('room', roomId)),
  );
  const all = stays
    .concat(await mapYielding(items, (item) => officeItem(reading, item)))
    .sort(inItineraryOrder);
  // Turning them into JSON takes a while too.
  await yieldToRequests();
  return all;
}
