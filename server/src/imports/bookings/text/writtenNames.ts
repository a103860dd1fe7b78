import { looseWords } from '@crew-travel/contract/people/nameForms';
import { nameMatcher, type NameMatch } from '@crew-travel/contract/people/names';
import { foldText } from '@crew-travel/contract/text/matching';
import { LRUCache } from 'lru-cache';
import { isDateWord } from './dates';
import { placeCalled, REGULAR_AIRPORTS } from './gazetteer';
import { firstFrom, inOrder, lastBefore, type Found, type Scanner, type Span } from './scanner';
import { NOT_A_NAME, TITLE, TRAVELLER, WEEKDAYS } from './vocabulary';

/** Everyone whom a text names, whether they travel or not. */
export interface WrittenNames {
  all: Found<string>[];
  /** Under a label such as "Passengers", or as tickets write them. */
  formal: Found<string>[];
  labels: Span[];
  /** Beneath the passengers, and taken for no name. */
  headings: Found<string>[];
  roster: Roster;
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
const WORDS = `(?:[A-Z]\\. ?){0,2}${WORD}(?: (?:${PARTICLE} ){0,2}${WORD}){0,4}`;
const NAME = new RegExp(`^${WORDS}(?:(?: ?/ ?|, )${WORDS})?`);
const NAME_IN_COLUMNS = new RegExp(`^${WORD} {2}${WORDS}`);
const TITLES = new RegExp(`^(?:(?:${TITLE})\\.? {1,2}|D\\. (?=\\w+ \\w)|M\\. ){1,2}`, 'i');
const TITLE_WORD = new RegExp(`\\b(?:${TITLE})\\b\\.?`, 'gi');
/** "VARGA/ILKAMS" */
const JOINED_TITLE = /(?<=[A-Z]{3})(?:MRS?|MISS|MSTR|(?<!\b(?:SHA|ADA|WILLIA))MS)$/;
const BEFORE_A_NAME = new RegExp(`\\b(?:${TITLE})\\.? (?= ?[a-z])`, 'gi');
const AS_ON_TICKETS =
  /(?<![\w/'-])(?!(?:[A-Z]{1,30} )?(?:FUE?R|POUR|PARA|PER|VOOR) )[A-Z][A-Za-z'-]{1,30}(?:(?<![a-z]) [A-Z][A-Z'-]{1,30}){0,2} ?\/ ?[A-Z][A-Za-z'-]{1,30}(?: [A-Z][A-Za-z'-]{0,30}){0,2}? ?(?:MRS?|MS|MISS|MSTR|DR|Mrs?|Ms|Miss)\b/g;
const BULLET = /^[\s:*•|-]{0,6}(?:#?\d{1,2}(?:[.):]| -)? {0,2}\n?)?[\s:]{0,3}/;
/** A label may come in two languages: "Billete/Ticket:". */
const ENDS_A_LABEL = /^(?: ?\/ ?[A-Za-z][A-Za-z ]{0,24})? ?:/;
const STARTS_A_SENTENCE = /^[\w-]{0,20} (?!and |und |et |seat )[a-z]{2,20} [A-Za-z]/;
const ENDS_IN_A_WEEKDAY = new RegExp(` .* (?:${WEEKDAYS.join('|')})$`, 'i');
/** After a name in capitals, "JAE-MIN" may be part of it. */
const CODE_AFTER_A_NAME = /(?<=[a-z] [A-Z][a-z]{1,30}) [A-Z]{2,3}\b.*/;
const PERK_AFTER_A_NAME =
  /(?<=\w[ /][\w'-]{1,30}) (?:priority|speedy|standard|extra|window|aisle|premium|executive|platinum|vegetarian|tessera|carte|tarjeta|vielflieger\w*)\b.*/i;
/** A title ends a whole name, or after a stroke starts the next. */
const AFTER_A_TITLE =
  /(?<=\w[ /,]{1,3}[\w'-]{1,30})(?: \/ (?:mrs?|ms|miss)\b.*)|(?<=\w[ /,]{1,3}[\w'-]{1,30} (?:mrs?|ms|miss)) .*|(?<=\w [\w'-]{2,30}) m$/i;
/** A seat, a ticket, a birthday, a bag or an age. */
const PASSENGER_CELL =
  /\b\d\d?[A-K]\b|\d{3}[- ]?\d{10}\b|\b(?:19|20)\d\d\b|withheld|kg\b|\b(?:ad(?:ul)?t|erw|seat|child)/i;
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
  let written = ((title.endsWith('  ') ? NAME_IN_COLUMNS.exec(ahead) : null) ?? NAME.exec(ahead))?.[0] ?? '';
  // The last word may be the label of what follows.
  if (
    /^(?:.{2}(?::|\.?[°º]| ?#)| N\.)/.test(ahead.slice(written.length - 2)) &&
    written.split(' ').length > 2
  )
    written = written.slice(0, written.lastIndexOf(' '));
  // Or the airline or scheme of a frequent flyer's number.
  if (/^ \d{6}/.test(ahead.slice(written.length)))
    written = written.replace(/(?<= \S+) [A-Z]{2}$|(?<=^[A-Z]{4,} [A-Z]{4,}) [A-Z][a-z].*/, '');
  if (/ .*, /.test(written)) written = written.slice(0, written.indexOf(','));
  written = written.replace(/ ([A-Z]{3})-([A-Z]{3})$/, (route, ...[from, to]: string[]) =>
    [from, to].every((code = '') => REGULAR_AIRPORTS.has(code)) ? '' : route,
  );
  written = written.replace(CODE_AFTER_A_NAME, '').replace(PERK_AFTER_A_NAME, '').replace(AFTER_A_TITLE, '');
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

/** In "GERMANY MOELLER/JUERGEN MR", an address has run into one of the team. */
function startsTooEarly(name: string, { known, match }: Roster): boolean {
  const [first = '', ...others] = nameWords(name.split('/', 1)[0] ?? '');
  const rest = withoutTitle(name.replace(/^[^/]* (?=[^ /]+ ?\/)/, ''));
  return others.length > 0 && first.length > 3 && !known.has(first) && !!match(rest).person;
}

function isMarseille(scanner: Scanner, title: Span): boolean {
  return (
    scanner.written(title) === 'MRS ' &&
    /mars(?:eille|ella|iglia)|provence/i.test(scanner.before(title, 24) + scanner.after(title, 12))
  );
}

function isLabel(scanner: Scanner, word: Span): boolean {
  return (
    /^[*?]{0,2} ?#?\(?\d{0,2}\)? ?(?::|-|\||$| {2})/.test(scanner.after(word, 10)) ||
    /for$/i.test(scanner.written(word))
  );
}

/** The names after a label, on its line or on those below. */
function listAfter(scanner: Scanner, label: Span, until: number): Found<string>[] {
  const names: Found<string>[] = [];
  if (!isLabel(scanner, label)) return names;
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

/** Any heading reads like a name. Beneath one of the team, a line needs a title, a number, a passenger's cell or a known word. */
function headingsIn(
  scanner: Scanner,
  [first, ...others]: Found<string>[],
  known: Set<string>,
): Found<string>[] {
  const isFamiliar = ({ value }: Found<string>): boolean => nameWords(value).some((word) => known.has(word));
  const isBare = (name: Found<string>): boolean =>
    !scanner.before(name) &&
    !PASSENGER_CELL.test(scanner.after(name)) &&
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
    /(?<![\w@.'-])[A-Z][A-Za-z'-]{1,30}(?:(?:,? {1,2}| ?\/ ?|(?<=^\S{2,30})\n(?=\S{2,30}$))[A-Za-z'-]{1,30}){1,4}/gm,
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

/** Takes the names out of the text, since Florence and Sofia are airports too. */
export function takeNames(scanner: Scanner, team: string[]): WrittenNames {
  const labels = scanner.find(TRAVELLER, (_, span) =>
    /\b(?:hotel|company|agency|airline|group|trip|event|project|account|team|bank|fare|product|file|user|business|programme) $/i.test(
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
      NOT_A_NAME.test(name) || startsTooEarly(name, roster) ? null : withoutTitle(scanner.written(span)),
    )
    .filter(isFree(listed));
  const formal = inOrder(listed, ticketed);
  const titled = scanner
    .find(BEFORE_A_NAME, (_, span) =>
      isFree(formal)(span) && !isMarseille(scanner, span) ? nameAt(scanner, span.start) : null,
    )
    .map(({ value }) => value)
    .filter(isFree(formal));
  const marked = inOrder(formal, titled);
  const ofTeam = teamMentions(scanner, roster).filter(isFree(marked));
  const all = scanner.remove(inOrder(marked, ofTeam));
  return {
    all,
    formal,
    labels: labels.filter((label) => isLabel(scanner, label)),
    headings: [...headings],
    roster,
  };
}
