import { airlineCalled, CODES_BY_NAME, flightNumberOf, isCommonAirline } from './airlines';
import { MONTH } from './dates';
import { countWithin, inOrder, type Found, type Scanner, type Span } from './scanner';
import { FLIGHT_WORD, OPERATED_BY_BEFORE } from './vocabulary';

export interface WrittenFlight {
  number: string;
  codeshare: string | null;
}

const CANDIDATE =
  /(?<![\w-])([A-Z]{2,3}|[A-Z]\d|\d[A-Z])(?: {1,2}|-|(?<=[A-Za-z] \(\w\w)\) )?(\d{1,4})(?!\w|[.,:-]\d| \d{3} \d{3}\b| ?(?:kg|KG|%)|(?<=\D\d) (?:[x×]|PC|pieces?|bags?)(?!\w))/g;
const NAME_AND_NUMBER = new RegExp(
  `(?<!© ?|copyright )\\b(${[...CODES_BY_NAME.keys()].join('|')})(?: international| royal dutch| german| polish)?(?: air ?(?:lines|ways))?(?: inc\\.?)?(?:[ ,-]{1,3}|\\n(?=flight \\d\\d))(?:(?:flight|flt)(?: number| no)?[ .:#]{1,3})?(\\d{1,4})(?![\\w-]|[.,:]\\d| \\d{3}| ${MONTH}|(?: [a-z.]{1,20}){1,3} (?:drive|street|road|avenue|blvd)\\b)`,
  'gi',
);
const AIRLINE_NAME = new RegExp(
  `\\b(${[...CODES_BY_NAME.keys()].join('|')})( air ?(?:lines|ways))?\\b`,
  'gi',
);
const NUMBER_ALONE = new RegExp(
  `\\b(?:${FLIGHT_WORD})(?:\\s?(?:#|number|no\\.?):?\\s{0,2}|[: ]{1,3}(?=\\d{3}))(\\d{2,4})(?![\\w-]|[.,:/]\\d| ${MONTH})`,
  'gi',
);
const LABEL_BEFORE = new RegExp(
  `\\b(?:hin|ruck|heen|terug)?(?:${FLIGHT_WORD})(?: (?:number|no|nr|n|aller|retour|d[ei] (?:ida|vuelta|regreso|andata|ritorno)))?[\\s.:#°]{1,4}$`,
  'i',
);
const NO_FLIGHT_BEFORE =
  /\b(?:gate|seat|row|room|airbus|boeing|aircraft|regulation|verordnung|vat|box|iban|flyer|member|skywards|silver|gold|blue|porte|puerta)[ :(]{1,2}$/i;
const AIRCRAFT_OR_LAW = /^(?:A3[0-8]\d|AT ?7[256]|AT ?42|E[CU] ?261|UK ?261)$/;
/** "FR 2 JUL" is a Friday. */
const REST_OF_A_DATE = new RegExp(`^\\.? ?${MONTH}(?!\\.? \\d\\d?(?:,| 20\\d\\d))`, 'i');
const MONTH_BEFORE = new RegExp(`\\bde ${MONTH}\\.? $`, 'i');
const REST_OF_A_POSTCODE = /^ \d[A-Z]{2}\b/;
const MAX_STEPS_TO_CODESHARE = 90;

function numberAt(
  scanner: Scanner,
  [written, airline = '', digits = '']: RegExpExecArray,
  span: Span,
): string | null {
  const before = scanner.plain.slice(Math.max(0, span.start - 24), span.start);
  const after = scanner.after(span, 24);
  if (digits.length <= 2 && /^(?:FR|SA|SU|TU|AM) /.test(written) && REST_OF_A_DATE.test(after)) return null;
  if (/^DE 20\d\d$/.test(written) && MONTH_BEFORE.test(before)) return null;
  if (LABEL_BEFORE.test(before) && (isCommonAirline(airline) || !REST_OF_A_DATE.test(after))) {
    return /^(?:NO|NR) /.test(written) ? null : flightNumberOf(airline, digits);
  }
  const isOther =
    AIRCRAFT_OR_LAW.test(written) || NO_FLIGHT_BEFORE.test(before) || REST_OF_A_POSTCODE.test(after);
  // "UP TO 23", in a text that is all capitals.
  const isWord =
    /^(?:TO|AT|OR|BY|NO|AS|AM|DE|LA|EN|OK|UK) /.test(written) &&
    /\b[A-Z]{2,} $/.test(before) &&
    digits.length < 4;
  return isCommonAirline(airline) && !isOther && !isWord ? flightNumberOf(airline, digits) : null;
}

/** "Flight # 1847", in a text that names just one airline. "American" alone may be a credit card. */
function takeNumbersAlone(scanner: Scanner): Found<string>[] {
  const named = scanner.find(AIRLINE_NAME, ([, name = '', suffix]) =>
    suffix || /air|aereas|jet/i.test(name) ? airlineCalled(name) : null,
  );
  const [airline, another] = new Set(named.map(({ value }) => value));
  if (!airline || another) return [];
  return scanner.take(NUMBER_ALONE, ([, digits = '']) => flightNumberOf(airline, digits));
}

/** What leads up to it on its line, or on the line above if only a bracket was wrapped. */
function leadOf(scanner: Scanner, { start }: Span): string {
  return (
    scanner.plain
      .slice(Math.max(0, start - 70), start)
      .replace(/\n\($/, ' (')
      .split('\n')
      .at(-1) ?? ''
  );
}

/** A charter's code, in a text that has no other: "ZT4471" in a row with two times. */
function takeRareCodes(scanner: Scanner, clocks: Span[]): Found<string>[] {
  return scanner.take(
    /(?<![\w-])([A-Z][A-Z\d]|\d[A-Z]) ?(\d{3,4})(?![\w.,:-])/g,
    ([, airline = '', digits = ''], span) => {
      const [before, after] = [scanner.before(span), scanner.after(span)];
      const isInRow =
        countWithin(clocks, span.end, span.end + after.length) >= 2 && !NO_FLIGHT_BEFORE.test(before);
      return isInRow ? flightNumberOf(airline, digits) : null;
    },
  );
}

export function takeFlightNumbers(scanner: Scanner, clocks: Span[]): Found<WrittenFlight>[] {
  const flights: Found<WrittenFlight>[] = [];
  const byCode = scanner.take(CANDIDATE, (match, span) => numberAt(scanner, match, span));
  // A text that has codes, other than an operator's, uses them throughout, and there "Emirates 2027" is a copyright line.
  const usesCodes = byCode.some((found) => !OPERATED_BY_BEFORE.test(leadOf(scanner, found)));
  const byName = scanner.take(NAME_AND_NUMBER, ([, name = '', digits = '']) =>
    usesCodes ? null : flightNumberOf(airlineCalled(name) ?? '', digits),
  );
  const whole = inOrder(byCode, byName);
  if (whole.length === 0) whole.push(...takeNumbersAlone(scanner));
  for (const found of whole.length > 0 ? whole : takeRareCodes(scanner, clocks)) {
    const last = flights.at(-1);
    const isCodeshare =
      last &&
      last.value.number.slice(0, 2) !== found.value.slice(0, 2) &&
      scanner.distance(last, found) < MAX_STEPS_TO_CODESHARE &&
      (scanner.plain.slice(last.end, found.start) === ' (' ||
        OPERATED_BY_BEFORE.test(leadOf(scanner, found)));
    if (isCodeshare) last.value.codeshare = found.value;
    else flights.push({ ...found, value: { number: found.value, codeshare: null } });
  }
  return flights;
}
