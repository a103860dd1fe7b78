import type { Values } from '@crew-travel/contract/plan/fields';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { planWithoutPeople } from '@crew-travel/contract/plan/planEdits';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { peopleNamedIn, withoutPrivateRowsOf } from '@crew-travel/contract/plan/planRecords';
import { anyTeamWeekend } from '../access/scope';
import { forgetInImports } from '../imports/forgetInImports';
import { recordSent, sentLists } from '../imports/rooming/sentLists';
import { changePlan } from '../plan/changePlan';
import { loadPlan } from '../plan/planStore';
import { blankInChanges } from '../plan/storedChanges';
import type { Trx } from '../platform/database';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';

type User = Tables['users'];
type Step = Pick<Tables['draftSteps'], 'weekendId' | 'authorId' | 'id' | 'operations'> & {
  table: 'changeSets' | 'draftSteps';
};

/** A room's and a vehicle's. Unlike a ticket's, it belongs to whoever is in the room or vehicle. */
const REFERENCE_FIELDS = ['confirmation', 'reference'];

/** The steps of the history, and then of the drafts, that may hold something of theirs. Oldest first. */
async function stepsToSearch(trx: Trx, weekendId: string, userId: string): Promise<Step[]> {
  const steps: Step[] = [];
  for (const table of ['changeSets', 'draftSteps'] as const) {
    const rows = await trx
      .selectFrom(table)
      .select(['weekendId', 'authorId', 'id', 'operations'])
      .where('weekendId', '=', weekendId)
      .where((row) =>
        row.or([userId, ...REFERENCE_FIELDS].map((word) => row('operations', 'like', `%"${word}"%`))),
      )
      .orderBy(trx.dynamic.ref(table === 'changeSets' ? 'number' : 'position'))
      .execute();
    steps.push(...rows.map((row) => ({ ...row, table })));
  }
  return steps;
}

/** Every reference that a room or vehicle had while they were in it. */
function referencesHeldBy(userId: string, steps: Step[]): Set<unknown> {
  const held = new Set<unknown>();
  const records = new Map<string, Values>();
  for (const { kind, id, before, after } of steps.flatMap(
    (step) => JSON.parse(step.operations) as Operation[],
  )) {
    if (kind !== 'room' && kind !== 'vehicle') continue;
    for (const side of [before, after]) {
      const record: Values = { ...records.get(id), ...side };
      records.set(id, record);
      if (!peopleNamedIn(record).includes(userId)) continue;
      for (const field of REFERENCE_FIELDS) if (record[field]) held.add(record[field]);
    }
  }
  return held;
}

function withoutReferences<Some extends object>(references: Set<unknown>, record: Some): Some {
  const field = REFERENCE_FIELDS.find((name) => references.has((record as Values)[name]));
  return field ? { ...record, [field]: '' } : record;
}

/** Those of a roommate, or of a block of rooms booked as one, are still needed. */
function theirsAlone(held: Set<unknown>, userId: string, { rooms, vehicles }: Plan): Set<unknown> {
  return new Set(
    [...held].filter((reference) => {
      const people = [
        ...rooms.filter((room) => room.confirmation === reference),
        ...vehicles.filter((vehicle) => vehicle.reference === reference),
      ].map(peopleNamedIn);
      const isBlock = people.length > 1 && people.some((ids) => ids.length === 0);
      return !isBlock && people.flat().every((id) => id === userId);
    }),
  );
}

async function eraseFromWeekend(services: Services, trx: Trx, user: User, weekendId: string): Promise<void> {
  const { weekend, deleted } = await anyTeamWeekend(trx, user, weekendId);
  const { plan } = await loadPlan(trx, weekend);
  const held = referencesHeldBy(user.id, await stepsToSearch(trx, weekendId, user.id));
  const references = theirsAlone(held, user.id, plan);
  const erased = <Some extends object>(record: Some): Some =>
    withoutReferences(references, withoutPrivateRowsOf(user.id, record));

  if (!deleted) {
    const left = planWithoutPeople(plan, [user.id]);
    const after = { ...left, rooms: left.rooms.map(erased), vehicles: left.vehicles.map(erased) };
    await changePlan(
      services,
      trx,
      { author: { accountId: user.id, teamId: user.teamId }, weekendId },
      () => ({
        summary: 'Removed a former member',
        operations: operationsBetween(plan, after),
      }),
    );
  }

  for (const { table, operations: stored, ...key } of await stepsToSearch(trx, weekendId, user.id)) {
    const operations = JSON.stringify(
      (JSON.parse(stored) as Operation[]).map((one) => ({
        ...one,
        before: one.before && erased(one.before),
        after: one.after && erased(one.after),
      })),
    );
    if (operations !== stored)
      await trx
        .updateTable(table)
        .set({ operations })
        .where((row) => row.and(key))
        .execute();
  }

  await forgetInImports(trx, weekendId, user.id, [...references].map(String));
  if (references.size === 0) return;
  for (const [hotelId, list] of await sentLists(trx, weekendId))
    await recordSent(trx, weekendId, hotelId, { ...list, rooms: list.rooms.map(erased) });
  // Whoever once shared the room or the driving was told it too.
  for (const reference of references) await blankInChanges(trx, weekendId, ['bookingRef'], String(reference));
}

/** The history and drafts keep the person's id, which now reads "Former member", but no seat or reference. */
export async function eraseFromPlans(services: Services, trx: Trx, user: User): Promise<void> {
  await trx.deleteFrom('draftSteps').where('authorId', '=', user.id).execute();
  const ofTeam = trx.selectFrom('weekends').select('id').where('teamId', '=', user.teamId);
  const naming = (table: Step['table'] | 'sheetImports', column: 'operations' | 'memory') =>
    trx
      .selectFrom(table)
      .select('weekendId')
      .where('weekendId', 'in', ofTeam)
      .where(column, 'like', `%${user.id}%`);
  const named = [
    naming('changeSets', 'operations'),
    naming('draftSteps', 'operations'),
    naming('sheetImports', 'memory'),
  ];
  const travelled = trx.selectFrom('travellers').select('weekendId').where('userId', '=', user.id);
  for (const { weekendId } of await travelled.union(named).execute())
    await eraseFromWeekend(services, trx, user, weekendId);
}
