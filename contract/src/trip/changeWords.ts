import { clockAt, dateAt, dateInWords, instantInWords, offsetLabel } from '../time/time';
import type { Entry, EntryChange } from './trip';

type NameOf = (userId: string) => string;

const DETAIL_LABELS = {
  location: 'place',
  flightIata: 'flight',
  from: 'departure airport',
  to: 'arrival airport',
  terminal: 'terminal',
  vehicle: 'vehicle',
  driverName: 'driver',
  driverPhone: "driver's phone",
  seat: 'seat',
} as const;

function nowAndWas(label: string, now: string | null, was: string | null): string[] {
  if (now === was) return [];
  if (!now) return [`${label} removed, was ${was}`];
  return [`${label} now ${now}${was ? `, was ${was}` : ''}`];
}

function movedTime(now: string, nowZone: string, was: string, wasZone: string): string {
  const [date, offset] = [dateAt(now, nowZone), offsetLabel(now, nowZone)];
  return date === dateAt(was, wasZone) && offset === offsetLabel(was, wasZone)
    ? `now ${clockAt(now, nowZone)}, was ${clockAt(was, wasZone)} (${dateInWords(date)}, ${offset})`
    : `now ${instantInWords(now, nowZone)}, was ${instantInWords(was, wasZone)}`;
}

function timeDifferences(before: Entry, after: Entry): string[] {
  if (after.startAt !== before.startAt || after.startZone !== before.startZone) {
    return [movedTime(after.startAt, after.startZone, before.startAt, before.startZone)];
  }
  if (after.endAt === before.endAt) return [];
  const end = ({ endAt, endZone }: Entry) => (endAt && endZone ? instantInWords(endAt, endZone) : null);
  return nowAndWas(after.type === 'flight' ? 'arrival' : 'end', end(after), end(before));
}

function stayDifferences(before: NonNullable<Entry['stay']>, after: typeof before, nameOf: NameOf): string[] {
  const roommates = (stay: typeof before) => stay.roommateIds.map(nameOf).join(' and ') || null;
  return [
    ...nowAndWas('date', dateInWords(after.date), dateInWords(before.date)),
    ...nowAndWas('hour', after.clock, before.clock),
    ...nowAndWas('room', after.roomNumber, before.roomNumber),
    ...nowAndWas('roommate', roommates(after), roommates(before)),
  ];
}

function whenInWords(entry: Entry): string {
  return entry.stay ? dateInWords(entry.stay.date) : instantInWords(entry.startAt, entry.startZone);
}

/** One line for a push, a chat notice or a preview: "Lobby call now 06:10, was 06:40 (Fri 2 Jul, UTC+1)". */
export function changeInWords({ before, after }: EntryChange, nameOf: NameOf): string {
  if (!after) return before ? `Cancelled: ${before.title}, ${whenInWords(before)}` : '';
  if (!before) return `New: ${after.title}, ${whenInWords(after)}`;
  const differences = [
    ...(before.stay && after.stay
      ? stayDifferences(before.stay, after.stay, nameOf)
      : timeDifferences(before, after)),
    ...(Object.keys(DETAIL_LABELS) as (keyof typeof DETAIL_LABELS)[]).flatMap((field) =>
      nowAndWas(DETAIL_LABELS[field], after[field], before[field]),
    ),
    ...(after.title === before.title ? [] : [`was called ${before.title}`]),
    ...(after.bookingRef === before.bookingRef ? [] : ['new booking reference']),
    ...(after.note === before.note ? [] : [after.note ? `note: ${after.note}` : 'note removed']),
  ];
  const joined = differences.join('; ') || 'details changed';
  return `${after.title}${joined.startsWith('now ') ? '' : ':'} ${joined}`;
}
