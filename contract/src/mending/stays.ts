import { groupedBy } from '../checks/finding';
import { LATEST_LANDING } from '../checks/roomFindings';
import { nightAt, nightsAway } from '../journey/nightsAway';
import type { Moment, Occupancy, Plan, PlanRoom } from '../plan/plan';
import { compareText, ROOM_DEFAULTS } from '../plan/planRecords';
import {
  hasBedFor,
  holdsNight,
  nextPosition,
  nightsIn,
  overlaps,
  runsOf,
  withOccupants,
  type Nights,
} from '../plan/roomNights';
import type { IdFor } from './itemEdits';

interface Bed {
  room: PlanRoom;
  own: Occupancy;
}

/** When someone was to arrive or leave, if the plan said, and when they now do. */
interface Retiming {
  was: Moment | undefined;
  now: Moment;
}

const nightOf = ({ at, zone }: Moment, endsAtHour?: number): string =>
  nightAt(Date.parse(at), zone, endsAtHour);

export function bedsOf(plan: Plan, userId: string): Bed[] {
  return plan.rooms
    .filter((room) => room.occupants.some((own) => own.userId === userId))
    .flatMap((room) => room.occupants.filter((own) => own.userId === userId).map((own) => ({ room, own })))
    .sort((a, b) => compareText(a.own.checkIn, b.own.checkIn));
}

/** The room stays held: a hotel that is not told gives the whole stay away. */
function freeing(plan: Plan, beds: Bed[], isUnused: (night: string) => boolean): Plan {
  const trimmed = (own: Occupancy): Occupancy[] =>
    beds.some((bed) => bed.own === own)
      ? runsOf(nightsIn(own).filter((night) => !isUnused(night))).map((run) => ({ ...own, ...run }))
      : [own];
  const rooms = plan.rooms.map((room) =>
    beds.some((bed) => bed.room === room) ? { ...room, occupants: room.occupants.flatMap(trimmed) } : room,
  );
  return { ...plan, rooms };
}

/** Nobody is put in with someone whom the office did not choose for them. */
function canKeep(plan: Plan, { room, own }: Bed, nights: Nights): boolean {
  const isRoommate = ({ userId }: Occupancy): boolean =>
    room.occupants.some((other) => other.userId === userId && overlaps(other, own));
  const isLetAgain = (other: PlanRoom): boolean =>
    other !== room &&
    other.hotelId === room.hotelId &&
    other.roomNumber === room.roomNumber &&
    overlaps(other, nights);
  return (
    hasBedFor(room, nights) &&
    room.occupants.filter((other) => overlaps(other, nights)).every(isRoommate) &&
    !(room.roomNumber && plan.rooms.some(isLetAgain))
  );
}

function singleRoom(plan: Plan, hotelId: string, stay: Occupancy, idFor: IdFor): PlanRoom {
  const { userId, ...nights } = stay;
  const place = {
    id: idFor(`${hotelId} ${userId} ${stay.checkIn}`),
    hotelId,
    position: nextPosition(plan, hotelId),
  };
  return { ...ROOM_DEFAULTS, ...place, ...nights, beds: 1, occupants: [stay] };
}

/** In the same room where it can be kept, or else in a new one at that hotel. */
function sleeping(plan: Plan, { room: { id: roomId }, own }: Bed, nights: Nights, idFor: IdFor): Plan {
  const { userId } = own;
  const beds = bedsOf(plan, userId);
  const lacking = nightsIn(nights).filter((night) => !beds.some((bed) => holdsNight(bed.own, night)));
  return runsOf(lacking).reduce((edited, run): Plan => {
    const stay = { userId, ...run };
    const rooms = [...edited.rooms];
    const place = rooms.findIndex(({ id }) => id === roomId);
    const room = rooms[place]!;
    if (canKeep(edited, { room, own }, run)) rooms[place] = withOccupants(room, [...room.occupants, stay]);
    else rooms.splice(place + 1, 0, singleRoom(edited, room.hotelId, stay, idFor));
    return { ...edited, rooms };
  }, plan);
}

/** Makes someone's stay begin with their new arrival. */
export function stayingFrom(plan: Plan, userId: string, { was, now }: Retiming, idFor: IdFor): Plan {
  const beds = bedsOf(plan, userId).filter(({ own }) => !was || own.checkOut > nightOf(was));
  const [first] = beds;
  const freed = freeing(plan, beds, (night) => night < nightOf(now, LATEST_LANDING));
  return first ? sleeping(freed, first, { checkIn: nightOf(now), checkOut: first.own.checkIn }, idFor) : plan;
}

/** Gives those of these people who have no bed yet a room where most of the party stays, from their arrival. */
export function housing(plan: Plan, userIds: string[], arrival: Moment, idFor: IdFor): Plan {
  const guests = plan.rooms.flatMap(({ hotelId, occupants }) => occupants.map(() => hotelId));
  const hotelId = groupedBy(guests, String).sort((a, b) => b.length - a.length)[0]?.[0];
  const bedless = userIds.filter((userId) => bedsOf(plan, userId).length === 0);
  if (!hotelId || bedless.length === 0) return plan;
  const away = nightsAway(plan);
  return bedless.reduce((edited, userId) => {
    const leaves = away.get(userId)?.departure?.item.record.start;
    const stay = {
      userId,
      checkIn: nightOf(arrival),
      checkOut: leaves ? nightOf(leaves) : plan.weekend.endDate,
    };
    if (stay.checkOut <= stay.checkIn) return edited;
    return { ...edited, rooms: [...edited.rooms, singleRoom(edited, hotelId, stay, idFor)] };
  }, plan);
}

/** Makes someone's stay end with their new departure. */
export function stayingUntil(plan: Plan, userId: string, { was, now }: Retiming, idFor: IdFor): Plan {
  const beds = bedsOf(plan, userId).filter(({ own }) => !was || own.checkIn < nightOf(was, 0));
  const last = beds.at(-1);
  const freed = freeing(plan, beds, (night) => night >= nightOf(now, 0));
  return last ? sleeping(freed, last, { checkIn: last.own.checkOut, checkOut: nightOf(now) }, idFor) : plan;
}
