import type { Occupancy, PlanHotel, PlanRoom } from '../plan/plan';
import { namesOf, pick } from '../plan/fields';
import { ENTRY_DEFAULTS, STAY_FIELDS } from './entryFields';
import { arrivalAt, departureAt } from './stayPlacement';
import { addDays, clockAt, dateAt, nearestInstant } from '../time/time';
import type { Entry, Stay } from './trip';

/** A stay before its roommates are given their names. */
export type BareStay = Omit<Stay, 'roommates'> & {
  roommates: Omit<Stay['roommates'][number], 'displayName'>[];
};

export function stayOf(own: Occupancy, room: PlanRoom, hotel: PlanHotel, weekendZone: string): BareStay {
  const roommates = room.occupants
    .filter(({ userId }) => userId !== own.userId)
    .map(({ userId, checkIn, checkOut }) => ({
      userId,
      from: checkIn > own.checkIn ? checkIn : own.checkIn,
      to: checkOut < own.checkOut ? checkOut : own.checkOut,
    }))
    .filter(({ from, to }) => from < to);
  return {
    roomId: room.id,
    ...pick(Object.assign({}, hotel, room), namesOf(STAY_FIELDS)),
    hotelName: hotel.name,
    hotelAddress: hotel.address,
    hotelLocalAddress: hotel.localAddress,
    hotelPhone: hotel.phone,
    zone: hotel.zone ?? weekendZone,
    checkIn: own.checkIn,
    checkOut: own.checkOut,
    roommates,
  };
}

/** A hotel item that the office typed in is a check-in window too, unless it is plainly a check-out. */
export function placedAfterArrival(entry: Entry, entries: Entry[]): Entry {
  const { type, title, startAt: opensAt, startZone: zone } = entry;
  if (type !== 'hotel' || /check.?out/i.test(title) || clockAt(opensAt, zone) < '12') return entry;
  const nextMorning = nearestInstant(`${addDays(dateAt(opensAt, zone), 1)}T06:00`, zone);
  const closesAt = entry.endAt && entry.endAt > nextMorning ? entry.endAt : nextMorning;
  return { ...entry, dueAt: arrivalAt({ opensAt, closesAt, zone }, entries, false) };
}

/**
 * The check-in and check-out of a stay, placed among the person's other entries, which are in time order.
 * `key` must survive a move to another room, so that the move reads as a change and not as a cancellation.
 */
export function entriesOfStay(stay: BareStay, key: string, entries: Entry[]): Entry[] {
  const hours = {
    opensAt: nearestInstant(`${stay.checkIn}T${stay.checkInFrom}`, stay.zone),
    closesAt: nearestInstant(`${stay.checkOut}T${stay.checkOutBy}`, stay.zone),
    zone: stay.zone,
  };
  const arrivesAt = arrivalAt(hours, entries, true);
  const entry = (edge: 'checkIn' | 'checkOut', clock: string): Entry => {
    const arriving = edge === 'checkIn';
    const at = arriving ? arrivesAt : departureAt(hours, arrivesAt, entries);
    return {
      id: `${key}-${edge}`,
      ...ENTRY_DEFAULTS,
      type: 'hotel',
      title: `${arriving ? 'Check in at' : 'Check out of'} ${stay.hotelName}`,
      startAt: at,
      startZone: stay.zone,
      endAt: null,
      endZone: null,
      dueAt: at,
      location: stay.hotelAddress,
      address: stay.coordinates,
      seat: '',
      bookingRef: '',
      stay: {
        edge,
        hotelName: stay.hotelName,
        date: stay[edge],
        clock,
        roomNumber: arriving ? stay.roomNumber : null,
        roommateIds: arriving ? [...new Set(stay.roommates.map(({ userId }) => userId))] : [],
      },
    };
  };
  return [entry('checkIn', stay.checkInFrom), entry('checkOut', stay.checkOutBy)];
}
