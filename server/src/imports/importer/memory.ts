import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { sameValue } from '@crew-travel/contract/common/sameValue';
import type { Db, Trx } from '../../platform/database';
import type { ServerEvents } from '../../platform/events';
import type { JsonText, Tables } from '../../platform/tables';
import { listYielding } from '../../platform/yieldToRequests';
import { printOf, type Prints } from './merge';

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
      /** While it is drafted, the `effectsOf` its step. */
      effects: JsonText;
    };
  }
}

/** By a key such as "item <id>", what sheets last said of a record. */
export type Memory = Map<string, Prints>;
/** What one import adds to it; null forgets a record. */
export type Learnt = Map<string, Prints | null>;

type Remembered = [key: string, prints: Prints | null];

const ID_LENGTH = 36;
const isList = (value: unknown): value is string => typeof value === 'string' && value.length > ID_LENGTH;

/** Row after row lists the same people, so a list is written once, and from then on by its number. */
export function rowWriter(): (row: Remembered) => JsonText {
  const numbers = new Map<string, number>();
  return (row) =>
    JSON.stringify(row, (_key, value: unknown) => {
      if (!isList(value)) return value;
      if (numbers.has(value)) return numbers.get(value);
      numbers.set(value, numbers.size);
      return value;
    });
}

/** A row at a time, so that a caller can pause between them. */
export function* readMemory(stored: JsonText): Generator<Remembered> {
  const lists: string[] = [];
  function whole(value: unknown): string {
    if (isList(value)) lists.push(value);
    return (typeof value === 'number' ? lists[value] : value) as string;
  }
  for (const [storedKey, prints] of JSON.parse(stored) as [unknown, Prints | null][]) {
    const key = whole(storedKey);
    for (const name in prints) prints[name] = whole(prints[name]);
    yield [key, prints];
  }
}

/** What the imports that stand have said, followed by those in the given draft steps. */
export async function recall(db: Db, weekendId: string, stepIds: string[]): Promise<Memory> {
  const imports = await db
    .selectFrom('sheetImports')
    .selectAll()
    .where('weekendId', '=', weekendId)
    .orderBy('number')
    .execute();
  const memory: Memory = new Map();
  for (const standing of [
    ...imports.filter(({ state }) => state === 'live'),
    ...imports.filter(({ state, carrierId }) => state === 'drafted' && stepIds.includes(carrierId)),
  ]) {
    for (const [key, prints] of await listYielding(readMemory(standing.memory))) {
      if (prints) memory.set(key, prints);
      else memory.delete(key);
    }
  }
  return memory;
}

export async function lastImportNumber(db: Db, weekendId: string): Promise<number> {
  const last = await db
    .selectFrom('sheetImports')
    .select('number')
    .where('weekendId', '=', weekendId)
    .orderBy('number', 'desc')
    .executeTakeFirst();
  return last?.number ?? 0;
}

export async function wasImported(db: Db, weekendId: string, id: string): Promise<boolean> {
  const found = db
    .selectFrom('sheetImports')
    .select('id')
    .where('weekendId', '=', weekendId)
    .where('id', '=', id);
  return (await found.executeTakeFirst()) !== undefined;
}

export function newsIn(learnt: Learnt, known: Memory): JsonText {
  const news = [...learnt].filter(([key, prints]) => !sameValue(known.get(key) ?? null, prints));
  return `[${news.map(rowWriter()).join()}]`;
}

export async function remember(trx: Trx, facts: Omit<Tables['sheetImports'], 'number'>): Promise<void> {
  const { weekendId } = facts;
  const number = (await lastImportNumber(trx, weekendId)) + 1;
  const drafted = trx.selectFrom('draftSteps').select('id').where('weekendId', '=', weekendId);
  await trx
    .deleteFrom('sheetImports')
    .where('weekendId', '=', weekendId)
    .where('state', '=', 'drafted')
    .where('carrierId', 'not in', drafted)
    .execute();
  await trx
    .insertInto('sheetImports')
    .values({ ...facts, number })
    .execute();
}

/** Fingerprints by which these operations are recognised when they reach the live plan. Any edit repeats the record's name. */
export function effectsOf(operations: Operation[]): string[] {
  return operations.flatMap(({ id, before, after }) =>
    before && after
      ? Object.entries(after)
          .filter(([field, value]) => !sameValue(Reflect.get(before, field), value))
          .map((entry) => printOf(JSON.stringify([id, entry])))
      : printOf(`${id} ${Boolean(after)}`),
  );
}

/** Follows an import as its draft is published or discarded, and as it is undone and restored. */
export async function followImports(trx: Trx, change: ServerEvents['planChanged']): Promise<void> {
  const { changeSetId: carrierId, authorId, before, after } = change;
  const weekendId = after.weekend.id;
  const undone = trx
    .selectFrom('changeSets')
    .select('id')
    .where('weekendId', '=', weekendId)
    .where('undone', '=', 1);
  const drafted = trx.selectFrom('draftSteps').select('id').where('weekendId', '=', weekendId);
  const moved = await trx
    .selectFrom('sheetImports')
    .select(['id', 'state', 'effects'])
    .where('weekendId', '=', weekendId)
    .where((row) =>
      row.or([
        row('carrierId', 'in', undone),
        row.and([
          row('state', '=', 'drafted'),
          row('authorId', '=', authorId),
          row('carrierId', 'not in', drafted),
        ]),
      ]),
    )
    .orderBy('number')
    .execute();

  for (const { id, state, effects } of moved) {
    const update = trx.updateTable('sheetImports').where('weekendId', '=', weekendId).where('id', '=', id);
    if (state !== 'drafted') {
      await update.set({ carrierId, state: state === 'live' ? 'undone' : 'live' }).execute();
      continue;
    }
    // Its step has left the draft. If this change does none of what it did, it was discarded.
    const done = new Set(effectsOf(operationsBetween(before, after)));
    if ((JSON.parse(effects) as string[]).some((effect) => done.has(effect))) {
      const number = (await lastImportNumber(trx, weekendId)) + 1;
      await update.set({ carrierId, state: 'live', number, effects: '[]' }).execute();
    } else {
      await trx.deleteFrom('sheetImports').where('weekendId', '=', weekendId).where('id', '=', id).execute();
    }
  }
}
