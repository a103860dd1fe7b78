import { readFileSync } from 'node:fs';
import { nameMatcher } from '@crew-travel/contract/people/names';
import readBookingFile from '../../src/imports/bookings/readBookingFile.task';
import {
  distinct,
  type Reading,
  type ReadingContext,
  type Segment,
} from '../../src/imports/bookings/reading/reading';

export const WEEKEND: ReadingContext = {
  near: '2027-07-02',
  bookers: ['Maren Holt'],
  names: [
    'Maren Holt',
    'Tomas Ekberg',
    'Nadia Brandt',
    'Pavel Horak',
    'Olivia Marsh',
    'Jürgen Möller',
    'Élodie Vasseur',
    'Íñigo Salcedo',
    'Chiara Bellandi',
    'Sofia Austin',
  ],
};

const inTeam = nameMatcher(WEEKEND.names.map((displayName) => ({ displayName })));

export function read(content: string | Uint8Array, context: Partial<ReadingContext> = {}): Promise<Reading> {
  return readBookingFile({ name: 'dropped', bytes: Buffer.from(content) }, { ...WEEKEND, ...context });
}

/** "BA389 BRU 07-01 09:00 LHR 07-01 08:55 12C cancelled" */
export function flightLine(flight: Segment): string {
  const {
    flightNumber,
    from,
    departureDate,
    departureTime,
    to,
    arrivalDate,
    arrivalTime,
    passengers,
    status,
  } = flight;
  const fields = [
    flightNumber,
    from,
    departureDate?.slice(5),
    departureTime,
    to,
    arrivalDate?.slice(5),
    arrivalTime,
  ];
  const extras = [...passengers.map(({ seat }) => seat), status !== 'confirmed' && status];
  return [...fields.map((field) => field ?? '?'), ...extras.filter(Boolean)].join(' ');
}

export function questionsOf({ bookings, problems }: Reading): string[] {
  const doubts = bookings
    .flatMap((booking) => [booking, ...booking.segments, ...booking.stays])
    .flatMap((part) => part.doubts);
  return [...doubts, ...problems].map(({ message }) => message);
}

/** The people and references, then a line for each flight. */
export function summaryOf({ bookings }: Reading): string[] {
  const segments = bookings.flatMap((booking) => booking.segments);
  const passengers = segments.flatMap((segment) => segment.passengers);
  const people = distinct(passengers.map(({ name }) => inTeam(name ?? '').person?.displayName ?? name));
  return [
    `${people.join('; ')} | ${distinct(passengers.map(({ reference }) => reference)).join(' ')}`.trim(),
    ...segments.map(flightLine),
  ];
}

/**
 * Invented confirmations with model-labelled values: "=== title", "= " before each line of the summary, then the text.
 * "= asks" marks one that must lead to a question, with any flights beneath it filled in.
 * A title that ends in " @ 2027-05-07" is for a weekend that starts then.
 */
export function confirmations(
  batch: number,
): { title: string; near: string; expected: string[]; text: string }[] {
  const file = readFileSync(new URL(`confirmations-${batch}.txt`, import.meta.url), 'utf8');
  return file
    .split(/^=== /m)
    .slice(1)
    .map((entry) => {
      const [heading = '', ...lines] = entry.split('\n');
      const [title = '', near = WEEKEND.near] = heading.split(' @ ');
      const expected = lines.filter((line) => line.startsWith('= ')).map((line) => line.slice(2));
      return { title, near, expected, text: lines.slice(expected.length).join('\n') };
    });
}
