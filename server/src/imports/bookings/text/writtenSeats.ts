import { isCommonAirline } from './airlines';
import type { Clues } from './clues';
import { countWithin, lastBefore, type Found, type Scanner, type Span } from './scanner';
import { BAGGAGE, OPERATED_BY_BEFORE, SEAT, WAY_HOME, WAY_OUT } from './vocabulary';

const LIKE_A_SEAT =
  /(?<![\w.]|\d[:-])(\d{1,3})(?:[ -](?=[A-L])|(?<=[Rr]ow \d\d?),? [Ss]eat )?([A-HJ-La-f])(?![\w-]|:\d)/g;
const MAX_STEPS_FROM_LABEL = 30;
const NO_SEAT_BEFORE =
  /\b(?:(?:old|previous|original) seat|(?:changed|moved) from(?: seat)?|was|unit|suite|hall|desks?)\W{1,3}$/i;
const HOURS_AFTER = /^ (?:before|prior|ahead|vor|avant|antes|prima|emergency|service|hotline|support)\b/i;
const ENDS_A_CELL = /^(?:$| [ ·|]| [A-Z][a-z]{2,12}:)/;
const LIKE_A_TERMINAL = /^[1-3][A-G]$/;
/** A terminal, an aircraft or a number of hours. */
const LIKE_ANOTHER_CODE = /^(?:[1-3][A-G]|32[AB]|7\d[A-L]|\d{3}.|(?:24|48)H)$/;
const LIKE_KILOS = /^(?:[1-5][05]|23|32)K$/;

/** "012C" gives "12C". Null for "GATE", "INF" and the like. */
export function seatOf(written: string | null | undefined): string | null {
  return (
    /^0*([1-9]\d{0,2}[A-L])$/.exec(written?.slice(0, 10).replace(/\s/g, '').toUpperCase() ?? '')?.[1] ?? null
  );
}

/** "30K" is also how tickets write 30 kg. Under headings for both it is `unsure`, as is one that is only near a name or a flight. */
export function findSeats(
  { scanner, places, flights }: Clues,
  names: Span[],
  takesUnlabelled: boolean,
): { seats: Found<string>[]; unsure: string[] } {
  const [labels, ofBags] = [scanner.find(SEAT, () => true), scanner.find(BAGGAGE, () => true)];
  const hasTerminalColumn = /\bterm(?:inal|\.)?(?: {2}| \||$)/im.test(scanner.rest);
  const unsure: string[] = [];
  const endsAFlightsRow = (seat: Span): boolean =>
    !scanner.after(seat) && countWithin(flights, seat.start - scanner.before(seat).length, seat.start) > 0;
  let last: Span | undefined;
  const rows = new Set<number>();
  const seats = scanner.find(LIKE_A_SEAT, ([written, row, letter = ''], span) => {
    const seat = row + letter.toUpperCase();
    const label = lastBefore(labels, span.start);
    if (
      seat !== written &&
      !/seat/i.test(written) &&
      ![label, last].some((lead) => lead && scanner.distance(lead, span) <= 1)
    )
      return null;
    const isAirline = isCommonAirline(seat) && OPERATED_BY_BEFORE.test(scanner.before(span, 70));
    if (isAirline && !(label && scanner.distance(label, span) <= 1)) return null;
    const name = lastBefore(names, span.start);
    const isLed =
      [label, last].some((lead) => lead && scanner.distance(lead, span) <= MAX_STEPS_FROM_LABEL) ||
      (!!last && endsAFlightsRow(last) && endsAFlightsRow(span));
    const isInRowOfName =
      !!name && scanner.lineOf(name) === scanner.lineOf(span) && scanner.distance(name, span) <= 12;
    const isCellAfterName =
      !!name &&
      scanner.distance(name, span) <= 3 &&
      !/\w/.test(scanner.plain.slice(name.end, span.start)) &&
      ENDS_A_CELL.test(scanner.after(span, 3)) &&
      ![LIKE_KILOS, LIKE_A_TERMINAL].some((other) => other.test(seat));
    if (!isLed && !isCellAfterName) {
      const isByName =
        !!name &&
        (isInRowOfName || scanner.distance(name, span) <= 6) &&
        !/[a-z] $/.test(scanner.before(span, 2, scanner.rest));
      const isByFlight =
        scanner.isNearAny(span, flights, MAX_STEPS_FROM_LABEL) && !LIKE_ANOTHER_CODE.test(seat);
      if (!(isByName || isByFlight) || LIKE_KILOS.test(seat)) return null;
      if (!takesUnlabelled) {
        unsure.push(seat);
        return null;
      }
    }
    if (NO_SEAT_BEFORE.test(scanner.before(span, 30))) return null;
    if (seat.endsWith('H') && HOURS_AFTER.test(scanner.after(span, 12))) return null;
    const place = LIKE_A_TERMINAL.test(seat) && lastBefore(places, span.start);
    if (place && hasTerminalColumn && scanner.distance(place, span) <= 1) return null;
    const isInSeatedRow = takesUnlabelled && rows.has(parseInt(seat));
    const bag = LIKE_KILOS.test(seat) && !isInSeatedRow && lastBefore(ofBags, span.start);
    const isLabelSpent = !!label && !!last && last.start > label.start && scanner.distance(label, last) <= 1;
    if (
      bag &&
      isLabelSpent &&
      scanner.lineOf(label) < scanner.lineOf(span) &&
      /^ {1,2}[A-Z]{2}$/.test(scanner.after(span))
    )
      return null;
    if (bag && scanner.distance(bag, span) <= MAX_STEPS_FROM_LABEL) {
      const nearer = label && label.start > bag.start ? label : bag;
      const isItsLabel = scanner.distance(nearer, span) <= 3;
      if (!isItsLabel) unsure.push(seat);
      if (!isItsLabel || nearer === bag) return null;
    }
    last = span;
    rows.add(parseInt(seat));
    return seatOf(seat);
  });
  return { seats, unsure };
}

/** 0 for "Seat 31C going out" or "31C / none", and 1 for the way home. */
export function wayOf(scanner: Scanner, seat: Span): number | undefined {
  const [before, after] = [scanner.before(seat, 40), scanner.after(seat, 30)];
  if (/^ ?\/ ?(?:not|none|n\/a|-)/i.test(after)) return 0;
  if (/(?:ed|none|n\/a|-) ?\/ ?$/i.test(before)) return 1;
  const above = scanner.before({ ...seat, start: Math.max(0, seat.start - before.length - 1) }, 24);
  const hints = [
    `${before.split(/[.,;|]|\d[A-L]/).at(-1)} ${/^[ (a-z]{0,20}(?=$|[.,;)])/i.exec(after)?.[0]}`,
    /^\w+:?$/.test(above) ? above : '',
  ];
  const hint = hints.find((words) => WAY_OUT.test(words) || WAY_HOME.test(words)) ?? '';
  return WAY_OUT.test(hint) === WAY_HOME.test(hint) ? undefined : Number(WAY_HOME.test(hint));
}
