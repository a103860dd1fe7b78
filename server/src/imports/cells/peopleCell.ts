import { withoutTitles } from '@crew-travel/contract/people/nameForms';
import { nameMatcher, shortNameMatcher } from '@crew-travel/contract/people/names';
import type { Person } from '@crew-travel/contract/people/people';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { foldText, wordsOf } from '@crew-travel/contract/text/matching';
import { bareWord } from '../importer/columns';
import { quoted, type Place, type Questions } from '../importer/questions';

const MAX_CANDIDATES = 8;
const MAX_LIKELY = 3;
const NOBODY = /^(-*|n\/a|none|nobody)$/i;
export const EVERYONE = /^(all|everyone|everybody|all(crew|staff|team)|(whole)?team)$/;

/** The ids of the people that a cell names, or null while a question about one is open. */
export type PeopleReader = (place: Place) => string[] | null;

export interface Naming {
  ids: string[];
  /** What was written, with people as ids. It stays the same when a group's members change. */
  terms: string[];
}

export interface NamingReader {
  inCell(place: Place): Naming | null;
  /** For where there is little room: a first name, a surname or initials that fit one person are enough. */
  inShort(place: Place, among?: (person: Person) => boolean): Naming | null;
}

export function peopleReader(team: Person[], party: Set<string>, questions: Questions): PeopleReader {
  const { inCell } = namingReader(team, party, questions);
  return (place) => inCell(place)?.ids ?? null;
}

/** Someone with no email gets a stand-in, so that an export tells two of one name apart. */
function addressOf({ id, email, displayName }: Person): string {
  return email || `${[...wordsOf(displayName), id.slice(0, 6)].join('.')}@no-email`;
}

export function toldApart({ displayName, email, groups }: Person): string {
  return `${displayName} (${email || groups.join(', ') || 'no email'})`;
}

/** "Mech", "DRV" and "Engineering" may each mean a group. Both are bare words. */
export function isShortForGroup(word: string, group: string): boolean {
  if (word.length < 3 || word.length > group.length + 3) return word === group;
  return (
    word.startsWith(group.slice(0, Math.max(6, group.length - 1))) ||
    new RegExp(`^${[...word].map((letter, at) => (at ? `[^${letter}]*` : '') + letter).join('')}`, 'u').test(
      group,
    )
  );
}

export function joinNamings(namings: (Naming | null)[]): Naming | null {
  if (namings.includes(null)) return null;
  const all = (part: keyof Naming): string[] =>
    [...new Set(namings.flatMap((own) => own?.[part] ?? []))].sort();
  return { ids: all('ids'), terms: all('terms') };
}

export function namingReader(team: Person[], party: Set<string>, questions: Questions): NamingReader {
  const present = team.filter(({ state }) => state !== 'deactivated');
  const presentIds = new Set(present.map(({ id }) => id));
  const byEmail = new Map(present.map((person) => [addressOf(person), person]));
  const findName = nameMatcher(present);
  const findShort = shortNameMatcher(present);
  const findLeaver = nameMatcher(team.filter(({ id }) => !presentIds.has(id)));
  const groups = new Map<string, string[]>();
  for (const { id, groups: own } of present) for (const group of own) appendTo(groups, bareWord(group), id);
  const groupNames = new Set(present.flatMap((person) => person.groups));
  const shortForGroups = new Set<string>();

  const lookedUp = new Map<string, ReturnType<typeof findName>>();
  function lookUp(typed: string) {
    const match = lookedUp.get(typed) ?? findName(typed);
    lookedUp.set(typed, match);
    return match;
  }

  function certainly(typed: string): string[] | null {
    if (typed.includes('@')) {
      const [, email = ''] = /^(?:[^@]*[<(])?(?:mailto:)?([^\s<>()]+)[>)]?$/.exec(typed.toLowerCase()) ?? [];
      const person = byEmail.get(email);
      return person ? [person.id] : null;
    }
    const group = groups.get(bareWord(typed)) ?? groups.get(bareWord(typed.replace(/^all (the )?/i, '')));
    const { person } = lookUp(typed);
    return group && person ? null : (group ?? (person && [person.id]));
  }

  function askWho(typed: string, place: Place, candidates = lookUp(typed).candidates): string[] | null {
    const group = groups.get(bareWord(typed));
    const { likely = [] } = lookUp(typed);
    const offers: [string, string, string[]][] = (
      candidates.length > 0 ? candidates.slice(0, MAX_CANDIDATES) : likely.slice(0, MAX_LIKELY)
    ).map((person) => [person.id, toldApart(person), [person.id]]);
    if (group) offers.push(['group', `The group of ${group.length}`, group]);
    else if (EVERYONE.test(bareWord(typed))) {
      const travelling = [...party].filter((id) => presentIds.has(id));
      offers.push(['team', `The whole team (${present.length})`, [...presentIds]]);
      if (travelling.length > 0)
        offers.push(['party', `The travel party (${travelling.length})`, travelling]);
    } else {
      for (const name of groupNames) {
        const word = bareWord(name);
        if (isShortForGroup(bareWord(typed), word))
          offers.push([`group ${word}`, name, groups.get(word) ?? []]);
      }
    }
    const unknown = findLeaver(typed).person ? 'has left the team' : 'is no name, email or group in the team';
    const topic = `who ${foldText(typed)}`;
    const answer = questions.ask({
      // "Varga" can be one sister in this row and the other in the next.
      key: candidates.length > 1 ? `${topic} ${place.row}` : topic,
      topic,
      // It is asked again when the team gains someone else whom it could mean.
      rememberAs:
        candidates.length > 1 && place.row !== null
          ? undefined
          : `who ${withoutTitles(wordsOf(typed)).sort().join(' ')} ${offers
              .map(([value]) => value)
              .sort()
              .join()}`,
      place,
      message: offers.length > 0 ? `Who is ${quoted(typed)}?` : `${quoted(typed)} ${unknown}.`,
      choices: [
        ...offers.map(([value, label]) => [value, label] as const),
        ['nobody', 'Leave this name out'],
      ],
      remedy: 'person',
      name: typed,
      accepts: (id) => presentIds.has(id),
    });
    if (answer === null) return null;
    if (answer.startsWith('group ')) shortForGroups.add(bareWord(typed));
    return answer === 'nobody' ? [] : (offers.find(([value]) => value === answer)?.[2] ?? [answer]);
  }

  /** A comma can part two people, or a surname from its first name. */
  function namesIn(part: string): string[] {
    if (certainly(part) || lookUp(part).candidates.length > 0) return [part];
    const pieces = part.split(/[,&+|](?!\S*@)|,| and | \/ /i).flatMap((piece) => piece.trim() || []);
    const names: string[] = [];
    for (let at = 0; at < pieces.length && !questions.tooMany; at++) {
      const [piece = '', next] = pieces.slice(at, at + 2);
      const pair = `${piece}, ${next}`;
      const isPair =
        next !== undefined &&
        !certainly(piece) &&
        (lookUp(pair).candidates.length > 0 ||
          (!next.includes(' ') && !certainly(next) && !!lookUp(pair).likely?.length));
      names.push(isPair ? pair : piece);
      if (isPair) at++;
    }
    return names;
  }

  function readList(text: string, idsOf: (name: string) => string[] | null): Naming | null {
    const found = text
      .split(/[;\n]/)
      .map((part) => part.trim())
      .filter((part) => !NOBODY.test(part))
      .flatMap(namesIn)
      .map((name) => {
        const [ids, word] = [idsOf(name), bareWord(name.replace(/^all (the )?/i, ''))];
        return (
          ids && {
            ids,
            terms:
              groups.has(word) || shortForGroups.has(word) || EVERYONE.test(bareWord(name)) ? [word] : ids,
          }
        );
      });
    return questions.tooMany ? null : joinNamings(found);
  }

  function inCell(place: Place): Naming | null {
    if (place.value.length > 100_000) return questions.askToMend(place, 'This cell names too many people.');
    const [first = '', ...others] = place.value.split(/\b(?:except|without|excluding) /i);
    const idsOf = (name: string) => certainly(name) ?? askWho(name, place);
    const [wanted, excepted] = [readList(first, idsOf), readList(others.join(';'), idsOf)];
    if (!wanted || !excepted) return null;
    return {
      ids: wanted.ids.filter((id) => !excepted.ids.includes(id)),
      terms: [...wanted.terms, ...excepted.terms.map((term) => `-${term}`)],
    };
  }

  const inShort: NamingReader['inShort'] = (place, among = () => true) =>
    readList(place.value, (name) => {
      const sure = certainly(name) ?? groups.get(`${bareWord(name)}s`);
      if (sure) return sure;
      const called = findShort(name).filter(among);
      if (called.length === 1 && !groups.has(bareWord(name))) return called.map(({ id }) => id);
      return askWho(name, place, called.length > 0 ? called : undefined);
    });

  return { inCell, inShort };
}

/** How to write each person so that they read back as themselves: by name, or by email if that is unclear. */
export function peopleWriter(team: Person[]): (userId: string) => string {
  const findName = nameMatcher(team);
  const groups = new Set(team.flatMap((person) => person.groups.map(bareWord)));
  const isClear = (name: string): boolean =>
    !/[;:@\n]|\b(except|without|excluding) /i.test(name) &&
    !groups.has(bareWord(name)) &&
    !!findName(name).person;
  const written = new Map(
    team.map((person) => [person.id, isClear(person.displayName) ? person.displayName : addressOf(person)]),
  );
  return (userId) => written.get(userId) ?? '';
}
