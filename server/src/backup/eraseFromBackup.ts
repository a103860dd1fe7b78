import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { buildApp } from '../app';
import { erasePerson } from '../deletion/erasePerson';
import { openFileStore } from '../files/openFileStore';
import { changingPeople } from '../people/peopleEdits';
import { readConfig } from '../platform/config';
import { openServices, type Services } from '../platform/services';

/** An erasure leaves its files to jobs, and no job runs in a backup. */
async function removeUnlistedFiles({ db, config }: Services): Promise<void> {
  const store = openFileStore(config);
  const listed = new Set((await db.selectFrom('files').select('id').execute()).map(({ id }) => id));
  const names = store.folder && existsSync(store.folder) ? await readdir(store.folder) : [];
  for (const name of names) if (!listed.has(name)) await store.remove(name);
}

/** Erases from a backup whoever the server has erased since, and gives their number. The rest can still be restored. */
export async function eraseFromBackup(live: Services, folder: string): Promise<number> {
  const erased = await live.db.selectFrom('users').select('id').where('erasedAt', 'is not', null).execute();
  if (erased.length === 0) return 0;
  const erasedIds = new Set(erased.map(({ id }) => id));
  const backup = await openServices(readConfig({ DATA_DIR: folder }), {
    clock: live.clock,
    logTo: process.stderr,
  });
  try {
    // Each subject takes its part in an erasure through the listeners that this adds.
    await buildApp(backup);
    const held = await backup.db.selectFrom('users').selectAll().where('erasedAt', 'is', null).execute();
    const people = held.filter(({ id }) => erasedIds.has(id));
    for (const user of people)
      await changingPeople(backup, user.teamId, (trx) => erasePerson(backup, trx, user));
    await removeUnlistedFiles(backup);
    return people.length;
  } finally {
    await backup.close();
  }
}
