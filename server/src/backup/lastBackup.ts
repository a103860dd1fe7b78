import type { Db } from '../platform/database';
import type { Services } from '../platform/services';

const NAME = 'lastBackup';

interface BackupNote {
  folder: string;
  takenAt: string;
}

/** It never throws: a backup that was rescued from a full disk is still a backup. */
export async function noteBackup({ db, clock, log }: Services, folder: string): Promise<void> {
  const value = JSON.stringify({ folder, takenAt: clock.instant() } satisfies BackupNote);
  await db
    .insertInto('meta')
    .values({ name: NAME, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute()
    .catch((err: unknown) => log.warn({ err }, 'the backup is whole, but doctor will not know of it'));
}

export async function lastBackup(db: Db): Promise<BackupNote | undefined> {
  const note = await db.selectFrom('meta').select('value').where('name', '=', NAME).executeTakeFirst();
  return note && (JSON.parse(note.value) as BackupNote);
}
