import type { ImportRow } from '@crew-travel/contract/imports/sheets';
import type { Role } from '@crew-travel/contract/people/accounts';
import { nameMatcher } from '@crew-travel/contract/people/names';
import type { NewPerson, Person } from '@crew-travel/contract/people/people';
import { namesOf } from '@crew-travel/contract/plan/fields';
import { countedPeople } from '@crew-travel/contract/text/counts';
import { staffRowOf } from '../importer/habits';
import type { Losses } from '../importer/losses';
import { printOf, printsOf, sheetWins, type Prints } from '../importer/merge';
import { previewRow } from '../importer/preview';
import type { Questions } from '../importer/questions';
import type { TableRow } from '../importer/table';
import { PEOPLE_LAYOUT, type PersonColumn } from './layout';

const COLUMN_OF = {
  displayName: 'name',
  email: 'email',
  role: 'role',
  phone: 'phone',
  groups: 'groups',
} as const;
type PersonValues = Record<keyof typeof COLUMN_OF, string>;

export interface Entry {
  shown: ImportRow;
  person: NewPerson & { email: string };
  knownId: string | undefined;
  /** What staff lists have now said of them. */
  prints: Prints;
}

export function lastSaidOf({ id }: Person, questions: Questions): Prints {
  return JSON.parse(questions.recall(staffRowOf(id)) ?? '{}') as Prints;
}

function isRoleGivenUp(
  { id, displayName, role, representedUserIds }: Person,
  next: string,
  losses: Losses,
): boolean {
  if (role !== 'coordinator' && representedUserIds.length === 0) return true;
  return losses.offer(`role ${id} ${next}`, {
    message: `${displayName} stops being a ${role}`,
    detail:
      role === 'coordinator'
        ? 'They lose the office.'
        : `They no longer act for ${countedPeople(representedUserIds.length)}.`,
  });
}

/** A row beside the person it names. An empty cell says nothing, and an edit made in the app is kept. */
export function mergePerson(
  row: TableRow<PersonColumn>,
  said: PersonValues,
  known: Person | undefined,
  questions: Questions,
  losses: Losses,
): Entry {
  const values: PersonValues = known
    ? { ...known, groups: known.groups.toSorted().join(', ') }
    : { ...said, role: said.role || 'crew' };
  const prints = known ? lastSaidOf(known, questions) : printsOf(values);
  const changes: ImportRow['changes'] = [];
  const hasLeft = known?.state === 'deactivated';

  for (const field of namesOf(COLUMN_OF)) {
    const [base, app, sheet] = [prints[field], values[field], said[field]];
    if (!known || hasLeft || !sheet) continue;
    prints[field] = printOf(sheet);
    if (field === 'displayName' && nameMatcher([known])(sheet).person) continue;
    const { label } = PEOPLE_LAYOUT.columns[COLUMN_OF[field]];
    const wins = sheetWins({ base, app, sheet }, questions, () => ({
      key: `differs ${row.number} ${field}`,
      place: row.place(COLUMN_OF[field]),
      subject: `${known.displayName}: ${label}`,
      inApp: app,
      inSheet: sheet,
    }));
    if (!wins) continue;
    if (field === 'role' && !isRoleGivenUp(known, sheet, losses)) {
      prints.role = base;
      continue;
    }
    values[field] = sheet;
    changes.push({ field: label, from: app, to: sheet });
  }

  const { email, displayName, phone, role } = values;
  const groups =
    known && values.groups !== said.groups ? known.groups : said.groups.split(', ').filter(Boolean);
  const facts = {
    row: row.number,
    when: role,
    title: displayName,
    detail: [email || 'No email', ...groups].join(' · '),
  };
  const shown = hasLeft
    ? previewRow('skipped', { ...facts, detail: 'Has left the team' })
    : previewRow(known ? (changes.length > 0 ? 'changed' : 'unchanged') : 'new', { ...facts, changes });
  return {
    shown,
    person: { email, displayName, phone, role: role as Role, groups },
    knownId: known?.id,
    prints,
  };
}
