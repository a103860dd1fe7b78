import { groupedBy } from '@crew-travel/contract/checks/finding';
import type { Occupancy, PlanRoom } from '@crew-travel/contract/plan/plan';
import { peopleNamedIn } from '@crew-travel/contract/plan/planRecords';
import { peakOf } from '@crew-travel/contract/plan/roomFields';
import { roomName } from '@crew-travel/contract/plan/roomNights';
import { pairsIn } from '@crew-travel/contract/rooms/sharingRules';
import { listInWords } from '@crew-travel/contract/text/counts';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { printOf } from '../importer/merge';
import type { Rooming } from './rooming';
import { bedsSaidBy } from './roomValues';
import { isMove, newStayOf, type Wish } from './wishes';

const MOST_NAMED = 6;

/** Rooms between which a sheet moves guests, with every line that speaks of them. They stand or fall together. */
interface Tangle {
  rooms: PlanRoom[];
  wishes: Wish[];
}

function tanglesOf(wishes: Wish[], { roomById }: Rooming): Tangle[] {
  const linked = new Map<string, string[]>();
  for (const { held, roomId } of wishes.filter(isMove)) {
    if (!held) continue;
    appendTo(linked, roomId, held.room.id);
    appendTo(linked, held.room.id, roomId);
  }
  const tangleOf = new Map<string, Tangle>();
  for (const wish of wishes) {
    if (tangleOf.get(wish.sheetRoomId)?.wishes.push(wish)) continue;
    const ids = new Set([wish.sheetRoomId]);
    for (const id of ids) for (const other of linked.get(id) ?? []) ids.add(other);
    const tangle = { rooms: [...ids].flatMap((id) => roomById.get(id) ?? []), wishes: [wish] };
    for (const id of ids) tangleOf.set(id, tangle);
  }
  return [...new Set(tangleOf.values())];
}

/** Whether it would undo a placing made in the app, overfill a room, or change the roommate of anyone who has a bed. */
function needsConsent({ rooms, wishes }: Tangle): boolean {
  const acting = wishes.filter(newStayOf);
  if (acting.every(({ isChosen }) => isChosen)) return false;
  const leaving = new Set(acting.map(({ held }) => held?.own));
  const before = new Map(
    [...rooms, ...acting.flatMap(({ held }) => held?.room ?? [])].map((room) => [room.id, room]),
  );
  const after = new Map<string, Occupancy[]>();
  for (const [id, { occupants }] of before)
    after.set(
      id,
      occupants.filter((own) => !leaving.has(own)),
    );
  for (const { roomId, line, nights } of acting)
    appendTo(after, roomId, { userId: line.userId ?? '', ...nights });

  const isCrowded = groupedBy(acting, ({ roomId }) => roomId).some((arriving) => {
    const room = before.get(arriving[0].roomId);
    const beds = bedsSaidBy(arriving.map(({ line }) => line)) ?? room?.beds ?? Infinity;
    return peakOf(after.get(arriving[0].roomId) ?? []) > Math.max(beds, peakOf(room?.occupants ?? []));
  });
  const housed = new Set([...before.values()].flatMap(peopleNamedIn));
  const pairsOf = (some: Pick<PlanRoom, 'occupants'>[]): string => {
    const pairs = pairsIn(some).filter((pair) => pair.some((userId) => housed.has(userId)));
    return [...new Set(pairs.map((pair) => pair.sort().join()))].sort().join(' ');
  };
  return (
    isCrowded ||
    acting.some(({ overrules, isChosen }) => overrules && !isChosen) ||
    pairsOf([...before.values()]) !== pairsOf([...after.values()].map((occupants) => ({ occupants })))
  );
}

function wordsOf(
  { rooms, wishes }: Tangle,
  { nameOf }: Rooming,
): Record<'inSheet' | 'inApp' | 'numbers', string> {
  const names = (userIds: (string | null)[]): string =>
    listInWords([...new Set(userIds)].map(nameOf).sort(), MOST_NAMED);
  const listed = (parts: string[]): string =>
    [...parts.sort().slice(0, MOST_NAMED), ...(parts.length > MOST_NAMED ? ['and more'] : [])].join('; ');
  const inSheet = groupedBy(wishes, ({ sheetRoomId }) => sheetRoomId).map((together) => {
    const [{ line, hotel }] = together;
    return `${names(together.map((wish) => wish.line.userId))} in ${line.roomNumber || `one room at ${hotel.name}`}`;
  });
  const occupied = rooms.filter(({ occupants }) => occupants.length > 0);
  const numbers = occupied.flatMap((room) => {
    const number = wishes.find(
      (wish) => wish.sheetRoomId === room.id && !newStayOf(wish) && wish.line.roomNumber,
    )?.line.roomNumber;
    return number && number !== room.roomNumber ? `${number} for ${names(peopleNamedIn(room))}` : [];
  });
  return {
    inSheet: listed(inSheet),
    inApp: listed(occupied.map((room) => `${names(peopleNamedIn(room))} in ${roomName(room)}`)),
    numbers: listed(numbers),
  };
}

function agreedIn(tangle: Tangle, rooming: Rooming): Wish[] {
  const { questions, losses, memory, learnt } = rooming;
  const acting = tangle.wishes.filter(newStayOf);
  const facts = acting.map(({ line, held, label, nights }) => [
    line.userId,
    held?.room.id,
    label,
    line.roomNumber,
    nights,
  ]);
  const key = `sharing ${printOf(JSON.stringify(facts))}`;
  const { inSheet, inApp, numbers } = wordsOf(tangle, rooming);
  const answer = questions.ask({
    key,
    place: (acting.find(isMove) ?? acting[0])?.line.row.place('roomNumber'),
    message: `The sheet has ${inSheet}. ${inApp ? `The app has ${inApp}.` : 'That is more people than beds.'}`,
    choices: [
      ...(numbers ? [['numbers', `Keep who shares, with ${numbers}`] as const] : []),
      ['app', inApp ? 'Leave these rooms as they are' : 'Leave these guests out'],
      ['sheet', 'Place them as the sheet says'],
    ],
    remedy: 'text',
    safely: memory.has(key) ? 'app' : undefined,
  });
  if (answer === 'sheet') {
    if (inApp) losses.tell({ message: `Rooms change: ${inSheet}`, detail: `Was ${inApp}` });
    return tangle.wishes;
  }
  learnt.set(key, {});
  return tangle.wishes
    .filter((wish) => !newStayOf(wish))
    .map((wish) => (answer === 'numbers' ? wish : { ...wish, line: { ...wish.line, roomNumber: '' } }));
}

/** The wishes that may go ahead. Who shares a room changes only where the office chooses that very change. */
export function agreedWishes(wishes: Wish[], rooming: Rooming): Wish[] {
  return tanglesOf(wishes, rooming).flatMap((tangle) =>
    needsConsent(tangle) ? agreedIn(tangle, rooming) : tangle.wishes,
  );
}
