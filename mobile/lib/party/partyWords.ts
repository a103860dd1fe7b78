import type { PartyMember } from '@crew-travel/contract/people/party';
import { listInWords } from '@crew-travel/contract/text/counts';
import type { ItineraryItem } from '@crew-travel/contract/trip/trip';

const NAMES_IN_A_ROW = 3;
/** Two names out of a coachload tell nobody anything. */
const MOST_IN_A_VAN = 16;

/** Someone in two groups stands under both, and those in none come last. */
export function byGroup(party: readonly PartyMember[]): { name: string; members: PartyMember[] }[] {
  const names = [...new Set(party.flatMap(({ groups }) => groups))].sort((a, b) =>
    a.localeCompare(b, undefined, { numeric: true }),
  );
  return [
    ...names.map((name) => ({ name, members: party.filter(({ groups }) => groups.includes(name)) })),
    {
      name: names.length > 0 ? 'Also here' : 'Everyone',
      members: party.filter(({ groups }) => groups.length === 0),
    },
  ].filter(({ members }) => members.length > 0);
}

/** "With Tom, Zoë and 5 more", for a van. */
export function aboardText({ type, companions }: ItineraryItem): string {
  if (type !== 'transfer' || companions.length === 0 || companions.length >= MOST_IN_A_VAN) return '';
  const names = companions.map(({ displayName }) => displayName.split(' ')[0] ?? '');
  return `With ${listInWords(names, names.length > NAMES_IN_A_ROW ? NAMES_IN_A_ROW - 1 : NAMES_IN_A_ROW)}`;
}
