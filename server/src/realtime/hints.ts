import { HINT_EVENT, type Hint } from '@crew-travel/contract/hints';
import { readersOf } from '../access/scope';
import { afterCommit, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import { accountRoom, officeRoom } from './rooms';

/** Once the transaction commits, tells these people and their managers that there is something newer. */
export async function hintPeople(
  { io }: Services,
  trx: Trx,
  personIds: Iterable<string>,
  hint: Hint,
): Promise<void> {
  const readers = await readersOf(trx, personIds);
  afterCommit(trx, () => {
    for (const { accountId, personId } of readers)
      io.to(accountRoom(accountId)).emit(HINT_EVENT, { ...hint, personId });
  });
}

export function hintOffice({ io }: Services, trx: Trx, teamId: string, hint: Hint): void {
  afterCommit(trx, () => io.to(officeRoom(teamId)).emit(HINT_EVENT, hint));
}
