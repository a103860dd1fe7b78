import { sameValue } from '@crew-travel/contract/sameValue';
import type { Db, Trx } from '../../platform/database';
import type { ServerEvents } from '../../platform/events';
import type { JsonText } from '../../platform/tables';
import type { Prints } from './merge';

declare module '../../platform/tables' {
  interface Tables {
    /** What each import's sheet said. It counts only while the change that carries it stands. */
    sheetImports: {
      weekendId: string;
      id: string;
      number: number;
      authorId: string;
      /** The draft step that holds it, or the latest change that published, undid or restored it. */
      carrierId: string;
      state: 'drafted' | 'live' | 'undone';
      memory: JsonText;
    };
  }
}

/** By a key such as "item <id>", what sheets last said of a record. */
export type Memory = Map<string, Prints>;
/** What one import adds to it; null forgets a record. */
export type Learnt = Map<string, Prints | null>;

/** What the imports that stand have said, followed by those in the given draft steps. */
export async function recall(db: Db, weekendId: string, stepIds: string[]): Promise<Memory> {
  const imports = await db.selectFrom('sheetImports').selectAll().where('weekendId', '=', weekendId).orderBy('number').execute();
  const memory: Memory = new Map();
  for (const standing of [
    ...imports.filter(({ state }) => state === 'live'),
    ...imports.filter(({ state, carrierId }) => state === 'drafted' && stepIds.includes(carrierId)),
  ]) {
    for (const [key, prints] of JSON.parse(standing.memory) as [string, Prints | null][]) {
      if (prints) memory.set(key, prints);
      else memory.delete(key);
    }
  }
  return memory;
}

async function lastNumber(db: Db, weekendId: string): Promise<number> {
  const last = await db.selectFrom('sheetImports').select('number').where('weekendId', '=', weekendId).orderBy('number', 'desc').executeTakeFirst();
  return last?.number ?? 0;
}

export async function wasImported(db: Db, weekendId: string, id: string): Promise<boolean> {
  const found = db.selectFrom('sheetImports').select('id').where('weekendId', '=', weekendId).where('id', '=', id);
  return (await found.executeTakeFirst()) !== undefined;
}

export async function remember(
  trx: Trx,
  facts: { weekendId: string; id: string; authorId: string; carrierId: string; state: 'drafted' | 'live' },
  known: Memory,
  learnt: Learnt,
): Promise<void> {
  const news = [...learnt].filter(([key, prints]) => !sameValue(known.get(key) ?? null, prints));
  const number = (await lastNumber(trx, facts.weekendId)) + 1;
  await trx.insertInto('sheetImports').values({ ...facts, number, memory: JSON.stringify(news) }).execute();
}

/** Follows an import as its draft is published, and as it is undone and restored. */
export async function followImports(trx: Trx, change: ServerEvents['planChanged']): Promise<void> {
  const { changeSetId: carrierId, stepIds, undoneId } = change;
  const weekendId = change.after.weekend.id;
  const imports = trx.updateTable('sheetImports').where('weekendId', '=', weekendId);
  if (stepIds.length > 0) {
    const later = await lastNumber(trx, weekendId);
    await imports
      .set((row) => ({ carrierId, state: 'live', number: row('number', '+', later) }))
      .where('state', '=', 'drafted')
      .where('carrierId', 'in', stepIds)
      .execute();
  }
  if (undoneId) {
    const carried = imports.where('carrierId', '=', undoneId);
    await carried.set({ carrierId, state: 'undone' }).where('state', '=', 'live').execute();
    await carried.set({ carrierId, state: 'live' }).where('state', '=', 'undone').execute();
  }
}
