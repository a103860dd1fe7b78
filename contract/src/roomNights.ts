import type { Occupancy, PlanRoom } from './plan';
import { compareText } from './planRecords';
import { addDays, dateInWords, nightsBetween } from './time';

/** A run of nights. A night is named by the date on which it begins, so `checkOut` is not one of them. */
export interface Nights {
  checkIn: string;
  checkOut: string;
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
  return nightsBetween(checkIn, checkOut);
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
    if (last?.checkOut === night) last.checkOut = addDays(night, 1);
    else runs.push({ checkIn: night, checkOut: addDays(night, 1) });
  }
  return runs;
}

/** The most people who sleep there on any one night. */
export function peakOf(occupants: readonly Nights[]): number {
  const sleepersOn = (night: string): number => occupants.filter((own) => holdsNight(own, night)).length;
  return Math.max(0, ...occupants.map(({ checkIn }) => sleepersOn(checkIn)));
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
  return `the ${nights.length === 1 ? 'night' : 'nights'} of ${runs.join(' and ')}`;
}
