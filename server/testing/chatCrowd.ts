import { randomUUID } from 'node:crypto';
import type { SignedIn } from '@crew-travel/contract/people/accounts';
import { startSession } from '../src/accounts/sessions';
import { addPerson, changingPeople } from '../src/people/peopleEdits';
import { inBatches, inTransaction } from '../src/platform/database';
import type { RunningServer } from '../src/serve';
import { freshEmail, newItem, newOffice, newWeekend } from './testTeam';

export interface Crowd {
  weekendId: string;
  officeToken: string;
  members: SignedIn[];
}

/** Starts an empty thread with "Message 1" to "Message N", written straight into the database. */
export function fillThread(
  { services }: Pick<RunningServer, 'services'>,
  weekendId: string,
  senderIds: string[],
  count: number,
) {
  const rows = Array.from({ length: count }, (_, index) => ({
    weekendId,
    seq: index + 1,
    id: randomUUID(),
    kind: 'text' as const,
    senderId: senderIds[Math.floor(index / 2) % senderIds.length]!,
    clientId: `filled ${index}`,
    body: `Message ${index + 1}`,
    searchText: `message ${index + 1}`,
    mentions: '[]',
    sentAt: services.clock.instant((index - count) * 60_000 - 60_000),
    deleted: 0 as const,
  }));
  return inTransaction(services.db, async (trx) => {
    await trx.insertInto('threads').values({ weekendId, lastSeq: count }).execute();
    for (const batch of inBatches(rows)) await trx.insertInto('messages').values(batch).execute();
  });
}

/** A weekend with this many people signed in. They have no passwords, whose hashing would take minutes. */
export async function newCrowd(server: RunningServer, size: number, messages = 0): Promise<Crowd> {
  const { services } = server;
  const office = await newOffice(server);
  const members = await changingPeople(services, office.teamId, async (trx) => {
    const signedIn: SignedIn[] = [];
    for (let number = 1; number <= size; number++) {
      const person = { email: freshEmail(), displayName: `Crew ${number}`, role: 'crew' as const };
      signedIn.push(await startSession(services, trx, await addPerson(services, trx, office.teamId, person)));
    }
    return signedIn;
  });
  const assigneeIds = members.map(({ user }) => user.id);
  const { id: weekendId } = await newWeekend(office);
  await newItem(office, weekendId, { assigneeIds });
  await fillThread(server, weekendId, assigneeIds, messages);
  return { weekendId, officeToken: office.token!, members };
}
