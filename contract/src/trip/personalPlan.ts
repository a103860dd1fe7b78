import { namesOf, pick } from '../plan/fields';
import { addressBook } from '../plan/places';
import type { Occupancy, Plan, PlanItem, PlanRoom, PlanVehicle } from '../plan/plan';
import { byStart, compareText } from '../plan/planRecords';
import { aboard } from '../plan/vehicleFields';
import { ENTRY_FIELDS } from './entryFields';
import { entriesOfStay, placedAfterArrival, stayOf, type BareStay } from './stayEntries';
import type { Entry, ToldEntry } from './trip';
import { handoverEntries, ownVehicle, seatEntries } from './vehicleEntries';

export interface PersonalPlan {
  entries: Entry[];
  stays: BareStay[];
  vehicles: PlanVehicle[];
  /** All whose changes they are told of: the entries, and their place in each vehicle. */
  watched: Entry[];
}

const SEEN_AS_STORED = namesOf(ENTRY_FIELDS);

/** An item as everyone on it gets it, and as the office lists it: with nobody's ticket. */
export function entryOf(item: PlanItem, address = item.address): Entry {
  return {
    id: item.id,
    ...pick(item, SEEN_AS_STORED),
    address,
    startAt: item.start.at,
    startZone: item.start.zone,
    endAt: item.end?.at ?? null,
    endZone: item.end?.zone ?? null,
    dueAt: item.start.at,
    seat: '',
    bookingRef: '',
    stay: null,
  };
}

/** An item's entry less what is one person's own. Most hold nothing of the kind, and those are not copied. */
export function sharedPartOf(entry: ToldEntry): ToldEntry {
  const { seat, bookingRef, startAt, dueAt, flightNews } = entry;
  if (!seat && !bookingRef && !flightNews && dueAt === startAt) return entry;
  return { ...entry, dueAt: startAt, seat: '', bookingRef: '', ...(flightNews && { flightNews: undefined }) };
}

function rankInTie(entry: Entry): number {
  if (entry.stay?.edge === 'checkOut') return -1;
  return entry.type === 'hotel' ? 1 : 0;
}

export function inItineraryOrder(a: Entry, b: Entry): number {
  return (
    compareText(a.dueAt, b.dueAt) ||
    rankInTie(a) - rankInTie(b) ||
    compareText(a.title, b.title) ||
    compareText(a.id, b.id)
  );
}

export function appendTo<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** Indexes a plan once, and then gives each person's part of it. This is the one place that decides it. */
export function personalPlans(plan: Plan): (userId: string) => PersonalPlan {
  const hotels = new Map(plan.hotels.map((hotel) => [hotel.id, hotel]));
  const itemsOf = new Map<string, PlanItem[]>();
  const bedsOf = new Map<string, { own: Occupancy; room: PlanRoom }[]>();
  for (const item of plan.items) for (const userId of item.assigneeIds) appendTo(itemsOf, userId, item);
  for (const room of plan.rooms)
    for (const own of room.occupants) appendTo(bedsOf, own.userId, { own, room });
  const vehiclesOf = new Map<string, PlanVehicle[]>();
  for (const vehicle of [...plan.vehicles].sort((a, b) => compareText(a.id, b.id)))
    for (const userId of aboard(vehicle)) appendTo(vehiclesOf, userId, vehicle);

  const addressOf = addressBook(plan);
  const shared = new Map<PlanItem, Entry>();
  const ownEntry = (item: PlanItem, userId: string): Entry => {
    let entry = shared.get(item);
    if (!entry) shared.set(item, (entry = entryOf(item, item.address || addressOf(item))));
    const ticket = item.tickets.find((candidate) => candidate.userId === userId);
    return ticket ? { ...entry, seat: ticket.seat, bookingRef: ticket.bookingRef } : entry;
  };

  return (userId) => {
    const timed = (itemsOf.get(userId) ?? []).sort(byStart).map((item) => ownEntry(item, userId));
    const stays = (bedsOf.get(userId) ?? [])
      .flatMap(({ own, room }) => {
        const hotel = hotels.get(room.hotelId);
        return hotel ? [stayOf(own, room, hotel, plan.weekend.timezone)] : [];
      })
      .sort((a, b) => compareText(a.checkIn, b.checkIn) || compareText(a.roomId, b.roomId));
    const stayEntries = stays.flatMap((stay, index) => {
      const visit = stays.slice(0, index).filter(({ hotelId }) => hotelId === stay.hotelId).length;
      return entriesOfStay(stay, `${stay.hotelId}-${visit}`, timed);
    });
    const entries = [...timed.map((entry) => placedAfterArrival(entry, timed)), ...stayEntries];
    const vehicles = (vehiclesOf.get(userId) ?? []).map((vehicle) => ownVehicle(vehicle, userId));
    for (const vehicle of vehicles) entries.push(...handoverEntries(vehicle, timed));
    entries.sort(inItineraryOrder);
    return { entries, stays, vehicles, watched: entries.concat(seatEntries(vehicles, timed, plan.weekend)) };
  };
}
