import type { DestinationStream } from 'pino';
import { Server as SocketServer } from 'socket.io';
import { systemClock, type Clock } from './clock';
import type { Config } from './config';
import type { Connection, Db } from './database';
import { TransactionEvents } from './events';
import { Jobs } from './jobs';
import { openLog, type Log } from './log';
import { migrate } from './migrate';
import { withRoomToStart } from './roomToStart';

/** What every subject works with. */
export interface Services extends Connection {
  config: Config;
  clock: Clock;
  log: Log;
  jobs: Jobs;
  events: TransactionEvents;
  io: SocketServer;
  /** Changes when a backup is restored, which voids ETags and cursors. */
  epoch: string;
}

export interface ServiceOptions {
  clock?: Clock;
  logTo?: DestinationStream;
}

export async function storedEpoch(db: Db): Promise<string> {
  const epoch = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', 'epoch')
    .executeTakeFirstOrThrow();
  return epoch.value;
}

/** Opens and migrates the database. It listens to nothing, so the command line uses it too. */
export async function openServices(config: Config, options: ServiceOptions = {}): Promise<Services> {
  const { clock = systemClock, logTo } = options;
  const log = openLog(config, logTo);
  const onLost = (err: Error): void => log.warn({ err }, 'database connection lost');
  const connection = config.databaseUrl
    ? (await import('./postgres')).openPostgres(config.databaseUrl, onLost)
    : withRoomToStart(config.dataDir, (await import('./sqlite')).openSqlite);
  const { db } = connection;
  try {
    await migrate(db);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return {
    ...connection,
    config,
    clock,
    log,
    jobs: new Jobs(db, clock, log),
    events: new TransactionEvents(),
    io: new SocketServer({ serveClient: false, maxHttpBufferSize: 256 * 1024 }),
    epoch: await storedEpoch(db),
  };
}
