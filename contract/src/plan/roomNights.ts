import type { Occupancy, Plan, PlanRoom } from './plan';
import { compareText } from './planRecords';
import { peakOf } from './roomFields';
import { addDays, dateInWords } from '../time/time';
import { listInWords, plural } from '../text/counts';

/** A run of nights. A night is named by the date on which it begins, so `checkOut` is not one of them. */
export interface Nights {
  checkIn: string;
  checkOut: string;
}

const MAX_REMEMBERED_DAYS = 5000;
const dayAfter = new Map<string, string>();

/** A board steps over the same few dates for every bed, and date arithmetic is most of its cost. */
function nextDay(date: string): string {
  let next = dayAfter.get(date);
  if (!next) {
    if (dayAfter.size >= MAX_REMEMBERED_DAYS) dayAfter.clear();
    next = addDays(date, 1);
    dayAfter.set(date, next);
  }
  return next;
}

export function oneNight(night: string): Nights {
  return { checkIn: night, checkOut: nextDay(night) };
}

export function holdsNight({ checkIn, checkOut }: Nights, night: string): boolean {
  return checkIn <= night && night < checkOut;
}

export function overlaps(a: Nights, b: Nights): boolean {
  return a.checkIn < b.checkOut && b.checkIn < a.checkOut;
}

export function covers(outer: Nights, inner: Nights): boolean {
  return outer.checkIn <= inner.checkIn && inner.checkOut <= outer.checkOut;
}

export function nightsIn({ checkIn, checkOut }: Nights): string[] {
  const nights: string[] = [];
  for (let night = checkIn; night < checkOut; night = nextDay(night)) nights.push(night);
  return nights;
}

/** The nights on which a room is held or slept in, in order. */
export function nightsOfRoom(room: PlanRoom): string[] {
  const outside = room.occupants.filter((own) => !covers(room, own));
  return [...new Set([room, ...outside].flatMap(nightsIn))].sort();
}

/** The nights that both have. Its check-out is not after its check-in when there are none. */
export function commonNights(a: Nights, b: Nights): Nights {
  return {
    checkIn: a.checkIn > b.checkIn ? a.checkIn : b.checkIn,
    checkOut: a.checkOut < b.checkOut ? a.checkOut : b.checkOut,
  };
}

export function nightCount(nights: Nights): number {
  return nightsIn(nights).length;
}

/** From the first check-in to the last check-out. */
export function spanOf(first: Nights, others: readonly Nights[]): Nights {
  let { checkIn, checkOut } = first;
  for (const other of others) {
    if (other.checkIn < checkIn) checkIn = other.checkIn;
    if (other.checkOut > checkOut) checkOut = other.checkOut;
  }
  return { checkIn, checkOut };
}

/** Nights in order, joined into unbroken runs. */
export function runsOf(nights: readonly string[]): Nights[] {
  const runs: Nights[] = [];
  for (const night of nights) {
    const last = runs.at(-1);
    if (last?.checkOut === night) last.checkOut = nextDay(night);
    else runs.push(oneNight(night));
  }
  return runs;
}

export function headCount(beds: readonly { userId: string }[]): number {
  return new Set(beds.map(({ userId }) => userId)).size;
}

export function hasBedFor(room: PlanRoom, nights: Nights): boolean {
  const present = room.occupants.filter((own) => overlaps(own, nights));
  return peakOf(present.map((own) => commonNights(own, nights))) < room.beds;
}

/** "Room 0712", or by its place in the hotel's list until it has a number: "Twin #3". */
export function roomName({ roomNumber, roomType, position }: PlanRoom): string {
  return roomNumber ? `Room ${roomNumber}` : `${roomType || 'Room'} #${position + 1}`;
}

export function nextPosition(plan: Plan, hotelId: string): number {
  return plan.rooms.reduce(
    (next, room) => (room.hotelId === hotelId ? Math.max(next, room.position + 1) : next),
    0,
  );
}

/** One person's stays in a room that touch or overlap become one. */
export function joinedOccupancies(occupants: readonly Occupancy[]): Occupancy[] {
  const joined: Occupancy[] = [];
  const inOrder = [...occupants].sort(
    (a, b) => compareText(a.userId, b.userId) || compareText(a.checkIn, b.checkIn),
  );
  for (const { userId, checkIn, checkOut } of inOrder) {
    const last = joined.at(-1);
    if (last?.userId !== userId || last.checkOut < checkIn) joined.push({ userId, checkIn, checkOut });
    else if (checkOut > last.checkOut) last.checkOut = checkOut;
  }
  return joined;
}

/** The room with these occupants, held for longer if one of them needs it. */
export function withOccupants(room: PlanRoom, occupants: readonly Occupancy[]): PlanRoom {
  return { ...room, ...spanOf(room, occupants), occupants: joinedOccupancies(occupants) };
}

/** "the night of Thu 1 Jul", "the nights of Thu 1 Jul to Sat 3 Jul and Mon 5 Jul" */
export function nightsInWords(nights: readonly string[]): string {
  const runs = runsOf(nights).map(({ checkIn, checkOut }) => {
    const last = addDays(checkOut, -1);
    return last === checkIn ? dateInWords(last) : `${dateInWords(checkIn)} to ${dateInWords(last)}`;
  });
  return `the ${plural(nights.length, 'night')} of ${listInWords(runs)}`;
}
