import { distinct } from '../reading/reading';
import { isCommonAirline } from './airlines';
import type { Clues } from './clues';
import type { Leg } from './legs';
import { countWithin, firstFrom, indexFrom, lastBefore, within, type Found, type Span } from './scanner';
import type { Travellers } from './travellers';
import { BAGGAGE, OPERATED_BY_BEFORE, SEAT } from './vocabulary';

const MAX_STEPS_FROM_LABEL = 30;
const FORMER_SEAT_BEFORE =
  /\b(?:(?:old|previous|original) seat|(?:changed|moved) from(?: seat)?|was)\W{1,3}$/i;
const HOURS_AFTER = /^ (?:before|prior|ahead|vor|avant|antes|prima)\b/i;
const ENDS_A_CELL = /^(?:$| [ ·|])/;
const LIKE_A_TERMINAL = /^[1-3][A-G]$/;
const LIKE_KILOS = /^(?:[1-5][05]|23|32)K$/;

export interface Seating {
  /** For each leg, by traveller. With nobody named, the key is null. */
  byLeg: Map<string | null, string>[];
  /** Seats that could not be tied to one person on one flight. */
  unplaced: string[];
}

/** "012C" gives "12C". Null for "GATE", "INF" and the like. */
export function seatOf(written: string | null | undefined): string | null {
  return (
    /^0*([1-9]\d{0,2}[A-L])$/.exec(written?.slice(0, 10).replace(/\s/g, '').toUpperCase() ?? '')?.[1] ?? null
  );
}

/** "30K" is also how tickets write 30 kg. Under headings for both it is `unsure`, as is one that is only near a name. */
function findSeats({ scanner, places }: Clues, names: Span[]): { seats: Found<string>[]; unsure: string[] } {
  const [labels, ofBags] = [scanner.find(SEAT, () => true), scanner.find(BAGGAGE, () => true)];
  const hasTerminalColumn = /\bterm(?:inal|\.)?(?: {2}| \||$)/im.test(scanner.rest);
  const unsure: string[] = [];
  let last: Span | undefined;
  const seats = scanner.find(/(?<![\w.]|\d[:-])\d{1,3}[A-HJ-L](?![\w-])/g, ([seat], span) => {
    const label = lastBefore(labels, span.start);
    const isAirline = isCommonAirline(seat) && OPERATED_BY_BEFORE.test(scanner.before(span, 70));
    if (isAirline && !(label && scanner.distance(label, span) <= 1)) return null;
    const name = lastBefore(names, span.start);
    const isLed = [label, last].some((lead) => lead && scanner.distance(lead, span) <= MAX_STEPS_FROM_LABEL);
    const isCellAfterName =
      !!name &&
      scanner.distance(name, span) <= 3 &&
      !/\w/.test(scanner.plain.slice(name.end, span.start)) &&
      ENDS_A_CELL.test(scanner.after(span, 3)) &&
      ![LIKE_KILOS, LIKE_A_TERMINAL].some((other) => other.test(seat));
    if (!isLed && !isCellAfterName) {
      if (
        name &&
        scanner.distance(name, span) <= 6 &&
        !LIKE_KILOS.test(seat) &&
        !/[a-z] $/.test(scanner.before(span, 2, scanner.rest))
      )
        unsure.push(seat);
      return null;
    }
    if (FORMER_SEAT_BEFORE.test(scanner.before(span, 30))) return null;
    if (seat.endsWith('H') && HOURS_AFTER.test(scanner.after(span, 12))) return null;
    const place = LIKE_A_TERMINAL.test(seat) && lastBefore(places, span.start);
    if (place && hasTerminalColumn && scanner.distance(place, span) <= 1) return null;
    const bag = LIKE_KILOS.test(seat) && lastBefore(ofBags, span.start);
    if (bag && scanner.distance(bag, span) <= MAX_STEPS_FROM_LABEL) {
      const nearer = label && label.start > bag.start ? label : bag;
      const isItsLabel = scanner.distance(nearer, span) <= 3;
      if (!isItsLabel) unsure.push(seat);
      if (!isItsLabel || nearer === bag) return null;
    }
    last = span;
    return seatOf(seat);
  });
  return { seats, unsure };
}

export function seatingOf(clues: Clues, legs: Leg[], { names, mentions }: Travellers): Seating {
  const { scanner, flights } = clues;
  const onItsLine = <Item extends Span>(item: Item | undefined, seat: Span): Item | undefined =>
    item && scanner.lineOf(item) === scanner.lineOf(seat) && scanner.distance(item, seat) < 20
      ? item
      : undefined;
  const { seats, unsure } = findSeats(clues, mentions);
  const [first] = seats;
  const leadsItsName =
    !!first &&
    !onItsLine(lastBefore(mentions, first.start), first) &&
    !!onItsLine(firstFrom(mentions, first.end), first);

  const seating: Seating = { byLeg: legs.map(() => new Map()), unplaced: unsure };
  const byOwner = new Map<string | null, Found<string>[]>();
  for (const seat of seats) {
    const mention = leadsItsName ? firstFrom(mentions, seat.end) : lastBefore(mentions, seat.start);
    const isBeside =
      mention &&
      (onItsLine(mention, seat) ||
        indexFrom(clues.times, mention.start) === indexFrom(clues.times, seat.start));
    const owner = names.length <= 1 ? (names[0] ?? null) : isBeside ? mention.value : undefined;
    if (owner === undefined) seating.unplaced.push(seat.value);
    else if (!byOwner.get(owner)?.push(seat)) byOwner.set(owner, [seat]);
  }

  const legByNumber = new Map(legs.map(({ fields }, index) => [fields.flightNumber, index]));
  const legOnItsLine = (seat: Span): number | undefined => {
    const [from, to, ...more] = within(
      clues.places,
      seat.start - scanner.before(seat, 80).length,
      seat.end + scanner.after(seat, 80).length,
    );
    if (!from || !to || more.length > 0) return undefined;
    const index = legs.findIndex(
      ({ fields }) =>
        from.value.codes.includes(fields.from ?? '') && to.value.codes.includes(fields.to ?? ''),
    );
    return index < 0 ? undefined : index;
  };
  for (const [owner, own] of byOwner) {
    const isAmongLegs = own.some(
      ({ start }) => start > (legs[0]?.start ?? 0) && start < (legs.at(-1)?.start ?? 0),
    );
    own.forEach((seat, position) => {
      const above = indexFrom(legs, seat.start) - 1;
      const aboveLeg = legs[above];
      // The last flight's details run on as far as those of the one before it.
      const previous = legs[above - 1];
      const isInDetails =
        !!previous &&
        !!aboveLeg &&
        countWithin(mentions, aboveLeg.end, seat.start) === 0 &&
        scanner.distance(aboveLeg, seat) < scanner.distance(previous, aboveLeg) + 4;
      const isClose = !!aboveLeg && scanner.distance(aboveLeg, seat) <= 4;
      const isWithLeg = isAmongLegs || (names.length <= 1 && (isClose || isInDetails));
      const index =
        legByNumber.get(onItsLine(lastBefore(flights, seat.start), seat)?.value.number ?? '') ??
        legOnItsLine(seat) ??
        (legs.length === 1 ? 0 : own.length === legs.length ? position : isWithLeg ? above : -1);
      const onLeg = seating.byLeg[index];
      if (onLeg && (onLeg.get(owner) ?? seat.value) === seat.value) onLeg.set(owner, seat.value);
      else seating.unplaced.push(seat.value);
    });
  }
  return { ...seating, unplaced: distinct(seating.unplaced).slice(0, 20) };
}
