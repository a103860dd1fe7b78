import type { Nights } from '../plan/roomNights';
import type { Weekend } from '../plan/weekends';
import { DAY_MS } from '../time/time';
import type { Passage } from './route';
import { endOf, endZoneOf, plannedEndOf, sameClocks, type JourneyItem, type Step } from './steps';

/** Nobody flies to a weekend earlier than this. */
const EARLIEST_ARRIVAL_MS = 12 * DAY_MS;
const LATEST_DEPARTURE_MS = 3 * DAY_MS;

/** A time on the ground away from home. An end with no flight is by road, or not planned yet. */
export interface Spell<Item = JourneyItem> {
  /** None at a stop on the way, and several for someone who drives from one to the next. */
  weekends: Weekend[];
  arrival: Passage<Item> | null;
  departure: Passage<Item> | null;
}

export interface Visit {
  weekend: Weekend;
  stays: readonly Nights[];
  /** Only whether they have one counts: people in different cars can share a journey. */
  vehicles?: readonly unknown[];
}

/** The airport from which they first set off, where that is known. */
type Home = Pick<JourneyItem, 'from' | 'startZone'> | undefined;

const landsAtHome = ({ item }: Step, home: Home): boolean => item.to !== null && item.to === home?.from;

/** The weekend that a flight brings someone to, which need not be the one under which it is filed. */
function weekendReached(
  came: Step,
  onward: Passage | undefined,
  visits: Visit[],
  home: Home,
): Weekend | undefined {
  const leaves = onward?.first;
  if (landsAtHome(came, home)) return undefined;
  if (came.isInbound) return leaves?.isInbound && leaves.weekend === came.weekend ? undefined : came.weekend;

  const next = visits.find(({ weekend }) => weekend.startDate > came.weekend.startDate);
  if (!next || leaves?.weekend === came.weekend) return undefined;
  const { weekend, stays } = next;
  const fliesWithIt = leaves?.weekend === weekend;
  const isNear =
    Date.parse(weekend.startDate) - endOf(came) < EARLIEST_ARRIVAL_MS &&
    sameClocks(endOf(came), endZoneOf(came), weekend.timezone);
  if (!isNear || (fliesWithIt && leaves.isInbound) || came.item.to === null) return undefined;
  const fliesOutAgain = onward && fliesWithIt && leaves.item.startZone === endZoneOf(came);
  // Another airport of their own country is most likely home too, unless they fly home from it.
  if (endZoneOf(came) === home?.startZone)
    return fliesOutAgain && landsAtHome(onward.last, home) ? weekend : undefined;
  return fliesOutAgain || (endZoneOf(came) === weekend.timezone && stays.length > 0) ? weekend : undefined;
}

/** A flight of a later weekend leaves from where they are, and not from home. */
function goesStraightOn(came: Step, { item, startMs }: Step, home: Home): boolean {
  if (item.from !== null && item.from === came.item.to) return true;
  const isFromHome = item.from === null || item.startZone === home?.startZone;
  return !isFromHome && sameClocks(startMs, item.startZone, came.item.endZone ?? came.weekend.timezone);
}

function isStopover(came: Step, leaves: Step, home: Home): boolean {
  if (landsAtHome(came, home)) return false;
  if (came.isInbound) return true;
  const isAbroad = home !== undefined && endZoneOf(came) !== home.startZone;
  return isAbroad && came.item.to === leaves.item.from && leaves.plannedStartMs - plannedEndOf(came) < DAY_MS;
}

/** Someone whose flights end abroad from where they begin set off from a weekend that they drove to. */
function weekendDrivenTo(passages: Passage[], visits: Visit[]): Weekend | undefined {
  const [first, last] = [passages[0]?.first, passages.at(-1)?.last];
  if (!first?.isInbound || !last || last.isInbound || endZoneOf(last) === first.item.startZone)
    return undefined;
  return visits.find(({ weekend, stays }) => {
    const sinceMs = first.plannedStartMs - Date.parse(weekend.endDate);
    return (
      stays.length > 0 &&
      weekend.timezone === first.item.startZone &&
      sinceMs > 0 &&
      sinceMs < LATEST_DEPARTURE_MS
    );
  })?.weekend;
}

/** Where someone is between their flights. `visits` are in date order. */
export function spellsOf<Item extends JourneyItem>(
  passages: Passage<Item>[],
  visits: Visit[],
): Spell<Item>[] {
  const drivenTo = weekendDrivenTo(passages, visits);
  const home = passages[0]?.first.isInbound && !drivenTo ? passages[0].first.item : undefined;
  const weekends = visits.map(({ weekend }) => weekend);
  const spells: Spell<Item>[] = [];

  for (let next = 0; next <= passages.length; next++) {
    const [arrival = null, departure = null] = [passages[next - 1], passages[next]];
    const [came, leaves] = [arrival?.last, departure?.first];
    const reached = came && weekendReached(came, passages[next], visits, home);
    const hasLeft = came && came.weekend === leaves?.weekend && !came.isInbound;
    const left = leaves && !leaves.isInbound && !hasLeft ? leaves.weekend : came ? undefined : drivenTo;

    if (reached && leaves && (left === reached || goesStraightOn(came, leaves, home))) {
      const later = weekends.filter(
        ({ startDate }) => startDate > reached.startDate && Date.parse(startDate) <= leaves.plannedStartMs,
      );
      spells.push({ weekends: [reached, ...later], arrival, departure });
    } else if (reached || left) {
      if (reached) spells.push({ weekends: [reached], arrival, departure: null });
      if (left) spells.push({ weekends: [left], arrival: null, departure });
    } else if (came && leaves && isStopover(came, leaves, home)) {
      spells.push({ weekends: [], arrival, departure });
    }
  }

  const byAir = new Set(spells.flatMap((spell) => spell.weekends));
  const byRoad = weekends.filter((weekend) => !byAir.has(weekend));
  return [...spells, ...byRoad.map((weekend) => ({ weekends: [weekend], arrival: null, departure: null }))];
}
