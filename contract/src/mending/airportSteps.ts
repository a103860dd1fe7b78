import type { CrewJourney } from '../journey/journey';
import type { PlannedItem, PlanStep } from '../journey/planJourneys';
import { isFlight, isHeld, isTransfer } from '../journey/steps';
import { goesToAirport, goesToHotel, isHireCar, soundsLikeDeparture } from '../journey/wordSigns';
import { anchorsOf, type ItemsById } from '../plan/links';
import type { Link } from '../plan/linkWords';
import { HOUR_MS, MINUTE_MS } from '../time/time';

export type Edge = Link['edge'];

const SETS_OFF_WITHIN_MS = 8 * HOUR_MS;
/** A call this soon before a ride is the call for it. */
const CALL_FOR_RIDE_MS = 30 * MINUTE_MS;

export const isSharedRide = (step: PlanStep): boolean => isTransfer(step) && !isHireCar(step.item);

function stepsToAirport(steps: PlanStep[], flight: PlanStep): PlanStep[] {
  const before = steps.filter((step) => {
    const leadMs = flight.plannedStartMs - step.plannedStartMs;
    return leadMs > 0 && leadMs <= SETS_OFF_WITHIN_MS && !isFlight(step) && !isHeld(step) && !step.meets;
  });
  const isAtAirport = ({ item }: PlanStep): boolean => soundsLikeDeparture(item) || isHireCar(item);
  const last = before.filter((step) => !isAtAirport(step)).at(-1);
  const rides = before.filter(
    (step) => isTransfer(step) && (goesToAirport(step.item) || (step === last && !goesToHotel(step.item))),
  );
  const isCallFor = (call: PlanStep, { plannedStartMs }: PlanStep): boolean =>
    call.item.type === 'callTime' &&
    call.plannedStartMs <= plannedStartMs &&
    plannedStartMs - call.plannedStartMs <= CALL_FOR_RIDE_MS;
  return before.filter(
    (step) => isAtAirport(step) || rides.some((ride) => ride === step || isCallFor(step, ride)),
  );
}

/** What takes someone to a flight, or on from it: rides, the calls for them, a hire car, bag drop. */
export function airportSteps(
  { steps }: CrewJourney<PlannedItem>,
  flight: PlanStep,
  edge: Edge,
  items: ItemsById,
): PlanStep[] {
  const plain =
    edge === 'start' ? stepsToAirport(steps, flight) : steps.filter(({ meets }) => meets === flight);
  return steps.filter(
    (step) => plain.includes(step) || (isTransfer(step) && isLinked(step, [flight], edge, items)),
  );
}

/** Whether a step on that side of the first of the `anchors`, a flight, takes its time from one of them. */
export function isLinked(
  step: PlanStep,
  anchors: [PlanStep, ...PlanStep[]],
  edge: Edge,
  items: ItemsById,
): boolean {
  if (isFlight(step) || step.plannedStartMs < anchors[0].plannedStartMs !== (edge === 'start')) return false;
  return anchorsOf(step.item.record, items).some(({ id }) => anchors.some(({ item }) => item.id === id));
}
