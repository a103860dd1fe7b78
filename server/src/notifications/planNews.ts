import { counted } from '@crew-travel/contract/text/counts';
import { DAY_MS, toInstant } from '@crew-travel/contract/time/time';
import { gravestFirst, nextToBite } from '@crew-travel/contract/trip/changeUrgency';
import { changeDetailInWords, changeInWords } from '@crew-travel/contract/trip/changeWords';
import { netChanges } from '@crew-travel/contract/trip/entryChanges';
import { flightHeadline } from '@crew-travel/contract/trip/flightNewsWords';
import type { EntryChange, Revision } from '@crew-travel/contract/trip/trip';
import type { Reader } from '../access/scope';
import type { PlanReading } from '../plan/planReading';
import { changeLogOf } from '../plan/revisions';
import { recordShown } from '../plan/shownRevisions';
import { inBatches, type Db } from '../platform/database';
import { cutToBytes } from './gateway';
import type { Burst } from './tables';

const MAX_LINE_BYTES = 400;

/** What one reader has not acknowledged of a person's weekend, and how much of it has got how far. */
export interface OpenNews {
  log: Revision[];
  heldRevision: number;
  pushedRevision: number;
  mailedRevision: number;
}

export async function openNewsOf(
  db: Db,
  weekendId: string,
  { accountId, personId }: Reader,
): Promise<OpenNews> {
  const key = { weekendId, userId: personId, readerId: accountId };
  const receipt = await db
    .selectFrom('planReceipts')
    .selectAll()
    .where((row) => row.and(key))
    .executeTakeFirst();
  const sent = await db
    .selectFrom('planNews')
    .selectAll()
    .where((row) => row.and(key))
    .executeTakeFirst();
  return {
    log: await changeLogOf(db, weekendId, personId, receipt?.acknowledgedRevision ?? 0, accountId),
    heldRevision: receipt?.heldRevision ?? 0,
    pushedRevision: sent?.pushedRevision ?? 0,
    mailedRevision: sent?.mailedRevision ?? 0,
  };
}

export async function recordSent(
  db: Db,
  weekendId: string,
  column: 'pushedRevision' | 'mailedRevision',
  sent: (Reader & { revision: number })[],
): Promise<void> {
  const reached = sent.map(({ accountId: readerId, personId: userId, revision }) => ({
    weekendId,
    userId,
    readerId,
    revision,
  }));
  await recordShown(db, 'sent', reached);
  for (const batch of inBatches(reached)) {
    const rows = batch.map(({ revision, ...reader }) => ({
      ...{ ...reader, pushedRevision: 0, mailedRevision: 0 },
      [column]: revision,
    }));
    await db
      .insertInto('planNews')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(['readerId', 'weekendId', 'userId'])
          .doUpdateSet((row) => ({ [column]: row.ref(`excluded.${column}`) })),
      )
      .execute();
  }
}

/** The burst's items as they stand now, so that news held up by an outage never gives an old time. */
export function changesOfBurst({ log, heldRevision }: OpenNews, burst: Burst): EntryChange[] {
  const { sinceRevision: since, untilRevision: until } = burst;
  const firstChange = new Map<string, EntryChange>();
  for (const { changes } of log.filter(({ revision }) => revision > since && revision <= until))
    for (const change of changes) if (!firstChange.has(change.itemId)) firstChange.set(change.itemId, change);
  return netChanges(log, since)
    .filter(({ itemId, after }) => {
      const first = firstChange.get(itemId);
      // What came and went before their phone fetched it was never part of their plan.
      return first && (first.before || after || heldRevision > since);
    })
    .sort(gravestFirst);
}

/** What was pushed and has not been fetched since. It stays news for a day, as a cancelled flight does. */
export function unfetchedChanges(news: OpenNews, nowMs: number): EntryChange[] {
  const { log, heldRevision, pushedRevision } = news;
  const pushed = log.filter(({ revision }) => revision > heldRevision && revision <= pushedRevision);
  const itemIds = new Set(pushed.flatMap(({ changes }) => changes.map(({ itemId }) => itemId)));
  return netChanges(log, heldRevision).filter(
    (change) => itemIds.has(change.itemId) && nextToBite(change, toInstant(nowMs - DAY_MS)),
  );
}

/** Only news of the next 24 hours is worth waking someone for. */
export function isPressing(changes: EntryChange[], nowMs: number): boolean {
  return changes.some((change) => {
    const entry = nextToBite(change, toInstant(nowMs));
    return entry && Date.parse(entry.dueAt) - nowMs <= DAY_MS;
  });
}

export function lineOf(change: EntryChange, { nameOf }: PlanReading): string {
  return cutToBytes(changeInWords(change, nameOf), MAX_LINE_BYTES);
}

/** A push that tells of one flight has the news for its title. */
export function flightNewsPush(
  change: EntryChange,
  reading: PlanReading,
): { title: string; line: string } | undefined {
  const title = flightHeadline(change);
  if (!title) return undefined;
  const status = change.after?.flightNews?.status;
  const gate = status !== 'cancelled' && reading.statusByItem.get(change.itemId)?.departureGate;
  const sentences = [
    `${cutToBytes(changeDetailInWords(change, reading.nameOf), MAX_LINE_BYTES)}.`,
    gate && `Gate ${gate}.`,
    status === 'delayed' && 'Bag drop may still close at the usual time.',
    status === 'cancelled' && 'Ask the travel office what happens next.',
  ];
  return { title, line: sentences.filter(Boolean).join(' ') };
}

export function withRestCounted(lines: string[], more: number): string {
  const rest = more > 0 ? [`And ${counted(more, 'more change')} in the app.`] : [];
  return [...lines, ...rest].join('\n');
}
