import { groupedBy } from '@crew-travel/contract/checks/finding';
import type { PlanRoom } from '@crew-travel/contract/plan/plan';
import { overlaps } from '@crew-travel/contract/plan/roomNights';
import { bareWord } from '../importer/columns';
import { printOf, printsOf, type Prints } from '../importer/merge';
import type { AnchoredLine } from './matchRooms';
import type { MatchedLine } from './matchStays';
import { staysByGuest, type Rooming } from './rooming';

export interface Line extends AnchoredLine {
  memoryKey: string;
  /** How the sheet names the room. */
  label: string;
  base: Prints | undefined;
}

/** `visit` counts a guest's stays at one hotel, from 1. */
export function stayKey(userId: string | null, hotelName: string, visit: number): string {
  return `stay ${userId} ${printOf(bareWord(hotelName))} ${visit}`;
}

/** Our own list coming back is compared with the list as it was sent, unless it has been imported since. */
export function baseOf(
  { memory, sent }: Rooming,
  memoryKey: string,
  { line, hotel }: MatchedLine,
  asSent: Prints | undefined,
): Prints | undefined {
  const remembered = memory.get(memoryKey);
  const isReply = !remembered || (line.key && remembered.$sentAt !== sent.get(hotel.id)?.sentAt);
  return isReply ? (asSent ?? remembered) : remembered;
}

export function stampOf({ sent }: Rooming, { line, hotel }: MatchedLine): Prints {
  return line.key ? { $sentAt: sent.get(hotel.id)?.sentAt ?? '' } : {};
}

/** The room that these guests were all in, when the app has moved some of them since the sheet was made. */
function roomOnceShared(group: [MatchedLine, ...MatchedLine[]], { former }: Rooming): PlanRoom | undefined {
  const [{ hotel, line }] = group;
  const known = group
    .map(({ line: { userId }, held }) => [...(held ? [held.room] : []), ...(former.get(userId ?? '') ?? [])])
    .filter((rooms) => rooms.length > 0);
  const shared = (known[0] ?? []).filter(
    (room) => room.hotelId === hotel.id && known.every((rooms) => rooms.includes(room)),
  );
  const isNewBooking = group.every(({ line: { nights }, held }) => nights && !held);
  return (
    shared.find(({ roomNumber }) => roomNumber === line.roomNumber) ??
    shared.find((room) => group.every(({ held }) => held?.room === room)) ??
    shared.find((room) => group.some(({ held }) => held?.room === room)) ??
    shared.find(({ roomNumber }) => !isNewBooking && !(roomNumber && line.roomNumber))
  );
}

/** Sets each line beside what was said of it before: by an earlier import, the list that was sent, or the plan's history. */
export function recallLines(matchedLines: MatchedLine[], rooming: Rooming): Line[] {
  const sentStays = staysByGuest([...rooming.sent.values()].flatMap(({ rooms }) => rooms));
  const onceIn = new Map<MatchedLine, string | undefined>();
  for (const group of groupedBy(matchedLines, (own) =>
    own.line.roomNumber ? `${own.hotel.id} ${own.line.roomNumber}` : own,
  )) {
    const room = roomOnceShared(group, rooming);
    for (const matched of group) onceIn.set(matched, room?.id);
  }

  const seen = new Map<string, number>();
  return matchedLines.map((matched): Line => {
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
    const base = line.userId ? baseOf(rooming, memoryKey, matched, asSent) : undefined;
    const heldId = held?.room.hotelId === hotel.id ? held.room.id : undefined;
    const anchorId = base?.$label === label ? base.$roomId : (onceIn.get(matched) ?? heldId);
    return { ...matched, memoryKey, label, base, anchorId };
  });
}
