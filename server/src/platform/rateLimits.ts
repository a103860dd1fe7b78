import { Refusal } from './refusal';
import type { Services } from './services';

export interface RateLimit {
  name: string;
  times: number;
  perMs: number;
  message: string;
}

/** A rate limit that holds across processes. Call it outside a transaction; it throws a 429. */
export async function enforceRateLimit(
  { db, clock, config }: Services,
  { name, times, perMs, message }: RateLimit,
): Promise<void> {
  if (!config.rateLimits) return;
  await db
    .deleteFrom('rateLimitCounts')
    .where('name', '=', name)
    .where('renewsAt', '<=', clock.instant())
    .execute();
  const { spent, renewsAt } = await db
    .insertInto('rateLimitCounts')
    .values({ name, spent: 1, renewsAt: clock.instant(perMs) })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet((row) => ({ spent: row('rateLimitCounts.spent', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (spent <= times) return;
  const retryAfterSeconds = Math.ceil((Date.parse(renewsAt) - clock.nowMs()) / 1000);
  throw new Refusal(429, 'tooManyRequests', message, { retryAfterSeconds });
}

/** How much of a limit is used, without using any. */
export async function spentOf({ db, clock }: Services, name: string): Promise<number> {
  const count = await db
    .selectFrom('rateLimitCounts')
    .select('spent')
    .where('name', '=', name)
    .where('renewsAt', '>', clock.instant())
    .executeTakeFirst();
  return count?.spent ?? 0;
}

export async function resetRateLimit({ db }: Services, name: string): Promise<void> {
  await db.deleteFrom('rateLimitCounts').where('name', '=', name).execute();
}

export async function clearExpiredRateLimits({ db, clock }: Services): Promise<void> {
  await db.deleteFrom('rateLimitCounts').where('renewsAt', '<=', clock.instant()).execute();
}
