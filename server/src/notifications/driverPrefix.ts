import type { Reader } from '../access/scope';
import type { Db } from '../platform/database';

/** What stands before a title: a driver's name for their manager, and undefined if they no longer are. */
export async function driverPrefix(db: Db, { accountId, personId }: Reader): Promise<string | undefined> {
  if (accountId === personId) return '';
  const driver = await db
    .selectFrom('representations')
    .innerJoin('users', 'id', 'driverId')
    .select('displayName')
    .where('managerId', '=', accountId)
    .where('driverId', '=', personId)
    .executeTakeFirst();
  return driver && `${driver.displayName} · `;
}
