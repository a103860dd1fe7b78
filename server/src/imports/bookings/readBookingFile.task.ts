import { isSamePerson } from '@crew-travel/contract/people/names';
import {
  BOOKING_TOO_LARGE,
  MAX_ATTACHMENTS,
  MAX_BOOKING_BYTES,
  MAX_BOOKING_PAGES,
  MAX_MAIL_DEPTH,
} from '@crew-travel/contract/imports/bookingLimits';
import { readByContent } from './formats/byContent';
import type { Contents, DroppedFile, Source, Turn } from './formats/contents';
import {
  missing,
  Unreadable,
  type Booking,
  type Problem,
  type Reading,
  type ReadingContext,
  type Segment,
} from './reading/reading';
import { requireBookingSize } from './reading/segments';
import { withoutRepeats } from './repeats';

const NOTHING_FOUND =
  'No flight, hotel booking or boarding pass was found in this. In a picture, only a barcode is read.';

export type PartReading = Reading & Pick<Contents, 'nextTurn'>;

function bookingsOf({ itineraries = [], text = '', pdf }: Contents, origin: string): Booking[] {
  const [first, ...others] = itineraries.flatMap(({ travellers }) => travellers);
  const allDoubts = itineraries.flatMap(({ doubts, segments }) => [
    ...doubts,
    ...segments.flatMap((segment) => segment.doubts),
  ]);
  const isPersonal =
    !!first &&
    itineraries.every(({ passedOver = [] }) => passedOver.length === 0) &&
    others.every((name) => isSamePerson(name, first)) &&
    !allDoubts.some(({ field }) => field === 'travellers');
  return itineraries.map((itinerary) => {
    const { travellers, segments, stays, doubts, notices = [], passedOver = [] } = itinerary;
    const isNameless =
      segments.some(({ passengers }) => passengers.some(({ name }) => !name)) ||
      stays.some(({ guests }) => guests.length === 0);
    const sources = [...segments, ...stays].map(({ source }) => source).join('\n\n');
    return {
      ...itinerary,
      origin,
      notices: [
        ...notices,
        ...passedOver.map((words) => `“${words}”, beneath the passengers, was not read as a name.`),
      ],
      doubts: isNameless
        ? [
            ...doubts,
            { ...missing('travellers', 'It does not say whose booking it is.'), choices: travellers },
          ]
        : doubts,
      document: isPersonal && travellers.length === 1 ? { text: text || sources, pdf: pdf ?? null } : null,
    };
  });
}

/** The libraries throw errors of every kind at a broken file. */
function problemOf(error: unknown, origin: string): Problem {
  if (error instanceof Unreadable) return { origin, kind: error.kind, message: error.message };
  return {
    origin,
    kind: 'damaged',
    message: 'This file is damaged. Save or download it again.',
    cause: String(error),
  };
}

async function readInto(reading: PartReading, source: Source, depth: number): Promise<void> {
  const { bytes, origin, allowance } = source;
  try {
    if (bytes.length > MAX_BOOKING_BYTES) throw new Unreadable('tooLarge', BOOKING_TOO_LARGE);
    if (depth > MAX_MAIL_DEPTH)
      throw new Unreadable(
        'tooLarge',
        `This lies more than ${MAX_MAIL_DEPTH} mails deep. Save it, and add it by itself.`,
      );
    const contents = await readByContent(source);
    const { passes = [], problems = [], attachments = [] } = contents;
    const bookings = bookingsOf(contents, origin);
    requireBookingSize([...reading.bookings, ...bookings].flatMap(({ segments }) => segments).length);
    reading.bookings.push(...bookings);
    reading.passes.push(...passes);
    reading.problems.push(...problems);
    if (contents.nextTurn) reading.nextTurn = contents.nextTurn;
    allowance.attachments -= attachments.length;
    if (attachments.length > 0 && allowance.attachments < 0) {
      throw new Unreadable(
        'tooLarge',
        `Its attachments were not read: a mail can have at most ${MAX_ATTACHMENTS}.`,
      );
    }
    for (const { name, bytes: inner } of attachments) {
      await readInto(
        reading,
        { ...source, turn: undefined, bytes: inner, origin: `${origin} › ${name.slice(0, 100)}` },
        depth + 1,
      );
    }
  } catch (error) {
    reading.problems.push(problemOf(error, origin));
  }
}

/** All that one dropped file holds, its attachments included. A bad file gives a problem, and never an error. */
export default async function readBookingFile(
  { name, bytes }: DroppedFile,
  context: ReadingContext,
  turn?: Turn,
  legsOfEarlierPasses: Segment[] = [],
): Promise<PartReading> {
  const reading: PartReading = { bookings: [], passes: [], problems: [] };
  await readInto(
    reading,
    {
      bytes,
      origin: name,
      context,
      turn,
      allowance: { pages: MAX_BOOKING_PAGES, attachments: MAX_ATTACHMENTS },
    },
    0,
  );
  if (reading.nextTurn) return reading;
  const { bookings, passes, problems } = reading;
  const passed = [...legsOfEarlierPasses, ...passes.flatMap(({ legs }) => legs)];
  if (bookings.length + passed.length + problems.length === 0)
    problems.push({ origin: name, kind: 'nothingFound', message: NOTHING_FOUND });
  return { bookings: withoutRepeats(bookings, passed), passes, problems };
}
