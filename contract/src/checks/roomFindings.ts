import {
  departureOf,
  distinct,
  groupedBy,
  landingOf,
  listInWords,
  newFinding,
  type Finding,
  type NameOf,
} from './finding';
import { nightAt, nightsAway, type Away } from '../journey/nightsAway';
import { endZoneOf, isLost, plannedEndOf, type Step } from '../journey/steps';
import { appendTo } from '../trip/personalPlan';
import type { Occupancy, Plan, PlanHotel, PlanRoom } from '../plan/plan';
import { compareText } from '../plan/planRecords';
import {
  commonNights,
  hasBedFor,
  holdsNight,
  nightsIn,
  nightsInWords,
  nightsOfRoom,
  overlaps,
  roomName,
  runsOf,
} from '../plan/roomNights';
import { instantInWords, toInstant } from '../time/time';
import { counted } from '../text/counts';

interface Bed {
  own: Occupancy;
  room: PlanRoom;
  hotel: PlanHotel;
}

/** Whoever lands before this hour may well go straight to a bed that is held from the night before. */
export const LATEST_LANDING = 6;

function finding(
  kind: string,
  nights: string[],
  about: Partial<Pick<Finding, 'userIds' | 'itemIds' | 'roomIds' | 'fixes' | 'fixInWeekendId' | 'cause'>>,
  message: (when: string) => string,
): Finding[] {
  const [at] = nights;
  if (!at) return [];
  const { userIds = [], roomIds = [] } = about;
  const subject = [userIds.length === 1 || roomIds.length === 0 ? userIds : [], [...roomIds].sort()].flat();
  const key = [kind, ...subject, at, nights.length].join(':');
  return [
    newFinding({ key, kind, message: message(nightsInWords(nights)), at, until: nights.at(-1), ...about }),
  ];
}

function placeOf({ room, hotel }: Omit<Bed, 'own'>): string {
  return `${roomName(room)} at ${hotel.name}`;
}

function pairsOf<Value>(values: Value[]): [Value, Value][] {
  return values.flatMap((first, index) =>
    values.slice(index + 1).map((second): [Value, Value] => [first, second]),
  );
}

interface Guest {
  userId: string;
  away: Away;
  beds: Bed[];
}

function subjectOf(
  guests: { userId: string }[],
  nameOf: NameOf,
): { userIds: string[]; who: string; isOne: boolean } {
  const userIds = distinct(guests.map(({ userId }) => userId)).sort();
  return { userIds, who: listInWords(userIds.map(nameOf).sort()), isOne: userIds.length === 1 };
}

/** The cause, where it is only a delay of the flight out that keeps someone for those nights. */
function delayBehind({ departure, bedless: [first = ''] }: Away): string | undefined {
  const isKept = departure && departure.startMs > departure.plannedStartMs;
  return isKept && first >= nightAt(departure.plannedStartMs, departure.item.startZone)
    ? landingOf(departure.item)
    : undefined;
}

/** Those who lack a bed on the same nights are one finding. Its fix lets them keep the room that they have. */
function missingBeds(guests: Guest[], nameOf: NameOf): Finding[] {
  return groupedBy(guests, ({ away }) => away.bedless.join()).flatMap((alike) => {
    const nights = alike[0].away.bedless;
    if (nights.length === 0) return [];
    const stays = alike.flatMap(({ userId, away, beds }) =>
      runsOf(nights.filter((night) => away.toBook.includes(night))).flatMap((run) => {
        const bed = beds.find(({ own }) => own.checkOut === run.checkIn || own.checkIn === run.checkOut);
        return bed && hasBedFor(bed.room, run) ? [{ roomId: bed.room.id, userId, ...run }] : [];
      }),
    );
    const { userIds, who, isOne } = subjectOf(alike, nameOf);
    const added = nightsInWords(distinct(stays.flatMap(nightsIn)).sort());
    const words = `Keep ${subjectOf(stays, nameOf).who} in the same room for ${added}`;
    const fixes = stays.length > 0 ? [[{ action: 'stay' as const, stays, words }]] : [];
    const [cause, ...others] = distinct(alike.map(({ away }) => delayBehind(away)));
    return finding(
      'noBed',
      nights,
      {
        userIds,
        fixes,
        cause: others.length > 0 ? undefined : cause,
        fixInWeekendId: fixes.length > 0 ? undefined : alike[0].away.bedlessAt?.id,
      },
      (when) => `${who} ${isOne ? 'has' : 'have'} no bed on ${when}.`,
    );
  });
}

interface Unused extends Bed {
  userId: string;
  isEarly: boolean;
  flight: Step;
  nights: string[];
}

/** A bed's nights before the flight in lands, or after the flight out has left. */
function unusedNights({ userId, away: { arrival, departure }, beds }: Guest): Unused[] {
  return beds.flatMap((bed) => {
    // A hotel with a zone of its own may be at the home airport, or at a stop on the way.
    const isAt = (zone: string): boolean => bed.hotel.zone === null || bed.hotel.zone === zone;
    const unused = [];
    if (arrival && isAt(endZoneOf(arrival))) {
      const first = nightAt(plannedEndOf(arrival), endZoneOf(arrival), LATEST_LANDING);
      unused.push({
        isEarly: true,
        flight: arrival,
        nights: nightsIn(bed.own).filter((night) => night < first),
      });
    }
    if (departure && !isLost(departure) && isAt(departure.item.startZone)) {
      const gone = nightAt(departure.startMs, departure.item.startZone, 0);
      unused.push({
        isEarly: false,
        flight: departure,
        nights: nightsIn(bed.own).filter((night) => night >= gone),
      });
    }
    return unused.filter(({ nights }) => nights.length > 0).map((found) => ({ ...found, ...bed, userId }));
  });
}

function unusedBeds(guests: Guest[], nameOf: NameOf): Finding[] {
  const groups = groupedBy(guests.flatMap(unusedNights), ({ flight, hotel, nights }) =>
    [flight.item.id, hotel.id, nights].join(),
  );
  return groups.flatMap((alike) => {
    const [{ isEarly, flight, hotel, nights }] = alike;
    const { userIds, who, isOne } = subjectOf(alike, nameOf);
    const stays = alike.flatMap(({ userId, own, room }) =>
      runsOf(nightsIn(own).filter((night) => !nights.includes(night))).map((run) => ({
        roomId: room.id,
        userId,
        ...run,
      })),
    );
    const words = `Free the ${isOne ? 'bed' : 'beds'} of ${who} on ${nightsInWords(nights)}`;
    const about = {
      userIds,
      itemIds: [flight.item.id],
      roomIds: distinct(alike.map(({ room }) => room.id)),
      fixes: stays.length === alike.length ? [[{ action: 'stay' as const, stays, words }]] : [],
      cause: (isEarly ? landingOf : departureOf)(flight.item),
    };
    const travel = isEarly
      ? `${isOne ? 'lands' : 'land'} on ${instantInWords(toInstant(plannedEndOf(flight)), endZoneOf(flight))}`
      : `${isOne ? 'flies' : 'fly'} out on ${instantInWords(toInstant(flight.startMs), flight.item.startZone)}`;
    const message = (when: string): string =>
      `${who} ${isOne ? 'has' : 'have'} a bed at ${hotel.name} on ${when}, but ${travel}.`;
    return finding(isEarly ? 'bedBeforeArrival' : 'bedAfterDeparture', nights, about, message);
  });
}

function twoRooms({ userId, beds }: Guest, nameOf: NameOf): Finding[] {
  return pairsOf(beds).flatMap(([a, b]) =>
    finding(
      'twoRooms',
      a.room === b.room ? [] : nightsIn(commonNights(a.own, b.own)),
      { userIds: [userId], roomIds: [a.room.id, b.room.id] },
      (when) => `${nameOf(userId)} is in two rooms on ${when}: ${placeOf(a)} and ${placeOf(b)}.`,
    ),
  );
}

function bedsOfLeaver({ userId, beds }: Guest, nameOf: NameOf): Finding[] {
  const words = `Free the bed of ${nameOf(userId)}`;
  const about = {
    userIds: [userId],
    roomIds: distinct(beds.map(({ room }) => room.id)),
    fixes: [[{ action: 'release' as const, kind: 'room' as const, userId, words }]],
  };
  const places = listInWords(distinct(beds.map(placeOf)));
  return finding(
    'leaverInRoom',
    distinct(beds.flatMap(({ own }) => nightsIn(own))).sort(),
    about,
    () => `${nameOf(userId)} has left the team, but still has a bed in ${places}.`,
  );
}

function findingsOfRoom(room: PlanRoom, hotel: PlanHotel): Finding[] {
  const sleepers = (night: string): Set<string> =>
    new Set(room.occupants.filter((own) => holdsNight(own, night)).map(({ userId }) => userId));
  const about = (nights: string[]) => ({
    roomIds: [room.id],
    userIds: [...new Set(nights.flatMap((night) => [...sleepers(night)]))],
  });
  const nights = nightsOfRoom(room);
  const overfull = nights.filter((night) => sleepers(night).size > room.beds);
  const unheld = nights.filter((night) => !holdsNight(room, night) && sleepers(night).size > 0);
  const place = placeOf({ room, hotel });
  return [
    ...finding('overfullRoom', overfull, about(overfull), (when) => {
      const people = Math.max(...overfull.map((night) => sleepers(night).size));
      return `${place} has ${people} people and ${counted(room.beds, 'bed')} on ${when}.`;
    }),
    ...finding(
      'roomNotHeld',
      unheld,
      about(unheld),
      (when) => `${place} has a guest on ${when}, but is not held then.`,
    ),
  ];
}

function repeatedNumbers(rooms: PlanRoom[], hotel: PlanHotel): Finding[] {
  const numbered = rooms.filter(({ roomNumber }) => roomNumber);
  // Neighbours in date order are enough to show the fault, however many rooms share the number.
  return groupedBy(numbered, ({ roomNumber }) => roomNumber).flatMap((namesakes) =>
    namesakes
      .sort((a, b) => compareText(a.checkIn, b.checkIn) || compareText(a.id, b.id))
      .flatMap((room, index) => {
        const next = namesakes[index + 1];
        if (!next || !overlaps(room, next)) return [];
        const words = (when: string) => `${placeOf({ room, hotel })} is in the list twice for ${when}.`;
        return finding(
          'repeatedRoomNumber',
          nightsIn(commonNights(room, next)),
          { roomIds: [room.id, next.id] },
          words,
        );
      }),
  );
}

/** What the plan check finds in the rooms. A weekend with no rooms yet has not forgotten any. */
export function roomFindings(
  plan: Plan,
  nameOf: NameOf,
  away?: Map<string, Away>,
  departed?: ReadonlySet<string>,
): Finding[] {
  if (plan.rooms.length === 0) return [];
  const roomsAt = new Map<string, PlanRoom[]>();
  for (const room of plan.rooms) appendTo(roomsAt, room.hotelId, room);
  const bedsOf = new Map<string, Bed[]>();
  const ofRooms = plan.hotels.flatMap((hotel) => {
    const rooms = roomsAt.get(hotel.id) ?? [];
    for (const room of rooms)
      for (const own of room.occupants) appendTo(bedsOf, own.userId, { own, room, hotel });
    return [...rooms.flatMap((room) => findingsOfRoom(room, hotel)), ...repeatedNumbers(rooms, hotel)];
  });
  const everyone = [...(away ?? nightsAway(plan))].map(([userId, nights]): Guest => ({
    userId,
    away: nights,
    beds: bedsOf.get(userId) ?? [],
  }));
  const hasLeft = ({ userId }: Guest): boolean => departed?.has(userId) ?? false;
  const guests = everyone.filter((guest) => !hasLeft(guest));
  return [
    ...everyone.filter(hasLeft).flatMap((guest) => bedsOfLeaver(guest, nameOf)),
    ...missingBeds(guests, nameOf),
    ...guests.flatMap((guest) => twoRooms(guest, nameOf)),
    ...unusedBeds(guests, nameOf),
    ...ofRooms,
  ];
}
