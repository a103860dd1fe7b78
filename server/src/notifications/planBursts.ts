import { appendTo } from '@crew-travel/contract/trip/personalPlan';
import type { Reader } from '../access/scope';
import { inBatches, inTransaction, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import { lockTeam } from '../platform/teamLock';
import { startChasing } from './chasing';
import { notify } from './notify';
import { queuePlanMails } from './planMail';
import { recordSent } from './planNews';
import { planPush } from './planPushes';
import type { PersonsBurst } from './tables';

/** A burst ends when a person's plan has been left alone this long... */
const QUIET_MS = 15_000;
/** ...or when it has lasted this long, so that steady editing never keeps news back. */
const LONGEST_BURST_MS = 60_000;

/** Whatever raises revisions calls this in its transaction. The push, the mail and the chasing follow from it. */
export async function extendBursts(
  services: Services,
  trx: Trx,
  weekendId: string,
  revisions: Map<string, { revision: number }>,
): Promise<void> {
  if (revisions.size === 0) return;
  const now = services.clock.instant();
  for (const batch of inBatches([...revisions])) {
    const bursts = batch.map(([userId, { revision }]) => ({
      weekendId,
      userId,
      sinceRevision: revision - 1,
      untilRevision: revision,
      firstAt: now,
      lastAt: now,
    }));
    await trx
      .insertInto('planBursts')
      .values(bursts)
      .onConflict((conflict) =>
        conflict
          .columns(['weekendId', 'userId'])
          .doUpdateSet((row) => ({ untilRevision: row.ref('excluded.untilRevision'), lastAt: now })),
      )
      .execute();
  }
  await services.jobs.add(trx, { kind: 'endPlanBursts', payload: weekendId, delayMs: QUIET_MS });
}

/** Those whose bursts span the same revisions are told together, which after one publish is nearly everyone. */
async function pushBursts(
  services: Services,
  trx: Trx,
  weekendId: string,
  ended: PersonsBurst[],
): Promise<void> {
  const alike = new Map<string, PersonsBurst[]>();
  for (const burst of ended) appendTo(alike, `${burst.sinceRevision} ${burst.untilRevision}`, burst);
  const pushed: (Reader & { revision: number })[] = [];
  for (const bursts of alike.values()) {
    const { userId: _first, ...burst } = bursts[0]!;
    const readers = await notify(
      services,
      trx,
      planPush,
      { people: bursts.map(({ userId }) => userId) },
      burst,
    );
    pushed.push(...readers.map((reader) => ({ ...reader, revision: burst.untilRevision })));
  }
  await recordSent(trx, weekendId, 'pushedRevision', pushed);
}

function endBursts(services: Services, weekendId: string): Promise<void> {
  const { db, clock } = services;
  return inTransaction(db, async (trx) => {
    // The lock that edits take, so that none slips between a burst's end and the next one's start.
    const weekend = trx.selectFrom('weekends').select('teamId').where('id', '=', weekendId);
    await lockTeam(trx, (await weekend.executeTakeFirstOrThrow()).teamId);
    const ended = await trx
      .deleteFrom('planBursts')
      .where('weekendId', '=', weekendId)
      .where((row) =>
        row('lastAt', '<=', clock.instant(-QUIET_MS))
          .or('firstAt', '<=', clock.instant(-LONGEST_BURST_MS))
          // Made while the clock ran fast.
          .or('lastAt', '>', clock.instant(QUIET_MS)),
      )
      .returning(['userId', 'weekendId', 'sinceRevision', 'untilRevision'])
      .execute();
    await pushBursts(services, trx, weekendId, ended);
    await queuePlanMails(services, trx, ended);
    await startChasing(services, trx, ended);
  });
}

/** Tells each person whose own plan differs, and their managers, once for each burst of edits. */
export function tellOfPlanChanges(services: Services): void {
  services.events.on('planChanged', (trx, { after, revisions }) =>
    extendBursts(services, trx, after.weekend.id, revisions),
  );
  services.jobs.handle<string>('endPlanBursts', (weekendId) => endBursts(services, weekendId));
}
