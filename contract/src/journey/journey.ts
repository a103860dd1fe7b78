import type { Weekend } from '../plan/weekends';
import { markDirections } from './direction';
import type { Knowledge } from './farEnd';
import { markGround } from './ground';
import { markOutOfReach } from './overland';
import { inFlyingOrder, routeOf, type Passage } from './route';
import { spellsOf, type Spell, type Visit } from './spells';
import { endOf, endZoneOf, isFlight, isLost, overAt, stepOf, type JourneyItem, type Step } from './steps';

/** One person's part of one weekend. A `Trip` is one. */
export interface JourneyPart<Item> extends Visit {
  items: readonly Item[];
}

export interface CrewJourney<Item = JourneyItem> {
  /** One for each item, in planned order. */
  steps: Step<Item>[];
  /** The flights that they are meant to take. */
  passages: Passage<Item>[];
  spells: Spell<Item>[];
  /** Their weekends and stays, in date order. */
  visits: Visit[];
}

/** A person's travel across any number of weekends: when each step is expected, where they are, and what is broken. */
export function journeyOf<Item extends JourneyItem>(
  parts: readonly JourneyPart<Item>[],
  knowledge: Knowledge = {},
): CrewJourney<Item> {
  const visits = [...parts].sort((a, b) => Date.parse(a.weekend.startDate) - Date.parse(b.weekend.startDate));
  const steps: Step<Item>[] = [];
  for (const { weekend, items } of visits) for (const item of items) steps.push(stepOf(item, weekend));
  steps.sort((a, b) => a.plannedStartMs - b.plannedStartMs);

  const flights = inFlyingOrder(steps.filter(isFlight));
  for (const { weekend } of visits) markDirections(weekend, flights, steps);
  const passages = routeOf(flights);
  const spells = spellsOf(passages, visits);
  if (knowledge.findAirport) markOutOfReach(passages, spells, steps, knowledge.findAirport);
  markGround(steps, passages, spells, knowledge);
  return { steps, passages, spells, visits };
}

export type Whereabouts<Item> =
  | { kind: 'flying'; flight: Step<Item> }
  /** `airport` and `zone` are where they last landed or will first leave, and null for someone who never flies. */
  | { kind: 'home' | 'onTheWay'; airport: string | null; zone: string | null }
  | { kind: 'atWeekend'; weekend: Weekend; zone: string };

export function whereAt<Item extends JourneyItem>(
  { steps, passages, spells }: CrewJourney<Item>,
  nowMs: number,
): Whereabouts<Item> {
  const hasLeft = (flight: Step): boolean =>
    !isLost(flight) && (flight.awaitsNews ? overAt(flight) : flight.startMs) <= nowMs;
  const passage = passages.filter(({ first }) => hasLeft(first)).at(-1);
  const flight = passage?.flights.filter(hasLeft).at(-1);
  if (flight && nowMs < endOf(flight)) return { kind: 'flying', flight };

  const setsOff = passages[0]?.first.item;
  const place = flight
    ? { airport: flight.item.to, zone: endZoneOf(flight) }
    : { airport: setsOff?.from ?? null, zone: setsOff?.startZone ?? null };
  if (flight !== passage?.last) return { kind: 'onTheWay', ...place };

  const spell = spells.find(({ weekends, arrival, departure }) => {
    const own = steps.filter(({ weekend }) => weekends.includes(weekend));
    const hasCome = arrival ? arrival === passage : own.some(({ startMs }) => startMs <= nowMs);
    return hasCome && (departure ? !hasLeft(departure.first) : own.some((step) => nowMs < overAt(step)));
  });
  const begun = spell?.weekends.filter(({ startDate }) => Date.parse(startDate) <= nowMs);
  const weekend = begun?.at(-1) ?? spell?.weekends[0];
  if (weekend) return { kind: 'atWeekend', weekend, zone: weekend.timezone };
  return { kind: spell ? 'onTheWay' : 'home', ...place };
}
