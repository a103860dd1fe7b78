import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import { eraseFromChat } from '../chat/erasure';
import { eraseDocuments, removeDiscardedDocuments } from '../documents/documentStore';
import { eraseExpenses } from '../expenses/expenseRows';
import { eraseFiles } from '../files/attachments';
import { forgetPerson } from '../imports/importer/habits';
import { erasePapers } from '../papers/paperStore';
import { changingPeople, deactivatePerson } from '../people/peopleEdits';
import { stampNames } from '../people/stampNames';
import { eraseChanges } from '../plan/storedChanges';
import { afterCommit, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { emptyWriteAheadLog } from '../platform/writeAheadLog';
import { hintOffice } from '../realtime/hints';
import { eraseSharingMarks } from '../rooms/sharingStore';
import { eraseFirstAnswers } from '../submissions/writeOnce';
import { eraseFromPlans } from './eraseFromPlans';

/** What is kept of one person's plan for one reader: themselves, or a manager of theirs. */
const READERS_TABLES = ['shownRevisions', 'planReceipts', 'planNews'] as const;
const OWN_TABLES = ['toldFlights', 'planBursts', 'planChases', 'travellers', 'links'] as const;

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
      erasedAt: user.erasedAt ?? services.clock.instant(),
    })
    .where('id', '=', id)
    .execute();
  await stampNames(trx, user.teamId, [user.displayName]);
  await eraseFromPlans(services, trx, user);
  await eraseFromChat(services, trx, id);
  for (const erase of [
    eraseChanges,
    eraseSharingMarks,
    eraseDocuments,
    erasePapers,
    eraseExpenses,
    eraseFirstAnswers,
  ])
    await erase(trx, id);
  await eraseFiles(services, trx, id);
  await removeDiscardedDocuments(services, trx);
  await forgetPerson(trx, { teamId: user.teamId, userId: id });
  for (const table of [...READERS_TABLES, ...OWN_TABLES])
    await trx.deleteFrom(table).where('userId', '=', id).execute();
  for (const table of READERS_TABLES) await trx.deleteFrom(table).where('readerId', '=', id).execute();
  for (const topic of ['papers', 'expenses'] as const) hintOffice(services, trx, user.teamId, { topic });
  afterCommit(trx, () => emptyWriteAheadLog(services));
}

/** Releases before 0.3.0 erased less, so the upgrade queues this for each person whom they erased. */
export async function eraseAgain(services: Services, userId: string): Promise<void> {
  const user = await services.db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (user?.erasedAt) await changingPeople(services, user.teamId, (trx) => erasePerson(services, trx, user));
}
