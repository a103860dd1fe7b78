import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { planWithoutPeople } from '@crew-travel/contract/plan/planEdits';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { withoutPrivateRowsOf } from '@crew-travel/contract/plan/planRecords';
import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import { sql } from 'kysely';
import { eraseFromChat } from '../chat/erasure';
import { eraseDocuments } from '../documents/documentStore';
import { eraseExpenses } from '../expenses/expenseRows';
import { eraseFiles } from '../files/attachments';
import { erasePapers } from '../papers/paperStore';
import { deactivatePerson } from '../people/peopleEdits';
import { stampNames } from '../people/stampNames';
import { changePlan } from '../plan/changePlan';
import { afterCommit, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { eraseSharingMarks } from '../rooms/sharingStore';
import { eraseFirstAnswers } from '../submissions/writeOnce';

async function takeOffEveryPlan(
  services: Services,
  trx: Trx,
  { id, teamId }: Tables['users'],
): Promise<void> {
  const trips = trx
    .selectFrom('travellers')
    .select('weekendId')
    .where('userId', '=', id)
    .where('inParty', '=', 1);
  for (const { weekendId } of await trips.execute()) {
    await changePlan(services, trx, { author: { accountId: id, teamId }, weekendId }, ({ plan }) => ({
      summary: 'Removed a former member',
      operations: operationsBetween(plan, planWithoutPeople(plan, [id])),
    }));
  }
}

function withoutTicketsOf(userId: string, operationsJson: string): string {
  const operations = JSON.parse(operationsJson) as Operation[];
  const erased = (side: object | null): object | null => side && withoutPrivateRowsOf(userId, side);
  return JSON.stringify(
    operations.map((one) => ({ ...one, before: erased(one.before), after: erased(one.after) })),
  );
}

/** The history and drafts keep the person's id, which now reads "Former member", but no seat or reference. */
async function eraseTickets(trx: Trx, { id: userId, teamId }: Tables['users']): Promise<void> {
  for (const table of ['changeSets', 'draftSteps'] as const) {
    const rows = await trx
      .selectFrom(table)
      .select(['weekendId', 'authorId', 'id', 'operations'])
      .where('weekendId', 'in', trx.selectFrom('weekends').select('id').where('teamId', '=', teamId))
      .where('operations', 'like', `%"userId":"${userId}"%`)
      .execute();
    for (const { weekendId, authorId, id, operations } of rows) {
      await trx
        .updateTable(table)
        .set({ operations: withoutTicketsOf(userId, operations) })
        .where('weekendId', '=', weekendId)
        .where('authorId', '=', authorId)
        .where('id', '=', id)
        .execute();
    }
  }
}

/** SQLite's write-ahead log holds the old rows until it is emptied, which a backup under way puts off. */
function emptyWriteAheadLog(services: Services): void {
  const { db, config, log } = services;
  if (config.databaseUrl) return;
  sql<{ busy: number }>`pragma wal_checkpoint(truncate)`
    .execute(db)
    .then(({ rows }) => rows[0]?.busy && setTimeout(emptyWriteAheadLog, 1000, services).unref())
    .catch((err: unknown) => log.warn({ err }, 'checkpoint failed'));
}

/** Call it inside `changingPeople`. What remains is an id named "Former member", and settled claims' amounts. */
export async function erasePerson(services: Services, trx: Trx, user: Tables['users']): Promise<void> {
  const { id } = user;
  await deactivatePerson(services, trx, user);
  await trx
    .updateTable('users')
    .set({
      email: `${id}@erased.invalid`,
      displayName: FORMER_MEMBER,
      phone: '',
      groups: '[]',
      passwordHash: null,
      erasedAt: services.clock.instant(),
    })
    .where('id', '=', id)
    .execute();
  await stampNames(trx, user.teamId, [user.displayName]);
  await takeOffEveryPlan(services, trx, user);
  await eraseTickets(trx, user);
  await eraseFromChat(services, trx, id);
  for (const erase of [eraseSharingMarks, eraseDocuments, erasePapers, eraseExpenses, eraseFirstAnswers])
    await erase(trx, id);
  await eraseFiles(services, trx, id);
  for (const table of [
    'revisions',
    'shownRevisions',
    'toldFlights',
    'planReceipts',
    'travellers',
    'links',
  ] as const) {
    await trx.deleteFrom(table).where('userId', '=', id).execute();
  }
  await trx.deleteFrom('draftSteps').where('authorId', '=', id).execute();
  afterCommit(trx, () => emptyWriteAheadLog(services));
}
