import type { IssuedLink } from '@crew-travel/contract/people/people';
import type { Correction } from '@crew-travel/contract/people/peopleReview';
import { requireTeammate } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { reviewOf } from '../accounts/afterRestore';
import { issueLinks } from '../accounts/links';
import { erasePerson } from '../deletion/erasePerson';
import {
  changingPeople,
  deactivatePerson,
  editPerson,
  requireAnotherCoordinator,
} from '../people/peopleEdits';
import type { Trx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { hintPeople } from '../realtime/hints';

async function correct(
  services: Services,
  trx: Trx,
  viewer: Viewer,
  corrections: Correction[],
): Promise<void> {
  const staying: Correction[] = [];
  for (const correction of corrections) {
    const { userId, standing = 'stays', deletionWithdrawn } = correction;
    const user = await requireTeammate(trx, viewer, userId);
    if (deletionWithdrawn)
      await trx.updateTable('users').set({ deletionRequestedAt: null }).where('id', '=', userId).execute();
    if (standing === 'stays') {
      if (correction.standing)
        await trx.updateTable('users').set({ deactivatedAt: null }).where('id', '=', userId).execute();
      staying.push(correction);
    } else {
      await requireAnotherCoordinator(trx, user);
      await (standing === 'left' ? deactivatePerson : erasePerson)(services, trx, user);
    }
  }
  // Roles first, since only crew can be represented and a change of role ends representations.
  for (const { userId, email, role } of staying)
    await editPerson(services, trx, await requireTeammate(trx, viewer, userId), { email, role });
  for (const { userId, representedUserIds } of staying)
    await editPerson(services, trx, await requireTeammate(trx, viewer, userId), { representedUserIds });
}

/** All or nothing: makes the corrections, opens the team, and gives a link to each who stays and had a password. */
export function finishReview(
  services: Services,
  viewer: Viewer,
  corrections: Correction[],
): Promise<IssuedLink[]> {
  const { teamId, accountId } = viewer;
  return changingPeople(services, teamId, async (trx) => {
    if (!(await reviewOf(trx, teamId)))
      throw new Refusal(409, 'alreadyOpen', 'The team is open already. Make any further changes in People.');
    await correct(services, trx, viewer, corrections);
    await trx.deleteFrom('peopleReviews').where('teamId', '=', teamId).execute();
    await hintPeople(services, trx, [accountId], { topic: 'account' });
    const returning = await trx
      .selectFrom('endedPasswords')
      .innerJoin('users', 'id', 'userId')
      .select('id')
      .where('teamId', '=', teamId)
      .where('email', '<>', '')
      .execute();
    const userIds = returning.map(({ id }) => id);
    return issueLinks(services, trx, { kind: 'invite', mail: true }, userIds);
  });
}
