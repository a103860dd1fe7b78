import { FieldError } from '@crew-travel/contract/common/fieldError';
import { hotelFieldsSchema, roomFieldsSchema } from '@crew-travel/contract/plan/plan';
import { compareText, partyOf } from '@crew-travel/contract/plan/planRecords';
import { checkNights } from '@crew-travel/contract/plan/planRules';
import type { Nights } from '@crew-travel/contract/plan/roomNights';
import { addDays } from '@crew-travel/contract/time/time';
import { askIfFarOff, dateColumn } from '../cells/dateColumn';
import { checkedCell, codeCell } from '../cells/fieldCell';
import { nameIn } from '../cells/nameColumns';
import { peopleReader } from '../cells/peopleCell';
import type { ImportContext } from '../importer/planImport';
import type { TableRow } from '../importer/table';
import type { RoomColumn } from './layout';
import { roomNumberReader } from './roomNumbers';

const NOT_YET =
  /^(tb[acd]\.?|[-–?]+|n\/a|pending|unknown|on arrival|at check.?in|to follow|confirmed|booked|ok|yes)$/i;

export const ROOM_FIELDS = ['roomNumber', 'confirmation', 'roomType', 'beds'] as const;
export type RoomField = (typeof ROOM_FIELDS)[number];

/** One guest on one row, or a row with no guest. An empty field is one that the sheet does not say. */
export interface RoomLine extends Record<RoomField | 'hotel' | 'address' | 'coordinates' | 'key', string> {
  row: TableRow<RoomColumn>;
  userId: string | null;
  nights: Nights | null;
}

/** Sorted by what they say, so that nothing that follows can depend on the order of the rows. */
function inOwnOrder(lines: RoomLine[]): RoomLine[] {
  return lines
    .map((line) => ({ line, order: JSON.stringify([line.nights, { ...line, row: null }]) }))
    .sort((a, b) => compareText(a.order, b.order))
    .map(({ line }) => line);
}

export function readRoomLines({ table, plan, team, questions }: ImportContext<RoomColumn>): RoomLine[] {
  const readPeople = peopleReader(team, partyOf(plan), questions);
  const readNumber = roomNumberReader(plan.rooms, questions);
  const datesIn = (field: RoomColumn) =>
    dateColumn(
      table.rows.map((row) => row.text(field)),
      plan.weekend,
      questions,
    );
  const [readCheckIn, readCheckOut] = [datesIn('checkIn'), datesIn('checkOut')];

  /** Null when the row gives none, and undefined while a question is open. */
  function nightsOf(row: TableRow<RoomColumn>): Nights | null | undefined {
    if (!row.text('checkIn') && !row.text('checkOut')) return null;
    const checkIn = readCheckIn(row.place('checkIn'));
    const count =
      !row.text('checkOut') && /^\d\d?$/.test(row.text('nights')) ? Number(row.text('nights')) : null;
    const checkOut =
      count === null ? readCheckOut(row.place('checkOut')) : checkIn && addDays(checkIn, count);
    if (!checkIn || !checkOut) return undefined;
    try {
      checkNights({ checkIn, checkOut });
      return { checkIn, checkOut };
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      return (
        questions.askToMend(row.place(count === null ? 'checkOut' : 'nights'), error.message) ?? undefined
      );
    }
  }

  function readRow(row: TableRow<RoomColumn>): RoomLine[] {
    const given = (field: RoomColumn) => ({
      ...row.place(field),
      value: row.text(field).replace(NOT_YET, ''),
    });
    const name = nameIn(row);
    const guests = readPeople(
      name.value ? { ...name, value: name.value.replace(NOT_YET, '') } : row.place('email'),
    );
    const nights = nightsOf(row);
    const texts = {
      hotel: checkedCell(given('hotel'), hotelFieldsSchema.shape.name, questions),
      address: checkedCell(given('address'), hotelFieldsSchema.shape.address, questions),
      coordinates: checkedCell(given('coordinates'), hotelFieldsSchema.shape.coordinates, questions),
      roomNumber: readNumber(given('roomNumber')),
      confirmation: codeCell(given('confirmation'), roomFieldsSchema.shape.confirmation, questions),
      roomType: checkedCell(given('roomType'), roomFieldsSchema.shape.roomType, questions),
      beds: /^([1-9]|1\d|20)?$/.test(row.text('beds'))
        ? row.text('beds')
        : questions.askToMend(row.place('beds'), 'Enter from 1 to 20 beds.'),
      key: row.text('key').toUpperCase(),
    };
    if (!guests || nights === undefined || Object.values(texts).includes(null)) return [];
    const facts = { ...(texts as Record<keyof typeof texts, string>), row, nights };
    return (guests.length > 0 ? guests : [null]).map((userId) => ({ ...facts, userId }));
  }

  const lines = table.rows.flatMap((row) => {
    if (!/^cancel/i.test(row.text('status'))) return questions.tooMany ? [] : readRow(row);
    table.skipped.push(row);
    return [];
  });
  const dated = lines.flatMap(({ nights, row }) =>
    nights ? { date: nights.checkIn, place: row.place('checkIn') } : [],
  );
  askIfFarOff(dated, plan.weekend, questions);
  return inOwnOrder(lines);
}
