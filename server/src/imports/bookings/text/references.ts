import { distinct, unclear, type Doubt } from '../reading/reading';
import { airlineCalled, isCommonAirline } from './airlines';
import { isUnderAnExtra } from './extras';
import { placeCalled } from './gazetteer';
import type { Leg } from './legs';
import { inOrder, within, type Found, type Scanner, type Span } from './scanner';
import type { Travellers } from './travellers';
import { AIRLINE_WORD, NOT_A_NAME, REFERENCE } from './vocabulary';

export interface Reference {
  code: string;
  /** From "BA/KX7P2Q". */
  airline: string | undefined;
  /** The airline's own outranks an agent's, and a short code outranks an order number. */
  rank: number;
}

const CODE_AFTER_LABEL =
  /^((?:[^\w\n¤]{1,4}[A-Za-z][A-Za-z']{0,23}){0,5}?)([^\w¤]{1,10}|:+)(?:([A-Z\d]{2})\/)?(?![A-Z]{5,8} ?:)([A-Z\d]{5,8})(?![\w/@-]|[.,:]\d)/;
const ODD_CODE_AFTER_LABEL =
  /^(?: [a-z]{2,12}){0,3}?(\.? ?[:#]\s{0,2}| (?:is|ist|lautet|est|es) |\s{1,2})((?:[a-z\d][ -]{1,2}){4,7}[a-z\d]|[a-z\d]{3}[ -][a-z\d]{3}|[a-z\d]{5,8})(?![\w/@-]|[.,]\d| ?:| (?:is|ist|lautet|est|es) )/i;
const NAMES_A_CODE = /ref|cod[ei]|loca|pnr|num/i;
const OF_AN_EXTRA = /\b(?:parking|lounge|insurance|payment|hotel|car (?:hire|rental)) (?:booking )?$/i;
const AGENCY_BEFORE = /\b(?:agen[ct]\w*|our|trip|gds|amadeus|sabre|galileo)[ -]$/i;
const LIKE_A_REFERENCE = /(?<![\w/-])(?=\d{0,5}[A-Z])[A-Z\d]{6}(?![\w/-])/g;
const OF_THE_CUSTOMER = /^your ref\w*:|customer|client|transaction/i;
const FOR_CHECK_IN = /\b(?=[A-Z]{0,5}\d[A-Z])[A-Z\d]{6}(?=,? (?:to|for|zum) (?:online )?[Cc]heck[ -]in)/g;
const NO_REFERENCE = /^(?:[AB][37]\d\d|CRJ|ATR|\d+X\d+KG)|^\D*[AEIOUY]\D*[AEIOUY]\D*$/;
const OF_ANOTHER_CODE =
  /\b(?:fare|parking|lounge|insurance|payment|auth\w*|hotel|car|trip|agen\w+|cost|order|vorgang\w*|auftrag\w*|tour|promo\w*|voucher)\b/i;
const ORDINARY_WORD =
  /^(?:NUMBER|NUMERO|NUMMER|CODICE|CODIGO|RESERVA|LOCATOR|RECORD|CHANGED?|UPDATED?|ONLINE|OFFICE|AGENT|AGENCY|\d\d?[A-Z]{3}(?:\d\d){0,2})$/;

/** In a table that has lost its columns, a heading's code is the only one beneath it. */
function startOfLoneCode(scanner: Scanner, label: Span, ahead: string): number {
  const isBareHeading =
    /\b(?:pnr|locator)$| /i.test(scanner.written(label)) &&
    !/[\d:.]| [a-z]+ [a-z]+ [a-z]/.test(scanner.before(label) + scanner.after(label));
  const codes = [...ahead.matchAll(LIKE_A_REFERENCE)].filter(
    ([code]) => /\d[A-Z]/.test(code) && !NO_REFERENCE.test(code),
  );
  return isBareHeading && !CODE_AFTER_LABEL.test(ahead) && distinct(codes.flat()).length === 1
    ? (codes[0]?.index ?? 0)
    : 0;
}

/** What follows a label. After one that heads a column, the cells up to its own are blanked. */
function textAfter(scanner: Scanner, label: Span): string {
  const ahead = scanner.rest.slice(label.end, label.end + 200);
  const [tail = '', row = ''] = ahead.split('\n', 2);
  const [lead, cells] = [scanner.before(label), row.split('  ')];
  const column = lead.split('  ').length - 1;
  const isHeading =
    column > 0 && !/[\d:]/.test(lead + tail) && (lead + 'x' + tail).split('  ').length === cells.length;
  const isInColumn = isHeading && /^[A-Z\d]{5,8}$/.test(cells[column] ?? '') && !/\b[A-Z]{6}\b/.test(tail);
  const skipped = isInColumn
    ? tail.length + cells.slice(0, column).join('  ').length + 3
    : startOfLoneCode(scanner, label, ahead);
  return ':'.repeat(skipped) + ahead.slice(skipped);
}

export function takeReferences(scanner: Scanner): Found<Reference>[] {
  const found = scanner.find(REFERENCE, ([label], span): Found<Reference> | null => {
    if (OF_AN_EXTRA.test(scanner.before(span, 24))) return null;
    const match = CODE_AFTER_LABEL.exec(textAfter(scanner, span));
    const [written = '', words = '', mark = '', airline, code = ''] = match ?? [];
    if (!match || NOT_A_NAME.test(code.replace(/\d/g, 'x')) || placeCalled(code.toLowerCase())) return null;
    const isAnnounced =
      /[:#]/.test(mark) ||
      / (?:is|ist|lautet|est|es|e)$/.test(words) ||
      (!words && !/^(?:booking|reservation|confirmation|buchung)$/i.test(label));
    const isFlight = isCommonAirline(/^(\w\w[A-Z]?)\d{1,4}$/.exec(code)?.[1] ?? '');
    if (
      isAnnounced
        ? /^\D+$/.test(code) && ORDINARY_WORD.test(code)
        : !/\d/.test(code) || ORDINARY_WORD.test(code)
    )
      return null;
    if (isFlight && (!isAnnounced || !/ref|code|loca|pnr|num/i.test(scanner.before(span, 12) + label)))
      return null;
    const end = span.end + written.length;
    // A word that starts the next line and runs on is a name or a heading.
    if (mark.includes('\n') && !/\d/.test(code) && /^,? [A-Z]{2}/.test(scanner.after({ ...span, end }, 4)))
      return null;
    const issuer = scanner.before(span, 30).split(/[ -]/).slice(-4, -1);
    const isNamed =
      isCommonAirline(issuer.at(-1) ?? '') ||
      issuer.some((_, index) => airlineCalled(issuer.slice(index).join(' '))) ||
      /\bair(?:lines|ways)?\b/i.test(issuer.slice(-2).join(' '));
    const isAirlines =
      !!airline || AIRLINE_WORD.test(`${scanner.before(span, 12).split('  ').at(-1)}${label}${words}`);
    const isAgents = !isAirlines && (AGENCY_BEFORE.test(scanner.before(span, 24)) || /\bagen/i.test(words));
    const rank =
      2 * Number(isAirlines) -
      Number(isAgents || isUnderAnExtra(scanner, span)) +
      Number(!isAirlines && isNamed) / 2 -
      Number(OF_THE_CUSTOMER.test(`${issuer.at(-1)} ${label}${words}${mark}`)) / 4 +
      (/^\d+$/.test(code) && !airline ? -2 : Number(code.length < 8));
    span.end = end;
    return { start: end - code.length, end, value: { code, airline, rank } };
  });
  const labelled = scanner.remove(inOrder(found.map(({ value }) => value)));
  return inOrder(
    labelled,
    scanner.take<Reference>(FOR_CHECK_IN, ([code]) => ({ code, airline: undefined, rank: 3 })),
  );
}

/** "ht4r8m" or "H T 4 R 8 M" after a label. Beside a reference that was read, only the airline's own counts. */
function oddlyWrittenCodes(scanner: Scanner, hasReference: boolean): Found<string>[] {
  return scanner.find(REFERENCE, ([label], span) => {
    const ahead = scanner.plain.slice(span.end, span.end + 100);
    const [all = '', mark = '', written = ''] = ODD_CODE_AFTER_LABEL.exec(ahead) ?? [];
    const [lead, code] = [scanner.before(span, 24), written.replace(/[ -]/g, '').toUpperCase()];
    if (code === written || ORDINARY_WORD.test(code) || OF_AN_EXTRA.test(lead)) return null;
    const words = lead + label + all.slice(0, -written.length);
    if (NOT_A_NAME.test(written.replace(/\d/g, 'x')) || (hasReference && !AIRLINE_WORD.test(words)))
      return null;
    const isNoWord = /^\w\W|[a-z]\d|\d[a-z]/i.test(written);
    const standsAlone = /^(?:[.,;)\n]| {2}|$)/.test(ahead.slice(all.length));
    const isAnnounced = NAMES_A_CODE.test(words) && mark !== ' ' && !/^[A-Z][a-z]/.test(written);
    return isNoWord || (isAnnounced && standsAlone && code.length === 6) ? code : null;
  });
}

/** Six characters that are no word. Beside a reference that is not said to be the airline's, it may be the airline's. */
export function unlabelledReference(scanner: Scanner, labelled: Found<Reference>[]): Doubt[] {
  if (labelled.some(({ value }) => value.rank >= 2)) return [];
  const known = distinct(labelled.map(({ value }) => value.code)).slice(0, 5);
  const hasOnlyAgents = labelled.every(({ value }) => value.rank <= 0 && /\D/.test(value.code));
  const hasFareCodes = /\bfare basis\b/i.test(scanner.plain);
  const found = scanner.find(LIKE_A_REFERENCE, ([code], span) => {
    if (NOT_A_NAME.test(code) || NO_REFERENCE.test(code) || known.includes(code)) return null;
    return hasOnlyAgents ||
      (/[A-Z]\d+[A-Z]|^\d[A-Z]{5}/.test(code) &&
        !hasFareCodes &&
        !OF_ANOTHER_CODE.test(scanner.before(span, 30)))
      ? code
      : null;
  });
  const odd = oddlyWrittenCodes(scanner, !hasOnlyAgents).filter(({ value }) => !known.includes(value));
  const codes = distinct([...odd, ...found].map(({ value }) => value)).slice(0, 5);
  const message = `Nothing says whether ${codes.join(' or ')} is the booking reference.`;
  return codes.length > 0 ? [unclear('reference', message, [...known, ...codes])] : [];
}

export function bestOf(all: Found<Reference>[]): Found<Reference>[] {
  const top = all.reduce((rank, { value }) => Math.max(rank, value.rank), -Infinity);
  return all.filter(({ value }) => value.rank === top);
}

/** Where each traveller has one reference, after their name on its line, and there are no others. */
export function referencesByName(
  scanner: Scanner,
  { names, mentions }: Travellers,
  all: Found<Reference>[],
): Map<string | null, string> | null {
  const best = bestOf(all);
  const pairs = best.flatMap(({ start, end, value: { code } }) => {
    const [name, other] = within(
      mentions,
      start - scanner.before({ start, end }).length,
      end + scanner.after({ start, end }).length,
    );
    return name && !other && name.end <= start ? [[name.value, code] as const] : [];
  });
  const byName = new Map(pairs);
  const codes = new Set(byName.values());
  const isOneEach = byName.size === names.length && pairs.every(([name, code]) => byName.get(name) === code);
  return isOneEach && codes.size > 1 && best.every(({ value }) => codes.has(value.code)) ? byName : null;
}

/** The reference for each leg. */
export function referencesFor(
  legs: Leg[],
  all: Found<Reference>[],
): { reference: string | null; doubts: Doubt[] }[] {
  const best = bestOf(all);
  const codes = distinct(best.map(({ value }) => value.code));
  const byAirline = new Map(best.map(({ value }) => [value.airline, value.code]));
  // One that stands with every flight outranks the agent's own in the heading.
  const repeated = best.filter(({ value }) => value.code === codes[1]);
  const ofLegs = codes.length === 2 && legs.length > 1 && repeated.length === legs.length ? repeated : best;
  const staysBetween = (shift: number): boolean =>
    ofLegs.every(
      ({ start }, index) =>
        start > (legs[index + shift - 1]?.times[0]?.start ?? -1) &&
        start < (legs[index + shift]?.times[0]?.start ?? Infinity),
    );
  const isOneEach = ofLegs.length === legs.length && (staysBetween(0) || staysBetween(1));
  return legs.map(({ fields }, index) => {
    const own =
      codes.length === 1
        ? codes[0]
        : isOneEach
          ? ofLegs[index]?.value.code
          : byAirline.get(fields.flightNumber?.slice(0, 2) ?? '');
    const isUnclear = !own && codes.length > 1;
    return {
      reference: own ?? null,
      doubts: isUnclear
        ? [unclear('reference', 'It has more than one booking reference.', codes.slice(0, 10))]
        : [],
    };
  });
}
