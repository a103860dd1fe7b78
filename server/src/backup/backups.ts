import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { IssuedLink } from '@crew-travel/contract/people/people';
import { DAY_MS } from '@crew-travel/contract/time/time';
import { reviewOf } from '../accounts/afterRestore';
import { issueLinkByEmail } from '../accounts/newAccounts';
import { buildApp } from '../app';
import type { FileStore } from '../files/fileStore';
import { openFileStore } from '../files/openFileStore';
import { inBatches, inOneReading, inTransaction, type Db, type Trx } from '../platform/database';
import { migrate } from '../platform/migrate';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { openSqlite, sqliteFileIn } from '../platform/sqlite';
import { copyTables, lockTables, tablesOf } from './copyTables';
import { keepingAccess, type Origin } from './keepingAccess';

// A backup is a data folder of the default kind, whatever it was taken from: SQLite beside a folder of files.

export interface Copied {
  teams: number;
  files: number;
  /** Files that a record refers to, and that the source did not have. */
  missingFiles: string[];
}

export interface RestoreOptions {
  /** The emails of those who are to review the people, at most one for each team. */
  coordinators?: string[];
  /** The operator's word that the old server was stopped before the backup, so that its access is still right. */
  moving?: boolean;
}

export interface Restored extends Copied {
  /** By email, the links of the coordinators who now have a review to make. */
  admitted: Map<string, IssuedLink>;
}

const BACKED_UP_AT = 'backedUpAt';
const RESTORED_AT = 'restoredAt';
const LONGEST_MOVE_MS = DAY_MS;
const FILES_AT_ONCE = 8;
const DEADLOCK = '40P01';
const RESTORE_ATTEMPTS = 5;

const filesIn = (dataDir: string): FileStore => openFileStore({ env: {}, dataDir });

const idsOf = async (db: Db, table: 'files' | 'teams'): Promise<string[]> =>
  (await db.selectFrom(table).select('id').execute()).map(({ id }) => id);

export const countTeams = async (db: Db): Promise<number> => (await idsOf(db, 'teams')).length;

async function readNote(db: Db, name: string): Promise<string | null> {
  return (
    (await db.selectFrom('meta').select('value').where('name', '=', name).executeTakeFirst())?.value ?? null
  );
}

async function writeNote(db: Db, name: string, value: string): Promise<void> {
  await db
    .insertInto('meta')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

async function withDataFolder<Result>(dataDir: string, work: (db: Db) => Promise<Result>): Promise<Result> {
  const { db, close } = openSqlite(dataDir);
  try {
    await migrate(db);
    return await work(db);
  } finally {
    await close();
  }
}

async function copyFiles(db: Db, from: FileStore, to: FileStore): Promise<Copied> {
  const attachments = await db.selectFrom('attachments').select('fileId').execute();
  const attached = new Set(attachments.map(({ fileId }) => fileId));
  const copied: Copied = { teams: await countTeams(db), files: 0, missingFiles: [] };
  const copy = async (id: string): Promise<void> => {
    const bytes = await from.get(id);
    if (bytes) {
      await to.put(id, bytes);
      copied.files += 1;
    } else if (attached.has(id)) copied.missingFiles.push(id);
  };
  for (const batch of inBatches(await idsOf(db, 'files'), FILES_AT_ONCE)) await Promise.all(batch.map(copy));
  return copied;
}

/** The database as it stood at one moment, and its files. The folder appears only once it is whole. */
export async function backUp({ db, config, clock }: Services, folder: string): Promise<Copied> {
  await mkdir(dirname(folder), { recursive: true });
  const unfinished = await mkdtemp(`${folder}.unfinished-`);
  try {
    const copied = await withDataFolder(unfinished, async (backup) => {
      const tables = await tablesOf(backup);
      await inOneReading(db, (source) =>
        inTransaction(backup, (target) => copyTables(tables, source, target)),
      );
      await writeNote(backup, BACKED_UP_AT, clock.instant());
      return copyFiles(backup, openFileStore(config), filesIn(unfinished));
    });
    await rename(unfinished, folder);
    return copied;
  } finally {
    await rm(unfinished, { recursive: true, force: true });
  }
}

type AroundCopy = (target: Trx, copy: () => Promise<void>) => Promise<void>;

/** One transaction. Gives the ids of the files that the replaced rows held. */
async function replaceRows(
  sqlite: Db,
  services: Services,
  around: AroundCopy,
  attempt = 1,
): Promise<string[]> {
  const { db, clock } = services;
  const tables = await tablesOf(sqlite);
  try {
    return await inTransaction(db, async (target) => {
      await lockTables(tables, target);
      const oldFiles = await idsOf(target, 'files');
      const stamps = target.selectFrom('teams').select('stamp');
      const replaced = await stamps.execute();
      await around(target, () => inOneReading(sqlite, (source) => copyTables(tables, source, target)));
      // Together these void all that running servers and phones have cached.
      const stamp = Math.max(0, ...[...replaced, ...(await stamps.execute())].map((team) => team.stamp)) + 1;
      await target.updateTable('teams').set({ stamp }).execute();
      await target.updateTable('weekends').set({ planStamp: stamp }).execute();
      await target.updateTable('meta').set({ value: randomUUID() }).where('name', '=', 'epoch').execute();
      await writeNote(target, RESTORED_AT, clock.instant());
      await target.deleteFrom('meta').where('name', '=', BACKED_UP_AT).execute();
      return oldFiles;
    });
  } catch (error) {
    if ((error as { code?: string }).code !== DEADLOCK || attempt === RESTORE_ATTEMPTS) throw error;
    return replaceRows(sqlite, services, around, attempt + 1);
  }
}

/** An older backup needs migrating, which is done on a copy so that the backup itself never changes. */
async function withCopyOf<Result>(folder: string, work: (db: Db) => Promise<Result>): Promise<Result> {
  const scratch = await mkdtemp(join(tmpdir(), 'crew-travel-restore-'));
  try {
    // A data folder whose server was killed has its last commits in the log beside the database.
    for (const suffix of ['', '-wal']) {
      const file = sqliteFileIn(folder) + suffix;
      if (existsSync(file)) await copyFile(file, sqliteFileIn(scratch) + suffix);
    }
    return await withDataFolder(scratch, async (db) => {
      // An empty or cut-off file would migrate into an empty database, and put that in place of the real one.
      if ((await countTeams(db)) === 0) throw new Refusal(422, 'emptyBackup', `${folder} holds no team.`);
      return work(db);
    });
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

/** By email, the team of each. */
async function requireCoordinators(backup: Db, emails: string[]): Promise<Map<string, string>> {
  const office = await backup
    .selectFrom('users')
    .innerJoin('teams', 'teams.id', 'teamId')
    .select(['email', 'teamId', 'teams.name'])
    .where('role', '=', 'coordinator')
    .where('deactivatedAt', 'is', null)
    .execute();
  const named = new Map<string, string>();
  for (const email of new Set(emails)) {
    const found = office.find((coordinator) => coordinator.email === email);
    if (!found) {
      const choices = office.map((one) => `\n  ${one.email} (${one.name})`).join('');
      throw new Refusal(
        404,
        'notFound',
        `Nothing was restored: ${email} is no coordinator in this backup. These are:${choices}`,
      );
    }
    if ([...named.values()].includes(found.teamId))
      throw new Refusal(
        400,
        'invalidInput',
        `Nothing was restored: name only one coordinator of ${found.name}.`,
      );
    named.set(email, found.teamId);
  }
  return named;
}

/** A server's epoch changes only at `RESTORED_AT`, so a backup made since then under another is another server's. */
async function originOf(backup: Db, db: Db): Promise<Origin> {
  const backedUpAt = await readNote(backup, BACKED_UP_AT);
  const isLater = (backedUpAt ?? '') > ((await readNote(db, RESTORED_AT)) ?? '');
  const isAnothers = (await readNote(backup, 'epoch')) !== (await readNote(db, 'epoch'));
  return { backedUpAt, isAheadOfServer: isLater && isAnothers };
}

async function requireFreshMove({ db, clock }: Services, backedUpAt: string | null): Promise<void> {
  if ((await countTeams(db)) > 0)
    throw new Refusal(409, 'notEmpty', 'This server has a team. Move onto an empty one.');
  if (!backedUpAt || backedUpAt < clock.instant(-LONGEST_MOVE_MS))
    throw new Refusal(
      409,
      'staleBackup',
      'A move needs a backup that this release made within the last day. Stop the old server, and back it up again.',
    );
}

/** Files go first and rows last, so a failure on the way leaves the old data in service. */
export async function restore(
  services: Services,
  folder: string,
  { coordinators = [], moving = false }: RestoreOptions = {},
): Promise<Restored> {
  const { db, config } = services;
  const store = openFileStore(config);
  // Each subject takes its part in a deactivation or an erasure through the listeners that this adds.
  await buildApp(services);
  return withCopyOf(folder, async (backup) => {
    const origin = await originOf(backup, db);
    const named = await requireCoordinators(backup, coordinators);
    if (moving) await requireFreshMove(services, origin.backedUpAt);
    const copied = await copyFiles(backup, filesIn(folder), store);
    const replaced = await replaceRows(backup, services, (target, copy) =>
      moving ? copy() : keepingAccess(services, target, copy, origin),
    );
    const kept = new Set(await idsOf(db, 'files'));
    for (const id of [...replaced, ...(await idsOf(backup, 'files'))])
      if (!kept.has(id)) await store.remove(id);
    const admitted: Restored['admitted'] = new Map();
    for (const [email, teamId] of named)
      if (await reviewOf(db, teamId)) admitted.set(email, await issueLinkByEmail(services, email));
    return { ...copied, admitted };
  });
}

/** Copies the data folder's database into the configured one. Files stay where they are. */
export async function moveFromSqlite(services: Services): Promise<number> {
  const { db, config } = services;
  await withCopyOf(config.dataDir, (sqlite) => replaceRows(sqlite, services, (_target, copy) => copy()));
  return countTeams(db);
}
