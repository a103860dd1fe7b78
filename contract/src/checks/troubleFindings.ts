import { kilometresBetween, kilometresInWords } from '../flights/distance';
import { nightAt } from '../journey/nightsAway';
import type { PlanStep } from '../journey/planJourneys';
import { endOf, endZoneOf, isFlight, isLost, isTransfer } from '../journey/steps';
import { connectionInWords } from '../journey/troubleWords';
import { holdsNight } from '../plan/roomNights';
import { HOUR_MS, instantInWords, nearestInstant } from '../time/time';
import {
  byItem,
  casesOf,
  endInWords,
  findingOf,
  named,
  peopleIn,
  rideAt,
  rideInTime,
  startInWords,
  takeOff,
  type Case,
  type Check,
} from './faults';
import { departureOf, groupedBy, landingOf, listInWords, type Finding } from './finding';
import type { Fix } from './listedFindings';

// What people's journeys say is broken, gathered by its cause.

type Group = [Case, ...Case[]];
type Kind = NonNullable<PlanStep['trouble']>['kind'];

const RIDE_TO_FLIGHT_WITHIN_MS = 5 * HOUR_MS;

const causeOf = ({ step }: Case): PlanStep => step.trouble?.cause ?? step;

/** The flight with which it all began. */
function rootOf(found: Case): PlanStep {
  let root = causeOf(found);
  while (root.trouble?.kind === 'missed' && !root.replacedBy) root = root.trouble.cause;
  return root;
}

function lostFlight(check: Check, cases: Group): Finding[] {
  const flight = rootOf(cases[0]);
  const onward = cases.find(({ step }) => step.trouble?.kind === 'missed')?.step;
  const what = `${named(check, flight)} on ${startInWords(flight)} is ${flight.trouble?.kind}`;
  const isUnreplaced = cases.some(({ step }) => step.item === flight.item);
  const words = (who: string): string =>
    onward && !isUnreplaced
      ? `${what}, and the flight in its place does not bring ${who} to ${named(check, onward)} in time.`
      : `${what}, with no other flight for ${who}.`;
  const steps = [onward && !isUnreplaced ? onward : flight, flight, ...cases.map(({ step }) => step)];
  const kind = isUnreplaced ? 'flightCancelled' : 'missedConnection';
  return findingOf(check, { kind, cases, steps, words, cause: landingOf(flight.item) });
}

function connectionVerdict(check: Check, step: PlanStep): string {
  const isMissed = step.trouble?.kind === 'missed';
  const wait = connectionInWords(step);
  const verdict = isMissed ? `${(step.connection?.wait?.ms ?? 0) > 0 ? 'likely ' : ''}missed` : 'at risk';
  return `${named(check, step)} is ${verdict}${wait && `: ${wait.toLowerCase()}`}.`;
}

/** An item at home that was left on the weekend's clock only seems to be missed, and reminds at the wrong time. */
function onHomeClock({ journey, step }: Case, flight: PlanStep): Fix {
  const passage = journey.passages.find(({ flights }) => flights.some(({ item }) => item === flight.item));
  const { id: itemId, title, start, assigneeIds } = step.item.record;
  const isTheirs = assigneeIds.every((userId) => flight.item.record.assigneeIds.includes(userId));
  if (!passage || !isTheirs || start.zone !== step.weekend.timezone) return [];
  const { first, last } = passage;
  const zone = last.isInbound ? first.item.startZone : endZoneOf(last);
  const at = nearestInstant(start.wall, zone);
  const fits = last.isInbound ? Date.parse(at) < first.plannedStartMs : Date.parse(at) >= endOf(last);
  const words = `If ${title} is ${last.isInbound ? 'before they fly' : 'after they land'}, put it on the clock there: ${instantInWords(at, zone)}`;
  return fits && zone !== start.zone ? [{ action: 'rezone', itemId, zone, words }] : [];
}

function lateLanding(check: Check, cases: Group): Finding[] {
  const flight = rootOf(cases[0]);
  const direct = byItem(cases.filter((found) => causeOf(found).item === flight.item)).sort(
    ([a], [b]) => a.step.plannedStartMs - b.step.plannedStartMs,
  );
  const onward = direct.map(([{ step }]) => step).filter(isFlight);
  const ground = direct.filter(([{ step }]) => !isFlight(step));
  const late = ground.map(([{ step }]) => step);
  const areRides = late.every(({ item }) => item.type === 'transfer');

  function words(who: string): string {
    const landing = `${named(check, flight)} lands ${endInWords(flight)} with ${who}`;
    const [only, ...others] = late;
    const tooLateFor = listInWords(late.map((step) => `${named(check, step)} on ${startInWords(step)}`));
    const when = only && only.plannedStartMs < (flight.endMs ?? Infinity) ? 'before' : 'just after';
    const first =
      only && others.length === 0 && areRides
        ? `${named(check, only)} leaves ${startInWords(only)}, ${when} ${landing}.`
        : `${landing}${only ? `, so ${tooLateFor} ${others.length > 0 ? 'are' : 'is'} before their arrival` : ''}.`;
    return [first, ...onward.slice(0, 3).map((step) => connectionVerdict(check, step))].join(' ');
  }

  const edits = ground.map((group) => {
    const [{ step }] = group;
    return step.meets
      ? rideAt(check, step, peopleIn(group), step.startMs)
      : takeOff(check, step, peopleIn(group));
  });
  const onTheGround = areRides ? 'transferBeforeLanding' : 'beforeArrival';
  const kind = onward.some(isLost)
    ? 'missedConnection'
    : onward.length > 0
      ? 'connectionAtRisk'
      : onTheGround;
  const steps = [...onward.filter(isLost), ...late, ...cases.map(({ step }) => step), flight];
  const rezoned = ground.flatMap(([found]) => onHomeClock(found, flight));
  const fixes = rezoned.length === ground.length ? [edits, rezoned] : [edits];
  return findingOf(check, { kind, cases, steps, words, cause: landingOf(flight.item), fixes });
}

function hasRideTo({ journey }: Case, { startMs }: PlanStep): boolean {
  return journey.steps.some(
    (ride) => isTransfer(ride) && ride.startMs < startMs && startMs - ride.startMs < RIDE_TO_FLIGHT_WITHIN_MS,
  );
}

function leftBehind(check: Check, cases: Group): Finding[] {
  const flight = causeOf(cases[0]);
  const groups = byItem(cases);
  const steps = groups.map(([{ step }]) => step);
  const what = listInWords(steps.map((step) => `${named(check, step)} on ${startInWords(step)}`));
  const edits = groups.map((group) => {
    const [{ step }] = group;
    return isTransfer(step) && !hasRideTo(group[0], flight)
      ? rideInTime(check, step, flight, peopleIn(group))
      : takeOff(check, step, peopleIn(group));
  });
  return findingOf(check, {
    kind: 'afterDeparture',
    cases,
    steps: [...steps, flight],
    words: (who) => `${named(check, flight)} leaves ${startInWords(flight)} with ${who}, before ${what}.`,
    cause: departureOf(flight.item),
    fixes: [edits],
  });
}

function twoFlights(check: Check, cases: Group): Finding[] {
  const [{ step: later, journey }] = cases;
  const earlier = causeOf(cases[0]);
  const steps = [later, earlier];
  // Their bed shows which of the two was meant.
  const [night = '', laterNight] = [earlier, later].map(({ startMs, item }) =>
    nightAt(startMs, item.startZone),
  );
  const stays = journey.visits.flatMap((visit) => visit.stays);
  const sleepsBetween = stays.some((stay) => holdsNight(stay, night));
  const isLaterMeant = stays.length > 0 && night !== laterNight && sleepsBetween !== earlier.isInbound;
  const both = steps.map((step) => `${named(check, step)} on ${startInWords(step)}`).reverse();
  const isInBothPlans =
    earlier.weekend !== later.weekend &&
    earlier.plannedStartMs === later.plannedStartMs &&
    earlier.item.to === later.item.to;
  return findingOf(check, {
    kind: 'twoFlights',
    cases,
    steps,
    words: (who) =>
      isInBothPlans
        ? `${later.item.title} on ${startInWords(later)} is in the plans of both ${earlier.weekend.name} and ${later.weekend.name} for ${who}. Keep it in one: it counts for both.`
        : `Two flights ${earlier.isInbound ? 'out' : 'home'} for ${who}: ${both.join(' and ')}.`,
    cause: (earlier.isInbound ? landingOf : departureOf)(earlier.item),
    settlesCause: true,
    fixes: (isLaterMeant ? [earlier, later] : steps).map((step) => [takeOff(check, step, peopleIn(cases))]),
  });
}

function notThere(check: Check, cases: Group): Finding[] {
  const [{ step: leaves }] = cases;
  const came = causeOf(cases[0]);
  const [here, there] = [came.item.to, leaves.item.from].map((code) => check.findAirport(code ?? ''));
  if (!here || !there) return [];
  const words = (who: string): string =>
    `${who} will not be in ${there.city} (${there.code}) for ${named(check, leaves)} on ${startInWords(leaves)}: ` +
    `${named(check, came)} lands ${endInWords(came)} in ${here.city} (${here.code}), ` +
    `${kilometresInWords(kilometresBetween(here, there))} away.`;
  const legsOn = cases.flatMap((found) => {
    const { flights = [found.step] } =
      found.journey.passages.find((way) => way.flights.includes(found.step)) ?? {};
    return flights.slice(flights.indexOf(found.step)).map((step) => ({ ...found, step }));
  });
  const fixes = [byItem(legsOn).map((group) => takeOff(check, group[0].step, peopleIn(group)))];
  return findingOf(check, { kind: 'notThere', cases, steps: [leaves, ...cases.map(causeOf)], words, fixes });
}

export function troubleFindings(check: Check): Finding[] {
  const troubled = casesOf(check, ({ trouble, replacedBy }) => trouble !== null && !replacedBy);
  const ofKind = (...kinds: (Kind | undefined)[]): Case[] =>
    troubled.filter(({ step }) => kinds.includes(step.trouble?.kind));
  const upsets = ofKind('cancelled', 'missed', 'atRisk', 'beforeArrival', 'stranded');
  return [
    ...groupedBy(upsets, (found) => rootOf(found).item).flatMap((cases) =>
      (isLost(rootOf(cases[0])) ? lostFlight : lateLanding)(check, cases),
    ),
    ...groupedBy(ofKind('doubled'), (found) => `${found.step.item.id} ${causeOf(found).item.id}`).flatMap(
      (cases) => twoFlights(check, cases),
    ),
    ...groupedBy(ofKind('afterDeparture'), (found) => causeOf(found).item).flatMap((cases) =>
      leftBehind(check, cases),
    ),
    ...byItem(ofKind('elsewhere')).flatMap((cases) => notThere(check, cases)),
  ];
}
