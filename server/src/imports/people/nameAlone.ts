import { nameMatcher } from '@crew-travel/contract/people/names';
import type { Person } from '@crew-travel/contract/people/people';
import { foldText } from '@crew-travel/contract/text/matching';
import { toldApart } from '../cells/peopleCell';
import { quoted, type Place, type Questions } from '../importer/questions';

/** Says whom a row with no email means: someone known, someone new, or null while that is a question. */
export function nameAloneFinder(
  team: Person[],
  listedEmails: Set<string>,
  questions: Questions,
): (name: string, place: Place) => { known?: Person } | null {
  const findName = nameMatcher(team.filter(({ email }) => !listedEmails.has(email)));
  const rowOf = new Map<string, number | null>();

  function askWho(name: string, place: Place, candidates: Person[]): { known?: Person } | null {
    const answer = questions.ask({
      key: `named ${place.row}`,
      topic: `named ${foldText(name)}`,
      place,
      message: `Who is ${quoted(name)}?`,
      choices: [
        ...candidates.map((person) => [person.id, toldApart(person)] as const),
        ['other', 'Add another person'],
      ],
    });
    return answer === null ? null : { known: candidates.find(({ id }) => id === answer) };
  }

  return (name, place) => {
    const { person, candidates } = findName(name);
    const found =
      person || candidates.length === 0 ? { known: person ?? undefined } : askWho(name, place, candidates);
    if (!found) return null;
    const identity = found.known?.id ?? foldText(name);
    if (rowOf.has(identity))
      return questions.askToMend(
        place,
        `Row ${rowOf.get(identity)} has this name too, and no email tells them apart.`,
      );
    rowOf.set(identity, place.row);
    return found;
  };
}
