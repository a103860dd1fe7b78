import { inItineraryOrder, personalPlans } from './personalPlan';
import type { Plan } from '../plan/plan';
import { operationsBetween, recordsByKind } from '../plan/planOperations';
import { partyOf, peopleNamedIn } from '../plan/planRecords';
import { sameValue } from '../common/sameValue';
import type { Entry, EntryChange, Revision } from './trip';

/** A check-in that only follows a moved flight is not a change of its own. */
function withoutPlacement(entry: Entry | null): object | null {
  return entry && { ...entry, dueAt: null, startAt: entry.stay ? null : entry.startAt };
}

function realChangesInOrder(changes: EntryChange[]): EntryChange[] {
  return changes
    .filter(({ before, after }) => !sameValue(withoutPlacement(before), withoutPlacement(after)))
    .sort((a, b) => {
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

/** Everyone who sees a record that differs between two plans, before or after. */
export function peopleTouched(oldPlan: Plan, nextPlan: Plan): Set<string> {
  const touched = new Set<string>();
  const operations = operationsBetween(oldPlan, nextPlan);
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

/** What changes for each person, leaving out those for whom nothing does. The preview and publishing share it. */
export function changesByPerson(
  oldPlan: Plan,
  nextPlan: Plan,
  people = peopleTouched(oldPlan, nextPlan),
): Map<string, EntryChange[]> {
  const [old, next] = [personalPlans(oldPlan), personalPlans(nextPlan)];
  return new Map(
    [...people]
      .map((userId) => [userId, changesBetweenEntries(old(userId).entries, next(userId).entries)] as const)
      .filter(([, changes]) => changes.length > 0),
  );
}

/**
 * Folds the revisions after `sinceRevision` into one change an entry: what the person last acknowledged,
 * beside what stands now. An entry that came and went stays as cancelled, since they may have seen it.
 */
export function netChanges(changeLog: Revision[], sinceRevision = 0): EntryChange[] {
  const net = new Map<string, EntryChange>();
  const lastStanding = new Map<string, Entry | null>();
  for (const { changes } of changeLog.filter(({ revision }) => revision > sinceRevision)) {
    for (const change of changes) {
      net.set(change.itemId, { ...change, before: (net.get(change.itemId) ?? change).before });
      lastStanding.set(change.itemId, change.before);
    }
  }
  return realChangesInOrder(
    [...net.values()].map((change) =>
      change.after ? change : { ...change, before: change.before ?? lastStanding.get(change.itemId) ?? null },
    ),
  );
}
