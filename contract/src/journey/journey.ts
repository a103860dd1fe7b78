import { markDirections } from './direction';
import type { Knowledge } from './farEnd';
import { markGround } from './ground';
import { markOutOfReach } from './overland';
import { inFlyingOrder, routeOf, type Passage } from './route';
import { spellsOf, type Spell, type Visit } from './spells';
import { isFlight, stepOf, type JourneyItem, type Step } from './steps';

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
