import type { Person } from '@crew-travel/contract/people/people';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { freshEmail, newItem, newWeekend, type Member } from '../../server/testing/testTeam';

const FIRST_NAMES = 'Ada Bruno Carys Dario Elin Farid Greta Hugo Ines Jonas'.split(' ');
const SURNAMES =
  'Achterberg Bellandi Castellanos Dragomir Eskildsen Fontaine Galloway Hartikainen Iwasaki'.split(' ');
const GROUPS = ['Mechanics', 'Mechanics', 'Engineers', 'Hospitality'];

/** Up to 90 people who have not signed in. The first two are drivers. */
export async function addCrew(office: Member, count: number): Promise<Person[]> {
  const people: Person[] = [];
  for (let index = 0; index < count; index++) {
    const displayName = `${FIRST_NAMES[index % 10]} ${SURNAMES[((index % 10) + Math.floor(index / 10)) % 9]}`;
    const groups = [index < 2 ? 'Drivers' : GROUPS[index % GROUPS.length]];
    people.push(await office.post('/people', { email: freshEmail(), displayName, role: 'crew', groups }));
  }
  return people;
}

/** Flights in from Brussels and home again, on these days of July 2027. */
export async function flyToSilverstone(
  office: Member,
  weekend: Weekend,
  people: { id: string }[],
  [arrives, leaves] = [1, 5],
): Promise<void> {
  const flight = { type: 'flight' as const, assigneeIds: people.map(({ id }) => id) };
  const times = (day: number, from: string, to: string) => ({
    startAt: `2027-07-0${day}T${from}`,
    endAt: `2027-07-0${day}T${to}`,
  });
  const out = { title: 'Flight to London', from: 'BRU', to: 'LHR', ...times(arrives, '09:00', '09:05') };
  const home = { title: 'Flight home', from: 'LHR', to: 'BRU', ...times(leaves, '10:00', '12:10') };
  for (const leg of [out, home]) await newItem(office, weekend.id, { ...flight, ...leg });
}

export async function weekendWithFlights(office: Member, people: { id: string }[]): Promise<Weekend> {
  const weekend = await newWeekend(office);
  await flyToSilverstone(office, weekend, people);
  return weekend;
}
