import { PostgresAdapter, sql, type Kysely } from 'kysely';
import type { Db, Trx } from '../platform/database';

// Nothing here names a table, so a new migration is backed up without a change.

export interface TableShape {
  name: string;
  primaryKey: string[];
}

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

const ROWS_AT_ONCE = 200;

/** Every table of a migrated SQLite database, each after those that it refers to. */
export async function tablesOf(sqlite: Db): Promise<TableShape[]> {
  const names = async (query: ReturnType<typeof sql>): Promise<string[]> =>
    (await query.execute(sqlite)).rows.map((row) => (row as { name: string }).name);

  const ordered: TableShape[] = [];
  const seen = new Set<string>();
  async function add(name: string): Promise<void> {
    if (seen.has(name)) return;
    seen.add(name);
    for (const parent of await names(sql`select "table" as name from pragma_foreign_key_list(${name})`)) {
      await add(parent);
    }
    const primaryKey = await names(sql`select name from pragma_table_info(${name}) where pk > 0 order by pk`);
    if (primaryKey.length === 0) throw new Error(`The table ${name} needs a primary key to be copied.`);
    ordered.push({ name, primaryKey });
  }
  for (const { name } of await sqlite.introspection.getTables()) await add(name);
  return ordered;
}

async function* pagesOf(db: AnyDb, { name, primaryKey }: TableShape): AsyncGenerator<Row[]> {
  const key = sql.join(primaryKey.map((column) => sql.ref(column)));
  const first = db.selectFrom(name).selectAll().orderBy(key).limit(ROWS_AT_ONCE);
  let page = await first.execute();
  while (page.length > 0) {
    yield page;
    const last = page.at(-1)!;
    page = await first
      .where(sql<boolean>`(${key}) > (${sql.join(primaryKey.map((column) => last[column]))})`)
      .execute();
  }
}

/** Holds off every other writer, as any transaction does on SQLite. */
export async function lockTables(tables: TableShape[], trx: Trx): Promise<void> {
  if (!(trx.getExecutor().adapter instanceof PostgresAdapter)) return;
  await sql`lock table ${sql.join(tables.map(({ name }) => sql.table(name)))} in exclusive mode`.execute(trx);
}

/** Makes the target's tables equal to the source's. Its readers see the old rows until the commit. */
export async function copyTables(tables: TableShape[], source: Trx, target: Trx): Promise<void> {
  const [from, to] = [source, target] as unknown as [AnyDb, AnyDb];
  for (const { name } of tables.toReversed()) await to.deleteFrom(name).execute();
  for (const table of tables) {
    for await (const rows of pagesOf(from, table)) await to.insertInto(table.name).values(rows).execute();
  }
}
