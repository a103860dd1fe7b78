import { statSync, type Stats } from 'node:fs';
import { openFileStore } from '../files/openFileStore';
import { readConfig } from '../platform/config';
import { openServices, type Services } from '../platform/services';
import { CommandError } from './command';

type Work<Result> = (services: Services) => Promise<Result>;

// Each driver is loaded on demand, so that a server never loads the other's.
const databaseIn = async (folder: string): Promise<string> =>
  (await import('../platform/sqlite')).sqliteFileIn(folder);

/** Unlike `existsSync`, it does not take a folder that is closed to this user for an empty one. */
const find = (path: string): Stats | undefined => statSync(path, { throwIfNoEntry: false });

/** Root takes on the user who owns the data, since the server could not open the files that root made. */
export async function becomeDataOwner(): Promise<void> {
  if (process.getuid?.() !== 0) return;
  const config = readConfig(process.env);
  const database = config.databaseUrl ? undefined : await databaseIn(config.dataDir);
  const owner = [database, openFileStore(config).folder, config.dataDir]
    .map((path) => (path ? find(path) : undefined))
    .find(Boolean);
  if (!owner?.uid) return;
  process.setgroups!([]);
  process.setgid!(owner.gid);
  process.setuid!(owner.uid);
}

export async function requireDatabaseIn(folder: string, advice: string): Promise<string> {
  const file = await databaseIn(folder);
  if (!find(file)?.size) throw new CommandError(`${folder} holds no Crew Travel data. ${advice}`);
  return file;
}

async function requireTablesAt(databaseUrl: string, advice: string): Promise<void> {
  const { db, close } = (await import('../platform/postgres')).openPostgres(databaseUrl, () => undefined);
  const tables = await db.introspection.getTables().finally(close);
  if (!tables.some(({ name }) => name === 'planRecords'))
    throw new CommandError(`The database at DATABASE_URL holds no Crew Travel data. ${advice}`);
}

/** For a command that sets a server up. Its log goes to standard error, which keeps the output clean. */
export async function withDataOrNew<Result>(work: Work<Result>): Promise<Result> {
  const services = await openServices(readConfig(process.env), { logTo: process.stderr });
  try {
    return await work(services);
  } finally {
    await services.close();
  }
}

/** Opens the database for one piece of work, and makes none where there is none. */
export async function withData<Result>(work: Work<Result>): Promise<Result> {
  const { databaseUrl, dataDir } = readConfig(process.env);
  const advice = "Set DATA_DIR or DATABASE_URL as the server's are, or start the server if it is new.";
  await (databaseUrl ? requireTablesAt(databaseUrl, advice) : requireDatabaseIn(dataDir, advice));
  return withDataOrNew(work);
}
