import type { ColumnDefinitionBuilder, CreateTableBuilder, Kysely } from 'kysely';

type ColumnType = 'text' | 'integer' | 'double precision';

/** A type, with `?` if it may be null; or `-> table`, a text reference to that table's `id`. */
type Column = `${ColumnType | `-> ${string}`}${'' | '?'}`;

/** Makes a table from the few column types that both databases treat alike. */
export async function createTable(
  db: Kysely<unknown>,
  name: string,
  primaryKey: string[],
  columns: Record<string, Column>,
): Promise<void> {
  let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [column, definition] of Object.entries(columns)) {
    const type = definition.replace('?', '');
    const referenced = type.startsWith('-> ') ? type.slice(3) : undefined;
    table = table.addColumn(
      column,
      referenced ? 'text' : (type as ColumnType),
      (builder: ColumnDefinitionBuilder) => {
        const linked = referenced ? builder.references(`${referenced}.id`) : builder;
        return definition.endsWith('?') ? linked : linked.notNull();
      },
    );
  }
  await table.addPrimaryKeyConstraint(`${name}_key`, primaryKey).execute();
}

export async function createIndex(
  db: Kysely<unknown>,
  table: string,
  columns: string[],
  { unique = false } = {},
): Promise<void> {
  const index = db.schema
    .createIndex(`${table}_by_${columns.join('_')}`)
    .on(table)
    .columns(columns);
  await (unique ? index.unique() : index).execute();
}
