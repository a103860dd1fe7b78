import { wordsOf } from '@crew-travel/contract/text/matching';
import { newMember, type Member } from '../../server/testing/testTeam';

export const COORDINATOR = { displayName: 'Olga Brandt', email: 'office@demo.example' };

const GROUPS = {
  'Car 7 mechanics':
    'Ilka Varga, Zoë Ferrán, Tom Okafor, Kenji Moriyama, Callum Reid, Mateo Duarte, Owen Pryce, Jonas Weigl',
  'Car 8 mechanics':
    'Aoife Brennan, Hana Novák, Luca Bellandi, Sam Whitlock, Rafael Couto, Dev Chauhan, Piet Vermaak, Emil Sandu',
  Engineers:
    'Łucja Wróbelska, Priya Raman, Søren Kjærby, Wei Lun Tan, Camille Roux, Noor Haddad, Iain Tulloch, Andrés Mora',
  'Tyres and trucks': 'Bram de Wit, Gareth Lowe, Marek Hruby, Kofi Mensah, Stefan Ilić, Joe Hartley',
  Hospitality: 'Işıl Dağlı, Giulia Sarti, Theo Marsh, Yannick Faye',
  Media: 'Ellie Strand, Mina Park',
  Drivers: 'Nico Almeida, Freya Lindqvist, Ravi Castell',
};
export type Group = keyof typeof GROUPS;

/** Those with a part in the season's story. */
const CAST = ['ilka', 'zoe', 'tom', 'kenji', 'soren', 'nico', 'freya'] as const;

export interface Team extends Record<(typeof CAST)[number] | 'office' | 'manager', Member> {
  crew: Member[];
  idsByGroup: Record<Group, string[]>;
}

export async function inviteTeam(office: Member): Promise<Team> {
  const people = Object.entries(GROUPS).flatMap(([group, names]) =>
    names.split(', ').map((name) => ({ name, group })),
  );
  const crew = await Promise.all(
    people.map(async ({ name, group }, index) => {
      const phone = `+44 7700 900${210 + index}`;
      const member = await newMember(office, name, {
        email: `${wordsOf(name)[0]}@demo.example`,
        groups: [group],
        phone,
      });
      const keepsItPrivate = group === 'Drivers' || index % 4 === 3;
      if (!keepsItPrivate) await member.put('/me/shared-phone', { sharedPhone: phone });
      return member;
    }),
  );
  const idsIn = (group: string): string[] =>
    crew.filter((_, index) => people[index]?.group === group).map(({ id }) => id);
  const idsByGroup = Object.fromEntries(Object.keys(GROUPS).map((group) => [group, idsIn(group)]));
  const cast = Object.fromEntries(
    CAST.map((key) => [key, crew.find(({ email }) => email.startsWith(`${key}@`))]),
  );

  const manager = await newMember(office, 'Mara Lind', {
    email: 'manager@demo.example',
    role: 'manager',
    representedUserIds: idsIn('Drivers'),
  });
  await office.post('/invites', { displayName: 'Ben Achterberg', email: 'ben@demo.example', role: 'crew' });
  return { ...cast, office, manager, crew, idsByGroup } as Team;
}
