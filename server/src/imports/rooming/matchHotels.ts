import type { PlanHotel } from '@crew-travel/contract/plan/plan';
import { HOTEL_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { overlaps } from '@crew-travel/contract/plan/roomNights';
import { foldText } from '@crew-travel/contract/text/matching';
import { bareWord } from '../importer/columns';
import type { ImportContext } from '../importer/planImport';
import { quoted, type Place } from '../importer/questions';
import type { RoomLine } from './readLines';
import type { Rooming, Stay } from './rooming';

const SAYS_NOTHING = new Set('hotel the inn lodge resort spa suites and by de la le'.split(' '));

function telltaleWords(name: string): string[] {
  return (foldText(name).match(/[\p{L}\d]+/gu) ?? []).filter((word) => !SAYS_NOTHING.has(word));
}

/** One name holds the other, or most of its words in any order. */
function areAlike(a: string, b: string): boolean {
  const [first, second] = [telltaleWords(a), telltaleWords(b)];
  const shared = first.filter((word) => second.includes(word)).length;
  return (
    2 * shared > Math.min(first.length, second.length) ||
    bareWord(a).includes(bareWord(b)) ||
    bareWord(b).includes(bareWord(a))
  );
}

const choicesOf = (hotels: PlanHotel[]) => hotels.map(({ id, name }) => [id, name] as const);

/** The weekend's hotel of this name, or a new one. It asks first if another is alike, or is where `guests` stay. */
export function hotelCalled(
  { name, address }: Pick<PlanHotel, 'name' | 'address'>,
  place: Place,
  guests: Stay[],
  { plan, questions, newId }: Omit<ImportContext<never>, 'table'>,
): PlanHotel | null {
  const word = bareWord(name);
  const known = plan.hotels.find((hotel) => bareWord(hotel.name) === word);
  if (known) return known;
  const likely = plan.hotels.filter(
    (hotel) => areAlike(hotel.name, name) || guests.some(({ room }) => room.hotelId === hotel.id),
  );
  const answer =
    likely.length === 0
      ? 'new'
      : questions.ask({
          key: `hotel ${word}`,
          place,
          message: `Which hotel is this? The weekend has none called ${quoted(name)}.`,
          choices: [...choicesOf(likely), ['new', 'A new hotel']],
          rememberAs: `hotel ${plan.weekend.id} ${word}`,
        });
  if (answer === null) return null;
  return (
    likely.find(({ id }) => id === answer) ?? { ...HOTEL_DEFAULTS, id: newId('hotel', word), name, address }
  );
}

/** Gives a line's hotel: undefined where its guest's own stay settles that, and null while a question is open. */
export function hotelFinder(
  lines: RoomLine[],
  rooming: Rooming,
): (line: RoomLine) => PlanHotel | null | undefined {
  const { plan, questions, stays, former, roomByKey, nameOf } = rooming;
  const byId = new Map(plan.hotels.map((hotel) => [hotel.id, hotel]));
  const byName = new Map<string, PlanHotel | null>(plan.hotels.map((hotel) => [bareWord(hotel.name), hotel]));
  const staysOf = ({ userId, nights }: RoomLine): Stay[] =>
    (stays.get(userId ?? '') ?? []).filter(({ own }) => !nights || overlaps(own, nights));

  function unnamedHotel(line: RoomLine): PlanHotel | null | undefined {
    const { row, userId, roomNumber } = line;
    const place = row.place('hotel');
    const ask = (topic: string, message: string, hotels: PlanHotel[]): PlanHotel | null => {
      const asking = { key: `hotel of ${row.number}`, topic, place, message, choices: choicesOf(hotels) };
      return byId.get(questions.ask(asking) ?? '') ?? null;
    };
    const rooms = (stays.get(userId ?? '') ?? []).map(({ room }) => room);
    if (rooms.length === 0) {
      if (plan.hotels.length === 0)
        return questions.askToMend(place, 'This row names no hotel, and the weekend has none yet.');
      if (plan.hotels.length === 1 && !place.cell) return plan.hotels[0];
      return ask('hotel', 'Which hotel is this row in?', plan.hotels);
    }
    const left = (former.get(userId ?? '') ?? []).filter(
      ({ hotelId }) => !rooms.some((room) => room.hotelId === hotelId),
    );
    const [isOwn, isFormer] = [rooms, left].map((some) =>
      some.some((room) => room.roomNumber === roomNumber),
    );
    if (left.length === 0 || (isOwn && !isFormer)) return undefined;
    const theirs = plan.hotels.filter(({ id }) => [...rooms, ...left].some(({ hotelId }) => hotelId === id));
    const topic = `hotel among ${theirs.map(({ id }) => id).join()}`;
    return ask(topic, `${nameOf(userId)} has changed hotels. Which hotel is this row from?`, theirs);
  }

  return (line) => {
    const keyed = byId.get(roomByKey.get(line.key)?.hotelId ?? '');
    if (!line.hotel) return keyed ?? unnamedHotel(line);
    const word = bareWord(line.hotel);
    if (keyed && bareWord(keyed.name) === word) return keyed;
    if (!byName.has(word)) {
      const guests = lines.filter(({ hotel }) => hotel === line.hotel).flatMap(staysOf);
      byName.set(
        word,
        hotelCalled({ name: line.hotel, address: line.address }, line.row.place('hotel'), guests, rooming),
      );
    }
    return byName.get(word);
  };
}
