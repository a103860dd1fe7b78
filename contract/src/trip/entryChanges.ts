import { inItineraryOrder, personalPlans } from './personalPlan';
import { peopleRedirected } from '../plan/places';
import type { Plan } from '../plan/plan';
import type { Operation } from '../plan/planChanges';
import { operationsBetween, recordsByKind } from '../plan/planOperations';
import { partyOf, peopleNamedIn } from '../plan/planRecords';
import { sameValue } from '../common/sameValue';
import { lastShown } from './lastShown';
import type { Entry, EntryChange, Revision, ToldEntry, Trip } from './trip';

/** A check-in or a car that only follows a moved flight is not a change of its own. */
function differsBeyondPlacement(before: Entry, after: Entry): boolean {
  const isPlacement = (name: string): boolean =>
    name === 'dueAt' || (name === 'startAt' && !!(before.stay ?? before.car));
  const names = Object.keys(before) as (keyof Entry)[];
  return (
    names.length !== Object.keys(after).length ||
    names.some((name) => !sameValue(before[name], after[name]) && !isPlacement(name))
  );
}

export function isRealChange({ before, after, restored = false }: EntryChange): boolean {
  return restored || (before && after ? differsBeyondPlacement(before, after) : !before !== !after);
}

function realChangesInOrder(changes: EntryChange[]): EntryChange[] {
  return changes.filter(isRealChange).sort((a, b) => {
    const [first, second] = [a.after ?? a.before, b.after ?? b.before];
    return first && second ? inItineraryOrder(first, second) : 0;
  });
}

export function changesBetweenEntries(oldEntries: Entry[], nextEntries: Entry[]): EntryChange[] {
  const old = new Map(oldEntries.map((entry) => [entry.id, entry]));
  const next = new Map(nextEntries.map((entry) => [entry.id, entry]));
  return realChangesInOrder(
    [...new Set([...old.keys(), ...next.keys()])].map((itemId) => ({
      itemId,
      before: old.get(itemId) ?? null,
      after: next.get(itemId) ?? null,
    })),
  );
}

/** Everyone who sees a record that the operations between two plans name, before or after. */
export function peopleTouched(oldPlan: Plan, nextPlan: Plan, operations: Operation[]): Set<string> {
  const touched = new Set(peopleRedirected(oldPlan, nextPlan));
  for (const plan of [oldPlan, nextPlan]) {
    const records = recordsByKind(plan);
    const peopleOf = (kind: keyof typeof records, id: string): Iterable<string> => {
      if (kind === 'weekend') return partyOf(plan);
      if (kind === 'member') return [id];
      if (kind === 'hotel') return plan.rooms.filter((room) => room.hotelId === id).flatMap(peopleNamedIn);
      return peopleNamedIn(records[kind].get(id));
    };
    for (const { kind, id } of operations) for (const userId of peopleOf(kind, id)) touched.add(userId);
  }
  return touched;
}

/** Indexes two plans once, and then gives what changes for a person. The preview and publishing share it. */
export function personalChanges(oldPlan: Plan, nextPlan: Plan): (userId: string) => EntryChange[] {
  const [old, next] = [personalPlans(oldPlan), personalPlans(nextPlan)];
  return (userId) => changesBetweenEntries(old(userId).watched, next(userId).watched);
}

/** Leaves out those for whom nothing changes. */
export function changesByPerson(oldPlan: Plan, nextPlan: Plan): Map<string, EntryChange[]> {
  const changesOf = personalChanges(oldPlan, nextPlan);
  return new Map(
    [...peopleTouched(oldPlan, nextPlan, operationsBetween(oldPlan, nextPlan))]
      .map((userId) => [userId, changesOf(userId)] as const)
      .filter(([, changes]) => changes.length > 0),
  );
}

/** The states that an entry went through. Null is "not in the plan", and the lists are newest first. */
interface History {
  first: ToldEntry | null;
  held: (ToldEntry | null)[];
  sent: (ToldEntry | null)[];
  last: EntryChange;
  lastRevision: number;
}

function foldHistory({ first, held, sent, last }: History): EntryChange {
  const { itemId, after } = last;
  if (!after) return { itemId, before: held.find(Boolean) ?? first ?? last.before, after };
  const since = (shown: History['held']): EntryChange => {
    const standing = [...shown, first].filter((state) => state !== null);
    const isRestored = standing.length > 0 && shown.includes(null);
    return { itemId, before: lastShown(standing, after), after, ...(isRestored && { restored: true }) };
  };
  const told = [since(held), ...(first && sent.length > 0 ? [since(sent)] : [])];
  return told.find(isRealChange) ?? { itemId, before: first, after };
}

/**
 * Folds the revisions after `sinceRevision` into one change an entry: what the reader was last shown, beside what
 * stands now. So a move that was put back is a change for those who saw it, and none for those who did not.
 * An entry that came and went stays as cancelled.
 */
export function netChanges(changeLog: Revision[], sinceRevision = 0): EntryChange[] {
  const histories = new Map<string, History>();
  const latest = { held: 0, sent: 0 };
  for (const { revision, changes, shown } of changeLog.filter((step) => step.revision > sinceRevision)) {
    for (const change of changes) {
      const history = histories.get(change.itemId);
      for (const how of ['held', 'sent'] as const)
        if (history && latest[how] >= history.lastRevision) history[how].unshift(change.before);
      const past = history ?? { first: change.before, held: [], sent: [] };
      histories.set(change.itemId, { ...past, last: change, lastRevision: revision });
    }
    if (shown) latest[shown] = revision;
  }
  return realChangesInOrder([...histories.values()].map(foldHistory));
}

/** A first plan's items are not sent a second time as its changes. This lists them there. */
export function withFirstPlanTold(trip: Trip): Trip {
  const [first] = trip.changeLog;
  if (!first || trip.revision !== 1) return trip;
  const told = new Set(first.changes.map(({ itemId }) => itemId));
  const added = trip.items.flatMap((after) =>
    told.has(after.id) ? [] : { itemId: after.id, before: null, after },
  );
  return { ...trip, changeLog: [{ ...first, changes: [...first.changes, ...added] }] };
}
