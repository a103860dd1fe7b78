import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';
import type { Db } from './database';

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

/**
 * For a frequent query, which costs more to build than to run. Unlike `preparedRead`, it runs in a transaction too.
 * `build` gets placeholders, so it may only pass them to the query, and every call must give the same names.
 */
export function compiledOnce<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const byDialect = new WeakMap<DialectAdapter, CompiledQuery<Row>>();

  function compile(db: Db, values: Values): CompiledQuery<Row> {
    const placeholders = Object.keys(values).map((name) => [
      name,
      new Placeholder<Values>(name as keyof Values),
    ]);
    return build(db, Object.fromEntries(placeholders) as Values).compile();
  }

  return async (db, values) => {
    const { adapter } = db.getExecutor();
    const query = byDialect.get(adapter) ?? compile(db, values);
    byDialect.set(adapter, query);
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? values[value.name as keyof Values] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
