import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { definePush, notify } from '../notifications/notify';
import { inTransaction } from '../platform/database';
import type { Services } from '../platform/services';
import { listPlanHolders } from './planHolders';

const planReminder = definePush<{ weekendId: string }>('planReminder', async ({ db }, { weekendId }) => {
  const weekend = await db
    .selectFrom('weekends')
    .select('name')
    .where('id', '=', weekendId)
    .executeTakeFirst();
  return (
    weekend && {
      title: weekend.name,
      body: 'Your plan has changed. Open it, and tap "Got it" so that the office knows.',
      target: { opens: 'itinerary', weekendId },
      collapseKey: weekendId,
    }
  );
});

/** Reaches only those of the people named who have something to acknowledge in this weekend. */
export function remindOfPlan(services: Services, weekend: Weekend, userIds: string[]): Promise<void> {
  const wanted = new Set(userIds);
  return inTransaction(services.db, async (trx) => {
    const holders = await listPlanHolders(trx, weekend, services.clock.instant());
    const behind = holders.filter(({ userId, state }) => wanted.has(userId) && state !== 'acknowledged');
    const audience = { accounts: behind.map(({ userId }) => userId) };
    await notify(services, trx, planReminder, audience, { weekendId: weekend.id }, { dedupeKey: weekend.id });
  });
}
