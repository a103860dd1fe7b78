import { sameValue } from '../common/sameValue';
import type { Values } from './fields';
import type { Kind, Sides } from './kinds';
import { rowsByPerson } from './planRecords';

/** The least that can change: a field or, in a list of people, one detail of one person, such as their seat. */
export interface Part extends Sides<unknown> {
  field: string;
  person?: { userId: string; detail: string };
}

export const isMine = ({ seen, mine }: Part): boolean => !sameValue(seen, mine);
export const isTheirs = ({ seen, theirs }: Part): boolean => !sameValue(seen, theirs);

/** The parts that either side has changed, in the fields that `mine` holds. */
export function changedParts({ fields, defaults }: Kind, sides: Sides<Values>): Part[] {
  const isChanged = (part: Part): boolean => isMine(part) || isTheirs(part);
  return Object.entries(fields).flatMap(([field, { perPerson }]): Part[] => {
    const values = [sides.seen, sides.theirs, sides.mine].map(
      (side) => (field in side ? side : defaults)[field],
    );
    const part = ([seen, theirs, mine]: unknown[]): Part => ({ field, seen, theirs, mine });
    if (!(field in sides.mine) || !isChanged(part(values))) return [];
    if (!perPerson) return [part(values)];

    const lists = values.map((rows) => rowsByPerson(perPerson, rows));
    return [...new Set(lists.flatMap((list) => [...list.keys()]))].flatMap((userId) => {
      const held = lists.map((list) => perPerson.detailsOf(list.get(userId) ?? []));
      return Object.keys(perPerson.details)
        .map((detail) => ({ ...part(held.map((details) => details[detail])), person: { userId, detail } }))
        .filter(isChanged);
    });
  });
}

export function valueOfPart({ fields }: Kind, values: Values, { field, person }: Part): unknown {
  const perPerson = fields[field]?.perPerson;
  if (!person || !perPerson) return values[field];
  return perPerson.detailsOf(rowsByPerson(perPerson, values[field]).get(person.userId) ?? [])[person.detail];
}

/** The values with one side of these parts put in. */
export function withParts(
  { fields }: Kind,
  values: Values,
  parts: Part[],
  side: keyof Sides<unknown>,
): Values {
  const next = { ...values };
  for (const [field, { perPerson }] of Object.entries(fields)) {
    const own = parts.filter((part) => part.field === field);
    if (own[0] && !perPerson) next[field] = own[0][side];
    if (!own[0] || !perPerson) continue;

    const byPerson = rowsByPerson(perPerson, values[field]);
    for (const { person, [side]: value } of own) {
      if (!person) continue;
      const details = { ...perPerson.detailsOf(byPerson.get(person.userId) ?? []), [person.detail]: value };
      byPerson.set(person.userId, perPerson.rowsOf(person.userId, details));
    }
    next[field] = [...byPerson.values()].flat();
  }
  return next;
}

/** Sorts an edit into the parts that go through beside someone else's, and those that need a choice. */
export function mergeEdit(kind: Kind, sides: Sides<Values>): { merged: Part[]; clashes: Part[] } {
  const agreed = kind.agreed?.(sides) ?? {};
  const differing = changedParts(kind, sides)
    .map((part) => (part.field in agreed ? { ...part, seen: part.theirs, mine: agreed[part.field] } : part))
    .filter(({ theirs, mine }) => !sameValue(theirs, mine));
  if (!differing.some(isTheirs)) return { merged: differing, clashes: [] };

  // Taking someone off takes their seat with them, so it cannot stand beside a new one.
  const onOrOff = differing.filter(({ field, person }) => person && kind.fields[field]?.seenBy !== 'owner');
  const both = withParts(kind, sides.theirs, differing.filter(isMine), 'mine');
  const sets = [
    ...differing.map((part) => [part]),
    ...onOrOff.map(({ person }) => differing.filter((part) => part.person?.userId === person?.userId)),
    ...(kind.unmixable?.({ ...sides, both }) ?? []).map((names) =>
      differing.filter(({ field }) => names.includes(field)),
    ),
  ];
  const clashing = new Set(sets.filter((set) => set.some(isMine) && set.some(isTheirs)).flat());
  return {
    merged: differing.filter((part) => isMine(part) && !clashing.has(part)),
    clashes: differing.filter((part) => clashing.has(part)),
  };
}
