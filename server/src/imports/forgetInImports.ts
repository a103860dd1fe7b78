import type { Trx } from '../platform/database';
import { mapYielding } from '../platform/yieldToRequests';
import { readMemory, rowWriter } from './importer/memory';
import { printOf, type Prints } from './importer/merge';
import { idsIn, TICKET_FIELDS } from './items/itemValues';

/** A key names whom it is about, and a value may list people. */
function printsWithout(userId: string, theirs: Set<string>, prints: Prints): Prints {
  const hadTicket = TICKET_FIELDS.some((field) => `${field} ${userId}` in prints);
  // These are of everyone's seats or references together. Each of the others has one of their own as well.
  const pooled = new Set<string>(hadTicket ? TICKET_FIELDS : []);
  return Object.fromEntries(
    Object.entries(prints)
      .filter(([key, value = '']) => !key.includes(userId) && !pooled.has(key) && !theirs.has(value))
      .map(([key, value = '']) => [
        key,
        value.includes(userId)
          ? idsIn(value)
              .filter((id) => id !== userId)
              .join(' ')
          : value,
      ]),
  );
}

/** Takes a person out of what a weekend's imports remember, with the fingerprints of these `references`. */
export async function forgetInImports(
  trx: Trx,
  weekendId: string,
  userId: string,
  references: string[],
): Promise<void> {
  const theirs = new Set(references.map(printOf));
  const imports = trx.selectFrom('sheetImports').select(['id', 'memory']).where('weekendId', '=', weekendId);
  for (const { id, memory: stored } of await imports.execute()) {
    const write = rowWriter();
    const rows = await mapYielding(readMemory(stored), ([key, prints]) =>
      key.includes(userId) ? [] : write([key, prints && printsWithout(userId, theirs, prints)]),
    );
    const memory = `[${rows.flat().join()}]`;
    if (memory !== stored)
      await trx
        .updateTable('sheetImports')
        .set({ memory })
        .where((row) => row.and({ weekendId, id }))
        .execute();
  }
}
