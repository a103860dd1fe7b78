import { groupedBy } from '@crew-travel/contract/checks/finding';
import type { ImportRow } from '@crew-travel/contract/imports/sheets';
import type { PlanRoom } from '@crew-travel/contract/plan/plan';
import { peopleNamedIn, ROOM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { overlaps, roomName } from '@crew-travel/contract/plan/roomNights';
import { listInWords } from '@crew-travel/contract/text/counts';
import { printsOf, sheetWins } from '../importer/merge';
import { labelOf } from './layout';
import { ROOM_FIELDS } from './readLines';
import { baseOf, stampOf } from './recallLines';
import type { Rooming } from './rooming';
import { roomValues, valuesSaidBy, withValues } from './roomValues';
import type { Wish } from './wishes';

/** Takes back each new number that another room keeps, and asks about it. */
function withoutRepeatedNumbers(rooms: Map<string, PlanRoom>, wishes: Wish[], rooming: Rooming): void {
  const { roomById, questions, nameOf } = rooming;
  const numbered = [...rooms.values()].filter(({ roomNumber }) => roomNumber);
  const clashes = groupedBy(numbered, (room) => `${room.hotelId} ${room.roomNumber}`).flatMap((namesakes) =>
    namesakes.flatMap((room) => {
      if (room.roomNumber === roomById.get(room.id)?.roomNumber) return [];
      const holder = namesakes.find((other) => other !== room && overlaps(other, room));
      return holder ? [{ room, holder }] : [];
    }),
  );
  for (const { room, holder } of clashes) {
    const guests = listInWords(peopleNamedIn(holder).map(nameOf));
    questions.ask({
      key: `taken ${room.id} ${room.roomNumber}`,
      place: wishes
        .find(({ sheetRoomId, line }) => sheetRoomId === room.id && line.roomNumber)
        ?.line.row.place('roomNumber'),
      message: `${room.roomNumber} is already the number of ${guests ? `the room of ${guests}` : 'an empty room'}.`,
      choices: [['app', 'Leave this number out']],
      remedy: 'text',
    });
    const { roomNumber, numberFromGuest } = roomById.get(room.id) ?? ROOM_DEFAULTS;
    rooms.set(room.id, { ...room, roomNumber, numberFromGuest });
  }
  if (clashes.length > 0 && !questions.tooMany) withoutRepeatedNumbers(rooms, wishes, rooming);
}

/** The plan's rooms and the sheet's new ones, by id, with their numbers, confirmations and types settled. */
export function detailedRooms(wishes: Wish[], rooming: Rooming): Map<string, PlanRoom> {
  const { plan, sent, roomById, questions, learnt } = rooming;
  const sentRooms = new Map([...sent.values()].flatMap((list) => list.rooms.map((room) => [room.id, room])));
  const rooms = new Map(roomById);
  let position = plan.rooms.reduce((next, room) => Math.max(next, room.position + 1), 0);

  for (const together of groupedBy(wishes, ({ sheetRoomId }) => sheetRoomId)) {
    const [first] = together;
    const id = first.sheetRoomId;
    const [room, was, said] = [
      roomById.get(id),
      sentRooms.get(id),
      valuesSaidBy(together.map(({ line }) => line)),
    ];
    const base = baseOf(rooming, `room ${id}`, first, was && printsOf(roomValues(was)));
    learnt.set(`room ${id}`, { ...base, ...printsOf(said), ...stampOf(rooming, first) });
    if (!room) {
      const { hotel, nights } = together.find(({ roomId }) => roomId === id) ?? {};
      if (hotel && nights)
        rooms.set(
          id,
          withValues({ ...ROOM_DEFAULTS, ...nights, id, hotelId: hotel.id, position: position++ }, said),
        );
      continue;
    }
    const taken = ROOM_FIELDS.filter((field) => {
      const [app, sheet] = [roomValues(room)[field], said[field]];
      if (!sheet) return false;
      // A guest's number that the sheet repeats is taken too, which makes it the office's.
      return (
        app === sheet ||
        sheetWins({ base: base?.[field], app, sheet }, questions, () => ({
          key: `differs ${first.line.row.number} ${field}`,
          place: first.line.row.place(field),
          subject: `${roomName(room)}: ${labelOf(field)}`,
          inApp: app,
          inSheet: sheet,
        }))
      );
    });
    rooms.set(id, withValues(room, Object.fromEntries(taken.map((field) => [field, said[field]]))));
  }
  withoutRepeatedNumbers(rooms, wishes, rooming);
  return rooms;
}

export function changesInRoom(
  before: PlanRoom | undefined,
  after: PlanRoom | undefined,
): ImportRow['changes'] {
  if (!before || !after) return [];
  const [was, now] = [roomValues(before), roomValues(after)];
  if (before.numberFromGuest && !after.numberFromGuest) was.roomNumber += ', from a guest';
  return ROOM_FIELDS.flatMap((field) =>
    was[field] === now[field] ? [] : [{ field: labelOf(field), from: was[field], to: now[field] }],
  );
}
