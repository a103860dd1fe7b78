import type { Occupancy, Plan, PlanRoom } from '../plan/plan';
import { peakOf } from '../plan/roomFields';
import {
  covers,
  hasBedFor,
  holdsNight,
  nightsIn,
  nightsInWords,
  overlaps,
  roomName,
  withOccupants,
} from '../plan/roomNights';
import { pairsIn, type SharingRules } from './sharingRules';
import { counted } from '../text/counts';

/** Someone's run of nights: in a room, or with no `roomId` while they wait for one. */
export interface Guest extends Occupancy {
  roomId: string | null;
}

export function isSameGuest(a: Occupancy, b: Occupancy): boolean {
  return a.userId === b.userId && a.checkIn === b.checkIn && a.checkOut === b.checkOut;
}

function planWithMoves(plan: Plan, moves: [guest: Guest, toRoomId: string | null][]): Plan {
  const rooms = plan.rooms.map((room) => {
    const leaving = moves.filter(([{ roomId }]) => roomId === room.id);
    const coming = moves.filter(([, toRoomId]) => toRoomId === room.id);
    if (leaving.length + coming.length === 0) return room;
    const staying = room.occupants.filter((own) => !leaving.some(([guest]) => isSameGuest(guest, own)));
    return withOccupants(room, [...staying, ...coming.map(([guest]) => guest)]);
  });
  return { ...plan, rooms };
}

/** Places or moves a guest, or with no room takes them out. They keep their own nights. */
export function planWithGuestIn(plan: Plan, guest: Guest, roomId: string | null): Plan {
  return planWithMoves(plan, [[guest, roomId]]);
}

/** Each takes the other's room. If one was waiting, the other now is. */
export function planWithGuestsSwapped(plan: Plan, a: Guest, b: Guest): Plan {
  return planWithMoves(plan, [
    [a, b.roomId],
    [b, a.roomId],
  ]);
}

/** What goes against the office's own marks in a room. */
export function brokenMarks(
  room: PlanRoom,
  rules: SharingRules,
  nameOf: (userId: string) => string,
): string[] {
  const withGroup = (userId: string): string => `${nameOf(userId)} (${rules.marksOf(userId).sharingGroup})`;
  const broken = pairsIn([room]).flatMap((pair) => [
    ...(rules.keptApart(...pair) ? [`${pair.map(nameOf).join(' and ')} are marked never to share.`] : []),
    ...(rules.acrossGroups(...pair)
      ? [`${pair.map(withGroup).join(' and ')} are in different sharing groups.`]
      : []),
    ...pair
      .filter((id) => rules.marksOf(id).single)
      .map((id) => `${nameOf(id)} is marked for a single room.`),
  ]);
  return [...new Set(broken)];
}

/** Whether the room has a bed for the guest, beside nobody whom the marks keep from them. */
export function suits(room: PlanRoom, guest: Occupancy, rules: SharingRules): boolean {
  const clashes = ({ userId }: Occupancy): boolean =>
    rules.keptApart(userId, guest.userId) ||
    rules.acrossGroups(userId, guest.userId) ||
    [userId, guest.userId].some((id) => rules.marksOf(id).single);
  return hasBedFor(room, guest) && !room.occupants.some((own) => overlaps(own, guest) && clashes(own));
}

/** What the office should agree to before an edit by hand goes ahead. Faults that stood before are left out. */
export function concernsAbout(
  before: Plan,
  after: Plan,
  rules: SharingRules,
  nameOf: (userId: string) => string,
): string[] {
  const oldRooms = new Map(before.rooms.map((room) => [room.id, room]));
  return after.rooms.flatMap((room) => {
    const old = oldRooms.get(room.id);
    if (!old || old === room) return [];
    const people = peakOf(room.occupants);
    const moreCrowded = people > room.beds && people - room.beds > peakOf(old.occupants) - old.beds;
    const extra = nightsIn(room).filter((night) => !holdsNight(old, night));
    const beds = counted(room.beds, 'bed');
    const known = brokenMarks(old, rules, nameOf);
    return [
      ...(moreCrowded ? [`${roomName(room)} would have ${people} people and ${beds}.`] : []),
      ...brokenMarks(room, rules, nameOf).filter((words) => !known.includes(words)),
      ...(covers(old, room)
        ? []
        : [`${roomName(room)} would be held for ${nightsInWords(extra)} too. Ask the hotel.`]),
    ];
  });
}
