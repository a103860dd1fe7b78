import type { Finding } from './finding';
import { landingOf, nightOf, nightsAway, type Away } from '../journey/nightsAway';
import { appendTo } from '../trip/personalPlan';
import type { Moment, Occupancy, Plan, PlanHotel, PlanRoom } from '../plan/plan';
import { compareText } from '../plan/planRecords';
import {
  commonNights,
  holdsNight,
  nightsIn,
  nightsInWords,
  nightsOfRoom,
  overlaps,
  roomName,
} from '../plan/roomNights';
import { instantInWords } from '../time/time';

type NameOf = (userId: string) => string;

interface Bed {
  own: Occupancy;
  room: PlanRoom;
  hotel: PlanHotel;
}

/** Whoever lands before this hour may well go straight to a bed that is held from the night before. */
const LATEST_LANDING = '06:00';

function finding(
  kind: string,
  nights: string[],
  about: Partial<Pick<Finding, 'userIds' | 'itemIds' | 'roomIds'>>,
  message: (when: string) => string,
): Finding[] {
  const [at] = nights;
  if (!at) return [];
  const { userIds = [], itemIds = [], roomIds = [] } = about;
  const subject = [userIds.length === 1 ? userIds : [], [...roomIds].sort()].flat();
  const key = [kind, ...subject, at, nights.length].join(':');
  return [{ key, kind, message: message(nightsInWords(nights)), userIds, itemIds, roomIds, at }];
}

function placeOf({ room, hotel }: Omit<Bed, 'own'>): string {
  return `${roomName(room)} at ${hotel.name}`;
}

function pairsOf<Value>(values: Value[]): [Value, Value][] {
  return values.flatMap((first, index) =>
    values.slice(index + 1).map((second): [Value, Value] => [first, second]),
  );
}

function timeOf({ at, zone }: Moment): string {
  return instantInWords(at, zone);
}

function unusedNights(bed: Bed, { arrival, departure }: Away, name: string): Finding[] {
  const { own, room, hotel } = bed;
  const about = { userIds: [own.userId], roomIds: [room.id] };
  // A hotel with a zone of its own may be at the home airport, or at a stop on the way.
  const isAt = ({ zone }: Moment): boolean => hotel.zone === null || hotel.zone === zone;
  const nights = nightsIn(own);
  const findings: Finding[] = [];
  if (arrival && isAt(landingOf(arrival))) {
    const landing = landingOf(arrival);
    const early = nights.filter((night) => night < nightOf(landing, LATEST_LANDING));
    const words = (when: string) =>
      `${name} has a bed at ${hotel.name} on ${when}, but lands on ${timeOf(landing)}.`;
    findings.push(...finding('bedBeforeArrival', early, about, words));
  }
  if (departure && isAt(departure.start)) {
    const late = nights.filter((night) => night >= departure.start.wall.slice(0, 10));
    const words = (when: string) =>
      `${name} has a bed at ${hotel.name} on ${when}, but flies out on ${timeOf(departure.start)}.`;
    findings.push(...finding('bedAfterDeparture', late, about, words));
  }
  return findings;
}

function findingsOfPerson(userId: string, away: Away, beds: Bed[], name: string): Finding[] {
  const userIds = [userId];
  return [
    ...finding('noBed', away.bedless, { userIds }, (when) => `${name} has no bed on ${when}.`),
    ...pairsOf(beds).flatMap(([a, b]) =>
      finding(
        'twoRooms',
        a.room === b.room ? [] : nightsIn(commonNights(a.own, b.own)),
        { userIds, roomIds: [a.room.id, b.room.id] },
        (when) => `${name} is in two rooms on ${when}: ${placeOf(a)} and ${placeOf(b)}.`,
      ),
    ),
    ...beds.flatMap((bed) => unusedNights(bed, away, name)),
  ];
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
      return `${place} has ${people} people and ${room.beds === 1 ? '1 bed' : `${room.beds} beds`} on ${when}.`;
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
  const byNumber = new Map<string, PlanRoom[]>();
  for (const room of rooms) if (room.roomNumber) appendTo(byNumber, room.roomNumber, room);
  // Neighbours in date order are enough to show the fault, however many rooms share the number.
  return [...byNumber.values()].flatMap((namesakes) =>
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
export function roomFindings(plan: Plan, nameOf: NameOf, away?: Map<string, Away>): Finding[] {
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
  const ofPeople = [...(away ?? nightsAway(plan))].flatMap(([userId, nights]) =>
    findingsOfPerson(userId, nights, bedsOf.get(userId) ?? [], nameOf(userId)),
  );
  return [...ofPeople, ...ofRooms];
}
