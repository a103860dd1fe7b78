import { displayNameSchema, type Role } from '@crew-travel/contract/people/accounts';
import { emailSchema, phoneSchema } from '@crew-travel/contract/common/schemas';
import { nameMatcher } from '@crew-travel/contract/people/names';
import { newPersonSchema, type NewPerson, type Person } from '@crew-travel/contract/people/people';
import type { ImportPreview, ImportRow } from '@crew-travel/contract/imports/sheets';
import { checkedCell, codeCell } from '../cells/fieldCell';
import { bareWord, type Layout } from '../importer/columns';
import type { SheetUpload } from '../importer/planImport';
import { previewOf, previewRow } from '../importer/preview';
import { Questions, quoted } from '../importer/questions';
import { readTable, type TableRow } from '../importer/table';
import { NAME_COLUMNS, nameIn } from '../cells/nameColumns';

const columns = {
  name: { label: 'Name', headings: 'name fullname displayname person crewmember member employee who' },
  ...NAME_COLUMNS,
  email: { label: 'Email', headings: 'email emailaddress workemail mail' },
  groups: { label: 'Groups', headings: 'groups group department dept section', repeats: true },
  phone: {
    label: 'Phone',
    headings: 'phone mobile phonenumber mobilenumber mobilephone phoneno telephone tel cell',
  },
  role: { label: 'Role', headings: 'role approle access' },
};
type PersonColumn = keyof typeof columns;
const PEOPLE_LAYOUT: Layout<PersonColumn> = { columns, needs: [['name', 'lastName'], ['email']] };

const ROLES: Record<Role, RegExp> = {
  crew: /^(crew|driver|mechanic|engineer|staff)s?$/,
  manager: /^(manager|drivermanager|agent)$/,
  coordinator: /^coordinator$/,
};
const SHOWN = {
  displayName: 'Name',
  email: 'Email',
  role: 'Role',
  phone: 'Phone',
  groups: 'Groups',
} as const;

interface Entry {
  shown: ImportRow;
  person: NewPerson;
  knownId: string | undefined;
}

function roleIn(row: TableRow<PersonColumn>, questions: Questions): string | null {
  const word = bareWord(row.text('role'));
  const known = word && Object.entries(ROLES).find(([, pattern]) => pattern.test(word))?.[0];
  return (
    known ??
    questions.ask({
      key: `role ${word}`,
      topic: 'role',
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
): Entry[] {
  const byEmail = new Map(team.map((person) => [person.email, person]));
  const listed = new Set(rows.map((row) => row.text('email').toLowerCase()));
  const findUnlisted = nameMatcher(
    team.filter(({ email, state }) => !listed.has(email) && state !== 'deactivated'),
  );
  const spellings = new Map(team.flatMap(({ groups }) => groups.map((group) => [bareWord(group), group])));
  const spelt = (group: string): string => {
    const word = bareWord(group) || group;
    return spellings.get(word) ?? (spellings.set(word, group) && group);
  };
  const rowOfEmail = new Map<string, number>();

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
      emailSchema,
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
    if (email === '')
      return questions.askToMend(
        emailPlace,
        'Everyone needs an email address of their own, to sign in with.',
      );
    if (name === null || email === null || phone === null || role === null) return null;
    if (rowOfEmail.has(email))
      return questions.askToMend(emailPlace, `Row ${rowOfEmail.get(email)} has this address too.`);
    if (takenElsewhere.has(email))
      return questions.askToMend(emailPlace, `${email} already has an account on this server.`);
    rowOfEmail.set(email, row.number);

    let known = byEmail.get(email);
    const namesake = known ? null : findUnlisted(name).person;
    if (namesake) {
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
    const person = {
      email,
      displayName:
        known && (name === known.displayName || nameMatcher([known])(name).person) ? known.displayName : name,
      role: (role || known?.role || 'crew') as Role,
      phone: phone || known?.phone || '',
      groups: groups.length > 0 ? groups : (known?.groups ?? []),
    };
    const changes = (Object.keys(SHOWN) as (keyof typeof SHOWN)[])
      .map((field) => ({
        field: SHOWN[field],
        from: [known?.[field]].flat().sort().join(', '),
        to: [person[field]].flat().sort().join(', '),
      }))
      .filter(({ from, to }) => known && from !== to);
    const facts = {
      row: row.number,
      when: person.role,
      title: person.displayName,
      detail: [email, ...person.groups].join(' · '),
    };
    const shown =
      known?.state === 'deactivated'
        ? previewRow('skipped', { ...facts, detail: 'Has left the team' })
        : previewRow(known ? (changes.length > 0 ? 'changed' : 'unchanged') : 'new', { ...facts, changes });
    return { shown, person, knownId: known?.id };
  }
  return rows.flatMap((row) => (questions.tooMany ? [] : (readEntry(row) ?? [])));
}

export default async function readPeople(
  { bytes, choices }: SheetUpload,
  team: Person[],
  takenElsewhere: (emails: string[]) => Promise<Set<string>>,
): Promise<{ preview: ImportPreview; newcomers: NewPerson[]; edits: Map<string, NewPerson> }> {
  const questions = new Questions(choices.answers);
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
  const entries = readEntries(table.rows, team, taken, questions);
  return {
    preview: previewOf(
      table,
      entries.map(({ shown }) => shown),
      questions,
    ),
    newcomers: entries.flatMap(({ knownId, person }) => (knownId ? [] : [person])),
    edits: new Map(
      entries.flatMap(({ knownId, person, shown }) =>
        knownId && shown.outcome === 'changed' ? [[knownId, person]] : [],
      ),
    ),
  };
}
