import type { Occupancy, PlanRoom } from '../plan/plan';
import { covers, hasBedFor, holdsNight, nightsIn, oneNight, overlaps } from '../plan/roomNights';
import type { SharingRules } from './sharingRules';

/** By room id, the guests whom a proposal adds. Only they may be moved. */
export type Proposed = Map<string, Occupancy[]>;

/** Packing has no quick answer in general, so the search is cut short: in rooms tried, for one guest and for all. */
const TRIES_FOR_ONE = 15_000;
const TRIES_IN_ALL = 60_000;
const MOST_MOVES = 8;

/** Finds beds for those left over by moving other proposed guests, as few as will do. Gives whoever still has none. */
export function reshuffle(
  rooms: PlanRoom[],
  proposed: Proposed,
  leftOver: Occupancy[],
  rules: SharingRules,
): Occupancy[] {
  const guestsOf = (room: PlanRoom): Occupancy[] => proposed.get(room.id) ?? [];
  const withGuests = (room: PlanRoom, guests = guestsOf(room)): PlanRoom => ({
    ...room,
    occupants: [...room.occupants, ...guests],
  });
  const hasUsualPair = (room: PlanRoom): boolean =>
    guestsOf(room).some(({ userId }) =>
      withGuests(room).occupants.some((own) => own.userId === rules.marksOf(userId).usualRoommateId),
    );
  const moved = new Set<Occupancy>();
  let tried = 0;

  /** Each set of guests whose leaving would let this one in. */
  function waysIn(room: PlanRoom, want: Occupancy, moves: number): Occupancy[][] {
    const clashes = (own: Occupancy): boolean =>
      overlaps(own, want) && !rules.mayPair(own.userId, want.userId);
    const after = (leaving: Occupancy[]): Occupancy[][] => {
      if (leaving.length > moves || leaving.some((own) => moved.has(own))) return [];
      const staying = guestsOf(room).filter((own) => !leaving.includes(own));
      if (hasBedFor(withGuests(room, staying), want)) return [leaving];
      const full = nightsIn(want)
        .map(oneNight)
        .find((night) => !hasBedFor(withGuests(room, staying), night));
      return staying.flatMap((own) => (full && overlaps(own, full) ? after([...leaving, own]) : []));
    };
    const isPossible = covers(room, want) && !room.occupants.some(clashes) && hasBedFor(room, want);
    return isPossible ? after(guestsOf(room).filter(clashes)) : [];
  }

  let spare: { rooms: PlanRoom[]; nights: Set<string> } | undefined;
  function spareBeds(): NonNullable<typeof spare> {
    const free = rooms.map((room) =>
      nightsIn(room).filter((night) => hasBedFor(withGuests(room), oneNight(night))),
    );
    return { rooms: rooms.filter((_, index) => free[index]?.length), nights: new Set(free.flat()) };
  }

  /** By counting alone: those who cannot share need a room each, and the rest could at best fill the largest. */
  const counts = new Map<string, { alone: number; others: number; held: number }>();
  const mostBeds = Math.max(1, ...rooms.map(({ beds }) => beds));
  function mightFit({ userId }: Occupancy, night: string): boolean {
    if (!counts.has(night)) {
      const held = rooms.filter((room) => holdsNight(room, night));
      const guests = held.flatMap(guestsOf).filter((own) => holdsNight(own, night));
      const alone = guests.filter((own) => rules.staysAlone(own.userId)).length;
      counts.set(night, { alone, others: guests.length - alone, held: held.length });
    }
    const { alone = 0, others = 0, held = 0 } = counts.get(night) ?? {};
    return (held - alone) * mostBeds - others >= (rules.staysAlone(userId) ? mostBeds : 1);
  }

  const inOrder = [...rooms.filter((room) => !hasUsualPair(room)), ...rooms.filter(hasUsualPair)];
  function findBed(guest: Occupancy): boolean {
    const { rooms: open, nights } = (spare ??= spareBeds());
    if (!nightsIn(guest).every((night) => nights.has(night) && mightFit(guest, night))) return false;
    const limit = Math.min(TRIES_IN_ALL, tried + TRIES_FOR_ONE);

    function place([want, ...rest]: Occupancy[], moves: number, touched: PlanRoom[]): boolean {
      if (!want) return true;
      moved.add(want);
      for (const room of moves > 0 ? inOrder : [...open, ...touched]) {
        if (++tried > limit) break;
        const present = guestsOf(room);
        for (const leaving of waysIn(room, want, moves)) {
          proposed.set(room.id, [...present.filter((own) => !leaving.includes(own)), want]);
          if (place([...leaving, ...rest], moves - leaving.length, [...touched, room])) return true;
        }
        proposed.set(room.id, present);
      }
      moved.delete(want);
      return false;
    }

    moved.clear();
    for (let moves = 0; moves <= MOST_MOVES && tried < limit; moves++) {
      if (!place([guest], moves, [])) continue;
      spare = undefined;
      counts.clear();
      return true;
    }
    return false;
  }

  return leftOver.filter((guest) => !findBed(guest));
}
