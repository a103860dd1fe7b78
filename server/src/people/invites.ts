import type { Invitee, IssuedLink, Person } from '@crew-travel/contract/people/people';
import { issueLink, issueLinks } from '../accounts/links';
import { emailInUse } from '../accounts/newAccounts';
import type { Trx } from '../platform/database';
import { Refusal } from '../platform/refusal';
import type { Services } from '../platform/services';
import { addPerson, editPerson } from './peopleEdits';
import { listPeople, personOf } from './peopleList';

function hasNotJoined({ state }: Person): boolean {
  return state !== 'active' && state !== 'deactivated';
}

/** Someone whom the office has added, and who holds no live invite, is invited as the person they already are. */
export async function inviteByEmail(
  services: Services,
  trx: Trx,
  teamId: string,
  invitee: Invitee,
): Promise<IssuedLink> {
  const known = await trx
    .selectFrom('users')
    .selectAll()
    .where('email', '=', invitee.email)
    .where('teamId', '=', teamId)
    .executeTakeFirst();
  if (known) {
    const { state } = await personOf(services, trx, teamId, known.id);
    if (state !== 'notInvited' && state !== 'inviteExpired') throw emailInUse(invitee.email);
    await editPerson(services, trx, known, invitee);
  }
  const userId = known?.id ?? (await addPerson(services, trx, teamId, invitee));
  return issueLink(services, trx, { kind: 'invite', userId, mail: true });
}

export function reissueInvite(services: Services, trx: Trx, person: Person): Promise<IssuedLink> {
  if (!hasNotJoined(person)) {
    throw new Refusal(
      409,
      'cannotInvite',
      `${person.displayName} already has a password, or has left the team.`,
    );
  }
  if (!person.email)
    throw new Refusal(
      409,
      'cannotInvite',
      `Give ${person.displayName} an email address first, to sign in with.`,
    );
  return issueLink(services, trx, { kind: 'invite', userId: person.id, mail: true });
}

export function issueResetLink(services: Services, trx: Trx, person: Person): Promise<IssuedLink> {
  if (person.state !== 'active') {
    throw new Refusal(409, 'cannotReset', `${person.displayName} has no password yet, or has left the team.`);
  }
  return issueLink(services, trx, { kind: 'reset', userId: person.id, mail: true });
}

/** Fresh links for everyone with an email who is not yet in; their older links stop working. */
export async function inviteEveryone(
  services: Services,
  trx: Trx,
  teamId: string,
  mail: boolean,
): Promise<{ person: Person; link: IssuedLink }[]> {
  const people = (await listPeople(services, trx, teamId)).filter(
    (person) => person.email && hasNotJoined(person),
  );
  if (people.length > 0 && mail && !services.config.mail) {
    throw new Refusal(409, 'mailOff', 'This server has no mail set up. Take the sheet of links instead.');
  }
  const links = await issueLinks(
    services,
    trx,
    { kind: 'invite', mail },
    people.map(({ id }) => id),
  );
  return people.map((person, index) => ({ person, link: links[index]! }));
}
