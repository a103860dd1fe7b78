import { canAttend } from '../journey/nextUp';
import type { PlanStep } from '../journey/planJourneys';
import { dayAt, endOf, isDuty, isFlight, isHeld, isTransfer } from '../journey/steps';
import { namesEndOfRide, soundsLikeVenue } from '../journey/wordSigns';
import { foldText } from '../text/matching';
import { durationInWords } from '../time/durations';
import { HOUR_MS } from '../time/time';
import {
  byItem,
  findingOf,
  named,
  peopleIn,
  rideAt,
  startInWords,
  takeOff,
  type Case,
  type Check,
} from './faults';
import { departureOf, groupedBy, landingOf, type Finding } from './finding';

// Steps that a person can get to, but not both of, or not with enough sleep between.

/** Work in the small hours belongs to the day before. */
const DAY_TURNS_MS = 4 * HOUR_MS;
/** The latest few are enough to show a clash, and keep a pile of copies from costing its square. */
const MOST_UNDER_WAY = 5;
/** People step out of a duty this long, for lunch or a meeting. */
const SHIFT_MS = 6 * HOUR_MS;
const LONGEST_BREAK_MS = 2 * HOUR_MS;
/** A longer duty, such as a parking space or a 24-hour race, goes on while people do other things. */
const LONGEST_DUTY_MS = 20 * HOUR_MS;

const lengthOf = (step: PlanStep): number => endOf(step) - step.startMs;

interface Pair {
  step: PlanStep;
  earlier: PlanStep;
}

function pairsIn({ party }: Check, find: (steps: PlanStep[]) => Pair[]): (Case & Pair)[] {
  const keepsBusy = (step: PlanStep): boolean =>
    !isHeld(step) &&
    !(isDuty(step) && lengthOf(step) > LONGEST_DUTY_MS) &&
    canAttend(step, -Infinity) &&
    step.trouble?.kind !== 'doubled';
  return party.flatMap((travellers) =>
    find(travellers.journey.steps.filter(keepsBusy).sort((a, b) => a.startMs - b.startMs)).map((pair) => ({
      ...travellers,
      ...pair,
    })),
  );
}

/** Whether a duty at another place is too far from a shift, or too long, to step out for. */
function leavesShift(duty: PlanStep, shift: PlanStep): boolean {
  const [away, base] = [duty, shift].map(({ item }) => {
    const place = { title: '', location: item.location };
    return namesEndOfRide(place) ? 'inTown' : soundsLikeVenue(item) ? 'atVenue' : undefined;
  });
  return away && base ? away !== base : lengthOf(duty) > LONGEST_BREAK_MS;
}

function inTwoPlaces(first: PlanStep, second: PlanStep): boolean {
  const bothEnd = first.endMs !== null && second.endMs !== null;
  // A call at the moment that the van leaves is the call for that van.
  if (first.startMs === second.startMs && !bothEnd && isDuty(first) !== isDuty(second)) return false;
  // That one is found as late to the airport.
  if (isTransfer(first) && isFlight(second) && !second.connection) return false;
  if (!isDuty(first) || !isDuty(second)) return true;
  const [shorter, longer] = lengthOf(first) < lengthOf(second) ? [first, second] : [second, first];
  const isInShift = lengthOf(longer) >= SHIFT_MS && 3 * lengthOf(shorter) <= lengthOf(longer);
  const [here, there] = [first.item.location, second.item.location];
  if (here && there)
    return (
      here !== there && foldText(here) !== foldText(there) && (!isInShift || leavesShift(shorter, longer))
    );
  if (isInShift) return false;
  const areCalls = first.item.type === 'callTime' && second.item.type === 'callTime';
  return bothEnd || (areCalls && first.startMs === second.startMs);
}

function clashesIn(steps: PlanStep[]): Pair[] {
  const pairs: Pair[] = [];
  let underWay: PlanStep[] = [];
  for (const step of steps.filter(({ trouble }) => !trouble)) {
    underWay = underWay.filter(
      (earlier) => endOf(earlier) > step.startMs || earlier.startMs === step.startMs,
    );
    for (const earlier of underWay) if (inTwoPlaces(earlier, step)) pairs.push({ step, earlier });
    if (underWay.push(step) > MOST_UNDER_WAY) underWay.shift();
  }
  return pairs;
}

/** An item that overlaps several others is one mistake. */
export function clashes(check: Check): Finding[] {
  const pairs = groupedBy(
    pairsIn(check, clashesIn),
    ({ step, earlier }) => `${step.item.id} ${earlier.item.id}`,
  );
  const counts = new Map<string, number>();
  for (const { item } of pairs.flatMap(([{ step, earlier }]) => [step, earlier]))
    counts.set(item.id, (counts.get(item.id) ?? 0) + 1);
  const countOf = ({ item }: PlanStep): number => counts.get(item.id) ?? 0;

  return pairs.flatMap((cases) => {
    const [{ step, earlier }] = cases;
    const [suspect, other] = countOf(earlier) > countOf(step) ? [earlier, step] : [step, earlier];
    return findingOf(check, {
      kind: 'twoPlaces',
      cases,
      steps: [suspect, other],
      words: (who) =>
        `${who} cannot be at both ${named(check, earlier)} and ${named(check, step)} on ${startInWords(step)}.`,
      cause: isFlight(step) ? departureOf(step.item) : `${suspect.item.id} overlaps`,
      fixes: [suspect, other]
        .filter((one) => !isFlight(one))
        .map((one) => [takeOff(check, one, peopleIn(cases))]),
    });
  });
}

const restOf = ({ step, earlier }: Pair): number => step.startMs - endOf(earlier);

function shortRestsIn(steps: PlanStep[]): Pair[] {
  const pairs: Pair[] = [];
  let day: number | undefined;
  let lastToEnd: PlanStep | undefined;
  let beforeNight: PlanStep | undefined;
  for (const step of steps) {
    const today = dayAt(step.startMs - DAY_TURNS_MS, step.item.startZone);
    if (today !== day) beforeNight = lastToEnd;
    day = today;
    if (step.item.type === 'callTime' && beforeNight) {
      const pair = { step, earlier: beforeNight };
      if (restOf(pair) >= 0 && restOf(pair) < step.weekend.minRestHours * HOUR_MS) pairs.push(pair);
      beforeNight = undefined;
    }
    if (!lastToEnd || endOf(step) > endOf(lastToEnd)) lastToEnd = step;
  }
  return pairs;
}

export function shortRests(check: Check): Finding[] {
  return byItem(pairsIn(check, shortRestsIn)).flatMap((cases) => {
    const [least] = cases.sort((a, b) => restOf(a) - restOf(b));
    const { step, earlier } = least;
    const areAlike = cases.every((other) => other.earlier.item === earlier.item);
    const [rest, call] = [durationInWords(restOf(least)), `${named(check, step)} on ${startInWords(step)}`];
    const restedMs = endOf(earlier) + step.weekend.minRestHours * HOUR_MS;
    const isFreeUntilThen = cases.every(({ journey }) =>
      journey.steps.every(
        ({ item, startMs }) =>
          item === step.item || startMs < step.startMs || startMs > restedMs + lengthOf(step),
      ),
    );
    return findingOf(check, {
      kind: 'shortRest',
      cases,
      steps: [step, ...cases.map((found) => found.earlier)],
      words: (who) =>
        areAlike
          ? `Only ${rest} of rest for ${who} between ${named(check, earlier)} and ${call}.`
          : `Too little rest for ${who} before ${call}: only ${rest} after ${named(check, earlier)}.`,
      fixes: isFreeUntilThen ? [[rideAt(check, step, peopleIn(cases), restedMs)]] : [],
      cause: areAlike ? landingOf((earlier.meets ?? earlier).item) : undefined,
    });
  });
}
