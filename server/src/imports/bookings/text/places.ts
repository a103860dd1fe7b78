import { findAirport } from '../../../flightData/airports';
import {
  bothOf,
  isSamePlace,
  placeCalled,
  Precision,
  REGULAR_AIRPORTS,
  wordsIn,
  type Place,
} from './gazetteer';
import { countWithin, inOrder, TAKEN, type Found, type Scanner, type Span } from './scanner';

const PHRASE = /\b[A-Z][A-Za-z]{0,30}(?:[ '(,./-]{1,3}[A-Za-z]{1,30}){0,5}\b/g;
const AIRLINE_NAME =
  /\b(?:(?:Hong Kong|[A-Z][A-Za-z]{2,20}) Air(?:lines|ways)|[A-Z]{3,20} AIR(?:LINES|WAYS)|Air (?:Malta|Mauritius|Macau))\b/g;
const TOWN = /\b[A-Z][a-z]{1,20}(?: [A-Z][a-z]{1,20})?\b/g;
const ZONE = /^(?:UTC|GMT|[A-Z]{1,2}[SDE]T|LT)$/;
const OF_A_CLOCK = /^ (?:time|zeit)\b/i;
/** Codes of small airports that nearly always mean something else. */
const ABBREVIATIONS = new Set(
  'ADT CHD INF PNR VAT TAX EUR USD GBP CHF AUD CAD AED GMT UTC CET BST EST EDT PST PDT CST CDT USA UAE ECO PDF APP REF ARR DEP MRS SAS KLM TAP ITA ANA LOT TUI AIR THE AND VIA ETA ETD STA STD NEW OLD NON SEQ PAX BAG'.split(
    ' ',
  ),
);

/** "Paris, FRA" is not Frankfurt, nor is "FRANCE" a flight from there to Nice. */
const COUNTRIES = new Set(['FRANCE', 'FRA', 'AUS', 'CAN', 'IND', 'MEX', 'PER']);

function namedPlaces(scanner: Scanner): Found<Place>[] {
  return scanner.take(PHRASE, ([phrase], span) => {
    const words = [...phrase.toLowerCase().matchAll(/[a-z]+/g)];
    for (let last; (last = words.at(-1)); words.pop()) {
      const place = placeCalled(words.map(([word]) => word).join(' '));
      if (!place) continue;
      span.end = span.start + last.index + last[0].length;
      return OF_A_CLOCK.test(scanner.after(span, 6)) ? null : place;
    }
    return null;
  });
}

/** A small airport's town is a place only as the other end of a row or a route: "Stansted to Limoges". */
function townsInRoutes(scanner: Scanner, known: Span[]): Found<Place>[] {
  const [starts, ends] = [new Set(known.map(({ start }) => start)), new Set(known.map(({ end }) => end))];
  return scanner.take(TOWN, ([name], span) => {
    const lead = /\)?(?: to | nach | [->] )$/.exec(scanner.before(span, 8))?.[0];
    const tail = /^(?: to | nach | [->] )/.exec(scanner.after(span, 8))?.[0];
    const isEnd = lead
      ? ends.has(span.start - lead.length) && /^(?:$| [ ¤|])/.test(scanner.after(span, 2, scanner.rest))
      : tail &&
        starts.has(span.end + tail.length) &&
        /(?:^|[ ¤|:] )$/.test(scanner.before(span, 2, scanner.rest));
    const [before, after] = [scanner.before(span), scanner.after(span)];
    const isCell =
      before.endsWith('  ') &&
      /^ {2}\d\d:\d\d/.test(after) &&
      countWithin(known, span.start - before.length, span.end + after.length) === 1;
    return isEnd || isCell ? placeCalled(`${wordsIn(name).join(' ')} airport`) : null;
  });
}

export function mayBeAnAirport(code: string): boolean {
  return !!findAirport(code) && !ABBREVIATIONS.has(code) && !COUNTRIES.has(code) && !ZONE.test(code);
}

function isAirportCode(scanner: Scanner, code: string, span: Span): boolean {
  const airport = findAirport(code);
  if (!airport || ABBREVIATIONS.has(code)) return false;
  const [before, after] = [scanner.before(span, 24, scanner.rest), scanner.after(span, 24, scanner.rest)];
  if (/[([]$/.test(before) && /^[)\]]/.test(after)) return true;
  const partners = [
    /\b([A-Z]{3}) ?(?:->?|[>✈]|to|TO) ?$/.exec(before),
    /^ ?(?:->?|[>✈]|to|TO) ?([A-Z]{3})\b/.exec(after),
    /^ *([A-Z]{3}) *$/.exec(before + after),
  ];
  if (partners.some((partner) => REGULAR_AIRPORTS.has(partner?.[1] ?? ''))) return true;
  // A code on a line of its own has its city on the line above or beneath.
  const around = wordsIn(
    before || after
      ? `${scanner.before(span, 30)} ${scanner.after(span, 30)}`
      : scanner.plain.slice(Math.max(0, span.start - 30), span.end + 30),
  );
  if (wordsIn(airport.city).some((word) => word.length > 3 && around.includes(word))) return true;
  if (COUNTRIES.has(code) && before.endsWith(', ')) return false;
  const [lead, tail] = [scanner.before(span, 10), scanner.after(span, 10)];
  const isBetweenValues = /(?:^|¤ {1,2})$/.test(before) && /^(?:$| {1,2}¤)/.test(after);
  if (isBetweenValues && (/:\d\d +$/.test(lead) || (/^ +\d\d?:/.test(tail) && !/[a-z] +$/i.test(lead))))
    return true;
  // Among other words in capitals, FOR and MAN are words too.
  const neighbours = [/\b([A-Z]{2,}) $/.exec(before)?.[1], /^ ([A-Z]{2,})\b/.exec(after)?.[1]];
  return (
    REGULAR_AIRPORTS.has(code) &&
    neighbours.every((word) => !word || REGULAR_AIRPORTS.has(word) || ZONE.test(word))
  );
}

/** "London Heathrow (LHR)" is one mention. */
export function takePlaces(scanner: Scanner): Found<Place>[] {
  scanner.take(AIRLINE_NAME, () => true);
  const named = namedPlaces(scanner);
  const coded = scanner.take(/\b[A-Z]{3}\b/g, ([code], span) =>
    isAirportCode(scanner, code, span) ? code : null,
  );
  const joined = scanner
    .take(/\b([A-Z]{3})([A-Z]{3})\b/g, ([word, ...codes]) =>
      !COUNTRIES.has(word) && codes.every((code) => REGULAR_AIRPORTS.has(code)) ? codes : null,
    )
    .flatMap(({ start, value }) =>
      value.map((code, index) => ({ start: start + 3 * index, end: start + 3 * index + 3, value: code })),
    );
  const byCode = [...coded, ...joined].map((found) => ({
    ...found,
    value: { codes: [found.value], precision: Precision.code },
  }));

  const places: Found<Place>[] = [];
  for (const place of inOrder(named, townsInRoutes(scanner, named), byCode)) {
    const last = places.at(-1);
    const gap = last && place.start - last.end < 40 ? scanner.rest.slice(last.end, place.start) : TAKEN;
    // In "Birmingham (BHM)" the code has the last word, wherever the name alone would point.
    const isItsCode = /^ ?\($/.test(gap) && place.value.precision === Precision.code;
    // "Trudeau (YUL), Quebec"
    const isItsRegion =
      gap === '), ' &&
      place.value.precision === Precision.city &&
      /^(?:$|,| {2})/.test(scanner.after(place, 2));
    if (
      last &&
      !gap.includes(TAKEN) &&
      !/\n\n|\b\d\d?[A-L]\b/.test(gap) &&
      (isItsCode || isSamePlace(last.value, place.value))
    ) {
      Object.assign(last, { end: place.end, value: bothOf(last.value, place.value) });
    } else if (!isItsRegion) places.push({ ...place });
  }
  return places.filter((place) => !/\b(?:via:?|operated by) $/i.test(scanner.before(place, 14)));
}
