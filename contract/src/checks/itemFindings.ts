import type { Finding } from './finding';
import type { FlightStatus } from '../flights/flightStatus';
import { foldText } from '../people/names';
import { appendTo } from '../trip/personalPlan';
import type { Plan, PlanItem } from '../plan/plan';
import { byStart, partyOf } from '../plan/planRecords';
import { dateAt, HOUR_MS, instantInWords, MINUTE_MS, offsetMinutes, toInstant } from '../time/time';
import type { Weekend } from '../plan/weekends';

export interface CheckedPlan {
  plan: Plan;
  statusByItem: ReadonlyMap<string, FlightStatus>;
}

/** An item in someone's run of weekends. */
interface Leg extends PlanItem {
  weekend: Weekend;
  /** By the latest estimate; the start, when it has no end. */
  endsAt: string;
  cancelled: boolean;
  /** The working day to which it belongs. */
  day: string;
}

/** One person's fault. Those that differ only in the person become one finding. */
interface Fault {
  kind: string;
  legs: Leg[];
  words: (who: string) => string;
}

/** Work in the small hours belongs to the day before. */
const DAY_TURNS_MS = 4 * HOUR_MS;
const REBOOKED_WITHIN_MS = 48 * HOUR_MS;
const NAMES_SPELLED_OUT = 3;

const isTravel = (leg: Leg): boolean => leg.type === 'flight' || leg.type === 'transfer';
const when = (leg: Leg): string => instantInWords(leg.start.at, leg.start.zone);
const endZoneOf = (leg: Leg): string => (leg.end ?? leg.start).zone;

function sameClocks(instant: string, zone: string, otherZone: string): boolean {
  return offsetMinutes(Date.parse(instant), zone) === offsetMinutes(Date.parse(instant), otherZone);
}

function inTwoPlaces(first: Leg, second: Leg): boolean {
  const [here, there] = [foldText(first.location), foldText(second.location)];
  const sameStart = first.start.at === second.start.at;
  // A call at the moment that the van leaves is the call for that van.
  if (sameStart && (!first.end || !second.end) && isTravel(first) !== isTravel(second)) return false;
  if (isTravel(first) || isTravel(second)) return true;
  return here && there ? here !== there : Boolean(first.end && second.end);
}

function overlaps(legs: Leg[], named: (leg: Leg) => string): Fault[] {
  const faults: Fault[] = [];
  let underWay: Leg[] = [];
  for (const leg of legs) {
    underWay = underWay.filter(
      (earlier) => earlier.endsAt > leg.start.at || earlier.start.at === leg.start.at,
    );
    for (const earlier of underWay) {
      if (earlier.type === 'flight' && leg.type === 'transfer') {
        const landing = instantInWords(earlier.endsAt, endZoneOf(earlier));
        const words = (who: string) =>
          `${named(leg)} leaves ${when(leg)}, before ${named(earlier)} lands ${landing} with ${who}.`;
        faults.push({ kind: 'transferBeforeLanding', legs: [leg, earlier], words });
      } else if (inTwoPlaces(earlier, leg)) {
        const words = (who: string) =>
          `${who} cannot be at both ${named(earlier)} and ${named(leg)} on ${when(leg)}.`;
        faults.push({ kind: 'twoPlaces', legs: [leg, earlier], words });
      }
    }
    // The latest few are enough to show the fault, and keep a pile of copies from costing its square.
    underWay = [...underWay.slice(-4), leg];
  }
  return faults;
}

function shortRests(legs: Leg[], named: (leg: Leg) => string): Fault[] {
  const faults: Fault[] = [];
  let day: string | undefined;
  let lastToEnd: Leg | undefined;
  let night: { after: Leg; ms: number } | undefined;
  for (const leg of legs) {
    if (leg.day !== day && lastToEnd)
      night = { after: lastToEnd, ms: Date.parse(leg.start.at) - Date.parse(lastToEnd.endsAt) };
    day = leg.day;
    if (leg.type === 'callTime' && night) {
      const { after, ms } = night;
      const minutes = Math.floor(ms / MINUTE_MS);
      const rest = `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
      const words = (who: string) =>
        `Only ${rest} of rest for ${who} between ${named(after)} and ${named(leg)} on ${when(leg)}.`;
      if (ms >= 0 && ms < leg.weekend.minRestHours * HOUR_MS)
        faults.push({ kind: 'shortRest', legs: [leg, after], words });
      night = undefined;
    }
    if (!lastToEnd || leg.endsAt > lastToEnd.endsAt) lastToEnd = leg;
  }
  return faults;
}

function noWayHome(legs: Leg[], weekend: Weekend): Fault[] {
  const own = legs.filter((leg) => leg.weekend.id === weekend.id);
  const flights = own.filter((leg) => leg.type === 'flight');
  const last = flights.at(-1);
  if (!last || (last.to && last.to === flights[0]?.from)) return [];

  const dayOf = (instant: string): string => dateAt(instant, weekend.timezone);
  const work = own.filter((leg) => !isTravel(leg) && dayOf(leg.start.at) <= weekend.endDate);
  const landsAtTheWeekend =
    work.some((leg) => leg.start.at > last.start.at) ||
    (work.length === 0 &&
      dayOf(last.endsAt) < weekend.endDate &&
      sameClocks(last.endsAt, endZoneOf(last), weekend.timezone));
  const onward = legs.find((leg) => leg.type === 'flight' && leg.start.at > last.start.at);
  if (!landsAtTheWeekend || (onward && sameClocks(onward.start.at, onward.start.zone, weekend.timezone)))
    return [];
  return [
    {
      kind: 'noWayHome',
      legs: [last],
      words: (who) => `No flight home or onward for ${who} after ${last.title} on ${when(last)}.`,
    },
  ];
}

/** A cancelled flight is settled once the person has another that leaves within two days, from or to the same place. */
function notRebooked(cancelled: Leg, legs: Leg[]): Fault[] {
  const replaces = ({ type, start, from, to }: Leg): boolean =>
    type === 'flight' &&
    Math.abs(Date.parse(start.at) - Date.parse(cancelled.start.at)) <= REBOOKED_WITHIN_MS &&
    ((from !== null && from === cancelled.from) || to === cancelled.to);
  if (legs.some(replaces)) return [];
  const words = (who: string) =>
    `${cancelled.title} on ${when(cancelled)} is cancelled, with no other flight for ${who}.`;
  return [{ kind: 'flightCancelled', legs: [cancelled], words }];
}

function faultsOf(booked: Leg[], weekend: Weekend, named: (leg: Leg) => string): Fault[] {
  const legs = booked.filter(({ cancelled }) => !cancelled);
  const stranded = booked.filter(({ cancelled }) => cancelled).flatMap((leg) => notRebooked(leg, legs));
  // A cancelled flight home is one fault, not two.
  const isStranded = stranded.some((fault) => fault.legs[0]?.weekend.id === weekend.id);
  return [
    ...overlaps(legs, named),
    ...shortRests(legs, named),
    ...(isStranded ? stranded : noWayHome(legs, weekend)),
  ];
}

function legsByPerson(plans: CheckedPlan[]): Map<string, Leg[]> {
  const legs = plans.flatMap(({ plan, statusByItem }) =>
    plan.items.flatMap((item) => {
      const status = statusByItem.get(item.id);
      if (item.type === 'hotel') return [];
      const lateByMs = status?.departureEstimated
        ? Date.parse(status.departureEstimated) - Date.parse(item.start.at)
        : 0;
      const endsAt =
        status?.arrivalEstimated ??
        toInstant(Date.parse((item.end ?? item.start).at) + Math.max(0, lateByMs));
      const day = dateAt(toInstant(Date.parse(item.start.at) - DAY_TURNS_MS), item.start.zone);
      return [{ ...item, weekend: plan.weekend, endsAt, day, cancelled: status?.status === 'cancelled' }];
    }),
  );
  const byPerson = new Map<string, Leg[]>();
  for (const leg of legs.sort(byStart)) for (const userId of leg.assigneeIds) appendTo(byPerson, userId, leg);
  return byPerson;
}

/** "Ilka Varga, Imre Varga and 4 more" */
function peopleInWords(names: string[]): string {
  const shown =
    names.length > NAMES_SPELLED_OUT + 1
      ? [...names.slice(0, NAMES_SPELLED_OUT), `${names.length - NAMES_SPELLED_OUT} more`]
      : names;
  return shown.length > 1 ? `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}` : (shown[0] ?? '');
}

/** What is wrong with a weekend's items, seen together with the weekends around it. */
export function itemFindings(
  checked: CheckedPlan,
  neighbours: CheckedPlan[],
  nameOf: (userId: string) => string,
): Finding[] {
  const { weekend } = checked.plan;
  const isOwn = (leg: Leg): boolean => leg.weekend.id === weekend.id;
  const named = (leg: Leg): string => (isOwn(leg) ? leg.title : `${leg.title} (${leg.weekend.name})`);
  const legsOf = legsByPerson([checked, ...neighbours]);
  const busy = partyOf({ ...checked.plan, members: [] });
  const faults = new Map<string, Fault>();
  const peopleWith = new Map<string, string[]>();

  for (const userId of [...busy].sort()) {
    for (const fault of faultsOf(legsOf.get(userId) ?? [], weekend, named)) {
      if (!fault.legs.some(isOwn)) continue;
      const key = [fault.kind, ...fault.legs.flatMap((leg) => [leg.id, leg.start.at, leg.endsAt])].join(' ');
      faults.set(key, fault);
      appendTo(peopleWith, key, userId);
    }
  }

  const idle = checked.plan.members.filter(({ id }) => !busy.has(id));
  return [
    ...[...faults].map(([key, { kind, legs, words }]) => {
      const userIds = peopleWith.get(key) ?? [];
      return {
        key: `${key} ${userIds.join(' ')}`,
        kind,
        message: words(peopleInWords(userIds.map(nameOf).sort())),
        userIds,
        itemIds: legs.filter(isOwn).map(({ id }) => id),
        roomIds: [],
        at: legs[0]?.start.at ?? weekend.startDate,
      };
    }),
    ...idle.map(({ id }) => ({
      key: `nothingPlanned ${id}`,
      kind: 'nothingPlanned',
      message: `${nameOf(id)} is in the party with nothing planned.`,
      userIds: [id],
      itemIds: [],
      roomIds: [],
      at: weekend.startDate,
    })),
  ];
}
