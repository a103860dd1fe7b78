import { isSamePerson } from '@crew-travel/contract/people/names';
import { distinct, unclear, type Doubt, type ReadingContext } from '../reading/reading';
import { TICKET_NUMBER } from './purchase';
import { anyOf, firstFrom, lastBefore, type Found, type Scanner, type Span } from './scanner';
import { FORWARDED } from './sentences';
import { OF_A_FLIGHT } from './subjects';
import {
  ADDRESS_AFTER,
  BAGGAGE,
  BYSTANDER_ABOVE,
  BYSTANDER_BEFORE,
  GREETING_BEFORE,
  HEAD_COUNT,
  OF_BUYING,
  SEAT,
  SIGN_OFF_BEFORE,
  SIGNATURE_AFTER,
  TITLE,
  TRAVELLER,
} from './vocabulary';
import { nameWords, takeNames, type WrittenNames } from './writtenNames';

export interface Travellers {
  names: string[];
  /** Every place where one of them is named. */
  mentions: Found<string>[];
  doubts: Doubt[];
  /** Words beneath the passengers that were taken for a heading, and could be somebody outside the team. */
  passedOver: string[];
  /** Of those in the team whom it does not name in full, and who book for nobody. */
  othersFirstNames: { has(word: string): boolean };
  othersSurnames: { has(word: string): boolean };
}

type Mention = Found<string>;

const IN_A_LIST = new RegExp(`(?:${TRAVELLER.source}|\\b(?:${TITLE}|adult|and|und|et)\\b)[.: ]{0,4}`, 'gi');
const ANY_TITLE = new RegExp(`\\b(?:${TITLE}|m)\\b\\.?`, 'gi');
const ONLY_A_NAME_BEFORE = /\b(?:name|nom|nombre|nome|naam) ?: {0,2}(?:\w{1,4}\.? )?$/i;
const COMING_ALONG = anyOf(
  `${TRAVELLER.source}(?<!name|nom|nombre|nome), with, also, plus, lead, travell?ing, fly\\w*, join\\w*, add\\w*(?<!ress), accompan\\w+, compan[io]\\w+, mit\\w*, auch, avec, aussi, con, tambien, anche, met, ook`,
  'i',
);
const OF_A_PASSENGER = new RegExp([TICKET_NUMBER, SEAT, BAGGAGE].map(({ source }) => source).join('|'), 'i');
const STAYS_ON_THE_GROUND = anyOf(
  `room, hotel, car, cab, taxi, lift, meets?, pick(?:s|ing)?, collect(?:s|ing)?, cc, sent on behalf, notified, informed, approved`,
  'i',
);
const OFFICE_DETAILS_AFTER = /^\W{1,4}(?:[\w.-]{1,40}@|\+\d|visa|mastercard|amex|travel\b|logistics)/i;
const STEPS_FROM_LABEL = 24;

/** One spelling for each person, the fullest first so that "Mr Doe" joins "John Doe". */
function people(mentions: Found<string>[]): string[] {
  const written = distinct(mentions.map(({ value }) => value)).slice(0, 500);
  const kept: string[] = [];
  for (const name of [...written].sort((a, b) => nameWords(b).length - nameWords(a).length)) {
    if (!kept.some((other) => isSamePerson(name, other))) kept.push(name);
  }
  return written.filter((name) => kept.includes(name));
}

/** A name that a label or a sentence leads up to is no entry in the list above it. */
function isLedByWords(scanner: Scanner, name: Span): boolean {
  return /[a-z]{2}(?: ?: {0,2}|,? )$/i.test(scanner.before(name, 40, scanner.rest).replace(IN_A_LIST, ''));
}

/** What leads up to a name, and the next word unless a ticket, a seat or a bag follows. The entries of one list have these in common, however long each is. */
function frameOf(scanner: Scanner, name: Span): [string, string] {
  const [ahead = ''] = scanner.rest
    .slice(name.end, name.end + 100)
    .trimStart()
    .split('\n\n', 1);
  return [
    scanner.before(name, 40, scanner.rest).replace(ANY_TITLE, 'Mx').replace(/\d+/g, '1'),
    OF_A_PASSENGER.test(ahead) ? '' : (/[a-z]{2,}/i.exec(ahead)?.[0] ?? String(name.start)),
  ];
}

/** Whoever sent, signed or approved it. */
function bystandersIn(scanner: Scanner, { all, formal, labels }: WrittenNames): Set<Mention> {
  const quotes = scanner.find(FORWARDED, () => true, scanner.plain);
  const signsANote = (name: Span): boolean => {
    const quote = firstFrom(quotes, name.end);
    const isSignature =
      !scanner.before(name) && /^(?:$| [|·•-] |, [A-Z])/.test(scanner.after(name, 4, scanner.rest));
    return (
      isSignature &&
      !!quote &&
      quote.start < ((formal[0] ?? labels[0])?.start ?? 0) &&
      scanner.distance(name, quote) <= STEPS_FROM_LABEL
    );
  };
  return new Set(
    all.filter(
      (name) =>
        BYSTANDER_BEFORE.test(scanner.before(name)) ||
        BYSTANDER_ABOVE.test(scanner.plain.slice(Math.max(0, name.start - 60), name.start)) ||
        SIGNATURE_AFTER.test(scanner.plain.slice(name.end, name.end + 60)) ||
        SIGN_OFF_BEFORE.test(scanner.plain.slice(Math.max(0, name.start - 20), name.start)) ||
        signsANote(name),
    ),
  );
}

/** The office is named in most bookings, under any heading. These are the places where it is plainly not as a passenger. */
function isOfficeAside(
  scanner: Scanner,
  { formal, labels }: WrittenNames,
  others: Mention[],
): (name: Mention) => boolean {
  const isFormal = new Set(formal);
  const list = labels.find((label) => {
    const next = firstFrom(others, label.end);
    return next && scanner.distance(label, next) <= STEPS_FROM_LABEL;
  });
  const listStart = (formal[0] ?? list)?.start ?? -1;
  const leads = new Set(others.map((name) => frameOf(scanner, name)[0]));
  return (name) => {
    const lead = scanner.before(name, 60);
    if (isFormal.has(name)) {
      const above = scanner.plain.slice(Math.max(0, name.start - lead.length - 30), name.start);
      return (
        others.length > 0 &&
        ONLY_A_NAME_BEFORE.test(lead) &&
        !leads.has(frameOf(scanner, name)[0]) &&
        !COMING_ALONG.test(above)
      );
    }
    const start = Math.max(lastBefore(others, name.start)?.end ?? 0, name.start - 120);
    const [heading = ''] = scanner.plain.slice(start, name.start).split('\n\n').slice(1).slice(-1);
    if (name.start < listStart || [lead.slice(-40), heading].some((words) => OF_BUYING.test(words)))
      return true;
    // A greeting in any language, or a label beneath the passengers.
    const standsApart = listStart >= 0 || name.start < (others[0]?.start ?? 0);
    return (
      standsApart &&
      isLedByWords(scanner, name) &&
      !COMING_ALONG.test(lead) &&
      !leads.has(frameOf(scanner, name)[0]) &&
      !/\d/.test(lead + scanner.after(name, 24))
    );
  };
}

/** Those who are named away from the passengers. */
function straysAmong(
  scanner: Scanner,
  { formal, labels }: WrittenNames,
  named: Mention[],
  isBooker: (name: Mention) => boolean,
): string[] {
  const isNamed = new Set(named);
  const [names, sure] = [people(named), formal.filter((name) => isNamed.has(name))];
  const firstLabel = sure.length > 0 ? (labels[0]?.start ?? 0) : 0;
  // With no label to say where passengers stand, they stand with the first who is named, unless that is the office.
  const [first, second] = named;
  const isOfficeApart =
    !!first && !!second && isBooker(first) && scanner.lineOf(second) > scanner.lineOf(first) + 1;
  const lead = isOfficeApart && names.length > 1 ? names.slice(1, 2) : names.slice(0, 1);
  const frames = new Set(
    (sure.length > 0 ? sure : named.filter(({ value }) => lead.includes(value))).map((name) =>
      frameOf(scanner, name).join(),
    ),
  );
  const isInTheList = (mention: Mention, index: number): boolean => {
    const above = named[index - 1];
    const reach = isBooker(mention) ? 5 : 30;
    const isNear = mention.start > firstLabel && !!above && scanner.distance(above, mention) < reach;
    if (TICKET_NUMBER.test(scanner.after(mention, 40, scanner.rest)) && !isBooker(mention)) return true;
    return (
      (isNear && !isLedByWords(scanner, mention)) ||
      (mention.start > firstLabel && frames.has(frameOf(scanner, mention).join()))
    );
  };
  const likely = [...(sure.length > 0 ? people(sure) : lead), ...people(named.filter(isInTheList))];
  return names.filter((name) => !likely.some((other) => isSamePerson(name, other)));
}

/** With one ticket for each listed passenger, somebody under another label, such as "Line manager:", has none. */
function hasNoTicket(scanner: Scanner, listed: string[]): (name: Mention) => boolean {
  const tickets = scanner.find(new RegExp(TICKET_NUMBER, 'gi'), ([number]) => number.replace(/\D/g, ''));
  const isComplete =
    listed.length > 0 && distinct(tickets.map(({ value }) => value)).length === listed.length;
  return (name) => {
    const label = /(?:^| {2})[A-Z][A-Za-z ]{2,24}: {1,2}$/.exec(scanner.before(name, 40))?.[0];
    return (
      isComplete &&
      !!label &&
      !COMING_ALONG.test(label) &&
      !/\b(?:new|now|to)\b/i.test(label) &&
      !listed.some((one) => isSamePerson(one, name.value))
    );
  };
}

/** Away from a list of passengers: somebody outside the team, or one who only shares a room, meets the flight or is told of it. */
function isNamedInPassing(
  scanner: Scanner,
  { formal, roster }: WrittenNames,
  name: Mention,
  isBooker: boolean,
): boolean {
  if (formal.length === 0 || frameOf(scanner, name)[1] === '') return false;
  if (isBooker && OFFICE_DETAILS_AFTER.test(scanner.plain.slice(name.end, name.end + 60))) return true;
  const words = scanner.wordsAround(name);
  return (
    !nameWords(name.value).some((word) => roster.known.has(word)) ||
    (STAYS_ON_THE_GROUND.test(words) && !OF_A_FLIGHT.test(words))
  );
}

export function takeTravellers(scanner: Scanner, { names: team, bookers = [] }: ReadingContext): Travellers {
  const written = takeNames(scanner, team);
  const { all, roster, headings } = written;
  const [formal, bystanders] = [new Set(written.formal), bystandersIn(scanner, written)];
  const isGreeted = (name: Mention): boolean =>
    GREETING_BEFORE.test(scanner.before(name, 30)) ||
    (!formal.has(name) && ADDRESS_AFTER.test(scanner.plain.slice(name.end, name.end + 130)));
  const isBooker = ({ value }: Mention): boolean => bookers.some((booker) => isSamePerson(value, booker));
  const inTheBody = all.filter((name) => !bystanders.has(name) && !isGreeted(name));
  const isAside = isOfficeAside(
    scanner,
    written,
    inTheBody.filter((name) => !isBooker(name)),
  );
  const possible = inTheBody.filter((name) => !isBooker(name) || !isAside(name));
  const isUnticketed = hasNoTicket(scanner, people(possible.filter((name) => formal.has(name))));
  const ticketed = possible.filter((name) => !isUnticketed(name));
  const apart = straysAmong(scanner, written, ticketed, isBooker);
  const unexplained = distinct(
    ticketed
      .filter((name) => !isNamedInPassing(scanner, written, name, isBooker(name)))
      .map(({ value }) => value),
  ).slice(0, 500);
  const strays = apart.filter((name) => unexplained.some((other) => isSamePerson(name, other)));
  const inPassing = apart.filter((name) => !strays.includes(name));
  const named = ticketed.filter(({ value }) => !inPassing.includes(value));
  const names = people(named.length > 0 ? named : all.filter(isGreeted));

  const doubts: Doubt[] = [];
  if (strays.length > 0)
    doubts.push(
      unclear('travellers', `It also names ${strays.join(', ')}, away from the passengers.`, names),
    );
  const mayHaveBooked = [...bookers, ...people([...bystanders])];
  if (
    named.length === 0 &&
    names.some((name) => mayHaveBooked.some((booker) => isSamePerson(name, booker)))
  ) {
    doubts.push(
      unclear('travellers', `It is addressed to ${names.join(', ')}, and does not say who travels.`, names),
    );
  }
  const count = scanner
    .find(HEAD_COUNT, ([, heads, others]) => (heads ? Number(heads) : Number(others) + 1))
    .find(({ value }) => value > names.length);
  if (count && names.length > 0)
    doubts.push(unclear('travellers', `It is for ${count.value} people, and names ${names.length}.`, names));

  const owners = new Map(
    distinct(named.map(({ value }) => value))
      .slice(0, 500)
      .map((value) => [value, names.find((name) => isSamePerson(name, value))]),
  );
  const accounted = new Set([...distinct(all.map(({ value }) => value)), ...bookers].flatMap(nameWords));
  return {
    names,
    othersFirstNames: { has: (word) => roster.firstNames.has(word) && !accounted.has(word) },
    othersSurnames: { has: (word) => roster.surnames.has(word) && !accounted.has(word) },
    mentions: named.map((mention) => ({ ...mention, value: owners.get(mention.value) ?? mention.value })),
    doubts,
    passedOver: distinct([...headings.map(({ value }) => value), ...inPassing]).slice(0, 5),
  };
}
