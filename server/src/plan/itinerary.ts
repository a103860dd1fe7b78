import { byDisplayName } from '@crew-travel/contract/names';
import { entryOf, inItineraryOrder } from '@crew-travel/contract/personalPlan';
import type { PlanItem } from '@crew-travel/contract/plan';
import { entriesOfStay, stayOf } from '@crew-travel/contract/stayEntries';
import { toInstant } from '@crew-travel/contract/time';
import type { Entry, ItineraryItem, Stay } from '@crew-travel/contract/trip';
import type { PlanReading } from './planReading';
import type { RecordStamp } from './planStore';

/** For a record that exists only in a draft. */
const UNPUBLISHED = { version: 0, updatedAt: toInstant(0) };

function itemOnWire(
  reading: PlanReading,
  entry: Entry,
  assigneeIds: string[],
  stamp: RecordStamp | undefined,
  readerId?: string,
): ItineraryItem {
  const { version, updatedAt } = stamp ?? UNPUBLISHED;
  const companions = assigneeIds
    .filter((id) => id !== readerId)
    .map((id) => ({ displayName: reading.nameOf(id) }));
  return {
    ...entry,
    weekendId: reading.plan.weekend.id,
    assigneeIds,
    companions: companions.sort(byDisplayName),
    flightStatus: reading.statusByItem.get(entry.id) ?? null,
    version,
    updatedAt,
  };
}

export function personalItinerary(reading: PlanReading, userId: string): ItineraryItem[] {
  const { entries, stays } = reading.partOf(userId);
  return entries.map((entry) => {
    const item = entry.stay ? undefined : reading.itemById.get(entry.id);
    if (item) return itemOnWire(reading, entry, item.assigneeIds, reading.stampOf('item', item.id), userId);
    const stay = stays.find(
      ({ hotelId, ...dates }) =>
        entry.id.startsWith(hotelId) && entry.stay?.date === dates[entry.stay?.edge ?? 'checkIn'],
    );
    return itemOnWire(reading, entry, [userId], reading.stampOf('room', stay?.roomId ?? ''), userId);
  });
}

export function personalStays(reading: PlanReading, userId: string): Stay[] {
  return reading.partOf(userId).stays.map((stay) => ({
    ...stay,
    roommates: stay.roommates.map((roommate) => ({
      ...roommate,
      displayName: reading.nameOf(roommate.userId),
    })),
  }));
}

export function officeItem(reading: PlanReading, item: PlanItem): ItineraryItem {
  const listed = itemOnWire(reading, entryOf(item), item.assigneeIds, reading.stampOf('item', item.id));
  return { ...listed, tickets: item.tickets };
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
      itemOnWire(reading, entry, userIds, reading.stampOf('room', roomId)),
    ),
  ].sort(inItineraryOrder);
}
