import { distinct } from '../reading/reading';
import type { Clue, Clues, Ends } from './clues';
import { isSamePlace, type Place } from './gazetteer';
import { countWithin, covering, firstFrom, indexFrom, lastBefore, type Span } from './scanner';

export type Side = 'after' | 'around' | 'before';

const MAX_STEPS_TO_PLACE = 30;
/** How many neighbours are looked at, which keeps the work for each flight the same in any text. */
const NEIGHBOURS = 6;

/** A `route`, such as "MXP - AUH", heads the flight, whatever names stand between. */
export function placesOf(
  { scanner, places, times }: Clues,
  anchor: Span,
  core: Span,
  side: Side | 'route',
): Ends<Place> {
  const at = indexFrom(places, anchor.start) - Number(side !== 'after');
  if (side === 'route') {
    const above = places.slice(Math.max(0, at - NEIGHBOURS), at + 1);
    const index = above.findLastIndex(
      ({ role }, each) => role === 'departure' && above[each + 1]?.role === 'arrival',
    );
    const [from, to] = [above[index], above[index + 1]];
    return from &&
      to &&
      countWithin(times, from.end, anchor.start) === 0 &&
      scanner.distance(to, core) <= MAX_STEPS_TO_PLACE
      ? [from, to]
      : [];
  }
  const one = places[at];
  if (!one || scanner.distance(one, core) > MAX_STEPS_TO_PLACE) return [];
  const onward =
    side === 'before'
      ? places.slice(Math.max(0, at - NEIGHBOURS), at).reverse()
      : places.slice(at + 1, at + NEIGHBOURS);
  const other = onward.find((place) => !isSamePlace(one.value, place.value));
  if (!other || scanner.distance(other, covering(core, one)) > MAX_STEPS_TO_PLACE) {
    return one.role === 'arrival' ? [undefined, one] : one.role ? [one] : [];
  }
  const [first, second] = side === 'before' ? [other, one] : [one, other];
  const isTurned =
    first.role === 'arrival' &&
    countWithin(times, first.end, second.start) === 0 &&
    (second.role
      ? second.role === 'departure' && scanner.distance(first, second) < 6
      : places.length === 2 && times.length === 0);
  return isTurned ? [second, first] : [first, second];
}

/** "London" means Heathrow when that is the one London airport named with this flight. */
export function airportsOf(
  { places, times, flights, scanner }: Clues,
  place: Clue<Place> | undefined,
  leg: Span,
): string[] {
  if (!place) return [];
  const others = [times, flights].flatMap((kind: Span[]) => [
    lastBefore(kind, leg.start),
    firstFrom(kind, leg.end),
  ]);
  const at = indexFrom(places, place.start);
  const closer = places.slice(Math.max(0, at - NEIGHBOURS), at + NEIGHBOURS).filter((near) => {
    const steps = scanner.distance(near, leg);
    const isWithIt =
      scanner.distance(near, place) <= 4 ||
      (steps < 12 && others.every((other) => !other || scanner.distance(near, other) >= Math.min(steps, 5)));
    return isWithIt && near.value.precision > place.value.precision && isSamePlace(near.value, place.value);
  });
  return closer.length > 0 ? distinct(closer.flatMap(({ value }) => value.codes)) : place.value.codes;
}

/** In "Prague  Amsterdam  09:05", a flight does not leave from Amsterdam. */
export function startsMidRoute({ scanner, places, times }: Clues, [from]: Ends<Place>): boolean {
  const before = from && !from.role && lastBefore(places, from.start);
  return (
    !!before &&
    !isSamePlace(before.value, from.value) &&
    scanner.lineOf(before) === scanner.lineOf(from) &&
    scanner.distance(before, from) <= 3 &&
    countWithin(times, before.end, from.start) === 0
  );
}
