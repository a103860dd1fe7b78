import { displayNameSchema, type Role } from '@crew-travel/contract/people/accounts';
import { phoneSchema } from '@crew-travel/contract/common/schemas';
import { nameMatcher } from '@crew-travel/contract/people/names';
import { newPersonSchema, type Person } from '@crew-travel/contract/people/people';
import type { ImportPreview } from '@crew-travel/contract/imports/sheets';
import { checkedCell, codeCell } from '../cells/fieldCell';
import { bareWord } from '../importer/columns';
import type { Habits } from '../importer/habits';
import { Losses } from '../importer/losses';
import { printOf } from '../importer/merge';
import type { SheetUpload } from '../importer/planImport';
import { previewOf } from '../importer/preview';
import { Questions, quoted } from '../importer/questions';
import { readTable, type TableRow } from '../importer/table';
import { nameIn } from '../cells/nameColumns';
import { PEOPLE_LAYOUT, type PersonColumn } from './layout';
import { lastSaidOf, mergePerson, type Entry } from './mergePerson';
import { nameAloneFinder } from './nameAlone';

const ROLES: Record<Role, RegExp> = {
  crew: /^(crew|driver|mechanic|engineer|staff)s?$/,
  manager: /^(manager|drivermanager|agent)$/,
  coordinator: /^coordinator$/,
};

function roleIn(row: TableRow<PersonColumn>, questions: Questions): string | null {
  const word = bareWord(row.text('role'));
  const known = word && Object.entries(ROLES).find(([, pattern]) => pattern.test(word))?.[0];
  return (
    known ??
    questions.ask({
      key: `role ${word}`,
      topic: 'role',
      rememberAs: `role ${word}`,
      place: row.place('role'),
      message: `What may a ${quoted(row.text('role'))} do in the app?`,
      choices: [
        ['crew', 'Crew: their own plan'],
        ['manager', 'Manager: acts for drivers'],
        ['coordinator', 'Coordinator: the whole office'],
      ],
    })
  );
}

function readEntries(
  rows: TableRow<PersonColumn>[],
  team: Person[],
  takenElsewhere: Set<string>,
  questions: Questions,
  losses: Losses,
): Entry[] {
  const byListedEmail = new Map(team.map((person) => [lastSaidOf(person, questions).email, person]));
  const byEmail = new Map(team.map((person) => [person.email, person]));
  const listed = new Set(rows.map((row) => row.text('email').toLowerCase()).filter(Boolean));
  const findUnlisted = nameMatcher(
    team.filter(({ email, state }) => !listed.has(email) && state !== 'deactivated'),
  );
  const spellings = new Map(team.flatMap(({ groups }) => groups.map((group) => [bareWord(group), group])));
  const spelt = (group: string): string => {
    const word = bareWord(group) || group;
    return spellings.get(word) ?? (spellings.set(word, group) && group);
  };
  const rowOfEmail = new Map<string, number>();
  const findByNameAlone = nameAloneFinder(team, listed, questions);
  const listedByName = new Set(
    rows.map((row) => !row.text('email') && findUnlisted(nameIn(row).value).person),
  );
  const matched = new Set<string>();

  function readEntry(row: TableRow<PersonColumn>): Entry | null {
    const [namePlace, emailPlace] = [nameIn(row), row.place('email')];
    const name = checkedCell(
      {
        ...namePlace,
        value: namePlace.value.replace(/^([^,]+), *([^,]{4,}|[^,.JS]+)$/, '$2 $1').replace(/\s+/g, ' '),
      },
      displayNameSchema,
      questions,
    );
    const email = checkedCell(
      { ...emailPlace, value: emailPlace.value.replace(/^mailto:/i, '') },
      newPersonSchema.shape.email.unwrap(),
      questions,
    );
    const [phone, role] = [codeCell(row.place('phone'), phoneSchema, questions), roleIn(row, questions)];
    const groups = [
      ...new Set(
        row
          .text('groups')
          .split(/[;,|\n]/)
          .flatMap((group) => group.trim() || [])
          .map(spelt),
      ),
    ];
    const groupFault = newPersonSchema.shape.groups.safeParse(groups).error?.issues[0]?.message;
    if (groupFault) return questions.askToMend(row.place('groups'), groupFault);
    if (name === '') return questions.askToMend(namePlace, 'This row has no name.');
    if (name === null || email === null || phone === null || role === null) return null;
    const said = { email, displayName: name, role, phone, groups: groups.sort().join(', ') };
    if (email === '') {
      const named = findByNameAlone(name, namePlace);
      return named && mergePerson(row, said, named.known, questions, losses);
    }
    if (rowOfEmail.has(email))
      return questions.askToMend(emailPlace, `Row ${rowOfEmail.get(email)} has this address too.`);
    if (takenElsewhere.has(email))
      return questions.askToMend(emailPlace, `${email} already has an account on this server.`);
    rowOfEmail.set(email, row.number);

    const formerly = byListedEmail.get(printOf(email));
    let known = byEmail.get(email) ?? (formerly && !listed.has(formerly.email) ? formerly : undefined);
    const namesake = known ? null : findUnlisted(name).person;
    if (namesake?.email === '')
      known = matched.has(namesake.id) || listedByName.has(namesake) ? undefined : namesake;
    else if (namesake) {
      const message = `${namesake.displayName} is already in the team, as ${namesake.email}.`;
      const choices = [
        ['same', 'Change their address'],
        ['other', 'Add another person'],
      ] as const;
      const answer = questions.ask({
        key: `namesake ${row.number}`,
        topic: 'namesake',
        place: emailPlace,
        message,
        choices: [...choices],
      });
      if (!answer) return null;
      if (answer === 'same') known = namesake;
    }
    if (known) matched.add(known.id);
    return mergePerson(row, said, known, questions, losses);
  }
  return rows.flatMap((row) => (questions.tooMany ? [] : (readEntry(row) ?? [])));
}

export default async function readPeople(
  { bytes, choices }: SheetUpload,
  team: Person[],
  habits: Habits,
  takenElsewhere: (emails: string[]) => Promise<Set<string>>,
): Promise<{ preview: ImportPreview; entries: Entry[]; newHabits: Habits }> {
  const questions = new Questions(choices.answers, habits);
  const losses = new Losses(choices.remove);
  const table = readTable(bytes, PEOPLE_LAYOUT, choices, questions);
  const taken = await takenElsewhere(
    table.rows.map((row) =>
      row
        .text('email')
        .toLowerCase()
        .replace(/^mailto:/, '')
        .trim(),
    ),
  );
  const entries = readEntries(table.rows, team, taken, questions, losses);
  const rows = entries.map(({ shown }) => shown);
  return { preview: previewOf(table, rows, questions, losses.list), entries, newHabits: questions.newHabits };
}
