import { randomUUID } from 'node:crypto';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import type { Occupancy, PlanHotel, PlanRoom } from '@crew-travel/contract/plan/plan';
import { HOTEL_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { overlaps } from '@crew-travel/contract/plan/roomNights';
import { bareWord } from '../importer/columns';
import type { ImportContext } from '../importer/planImport';
import { quoted } from '../importer/questions';
import type { RoomColumn } from './layout';
import type { RoomLine } from './readLines';
import { nightsWords } from './roomingLists';
import { roomKey } from './sentLists';

export interface Stay {
  room: PlanRoom;
  own: Occupancy;
}

export interface MatchedLine {
  line: RoomLine;
  hotel: PlanHotel;
  /** The stay of the guest's that the line speaks of. */
  held: Stay | undefined;
}

export function staysByGuest(rooms: PlanRoom[]): Map<string, Stay[]> {
  const stays = new Map<string, Stay[]>();
  for (const room of rooms) for (const own of room.occupants) appendTo(stays, own.userId, { room, own });
  return stays;
}

/** Finds each line's hotel, and the stay that its guest already has. A hotel's reply may name neither. */
export function matchStays(lines: RoomLine[], { plan, questions }: ImportContext<RoomColumn>): MatchedLine[] {
  const byId = new Map(plan.hotels.map((hotel) => [hotel.id, hotel]));
  const byName = new Map(plan.hotels.map((hotel) => [bareWord(hotel.name), hotel]));
  const roomByKey = new Map(plan.rooms.map((room) => [roomKey(room.id), room]));
  const stays = staysByGuest(plan.rooms);
  const claimed = new Set<Stay>();
  const choicesOf = (hotels: PlanHotel[]) => hotels.map(({ id, name }) => [id, name] as const);

  function namedHotel({ hotel: name, address, row, key }: RoomLine): PlanHotel | null {
    const word = bareWord(name);
    const keyed = byId.get(roomByKey.get(key)?.hotelId ?? '');
    const known = keyed && bareWord(keyed.name) === word ? keyed : byName.get(word);
    if (known) return known;
    const alike = plan.hotels.filter(
      (hotel) => bareWord(hotel.name).includes(word) || word.includes(bareWord(hotel.name)),
    );
    const choices = [...choicesOf(alike), ['new', 'A new hotel'] as const];
    const message = `Which hotel is ${quoted(name)}?`;
    const answer =
      alike.length > 0
        ? questions.ask({ key: `hotel ${word}`, place: row.place('hotel'), message, choices })
        : 'new';
    if (answer === null) return null;
    const hotel = byId.get(answer) ?? { ...HOTEL_DEFAULTS, id: randomUUID(), name, address };
    byName.set(word, hotel);
    return hotel;
  }

  function askForHotel({ row }: RoomLine): PlanHotel | null {
    const place = row.place('hotel');
    if (plan.hotels.length === 0)
      return questions.askToMend(place, 'This row names no hotel, and the weekend has none yet.');
    if (plan.hotels.length === 1 && !place.cell) return plan.hotels[0] ?? null;
    const asking = {
      key: `hotel of ${row.number}`,
      topic: 'hotel',
      place,
      message: 'Which hotel is this row in?',
    };
    return byId.get(questions.ask({ ...asking, choices: choicesOf(plan.hotels) }) ?? '') ?? null;
  }

  function heldBy(
    { userId, nights, key, roomNumber, row }: RoomLine,
    hotel?: PlanHotel,
  ): Stay | undefined | null {
    let options = (stays.get(userId ?? '') ?? []).filter(
      (stay) =>
        !claimed.has(stay) &&
        (!hotel || stay.room.hotelId === hotel.id || (nights && overlaps(stay.own, nights))),
    );
    for (const fits of [
      ({ room }: Stay) => room.hotelId === hotel?.id,
      ({ own }: Stay) => nights && overlaps(own, nights),
      ({ room }: Stay) => roomKey(room.id) === key || room.roomNumber === roomNumber,
    ]) {
      if (options.length > 1 && options.some(fits)) options = options.filter(fits);
    }
    if (options.length < 2) return options[0];
    const answer = questions.ask({
      key: `stay ${row.number} ${userId}`,
      place: row.place('name'),
      message: 'This guest has more than one stay. Which is this row about?',
      choices: options.map(({ room, own }, index) => [
        String(index),
        `${byId.get(room.hotelId)?.name}, ${nightsWords(own)}`,
      ]),
    });
    return answer === null ? null : options[Number(answer)];
  }

  const named = lines.map((line) => ({ line, hotel: line.hotel ? namedHotel(line) : undefined }));
  const isInPlace = ({ line: { userId, nights }, hotel }: (typeof named)[number]): number =>
    Number(
      stays
        .get(userId ?? '')
        ?.some(({ room, own }) => room.hotelId === hotel?.id && (!nights || overlaps(own, nights))) ?? false,
    );
  // A guest's line for the stay that they have comes before their line for another.
  return named
    .sort((a, b) => isInPlace(b) - isInPlace(a))
    .flatMap(({ line, hotel: stated }) => {
      const held = stated === null ? null : heldBy(line, stated);
      if (held === null) return [];
      if (held) claimed.add(held);
      const hotel =
        stated ?? byId.get((held?.room ?? roomByKey.get(line.key))?.hotelId ?? '') ?? askForHotel(line);
      return hotel ? [{ line, hotel, held }] : [];
    })
    .sort((a, b) => a.line.row.number - b.line.row.number);
}
