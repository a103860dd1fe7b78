import { Kysely, PostgresDialect, type CompiledQuery } from 'kysely';
import pg from 'pg';
import { MAX_OPEN_TRANSACTIONS, type Connection } from './database';
import type { Tables } from './tables';

const CONNECTIONS_FOR_SHORT_WORK = 5;

export function openPool(databaseUrl: string, max: number, onError: (error: Error) => void): pg.Pool {
  const types = new pg.TypeOverrides();
  // Counts and sums come as bigint, which the driver would hand over as text.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString: databaseUrl, max, types, connectionTimeoutMillis: 10_000 });
  // A dropped connection with no listener would end the process. Each client reports its own, once.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

/** Frees the place of any connection that ends while it is checked out. */
export function releaseDropped(pool: pg.Pool): void {
  const checkedOut = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => checkedOut.add(client));
  pool.on('release', (_error, client) => checkedOut.delete(client));
  pool.on('connect', (client) => client.on('end', () => checkedOut.has(client) && client.release(true)));
}

export function openPostgres(databaseUrl: string, onError: (error: Error) => void): Connection {
  const pool = openPool(databaseUrl, MAX_OPEN_TRANSACTIONS + CONNECTIONS_FOR_SHORT_WORK, onError);
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const statementNames = new Map<string, string>();
  return {
    db,
    readRows: async <Row>({ sql }: CompiledQuery<Row>, values: unknown[]) => {
      if (!statementNames.has(sql)) statementNames.set(sql, `read_${statementNames.size}`);
      const { rows } = await pool.query({ name: statementNames.get(sql), text: sql, values });
      return rows as Row[];
    },
    close: () => db.destroy(),
  };
}
