import type { ImportRow } from '@crew-travel/contract/imports/sheets';
import type { Occupancy, PlanHotel, PlanRoom } from '@crew-travel/contract/plan/plan';
import { ROOM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { roomName, withOccupants } from '@crew-travel/contract/plan/roomNights';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { dotted } from '@crew-travel/contract/text/dotted';
import { printsOf } from '../importer/merge';
import type { ImportBasis, ImportProposal, Merged, SheetUpload } from '../importer/planImport';
import { previewRow } from '../importer/preview';
import { proposeFromSheet } from '../importer/proposeFromSheet';
import { labelOf, ROOM_LAYOUT } from './layout';
import { matchRooms } from './matchRooms';
import { matchStays } from './matchStays';
import { readRoomLines } from './readLines';
import { recallLines, stampOf, stayKey, type Line } from './recallLines';
import { changesInRoom, detailedRooms } from './roomDetails';
import { roomingOf, type Rooming, type RoomingPast } from './rooming';
import { nightsWords } from './roomingLists';
import { likelyBeds } from './roomValues';
import { agreedWishes } from './sharing';
import { newStayOf, wishOf, type Wish } from './wishes';

/** A sheet fills these in, and never replaces them. */
const HOTEL_DETAILS = ['address', 'coordinates'] as const;

/** The guests whom an earlier sheet listed and this one does not, and the stays of those that are ticked. */
function goneFrom(lines: Line[], rooming: Rooming): { rows: ImportRow[]; ticked: Occupancy[] } {
  const { plan, memory, remove, learnt, nameOf } = rooming;
  const hotels = new Map(lines.map(({ hotel }) => [hotel.id, hotel]));
  const spokenOf = new Set(lines.map(({ held }) => held?.own));
  const listed = plan.rooms.flatMap((room) =>
    room.occupants.flatMap((own) => {
      const hotel = hotels.get(room.hotelId);
      if (!hotel) return [];
      const memoryKey = stayKey(own.userId, hotel.name, 1);
      return memory.has(memoryKey) ? { room, own, hotel, memoryKey } : [];
    }),
  );
  const missing = listed.filter(({ own }) => !spokenOf.has(own));
  const isPart = 2 * missing.length > listed.length;
  const ticked: Occupancy[] = [];
  const rows = (isPart ? [] : missing).map(({ room, own, hotel, memoryKey }) => {
    const id = `${room.id} ${own.userId} ${own.checkIn}`;
    if (remove.has(id)) {
      ticked.push(own);
      learnt.set(memoryKey, null);
    }
    const detail = `${hotel.name} · ${roomName(room)}`;
    return previewRow('gone', { id, when: nightsWords(own), title: nameOf(own.userId), detail });
  });
  return { rows, ticked };
}

function hotelsAfter(wishes: Wish[], { plan }: Rooming): Map<string, PlanHotel> {
  const hotels = new Map(plan.hotels.map((hotel) => [hotel.id, hotel]));
  for (const { hotel, line } of wishes.filter(({ roomId, sheetRoomId }) => roomId === sheetRoomId)) {
    const filled = { ...(hotels.get(hotel.id) ?? hotel) };
    for (const name of HOTEL_DETAILS) filled[name] ||= line[name];
    hotels.set(hotel.id, filled);
  }
  return hotels;
}

function rowOf(wish: Wish, rooms: Map<string, PlanRoom>, { roomById, nameOf }: Rooming): ImportRow {
  const { line, hotel, held, roomId, sheetRoomId, nights } = wish;
  const changes = [...changesInRoom(roomById.get(sheetRoomId), rooms.get(sheetRoomId)), ...wish.changes];
  for (const name of roomId === sheetRoomId ? HOTEL_DETAILS : [])
    if (line[name] && !hotel[name]) changes.push({ field: labelOf(name), from: '', to: line[name] });
  const { roomNumber, confirmation } = rooms.get(roomId) ?? ROOM_DEFAULTS;
  const place = [hotel.name, roomNumber ? `Room ${roomNumber}` : 'No number yet', confirmation];
  const inApp = roomId ? 'Moved in the app' : 'Taken out in the app';
  const isNew = roomId !== '' && (line.userId ? !held : !roomById.has(roomId));
  return previewRow(isNew ? 'new' : changes.length > 0 ? 'changed' : 'unchanged', {
    row: line.row.number,
    when: nightsWords(nights),
    title: nameOf(line.userId),
    detail: roomId === sheetRoomId ? dotted(...place) : inApp,
    changes,
  });
}

function mergeRooms(rooming: Rooming): Merged {
  const { table, plan, questions, roomById, learnt, nameOf } = rooming;
  const lines = recallLines(matchStays(readRoomLines(rooming), rooming), rooming);
  const roomOf = matchRooms(lines, rooming);
  // A reply of numbers alone, or a list of changes, is not a whole list: nobody is gone from it.
  const isWhole = table.has('checkIn') && !table.has('status') && questions.openCount === 0;
  const gone = goneFrom(isWhole ? lines : [], rooming);
  const wishes = lines.flatMap((line) => {
    const roomId = roomOf.get(line);
    return (roomId && wishOf(line, roomId, rooming)) || [];
  });
  // New rooms are listed in the order of the sheet.
  const agreed = agreedWishes(wishes, rooming).sort((a, b) => a.line.row.number - b.line.row.number);
  const detailed = detailedRooms(agreed, rooming);

  const leaving = new Set(gone.ticked);
  const arriving = new Map<string, Occupancy[]>();
  for (const wish of agreed.filter(({ line }) => line.userId)) {
    const { line, held, base, label, sheetRoomId } = wish;
    const said = { ...printsOf({ room: sheetRoomId, ...line.nights }), $roomId: sheetRoomId, $label: label };
    learnt.set(wish.memoryKey, { ...base, ...said, ...stampOf(rooming, wish) });
    const stay = newStayOf(wish);
    if (stay) appendTo(arriving, wish.roomId, stay);
    if (stay && held) leaving.add(held.own);
  }
  const hasBeds = new Set(agreed.flatMap(({ line, sheetRoomId }) => (line.beds ? sheetRoomId : [])));
  const rooms = [...detailed.values()].map((room) => {
    const [staying, added] = [room.occupants.filter((own) => !leaving.has(own)), arriving.get(room.id)];
    const filled = added ? withOccupants(room, [...staying, ...added]) : { ...room, occupants: staying };
    return roomById.has(room.id) || hasBeds.has(room.id) ? filled : { ...filled, beds: likelyBeds(filled) };
  });

  const goingAhead = new Set(agreed.map(({ memoryKey }) => memoryKey));
  const leftOut = wishes
    .filter(({ memoryKey }) => !goingAhead.has(memoryKey))
    .map(({ line, nights }) =>
      previewRow('unchanged', {
        row: line.row.number,
        when: nightsWords(nights),
        title: nameOf(line.userId),
        detail: 'Left as in the app',
      }),
    );
  const rows = [...agreed.map((wish) => rowOf(wish, detailed, rooming)), ...leftOut];
  return {
    plan: { ...plan, hotels: [...hotelsAfter(agreed, rooming).values()], rooms },
    rows: [...rows.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)), ...gone.rows],
    learnt,
  };
}

export default function importRooms(
  upload: SheetUpload,
  basis: ImportBasis,
  past: RoomingPast,
): Promise<ImportProposal> {
  return proposeFromSheet(upload, basis, ROOM_LAYOUT, (context) => mergeRooms(roomingOf(context, past)));
}
