import { OLD_SUBJECT, ownMail } from './history';
import { isStatement, proofIn, type Proof } from './proof';
import {
  AFTER_SALE,
  AMOUNT,
  FEE,
  KEEPING,
  OUTCOME,
  OWED,
  PAID,
  PAYING,
  PRICE,
  REDUCTION,
  SENDING,
  SETTLED,
  SUM_BELOW_ZERO,
  THE_DEAL,
  THE_FLIGHTS,
  THE_TRIP,
  TICKET_NUMBER,
  UNDOING,
  WENT_WELL,
} from './purchase';
import type { Scanner, Span } from './scanner';
import {
  DEADLINE,
  isFact,
  LATER,
  NEEDED,
  NEGATED,
  NEWS,
  ONCE,
  QUALIFIED,
  says,
  sentencesOf,
  SUPPOSED,
  WAITING,
  type Clause,
  type Sentence,
} from './sentences';
import {
  ANOTHER_VERSION,
  ASIDE,
  BOOKING_OF_AN_EXTRA,
  CHANGE,
  COURTESY,
  GOING,
  HANDING_OVER,
  OWN_BOOKING,
  OWN_BOOKING_ITSELF,
  ROUTINE,
  THESE,
} from './subjects';
import { CONDITION, REFERENCE } from './vocabulary';

// A text has to vouch for its flights. The less it shows that they were bought, the more of it has to be understood.

export const LETTERS_AFTER_THE_FLIGHTS = 80;
/** Bad news has no exclamation mark. */
const CHEER = /!$/;
const FARE_RULES = /\b(?:changes?|no.show|before departure|umbuchung|modification|cambio?s?|wijzig\w+)\b/i;
const NEXT_CELL = /^(?: {2}|\n(?=-\d)).*/;
const ADVERT = /\b(?:from|ab|desde) [£€$]?\d/i;
const GIVES_REFERENCE = new RegExp(`${REFERENCE.source}.{0,20}(?::|\\b(?:is|ist|lautet|est|es|e))\\W*$`, 'i');

/** A forwarder's `note` stands above the mail itself. The `body` is the flights and the line after them. */
type Position = 'note' | 'opening' | 'body' | 'footer';

interface Passage extends Sentence {
  position: Position;
  /** Less its clauses about bags, check-in and the like. */
  gist: Pick<Clause, 'words'>;
  /** With the next cell, which holds a label's value. */
  row: string;
  /** There "Refund: EUR 150" is what it would cost. */
  isAmongFareRules: boolean;
}

const isAbove = ({ position }: Passage): boolean => position === 'note' || position === 'opening';

/** "We have your payment, and will write again." */
function isSettled(clause: Clause, sentence: Sentence): boolean {
  return says(clause, PAID, SETTLED) && isFact(clause) && !says(sentence, UNDOING, OWED, WAITING, SUPPOSED);
}

/** A refund has a ticket number too. */
function undoesIt(passage: Passage): boolean {
  if (SUM_BELOW_ZERO.test(passage.row) && !says(passage, REDUCTION)) return true;
  if (!says(passage, UNDOING) || says(passage, NEGATED, FEE, /\?$/)) return false;
  const [hasSum, isSupposed] = [AMOUNT.test(passage.row), says(passage, CONDITION)];
  if (isAbove(passage)) return hasSum || !isSupposed;
  return hasSum && !isSupposed && !passage.isAmongFareRules && says(passage.gist, UNDOING);
}

function isUnpaid(passage: Passage, { isClosed, isSale, isSendOff, isBacked }: Proof): boolean {
  if (isClosed || says(passage, AFTER_SALE)) return false;
  if (says(passage.gist, OWED) && AMOUNT.test(passage.row)) return true;
  // A price that nothing says was paid is an offer.
  if (isSale || ((isBacked || isSendOff) && !passage.isProse)) return false;
  return says(passage, PRICE) && (isAbove(passage) || !says(passage, ASIDE, ADVERT));
}

/** It ties the ticket, the price or the payment to a later time. */
function leavesItOpen(passage: Passage, { isStated, isConfirmed, hasTicket, isClosed }: Proof): boolean {
  if (
    hasTicket &&
    isStated &&
    passage.position === 'opening' &&
    !says(passage, ONCE, PAYING, OUTCOME, ANOTHER_VERSION)
  )
    return false;
  if ((isClosed && !isAbove(passage)) || says(passage, AFTER_SALE)) return false;
  if (isStated && says(passage, SENDING) && !says(passage, ONCE, OUTCOME, PAYING)) return false;
  const { gist } = passage;
  const isPromised =
    says(gist, LATER) && (!isStated || (isAbove(passage) && !isConfirmed) || says(gist, OUTCOME));
  if (says(gist, THE_DEAL) && (isPromised || says(gist, WAITING, DEADLINE))) return true;
  if (says(gist, KEEPING) && says(gist, DEADLINE)) return true;
  const isOfPaying = !isClosed && says(gist, PAYING) && !says(gist, /never ask|nothing/i);
  return isOfPaying && says(gist, NEEDED, NEGATED, /^(?:please )?pay /i);
}

/** It denies, reports or sets a term to something, and that is not the purchase. */
function bringsOtherNews(
  passage: Passage,
  { isStated, isConfirmed, hasTicket, isClosed, isSendOff, isBacked, isHandedOver }: Proof,
): boolean {
  const { gist, position } = passage;
  if (says(passage, SUPPOSED) || (isFact(passage) && says(passage, PAID))) return false;
  if (isStated && says(passage, SENDING) && !says(passage, NEGATED, UNDOING, /approv/i)) return false;
  if (isStated && says(passage, /\bmay [a-z]/) && !says(passage, OWN_BOOKING)) return false;
  const isProved =
    isStated && isClosed && (position === 'opening' ? hasTicket || isConfirmed : position !== 'note');
  const isNews = isProved
    ? passage.clauses.some((clause) => says(clause, NEWS) && !says(clause, WENT_WELL, ASIDE)) ||
      (says(gist, NEWS) && says(gist, UNDOING, CHANGE, /request|claim|value/i))
    : says(gist, NEWS);
  if (isProved && isAbove(passage))
    return (
      (isNews && says(gist, THE_TRIP)) ||
      (says(gist, NEGATED) && says(gist, THE_FLIGHTS, OWN_BOOKING, THESE) && !says(gist, AFTER_SALE))
    );
  if (isAbove(passage) && says(gist, NEGATED, NEWS, DEADLINE, NEEDED))
    return (
      !(position === 'note' ? isHandedOver : isStated || (hasTicket && !passage.isProse)) ||
      says(gist, THE_TRIP)
    );
  if (position === 'footer' && says(passage, CONDITION)) return false;
  if (says(gist, OWN_BOOKING_ITSELF))
    return isNews || (position !== 'footer' && says(gist, NEGATED, LATER) && !says(gist, AFTER_SALE));
  return (
    !isBacked && (!isSendOff || says(gist, THE_TRIP)) && says(gist, NEGATED, NEWS) && !says(passage, ROUTINE)
  );
}

/** A note that passes a booking on may chat, but not about the trip itself. */
function tellsOfOtherPlans({ position, gist, clauses }: Passage, { isHandedOver }: Proof): boolean {
  if (position !== 'note') return false;
  const isOfTheTrip = (clause: Clause): boolean =>
    says(clause, THE_TRIP, THESE) &&
    / [a-z]+ .*[a-z] [a-z]/.test(clause.words) &&
    !says(clause, HANDING_OVER, COURTESY, ASIDE, PAID);
  const isNews = says(gist, NEWS) && !says(gist, HANDING_OVER, WENT_WELL, PAID, SUPPOSED);
  return (
    isNews || says(gist, NEGATED, CHANGE, QUALIFIED, GOING) || (isHandedOver && clauses.some(isOfTheTrip))
  );
}

/** A forwarder's note has to vouch for itself. A ticket number or a status vouches only for what is beneath the opening. */
function isNotUnderstood(
  passage: Passage,
  { isStated, isClosed, isSale, isSendOff, isBacked, isHandedOver }: Proof,
): boolean {
  const isVouchedFor = {
    note: isHandedOver,
    opening: isStated,
    body: isBacked || (isSendOff && !says(passage, THE_TRIP, THESE)),
    footer: true,
  }[passage.position];
  if (isVouchedFor || !passage.isProse) return false;
  const isSmallTalk = (isSale && says(passage, CHEER)) || (isClosed && !says(passage, THE_TRIP));
  if (isSmallTalk && passage.position === 'opening') return false;
  const isKnown = (clause: Clause): boolean =>
    GIVES_REFERENCE.test(clause.unread) ||
    (says(clause, COURTESY, PAID, ...(isAbove(passage) ? [ASIDE] : [ROUTINE, AFTER_SALE, SENDING])) &&
      !says(clause, CHANGE));
  return ![passage, ...passage.clauses.filter(({ isProse }) => isProse)].every(isKnown);
}

/** A change that gives the old flight and the new explains its own news. A display says itself what it is. */
const OBJECTIONS = {
  mail: [undoesIt, isUnpaid, leavesItOpen, bringsOtherNews, tellsOfOtherPlans, isNotUnderstood],
  change: [undoesIt, isUnpaid, leavesItOpen, isNotUnderstood],
  display: [undoesIt, isUnpaid, leavesItOpen, bringsOtherNews, tellsOfOtherPlans],
};
export type TextKind = keyof typeof OBJECTIONS;

/** The first sentence that keeps a text from being taken as a completed booking. */
export function unvouchedSentence(
  scanner: Scanner,
  flights: Span,
  kind: TextKind,
  hasReference: boolean,
): Span | undefined {
  const { start: noteEnd, end: mailEnd } = ownMail(scanner, [flights]);
  const sentences = sentencesOf(scanner).filter((one) => one.start < mailEnd && !says(one, OLD_SUBJECT));
  const statements = new Set(sentences.filter(isStatement));
  const [title] = statements;
  if (title && title.start < flights.start && says(title, BOOKING_OF_AN_EXTRA)) return title;
  const hasTicket = TICKET_NUMBER.test(scanner.plain);
  const proof = proofIn({
    sentences,
    noteEnd,
    flightsStart: flights.start,
    hasTicket,
    hasReference,
    isChange: kind === 'change',
  });

  const positionOf = ({ start }: Span): Position => {
    if (start < flights.start) return start < noteEnd ? 'note' : 'opening';
    return start < flights.end + LETTERS_AFTER_THE_FLIGHTS ? 'body' : 'footer';
  };
  return sentences.find((sentence) => {
    const kept = sentence.clauses.filter((clause) => !says(clause, ASIDE) && !isSettled(clause, sentence));
    const [nextCell = ''] = NEXT_CELL.exec(scanner.plain.slice(sentence.end, sentence.end + 16)) ?? [];
    const passage: Passage = {
      ...sentence,
      position: positionOf(sentence),
      gist: { words: kept.map(({ words }) => words).join('') },
      isAmongFareRules: FARE_RULES.test(
        scanner.plain.slice(Math.max(0, sentence.start - 60), sentence.end + 60),
      ),
      row: sentence.words + nextCell.replace('\n', '  '),
    };
    return (statements.has(sentence) ? [undoesIt] : OBJECTIONS[kind]).some((objects) =>
      objects(passage, proof),
    );
  });
}
