import { endOf, endZoneOf, isHeld } from '@crew-travel/contract/journey/steps';
import type { Person } from '@crew-travel/contract/people/people';
import { compareText } from '@crew-travel/contract/plan/planRecords';
import { dateAt, toInstant } from '@crew-travel/contract/time/time';
import { appendTo, entryOf } from '@crew-travel/contract/trip/personalPlan';
import type { Entry } from '@crew-travel/contract/trip/trip';
import { discretionFor } from './discretion';
import type { Sources } from './itinerary';
import { daysOf, said, type Day, type EntryStep } from './lines';
import { sharedLiner } from './sharedLines';

export type Traveller = Pick<Person, 'id' | 'displayName' | 'groups'>;

const MOST_NAMED = 8;

/** Whole groups by their name, and whoever is left by theirs. */
function whoInShort(
  people: Traveller[],
  audience: Traveller[],
  groups: Map<string, Traveller[]>,
  everyone: string,
): string[] {
  if (people.length === audience.length) return [everyone];
  const unnamed = new Set(people);
  const whole: string[] = [];
  for (const [group, members] of groups) {
    if (members.length < 2 || !members.every((member) => unnamed.has(member))) continue;
    whole.push(`All ${group}`);
    for (const member of members) unnamed.delete(member);
  }
  return [...whole, ...[...unnamed].map(({ displayName }) => displayName)];
}

/** Items, check-ins and check-outs, each with those of the audience on it. A car's hire is for its drivers alone. */
function movementsOf(
  [{ plan, partOf }]: Sources,
  audience: Traveller[],
): { entry: Entry; people: Traveller[] }[] {
  const placeOf = new Map(audience.map(({ id }, place) => [id, place]));
  const among = (userIds: string[]): Traveller[] =>
    userIds
      .flatMap((id) => placeOf.get(id) ?? [])
      .sort((a, b) => a - b)
      .map((place) => audience[place]!);
  const items = plan.items.map((item) => ({ entry: entryOf(item), people: among(item.assigneeIds) }));
  const stays = new Map<string, (typeof items)[number]>();
  for (const person of audience) {
    for (const entry of partOf(person.id).entries.filter(({ stay }) => stay)) {
      const key = `${entry.id} ${entry.startAt}`;
      if (!stays.has(key)) stays.set(key, { entry, people: [] });
      stays.get(key)!.people.push(person);
    }
  }
  return [...items, ...stays.values()].filter(({ people }) => people.length > 0);
}

/** A night flight belongs to the day on which it lands, too. */
function touches(step: EntryStep, date: string): boolean {
  const first = dateAt(toInstant(step.readyMs), step.item.startZone);
  const last = dateAt(toInstant(endOf(step)), endZoneOf(step));
  return date === first || (!isHeld(step) && (date === last || (first < date && date < last)));
}

/** What these people do, by day, as anyone passing the garage wall may read it. `audience` is in order of name. */
export function scheduleOf(
  sources: Sources,
  audience: Traveller[],
  { group, date }: { group?: string; date?: string },
): Day[] {
  const sharedLineOf = sharedLiner(sources);
  const discreet = discretionFor(sources.map((source) => source.plan));
  const groups = new Map<string, Traveller[]>();
  for (const person of audience) for (const name of person.groups) appendTo(groups, name, person);
  const largestFirst = new Map([...groups].sort(([, a], [, b]) => b.length - a.length));

  const timed = movementsOf(sources, audience).flatMap(({ entry, people }) => {
    const shown = discreet.entry(
      entry,
      people.map(({ id }) => id),
    );
    const { step, line } = sharedLineOf(shown);
    if (date && !touches(step, date)) return [];
    const isRollCall = !date && (entry.type === 'flight' || entry.type === 'transfer');
    const who =
      isRollCall || people.length <= MOST_NAMED
        ? people.map(({ displayName }) => displayName)
        : whoInShort(people, audience, largestFirst, group ? `All ${group}` : 'Everyone');
    const aside = said(
      ...who.map((name, index) => (index < who.length - 1 ? `${name},` : name)),
      people.length > MOST_NAMED && `(${people.length})`,
    );
    return { startMs: step.startMs, line: { ...line, aside } };
  });
  timed.sort(
    (a, b) =>
      compareText(a.line.date, b.line.date) ||
      a.startMs - b.startMs ||
      compareText(a.line.title, b.line.title),
  );
  return daysOf(timed.map(({ line }) => line));
}
