import { sameValue } from '../common/sameValue';
import { KINDS, type Kind } from './kinds';
import { changedParts, valueOfPart, withParts, type Part } from './parts';
import type { ChangeSet, Conflict, Operation } from './planChanges';

export type Choice = 'mine' | 'theirs';

export const recordKeyOf = ({ kind, id }: Operation): string => `${kind} ${id}`;

/** An edit does not hold the whole record, so it cannot bring back a removed one. */
export function canKeepMine({ reason }: Conflict): boolean {
  return reason === 'changed';
}

/** The operation as it must read to go through: over the parts that clash, or without them. */
export function settled({ operation, reason, clashes = [] }: Conflict, keep: Choice): Operation[] {
  if (reason !== 'changed' || (keep === 'theirs' && !operation.after)) return [];
  const kind = KINDS[operation.kind];
  const before = withParts(kind, operation.before ?? {}, clashes, 'theirs');
  const after = operation.after && withParts(kind, operation.after, clashes, keep);
  return changedParts(kind, { seen: before, theirs: before, mine: after ?? {} }).length > 0 || !after
    ? [{ ...operation, before, after } as Operation]
    : [];
}

/** A record's conflicts are settled together, however many of the draft's steps edit it. */
export function conflictsByRecord(conflicts: Conflict[]): Conflict[][] {
  const groups = new Map<string, Conflict[]>();
  for (const conflict of conflicts) {
    const key = recordKeyOf(conflict.operation);
    groups.set(key, [...(groups.get(key) ?? []), conflict]);
  }
  return [...groups.values()];
}

const partsEditedBy = ({ kind, before, after }: Operation): Part[] =>
  before && after ? changedParts(KINDS[kind], { seen: before, theirs: before, mine: after }) : [];

/** By record: the parts where a draft's later steps saw `theirs`, and will now find `mine`. */
type Replaced = Map<string, Part[]>;

/** The operation as its author would have made it over the replaced parts. It uses up those that it edits. */
function rebased(operation: Operation, replaced: Replaced): Operation {
  const { before, after } = operation;
  const kind: Kind = KINDS[operation.kind];
  const key = recordKeyOf(operation);
  const parts = replaced.get(key);
  if (!parts || !before) return operation;
  const seen = parts.filter(
    (part) => part.field in before && sameValue(valueOfPart(kind, before, part), part.theirs),
  );
  const edits = partsEditedBy(operation);
  // Whoever is given a seat stays on the flight.
  const isEdited = ({ field, person }: Part): boolean =>
    edits.some((edit) =>
      edit.field === field
        ? sameValue(edit.person, person)
        : person && edit.person?.userId === person.userId && kind.fields[edit.field]?.seenBy === 'owner',
    );
  replaced.set(
    key,
    parts.filter((part) => !isEdited(part)),
  );
  return {
    ...operation,
    before: withParts(kind, before, seen, 'mine'),
    after:
      after &&
      withParts(
        kind,
        after,
        seen.filter((part) => !isEdited(part)),
        'mine',
      ),
  } as Operation;
}

export function draftAfterSettling(draft: ChangeSet[], conflicts: Conflict[], keep: Choice): ChangeSet[] {
  const conflictOf = new Map(conflicts.map((conflict) => [conflict.operation, conflict]));
  // Once a step has had its way with a part, that is what the next step finds there.
  const standing = new Map<string, unknown>();
  const replaced: Replaced = new Map();
  const settle = (operation: Operation): Operation[] => {
    const conflict = conflictOf.get(operation);
    if (!conflict) return [rebased(operation, replaced)];
    const record = recordKeyOf(operation);
    const clashes = conflict.clashes?.map((clash) => {
      const key = JSON.stringify([record, clash.field, clash.person]);
      const theirs = standing.has(key) ? standing.get(key) : clash.theirs;
      standing.set(key, clash[keep]);
      return { ...clash, theirs };
    });
    const left = settled({ ...conflict, clashes }, keep).map((own) => rebased(own, replaced));
    if (keep === 'mine') replaced.set(record, [...(replaced.get(record) ?? []), ...(conflict.clashes ?? [])]);
    return left;
  };
  return draft
    .map((step) => ({ ...step, operations: step.operations.flatMap(settle) }))
    .filter((step) => step.operations.length > 0);
}

/** Later edits of the same fields stand. Those of a record that the step added are left with nothing to edit. */
export function draftWithout(draft: ChangeSet[], stepId: string): ChangeSet[] {
  const replaced: Replaced = new Map();
  return draft.flatMap((step) => {
    if (step.id !== stepId)
      return { ...step, operations: step.operations.map((own) => rebased(own, replaced)) };
    for (const operation of step.operations) {
      const key = recordKeyOf(operation);
      const undone = partsEditedBy(operation).map((part) => ({
        ...part,
        theirs: part.mine,
        mine: part.seen,
      }));
      replaced.set(key, [...(replaced.get(key) ?? []), ...undone]);
    }
    return [];
  });
}

/** The draft's other edits of what a step added, which cannot outlive it. */
export function editsRestingOn(draft: ChangeSet[], stepId: string): Operation[] {
  const at = draft.findIndex(({ id }) => id === stepId);
  const added = new Set(draft[at]?.operations.filter(({ before }) => !before).map(recordKeyOf));
  return draft
    .slice(at + 1)
    .flatMap(({ operations }) => operations.filter((later) => later.before && added.has(recordKeyOf(later))));
}
