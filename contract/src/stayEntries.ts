import type { Occupancy, PlanHotel, PlanRoom } from './plan';
import { ITEM_DEFAULTS } from './planRecords';
import { addDays, clockAt, dateAt, nearestInstant, offsetMinutes } from './time';
import type { Entry, Stay } from './trip';

/** A stay before its roommates are given their names. */
export type BareStay = Omit<Stay, 'roommates'> & {
  roommates: Omit<Stay['roommates'][number], 'displayName'>[];
};

/** Landing in the small hours still belongs to the night before. */
const NIGHT_ENDS = '06:00';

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
    hotelId: hotel.id,
    hotelName: hotel.name,
    hotelAddress: hotel.address,
    hotelLocalAddress: hotel.localAddress,
    hotelPhone: hotel.phone,
    zone: hotel.zone ?? weekendZone,
    roomNumber: room.roomNumber,
    numberFromGuest: room.numberFromGuest,
    roomType: room.roomType,
    confirmation: room.confirmation,
    checkIn: own.checkIn,
    checkOut: own.checkOut,
    checkInFrom: hotel.checkInFrom,
    checkOutBy: hotel.checkOutBy,
    breakfast: hotel.breakfast,
    parking: hotel.parking,
    wifi: hotel.wifi,
    roommates,
  };
}

function endOf(entry: Entry): string {
  return entry.endAt ?? entry.startAt;
}

function landsIn(flight: Entry, zone: string): boolean {
  const landing = Date.parse(endOf(flight));
  return !flight.endZone || offsetMinutes(landing, flight.endZone) === offsetMinutes(landing, zone);
}

/** When the day's last flight in, and the transfer that meets it, have brought someone to a hotel. */
function arrivalAt(opensAt: string, zone: string, entries: Entry[], byRoadToo: boolean): string {
  const date = dateAt(opensAt, zone);
  const dayStarts = nearestInstant(`${date}T00:00`, zone);
  const nightEnds = nearestInstant(`${addDays(date, 1)}T${NIGHT_ENDS}`, zone);
  const thatDay = entries.filter((entry) => endOf(entry) >= dayStarts && endOf(entry) < nightEnds);
  const leavesThatDay = (entry: Entry): boolean => dateAt(entry.startAt, zone) <= date;
  const flight = thatDay
    .filter((leg) => leg.type === 'flight' && leavesThatDay(leg) && landsIn(leg, zone))
    .pop();
  const transfer = thatDay.find(
    (leg) =>
      leg.type === 'transfer' && (flight ? leg.startAt >= flight.startAt : byRoadToo && leavesThatDay(leg)),
  );
  return [opensAt, ...[flight, transfer].flatMap((leg) => (leg ? [endOf(leg)] : []))].sort().pop() ?? opensAt;
}

/** A hotel item that the office typed in is a check-in window too, unless it is plainly a check-out. */
export function placedAfterArrival(entry: Entry, entries: Entry[]): Entry {
  const isCheckIn =
    entry.type === 'hotel' &&
    !/check.?out/i.test(entry.title) &&
    clockAt(entry.startAt, entry.startZone) >= '12';
  return isCheckIn ? { ...entry, dueAt: arrivalAt(entry.startAt, entry.startZone, entries, false) } : entry;
}

function departureAt(closesAt: string, zone: string, entries: Entry[]): string {
  const dayStarts = nearestInstant(`${dateAt(closesAt, zone)}T03:00`, zone);
  const leaves = entries.find(
    ({ type, startAt }) => type !== 'hotel' && type !== 'other' && startAt >= dayStarts && startAt < closesAt,
  );
  return leaves?.startAt ?? closesAt;
}

/**
 * The check-in and check-out of a stay, placed among the person's other entries, which are in time order.
 * `key` must survive a move to another room, so that the move reads as a change and not as a cancellation.
 */
export function entriesOfStay(stay: BareStay, key: string, entries: Entry[]): Entry[] {
  const { assigneeIds: _people, tickets: _tickets, end: _end, ...blank } = ITEM_DEFAULTS;
  const entry = (edge: 'checkIn' | 'checkOut', clock: string): Entry => {
    const arriving = edge === 'checkIn';
    const hour = nearestInstant(`${stay[edge]}T${clock}`, stay.zone);
    const at = arriving ? arrivalAt(hour, stay.zone, entries, true) : departureAt(hour, stay.zone, entries);
    return {
      ...blank,
      id: `${key}-${edge}`,
      type: 'hotel',
      title: `${arriving ? 'Check in at' : 'Check out of'} ${stay.hotelName}`,
      startAt: at,
      startZone: stay.zone,
      endAt: null,
      endZone: null,
      dueAt: at,
      location: stay.hotelAddress,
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
