import { distinct, unclear, type Doubt } from '../reading/reading';
import type { Clues } from './clues';
import type { Leg } from './legs';
import { countWithin, firstFrom, indexFrom, lastBefore, within, type Found, type Span } from './scanner';
import type { Travellers } from './travellers';
import { nameWords } from './writtenNames';
import { TRAVELLER } from './vocabulary';
import { findSeats, wayOf } from './writtenSeats';

const NUMBERED_BEFORE = new RegExp(`${TRAVELLER.source} (\\d\\d?)\\W{1,3}$`, 'i');

type Flown = Pick<Leg, 'start' | 'end' | 'fields'>;
type People = Pick<Travellers, 'names' | 'mentions'>;

export interface Seating {
  /** For each leg, by traveller. With nobody named, the key is null. */
  byLeg: Map<string | null, string>[];
  /** Seats that could not be tied to one person on one flight. */
  unplaced: string[];
}

function isOneOrder({ names, mentions }: People): boolean {
  return mentions
    .filter(({ value }, index) => value !== mentions[index - 1]?.value)
    .every(({ value }, index) => value === names[index % names.length]);
}

/** "Seats: 14A, 14B" at a flight follows the travellers, if it has one for each and they are only ever named in one order. */
function ownersByOrder(
  { scanner, times }: Clues,
  seats: Span[],
  { names, mentions }: People,
  legCount: number,
): Map<Span, string | undefined> {
  const lists: Span[][] = [];
  seats.forEach((seat, index) => {
    const last = seats[index - 1];
    if (
      last &&
      /^(?:,? ?| ?[/&+] ?| (?:and|und|et|y|e|en) )$/.test(scanner.plain.slice(last.end, seat.start))
    )
      lists.at(-1)?.push(seat);
    else lists.push([seat]);
  });
  const isAtFlight = ({ start }: Span): boolean =>
    (lastBefore(times, start)?.start ?? -1) > (lastBefore(mentions, start)?.start ?? -1);
  const isOrdered = isOneOrder({ names, mentions });
  const isOneEach =
    legCount > 1 &&
    lists.length === legCount &&
    countWithin(mentions, seats[0]?.start ?? 0, seats.at(-1)?.end ?? 0) === 0;
  const whole = lists.filter(
    (list) => isOrdered && list.length === names.length && (isOneEach || list.every(isAtFlight)),
  );
  return new Map(whole.flatMap((list) => list.map((seat, index) => [seat, names[index]])));
}

function placeSeats(clues: Clues, legs: Flown[], travellers: People, takesUnlabelled: boolean): Seating {
  const [{ scanner, flights }, { names, mentions }] = [clues, travellers];
  const onItsLine = <Item extends Span>(item: Item | undefined, seat: Span): Item | undefined =>
    item && scanner.lineOf(item) === scanner.lineOf(seat) && scanner.distance(item, seat) < 20
      ? item
      : undefined;
  const { seats, unsure } = findSeats(clues, mentions, takesUnlabelled);
  const [first] = seats;
  const leadsItsName =
    !!first &&
    !onItsLine(lastBefore(mentions, first.start), first) &&
    !!onItsLine(firstFrom(mentions, first.end), first);

  const seating: Seating = { byLeg: legs.map(() => new Map()), unplaced: unsure };
  const byOwner = new Map<string | null, Found<string>[]>();
  const wordsByName = names.map(nameWords);
  // "Tomas 15A", or "15A (Tomas)"
  const calledBeside = (seat: Span): string | undefined => {
    const beside = [
      /[A-Z]\w+(?=(?::| in| -)? $)/.exec(scanner.before(seat, 24, scanner.rest)),
      /(?<=^ \()\w+(?=\))/.exec(scanner.after(seat, 24, scanner.rest)),
    ];
    const words = beside.flatMap((match) => nameWords(match?.[0] ?? ''));
    const [name, other] = names.filter((_, index) =>
      words.some((word) => wordsByName[index]?.includes(word)),
    );
    return other ? undefined : name;
  };
  const isOrdered = isOneOrder(travellers);
  // "Passenger 2: 15A"
  const numberedBefore = (seat: Span): string | undefined =>
    isOrdered ? names[Number(NUMBERED_BEFORE.exec(scanner.before(seat, 30))?.[1]) - 1] : undefined;
  const listed = ownersByOrder(clues, seats, travellers, legs.length);
  for (const seat of seats) {
    const mention = leadsItsName ? firstFrom(mentions, seat.end) : lastBefore(mentions, seat.start);
    const isBeside =
      mention &&
      (onItsLine(mention, seat) ||
        indexFrom(clues.times, mention.start) === indexFrom(clues.times, seat.start));
    const owner =
      names.length <= 1
        ? (names[0] ?? null)
        : (calledBeside(seat) ??
          numberedBefore(seat) ??
          listed.get(seat) ??
          (isBeside ? mention.value : undefined));
    if (owner === undefined) seating.unplaced.push(seat.value);
    else if (!byOwner.get(owner)?.push(seat)) byOwner.set(owner, [seat]);
  }

  const legByNumber = new Map(legs.map(({ fields }, index) => [fields.flightNumber, index]));
  // "CX250 62A", or "62A (CX250)".
  const flightOnItsLine = (seat: Span): string => {
    const isTrailed = /^ (?:\(|on )¤+(?:\)|,|$| and )/.test(scanner.after(seat, 20, scanner.rest));
    const trailing = isTrailed && within(flights, seat.end, seat.end + 5)[0];
    return (trailing || onItsLine(lastBefore(flights, seat.start), seat))?.value.number ?? '';
  };
  const isOutAndBack = legs.length === 2 && legs[0]?.fields.from === legs[1]?.fields.to;
  const legOnItsLine = (seat: Span): number | undefined => {
    const lineStart = seat.start - scanner.before(seat, 80).length;
    const all = within(clues.places, lineStart, seat.end + scanner.after(seat, 80).length);
    // Of several routes on a line, each leads its seat.
    const leading = all.filter(({ start }) => start < seat.start);
    const isLed = leading.length === 2 * countWithin(seats, lineStart, seat.end);
    const [from, to] = all.length === 2 ? all : isLed ? leading.slice(-2) : [];
    if (!from || !to) return undefined;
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
        legByNumber.get(flightOnItsLine(seat)) ??
        legOnItsLine(seat) ??
        (isOutAndBack && !isAmongLegs ? wayOf(scanner, seat) : undefined) ??
        (legs.length === 1 ? 0 : own.length === legs.length ? position : isWithLeg ? above : -1);
      const onLeg = seating.byLeg[index];
      if (onLeg && (onLeg.get(owner) ?? seat.value) === seat.value) onLeg.set(owner, seat.value);
      else seating.unplaced.push(seat.value);
    });
  }
  return { ...seating, unplaced: distinct(seating.unplaced).slice(0, 20) };
}

/** What has no label is a seat if that gives everyone just one on every flight. */
export function seatingOf(clues: Clues, legs: Flown[], travellers: People): Seating {
  const labelled = placeSeats(clues, legs, travellers, false);
  if (labelled.unplaced.length === 0) return labelled;
  const all = placeSeats(clues, legs, travellers, true);
  const isFull = all.byLeg.every((seats) => new Set(seats.values()).size === travellers.names.length);
  return isFull && all.unplaced.length === 0 ? all : labelled;
}

export function unplacedSeats(seats: string[]): Doubt[] {
  const message = `It does not say for whom, or on which flight, it gives ${seats.join(', ')}.`;
  return seats.length > 0 ? [unclear('seat', message, seats)] : [];
}
