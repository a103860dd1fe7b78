import type { Plan } from './plan';
import type { Conflict, Operation, RecordKind } from './planChanges';
import { keepingPeople, peopleNamedIn, withPeopleInOrder, type PeopleFields } from './planRecords';
import { sameValue } from '../common/sameValue';

type Fields = PeopleFields & Record<string, unknown>;
type AnyRecord = Fields & { id: string };
type RecordsByKind = Record<RecordKind, Map<string, AnyRecord>>;
type FieldsOf<Kind extends RecordKind> = Required<NonNullable<Extract<Operation, { kind: Kind }>['after']>>;

const RECORD_KINDS: RecordKind[] = ['weekend', 'hotel', 'room', 'item', 'member'];

export function recordsByKind(plan: Plan): RecordsByKind {
  const byId = (records: AnyRecord[]) => new Map(records.map((record) => [record.id, record]));
  return {
    weekend: byId([plan.weekend]),
    hotel: byId(plan.hotels),
    room: byId(plan.rooms),
    item: byId(plan.items),
    member: byId(plan.members),
  };
}

function planOf(records: RecordsByKind): Plan {
  const list = (kind: RecordKind): unknown[] => [...records[kind].values()];
  return {
    weekend: list('weekend')[0],
    hotels: list('hotel'),
    rooms: list('room'),
    items: list('item'),
    members: list('member'),
  } as Plan;
}

function pick(fields: Fields, names: string[]): Fields {
  return Object.fromEntries(names.map((name) => [name, fields[name]]));
}

function withoutId({ id: _id, ...fields }: AnyRecord): Fields {
  return fields;
}

function operationBetween(kind: RecordKind, id: string, old?: AnyRecord, next?: AnyRecord): Operation[] {
  if (old === next) return [];
  const before = old ? withoutId(old) : null;
  const after = next ? withPeopleInOrder(withoutId(next)) : null;
  if (!before || !after) return [{ kind, id, before, after } as Operation];
  const changed = Object.keys(after).filter((name) => !sameValue(before[name], after[name]));
  if (changed.length === 0) return [];
  return [{ kind, id, before: pick(before, changed), after: pick(after, changed) } as Operation];
}

/** The operation, if any, that adds (no `old`), edits or removes (no `next`) one record. */
export function operationsFor<Kind extends RecordKind>(
  kind: Kind,
  old: (FieldsOf<Kind> & { id: string }) | undefined,
  next: (FieldsOf<Kind> & { id: string }) | undefined,
): Operation[] {
  const id = (old ?? next)?.id;
  return id ? operationBetween(kind, id, old as AnyRecord | undefined, next as AnyRecord | undefined) : [];
}

/** The fewest operations that turn one plan into the other: edit a copy of the plan, then call this. */
export function operationsBetween(oldPlan: Plan, nextPlan: Plan): Operation[] {
  const [old, next] = [recordsByKind(oldPlan), recordsByKind(nextPlan)];
  return RECORD_KINDS.flatMap((kind) =>
    [...new Set([...old[kind].keys(), ...next[kind].keys()])].flatMap((id) =>
      operationBetween(kind, id, old[kind].get(id), next[kind].get(id)),
    ),
  );
}

export function reverseOperations(operations: Operation[]): Operation[] {
  return operations
    .map((operation) => ({ ...operation, before: operation.after, after: operation.before }) as Operation)
    .reverse();
}

function conflictOf(operation: Operation, record: AnyRecord | undefined, stays: (id: string) => boolean) {
  const before: Fields | null = operation.before;
  const after: Fields | null = operation.after;
  const named: Fields = record ?? before ?? after ?? {};
  const label = String(named.title ?? named.name ?? named.roomNumber ?? `A ${operation.kind}`);
  const conflict = (reason: Conflict['reason'], current: Fields = {}): Conflict => ({
    operation,
    label,
    reason,
    current,
  });

  if (operation.kind === 'member') return null;
  if (!before) return record ? conflict('exists') : null;
  if (!record) return after ? conflict('removed') : null;
  const [seen, standing] = [keepingPeople(before, stays), keepingPeople(record, stays)];
  const wanted = after && keepingPeople(after, stays);
  const differing = Object.keys(after ?? withoutId(record)).filter(
    (name) => !sameValue(seen[name], standing[name]) && !sameValue(wanted?.[name], standing[name]),
  );
  return differing.length > 0 ? conflict('changed', pick(record, differing)) : null;
}

export interface ApplyOptions {
  /** People who have left the team. They may stay where they are, but are put on nothing. */
  departed?: ReadonlySet<string>;
  /** Applies an operation over a changed record too, for "keep mine". It is still reported. */
  overwrite?: boolean;
}

/** Applies operations in order. One that conflicts is left out and reported; publishing stops on any. */
export function applyOperations(
  plan: Plan,
  operations: Operation[],
  { departed, overwrite }: ApplyOptions = {},
): { plan: Plan; conflicts: Conflict[] } {
  const records = recordsByKind(plan);
  const stays = (userId: string): boolean => !departed?.has(userId);
  const conflicts: Conflict[] = [];

  for (const operation of operations) {
    const { kind, id } = operation;
    const record = records[kind].get(id);
    const conflict = conflictOf(operation, record, stays);
    if (conflict) conflicts.push(conflict);
    if (conflict && !(overwrite && record)) continue;

    if (!operation.after) {
      records[kind].delete(id);
    } else if (kind !== 'member' || stays(id)) {
      const alreadyOn = new Set(peopleNamedIn(record));
      const merged: AnyRecord = { ...record, ...operation.after, id };
      const allowed = keepingPeople(merged, (userId) => stays(userId) || alreadyOn.has(userId));
      records[kind].set(id, withPeopleInOrder(allowed));
    }
  }
  return { plan: planOf(records), conflicts };
}
