import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { quoted } from '../importer/questions';
import type { MatchedLine } from './matchStays';
import type { Rooming } from './rooming';
import { roomKey } from './sentLists';

export interface AnchoredLine extends MatchedLine {
  /** The room that the sheet is taken to mean when it says nothing new about this guest. */
  anchorId: string | undefined;
}

function grouped<Line>(lines: Line[], keyOf: (line: Line) => string): Map<string, Line[]> {
  const groups = new Map<string, Line[]>();
  for (const line of lines) appendTo(groups, keyOf(line), line);
  return groups;
}

/** The id of each line's room, which is a fresh one for a room that the plan does not have. */
export function matchRooms<Line extends AnchoredLine>(
  lines: Line[],
  { plan: { rooms }, questions, newId }: Rooming,
): Map<Line, string> {
  const roomOf = new Map<Line, string>();
  const claimed = new Set<string>();
  const byKey = new Map(rooms.map((room) => [`${room.hotelId} ${roomKey(room.id)}`, room.id]));
  const byNumber = new Map(rooms.map((room) => [`${room.hotelId} ${room.roomNumber ?? ''}`, room.id]));
  const keyOf = ({ hotel, line }: Line): string => `${hotel.id} ${line.key}`;
  const knownId = (line: Line): string | undefined => byKey.get(keyOf(line)) ?? line.anchorId;
  const freshId = (group: Line[]): string =>
    newId('room', ...group.map(({ hotel, line }) => [hotel.id, line.roomNumber, line.userId, line.nights]));
  const settle = (group: Line[], id: string): void => {
    claimed.add(id);
    for (const line of group) {
      roomOf.set(line, id);
      if (line.line.key && !byKey.has(keyOf(line))) byKey.set(keyOf(line), id);
    }
  };

  const numbered = grouped(
    lines.filter(({ line }) => line.roomNumber),
    ({ hotel, line }) => `${hotel.id} ${line.roomNumber}`,
  );
  const theirOwn = (group: Line[]): string | undefined =>
    [...grouped(group, (line) => knownId(line) ?? '')]
      .sort(([, a], [, b]) => b.length - a.length)
      .map(([id]) => id)
      .find((id) => id && !claimed.has(id));
  const staysPut = new Set([...numbered.values()].flat().map(knownId));
  // In turn: a room that keeps its number, a move to a room that the sheet leaves alone, a new number (first
  // from the guests who are in the room now), a new room.
  const rules: ((group: Line[], withNumber: string | undefined) => string | false | undefined)[] = [
    (group, withNumber) => group.some((line) => knownId(line) === withNumber) && withNumber,
    (group, withNumber) =>
      !staysPut.has(withNumber) && !group.some((line) => byKey.has(keyOf(line))) && withNumber,
    (group) => theirOwn(group.filter((line) => knownId(line) === line.held?.room.id)),
    theirOwn,
    (group, withNumber) => (withNumber && !claimed.has(withNumber) ? withNumber : freshId(group)),
  ];
  for (const rule of rules) {
    for (const [number, group] of numbered) {
      const id = rule(group, byNumber.get(number));
      if (id && numbered.delete(number)) settle(group, id);
    }
  }

  const unnumbered = lines.filter((line) => !roomOf.has(line));
  const sharing = ({ hotel, line }: Line): string =>
    `${hotel.id} ${line.key || line.confirmation || `row ${line.row.number}`}`;
  const spare = grouped(
    rooms.filter((room) => !room.roomNumber && room.occupants.length === 0),
    (room) => `${room.hotelId} ${room.checkIn} ${room.checkOut}`,
  );
  for (const line of unnumbered) {
    const id = knownId(line);
    if (id) settle([line], id);
  }
  for (const [key, group] of grouped(unnumbered, sharing)) {
    const [first, ...others] = group.filter((line) => !roomOf.has(line));
    if (!first) continue;
    const byRow = [...grouped([first, ...others], ({ line }) => String(line.row.number)).values()];
    const isUnclear = !first.line.key && new Set(group.map(({ line }) => line.row)).size > 2;
    const answer = isUnclear
      ? questions.ask({
          key: `share ${first.line.confirmation}`,
          place: first.line.row.place('confirmation'),
          message: `${group.length} guests have the confirmation ${quoted(first.line.confirmation)} and no room number.`,
          choices: [
            ['apart', 'Each row is a room'],
            ['together', 'They share one room'],
          ],
        })
      : 'together';
    if (answer === null) continue;
    const joined =
      answer === 'together' && (byKey.get(key) ?? group.map((line) => roomOf.get(line)).find(Boolean));
    for (const together of answer === 'together' ? [byRow.flat()] : byRow) {
      const { hotel, line } = together[0] ?? first;
      const held = spare.get(`${hotel.id} ${line.nights?.checkIn} ${line.nights?.checkOut}`);
      const empty = line.userId ? undefined : held?.find(({ id }) => !claimed.has(id));
      settle(together, joined || (empty?.id ?? freshId(together)));
    }
  }
  return roomOf;
}
