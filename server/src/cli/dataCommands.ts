import { counted } from '@crew-travel/contract/text/counts';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { Copied } from '../backup/backups';
import { closedTeams } from '../backup/keepingAccess';
import { readConfig } from '../platform/config';
import { CommandError, withServices, type Command } from './command';

// Loaded on demand, so that a server on PostgreSQL never loads the SQLite driver.
const loadBackups = () => import('../backup/backups');
const loadSqlite = () => import('../platform/sqlite');

async function requireDatabaseIn(folder: string, advice: string): Promise<string> {
  const file = (await loadSqlite()).sqliteFileIn(folder);
  if (!existsSync(file)) throw new CommandError(`${folder} holds no Crew Travel data. ${advice}`);
  return file;
}

/** In WAL mode an exclusive lock is refused for as long as any other process has the database open. */
async function requireUnused(file: string): Promise<void> {
  const { default: Sqlite } = await import('better-sqlite3');
  const probe = new Sqlite(file, { timeout: 0 });
  try {
    probe.exec('pragma locking_mode = exclusive; begin exclusive; commit');
  } catch {
    throw new CommandError('Stop the server first: what it saved after the move would be left behind.');
  } finally {
    probe.close();
  }
}

function report(done: string, { teams, files, missingFiles }: Copied): void {
  console.log(`${done}: ${counted(teams, 'team')}, ${counted(files, 'file')}.`);
  if (missingFiles.length === 0) return;
  throw new CommandError(
    `But ${counted(missingFiles.length, 'file')} could not be found, among them ${missingFiles[0]}. ` +
      'Unless they were deleted just now, check FILES_DIR or S3_URL and the backup folder.',
  );
}

export const backupCommand: Command = {
  name: 'backup',
  argument: 'FOLDER',
  summary: 'Writes the database and every file to a new folder. The server may be running.',
  async run({ argument }) {
    const folder = resolve(argument);
    if (existsSync(folder)) throw new CommandError(`${folder} exists. Name a new folder for each backup.`);
    const { databaseUrl, dataDir } = readConfig(process.env);
    if (!databaseUrl) await requireDatabaseIn(dataDir, "Set DATA_DIR or DATABASE_URL as the server's are.");
    const { backUp } = await loadBackups();
    report(`Backed up to ${folder}`, await withServices((services) => backUp(services, folder)));
  },
};

export const restoreCommand: Command = {
  name: 'restore',
  argument: 'FOLDER',
  switches: ['replace'],
  summary: 'Puts a backup in place of all the data. The server may be running.',
  async run({ argument, options }) {
    const folder = resolve(argument);
    await requireDatabaseIn(folder, 'Name a folder that crew-travel backup made.');
    const { countTeams, restore } = await loadBackups();
    await withServices(async (services) => {
      const teams = await countTeams(services.db);
      if (teams > 0 && !options.replace) {
        throw new CommandError(
          `This server has ${counted(teams, 'team')}, and all since the backup would be lost. Add --replace to go on.`,
        );
      }
      const copied = await restore(services, folder);
      for (const name of await closedTeams(services.db)) {
        console.log(
          `Nobody can sign in to ${name} yet, since a backup cannot say who has left. ` +
            'Name a coordinator with "crew-travel password reset --email EMAIL". ' +
            'They review People, then invite the others again.',
        );
      }
      report(`Restored ${folder}`, copied);
    });
  },
};

export const moveCommand: Command = {
  name: 'move-to-postgres',
  summary: "Copies DATA_DIR's database into the empty one at DATABASE_URL. Stop the server first.",
  async run() {
    const { databaseUrl, dataDir } = readConfig(process.env);
    if (!databaseUrl) throw new CommandError('Set DATABASE_URL to the PostgreSQL database to move to.');
    await requireUnused(await requireDatabaseIn(dataDir, "Set DATA_DIR as the server's is."));
    const { countTeams, moveFromSqlite } = await loadBackups();
    await withServices(async (services) => {
      if ((await countTeams(services.db)) > 0) {
        throw new CommandError('The database at DATABASE_URL already has a team. Use an empty one.');
      }
      const moved = counted(await moveFromSqlite(services), 'team');
      console.log(`Moved ${moved}. Start the server with DATABASE_URL set; files stay where they were.`);
    });
  },
};
