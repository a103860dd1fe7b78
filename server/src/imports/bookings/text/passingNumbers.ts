import { isRoundTrip } from './agreement';
import type { Clues } from './clues';
import { chooseLegs, type ChosenLeg } from './layouts';
import type { Scanner, Span } from './scanner';
import { says } from './sentences';
import { ANOTHER_VERSION, CHANGE, GOING, OF_A_FLIGHT } from './subjects';
import { CANCELLED, WAITLISTED } from './vocabulary';

// A postcode, a tax, a member's number and a partner's code all look like flight numbers.

function isInPassing(scanner: Scanner, flight: Span): boolean {
  return (
    /[a-z]{2}.*[a-z]{2}/i.test(scanner.before(flight, 60, scanner.rest).replace(OF_A_FLIGHT, '')) &&
    !says({ words: scanner.wordsAround(flight) }, CHANGE, ANOTHER_VERSION, GOING, CANCELLED, WAITLISTED)
  );
}

/** A number in passing, with no times of its own, is no flight if the trip is complete without it. */
export function legsOf(clues: Clues): ChosenLeg[] {
  const { scanner, flights, times, dates, places } = clues;
  const legs = chooseLegs(clues);
  if (legs.every(({ isWhole, doubts }) => isWhole && doubts.length === 0)) return legs;
  const timeless = new Set(legs.flatMap((leg) => (leg.times.length === 0 ? leg.fields.flightNumber : [])));
  const footerStart = scanner.plain.indexOf('\n\n', times.at(-1)?.end) + 1 || Infinity;
  const kept = flights.filter(
    (flight) =>
      !(timeless.has(flight.value.number) || flight.start > footerStart) || !isInPassing(scanner, flight),
  );
  const others = kept.length < flights.length ? chooseLegs({ ...clues, flights: kept }) : [];
  const isSound = others.every(({ flight, isWhole }) => flight && isWhole);
  const isRead = new Set(kept);
  const mayBeALeg = (flight: (typeof flights)[number]): boolean =>
    !isRead.has(flight) &&
    (says({ words: scanner.wordsAround(flight) }, OF_A_FLIGHT, /day\b|then|onward|connect/i) ||
      [dates, places].some((kind) => scanner.isNearAny(flight, kind, 4)));
  const isComplete =
    isRoundTrip(others.map(({ fields }) => fields)) || (others.length > 0 && !flights.some(mayBeALeg));
  return isSound && isComplete ? others : legs;
}
