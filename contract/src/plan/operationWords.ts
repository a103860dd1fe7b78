import {
  differenceAsClause,
  differenceIn,
  differenceInWords,
  plainWording,
  type NameOf,
} from './differences';
import type { Values, Wording } from './fields';
import { KINDS, type Kind } from './kinds';
import { itemsById } from './links';
import { changedParts, isMine, isTheirs, type Part } from './parts';
import type { Plan } from './plan';
import type { Conflict, Operation } from './planChanges';
import { recordsByKind } from './planOperations';
import { peopleNamedIn } from './planRecords';
import { listInWords } from '../text/counts';

const MOST_NAMED = 8;

/** A line for each part, but one for all who were put on and one for all who were taken off. */
function partsInWords(
  { fields }: Kind,
  parts: Part[],
  side: 'theirs' | 'mine',
  wording: Wording,
  type?: unknown,
): string[] {
  const { nameOf } = wording;
  const moved = new Map<string, string[]>();
  const lines = parts.flatMap(({ field, person, seen, [side]: now }) => {
    const worded = person ? fields[field]?.perPerson?.details[person.detail] : fields[field];
    const difference = worded && differenceIn(worded, [seen, now], wording, type);
    if (!difference) return [];
    if (!person) return differenceInWords(difference);
    if (typeof now !== 'boolean') return `${nameOf(person.userId)}’s ${differenceAsClause(difference)}`;
    const move = `${difference.label} ${now ? 'added' : 'taken off'}`;
    moved.set(move, [...(moved.get(move) ?? []), nameOf(person.userId)]);
    return [];
  });
  return [...[...moved].map(([move, names]) => `${move}: ${names.sort().join(', ')}`), ...lines];
}

export interface OperationInWords {
  verb: 'Added' | 'Changed' | 'Removed';
  label: string;
  lines: string[];
}

export function operationDescriber(plan: Plan, nameOf: NameOf): (operation: Operation) => OperationInWords {
  const [records, items] = [recordsByKind(plan), itemsById(plan.items)];
  const wording: Wording = { ...plainWording(nameOf), itemOf: (itemId) => items.get(itemId) };
  return ({ kind: name, id, before, after }) => {
    const kind: Kind = KINDS[name];
    const verb = !before ? 'Added' : after ? 'Changed' : 'Removed';
    const record: Values = { ...records[name].get(id), ...before, ...after };
    const label = kind.nameOf(record);
    if (name === 'member') return { verb, label: nameOf(id), lines: [label] };
    if (before && after) {
      const parts = changedParts(kind, { seen: before, theirs: before, mine: after });
      return { verb, label, lines: partsInWords(kind, parts, 'mine', wording, record.type) };
    }
    const start = kind.fields.start && differenceIn(kind.fields.start, [null, record.start], wording);
    const names = [...new Set(peopleNamedIn(record))].map(nameOf);
    return {
      verb,
      label,
      lines: [start?.now ?? '', listInWords(names, MOST_NAMED)].filter(Boolean),
    };
  };
}

/** What an operation that cannot go through would have done. */
export function droppedInWords({ operation, clashes = [] }: Conflict, nameOf: NameOf): string[] {
  const { kind, before, after } = operation;
  if (!after) return ['Delete it'];
  const parts =
    before && clashes.length === 0
      ? changedParts(KINDS[kind], { seen: before, theirs: before, mine: after })
      : clashes.filter(isMine);
  return partsInWords(KINDS[kind], parts, 'mine', plainWording(nameOf));
}

/** What the other coordinator did, and what this one wanted in its place: all that either choice drops. */
export function conflictInWords(conflict: Conflict, nameOf: NameOf): string[] {
  const { operation, reason, clashes = [] } = conflict;
  const changed = partsInWords(
    KINDS[operation.kind],
    clashes.filter(isTheirs),
    'theirs',
    plainWording(nameOf),
  );
  const theirs = {
    removed: 'It has been removed.',
    exists: 'It is already in the plan.',
    changed: `Theirs. ${changed.join('. ')}`,
  };
  return [theirs[reason], `Yours. ${droppedInWords(conflict, nameOf).join('. ')}`];
}
