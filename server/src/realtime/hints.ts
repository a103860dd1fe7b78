import { HINT_EVENT, type Hint } from '@crew-travel/contract/common/hints';
import { readersOf, type Reader } from '../access/scope';
import { afterCommit, inBatches, type Trx } from '../platform/database';
import type { Services } from '../platform/services';
import { accountRoom, officeRoom } from './rooms';

const RELAY_EVENT = 'hints';

function hintOwnSockets({ io }: Services, readers: Reader[], hint: Hint): void {
  for (const { accountId, personId } of readers) {
    const room = accountRoom(accountId);
    if (io.sockets.adapter.rooms.has(room)) io.local.to(room).emit(HINT_EVENT, { ...hint, personId });
  }
}

/** Processes pass on the whole list in one message, where one for each person would queue behind each other. */
export function hintFromOtherProcesses(services: Services): void {
  services.io.on(RELAY_EVENT, (readers: Reader[], hint: Hint) => hintOwnSockets(services, readers, hint));
}

/** Once the transaction commits, tells these people and their managers that there is something newer. */
export async function hintPeople(
  services: Services,
  trx: Trx,
  personIds: Iterable<string>,
  hint: Hint,
): Promise<void> {
  const readers = await readersOf(trx, personIds);
  if (readers.length === 0) return;
  afterCommit(trx, () => {
    // The command line serves no sockets, and has no relay.
    if (services.config.databaseUrl && services.io.engine)
      services.io.serverSideEmit(RELAY_EVENT, readers, hint);
    hintOwnSockets(services, readers, hint);
  });
}

/** Tells everyone who has a weekend with one of these people that its list of the party is out of date. */
export async function hintFellowTravellers(services: Services, trx: Trx, userIds: string[]): Promise<void> {
  const fellows = new Set<string>();
  const travelling = trx.selectFrom('travellers').where('inParty', '=', 1);
  for (const batch of inBatches(userIds)) {
    const weekends = travelling.select('weekendId').where('userId', 'in', batch);
    const rows = await travelling.select('userId').distinct().where('weekendId', 'in', weekends).execute();
    for (const { userId } of rows) fellows.add(userId);
  }
  await hintPeople(services, trx, fellows, { topic: 'party' });
}

export function hintOffice({ io }: Services, trx: Trx, teamId: string, hint: Hint): void {
  afterCommit(trx, () => io.to(officeRoom(teamId)).emit(HINT_EVENT, hint));
}
