import { Refusal } from './refusal';
import type { Services } from './services';
import type { Tables } from './tables';

export interface RateLimit {
  name: string;
  times: number;
  perMs: number;
  message: string;
}

type Count = Tables['rateLimitCounts'];

function runningCount({ db, clock }: Services, { name, perMs }: RateLimit): Promise<Count | undefined> {
  return db
    .selectFrom('rateLimitCounts')
    .selectAll()
    .where('name', '=', name)
    .where('renewsAt', '>', clock.instant())
    .where('renewsAt', '<=', clock.latestStored(perMs))
    .executeTakeFirst();
}

async function spendOne({ db, clock }: Services, { name, perMs }: RateLimit): Promise<Count> {
  await db
    .deleteFrom('rateLimitCounts')
    .where('name', '=', name)
    .where((row) => row('renewsAt', '<=', clock.instant()).or('renewsAt', '>', clock.latestStored(perMs)))
    .execute();
  return db
    .insertInto('rateLimitCounts')
    .values({ name, spent: 1, renewsAt: clock.instant(perMs) })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((row) => ({ spent: row('rateLimitCounts.spent', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A rate limit that holds across processes. Call it outside a transaction; it throws a 429. */
export async function enforceRateLimit(services: Services, limit: RateLimit): Promise<void> {
  if (!services.config.rateLimits) return;
  const before = await runningCount(services, limit);
  // A flood past the limit writes nothing.
  const { spent, renewsAt } = before && before.spent > limit.times ? before : await spendOne(services, limit);
  if (spent <= limit.times) return;
  const retryAfterSeconds = Math.ceil((Date.parse(renewsAt) - services.clock.nowMs()) / 1000);
  throw new Refusal(429, 'tooManyRequests', limit.message, { retryAfterSeconds });
}

/** How much of a limit is used, without using any. */
export async function spentOf(services: Services, limit: RateLimit): Promise<number> {
  return (await runningCount(services, limit))?.spent ?? 0;
}

export async function resetRateLimit({ db }: Services, name: string): Promise<void> {
  await db.deleteFrom('rateLimitCounts').where('name', '=', name).execute();
}

export async function clearExpiredRateLimits({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('rateLimitCounts').where('renewsAt', '<=', clock.instant()).execute();
}
