import {
  differenceAsClause,
  differenceIn,
  plainWording,
  type Difference,
  type NameOf,
} from '../plan/differences';
import { clockWords, dateWords, eachInWords, type Values, type Worded, type Wording } from '../plan/fields';
import { ITEM_FIELDS } from '../plan/itemFields';
import { ROOM_FIELDS } from '../plan/roomFields';
import { listInWords } from '../text/counts';
import { dateInWords, instantInWords } from '../time/time';
import { ENTRY_DEFAULTS, ENTRY_FIELDS } from './entryFields';
import { flightDifferences, flightHeadline } from './flightNewsWords';
import type { Entry, EntryChange } from './trip';

const { type, title, note, ...details } = ENTRY_FIELDS;

const peopleWords = eachInWords((userIds: string[], { nameOf }) => listInWords(userIds.map(nameOf)));

/** What can differ for a person, the most pressing first. */
const TOLD = Object.entries<Worded>({
  start: ITEM_FIELDS.start,
  end: ITEM_FIELDS.end,
  date: { label: 'Date', words: dateWords },
  clock: { label: 'Hour', words: clockWords },
  roomNumber: ROOM_FIELDS.roomNumber,
  roommateIds: { label: 'Roommate', words: peopleWords },
  ...details,
  driverIds: { label: 'Driver', words: peopleWords },
  riderIds: { label: 'Riders', words: peopleWords },
  ...ITEM_FIELDS.tickets.perPerson.details,
  title,
  type,
  note,
});

function valuesOf(entry: Entry): (name: string) => unknown {
  const { startAt, startZone, endAt, endZone, stay, car } = entry;
  const times = { start: { at: startAt, zone: startZone }, end: endAt && { at: endAt, zone: endZone } };
  const own = stay ?? car ?? times;
  // Looked up, since merging the three costs more than all of the wording.
  return (name) => ((name in own ? own : name in entry ? entry : ENTRY_DEFAULTS) as Values)[name];
}

function toldOf({ before, after }: EntryChange, wording: Wording): [Worded, Difference][] {
  if (!before || !after) return [];
  const [was, now] = [valuesOf(before), valuesOf(after)];
  return TOLD.flatMap(([name, field]): [Worded, Difference][] => {
    const difference = differenceIn(field, [was(name), now(name)], wording, after.type);
    return difference ? [[field, difference]] : [];
  });
}

/** Old beside new, for each thing that differs in a person's entry. */
export function differencesIn(change: EntryChange, wording: Wording): Difference[] {
  const ofFlight = flightDifferences(change, wording);
  return [
    ...(change.restored && ofFlight.length === 0
      ? [{ label: 'Status', now: 'back on', was: 'cancelled' }]
      : []),
    ...ofFlight,
    ...toldOf(change, wording).map(([, difference]) => difference),
  ];
}

function whenInWords(entry: Entry): string {
  if (entry.car) return entry.vehicle;
  return entry.stay ? dateInWords(entry.stay.date) : instantInWords(entry.startAt, entry.startZone);
}

/** A change, less the headline that news of a flight has. */
export function changeDetailInWords(change: EntryChange, nameOf: NameOf): string {
  const { before, after, restored } = change;
  if (!after) return before ? `Cancelled: ${before.title}, ${whenInWords(before)}` : '';
  const wording = plainWording(nameOf);
  const clauses = [
    ...toldOf(change, wording).map(([{ brief = differenceAsClause }, difference]) => brief(difference)),
    ...flightDifferences(change, wording)
      .filter(({ label }) => label !== 'Status')
      .map(differenceAsClause),
  ];
  const whole = [`${after.title}, ${whenInWords(after)}`, ...clauses].join('; ');
  if (!before || restored) return `${restored ? 'Back on' : 'New'}: ${whole}`;
  if (flightHeadline(change) && (clauses.length === 0 || after.flightNews?.departsAt === null)) return whole;
  const joined = clauses.join('; ') || 'details changed';
  return `${after.title}${joined.startsWith('now ') ? '' : ':'} ${joined}`;
}

/** One line for a push, a chat notice or a preview: "Lobby call now 06:10, was 06:40 (Fri 2 Jul, UTC+1)". */
export function changeInWords(change: EntryChange, nameOf: NameOf): string {
  return [flightHeadline(change), changeDetailInWords(change, nameOf)].filter(Boolean).join('. ');
}
