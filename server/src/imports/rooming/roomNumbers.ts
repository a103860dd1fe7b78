import { roomFieldsSchema, type PlanRoom } from '@crew-travel/contract/plan/plan';
import { codeCell } from '../cells/fieldCell';
import { bareWord } from '../importer/columns';
import { quoted, type Place, type Questions } from '../importer/questions';

const PREFIX = /^((room|rm|no|nr)\.? ?|#)(?=\d)/i;

/** "0712", "3-12", "12B" and "Villa 4" are; "Twin", "On arrival", "2 pax" and "from 15:00" are not. */
export function isRoomNumber(text: string): boolean {
  return /[1-9]/.test(text) && !/\p{L}{2}|:/u.test(text.replace(/^\p{L}+|-\p{L}+| 00:00$/gu, ''));
}

/** Reads a cell as a room's number: empty for words, which would put everyone who has them in one room. */
export function roomNumberReader(rooms: PlanRoom[], questions: Questions): (place: Place) => string | null {
  const known = new Set(rooms.map(({ roomNumber }) => roomNumber));
  const isName = (place: Place): boolean =>
    questions.ask({
      key: `room word ${bareWord(place.value)}`,
      topic: 'room word',
      place,
      message: `${quoted(place.value)} is not a room number.`,
      choices: [
        ['none', 'Leave it out'],
        ['name', 'It is the name of one room'],
      ],
      safely: 'none',
    }) === 'name';

  return (place) => {
    if (!place.value || known.has(place.value)) return place.value;
    const value = place.value.replace(PREFIX, '');
    if (!isRoomNumber(value) && !isName(place)) return '';
    return codeCell({ ...place, value }, roomFieldsSchema.shape.roomNumber, questions);
  };
}
