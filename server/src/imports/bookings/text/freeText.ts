import { MAX_FLIGHTS_IN_BOOKING } from '@crew-travel/contract/imports/bookingLimits';
import { unclear, type Itinerary, type ReadingContext, type Segment } from '../reading/reading';
import { checkedSegment, isSameFlight, requireBookingSize } from '../reading/segments';
import { disagreements } from './agreement';
import { takeClues, type Clues } from './clues';
import { legsOf } from './passingNumbers';
import { leftovers } from './leftovers';
import type { Leg } from './legs';
import {
  referencesByName,
  referencesFor,
  takeReferences,
  unlabelledReference,
  type Reference,
} from './references';
import { Scanner, within, type Found } from './scanner';
import { seatingOf, unplacedSeats } from './seats';
import { statusesOf } from './statuses';
import { nameWords } from './writtenNames';
import { takeTravellers, type Travellers } from './travellers';
import { unsettled } from './wording';

const ADDRESS = /\b(?:https?:\/\/|www\.)\S+|(?<![\w.+-])[\w.+-]{1,64}@[\w.-]+/g;
/** When a forwarded or quoted mail was sent, which is no flight's time. */
const MAIL_STAMP =
  /^(?:(?:sent|gesendet|envoye|enviado(?: el)?|inviato|verzonden) ?:.{0,60}|(?:on|am|le|el|il|op) .{8,160}(?:\n.{0,80})?\b(?:wrote|schrieb|a ecrit|escribio|ha scritto|schreef)\b.{0,100})$/gim;
const DATE_LINE = /^(?:date|datum|fecha|data) ?:.{0,60}$/gim;
const MAIL_HEADER =
  /^(?:(?:subject|betreff|objet|asunto|oggetto|onderwerp) ?:|(?:from|von|de|da|van) ?:.*@)/im;

const SPOKEN_TO =
  /\b[A-Z][a-z]{2,20}(?=, [a-z]|'s )|(?<=\b(?:Hi|Hello|Dear|Thanks|you|Hallo|Hola|Ciao|Bonjour),? )[A-Z][a-z]{2,20}\b/g;

export interface Survey {
  clues: Clues;
  travellers: Travellers;
  references: Found<Reference>[];
}

/** Finds everything in a cleaned text that may be part of a booking, before any of it is put together. */
export function survey(text: string, context: ReadingContext): Survey {
  const scanner = new Scanner(text);
  scanner.take(MAIL_STAMP, () => true);
  scanner.take(
    DATE_LINE,
    (_, { start }) =>
      MAIL_HEADER.test(
        scanner.plain
          .slice(Math.max(0, start - 300), start)
          .split('\n\n')
          .at(-1) ?? '',
      ) || null,
  );
  scanner.take(ADDRESS, () => true);
  const references = takeReferences(scanner);
  const travellers = takeTravellers(scanner, context);
  // "Sofia, you're all set"
  const firstNames = new Set(travellers.names.flatMap(nameWords));
  scanner.take(SPOKEN_TO, ([word]) => firstNames.has(nameWords(word)[0] ?? '') || null);
  return { clues: takeClues(scanner, context.near), travellers, references };
}

function terminalsOf(
  { scanner, terminals }: Clues,
  { places: [from, to], times: [leaves, lands] }: Leg,
): Partial<Segment> {
  if (!from || !to || !leaves || !lands) return {};
  const last = to.end > lands.end ? to : lands;
  const own = within(terminals, from.start, last.end + 60).filter(
    (terminal) => terminal.start < last.end || scanner.distance(last, terminal) <= 6,
  );
  const [first, second] = [
    own.filter(({ start }) => start < to.start),
    own.filter(({ start }) => start > to.start),
  ];
  // With the two ends in columns, a lone terminal could be under either.
  const isInColumns = to.start < leaves.start || lands.start < from.start;
  const isBeside = !!second[0] && scanner.distance(to, second[0]) <= 2;
  const [departure, arrival] =
    first.length > 0 || !isInColumns
      ? [first[0], second[0]]
      : second.length === 2
        ? second
        : [undefined, isBeside ? second[0] : undefined];
  return { departureTerminal: departure?.value ?? null, arrivalTerminal: arrival?.value ?? null };
}

/** Reads a confirmation in anybody's wording. The text has been through `cleanText`. */
export function readFreeText(text: string, context: ReadingContext): Itinerary {
  const { clues, travellers, references } = survey(text, context);
  const { names } = travellers;
  requireBookingSize(
    Math.max(clues.flights.length, Math.min(clues.times.length / 4, MAX_FLIGHTS_IN_BOOKING + 1)),
    names.length,
  );
  const legs = legsOf(clues);
  const referenceByName = referencesByName(clues.scanner, travellers, references);
  const [statuses, seating, referenceByLeg] = [
    statusesOf(clues, legs),
    seatingOf(clues, legs, travellers),
    referenceByName ? [] : referencesFor(legs, references),
  ];

  const segments = legs.map((leg, index) => {
    const { reference = null, doubts = [] } = referenceByLeg[index] ?? {};
    const status = statuses[index] ?? 'unknown';
    const ofStatus = unclear(
      'status',
      'It says that something is cancelled or not confirmed, and not which flight.',
      ['confirmed', 'cancelled'],
    );
    return checkedSegment({
      ...leg.fields,
      ...terminalsOf(clues, leg),
      codeshare: leg.flight?.value.codeshare ?? null,
      status,
      passengers: (names.length > 0 ? names : [null]).map((name) => ({
        name,
        reference: referenceByName?.get(name) ?? reference,
        seat: seating.byLeg[index]?.get(name) ?? null,
      })),
      doubts: [...leg.doubts, ...doubts, ...(status === 'unknown' ? [ofStatus] : [])],
      source: clues.scanner.excerpt(leg),
    });
  });
  const current = segments.filter((_, index) => !legs[index]?.isFormer);
  // The best reading stands only if it accounts for the whole text, agrees with itself, and is of a booking.
  const evidence = { clues, legs, statuses, travellers, references };
  const doubts = [
    ...travellers.doubts,
    ...[leftovers, disagreements, unsettled].flatMap((check) => check(evidence)),
  ];
  doubts.push(...unlabelledReference(clues.scanner, references), ...unplacedSeats(seating.unplaced));
  return {
    travellers: names,
    // A flight that was only retimed is not also cancelled.
    segments: segments.filter(
      (segment, index) => !legs[index]?.isFormer || !current.some((other) => isSameFlight(segment, other)),
    ),
    stays: [],
    passedOver: travellers.passedOver,
    doubts,
  };
}
