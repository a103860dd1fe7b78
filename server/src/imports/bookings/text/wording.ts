import { unclear, type Doubt } from '../reading/reading';
import type { Evidence } from './evidence';
import { countWithin, TAKEN, type Scanner, type Span } from './scanner';
import {
  BOOKED,
  CHANGE,
  COURTESY,
  DEADLINE,
  DEALING,
  DENIAL,
  GOOD_STATUS,
  MAYBE_BOOKED,
  MONEY_BACK,
  NOT_A_SALE,
  NOT_YET,
  OWN_BOOKING,
  REGRET,
  REQUEST,
  ROUTINE,
  STILL_TO_DO,
  UNDECIDED,
  UNPAID,
} from './subjects';
import { nameWords } from './travellers';
import { CONDITION, CONFIRMED, REFERENCE } from './vocabulary';

// A text is a booking if it says so; or has a reference and no talk of terms, since holds have one too; or holds only
// flights and courtesies. Whatever it then denies or leaves open about this booking is a doubt.

const ASKING_PRICE = /(?:\d| {2})\W{0,3}(?:from|ab|desde) (?:only )?[£€$] ?\d/i;
const AMOUNT = /\d[.,]\d\d\b/;
/** German nouns have capitals. */
const PROSE = /\b[A-Za-z']{1,30}(?:(?:(?<= [a-z]{2,9}) [A-Z][a-z]{1,30})?,? [a-z'][a-z'-]{0,30}){3}/g;
const STATUS =
  /(?<=(?:^| {2}|booking |flight |ticket |coupon )(?:status|statut|estado|stato) ?: {1,2}(?:(?:premium|economy|business|first|class)[ ,/-]{1,3}){0,3})(?!premium|economy|business|first|class)[a-z]{3,20}/gim;
const FORWARDED =
  /^(?:(?:from|von|de|da|van) ?:.{0,80}@|.{0,160}\b(?:wrote|schrieb|a ecrit|escribio|ha scritto|schreef)\b|(?:-{2,3} ?|begin )(?:forwarded|original))/im;
const LETTERS_AFTER_THE_FLIGHTS = 80;
const MOST_WORDS_IN_A_HEADING = 5;

function first(
  scanner: Scanner,
  pattern: RegExp,
  counts: (span: Span) => boolean,
  text?: string,
): Span | undefined {
  return scanner.find(pattern, (_, span) => counts(span) || null, text)[0];
}

function contraryWord({
  clues: { scanner, flights },
  legs,
  statuses,
  travellers,
}: Evidence): Span | undefined {
  const names = new Set(travellers.names.flatMap(nameWords).filter((word) => word.length > 3));
  const flightsEnd = legs.at(-1)?.end ?? 0;
  const isAboveFooter = ({ start }: Span): boolean =>
    start < flightsEnd + LETTERS_AFTER_THE_FLIGHTS && !FORWARDED.test(scanner.plain.slice(flightsEnd, start));
  const isSupposed = (word: Span): boolean =>
    CONDITION.test(scanner.plain.slice(scanner.sentenceAround(word).start, word.start));
  const isOfThisBooking = (word: Span): boolean => {
    const [{ start, end }, words] = [scanner.sentenceAround(word), scanner.wordsAround(word)];
    if (ROUTINE.test(words) || isSupposed(word) || scanner.plain[end] === '?') return false;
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
      !ROUTINE.test(scanner.wordsAround(word).replace(NOT_A_SALE, '')));
  const isRepayment = (word: Span): boolean =>
    !isSupposed(word) && (isAboveFooter(word) || AMOUNT.test(scanner.wordsAround(word)));
  const request = first(scanner, REQUEST, isAboveFooter);
  // A change that gives both the old flight and the new explains its own regrets.
  if (request || statuses.includes('cancelled')) return request;
  return (
    first(scanner, STATUS, (word) => !GOOD_STATUS.test(scanner.plain.slice(word.start, word.end))) ??
    first(scanner, UNPAID, (word) => !isSupposed(word)) ??
    first(scanner, MONEY_BACK, isRepayment) ??
    first(scanner, STILL_TO_DO, isItsNews) ??
    first(scanner, NOT_A_SALE, isItsNews) ??
    first(scanner, REGRET, isItsNews) ??
    first(scanner, DENIAL, isOfThisBooking) ??
    first(scanner, UNDECIDED, isOfThisBooking)
  );
}

/** "Confirmed" vouches for the rest, but not for a forwarder's own note. "Itinerary" vouches only for the footer. */
function unvouchedSentence({ clues: { scanner }, legs, hasReference }: Evidence): Span | undefined {
  const [claims = [], hints = []] = [BOOKED, MAYBE_BOOKED].map((words) =>
    scanner.find(
      words,
      ([word], span) => (NOT_YET.test(scanner.wordsAround(span)) ? null : word),
      scanner.plain,
    ),
  );
  // A flight that is only held has the status "confirmed" too.
  const statement = claims.find(
    ({ start, value }) => start < (legs[0]?.start ?? 0) || value.search(CONFIRMED) < 0,
  );
  const hint = claims[0] ?? hints[0];
  const noteEnd = scanner.plain.search(FORWARDED);
  const footer = hint ? (legs.at(-1)?.end ?? 0) + LETTERS_AFTER_THE_FLIGHTS : Infinity;
  const end = !statement ? footer : statement.start > noteEnd ? noteEnd : 0;
  const isHarmless = (span: Span): boolean => {
    const words = scanner.wordsAround(span);
    const isSenders = (hasReference || !!hint) && span.start > noteEnd;
    const isOpen = DEALING.test(words) || CHANGE.test(words) || (!hint && NOT_YET.test(words));
    return COURTESY.test(words.replace(DEADLINE, '')) || (isSenders && !isOpen);
  };
  const isLabel = (span: Span): boolean =>
    scanner.plain.slice(span.start, span.end).search(REFERENCE) >= 0 &&
    scanner.after(span, 20, scanner.rest).includes(TAKEN);
  return first(scanner, PROSE, (span) => span.start < end && !isLabel(span) && !isHarmless(span));
}

export function unsettled(evidence: Evidence): Doubt[] {
  const { scanner } = evidence.clues;
  const open =
    evidence.statuses.includes('confirmed') &&
    (contraryWord(evidence) ??
      unvouchedSentence(evidence) ??
      evidence.legs.find((leg) => ASKING_PRICE.test(scanner.excerpt(leg))));
  return open ? [unclear('status', `This may not be a confirmation: "${scanner.excerpt(open)}"`)] : [];
}
