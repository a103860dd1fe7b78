import { nightsAway, type Away } from '../journey/nightsAway';
import { appendTo } from '../trip/personalPlan';
import type { Occupancy, Plan, PlanRoom } from '../plan/plan';
import { compareText } from '../plan/planRecords';
import {
  commonNights,
  hasBedFor,
  holdsNight,
  joinedOccupancies,
  nightCount,
  nightsIn,
} from '../plan/roomNights';
import { peakOf } from '../plan/roomFields';
import { oneNight, overlaps, runsOf, spanOf, type Nights } from '../plan/roomNights';
import { reshuffle, type Proposed } from './reshuffle';
import type { SharingMarks } from './sharing';
import { pairsIn, sharingRules, type Pair, type SharingRules } from './sharingRules';
import { Vacancies, type VacancyWish } from './vacancies';

export interface FillRequest {
  marks: readonly SharingMarks[];
  /** The latest first. */
  pairedBefore: readonly Pair[];
  hotelIds: ReadonlySet<string>;
  /** Gives the weekend's nights to people with no flight too. */
  includeLocals?: boolean;
  departed?: ReadonlySet<string>;
  /** Each person's nights, where more is known of them than this plan says. */
  away?: Map<string, Away>;
}

export interface Filling {
  plan: Plan;
  placed: Occupancy[];
  unplaced: Occupancy[];
}

/** One proposal under way. It works on copies of the rooms, and only ever adds guests to them. */
class Allocation {
  /** The runs of nights that still have no bed. */
  readonly waiting: Set<Occupancy>;
  private readonly waitingOf = new Map<string, Occupancy[]>();
  private readonly vacancies = new Vacancies();
  private readonly roomsOf = new Map<string, PlanRoom[]>();
  private readonly openToGroup = new Map<string, Set<PlanRoom>>();

  constructor(
    rooms: PlanRoom[],
    wanted: Occupancy[],
    private readonly rules: SharingRules,
    private readonly proposed: Proposed,
  ) {
    this.waiting = new Set(wanted);
    for (const want of wanted) appendTo(this.waitingOf, want.userId, want);
    for (const room of rooms) {
      for (const { userId } of room.occupants) appendTo(this.roomsOf, userId, room);
      this.offer(room);
    }
  }

  /** Takes a free bed beside one of these people, or in the guest's own room if they are named. */
  joinPeople(want: Occupancy, userIds: readonly string[]): boolean {
    return this.join(
      want,
      userIds.flatMap((userId) => this.roomsOf.get(userId) ?? []),
    );
  }

  joinGroup(want: Occupancy): boolean {
    return this.join(want, this.openToGroup.get(this.rules.groupOf(want.userId)) ?? []);
  }

  /** Takes an empty room together with the first of these people who is waiting too. */
  pairUp(want: Occupancy, userIds: readonly string[]): boolean {
    const other = userIds
      .filter((userId) => userId !== want.userId && this.rules.mayPair(want.userId, userId))
      .flatMap((userId) => this.waitingOf.get(userId) ?? [])
      .find((candidate) => this.waiting.has(candidate) && overlaps(candidate, want));
    const vacancy = other && this.vacancies.best(spanOf(want, [other]), { minBeds: 2 });
    if (!other || !vacancy || ![want, other].every((own) => this.isBestOffer(own, vacancy))) return false;
    for (const own of [want, other]) this.place(own, vacancy.room, vacancy);
    return true;
  }

  takeEmptyRoom(want: Occupancy, wish: VacancyWish = {}): boolean {
    const hotelId = this.roomsOf.get(want.userId)?.[0]?.hotelId;
    const vacancy = this.vacancies.best(want, { ...wish, hotelId });
    if (!vacancy || !this.isBestOffer(want, vacancy)) return false;
    this.place(want, vacancy.room, vacancy);
    return true;
  }

  private join(want: Occupancy, rooms: Iterable<PlanRoom>): boolean {
    for (const room of rooms) {
      const nights = commonNights(want, room);
      const welcomes = (own: Occupancy) =>
        !overlaps(own, nights) || this.rules.mayPair(own.userId, want.userId);
      if (!hasBedFor(room, nights) || !room.occupants.every(welcomes) || !this.isBestOffer(want, room))
        continue;
      this.place(want, room, room);
      return true;
    }
    return false;
  }

  /** Nobody gets fewer nights than an empty room could give, or an odd night with no bed for the rest. */
  private isBestOffer(want: Occupancy, offer: Nights): boolean {
    const offered = nightCount(commonNights(want, offer));
    if (offered === 0 || offered === nightCount(want)) return offered > 0;
    const isScrap = 2 * offered < nightCount(want);
    const hasRoomOn = (night: string) => holdsNight(offer, night) || this.vacancies.best(oneNight(night));
    if (isScrap && !nightsIn(want).every(hasRoomOn)) return false;
    const elsewhere = this.vacancies.best(want);
    return !elsewhere || offered >= nightCount(commonNights(want, elsewhere));
  }

  private place(want: Occupancy, room: PlanRoom, available: Nights): void {
    const { userId } = want;
    const bed = { userId, ...commonNights(want, available) };
    room.occupants = joinedOccupancies([...room.occupants, bed]);
    appendTo(this.proposed, room.id, bed);
    appendTo(this.roomsOf, userId, room);
    this.offer(room);
    this.waiting.delete(want);
    for (const rest of [
      { userId, checkIn: want.checkIn, checkOut: bed.checkIn },
      { userId, checkIn: bed.checkOut, checkOut: want.checkOut },
    ]) {
      if (rest.checkIn < rest.checkOut) this.waiting.add(rest);
    }
  }

  private offer(room: PlanRoom): void {
    this.vacancies.list(room);
    const hasSpareBed = peakOf(room.occupants) < room.beds;
    for (const { userId } of room.occupants) {
      const group = this.rules.groupOf(userId);
      if (!group || this.rules.marksOf(userId).single) continue;
      const open = this.openToGroup.get(group) ?? new Set<PlanRoom>();
      this.openToGroup.set(group, open);
      if (hasSpareBed) open.add(room);
      else open.delete(room);
    }
  }
}

/** The strongest claims are served first. Each step goes once through all who still wait. */
function stepsOf(rooms: Allocation, rules: SharingRules): ((want: Occupancy) => unknown)[] {
  const isSingle = ({ userId }: Occupancy): boolean => rules.marksOf(userId).single;
  const hasGroup = (want: Occupancy): boolean => !isSingle(want) && rules.groupOf(want.userId) !== '';
  const usualOf = ({ userId }: Occupancy): string[] => [rules.marksOf(userId).usualRoommateId ?? []].flat();
  const pastOf = ({ userId }: Occupancy): string[] => rules.pastRoommatesOf(userId);
  const shareWith = (want: Occupancy, userIds: string[]): boolean =>
    rooms.joinPeople(want, userIds) || rooms.pairUp(want, userIds);
  return [
    (want) => rooms.joinPeople(want, [want.userId]),
    (want) => isSingle(want) && rooms.takeEmptyRoom(want),
    (want) => shareWith(want, usualOf(want)),
    (want) => shareWith(want, pastOf(want)),
    (want) => !hasGroup(want) && rooms.takeEmptyRoom(want, { maxBeds: 1 }),
    (want) => hasGroup(want) && (rooms.joinGroup(want) || rooms.takeEmptyRoom(want, { roomy: true })),
    (want) =>
      rooms.joinPeople(want, [...usualOf(want), ...pastOf(want)]) ||
      rooms.joinGroup(want) ||
      rooms.takeEmptyRoom(want),
  ];
}

/**
 * Proposes a bed for each night that lacks one. Nobody who has a bed is moved, and no room is held for longer,
 * since only the hotel can grant that.
 */
export function fillRooms(plan: Plan, request: FillRequest): Filling {
  const { marks, pairedBefore, hotelIds, includeLocals, departed, away = nightsAway(plan) } = request;
  const rules = sharingRules(marks, [...pairsIn(plan.rooms), ...pairedBefore]);
  // In this order, neighbours have the same group and the same nights, and so end up together.
  const orderOf = ({ userId, checkIn, checkOut }: Occupancy): string =>
    [rules.groupOf(userId), checkIn, checkOut, userId].join('\n');
  const wanted = [...away]
    .filter(([userId, { travels }]) => (travels || includeLocals) && !departed?.has(userId))
    .flatMap(([userId, { toBook }]) => runsOf(toBook).map((nights) => ({ userId, ...nights })))
    .map((want) => ({ want, order: orderOf(want) }))
    .sort((a, b) => compareText(a.order, b.order))
    .map(({ want }) => want);
  const offered = plan.rooms
    .filter(({ hotelId }) => hotelIds.has(hotelId))
    .sort((a, b) => compareText(a.hotelId, b.hotelId) || a.position - b.position);

  const proposed: Proposed = new Map();
  const filled = (room: PlanRoom): PlanRoom => ({
    ...room,
    occupants: joinedOccupancies([...room.occupants, ...(proposed.get(room.id) ?? [])]),
  });
  const allocate = (waiting: Occupancy[]): Occupancy[] => {
    const allocation = new Allocation(offered.map(filled), waiting, rules, proposed);
    for (const step of stepsOf(allocation, rules)) for (const want of allocation.waiting) step(want);
    return [...allocation.waiting];
  };
  const leftOver = allocate(wanted);
  // Moving guests can leave a room empty for part of someone's nights, which a second round gives them.
  const unplaced = leftOver.length > 0 ? allocate(reshuffle(offered, proposed, leftOver, rules)) : [];
  const rooms = plan.rooms.map((room) => (proposed.get(room.id)?.length ? filled(room) : room));
  return { plan: { ...plan, rooms }, placed: [...proposed.values()].flat(), unplaced };
}
