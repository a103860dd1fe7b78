import type { Trx } from '../platform/database';
import type { Services } from '../platform/services';
import type { Tables } from '../platform/tables';
import { lockTeam } from '../platform/teamLock';
import { noteEndedPassword, reviewOf } from './afterRestore';
import { revokeLinks } from './links';
import { endSessions, sessionIdsOf } from './sessions';

async function shutOutAgain(services: Services, trx: Trx, userId: string): Promise<void> {
  await revokeLinks(trx, userId);
  await endSessions(services, trx, await sessionIdsOf(trx, userId));
  await trx.updateTable('users').set({ passwordHash: null }).where('id', '=', userId).execute();
  await services.events.announce(trx, 'passwordReset', { userId });
  await noteEndedPassword(services, trx, userId);
}

/** If the team waits for a review, the operator admits this coordinator to it, in place of any named before. */
export async function nameReviewer(
  services: Services,
  trx: Trx,
  { id, teamId }: Pick<Tables['users'], 'id' | 'teamId'>,
): Promise<void> {
  await lockTeam(trx, teamId);
  const former = (await reviewOf(trx, teamId))?.reviewerId;
  if (former && former !== id) await shutOutAgain(services, trx, former);
  await trx.updateTable('peopleReviews').set({ reviewerId: id }).where('teamId', '=', teamId).execute();
}
