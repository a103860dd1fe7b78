import { FieldError } from '@crew-travel/contract/common/fieldError';
import { shortNameMatcher } from '@crew-travel/contract/people/names';
import { hotelFieldsSchema, roomFieldsSchema } from '@crew-travel/contract/plan/plan';
import { partyOf } from '@crew-travel/contract/plan/planRecords';
import { checkNights } from '@crew-travel/contract/plan/planRules';
import type { Nights } from '@crew-travel/contract/plan/roomNights';
import { addDays, dateInWords } from '@crew-travel/contract/time/time';
import { dateColumn } from '../cells/dateColumn';
import { checkedCell, codeCell } from '../cells/fieldCell';
import { namingReader } from '../cells/peopleCell';
import type { ImportContext } from '../importer/planImport';
import type { Place } from '../importer/questions';
import type { MergedItems } from '../items/mergeItems';
import { NIGHT_UNTIL } from '../items/rowTimes';
import { roomNumberReader } from '../rooming/roomNumbers';
import { placeIn } from './itemRows';
import type { PlanColumn } from './layout';
import { legsOf } from './masterHeadings';
import { NOTHING, type Traveller } from './masterRows';

/** Says that they share with nobody, or only leads up to a name. */
const NO_NAME = /^(?:(?:single|sgl|alone|solo|nobody|no one|not sharing)$|(?:shar\w+ )?(?:with |w\/ ?))/i;
const TYPE_AND_MATE =
  /^(\p{L}+(?: room)?) ?(?:[-–:,(] ?(?:shar\w+ )?(?:with |w\/ ?)?|(?:shar\w+ )?(?:with |w\/ ?))(.{2,80}?)\)?$/iu;
const MOST_HOTELS_OFFERED = 8;
export const ROOM_DETAILS = ['roomType', 'roomNumber', 'confirmation'] as const;

/** Where a person's row has them sleep. */
export interface Lodging extends Record<(typeof ROOM_DETAILS)[number] | 'hotelName', string> {
  row: Traveller['row'];
  userId: string;
  /** A date that the sheet does not give is left out for someone who already has a stay. */
  nights: Partial<Nights>;
  sharingWith: string[];
}

export function readLodgings(
  travellers: Traveller[],
  timesOf: MergedItems['timesOf'],
  { table, team, plan, questions }: ImportContext<PlanColumn>,
): Lodging[] {
  const { weekend } = plan;
  const { inShort } = namingReader(team, partyOf(plan), questions);
  const names = new Map(team.map(({ id, displayName }) => [id, displayName]));
  const housed = new Map(
    plan.rooms.flatMap(({ occupants, hotelId }) => occupants.map(({ userId }) => [userId, hotelId] as const)),
  );
  const [findShort, readNumber] = [shortNameMatcher(team), roomNumberReader(plan.rooms, questions)];
  const written = [...travellers.map(({ row }) => row.text('hotel')), ...plan.hotels.map(({ name }) => name)];
  const hotelNames = [...new Set(written)]
    .filter((name) => !NOTHING.test(name))
    .slice(0, MOST_HOTELS_OFFERED);
  const inSheet = new Set(travellers.flatMap(({ naming }) => naming.ids));
  const legs = legsOf(table.columns);
  const given = (place: Place): Place => (NOTHING.test(place.value) ? { ...place, value: '' } : place);

  /** The stay's own cell or, for someone who goes by road, their day of travel. */
  function dateCellOf({ row, flights }: Traveller, edge: keyof Nights): Place {
    const isReturn = edge === 'checkOut';
    const own = given(row.place(edge));
    if (own.value || flights.some((flight) => flight.isReturn === isReturn)) return own;
    const travel = given(placeIn(row, legs.find((leg) => leg.isReturn === isReturn)?.letters.date));
    return /\d/.test(travel.value) || !own.cell
      ? { ...travel, value: /\d/.test(travel.value) ? travel.value : '' }
      : own;
  }
  const dateReaderOf = (edge: keyof Nights) =>
    dateColumn(
      travellers.map((own) => dateCellOf(own, edge).value),
      weekend,
      questions,
    );
  const readDates = { checkIn: dateReaderOf('checkIn'), checkOut: dateReaderOf('checkOut') };

  /** Undefined where the stay that they have is to keep its date, and null while a question is open. */
  function dateOf(traveller: Traveller, userId: string, edge: keyof Nights): string | null | undefined {
    const place = dateCellOf(traveller, edge);
    if (place.value) return readDates[edge](place);
    const isOut = edge === 'checkOut';
    const flight = traveller.flights.filter(({ isReturn }) => isReturn === isOut).at(isOut ? 0 : -1);
    if (flight) {
      const times = timesOf.get(flight.row);
      if (!times) return null;
      const wall = isOut ? times.start : times.end || times.start;
      // Someone who lands at one in the morning needs the night before.
      return addDays(wall.slice(0, 10), !isOut && times.end && wall.slice(11) < NIGHT_UNTIL ? -1 : 0);
    }
    if (housed.has(userId)) return undefined;
    const days = isOut
      ? [0, 1, 2].map((later) => addDays(weekend.endDate, later))
      : [-3, -2, -1, 0].map((later) => addDays(weekend.startDate, later));
    return questions.ask({
      key: `${edge} ${userId}`,
      topic: edge,
      place,
      message: `${names.get(userId)} has no flight ${isOut ? 'home' : 'out'}. When do they check ${isOut ? 'out' : 'in'}?`,
      choices: days.map((day) => [day, dateInWords(day)]),
      remedy: place.cell ? 'text' : null,
    });
  }

  /** "Twin with Tom" is a type and a roommate, but "Twin with balcony" only a type. */
  function roomCellsOf({ row }: Traveller): Record<'roomType' | 'sharing', Place> {
    const [roomType, sharing] = [given(row.place('roomType')), given(row.place('sharing'))];
    const [, type = '', mate = ''] = TYPE_AND_MATE.exec(roomType.value) ?? [];
    if (sharing.value || !mate || findShort(mate.split(/[,&+]| and /)[0] ?? '').length === 0)
      return { roomType, sharing: { ...sharing, value: sharing.value.replace(NO_NAME, '') } };
    return {
      roomType: { ...roomType, value: type },
      sharing: { ...roomType, value: mate, whole: roomType.value },
    };
  }

  /** A row may describe a room and leave its hotel unsaid. */
  function hotelOf({ row }: Traveller, userId: string): string | null {
    const place = row.place('hotel');
    if (place.value) return checkedCell(given(place), hotelFieldsSchema.shape.name, questions);
    if (NOTHING.test(row.text('roomType')) && NOTHING.test(row.text('sharing'))) return null;
    const key = place.cell ? `no hotel ${userId}` : 'no hotel';
    const own = !place.cell && plan.hotels.find(({ id }) => id === housed.get(userId))?.name;
    const answer =
      own ||
      questions.ask({
        key,
        topic: 'no hotel',
        rememberAs: `${key} ${weekend.id}`,
        place,
        message: place.cell
          ? 'This row has a room, but no hotel.'
          : 'No column names the hotel for these rooms.',
        choices: [...hotelNames.map((name) => [name, name] as const), ['none', 'Leave the room out']],
        remedy: place.cell ? 'text' : null,
        safely: hotelNames.length === 0 ? 'none' : undefined,
      });
    return answer === 'none' ? null : answer;
  }

  function lodgingOf(traveller: Traveller, userId: string): Lodging | null {
    const { row } = traveller;
    const hotelName = hotelOf(traveller, userId);
    if (!hotelName) return null;
    const [checkIn, checkOut] = [dateOf(traveller, userId, 'checkIn'), dateOf(traveller, userId, 'checkOut')];
    const cells = roomCellsOf(traveller);
    const mates = inShort(cells.sharing, ({ id }) => id !== userId && (inSheet.has(id) || housed.has(id)));
    const { shape } = roomFieldsSchema;
    const roomType = codeCell(cells.roomType, shape.roomType, questions);
    const roomNumber = readNumber(given(row.place('roomNumber')));
    const confirmation = codeCell(given(row.place('confirmation')), shape.confirmation, questions);
    if (
      checkIn === null ||
      checkOut === null ||
      !mates ||
      roomType == null ||
      roomNumber == null ||
      confirmation == null
    )
      return null;
    try {
      if (checkIn && checkOut) checkNights({ checkIn, checkOut });
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      const flightHome = traveller.flights.find(({ isReturn }) => isReturn)?.row.place('date');
      const own = dateCellOf(traveller, 'checkOut');
      return questions.askToMend(own.cell ? own : (flightHome ?? own), error.message);
    }
    const sharingWith = mates.ids.filter((id) => id !== userId);
    return {
      row,
      userId,
      hotelName,
      nights: { checkIn, checkOut },
      sharingWith,
      roomType,
      roomNumber,
      confirmation,
    };
  }

  return travellers.flatMap((traveller) =>
    traveller.naming.ids.flatMap((userId) => lodgingOf(traveller, userId) ?? []),
  );
}
