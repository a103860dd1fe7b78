import { planJourneys, type PlanWithStatus, type Travellers } from '../journey/planJourneys';

const known = new WeakMap<object, Travellers[]>();

/** A form asks many things of one plan, so its journeys are worked out once. */
export function journeysOnce(planned: PlanWithStatus): Travellers[] {
  const key = planned.statusByItem ? planned : planned.plan;
  const party = known.get(key) ?? planJourneys(planned);
  known.set(key, party);
  return party;
}
