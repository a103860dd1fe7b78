import { HOUR_MS, MINUTE_MS } from '../time/time';
import { isAtFarEnd, isPlainlyAtVenue, type Approach, type Knowledge, type UnmetLanding } from './farEnd';
import type { Passage } from './route';
import type { Spell } from './spells';
import {
  duringWeekend,
  endOf,
  isDuty,
  isFlight,
  isHeld,
  isLost,
  isTransfer,
  plannedEndOf,
  type Step,
} from './steps';
import {
  goalOf,
  goesToAirport,
  isHireCar,
  leavesHotel,
  namesAirport,
  soundsLikeAirport,
  soundsLikeBase,
} from './wordSigns';

// What a person's flights mean for their steps on the ground.

/** A transfer meets a flight if it leaves within this time, or within twice it with nothing to do meanwhile. */
const MEETS_WITHIN_MS = 3 * HOUR_MS;
/** A transfer that leaves this soon after a ride from the airport carries on from it. */
const CARRIES_ON_WITHIN_MS = 45 * MINUTE_MS;
/** Nobody is out of an airport sooner. */
const LEAST_TO_GET_OUT_MS = 15 * MINUTE_MS;
export const USUAL_TO_GET_OUT_MS = 45 * MINUTE_MS;
export const LONGEST_TO_GET_OUT_MS = 90 * MINUTE_MS;

const isRide = (step: Step): boolean =>
  (isTransfer(step) || (isDuty(step) && isHireCar(step.item))) && !goesToAirport(step.item);

function postpone(step: Step, startMs: number): void {
  if (startMs <= step.startMs) return;
  if (step.endMs !== null && !isHeld(step)) step.endMs += startMs - step.startMs;
  step.startMs = startMs;
}

/** When they can be out of the airport. A ride or a meeting there may be planned for sooner, and waits for them. */
function outOfAirportMs(flight: Step, step: Step): number {
  const { item, plannedStartMs } = step;
  const allowedMs = Math.max(0, plannedStartMs - plannedEndOf(flight));
  const waits =
    allowedMs < LEAST_TO_GET_OUT_MS &&
    (!isDuty(step) || isHireCar(item) || soundsLikeAirport(item) || namesAirport(item, flight.item.to));
  return endOf(flight) + (waits ? allowedMs : LEAST_TO_GET_OUT_MS);
}

function rideMeeting(flight: Step, steps: Step[]): Step | undefined {
  const within = (landsMs: number, waitMs: number) =>
    steps.filter(({ plannedStartMs }) => plannedStartMs >= landsMs && plannedStartMs <= landsMs + waitMs);
  const landings = [plannedEndOf(flight), endOf(flight)];
  const firstThings = landings.flatMap((landsMs) => within(landsMs, 2 * MEETS_WITHIN_MS)[0] ?? []);
  return [...landings.flatMap((landsMs) => within(landsMs, MEETS_WITHIN_MS)), ...firstThings].find(isRide);
}

/** Lets the rides from the airport wait for the landing. Gives the time at which the last that had to wait arrives. */
function waitForLanding(flight: Step, first: Step, steps: Step[]): number {
  let arrivesMs = endOf(flight);
  let before = flight;
  for (const ride of steps.slice(steps.indexOf(first)).filter(isRide)) {
    const plannedWaitMs = ride.plannedStartMs - plannedEndOf(before);
    const carriesOn = before.endMs !== null && plannedWaitMs >= 0 && plannedWaitMs <= CARRIES_ON_WITHIN_MS;
    if (ride !== first && !carriesOn) break;
    ride.meets = flight;
    if (ride.plannedStartMs < (ride === first ? outOfAirportMs(flight, ride) : endOf(before))) {
      const isUsable = plannedWaitMs >= 0 && plannedWaitMs <= LONGEST_TO_GET_OUT_MS;
      postpone(ride, endOf(before) + (isUsable ? plannedWaitMs : USUAL_TO_GET_OUT_MS));
      ride.trouble = { kind: 'beforeArrival', cause: flight, arrivesMs: endOf(flight) };
      arrivesMs = isHeld(ride) ? ride.startMs : endOf(ride);
    }
    before = ride;
  }
  return arrivesMs;
}

const isInTheAir = ({ flights }: Passage, { plannedStartMs }: Step): boolean =>
  flights.some(
    (flight) => !isLost(flight) && plannedStartMs > flight.startMs && plannedStartMs < endOf(flight),
  );

function markArrival(steps: Step[], known: Approach): void {
  const { passage } = known;
  const { last: flight } = passage;
  const lost = passage.flights.find(isLost);
  const isBeyond = (step: Step, unmet?: UnmetLanding): boolean =>
    step.item.type !== 'hotel' &&
    (step.plannedStartMs >= endOf(flight) || isInTheAir(passage, step) || isAtFarEnd(step, known, unmet));
  const plainly = steps.filter((step) => isBeyond(step));
  const planned = rideMeeting(flight, plainly);
  const missedWork = plainly.filter((step) => isDuty(step) && step.plannedStartMs < plannedEndOf(flight));
  const unmet = { missedWorkMs: missedWork.at(-1)?.plannedStartMs ?? 0 };
  const beyond = planned ? plainly : steps.filter((step) => isBeyond(step, unmet));
  const checkIns = steps.filter(
    (step) => known.reaches && step.item.type === 'hotel' && step.plannedStartMs >= plannedEndOf(flight),
  );

  if (lost) {
    // Only what follows straight on: they may well get there by a way that the plan never hears of.
    const untilMs = Math.max(plannedEndOf(flight) + MEETS_WITHIN_MS, planned?.plannedStartMs ?? 0);
    for (const step of [...beyond, ...checkIns]) {
      if (step.plannedStartMs <= untilMs && isAtFarEnd(step, known))
        step.trouble = { kind: 'stranded', cause: lost };
    }
    return;
  }

  const early = beyond.filter((step) => isRide(step) && step.plannedStartMs < plannedEndOf(flight));
  const isPrompt = planned && planned.plannedStartMs - endOf(flight) <= LONGEST_TO_GET_OUT_MS;
  const ride = isPrompt ? planned : (early[0] ?? planned);
  const arrivesMs = ride ? waitForLanding(flight, ride, beyond) : endOf(flight);
  for (const step of beyond) {
    const needsRide = ride !== undefined && step.plannedStartMs > ride.plannedStartMs;
    if (
      !step.meets &&
      step.plannedStartMs < Math.max(needsRide ? arrivesMs : 0, outOfAirportMs(flight, step))
    )
      step.trouble = { kind: 'beforeArrival', cause: flight, arrivesMs };
  }
  for (const step of checkIns) postpone(step, arrivesMs);
}

/** Whether a transfer that is due after a flight has left was meant to take them to it. */
function wasToCatch(
  { item, plannedStartMs }: Step,
  { first, last }: Passage,
  { findAirport }: Knowledge,
): boolean {
  if (goesToAirport(item)) return true;
  if (plannedStartMs - first.startMs > 4 * MEETS_WITHIN_MS) return false;
  const isBehind =
    leavesHotel(item) ||
    namesAirport({ title: goalOf(item.title), location: item.location }, first.item.from, findAirport);
  return isBehind && !soundsLikeBase(item) && !namesAirport(item, last.item.to, findAirport);
}

/** Work at the venue, or the ride to the airport, once the flight out has left. */
function markDeparture(
  steps: Step[],
  passage: Passage,
  onward: Passage | undefined,
  knowledge: Knowledge,
): void {
  const { first: flight } = passage;
  const isOnEventDay = duringWeekend(flight.weekend);
  for (const step of steps) {
    const { item, weekend, plannedStartMs } = step;
    if (weekend !== flight.weekend || item.startZone !== weekend.timezone || plannedStartMs <= flight.startMs)
      continue;
    const isLeftBehind = isDuty(step)
      ? isInTheAir(passage, step) || (isOnEventDay(step) && isPlainlyAtVenue(step, knowledge))
      : isTransfer(step) &&
        wasToCatch(step, passage, knowledge) &&
        (!onward || onward.first.plannedStartMs - plannedStartMs > 8 * MEETS_WITHIN_MS);
    if (isLeftBehind) step.trouble = { kind: 'afterDeparture', cause: flight };
  }
}

/** The index of the first step, of those in planned order, that is planned at or after a moment. */
function firstFrom(steps: Step[], epochMs: number): number {
  let [low, high] = [0, steps.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((steps[middle]?.plannedStartMs ?? Infinity) < epochMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function markGround(steps: Step[], passages: Passage[], spells: Spell[], knowledge: Knowledge): void {
  const ground = steps.filter((step) => !isFlight(step));
  const replaced = steps.filter(({ replacedBy }) => replacedBy);
  const spellAfter = new Map(spells.map((spell) => [spell.arrival, spell]));

  passages.forEach((passage, index) => {
    const [previous, onward] = [passages[index - 1], passages[index + 1]];
    const around = ground.slice(
      previous ? firstFrom(ground, plannedEndOf(previous.last)) : 0,
      onward ? firstFrom(ground, onward.first.plannedStartMs) : undefined,
    );
    const open = (): Step[] => around.filter(({ trouble, meets }) => !trouble && !meets);
    if (!passage.first.isInbound && !isLost(passage.first)) markDeparture(open(), passage, onward, knowledge);

    const isFromStopover = previous && spellAfter.get(previous)?.weekends.length === 0;
    const firstMeant = replaced.filter(
      ({ replacedBy }) => replacedBy && passage.flights.includes(replacedBy),
    );
    const notBeforeMs = Math.max(
      isFromStopover ? passage.first.plannedStartMs : 0,
      ...firstMeant.map(plannedEndOf),
    );
    markArrival(open(), {
      ...knowledge,
      passage,
      reaches: spellAfter.get(passage)?.weekends[0],
      notBeforeMs,
    });
  });
}
