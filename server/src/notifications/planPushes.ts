import { changeInWords } from '@crew-travel/contract/trip/changeWords';
import { netChanges } from '@crew-travel/contract/trip/entryChanges';
import type { EntryChange, Revision } from '@crew-travel/contract/trip/trip';
import type { Reader } from '../access/scope';
import { changeLogOf } from '../plan/revisions';
import { inBatches, inTransaction, type Db, type Trx } from '../platform/database';
import type { ServerEvents } from '../platform/events';
import type { Services } from '../platform/services';
import { lockTeam } from '../platform/teamLock';
import { currentReading } from './currentReading';
import { cutToBytes } from './gateway';
import { definePush, notify, pushPlatforms } from './notify';

/** A burst ends when a person's plan has been left alone this long... */
const QUIET_MS = 15_000;
/** ...or when it has lasted this long, so that steady editing never keeps news back. */
const LONGEST_BURST_MS = 60_000;
const LINES_SHOWN = 4;
const MAX_LINE_BYTES = 500;

/** The revisions above `sinceRevision`, up to and including `untilRevision`. */
interface Burst {
  weekendId: string;
  sinceRevision: number;
  untilRevision: number;
}

declare module '../platform/tables' {
  interface Tables {
    planBursts: Burst & { userId: string; firstAt: string; lastAt: string };
  }
}

async function receiptOf(db: Db, weekendId: string, { accountId, personId }: Reader) {
  const receipt = await db
    .selectFrom('planReceipts')
    .select(['heldRevision', 'acknowledgedRevision'])
    .where('weekendId', '=', weekendId)
    .where('userId', '=', personId)
    .where('readerId', '=', accountId)
    .executeTakeFirst();
  return receipt ?? { heldRevision: 0, acknowledgedRevision: 0 };
}

/** The burst's items as they stand now, so that a push held up by an outage never gives an old time. */
function changesOfBurst(log: Revision[], since: number, until: number, wasFetched: boolean): EntryChange[] {
  const firstChange = new Map<string, EntryChange>();
  for (const { changes } of log.filter(({ revision }) => revision > since && revision <= until))
    for (const change of changes) if (!firstChange.has(change.itemId)) firstChange.set(change.itemId, change);
  return netChanges(log, since)
    .filter(({ itemId, after }) => {
      const first = firstChange.get(itemId);
      // What came and went before their phone fetched it was never part of their plan.
      return first && (first.before || after || wasFetched);
    })
    .sort((a, b) => Number(!a.before) - Number(!b.before));
}

const planPush = definePush<Burst>('plan', async (services, burst, reader) => {
  const { weekendId, sinceRevision, untilRevision } = burst;
  const { heldRevision, acknowledgedRevision } = await receiptOf(services.db, weekendId, reader);
  const log = await changeLogOf(services.db, weekendId, reader.personId, acknowledgedRevision);
  const since = Math.max(sinceRevision, acknowledgedRevision);
  const changes = changesOfBurst(log, since, untilRevision, heldRevision > sinceRevision);
  const [first] = changes;
  if (!first) return undefined;

  const { plan, nameOf } = await currentReading(services, weekendId);
  const shown = changes.slice(0, LINES_SHOWN);
  // An offline phone gets only the newest push, so each one counts all that is still unread.
  const more = netChanges(log).filter(({ itemId }) => !shown.some((told) => told.itemId === itemId)).length;
  const lines = shown.map((change) => cutToBytes(changeInWords(change, nameOf), MAX_LINE_BYTES));
  if (more > 0) lines.push(`And ${more} more ${more === 1 ? 'change' : 'changes'} in the app.`);
  return {
    title: plan.weekend.name,
    body: lines.join('\n'),
    target: { opens: 'itinerary', weekendId, ...(changes.length === 1 && { itemId: first.itemId }) },
    // A second move of one item replaces the first on the lock screen, where it would be a wrong time.
    collapseKey: `${weekendId} ${changes.map(({ itemId }) => itemId).join(' ')}`,
  };
});

async function extendBursts(services: Services, trx: Trx, event: ServerEvents['planChanged']): Promise<void> {
  if (event.revisions.size === 0 || pushPlatforms(services).length === 0) return;
  const weekendId = event.after.weekend.id;
  const now = services.clock.instant();
  for (const batch of inBatches([...event.revisions])) {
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
        row('lastAt', '<=', clock.instant(-QUIET_MS)).or('firstAt', '<=', clock.instant(-LONGEST_BURST_MS)),
      )
      .returning(['userId', 'weekendId', 'sinceRevision', 'untilRevision'])
      .execute();
    for (const { userId, ...burst } of ended)
      await notify(services, trx, planPush, { people: [userId] }, burst);
  });
}

/** One push to each person whose own plan differs, and to their managers, for each burst of edits. */
export function pushPlanChanges(services: Services): void {
  services.events.on('planChanged', (trx, event) => extendBursts(services, trx, event));
  services.jobs.handle<string>('endPlanBursts', (weekendId) => endBursts(services, weekendId));
}
