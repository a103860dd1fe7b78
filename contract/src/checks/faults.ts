import type { FindAirport } from '../journey/overland';
import type { PlanStep, Travellers } from '../journey/planJourneys';
import { endOf, endZoneOf, timesOf } from '../journey/steps';
import type { Weekend } from '../plan/weekends';
import { HOUR_MS, instantInWords, MINUTE_MS, toInstant } from '../time/time';
import { distinct, groupedBy, listInWords, type Finding, type NameOf } from './finding';
import type { Fix, FixEdit } from './listedFindings';

export interface Check {
  weekend: Weekend;
  party: Travellers[];
  nameOf: NameOf;
  findAirport: FindAirport;
}

/** A step, and the people for whom it goes that way. */
export interface Case extends Travellers {
  step: PlanStep;
}

interface Fault extends Pick<Finding, 'cause' | 'settlesCause'> {
  kind: string;
  cases: Pick<Case, 'userIds'>[];
  steps: PlanStep[];
  words: (who: string) => string;
  fixes?: Fix[];
}

export function casesOf({ party }: Check, matches: (step: PlanStep) => boolean): Case[] {
  return party.flatMap((travellers) =>
    travellers.journey.steps.filter(matches).map((step) => ({ ...travellers, step })),
  );
}

export const byItem = <Some extends Case>(cases: Some[]): [Some, ...Some[]][] =>
  groupedBy(cases, ({ step }) => step.item);
export const peopleIn = (cases: Pick<Case, 'userIds'>[]): string[] =>
  distinct(cases.flatMap(({ userIds }) => userIds)).sort();
export const namesOf = ({ nameOf }: Pick<Check, 'nameOf'>, userIds: string[]): string =>
  listInWords(userIds.map(nameOf).sort());

export const named = (check: Check, { item, weekend }: PlanStep): string =>
  weekend === check.weekend ? item.title : `${item.title} (${weekend.name})`;
export const startInWords = ({ item }: PlanStep): string => instantInWords(item.dueAt, item.startZone);
export const endInWords = (step: PlanStep): string => instantInWords(toInstant(endOf(step)), endZoneOf(step));

export function takeOff(check: Check, { item }: PlanStep, userIds: string[]): FixEdit {
  const when = instantInWords(item.dueAt, item.startZone);
  return {
    action: 'takeOff',
    itemId: item.id,
    userIds,
    words: `Take ${namesOf(check, userIds)} off ${item.title}, ${when}`,
  };
}

export function putOn(check: Check, { item }: PlanStep, userIds: string[]): FixEdit {
  const when = instantInWords(item.dueAt, item.startZone);
  return {
    action: 'putOn',
    itemId: item.id,
    userIds,
    words: `Put ${namesOf(check, userIds)} on ${item.title}, ${when}`,
  };
}

/** Moves a ride if it is theirs alone. If not, they get another like it, and the others keep their time. */
export function rideAt(check: Check, { item }: PlanStep, userIds: string[], startMs: number): FixEdit {
  const [riders, startAt] = [item.record.assigneeIds, toInstant(startMs)];
  const moving = new Set(userIds);
  const edit = { itemId: item.id, userIds, startAt };
  const when = instantInWords(startAt, item.startZone);
  return riders.every((userId) => moving.has(userId))
    ? { ...edit, action: 'move', words: `Move ${item.title} to ${when}` }
    : { ...edit, action: 'split', words: `Give ${namesOf(check, userIds)} their own ${item.title}, ${when}` };
}

/** Has a ride reach the airport when the weekend asks. It is taken to last an hour unless it has an end. */
export function rideInTime(check: Check, ride: PlanStep, flight: PlanStep, userIds: string[]): FixEdit {
  const leadMs = Math.max(HOUR_MS, flight.weekend.airportLeadMinutes * MINUTE_MS);
  return rideAt(check, ride, userIds, flight.readyMs - leadMs - (endOf(ride) - ride.startMs || HOUR_MS));
}

/** Nothing, for a fault that lies wholly in other weekends. */
export function findingOf(
  check: Check,
  { kind, cases, steps, words, cause, settlesCause, fixes = [] }: Fault,
  isOurs = false,
): Finding[] {
  const own = new Set(steps.filter(({ weekend }) => weekend === check.weekend).map(({ item }) => item.id));
  if (own.size === 0 && !isOurs) return [];
  const userIds = peopleIn(cases);
  const items = distinct(steps.map(({ item }) => item));
  const times = items.flatMap((item) => [item.id, item.dueAt, toInstant(endOf(timesOf(item)))]);
  return [
    {
      key: [kind, ...times, ...userIds].join(' '),
      kind,
      message: words(namesOf(check, userIds)),
      userIds,
      itemIds: distinct([...own, ...items.map(({ id }) => id)]),
      roomIds: [],
      fixes,
      at: items[0]?.dueAt ?? check.weekend.startDate,
      cause,
      settlesCause,
    },
  ];
}
