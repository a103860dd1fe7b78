import { unclear, type Doubt } from '../reading/reading';
import type { Evidence } from './evidence';
import { ownMail, pastOf } from './history';
import { PAID, PAYMENT_STATE, MEANS_OF_PAYING, TICKET_NUMBER } from './purchase';
import { countWithin, covering, type Scanner, type Span } from './scanner';
import {
  DENIAL,
  GOOD_STATUS,
  NOT_A_SALE,
  OWN_BOOKING,
  REGRET,
  REQUEST,
  ROUTINE,
  DISMISSED_AFTER,
  NO_LONGER_FIRM,
  NOT_YET_BOUGHT,
  UNPAID,
} from './subjects';
import { nameWords } from './writtenNames';
import { CONDITION } from './vocabulary';
import { LETTERS_AFTER_THE_FLIGHTS, unvouchedSentence, type TextKind } from './vouching';

// A text is a booking if it vouches for itself, and has none of the words that deny a booking or leave it open.

type Wording = Omit<Evidence, 'legs'> & { legs: Span[] };

const ASKING_PRICE = /(?:\d| {2})\W{0,3}(?:from|ab|desde) (?:only )?[£€$] ?\d/i;
const STATUS =
  /(?<=(?:^| {2}|booking |flight |ticket |coupon )(?:status|statut|estado|stato) ?: {1,2}(?:(?:premium|economy|business|first|class)[ ,/-]{1,3}){0,3})(?!premium|economy|business|first|class)[a-z]{3,20}/gim;
const MOST_WORDS_IN_A_HEADING = 5;

function first(scanner: Scanner, pattern: RegExp, counts: (span: Span) => boolean): Span | undefined {
  return scanner.find(pattern, (_, span) => counts(span) || null)[0];
}

function contraryWord({
  clues: { scanner, flights },
  legs,
  statuses,
  travellers,
}: Wording): Span | undefined {
  const names = new Set(travellers.names.flatMap(nameWords).filter((word) => word.length > 3));
  const footerStart = Math.min(
    (legs.at(-1)?.end ?? 0) + LETTERS_AFTER_THE_FLIGHTS,
    ownMail(scanner, legs).end,
  );
  const isAboveFooter = ({ start }: Span): boolean => start < footerStart;
  const isSupposed = (word: Span): boolean =>
    CONDITION.test(scanner.plain.slice(scanner.sentenceAround(word).start, word.start));
  const isPast = pastOf(scanner, legs);
  const isOfThisBooking = (word: Span): boolean => {
    const [{ start, end }, words] = [scanner.sentenceAround(word), scanner.wordsAround(word)];
    if (ROUTINE.test(words) || isSupposed(word) || isPast(word) || scanner.plain[end] === '?') return false;
    return (
      OWN_BOOKING.test(words) ||
      countWithin(flights, start, end) > 0 ||
      nameWords(words).some((one) => names.has(one)) ||
      (isAboveFooter(word) && words.split(/\s+/).length <= MOST_WORDS_IN_A_HEADING)
    );
  };
  const isItsNews = (word: Span): boolean =>
    isOfThisBooking(word) ||
    (isAboveFooter(word) &&
      !isSupposed(word) &&
      !isPast(word) &&
      !ROUTINE.test(scanner.wordsAround(word).replace(NOT_A_SALE, '')));
  const hasTicket = TICKET_NUMBER.test(scanner.plain);
  const isInvoiceTerm = (word: Span): boolean =>
    hasTicket && /^pay (?:by|within)$/i.test(scanner.written(word));
  const isPaid = hasTicket || PAID.test(scanner.plain);
  const request = first(scanner, REQUEST, isAboveFooter);
  // A change that gives both the old flight and the new explains its own regrets.
  if (request || statuses.includes('cancelled')) return request;
  return (
    first(scanner, STATUS, (word) => !GOOD_STATUS.test(scanner.plain.slice(word.start, word.end))) ??
    first(
      scanner,
      PAYMENT_STATE,
      (word) => !isPaid && !MEANS_OF_PAYING.test(scanner.plain.slice(word.start, word.end)),
    ) ??
    first(scanner, UNPAID, (word) => !isSupposed(word) && !isPast(word) && !isInvoiceTerm(word)) ??
    first(scanner, NOT_A_SALE, isItsNews) ??
    first(scanner, REGRET, isItsNews) ??
    first(scanner, DENIAL, isOfThisBooking) ??
    first(
      scanner,
      NOT_YET_BOUGHT,
      (word) => isOfThisBooking(word) && !DISMISSED_AFTER.test(scanner.after(word, 50)),
    ) ??
    first(scanner, NO_LONGER_FIRM, isOfThisBooking)
  );
}

export function unsettled(evidence: Wording, kind: TextKind = 'mail'): Doubt[] {
  const { scanner } = evidence.clues;
  const open =
    evidence.statuses.includes('confirmed') &&
    (contraryWord(evidence) ??
      unvouchedSentence(
        scanner,
        covering(...evidence.legs),
        evidence.statuses.includes('cancelled') ? 'change' : kind,
        evidence.references.length > 0 || kind === 'display',
      ) ??
      evidence.legs.find((leg) => ASKING_PRICE.test(scanner.excerpt(leg))));
  return open ? [unclear('status', `This may not be a confirmation: "${scanner.excerpt(open)}"`)] : [];
}
