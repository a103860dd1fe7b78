import type { PlanRoom } from '@crew-travel/contract/plan/plan';
import type { HotelBlock, RoomingBoard, Waiting } from '@crew-travel/contract/rooms/roomingBoard';
import {
  commonNights,
  hasBedFor,
  nightsIn,
  oneNight,
  overlaps,
  roomName,
  type Nights,
} from '@crew-travel/contract/plan/roomNights';
import { matchesSearch } from '@crew-travel/contract/text/matching';
import type { OfficeView } from '../office/officeView';

export type GridRow =
  { kind: 'hotel'; id: string; block: HotelBlock } | { kind: 'room'; id: string; room: PlanRoom };

export interface RoomFilter {
  search: string;
  freeOnly: boolean;
}

/** Those with flights come first. People who have left the team can be given no bed. */
export function waitingInOrder({ waiting }: RoomingBoard, { people }: OfficeView): Waiting[] {
  const rank = new Map(
    people.flatMap(({ id, state }, index) => (state === 'deactivated' ? [] : [[id, index]])),
  );
  return waiting
    .filter(({ userId }) => rank.has(userId))
    .sort(
      (a, b) => Number(a.local) - Number(b.local) || (rank.get(a.userId) ?? 0) - (rank.get(b.userId) ?? 0),
    );
}

export function personMatches(userId: string, search: string, { peopleById }: OfficeView): boolean {
  const person = peopleById.get(userId);
  return person !== undefined && matchesSearch([person.displayName, ...person.groups].join(' '), search);
}

function hasFreeBed(room: PlanRoom, wanted: Nights | null): boolean {
  if (wanted) return overlaps(room, wanted) && hasBedFor(room, commonNights(room, wanted));
  return nightsIn(room).some((night) => hasBedFor(room, oneNight(night)));
}

/** Each hotel, then its rooms that pass the filter. With someone in hand, "free" means for their nights. */
export function gridRows(
  board: RoomingBoard,
  office: OfficeView,
  { search, freeOnly }: RoomFilter,
  wanted: Nights | null,
): GridRow[] {
  const isFound = (room: PlanRoom): boolean =>
    !search ||
    matchesSearch(`${roomName(room)} ${room.confirmation}`, search) ||
    room.occupants.some(({ userId }) => personMatches(userId, search, office));
  return board.hotels.flatMap((block): GridRow[] => [
    { kind: 'hotel', id: `hotel ${block.hotel.id}`, block },
    ...block.rooms
      .filter((room) => isFound(room) && (!freeOnly || hasFreeBed(room, wanted)))
      .map((room): GridRow => ({ kind: 'room', id: room.id, room })),
  ]);
}
