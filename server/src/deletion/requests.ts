import { DELETION_AFTER_DAYS, type PendingDeletion } from '@crew-travel/contract/people/deletion';
import { DAY_MS, toInstant } from '@crew-travel/contract/time/time';
import { requireTeammate } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { owedTo } from '../expenses/expenseRows';
import { definePush, notify } from '../notifications/notify';
import { changingPeople, requireAnotherCoordinator } from '../people/peopleEdits';
import type { Db } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { hintPeople } from '../realtime/hints';
import { erasePerson } from './erasePerson';

const WAIT_MS = DELETION_AFTER_DAYS * DAY_MS;

function waiting(db: Db) {
  return db
    .selectFrom('users')
    .selectAll()
    .where('deletionRequestedAt', 'is not', null)
    .where('erasedAt', 'is', null);
}

const deletionAsked = definePush<{ userId: string }>('deletionAsked', async ({ db }, { userId }) => {
  const user = await waiting(db).where('id', '=', userId).executeTakeFirst();
  return (
    user && {
      title: 'Data deletion requested',
      body: `${user.displayName} has asked for their data to be deleted.`,
      target: { opens: 'officeDeletions' },
    }
  );
});

/** Asking again changes nothing: the 30 days run from the first time. */
export function requestDeletion(services: Services, { accountId, teamId }: Viewer): Promise<void> {
  return changingPeople(services, teamId, async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('users')
      .set({ deletionRequestedAt: services.clock.instant() })
      .where('id', '=', accountId)
      .where('deletionRequestedAt', 'is', null)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;
    const office = await trx
      .selectFrom('users')
      .select('id')
      .where('teamId', '=', teamId)
      .where('role', '=', 'coordinator')
      .execute();
    await notify(
      services,
      trx,
      deletionAsked,
      { accounts: office.map(({ id }) => id) },
      { userId: accountId },
    );
    await hintPeople(services, trx, [accountId], { topic: 'account' });
  });
}

export async function listDeletions(db: Db, teamId: string): Promise<PendingDeletion[]> {
  const pending: PendingDeletion[] = [];
  for (const user of await waiting(db)
    .where('teamId', '=', teamId)
    .orderBy('deletionRequestedAt')
    .execute()) {
    const requestedAt = user.deletionRequestedAt ?? '';
    const dueAt = toInstant(Date.parse(requestedAt) + WAIT_MS);
    const { approved: owed } = await owedTo(db, user.id);
    pending.push({ userId: user.id, displayName: user.displayName, requestedAt, dueAt, owed });
  }
  return pending;
}

export function eraseEarly(services: Services, viewer: Viewer, userId: string): Promise<void> {
  return changingPeople(services, viewer.teamId, async (trx) => {
    const user = await requireTeammate(trx, viewer, userId);
    if (!user.deletionRequestedAt) {
      throw new Refusal(
        409,
        'notRequested',
        `${user.displayName} has not asked for their data to be deleted.`,
      );
    }
    await requireAnotherCoordinator(trx, user);
    await erasePerson(services, trx, user);
  });
}

/** The promise holds for a team's last coordinator too. */
export async function eraseThoseDue(services: Services): Promise<void> {
  const due = await waiting(services.db)
    .where('deletionRequestedAt', '<=', services.clock.instant(-WAIT_MS))
    .execute();
  for (const { id, teamId } of due) {
    await changingPeople(services, teamId, async (trx) => {
      const user = await waiting(trx).where('id', '=', id).executeTakeFirst();
      if (user) await erasePerson(services, trx, user);
    });
  }
}
