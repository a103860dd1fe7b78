import { sameValue } from '../common/sameValue';
import { pick, type Values } from './fields';
import { KINDS, LISTED_KINDS, RECORD_KINDS, type ListedKind, type RecordKind, type RecordOf } from './kinds';
import { changedParts, mergeEdit, withParts, type Part } from './parts';
import type { Plan } from './plan';
import type { Conflict, Operation } from './planChanges';
import { keepingPeople, peopleNamedIn, withPeopleInOrder } from './planRecords';
import { shiftBetween, shifted } from './planShift';

type AnyRecord = Values & { id: string };
type RecordsByKind = Record<RecordKind, Map<string, AnyRecord>>;

export function recordsByKind(plan: Plan): RecordsByKind {
  const byId = (kind: RecordKind): Map<string, AnyRecord> =>
    new Map((kind === 'weekend' ? [plan.weekend] : plan[`${kind}s`]).map((record) => [record.id, record]));
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, byId(kind)])) as RecordsByKind;
}

export function planOf(weekend: unknown, list: (kind: ListedKind) => unknown[]): Plan {
  return { weekend, ...Object.fromEntries(LISTED_KINDS.map((kind) => [`${kind}s`, list(kind)])) } as Plan;
}

function operationBetween(kind: RecordKind, id: string, old?: Values, next?: Values): Operation[] {
  if (old === next) return [];
  const { fields, together, namedBy } = KINDS[kind];
  const after = next && withPeopleInOrder(next);
  const changed = Object.keys(fields).filter((name) => !old || !after || !sameValue(old[name], after[name]));
  if (old && after && changed.length === 0) return [];
  const carried = changed.flatMap((name) => together?.find((set) => set.includes(name)) ?? name);
  if (namedBy) carried.push(namedBy);
  const side = (record?: Values): Values | null => (record ? pick(record, carried) : null);
  return [{ kind, id, before: side(old), after: side(after) } as Operation];
}

/** The operation, if any, that adds (no `old`), edits or removes (no `next`) one record. */
export function operationsFor<Kind extends RecordKind>(
  kind: Kind,
  old: RecordOf<Kind> | undefined,
  next: RecordOf<Kind> | undefined,
): Operation[] {
  const id = (old ?? next)?.id;
  return id ? operationBetween(kind, id, old, next) : [];
}

/** Compares each record only as its operation is asked for, so a caller can pause between them. */
export function* eachOperationBetween(oldPlan: Plan, nextPlan: Plan): Generator<Operation> {
  const [old, next] = [recordsByKind(oldPlan), recordsByKind(nextPlan)];
  for (const kind of RECORD_KINDS)
    for (const id of new Set([...old[kind].keys(), ...next[kind].keys()]))
      yield* operationBetween(kind, id, old[kind].get(id), next[kind].get(id));
}

/** The fewest operations that turn one plan into the other: edit a copy of the plan, then call this. */
export function operationsBetween(oldPlan: Plan, nextPlan: Plan): Operation[] {
  return [...eachOperationBetween(oldPlan, nextPlan)];
}

export function reverseOperations(operations: Operation[]): Operation[] {
  return operations
    .map((operation) => ({ ...operation, before: operation.after, after: operation.before }) as Operation)
    .reverse();
}

export interface ApplyOptions {
  /** People who have left the team. They may stay where they are, but are put on nothing. */
  departed?: ReadonlySet<string>;
  /** Applies the parts that conflict too. They are still reported. */
  overwrite?: boolean;
}

/** What an operation leaves of a record, and what stood in its way. */
function outcomeOf(
  { kind: name, before, after }: Operation,
  record: Values | undefined,
  { departed, overwrite }: ApplyOptions,
): { next: Values | undefined; reason?: Conflict['reason']; clashes?: Part[] } {
  const kind = KINDS[name];
  const matters = ({ person }: Part): boolean => !person || !departed?.has(person.userId);
  if (!before) {
    const added = after ? { ...kind.defaults, ...after } : undefined;
    // Two people who add the very same record agree.
    const differs = record && name !== 'member' && operationBetween(name, '', record, added).length > 0;
    if (!differs) return { next: added };
    const clashes = changedParts(kind, { seen: record, theirs: record, mine: added ?? {} });
    return { next: overwrite ? added : record, reason: 'exists', clashes };
  }
  if (!record) return { next: undefined, ...(after && { reason: 'removed' }) };

  const seen = { ...kind.defaults, ...before };
  const edit = after && mergeEdit(kind, { seen: before, theirs: record, mine: after });
  const clashes = (edit?.clashes ?? changedParts(kind, { seen, theirs: record, mine: record })).filter(
    matters,
  );
  const reason = clashes.length > 0 ? 'changed' : undefined;
  if (!edit) return { next: reason && !overwrite ? record : undefined, reason, clashes };
  return {
    next: withParts(kind, record, [...edit.merged, ...(overwrite ? clashes : [])], 'mine'),
    reason,
    clashes,
  };
}

/** A new zone also holds for the times that were entered after its author chose it. */
function withZoneFollowed(before: Plan, edited: Plan): Plan {
  if (!edited.weekend || edited.weekend.timezone === before.weekend.timezone) return edited;
  const shift = { ...shiftBetween(before, edited), days: 0 };
  return planOf(edited.weekend, (kind) => edited[`${kind}s`].map((record) => shifted(record, kind, shift)));
}

interface Applied {
  plan: Plan;
  conflicts: Conflict[];
}

/** Takes operations one at a time, so a caller can pause between them. */
export function planEditor(
  plan: Plan,
  options: ApplyOptions,
): { apply: (operation: Operation) => void; finish: () => Applied } {
  const records = recordsByKind(plan);
  const stays = (userId: string): boolean => !options.departed?.has(userId);
  const conflicts: Conflict[] = [];

  function apply(operation: Operation): void {
    const { kind, id } = operation;
    const record = records[kind].get(id);
    const { next, reason, clashes = [] } = outcomeOf(operation, record, options);
    if (reason) {
      const label = KINDS[kind].nameOf({ ...operation.after, ...operation.before, ...record });
      const current = Object.fromEntries(clashes.map(({ field }) => [field, record?.[field]]));
      conflicts.push({ operation, label, reason, current, clashes });
    }
    if (!next) {
      records[kind].delete(id);
    } else if (kind !== 'member' || stays(id)) {
      const alreadyOn = new Set(peopleNamedIn(record));
      const allowed = keepingPeople(next, (userId) => stays(userId) || alreadyOn.has(userId));
      records[kind].set(id, { ...withPeopleInOrder(allowed), id });
    }
  }

  function finish(): Applied {
    const [weekend] = records.weekend.values();
    const edited = planOf(weekend, (kind) => [...records[kind].values()]);
    return { plan: withZoneFollowed(plan, edited), conflicts };
  }
  return { apply, finish };
}

/** Applies operations in order. The parts that conflict are left out and reported; publishing stops on any. */
export function applyOperations(plan: Plan, operations: Operation[], options: ApplyOptions = {}): Applied {
  const { apply, finish } = planEditor(plan, options);
  operations.forEach(apply);
  return finish();
}
