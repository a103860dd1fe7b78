import { looseWords } from '@crew-travel/contract/people/nameForms';
import { isSamePerson, nameMatcher, type NameMatch } from '@crew-travel/contract/people/names';
import { foldText } from '@crew-travel/contract/text/matching';
import { LRUCache } from 'lru-cache';
import { distinct, unclear, type Doubt, type ReadingContext } from '../reading/reading';
import { isDateWord } from './dates';
import { placeCalled } from './gazetteer';
import { firstFrom, inOrder, lastBefore, type Found, type Scanner, type Span } from './scanner';
import {
  ADDRESS_AFTER,
  BYSTANDER_ABOVE,
  BYSTANDER_BEFORE,
  GREETING_BEFORE,
  HEAD_COUNT,
  NOT_A_NAME,
  OF_BUYING,
  SIGN_OFF_BEFORE,
  SIGNATURE_AFTER,
  TITLE,
  TRAVELLER,
  WEEKDAYS,
} from './vocabulary';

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

interface Roster {
  /** Every word of the team's names. */
  known: Set<string>;
  firstNames: Set<string>;
  surnames: Set<string>;
  match(typed: string): NameMatch<unknown>;
}

const WORD = "[A-Z][A-Za-z'-]{0,30}(?![\\w'-])";
const PARTICLE = '(?:van|von|de|der|den|del|della|di|da|dos|du|la|le|ter|al|el|bin)';
const WORDS = `${WORD}(?: (?:${PARTICLE} ){0,2}${WORD}){0,4}`;
const NAME = new RegExp(`^${WORDS}(?:(?: ?/ ?|, )${WORDS})?`);
const NAME_IN_COLUMNS = new RegExp(`^(?:${WORD} {2})?${WORDS}`);
const TITLES = new RegExp(`^(?:(?:${TITLE})\\.? {1,2}|M\\. ){1,2}`, 'i');
const TITLE_WORD = new RegExp(`\\b(?:${TITLE})\\b\\.?`, 'gi');
/** "VARGA/ILKAMS" */
const JOINED_TITLE = /(?<=[A-Z]{3})(?:MRS?|MISS|MSTR|(?<!\b(?:SHA|ADA|WILLIA))MS)$/;
const BEFORE_A_NAME = new RegExp(`\\b(?:${TITLE})\\.? (?= ?[a-z])`, 'gi');
const AS_ON_TICKETS =
  /(?<![\w/'-])[A-Z][A-Za-z'-]{1,30}(?:(?<![a-z]) [A-Z][A-Z'-]{1,30}){0,2} ?\/ ?[A-Z][A-Za-z'-]{1,30}(?: [A-Z][A-Za-z'-]{0,30}){0,2}? ?(?:MRS?|MS|MISS|MSTR|DR|Mrs?|Ms|Miss)\b/g;
const BULLET = /^[\s:*•|-]{0,6}(?:#?\d{1,2}(?:[.):]| -)? {0,2}\n?)?[\s:]{0,3}/;
/** A label may come in two languages: "Billete/Ticket:". */
const ENDS_A_LABEL = /^(?: ?\/ ?[A-Za-z][A-Za-z ]{0,24})? ?:/;
const STARTS_A_SENTENCE = /^[\w-]{0,20} (?!and |und |et |seat )[a-z]{2,20} [A-Za-z]/;
/** A name that a label or a sentence leads up to is no entry in the list above it. */
const WORDS_BEFORE = /[a-z]{2}(?: ?: {0,2}| )$/i;
const IN_A_LIST = new RegExp(`(?:${TRAVELLER.source}|\\b(?:${TITLE}|adult|and|und|et)\\b)[.: ]{0,4}`, 'gi');
const ENDS_IN_A_WEEKDAY = new RegExp(` .* (?:${WEEKDAYS.join('|')})$`, 'i');
/** After a name in capitals, "JAE-MIN" may be part of it. */
const ROUTE_AFTER_A_NAME = /(?<= [A-Z][a-z]{1,30}) [A-Z]{3}-[A-Z]{3}\b.*/;
/** A title ends a whole name, or after a stroke starts the next. */
const AFTER_A_TITLE =
  /(?<=\w[ /,]{1,3}[\w'-]{1,30})(?: \/ (?:mrs?|ms|miss)\b.*)|(?<=\w[ /,]{1,3}[\w'-]{1,30} (?:mrs?|ms|miss)) .*/i;
const MAX_LIST_LINES = 60;

export function withoutTitle(name: string): string {
  const bare = name.replace(TITLE_WORD, '').replace(/\s+/g, ' ').trim();
  return bare === name.trim() && name.includes('/') ? bare.replace(JOINED_TITLE, '') : bare;
}

export function nameWords(name: string): string[] {
  return looseWords(withoutTitle(name));
}

/** The name that starts here, if one does. */
function nameAt(scanner: Scanner, at: number): Found<string> | null {
  const title = TITLES.exec(scanner.rest.slice(at, at + 24))?.[0] ?? '';
  const start = at + title.length;
  const ahead = scanner.rest.slice(start, start + 90);
  let written = (title.endsWith('  ') ? NAME_IN_COLUMNS : NAME).exec(ahead)?.[0] ?? '';
  // The last word may be the label of what follows.
  if (/^(?::| ?#)/.test(ahead.slice(written.length)) && written.split(' ').length > 2)
    written = written.slice(0, written.lastIndexOf(' '));
  if (/ .*, /.test(written)) written = written.slice(0, written.indexOf(','));
  written = written.replace(ROUTE_AFTER_A_NAME, '').replace(AFTER_A_TITLE, '');
  const stop = written.search(NOT_A_NAME);
  if (stop >= 0) written = written.slice(0, stop);
  const span = { start, end: start + written.replace(/[ ,/-]{1,3}$/, '').length };
  const value = withoutTitle(scanner.written(span));
  const words = foldText(value).match(/[\p{L}'-]+/gu) ?? [];
  const isPlaceOrDay =
    placeCalled(words.join(' ')) ??
    (words.some(isDateWord) && words.every((word) => isDateWord(word) || placeCalled(word)));
  const isName = title ? words.length > 0 : words.length > 1 && !isPlaceOrDay;
  return isName ? { ...span, value } : null;
}

/** The names after a label, on its line or on those below. */
function listAfter(scanner: Scanner, label: Span, until: number): Found<string>[] {
  const names: Found<string>[] = [];
  const isLabel =
    /^ ?#?\d{0,2} ?(?::|-|\||$| {2})/.test(scanner.after(label, 8)) || /for$/i.test(scanner.written(label));
  if (!isLabel) return names;
  const nextLine = (from: number): number =>
    from + (scanner.rest.slice(from, from + 200).indexOf('\n') + 1 || Infinity);
  for (let [at, line] = [label.end, 0]; at < until && line < MAX_LIST_LINES; line++) {
    const bullet = BULLET.exec(scanner.rest.slice(at, at + 16))?.[0] ?? '';
    if (names.length > 0 && bullet.includes('\n') && !/\d[.)]/.test(bullet)) break;
    const name = nameAt(scanner, at + bullet.length);
    // In a row of headings, the names start on the next line.
    const isHeading = line === 0 && /^ {2}| \|/.test(scanner.after(label, 3));
    const runsOn =
      name &&
      ([ENDS_A_LABEL, STARTS_A_SENTENCE].some((words) => words.test(scanner.after(name, 30))) ||
        (/^,? \d\d?\b/.test(scanner.after(name, 5)) && ENDS_IN_A_WEEKDAY.test(name.value)));
    if (!name || (names.length > 0 && runsOn && !/\d/.test(bullet))) {
      if (!isHeading) break;
      at = nextLine(at);
      continue;
    }
    names.push(name);
    const joiner = /^(?: \([\w ]{1,12}\))?(?:[,;] | (?:and|und|et|y|e|&) )/.exec(
      scanner.after(name, 24),
    )?.[0];
    at = joiner && nameAt(scanner, name.end + joiner.length) ? name.end + joiner.length : nextLine(name.end);
  }
  return names;
}

/** Any heading reads like a name. Beneath one of the team, a line needs a title, a number, a cell or a known word. */
function headingsIn(
  scanner: Scanner,
  [first, ...others]: Found<string>[],
  known: Set<string>,
): Found<string>[] {
  const isFamiliar = ({ value }: Found<string>): boolean => nameWords(value).some((word) => known.has(word));
  const isBare = (name: Found<string>): boolean =>
    !scanner.before(name) &&
    !scanner.after(name) &&
    scanner.written(name) === name.value &&
    !/[/,]/.test(name.value);
  const end = others.findLastIndex((name) => isFamiliar(name) || !isBare(name)) + 1;
  return first && isFamiliar(first) ? others.slice(end) : [];
}

/** Every file and page of a drop is read for one team, and indexing it takes longer than reading a page. */
const rosters = new LRUCache<string, Roster, string[]>({
  max: 4,
  memoMethod: (_key, _stale, { context: team }) => ({
    known: new Set(team.flatMap(nameWords)),
    firstNames: new Set(team.flatMap((name) => nameWords(name).slice(0, 1))),
    surnames: new Set(team.flatMap((name) => nameWords(name).slice(1).slice(-1))),
    match: nameMatcher(team.map((displayName) => ({ displayName }))),
  }),
});

function teamMentions(scanner: Scanner, { known, match }: Roster): Found<string>[] {
  if (known.size === 0) return [];
  const isKnown = (span: Span): boolean => nameWords(scanner.written(span)).every((word) => known.has(word));
  return scanner.find(
    /(?<![\w@.'-])[A-Z][A-Za-z'-]{1,30}(?:(?:,? {1,2}| ?\/ ?)[A-Za-z'-]{1,30}){1,4}/g,
    ([phrase], span) => {
      const ends = [...phrase.matchAll(/[A-Za-z'-]+/g)].map(
        (word) => span.start + word.index + word[0].length,
      );
      if (!isKnown({ start: span.start, end: ends[0] ?? span.end })) return null;
      for (const end of ends.slice(1).reverse()) {
        const name = withoutTitle(scanner.written({ start: span.start, end }));
        if (
          !isKnown({ start: span.start, end }) ||
          nameWords(name).length < 2 ||
          match(name).candidates.length === 0
        )
          continue;
        span.end = end;
        return name;
      }
      return null;
    },
  );
}

/** One spelling for each person, the fullest first so that "Mr Doe" joins "John Doe". */
function people(mentions: Found<string>[]): string[] {
  const written = distinct(mentions.map(({ value }) => value)).slice(0, 500);
  const kept: string[] = [];
  for (const name of [...written].sort((a, b) => nameWords(b).length - nameWords(a).length)) {
    if (!kept.some((other) => isSamePerson(name, other))) kept.push(name);
  }
  return written.filter((name) => kept.includes(name));
}

/** Takes the names out of the text, since Florence and Sofia are airports too. */
export function takeTravellers(scanner: Scanner, { names: team, bookers = [] }: ReadingContext): Travellers {
  const labels = scanner.find(TRAVELLER, (_, span) =>
    /\b(?:hotel|company|agency|airline|group|trip|event|project|account|team) $/i.test(
      scanner.before(span, 10),
    )
      ? null
      : true,
  );
  const roster = rosters.memo(JSON.stringify(team), { context: team });
  const lists = labels.map((label, index) =>
    listAfter(scanner, label, labels[index + 1]?.start ?? scanner.text.length),
  );
  const headings = new Set(lists.flatMap((list) => headingsIn(scanner, list, roster.known)));
  const listed = lists.flat().filter((name) => !headings.has(name));
  const isFree =
    (taken: Span[]) =>
    (span: Span): boolean =>
      (lastBefore(taken, span.start)?.end ?? 0) <= span.start &&
      (firstFrom(taken, span.start)?.start ?? Infinity) >= span.end;
  const ticketed = scanner
    .find(AS_ON_TICKETS, ([name], span) =>
      NOT_A_NAME.test(name) ? null : withoutTitle(scanner.written(span)),
    )
    .filter(isFree(listed));
  const formal = inOrder(listed, ticketed);
  const titled = scanner
    .find(BEFORE_A_NAME, (_, span) => (isFree(formal)(span) ? nameAt(scanner, span.start) : null))
    .map(({ value }) => value)
    .filter(isFree(formal));
  const marked = inOrder(formal, titled);
  const ofTeam = teamMentions(scanner, roster).filter(isFree(marked));
  const all = scanner.remove(inOrder(marked, ofTeam));

  const isBystander = (name: Span): boolean =>
    BYSTANDER_BEFORE.test(scanner.before(name, 80)) ||
    BYSTANDER_ABOVE.test(scanner.plain.slice(Math.max(0, name.start - 60), name.start)) ||
    SIGNATURE_AFTER.test(scanner.plain.slice(name.end, name.end + 60)) ||
    SIGN_OFF_BEFORE.test(scanner.plain.slice(Math.max(0, name.start - 20), name.start));
  const isGreeted = (name: Span): boolean =>
    GREETING_BEFORE.test(scanner.before(name, 30)) ||
    (isFree(formal)(name) && ADDRESS_AFTER.test(scanner.plain.slice(name.end, name.end + 130)));
  const inTheBody = (name: Span): boolean => !isBystander(name) && !isGreeted(name);
  const isBooker = ({ value }: Found<string>): boolean =>
    bookers.some((booker) => isSamePerson(value, booker));
  const isBookerAside = (mention: Found<string>): boolean =>
    (mention.start < (formal[0]?.start ?? 0) ||
      (isFree(formal)(mention) && OF_BUYING.test(scanner.before(mention, 40)))) &&
    isBooker(mention);
  const named = all.filter((mention) => inTheBody(mention) && !isBookerAside(mention));
  const names = people(named.length > 0 ? named : all.filter(isGreeted));

  const doubts: Doubt[] = [];
  const sure = people(formal.filter(inTheBody));
  const firstLabel = sure.length > 0 ? (labels[0]?.start ?? 0) : 0;
  const isInTheList = (mention: Found<string>, index: number): boolean => {
    const above = named[index - 1];
    // The office is named in most bookings, under any heading.
    const reach = isBooker(mention) ? 5 : 30;
    const isNear = mention.start > firstLabel && !!above && scanner.distance(above, mention) < reach;
    return isNear && !WORDS_BEFORE.test(scanner.before(mention, 40, scanner.rest).replace(IN_A_LIST, ''));
  };
  // With no label to say where passengers stand, they stand with the first who is named, unless that is the office.
  const [first, second] = named;
  const isOfficeApart =
    !!first && !!second && isBooker(first) && scanner.lineOf(second) > scanner.lineOf(first) + 1;
  const lead = isOfficeApart && names.length > 1 ? names.slice(1, 2) : names.slice(0, 1);
  const likely = [...(sure.length > 0 ? sure : lead), ...people(named.filter(isInTheList))];
  const strays = names.filter((name) => !likely.some((other) => isSamePerson(name, other)));
  if (strays.length > 0)
    doubts.push(
      unclear('travellers', `It also names ${strays.join(', ')}, away from the passengers.`, names),
    );
  const mayHaveBooked = [...bookers, ...people(all.filter(isBystander))];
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
    passedOver: distinct([...headings].map(({ value }) => value)).slice(0, 5),
  };
}
