import { BOUGHT, PAID, SETTLED, TICKET_NUMBER, TICKET_TITLE } from './purchase';
import { anyOf, firstFrom, lastBefore, within, plainLetters, Scanner, type Span } from './scanner';
import { FORWARDED, isFact, says, sentencesOf, WAITING } from './sentences';
import { CANCELLED, CONFIRMED } from './vocabulary';

export const OLD_SUBJECT = /^(?:\w{5,9} ?: )?(?:re|fwd?|aw|wg|tr|rv) ?:/i;
const IS_A_REPLY = /^\w{5,9} ?: (?:re|aw) ?:|\b(?:wrote|schrieb|a ecrit|escribio|ha scritto|schreef)\b/im;
const ONE_PART = anyOf(
  `return, (?:out|in)bound, onward, legs?, sectors?, segments?, other, second, only, new, ruckflug, retour, vuelta, ritorno`,
  'i',
);

/** The mail that gives the flights. A forwarder's note stands above it, and what it answers beneath. */
export function ownMail(scanner: Scanner, legs: Span[]): Span {
  const quotes = scanner.find(FORWARDED, () => true, scanner.plain);
  return {
    start: lastBefore(quotes, legs[0]?.start ?? 0)?.start ?? 0,
    end: firstFrom(quotes, legs.at(-1)?.end ?? 0)?.start ?? Infinity,
  };
}

/** In "The waitlist cleared, and the tickets are issued", the waitlist is past. Ticket numbers have to bear that out. */
export function pastOf(scanner: Scanner, legs: Span[]): (word: Span) => boolean {
  const mail = ownMail(scanner, legs);
  const settled =
    TICKET_NUMBER.test(scanner.plain) &&
    within(sentencesOf(scanner), mail.start, legs[0]?.start ?? 0).findLast(
      (one) => says(one, SETTLED) && isFact(one),
    );
  if (!settled) return () => false;
  return (word) =>
    word.start > mail.end ||
    (word.start >= mail.start &&
      word.start < settled.end &&
      !says({ words: scanner.wordsAround(word) }, ONE_PART, WAITING, /\b[A-Z][A-Z\d] ?\d{1,4}\b/));
}

/** A reply that says the flights are bought, less the offers and requests that it quotes. */
export function withoutWhatItAnswers(text: string): string {
  if (!IS_A_REPLY.test(plainLetters(text))) return text;
  const scanner = new Scanner(text);
  const sentences = sentencesOf(scanner).filter((one) => !says(one, OLD_SUBJECT));
  const bought = sentences.find((one) => says(one, BOUGHT) && isFact(one));
  const end = bought ? ownMail(scanner, [bought]).end : Infinity;
  const quoted = within(sentences, end, Infinity);
  const holdsABooking = quoted.some(
    (one) =>
      says(one, TICKET_NUMBER, CANCELLED) ||
      (says(one, BOUGHT, TICKET_TITLE, PAID, CONFIRMED) && isFact(one)),
  );
  return IS_A_REPLY.test(scanner.plain.slice(0, end + 200)) && !holdsABooking ? text.slice(0, end) : text;
}
