import type { NewPerson } from '@crew-travel/contract/people/people';
import { newMember, type Member } from '../../server/testing/testTeam';

export const COORDINATOR = { displayName: 'Olga Brandt', email: 'office@demo.example' };

const CREW = {
  ilka: ['Ilka Varga', 'Mechanics', 'Car 7'],
  zoe: ['Zoë Ferrán', 'Mechanics', 'Car 8'],
  tom: ['Tom Okafor', 'Mechanics', 'Car 7'],
  kenji: ['Kenji Moriyama', 'Mechanics', 'Car 8'],
  soren: ['Søren Kjærby', 'Engineers', 'Car 7'],
  lucja: ['Łucja Wróbelska', 'Engineers', 'Car 8'],
  priya: ['Priya Raman', 'Engineers'],
  isil: ['Işıl Dağlı', 'Hospitality'],
  nico: ['Nico Almeida', 'Drivers', 'Car 7'],
  freya: ['Freya Lindqvist', 'Drivers', 'Car 8'],
} as const;

export type Team = Record<keyof typeof CREW | 'office' | 'manager', Member>;

export const idsOf = (...members: Member[]): string[] => members.map(({ id }) => id);

export async function inviteTeam(office: Member): Promise<Team> {
  const invite = (name: string, mailbox: string, details: Partial<NewPerson>): Promise<Member> =>
    newMember(office, name, { email: `${mailbox}@demo.example`, ...details });

  const invited = Object.entries(CREW).map(async ([key, [name, ...groups]], index) => [
    key,
    await invite(name, key, { groups, phone: `+44 7700 9001${10 + index}` }),
  ]);
  const crew = Object.fromEntries(await Promise.all(invited)) as Record<keyof typeof CREW, Member>;
  const representedUserIds = idsOf(crew.nico, crew.freya);
  const manager = await invite('Mara Lind', 'manager', { role: 'manager', representedUserIds });
  await office.post('/invites', { displayName: 'Ben Achterberg', email: 'ben@demo.example', role: 'crew' });
  return { ...crew, office, manager };
}
