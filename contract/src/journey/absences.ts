import type { Weekend } from '../plan/weekends';
import { dateAt, toInstant } from '../time/time';
import type { CrewJourney } from './journey';
import type { Passage } from './route';
import { endOf, endZoneOf, type JourneyItem } from './steps';

/** How someone comes to a weekend and leaves it. An end with no flight is by road, or not planned yet. */
export interface Outline<Item> {
  out: Passage<Item> | null;
  back: Passage<Item> | null;
  /** The weekends before and after, where they do not go home in between. */
  comesFrom: Weekend | null;
  goesOnTo: Weekend | null;
}

/** One time away from home, with each date on the clocks of where the person then is. */
export interface Absence {
  weekends: Weekend[];
  leavesMs: number;
  returnsMs: number;
  firstDate: string;
  lastDate: string;
}

function staysAwayBetween({ spells, visits }: CrewJourney, index: number): boolean {
  const [earlier, later] = [visits[index], visits[index + 1]];
  if (!earlier || !later) return false;
  const [first, second] = [earlier, later].map(({ weekend }) =>
    spells.find(({ weekends }) => weekends.includes(weekend)),
  );
  if (first === second) return true;
  if (first?.departure) return first.departure === second?.arrival;
  return earlier.stays.some(({ checkOut }) => later.stays.some(({ checkIn }) => checkIn <= checkOut));
}

export function outlineOf<Item extends JourneyItem>(
  journey: CrewJourney<Item>,
  weekend: Weekend,
): Outline<Item> {
  const { spells, visits } = journey;
  const index = visits.findIndex((visit) => visit.weekend === weekend);
  return {
    out: spells.find(({ weekends }) => weekends[0] === weekend)?.arrival ?? null,
    back: spells.filter(({ weekends }) => weekends.at(-1) === weekend).at(-1)?.departure ?? null,
    comesFrom: staysAwayBetween(journey, index - 1) ? visits[index - 1]!.weekend : null,
    goesOnTo: staysAwayBetween(journey, index) ? visits[index + 1]!.weekend : null,
  };
}

/** A person's own dates, in order. Back-to-back weekends are one absence. */
export function absencesOf(journey: CrewJourney): Absence[] {
  const runs: Weekend[][] = [];
  journey.visits.forEach(({ weekend }, index) => {
    if (staysAwayBetween(journey, index - 1)) runs.at(-1)!.push(weekend);
    else runs.push([weekend]);
  });
  return runs.flatMap((weekends) => {
    const steps = journey.steps.filter(
      ({ weekend, replacedBy }) => weekends.includes(weekend) && !replacedBy,
    );
    const [first] = steps;
    if (!first) return [];
    const last = steps.reduce((latest, step) => (endOf(step) > endOf(latest) ? step : latest));
    return {
      weekends,
      leavesMs: first.readyMs,
      returnsMs: endOf(last),
      firstDate: dateAt(toInstant(first.readyMs), first.item.startZone),
      lastDate: dateAt(toInstant(endOf(last)), endZoneOf(last)),
    };
  });
}
