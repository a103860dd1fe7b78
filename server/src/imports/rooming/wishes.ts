import type { ImportRow } from '@crew-travel/contract/imports/sheets';
import type { Occupancy } from '@crew-travel/contract/plan/plan';
import { roomName, type Nights } from '@crew-travel/contract/plan/roomNights';
import { dateInWords } from '@crew-travel/contract/time/time';
import { printOf, sheetWins, type Difference } from '../importer/merge';
import { labelOf, type RoomColumn } from './layout';
import type { Line } from './recallLines';
import type { Rooming } from './rooming';

/** Where a line would put its guest, once the edits made in the app are kept. */
export interface Wish extends Line {
  /** The room that the line speaks of. */
  sheetRoomId: string;
  /** The room that its guest would be in: empty if the app has taken them out. */
  roomId: string;
  nights: Nights;
  changes: ImportRow['changes'];
  /** The office has chosen this very move. */
  isChosen: boolean;
  /** It moves someone whom the app has placed, or brings back someone whom it took out. */
  overrules: boolean;
}

export const isMove = ({ line, held, roomId }: Wish): boolean =>
  line.userId !== null && roomId !== (held?.room.id ?? '');

/** The stay that a wish gives its guest, unless they have it already. */
export function newStayOf(wish: Wish): Occupancy | undefined {
  const { line, held, nights } = wish;
  const hasNewNights = held && (held.own.checkIn !== nights.checkIn || held.own.checkOut !== nights.checkOut);
  return line.userId && (isMove(wish) || hasNewNights) ? { userId: line.userId, ...nights } : undefined;
}

/** Null while a question is open. */
export function wishOf(matched: Line, sheetRoomId: string, rooming: Rooming): Wish | null {
  const { questions, roomById, former, nameOf } = rooming;
  const { line, held, base } = matched;
  const { row, userId } = line;
  const sheetRoom = roomById.get(sheetRoomId);
  const said = line.nights ?? held?.own ?? sheetRoom;
  if (!said) {
    const reason = userId ? `${nameOf(userId)} has no stay yet` : 'This room is new';
    return questions.askToMend(
      row.place('checkIn'),
      `${reason}, so the row needs a check-in and a check-out.`,
    );
  }
  const difference = (field: RoomColumn, inApp: string, inSheet: string): Difference => ({
    key: `stay differs ${row.number} ${userId} ${field}`,
    place: row.place(field),
    subject: `${nameOf(userId)}: ${labelOf(field)}`,
    inApp,
    inSheet,
  });

  const heldId = held?.room.id ?? '';
  const [from, to] = [
    held ? roomName(held.room) : '',
    sheetRoom ? roomName(sheetRoom) : `Room ${line.roomNumber}`.trim(),
  ];
  const wasThere = sheetRoom && former.get(userId ?? '')?.includes(sheetRoom);
  const isBehind =
    base?.room === printOf(sheetRoomId) || (Boolean(wasThere) && base?.room !== printOf(heldId));
  const sides = { base: printOf(sheetRoomId), app: heldId, sheet: sheetRoomId };
  const isChosen = isBehind && sheetWins(sides, questions, () => difference('roomNumber', from, to));
  const roomId = isBehind && !isChosen ? heldId : sheetRoomId;
  const changes = held && roomId !== heldId ? [{ field: 'Moves', from, to }] : [];

  const dateOf = (field: keyof Nights): string => {
    if (!held) return said[field];
    const [app, sheet] = [held.own[field], said[field]];
    const describe = (): Difference => difference(field, dateInWords(app), dateInWords(sheet));
    if (!sheetWins({ base: base?.[field], app, sheet }, questions, describe)) return app;
    changes.push({ field: labelOf(field), from: dateInWords(app), to: dateInWords(sheet) });
    return sheet;
  };
  const nights = { checkIn: dateOf('checkIn'), checkOut: dateOf('checkOut') };
  if (nights.checkOut <= nights.checkIn)
    return questions.askToMend(
      row.place('checkOut'),
      'With the date kept from the app, check-out would not be after check-in.',
    );
  const overrules = roomId !== heldId && (base?.room ?? '') !== printOf(heldId);
  return { ...matched, sheetRoomId, roomId, nights, changes, isChosen, overrules };
}
