import { kilometresBetween } from '../flights/distance';
import type { Airport } from '../plan/weekends';
import { DAY_MS, HOUR_MS } from '../time/time';
import type { Passage } from './route';
import type { Spell } from './spells';
import { endOf, isTransfer, plannedEndOf, type Step } from './steps';

export type FindAirport = (code: string) => Airport | undefined;

// Distances are in a straight line, so the speeds are lower than on the road.
const SAME_CITY_KM = 100;
const CAR_KM_AN_HOUR = 80;
const TRAIN_KM_AN_HOUR = 200;
/** How far people plainly go by car or train with nothing in the plan to say so. */
const UNPLANNED_KM = { abroad: 550, inOneCountry: 750, toNextWeekend: 1400 };
/** With this long at home, where someone sets off from next is their own affair. */
const OWN_TIME_MS = 3 * DAY_MS;

interface Gap {
  came: Step;
  leaves: Step;
  /** The airport at which the flights that brought them began. */
  setOffFrom: string | null;
  spell: Spell | undefined;
}

function isCovered(
  { came, leaves, setOffFrom, spell }: Gap,
  steps: Step[],
  findAirport: FindAirport,
): boolean {
  const [here, there, origin] = [came.item.to, leaves.item.from, setOffFrom].map((code) =>
    findAirport(code ?? ''),
  );
  if (!here || !there) return true;
  const km = kilometresBetween(here, there);
  if (km <= SAME_CITY_KM) return true;

  const isPlanned = steps.some((step) => {
    const isBetween =
      step.plannedStartMs > came.plannedStartMs && step.plannedStartMs < leaves.plannedStartMs;
    return isBetween && isTransfer(step) && ((endOf(step) - step.startMs) / HOUR_MS) * TRAIN_KM_AN_HOUR >= km;
  });
  if (isPlanned) return true;

  const gapMs = leaves.plannedStartMs - plannedEndOf(came);
  const hasOwnTime = !spell && gapMs >= OWN_TIME_MS;
  const hasJustLeftIt = origin !== undefined && kilometresBetween(origin, there) <= SAME_CITY_KM;
  if (hasJustLeftIt !== hasOwnTime) return hasOwnTime;
  const reach =
    spell && spell.weekends.length > 1
      ? 'toNextWeekend'
      : here.country === there.country
        ? 'inOneCountry'
        : 'abroad';
  return km <= Math.min(UNPLANNED_KM[reach], (gapMs / HOUR_MS - 1) * CAR_KM_AN_HOUR);
}

/** Marks each flight that leaves from further away than a car or a train plainly covers. */
export function markOutOfReach(
  passages: Passage[],
  spells: Spell[],
  steps: Step[],
  findAirport: FindAirport,
): void {
  const spellAfter = new Map(spells.map((spell) => [spell.arrival?.last, spell]));
  passages.forEach(({ flights, first }, index) => {
    flights.forEach((came, leg) => {
      const leaves = flights[leg + 1] ?? passages[index + 1]?.first;
      const spell = spellAfter.get(came);
      // A spell with no flight out lacks a way home, which is a fault of its own.
      if (!leaves || came.item.to === leaves.item.from || (spell && !spell.departure)) return;
      if (!isCovered({ came, leaves, setOffFrom: first.item.from, spell }, steps, findAirport))
        leaves.trouble ??= { kind: 'elsewhere', cause: came };
    });
  });
}
