import { readersOf } from '../access/scope';
import { inBatches, type Trx } from '../platform/database';
import type { ServerEvents } from '../platform/events';
import type { Services } from '../platform/services';
import { hintPeople } from '../realtime/hints';
import { peopleOf } from './announcements';
import { pushToNewcomers } from './pushes';
import { audienceOf } from './readers';
import { lockThread } from './threadLog';

async function readdress(
  services: Services,
  trx: Trx,
  weekendId: string,
  seq: number,
  people: Set<string>,
): Promise<void> {
  const everOn = await audienceOf(trx, { weekendId, audienceSeq: seq });
  const wereOn = await audienceOf(trx, { weekendId, audienceSeq: seq }, { still: true });
  const moved = [...new Set([...people, ...(wereOn ?? [])])].filter(
    (id) => people.has(id) !== wereOn?.has(id),
  );
  for (const userIds of inBatches(moved)) {
    await trx
      .insertInto('messageAudiences')
      .values(
        userIds.map(
          (userId) =>
            ({ weekendId, seq, userId, addedLater: 1, takenOff: people.has(userId) ? 0 : 1 }) as const,
        ),
      )
      .onConflict((conflict) =>
        conflict
          .columns(['weekendId', 'seq', 'userId'])
          .doUpdateSet((row) => ({ takenOff: row.ref('excluded.takenOff') })),
      )
      .execute();
  }
  await hintPeople(services, trx, moved, { topic: 'chat', weekendId });
  const newcomers = await readersOf(
    trx,
    moved.filter((id) => !everOn?.has(id)),
  );
  if (newcomers.length > 0) await pushToNewcomers(services, trx, { weekendId, seq }, newcomers);
}

/** Keeps each announcement to an item or a hotel addressed to those who are on it now. */
export async function followPlan(
  services: Services,
  trx: Trx,
  { after }: ServerEvents['planChanged'],
): Promise<void> {
  const weekendId = after.weekend.id;
  const announcements = await trx
    .selectFrom('messages')
    .select(['seq', 'audienceId'])
    .where((row) => row.and({ weekendId, kind: 'announcement', deleted: 0 }))
    .execute();
  for (const { seq, audienceId } of announcements) {
    // "The bus is off" must stay pinned for its people when the bus is then deleted.
    const audience = [...after.items, ...after.hotels].find(({ id }) => id === audienceId);
    if (!audience) continue;
    await lockThread(trx, weekendId);
    await readdress(services, trx, weekendId, seq, new Set(peopleOf(after, audience.id)));
  }
}
