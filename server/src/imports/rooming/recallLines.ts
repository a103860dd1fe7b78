import type { PlanRoom } from '@crew-travel/contract/plan/plan';
import { overlaps } from '@crew-travel/contract/plan/roomNights';
import { bareWord } from '../importer/columns';
import { printOf, printsOf, type Prints } from '../importer/merge';
import type { ImportContext } from '../importer/planImport';
import type { RoomColumn } from './layout';
import type { AnchoredLine } from './matchRooms';
import { matchStays, staysByGuest } from './matchStays';
import { readRoomLines } from './readLines';
import type { SentList } from './sentLists';

export interface Line extends AnchoredLine {
  memoryKey: string;
  /** How the sheet names the room. */
  label: string;
  base: Prints | undefined;
}

/** A sheet's lines, beside what was said of them before: by an earlier import, or by the list that the hotel was sent. */
export interface Recalled {
  lines: Line[];
  sentRooms: Map<string, PlanRoom>;
  baseOf(memoryKey: string, line: Line, asSent: Prints | undefined): Prints | undefined;
  stampOf(line: Line): Prints;
}

/** `visit` counts a guest's stays at one hotel, from 1. */
export function stayKey(userId: string | null, hotelName: string, visit: number): string {
  return `stay ${userId} ${printOf(bareWord(hotelName))} ${visit}`;
}

export function recallLines(context: ImportContext<RoomColumn>, sent: Map<string, SentList>): Recalled {
  const { memory } = context;
  const sentRooms = new Map([...sent.values()].flatMap((list) => list.rooms.map((room) => [room.id, room])));
  const sentStays = staysByGuest([...sentRooms.values()]);

  /** Our own list coming back is compared with the list as it was sent, unless it has been imported since. */
  function baseOf(
    memoryKey: string,
    { line, hotel }: Pick<Line, 'line' | 'hotel'>,
    asSent: Prints | undefined,
  ) {
    const remembered = memory.get(memoryKey);
    const isReply = !remembered || (line.key && remembered.$sentAt !== sent.get(hotel.id)?.sentAt);
    return isReply ? (asSent ?? remembered) : remembered;
  }
  const stampOf = ({ line, hotel }: Line): Prints =>
    line.key ? { $sentAt: sent.get(hotel.id)?.sentAt ?? '' } : {};

  const seen = new Map<string, number>();
  const lines = matchStays(readRoomLines(context), context).map((matched): Line => {
    const { line, hotel, held } = matched;
    const guestKey = stayKey(line.userId, hotel.name, 1);
    const visit = (seen.get(guestKey) ?? 0) + 1;
    seen.set(guestKey, visit);
    const memoryKey = stayKey(line.userId, hotel.name, visit);
    const label = printOf(`:${line.key || line.roomNumber || line.confirmation}`);
    const was = sentStays
      .get(line.userId ?? '')
      ?.find(({ room, own }) => room.hotelId === hotel.id && (!line.nights || overlaps(own, line.nights)));
    const asSent = was && { ...printsOf({ room: was.room.id, ...was.own }), $roomId: was.room.id };
    const base: Prints | undefined = line.userId ? baseOf(memoryKey, matched, asSent) : undefined;
    const heldId = held?.room.hotelId === hotel.id ? held.room.id : undefined;
    return { ...matched, memoryKey, label, base, anchorId: base?.$label === label ? base.$roomId : heldId };
  });
  return { lines, sentRooms, baseOf, stampOf };
}
