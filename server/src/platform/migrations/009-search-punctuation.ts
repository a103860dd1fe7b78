import { sql } from 'kysely';
import type { Db } from '../database';

const PLAIN_FORMS = {
  "'": '‘’ʼ',
  '"': '“”„',
  '-': '\u2010\u2012\u2013\u2014\u2015\u2212',
  '': '\u00ad\u200b\u200e\u200f\u2060\ufeff',
};

/** Chat's search now reads every kind of quote and dash as the keyboard's. */
export async function up(db: Db): Promise<void> {
  let folded = sql<string>`"searchText"`;
  for (const [plain, marks] of Object.entries(PLAIN_FORMS))
    for (const mark of marks) folded = sql<string>`replace(${folded}, ${mark}, ${plain})`;
  await db.updateTable('messages').set({ searchText: folded }).where('searchText', '!=', folded).execute();
}
