import { MINUTE_MS } from '@crew-travel/contract/time/time';
import type { Services } from '../platform/services';
import type { StoredDevice } from './tables';

// FCM passes 20 pushes to a phone and then one every 3 minutes. Staying well inside that leaves room for plan news.
const AT_ONCE = 5;
const THEN_EVERY_MS = 5 * MINUTE_MS;
const AFTER_A_RACE_MS = 1000;

/** Spends one of the device's paced pushes and gives 0, or gives how long to wait for the next. */
export async function pacingDelayMs(
  { db, clock }: Services,
  { token, pacedUntil }: StoredDevice,
): Promise<number> {
  const isPaced = pacedUntil && pacedUntil <= clock.latestStored(AT_ONCE * THEN_EVERY_MS);
  const owedMs = isPaced ? Math.max(0, Date.parse(pacedUntil) - clock.nowMs()) : 0;
  const waitMs = owedMs - (AT_ONCE - 1) * THEN_EVERY_MS;
  if (waitMs > 0) return waitMs;
  const { numUpdatedRows } = await db
    .updateTable('devices')
    .set({ pacedUntil: clock.instant(owedMs + THEN_EVERY_MS) })
    .where('token', '=', token)
    .where('pacedUntil', pacedUntil ? '=' : 'is', pacedUntil)
    .executeTakeFirst();
  return numUpdatedRows > 0 ? 0 : AFTER_A_RACE_MS;
}
