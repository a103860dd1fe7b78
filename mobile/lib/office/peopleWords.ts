import type { Person } from '@crew-travel/contract/people/people';
import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import { listInWords } from '@crew-travel/contract/text/counts';

const MOST_EXCEPTIONS = 2;
const MOST_NAMES = 3;

export function isOnTeam(person: Person): boolean {
  return person.state !== 'deactivated';
}

/** Each group's current members, by group name. */
export function groupsOf(people: readonly Person[]): Map<string, Person[]> {
  const groups = new Map<string, Person[]>();
  for (const person of people.filter(isOnTeam))
    for (const group of person.groups) appendTo(groups, group, person);
  return new Map([...groups].sort(([a], [b]) => a.localeCompare(b)));
}

/** Says a set of people as the office would: "Mechanics except Ilka Varga, Zoë Ferrán". */
export function peopleDescriber(
  people: readonly Person[],
  partyIds?: ReadonlySet<string>,
): (userIds: readonly string[]) => string {
  const team = people.filter(isOnTeam);
  const party = team.filter(({ id }) => partyIds?.has(id));
  const sets = [['Everyone', team] as const, ...groupsOf(people)].sort(([, a], [, b]) => b.length - a.length);
  const names = new Map(people.map(({ id, displayName }) => [id, displayName]));

  return (userIds) => {
    const chosen = new Set(userIds);

    const unsaid = new Set(userIds);
    const whole: string[] = [];
    const partial: string[] = [];
    for (const [name, members] of chosen.size > 2 ? sets : []) {
      if (members.length > chosen.size + MOST_EXCEPTIONS) continue;
      const missing = members.filter(({ id }) => !chosen.has(id));
      const fresh = members.filter(({ id }) => unsaid.has(id));
      if (missing.length > MOST_EXCEPTIONS || fresh.length < 2 * (missing.length + 1)) continue;
      if (missing.length === 0) whole.push(name);
      else partial.push(`${name} except ${missing.map(({ displayName }) => displayName).join(' and ')}`);
      for (const { id } of members) unsaid.delete(id);
    }
    const rest = [...unsaid].map((id) => names.get(id) ?? FORMER_MEMBER).sort((a, b) => a.localeCompare(b));
    const isParty =
      party.length < team.length && chosen.size === party.length && party.every(({ id }) => chosen.has(id));
    const isOneGroup =
      whole.length + partial.length === 1 && rest.length === 0 && !partial[0]?.startsWith('Everyone except');
    if (isParty && chosen.size > MOST_NAMES && !isOneGroup) return 'Travel party';
    const said = [...whole, ...rest];
    const named = rest.length > MOST_NAMES ? listInWords(said, whole.length + MOST_NAMES) : said.join(', ');
    // Semicolons keep the people who follow an exception from reading as part of it.
    return [...partial, named].filter(Boolean).join('; ');
  };
}
