import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import type { Occupancy, PlanRoom } from '@crew-travel/contract/plan/plan';
import { ROOM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import { roomName, withOccupants, type Nights } from '@crew-travel/contract/plan/roomNights';
import type { ImportRow } from '@crew-travel/contract/imports/sheets';
import { dateInWords } from '@crew-travel/contract/time/time';
import type { Learnt } from '../importer/memory';
import { printsOf, sheetWins } from '../importer/merge';
import type { ImportBasis, ImportContext, ImportProposal, Merged, SheetUpload } from '../importer/planImport';
import { previewRow } from '../importer/preview';
import { proposeFromSheet } from '../importer/proposeFromSheet';
import { ROOM_LAYOUT, type RoomColumn } from './layout';
import { matchRooms } from './matchRooms';
import { ROOM_FIELDS } from './readLines';
import { recallLines, stayKey, type Line } from './recallLines';
import { nightsWords } from './roomingLists';
import { likelyBeds, roomValues, valuesSaidBy, withValues } from './roomValues';
import type { SentList } from './sentLists';

const labelOf = (field: RoomColumn): string => ROOM_LAYOUT.columns[field].label;

function mergeRooms(context: ImportContext<RoomColumn>, sent: Map<string, SentList>): Merged {
  const { table, plan, team, memory, questions, remove } = context;
  const names = new Map(team.map(({ id, displayName }) => [id, displayName]));
  const nameOf = (userId: string | null): string =>
    userId ? (names.get(userId) ?? FORMER_MEMBER) : 'No guest yet';
  const before = new Map(plan.rooms.map((room) => [room.id, room]));
  const rooms = new Map(before);
  const hotels = new Map(plan.hotels.map((hotel) => [hotel.id, hotel]));
  const learnt: Learnt = new Map();
  let position = plan.rooms.reduce((next, room) => Math.max(next, room.position + 1), 0);

  const { lines, sentRooms, baseOf, stampOf } = recallLines(context, sent);
  const roomOf = matchRooms(lines, plan.rooms, questions);
  const isWhole = questions.openCount === 0;
  const linesOfRoom = new Map<string, Line[]>();
  for (const [line, id] of roomOf) appendTo(linesOfRoom, id, line);

  const saidOf = (id: string) => valuesSaidBy(linesOfRoom.get(id)?.map(({ line }) => line) ?? []);

  function roomFor(id: string, { hotel }: Line, { checkIn, checkOut }: Nights): PlanRoom {
    if (!hotels.has(hotel.id)) hotels.set(hotel.id, hotel);
    return (
      rooms.get(id) ??
      withValues(
        { ...ROOM_DEFAULTS, id, hotelId: hotel.id, checkIn, checkOut, position: position++ },
        saidOf(id),
      )
    );
  }

  function takeOut(roomId: string, own: Occupancy): void {
    const room = rooms.get(roomId);
    if (room) rooms.set(roomId, { ...room, occupants: room.occupants.filter((other) => other !== own) });
  }

  const roomChanges = new Map<string, ImportRow['changes']>();
  for (const [id, [first]] of linesOfRoom) {
    if (!first) continue;
    const [room, was, said] = [before.get(id), sentRooms.get(id), saidOf(id)];
    const base = baseOf(`room ${id}`, first, was && printsOf(roomValues(was)));
    learnt.set(`room ${id}`, { ...base, ...printsOf(said), ...stampOf(first) });
    if (!room) continue;
    const taken = ROOM_FIELDS.flatMap((field) => {
      const [app, sheet] = [roomValues(room)[field], said[field]];
      if (!sheet) return [];
      const subject = `${roomName(room)}: ${labelOf(field)}`;
      const difference = {
        key: `differs ${first.line.row.number} ${field}`,
        place: first.line.row.place(field),
        subject,
        inApp: app,
        inSheet: sheet,
      };
      return sheetWins({ base: base?.[field], app, sheet }, questions, () => difference)
        ? [{ field, from: app, to: sheet }]
        : [];
    });
    rooms.set(id, withValues(room, Object.fromEntries(taken.map(({ field, to }) => [field, to]))));
    roomChanges.set(
      id,
      taken.map((change) => ({ ...change, field: labelOf(change.field) })),
    );
  }

  const placed = new Map<string, Occupancy[]>();
  function mergeLine(matched: Line, sheetRoomId: string): ImportRow | null {
    const { line, hotel, held, base } = matched;
    const { row, userId } = line;
    const nights = line.nights ?? held?.own ?? before.get(sheetRoomId);
    if (!nights)
      return questions.askToMend(
        row.place('checkIn'),
        `${userId ? `${nameOf(userId)} has no stay yet` : 'This room is new'}, so the row needs a check-in and a check-out.`,
      );
    const wordsOf = (field: string, value: string): string => {
      if (!value || field !== 'room') return value && dateInWords(value);
      const room = rooms.get(value);
      return room ? roomName(room) : `Room ${line.roomNumber}`.trim();
    };
    const changes = [...(roomChanges.get(sheetRoomId) ?? [])];
    const settle = (field: 'room' | 'checkIn' | 'checkOut', app: string, sheet: string): string => {
      const column = field === 'room' ? 'roomNumber' : field;
      const [inApp, inSheet] = [wordsOf(field, app), wordsOf(field, sheet)];
      const subject = `${nameOf(userId)}: ${labelOf(column)}`;
      const difference = {
        key: `stay differs ${row.number} ${userId} ${field}`,
        place: row.place(column),
        subject,
        inApp,
        inSheet,
      };
      if (!sheetWins({ base: base?.[field], app, sheet }, questions, () => difference)) return app;
      if (app) changes.push({ field: field === 'room' ? 'Moves' : labelOf(field), from: inApp, to: inSheet });
      return sheet;
    };
    const roomId = userId ? settle('room', held?.room.id ?? '', sheetRoomId) : sheetRoomId;
    const dateOf = (field: keyof Nights): string =>
      held ? settle(field, held.own[field], nights[field]) : nights[field];
    const own = { checkIn: dateOf('checkIn'), checkOut: dateOf('checkOut') };
    if (own.checkOut <= own.checkIn)
      return questions.askToMend(
        row.place('checkOut'),
        'With the date kept from the app, check-out would not be after check-in.',
      );
    const facts = { row: row.number, when: nightsWords(own), title: nameOf(userId) };
    if (userId) {
      const prints = printsOf({ room: sheetRoomId, ...line.nights });
      learnt.set(matched.memoryKey, {
        ...base,
        ...prints,
        $roomId: sheetRoomId,
        $label: matched.label,
        ...stampOf(matched),
      });
    }
    if (!roomId) return previewRow('unchanged', { ...facts, detail: 'Taken out in the app' });

    const isNew = userId ? !held : !before.has(roomId);
    rooms.set(roomId, roomFor(roomId, matched, own));
    const isMoved =
      !held ||
      held.room.id !== roomId ||
      held.own.checkIn !== own.checkIn ||
      held.own.checkOut !== own.checkOut;
    if (userId && isMoved) {
      if (held) takeOut(held.room.id, held.own);
      appendTo(placed, roomId, { userId, ...own });
    }
    for (const name of ['address', 'coordinates'] as const) {
      const standing = hotels.get(hotel.id) ?? hotel;
      if (!line[name] || standing[name]) continue;
      hotels.set(hotel.id, { ...standing, [name]: line[name] });
      changes.push({ field: labelOf(name), from: '', to: line[name] });
    }
    const { roomNumber, confirmation } = rooms.get(roomId) ?? ROOM_DEFAULTS;
    const detail = [hotel.name, roomNumber ? `Room ${roomNumber}` : 'No number yet', confirmation]
      .filter(Boolean)
      .join(' · ');
    return previewRow(isNew ? 'new' : changes.length > 0 ? 'changed' : 'unchanged', {
      ...facts,
      detail,
      changes,
    });
  }
  const rows = lines.flatMap((line) =>
    roomOf.has(line) ? (mergeLine(line, roomOf.get(line) ?? '') ?? []) : [],
  );

  // A reply of numbers alone, or a list of changes, is not a whole list: nobody is gone from it.
  const listed = new Set(
    table.has('checkIn') && !table.has('status') && isWhole ? lines.map(({ hotel }) => hotel.id) : [],
  );
  const spokenOf = new Set(lines.map(({ held }) => held?.own));
  for (const room of plan.rooms.filter(({ hotelId }) => listed.has(hotelId))) {
    const hotelName = hotels.get(room.hotelId)?.name ?? '';
    for (const own of room.occupants) {
      const memoryKey = stayKey(own.userId, hotelName, 1);
      if (spokenOf.has(own) || !memory.has(memoryKey)) continue;
      const id = `${room.id} ${own.userId} ${own.checkIn}`;
      rows.push(
        previewRow('gone', {
          id,
          when: nightsWords(own),
          title: nameOf(own.userId),
          detail: `${hotelName} · ${roomName(room)}`,
        }),
      );
      if (!remove.has(id)) continue;
      takeOut(room.id, own);
      if (!learnt.has(memoryKey)) learnt.set(memoryKey, null);
    }
  }

  const finished = [...rooms.values()].map((room) => {
    const arriving = placed.get(room.id);
    const filled = arriving ? withOccupants(room, [...room.occupants, ...arriving]) : room;
    return before.has(room.id) || saidOf(room.id).beds ? filled : { ...filled, beds: likelyBeds(filled) };
  });
  return { plan: { ...plan, hotels: [...hotels.values()], rooms: finished }, rows, learnt };
}

export default function importRooms(
  upload: SheetUpload,
  basis: ImportBasis,
  sent: Map<string, SentList>,
): Promise<ImportProposal> {
  return proposeFromSheet(upload, basis, ROOM_LAYOUT, (context) => mergeRooms(context, sent));
}
