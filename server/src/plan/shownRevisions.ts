import type { Revision } from '@crew-travel/contract/trip/trip';
import { inBatches, type Db } from '../platform/database';
import type { Tables } from '../platform/tables';

type Shown = NonNullable<Revision['shown']>;

declare module '../platform/tables' {
  interface Tables {
    /** The unacknowledged revisions of a person's plan that have reached one reader. They decide what "was" is. */
    shownRevisions: { userId: string; weekendId: string; revision: number; readerId: string; shown: Shown };
  }
}

export async function recordShown(
  db: Db,
  shown: Shown,
  reached: Omit<Tables['shownRevisions'], 'shown'>[],
): Promise<void> {
  for (const batch of inBatches(reached)) {
    await db
      .insertInto('shownRevisions')
      .values(batch.map((row) => ({ ...row, shown })))
      .onConflict((conflict) => {
        const same = conflict.columns(['userId', 'weekendId', 'revision', 'readerId']);
        return shown === 'held' ? same.doUpdateSet({ shown }) : same.doNothing();
      })
      .execute();
  }
}
