import { hash } from 'node:crypto';
import { withDefaults } from '@crew-travel/contract/plan/fields';
import { ENTRY_DEFAULTS } from '@crew-travel/contract/trip/entryFields';
import { sharedPartOf } from '@crew-travel/contract/trip/personalPlan';
import type { Entry, EntryChange, ToldEntry } from '@crew-travel/contract/trip/trip';
import { inBatches, type Db, type Trx } from '../platform/database';
import type { JsonText } from '../platform/tables';
import { mapYielding, yieldToRequests } from '../platform/yieldToRequests';

// Sixty people on one item are told the same of it. That is stored once, and their revisions hold its key.

declare module '../platform/tables' {
  interface Tables {
    /** An item as all of its people were told it, under a hash of that. */
    sharedEntries: { weekendId: string; key: string; entry: JsonText };
  }
}

/** A key; a key with the fields that are the person's own; or an entry that is all their own. */
type StoredEntry = string | (Partial<ToldEntry> & { key?: string }) | null | undefined;
type StoredChange = Record<'before' | 'after', StoredEntry>;

const KEY_LENGTH = 12;

function toStored(entry: ToldEntry): StoredEntry {
  const { stay, car, seat, bookingRef, dueAt, flightNews } = entry;
  if (stay ?? car) return entry;
  const shared = sharedPartOf(entry);
  const key = hash('sha256', JSON.stringify(shared), 'base64url').slice(0, KEY_LENGTH);
  return shared === entry ? key : { key, seat, bookingRef, dueAt, flightNews };
}

// Those on an item who have no ticket are given the same object.
const alreadyStored = new WeakMap<ToldEntry, StoredEntry>();

function storedAs(entry: ToldEntry): StoredEntry {
  let stored = alreadyStored.get(entry);
  if (!stored) alreadyStored.set(entry, (stored = toStored(entry)));
  return stored;
}

const keyIn = (stored: StoredEntry): string | undefined =>
  typeof stored === 'string' ? stored : stored?.key;

function keysIn(lists: StoredChange[][]): Set<string | undefined> {
  const keys = new Set<string | undefined>();
  for (const changes of lists)
    for (const { before, after } of changes) keys.add(keyIn(before)).add(keyIn(after));
  keys.delete(undefined);
  return keys;
}

const listOf = ({ changes }: { changes: JsonText }): StoredChange[] => JSON.parse(changes) as StoredChange[];

/** Stores what the lists share, and gives each list as its revision holds it. */
export async function storeChanges(trx: Trx, weekendId: string, lists: EntryChange[][]): Promise<JsonText[]> {
  const shared = new Map<string, ToldEntry>();
  const store = (entry: ToldEntry | null): StoredEntry => {
    if (!entry) return undefined;
    const stored = storedAs(entry);
    const key = keyIn(stored);
    if (key) shared.set(key, entry);
    return stored;
  };
  const texts = await mapYielding(lists, (changes) =>
    JSON.stringify(changes.map(({ before, after }) => ({ before: store(before), after: store(after) }))),
  );
  for (const batch of inBatches([...shared]))
    await trx
      .insertInto('sharedEntries')
      .values(batch.map(([key, entry]) => ({ weekendId, key, entry: JSON.stringify(sharedPartOf(entry)) })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  return texts;
}

/** Rows of a weekend's revisions with their changes whole. An entry that is among `atHand` is not fetched. */
export async function withChanges<Row extends { changes: JsonText }>(
  db: Db,
  weekendId: string,
  rows: Row[],
  atHand: Entry[] = [],
): Promise<(Omit<Row, 'changes'> & { changes: EntryChange[] })[]> {
  const lists = await mapYielding(rows, listOf);
  const wanted = keysIn(lists);

  const shared = new Map<string | undefined, ToldEntry>();
  for (const entry of wanted.size > 0 ? atHand : []) {
    const key = keyIn(storedAs(entry));
    if (wanted.delete(key)) shared.set(key, sharedPartOf(entry));
  }
  for (const keys of inBatches([...wanted] as string[])) {
    await yieldToRequests();
    const query = db.selectFrom('sharedEntries').select(['key', 'entry']).where('weekendId', '=', weekendId);
    for (const { key, entry } of await query.where('key', 'in', keys).execute())
      shared.set(key, withDefaults(JSON.parse(entry) as ToldEntry, ENTRY_DEFAULTS));
  }

  const whole = (stored: StoredEntry): ToldEntry | null => {
    if (!stored) return null;
    if (typeof stored === 'string') return shared.get(stored)!;
    if (!stored.key) return withDefaults(stored as ToldEntry, ENTRY_DEFAULTS);
    const { key, ...own } = stored;
    return { ...shared.get(key), ...own } as ToldEntry;
  };
  return mapYielding(rows.entries(), ([index, row]) => ({
    ...row,
    changes: lists[index]!.map((stored) => {
      const [before, after] = [whole(stored.before), whole(stored.after)];
      return { itemId: (after ?? before)!.id, before, after };
    }),
  }));
}

/** A first revision without the changes that say no more than the item that they add. */
export function withoutPlainAdditions<Row extends { changes: JsonText }>(row: Row): Row {
  const saysMore = ({ before, after }: StoredChange): boolean =>
    Boolean(before ?? (typeof after === 'object' && (after?.car ?? after?.flightNews)));
  return { ...row, changes: JSON.stringify(listOf(row).filter(saysMore)) };
}

/** Removes all that one person was told, with the entries that nobody else was. */
export async function eraseChanges(trx: Trx, userId: string): Promise<void> {
  const theirs = await trx
    .deleteFrom('revisions')
    .where('userId', '=', userId)
    .returning('weekendId')
    .execute();
  for (const weekendId of new Set(theirs.map((row) => row.weekendId))) {
    const others = trx.selectFrom('revisions').select('changes').where('weekendId', '=', weekendId);
    const told = keysIn(await mapYielding(await others.execute(), listOf));
    const stored = trx.selectFrom('sharedEntries').select('key').where('weekendId', '=', weekendId);
    const untold = (await stored.execute()).map(({ key }) => key).filter((key) => !told.has(key));
    for (const keys of inBatches(untold))
      await trx
        .deleteFrom('sharedEntries')
        .where('weekendId', '=', weekendId)
        .where('key', 'in', keys)
        .execute();
  }
}

/** Empties these text fields in all that a weekend's people were told: everywhere, or where they hold `only`. */
export async function blankInChanges(
  trx: Trx,
  weekendId: string,
  fields: (keyof ToldEntry)[],
  only?: string,
): Promise<void> {
  const isBlanked = (field: string, value: unknown): boolean =>
    typeof value === 'string' && (only ?? value) === value && (fields as string[]).includes(field);
  for (const [table, column, keyColumns] of [
    ['revisions', 'changes', ['weekendId', 'userId', 'revision']],
    ['sharedEntries', 'entry', ['weekendId', 'key']],
  ] as const) {
    const rows = trx.selectFrom(table).select([...keyColumns, `${column} as stored`]);
    for (const { stored, ...key } of await rows.where('weekendId', '=', weekendId).execute()) {
      if (only && !stored.includes(JSON.stringify(only))) continue;
      await yieldToRequests();
      const blanked = JSON.stringify(JSON.parse(stored), (field, value: unknown) =>
        isBlanked(field, value) ? '' : value,
      );
      if (blanked !== stored)
        await trx
          .updateTable(table)
          .set({ [column]: blanked })
          .where((row) => row.and(key))
          .execute();
    }
  }
}
