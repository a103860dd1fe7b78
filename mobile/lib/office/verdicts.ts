import { sameValue } from '@crew-travel/contract/common/sameValue';
import type { Person } from '@crew-travel/contract/people/people';
import type { Correction } from '@crew-travel/contract/people/peopleReview';
import { isOnTeam } from './peopleWords';

/** All that the review after a restore settles about one person. */
export type Verdict = Required<Omit<Correction, 'userId'>>;

export interface Reviewed {
  person: Person;
  verdict: Verdict;
  /** Where it differs from the backup. */
  changes: Partial<Verdict>;
}

function asBackedUp(person: Person): Verdict {
  const { email, role, representedUserIds } = person;
  const standing = isOnTeam(person) ? 'stays' : 'left';
  return { standing, email, role, representedUserIds, deletionWithdrawn: false };
}

/** Each person as the review would leave them: only a manager who stays represents, and only crew who stay. */
export function withVerdicts(people: Person[], given: Record<string, Verdict>): Reviewed[] {
  const chosenFor = (person: Person): Verdict => {
    const { standing, deletionWithdrawn, ...details } = given[person.id] ?? asBackedUp(person);
    return { ...asBackedUp(person), ...(standing === 'stays' && details), standing, deletionWithdrawn };
  };
  const staysAs = (role: Person['role']): Set<string> =>
    new Set(
      people
        .filter((person) => chosenFor(person).standing === 'stays' && chosenFor(person).role === role)
        .map(({ id }) => id),
    );
  const [crew, managers] = [staysAs('crew'), staysAs('manager')];
  return people.map((person) => {
    const chosen = chosenFor(person);
    const drivers = chosen.representedUserIds.filter((id) => managers.has(person.id) && crew.has(id));
    const verdict = { ...chosen, representedUserIds: drivers.sort() };
    const changed = Object.entries(verdict).filter(
      ([field, value]) => !sameValue(value, Reflect.get(asBackedUp(person), field)),
    );
    return { person, verdict, changes: Object.fromEntries(changed) };
  });
}

export function isCorrected({ changes }: Reviewed): boolean {
  return Object.keys(changes).length > 0;
}
