import { kilometresBetween, kilometresInWords } from '../flights/distance';
import type { PlanStep } from '../journey/planJourneys';
import { isFlight, isLost } from '../journey/steps';
import { connectionInWords } from '../journey/troubleWords';
import {
  byItem,
  casesOf,
  endInWords,
  findingOf,
  named,
  peopleIn,
  rideAt,
  startInWords,
  takeOff,
  type Case,
  type Check,
} from './faults';
import { departureOf, groupedBy, landingOf, listInWords, type Finding } from './finding';

// What people's journeys say is broken, gathered by its cause.

type Group = [Case, ...Case[]];
type Kind = NonNullable<PlanStep['trouble']>['kind'];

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
  return findingOf(check, { kind, cases, steps, words, cause: landingOf(flight.item), fixes: [edits] });
}

function leftBehind(check: Check, cases: Group): Finding[] {
  const flight = causeOf(cases[0]);
  const groups = byItem(cases);
  const steps = groups.map(([{ step }]) => step);
  const what = listInWords(steps.map((step) => `${named(check, step)} on ${startInWords(step)}`));
  return findingOf(check, {
    kind: 'afterDeparture',
    cases,
    steps: [...steps, flight],
    words: (who) => `${named(check, flight)} leaves ${startInWords(flight)} with ${who}, before ${what}.`,
    cause: departureOf(flight.item),
    fixes: [groups.map((group) => takeOff(check, group[0].step, peopleIn(group)))],
  });
}

function twoFlights(check: Check, cases: Group): Finding[] {
  const steps = [cases[0].step, causeOf(cases[0])];
  const both = steps.map((step) => `${named(check, step)} on ${startInWords(step)}`).reverse();
  return findingOf(check, {
    kind: 'twoFlights',
    cases,
    steps,
    words: (who) =>
      `Two flights ${causeOf(cases[0]).isInbound ? 'out' : 'home'} for ${who}: ${both.join(' and ')}.`,
    fixes: steps.map((step) => [takeOff(check, step, peopleIn(cases))]),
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
  const fixes = [[takeOff(check, leaves, peopleIn(cases))]];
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
    ...groupedBy(ofKind('afterDeparture'), (found) => causeOf(found).item).flatMap((cases) =>
      leftBehind(check, cases),
    ),
    ...groupedBy(ofKind('doubled'), (found) => `${found.step.item.id} ${causeOf(found).item.id}`).flatMap(
      (cases) => twoFlights(check, cases),
    ),
    ...byItem(ofKind('elsewhere')).flatMap((cases) => notThere(check, cases)),
  ];
}
