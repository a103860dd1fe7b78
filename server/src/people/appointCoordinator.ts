import type { IssuedLink } from '@crew-travel/contract/people/people';
import { issueLink } from '../accounts/links';
import { nameReviewer } from '../accounts/nameReviewer';
import type { Db } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { addPerson, changingPeople, editPerson } from './peopleEdits';

interface Appointment {
  email: string;
  /** These two are for someone who has no account. A server's only team need not be named. */
  displayName?: string | undefined;
  team?: string | undefined;
}

async function teamIdOf(db: Db, nameOrId: string | undefined, ownId: string | undefined): Promise<string> {
  const all = await db.selectFrom('teams').select(['id', 'name']).orderBy('name').execute();
  const teams = all.filter(({ id }) => !ownId || id === ownId);
  const [team, another] = teams.filter(({ id, name }) => !nameOrId || [id, name].includes(nameOrId));
  if (team && !another) return team.id;
  const choices = teams.map(({ id, name }) => `\n  ${name} (${id})`).join('');
  throw new Refusal(
    404,
    'notFound',
    `Give --team, with the name or id of a team that they can join:${choices}`,
  );
}

/** The operator's way to give a team an office again. Gives an invite, unless they can already sign in. */
export async function appointCoordinator(
  services: Services,
  { email, displayName, team }: Appointment,
): Promise<IssuedLink | undefined> {
  const account = (db: Db) => db.selectFrom('users').selectAll().where('email', '=', email);
  const teamId = await teamIdOf(services.db, team, (await account(services.db).executeTakeFirst())?.teamId);
  return changingPeople(services, teamId, async (trx) => {
    const invite = async (userId: string): Promise<IssuedLink> => {
      await nameReviewer(services, trx, { id: userId, teamId });
      return issueLink(services, trx, { kind: 'invite', userId, mail: false });
    };
    const user = await account(trx).where('teamId', '=', teamId).executeTakeFirst();
    if (!user) {
      if (!displayName)
        throw new Refusal(404, 'notFound', `${email} has no account. To make one, give --display-name.`);
      return invite(await addPerson(services, trx, teamId, { email, displayName, role: 'coordinator' }));
    }
    if (user.deactivatedAt)
      await trx
        .updateTable('users')
        .set({ deactivatedAt: null, passwordHash: null })
        .where('id', '=', user.id)
        .execute();
    await editPerson(services, trx, user, { role: 'coordinator' });
    return user.passwordHash && !user.deactivatedAt ? undefined : invite(user.id);
  });
}
