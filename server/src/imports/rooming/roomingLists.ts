import { hash } from 'node:crypto';
import type { Person } from '@crew-travel/contract/people/people';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import type { Plan, PlanHotel, PlanRoom } from '@crew-travel/contract/plan/plan';
import { keepingPeople } from '@crew-travel/contract/plan/planRecords';
import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import { nightCount, type Nights } from '@crew-travel/contract/plan/roomNights';
import type { RoomingList } from '@crew-travel/contract/imports/sheets';
import { dateInWords } from '@crew-travel/contract/time/time';
import type { OutgoingSheet } from '../files/writeSheet';
import { roomKey, type SentList } from './sentLists';

const HEADINGS = [
  'Hotel',
  'Room key',
  'Room',
  'Room type',
  'Guest',
  'Check-in',
  'Check-out',
  'Nights',
  'Confirmation',
];

/** A line of a rooming list: a guest, or a room that is held with nobody in it yet. */
interface Line extends Nights {
  room: PlanRoom;
  userId: string | null;
}

export interface RoomingState {
  plan: Plan;
  team: Person[];
  sent: Map<string, SentList>;
}

export const nightsWords = ({ checkIn, checkOut }: Nights): string =>
  `${dateInWords(checkIn)} to ${dateInWords(checkOut)}`;

/** A hotel's rooms as it is told of them: whoever has left the team is not coming. */
export function roomsOf({ plan, team }: RoomingState, hotelId: string): PlanRoom[] {
  const present = new Set(team.flatMap(({ id, state }) => (state === 'deactivated' ? [] : id)));
  return plan.rooms
    .filter((room) => room.hotelId === hotelId)
    .map((room) => keepingPeople(room, (userId) => present.has(userId)))
    .sort((a, b) => a.position - b.position);
}

function linesOf(rooms: PlanRoom[]): Line[] {
  return rooms.flatMap((room): Line[] =>
    room.occupants.length > 0
      ? room.occupants.map((own) => ({ ...own, room }))
      : [{ room, userId: null, checkIn: room.checkIn, checkOut: room.checkOut }],
  );
}

/** Numbers and confirmations are left out: the hotel gave them. */
const factsOf = ({ room, userId, checkIn, checkOut }: Line): string =>
  [room.id, room.roomType, userId, checkIn, checkOut].join(' ');

export function listDigest(rooms: PlanRoom[]): string {
  return hash('sha1', linesOf(rooms).map(factsOf).sort().join('\n'), 'base64url');
}

function changesSince(sent: PlanRoom[], rooms: PlanRoom[]): { change: string; line: Line; was?: Line }[] {
  const [before, after] = [linesOf(sent), linesOf(rooms)];
  const onlyIn = (lines: Line[], others: Line[]): Line[] => {
    const known = new Set(others.map(factsOf));
    return lines.filter((line) => !known.has(factsOf(line)));
  };
  const dropped = new Map<string, Line[]>();
  for (const line of onlyIn(before, after)) appendTo(dropped, line.userId ?? line.room.id, line);
  // A room whose guests have gone is one that the hotel already holds.
  const held = new Map(
    linesOf(sent.map((room) => ({ ...room, occupants: [] }))).map((line) => [line.room.id, line]),
  );
  const changes = onlyIn(after, [...before, ...held.values()]).map((line) => {
    const was = line.userId ? dropped.get(line.userId)?.shift() : held.get(line.room.id);
    if (!was) return { change: 'New', line };
    return { change: was.room.id === line.room.id ? 'Changed' : 'Moved', line, was };
  });
  const standing = new Set(rooms.map(({ id }) => id));
  const cancelled = [...dropped.values()]
    .flat()
    .filter(({ userId, room }) => userId || !standing.has(room.id));
  return [...changes, ...cancelled.map((line) => ({ change: 'Cancelled', line }))];
}

function guestNames(team: Person[]): (line: Line) => string {
  const names = new Map(team.map(({ id, displayName }) => [id, displayName]));
  return ({ userId }) => (userId ? (names.get(userId) ?? FORMER_MEMBER) : '');
}

function lineWords(line: Line): string {
  return [line.room.roomNumber ?? roomKey(line.room.id), line.room.roomType, nightsWords(line)]
    .filter(Boolean)
    .join(', ');
}

export function roomingLists(state: RoomingState): RoomingList[] {
  const { plan, team, sent } = state;
  const guestOf = guestNames(team);
  return plan.hotels.map(({ id, name }) => {
    const [rooms, list] = [roomsOf(state, id), sent.get(id)];
    return {
      hotelId: id,
      hotelName: name,
      roomCount: rooms.length,
      guestCount: new Set(rooms.flatMap(({ occupants }) => occupants.map(({ userId }) => userId))).size,
      unnumberedCount: rooms.filter(({ roomNumber }) => !roomNumber).length,
      sentAt: list?.sentAt ?? null,
      changes: (list ? changesSince(list.rooms, rooms) : []).map(({ change, line, was }) => ({
        change,
        guest: guestOf(line) || 'No guest yet',
        detail: lineWords(line) + (was ? ` (was ${lineWords(was)})` : ''),
      })),
      digest: listDigest(rooms),
    };
  });
}

/** Only what a hotel needs: no email, phone, flight or mark of the office's. */
export function roomingSheet(state: RoomingState, hotels: PlanHotel[], onlyChanges: boolean): OutgoingSheet {
  const { plan, team, sent } = state;
  const guestOf = guestNames(team);
  const rows = hotels.flatMap(({ id, name }) => {
    const cellsOf = (line: Line): string[] => {
      const { room, checkIn, checkOut } = line;
      const nights = String(nightCount(line));
      return [
        name,
        roomKey(room.id),
        room.roomNumber ?? '',
        room.roomType,
        guestOf(line),
        checkIn,
        checkOut,
        nights,
        room.confirmation,
      ];
    };
    if (!onlyChanges) return linesOf(roomsOf(state, id)).map(cellsOf);
    return changesSince(sent.get(id)?.rooms ?? [], roomsOf(state, id)).map(({ change, line, was }) => [
      change,
      ...cellsOf(line),
      was ? lineWords(was) : '',
    ]);
  });
  return onlyChanges
    ? {
        name: `${plan.weekend.name} rooming changes`,
        tab: 'Changes',
        rows: [['Change', ...HEADINGS, 'Was'], ...rows],
      }
    : { name: `${plan.weekend.name} rooming list`, tab: 'Rooming list', rows: [HEADINGS, ...rows] };
}
