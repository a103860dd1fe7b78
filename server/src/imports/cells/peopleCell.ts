import { nameMatcher } from '@crew-travel/contract/people/names';
import type { Person } from '@crew-travel/contract/people/people';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { foldText } from '@crew-travel/contract/text/matching';
import { bareWord } from '../importer/columns';
import { quoted, type Place, type Questions } from '../importer/questions';

const MAX_CANDIDATES = 8;
const NOBODY = /^(-*|n\/a|none|nobody)$/i;
const EVERYONE = /^(all|everyone|everybody|all(crew|staff|team)|(whole)?team)$/;

/** The ids of the people that a cell names, or null while a question about one is open. */
export type PeopleReader = (place: Place) => string[] | null;

export function peopleReader(team: Person[], party: Set<string>, questions: Questions): PeopleReader {
  const present = team.filter(({ state }) => state !== 'deactivated');
  const presentIds = new Set(present.map(({ id }) => id));
  const byEmail = new Map(present.map((person) => [person.email, person]));
  const findName = nameMatcher(present);
  const findLeaver = nameMatcher(team.filter(({ id }) => !presentIds.has(id)));
  const groups = new Map<string, string[]>();
  for (const { id, groups: own } of present) for (const group of own) appendTo(groups, bareWord(group), id);

  const lookedUp = new Map<string, ReturnType<typeof findName>>();
  function lookUp(typed: string) {
    // Tickets can run the title into the first name: VARGA/ILKAMS.
    const found = lookedUp.get(typed) ?? findName(typed);
    const retried = found.candidates.length === 0 && /\/\w+(MRS?|MS|MISS)$/.test(typed);
    const match = retried ? findName(typed.replace(/(MRS?|MS|MISS)$/, '')) : found;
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

  function askWho(typed: string, place: Place): string[] | null {
    const group = groups.get(bareWord(typed));
    const { candidates } = lookUp(typed);
    const offers: [string, string, string[]][] = candidates
      .slice(0, MAX_CANDIDATES)
      .map(({ id, displayName, email }) => [id, `${displayName} (${email})`, [id]]);
    if (group) offers.push(['group', `The group of ${group.length}`, group]);
    else if (EVERYONE.test(bareWord(typed))) {
      const travelling = [...party].filter((id) => presentIds.has(id));
      offers.push(['team', `The whole team (${present.length})`, [...presentIds]]);
      if (travelling.length > 0)
        offers.push(['party', `The travel party (${travelling.length})`, travelling]);
    }
    const unknown = findLeaver(typed).person ? 'has left the team' : 'is no name, email or group in the team';
    const topic = `who ${foldText(typed)}`;
    const answer = questions.ask({
      // "Varga" can be one sister in this row and the other in the next.
      key: candidates.length > 1 ? `${topic} ${place.row}` : topic,
      topic,
      place,
      message: offers.length > 0 ? `Who is ${quoted(typed)}?` : `${quoted(typed)} ${unknown}.`,
      choices: [
        ...offers.map(([value, label]) => [value, label] as const),
        ['nobody', 'Leave this name out'],
      ],
      remedy: 'person',
      accepts: (id) => presentIds.has(id),
    });
    if (answer === null) return null;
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
      const isPair = next !== undefined && !certainly(piece) && lookUp(pair).candidates.length > 0;
      names.push(isPair ? pair : piece);
      if (isPair) at++;
    }
    return names;
  }

  function readList(text: string, place: Place): string[] | null {
    const found = text
      .split(/[;\n]/)
      .map((part) => part.trim())
      .filter((part) => !NOBODY.test(part))
      .flatMap(namesIn)
      .map((name) => certainly(name) ?? askWho(name, place));
    return found.includes(null) || questions.tooMany ? null : found.flatMap((ids) => ids ?? []);
  }

  return (place) => {
    if (place.value.length > 100_000) return questions.askToMend(place, 'This cell names too many people.');
    const [wanted = '', ...others] = place.value.split(/\b(?:except|without|excluding) /i);
    const [ids, excepted] = [readList(wanted, place), readList(others.join(';'), place)];
    return ids && excepted && [...new Set(ids)].filter((id) => !excepted.includes(id)).sort();
  };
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
    team.map(({ id, displayName, email }) => [id, isClear(displayName) ? displayName : email]),
  );
  return (userId) => written.get(userId) ?? '';
}
