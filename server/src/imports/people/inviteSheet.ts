import { inviteEveryone } from '../../people/invites';
import { changingPeople } from '../../people/peopleEdits';
import type { Services } from '../../platform/services';
import type { OutgoingSheet } from '../files/writeSheet';

/** Issues a fresh link to everyone who is not yet in; their older links stop working. */
export async function inviteSheet(services: Services, teamId: string): Promise<OutgoingSheet> {
  const invited = await changingPeople(services, teamId, (trx) =>
    inviteEveryone(services, trx, teamId, false),
  );
  const rows = invited.map(({ person, link }) => [
    person.displayName,
    person.email,
    person.phone,
    link.url,
    `${link.expiresAt.slice(0, 10)} ${link.expiresAt.slice(11, 16)} UTC`,
  ]);
  return {
    name: 'Invite links',
    tab: 'Invites',
    rows: [['Name', 'Email', 'Phone', 'Link', 'Expires'], ...rows],
  };
}
