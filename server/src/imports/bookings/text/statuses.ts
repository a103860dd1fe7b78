import type { Status } from '../reading/reading';
import type { Clues } from './clues';
import { pastOf } from './history';
import type { ChosenLeg } from './layouts';
import { firstFrom, indexFrom, inOrder, lastBefore, type Found, type Scanner, type Span } from './scanner';
import { BOUGHT, TICKET_NUMBER } from './purchase';
import { OF_A_FLIGHT, OWN_BOOKING, ROUTINE } from './subjects';
import { CANCELLED, CONDITION, CONFIRMED, CURRENT, EXTRA_BEFORE, REQUESTED, WAITLISTED } from './vocabulary';

const WHOLE_BOOKING =
  /\b(?:booking|reservation|trip|cancell?ation|quot|buchung|stornierung|reserva|prenotazione|boeking|option)/i;

const DENIED_BEFORE = /\b(?:not|never|nicht|niet|non|pas)(?: be)? $/i;
/** "Vegetarian meal (AUSTIN) - on request, not yet confirmed" */
const ROW_OF_AN_EXTRA =
  /^\W{0,3}(?:(?!flight)\w{1,12} ){0,2}(?<!and )(?:meals?|upgrades?|lounge|bags?|baggage|equipment|assistance)(?: requests?)?(?: \(.{1,30}\))? ?[:-][^.|]{0,20}$/i;

const OF_THIS_BOOKING =
  /\b(?:been|was|were|we|i|now|above|this|these|status|wurden?|wir|ete|sido|stat[oaie])\b|\b(?:your|ihre?|votre|[st]u|tu[oa]) \w+ (?:is|are|ist|est|esta|e)\b/i;

/** "Unused segments are automatically cancelled". Above the flights, it must also say what may happen. */
function isGeneralRule(sentence: string, isInFooter: boolean): boolean {
  const isGeneral = sentence.split(/\s+/).length > 4 && !OF_THIS_BOOKING.test(sentence);
  return isGeneral && (isInFooter || (CONDITION.test(sentence) && !OWN_BOOKING.test(sentence)));
}

/** "Not booked: insurance, seats" */
function listsExtras(scanner: Scanner, word: Found<Status>): boolean {
  const list = scanner.after(word);
  return word.value === 'requested' && /^:\D+$/.test(list) && ROUTINE.test(list) && !OF_A_FLIGHT.test(list);
}

/** What the text states, leaving out what its small print supposes. */
function statedStatuses(scanner: Scanner, legs: Span[]): Found<Status>[] {
  const isPast = pastOf(scanner, legs);
  const stated = (pattern: RegExp, status: Status): Found<Status>[] =>
    scanner.take(pattern, (_, span) => {
      const lead = scanner.rest.slice(scanner.sentenceAround(span).start, span.start);
      if ((status === 'requested' || status === 'waitlisted') && isPast(span)) return null;
      if (status !== 'confirmed' && scanner.plain[span.end] === '?') return null;
      if (status === 'cancelled' && DENIED_BEFORE.test(lead)) return null;
      return CONDITION.test(lead) || EXTRA_BEFORE.test(lead) || ROW_OF_AN_EXTRA.test(lead) ? null : status;
    });
  return inOrder(
    stated(REQUESTED, 'requested'),
    stated(CANCELLED, 'cancelled'),
    stated(WAITLISTED, 'waitlisted'),
    stated(CONFIRMED, 'confirmed'),
  );
}

/** For each leg. A word such as "cancelled" that cannot be tied to one leg leaves those around it unknown. */
export function statusesOf({ scanner, flights }: Clues, legs: ChosenLeg[]): Status[] {
  const statuses = legs.map(({ isFormer }): Status => (isFormer ? 'cancelled' : 'confirmed'));
  const stated = statedStatuses(scanner, legs);
  const replacements = scanner.find(CURRENT, () => true);
  const legByNumber = new Map(
    legs.map(({ fields }, index) => [fields.flightNumber, index] as const).reverse(),
  );
  const staysBetween = (shift: number): boolean =>
    stated.every(
      ({ start }, index) =>
        start > (legs[index + shift - 1]?.start ?? -1) && start < (legs[index + shift]?.start ?? Infinity),
    );
  const isOneEach = stated.length === legs.length && (staysBetween(0) || staysBetween(1));

  // Leaving a flight out unasked is a guess too.
  const hasTicket = TICKET_NUMBER.test(scanner.plain);
  const isDisputed = ({ value }: Found<Status>): boolean => value === 'requested' && hasTicket;
  const loose: Found<Status>[] = [];
  stated.forEach((word, position) => {
    if (word.value === 'confirmed') return;
    const sentence = scanner.sentenceAround(word);
    const flight = [lastBefore(flights, word.start), firstFrom(flights, word.end)].find(
      (near) => near && near.start >= sentence.start && near.end <= sentence.end,
    );
    const above = indexFrom(legs, word.start) - 1;
    const aboveLeg = legs[above];
    const isInside = !!aboveLeg && (word.start < aboveLeg.end || scanner.distance(aboveLeg, word) <= 2);
    const index = flight
      ? legByNumber.get(flight.value.number)
      : isInside
        ? above
        : isOneEach && replacements.length === 0
          ? position
          : undefined;
    const mayBeOfAnExtra =
      !flight &&
      ROUTINE.test(
        scanner
          .before(word, 40)
          .split(/ {2}|[.|·] /)
          .at(-1) ?? '',
      );
    if (index !== undefined) statuses[index] = mayBeOfAnExtra || isDisputed(word) ? 'unknown' : word.value;
    else if (
      !listsExtras(scanner, word) &&
      !isGeneralRule(scanner.wordsAround(word), above >= legs.length - 1)
    )
      loose.push(word);
  });

  const explained = new Set(statuses);
  for (const word of new Map(loose.reverse().map((found) => [found.value, found])).values()) {
    if (explained.has(word.value) && word.value !== 'requested') continue;
    const isOfAll =
      replacements.length === 0 &&
      WHOLE_BOOKING.test(scanner.written(scanner.sentenceAround(word))) &&
      word.start < (legs[0]?.start ?? 0) &&
      !isDisputed(word) &&
      !BOUGHT.test(scanner.plain.slice(word.end, legs[0]?.start));
    statuses.forEach((status, index) => {
      if (status === 'confirmed') statuses[index] = isOfAll ? word.value : 'unknown';
    });
  }
  return statuses;
}
