import { SETTLED, TICKET_NUMBER } from './purchase';
import { anyOf, firstFrom, lastBefore, within, type Scanner, type Span } from './scanner';
import { FORWARDED, isFact, says, sentencesOf, WAITING } from './sentences';

const ONE_PART = anyOf(`return, (?:out|in)bound, onward, legs?, sectors?, segments?, other, second, only, new, ruckflug, retour, vuelta, ritorno`, 'i');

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
    within(sentencesOf(scanner), mail.start, legs[0]?.start ?? 0).findLast((one) => says(one, SETTLED) && isFact(one));
  if (!settled) return () => false;
  const end = settled.start + settled.words.search(SETTLED);
  return (word) =>
    word.start > mail.end ||
    (word.start >= mail.start && word.start < end && !says({ words: scanner.wordsAround(word) }, ONE_PART, WAITING, /[A-Z]{2} ?\d/));
}
