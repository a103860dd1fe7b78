import { unlikelyFlightTime } from '../flights/distance';
import { USUAL_TO_GET_OUT_MS } from '../journey/ground';
import type { PlanStep } from '../journey/planJourneys';
import { MISSED_UNDER_MS } from '../journey/route';
import { endOf, endZoneOf, isDuty, isFlight, isHeld, isLost, isTransfer, sameClocks } from '../journey/steps';
import { goesToAirport, goesToHotel, isHireCar, soundsLikeBase, soundsOverland } from '../journey/wordSigns';
import type { PlanItem } from '../plan/plan';
import { addDays, DAY_MS, HOUR_MS, instantInWords, toInstant } from '../time/time';
import {
  byItem,
  casesOf,
  endInWords,
  findingOf,
  named,
  peopleIn,
  putOn,
  rideAt,
  rideInTime,
  startInWords,
  type Case,
  type Check,
} from './faults';
import { departureOf, groupedBy, landingOf, newFinding, type Finding } from './finding';
import type { Fix } from './listedFindings';

// What a flight lacks: a time that fits, a landing time, a ride to or from the airport, or a way back.

/** A transfer this long after the last of the work is the way home. */
const ROAD_HOME_MS = 2.5 * HOUR_MS;

/** Whether or not anyone is on the flight yet. */
export function unlikelyTimes({ findAirport }: Check, items: PlanItem[]): Finding[] {
  return items.flatMap(({ id, type, title, from, to, start, end, assigneeIds }) => {
    if (type !== 'flight' || !end) return [];
    const [origin, destination] = [findAirport(from ?? ''), findAirport(to ?? '')];
    const doubt =
      origin &&
      destination &&
      unlikelyFlightTime(origin, destination, Date.parse(end.at) - Date.parse(start.at));
    if (!doubt) return [];
    const endAt = toInstant(Date.parse(end.at) + (doubt.daysOut ?? 0) * DAY_MS);
    const words = `Let ${title} land on ${instantInWords(endAt, end.zone)}`;
    return newFinding({
      key: `unlikelyTime ${id} ${start.at} ${end.at}`,
      kind: 'unlikelyTime',
      message: `Check the times of ${title}: ${doubt.message}`,
      userIds: assigneeIds,
      itemIds: [id],
      fixes: doubt.daysOut ? [[{ action: 'land', itemId: id, endAt, words }]] : [],
      at: start.at,
      cause: landingOf({ id }),
      settlesCause: true,
    });
  });
}

export function missingLandings(check: Check): Finding[] {
  const cases = casesOf(check, (step) => isFlight(step) && step.endMs === null && !isLost(step)).flatMap(
    (found) => {
      const { journey, step: flight } = found;
      const ride = journey.steps
        .slice(journey.steps.indexOf(flight) + 1)
        .find(({ item }) => item.type !== 'hotel');
      if (!ride || !isTransfer(ride) || goesToAirport(ride.item)) return [];
      const [from, to] = [flight.item.from, flight.item.to].map((code) => check.findAirport(code ?? ''));
      const waitMs = ride.plannedStartMs - flight.plannedStartMs;
      const isLongLanded =
        from && to ? unlikelyFlightTime(from, to, waitMs - 2 * HOUR_MS)?.isTooLong : waitMs > DAY_MS;
      return isLongLanded ? [] : [{ ...found, ride }];
    },
  );
  return byItem(cases).flatMap((group) => {
    const [{ step: flight, ride }] = group;
    const words = (who: string): string =>
      `${named(check, flight)} has no landing time, so ${who} may not be there for ${named(check, ride)} on ${startInWords(ride)}.`;
    const steps = [flight, ...group.map((found) => found.ride)];
    return findingOf(check, { kind: 'noLanding', cases: group, steps, words, cause: landingOf(flight.item) });
  });
}

/** A ride that sets off before its flight, but is not there when the gate closes. */
export function lateToAirport(check: Check): Finding[] {
  const cases = check.party.flatMap((travellers) =>
    travellers.journey.passages.flatMap(({ first: flight }) => {
      const { steps } = travellers.journey;
      const step = steps.slice(0, steps.indexOf(flight)).findLast(isTransfer);
      if (!step || flight.startMs - endOf(step) >= MISSED_UNDER_MS || flight.trouble || flight.awaitsNews)
        return [];
      return step.trouble || isHeld(step) ? [] : [{ ...travellers, step, flight }];
    }),
  );
  return groupedBy(cases, ({ step, flight }) => `${step.item.id} ${flight.item.id}`).flatMap((group) => {
    const [{ step: ride, flight }] = group;
    return findingOf(check, {
      kind: 'lateToAirport',
      cases: group,
      steps: [ride, flight],
      words: (who) =>
        `${named(check, ride)} ${ride.endMs === null ? 'leaves' : 'arrives'} ${endInWords(ride)}, ` +
        `too late for ${who} to catch ${named(check, flight)} on ${instantInWords(toInstant(flight.startMs), flight.item.startZone)}.`,
      cause: departureOf(flight.item),
      fixes: [[rideInTime(check, ride, flight, peopleIn(group))]],
    });
  });
}

interface Arrival extends Case {
  /** The flights that take them away again. */
  back: PlanStep[] | undefined;
}

/** The landings that bring people to this weekend, whichever weekend holds the flight. */
function arrivals({ party, weekend }: Check, end: 'first' | 'last'): Arrival[] {
  return party.flatMap((travellers) =>
    travellers.journey.spells.flatMap(({ weekends, arrival, departure }) =>
      arrival && weekends.at(end === 'first' ? 0 : -1) === weekend && !arrival.flights.some(isLost)
        ? [{ ...travellers, step: arrival.last, back: departure?.flights }]
        : [],
    ),
  );
}

const transferMeeting = ({ journey, step }: Case): PlanStep | undefined =>
  journey.steps.find((ride) => ride.meets === step && isTransfer(ride) && !isHireCar(ride.item));

/** Everything that counts as a way from the airport. */
function hasRide({ journey, step: flight }: Case, { weekend }: Check): boolean {
  if (journey.visits.some((visit) => visit.weekend === weekend && visit.vehicles?.length)) return true;
  return journey.steps.some(
    (step) => step.meets === flight || (step.weekend === weekend && isHireCar(step.item)),
  );
}

/** An office that books no transfers has forgotten none: only those are missed whose fellow travellers have one. */
export function missingRides(check: Check): Finding[] {
  const landings = arrivals(check, 'first').filter(({ step }) => step.endMs !== null);
  return groupedBy(landings, ({ step }) => step.item.to ?? step.item).flatMap((atAirport) => {
    const met = atAirport.filter(transferMeeting);
    const usual = met[0] && transferMeeting(met[0]);
    if (!usual) return [];
    const [metCount, landingCount] = [peopleIn(met).length, peopleIn(atAirport).length];
    return byItem(atAirport).flatMap((aboard) => {
      const cases = aboard.filter((found) => !transferMeeting(found) && !hasRide(found, check));
      const [{ step: flight }] = aboard;
      const userIds = peopleIn(cases);
      const shared = aboard.map(transferMeeting).find(Boolean);
      const isUsual = 2 * metCount >= landingCount - userIds.length && 3 * metCount >= userIds.length;
      if (cases.length === 0 || !(shared ?? isUsual)) return [];
      const words = (who: string): string =>
        `No ride for ${who} after ${named(check, flight)} lands ${endInWords(flight)}. Others have ${named(check, shared ?? usual)}.`;
      const edit = shared
        ? putOn(check, shared, userIds)
        : rideAt(check, usual, userIds, endOf(flight) + USUAL_TO_GET_OUT_MS);
      return findingOf(
        check,
        { kind: 'noRide', cases, steps: [shared ?? flight, flight], words, fixes: [[edit]] },
        true,
      );
    });
  });
}

function isRoadHome(step: PlanStep): boolean {
  const { item } = step;
  if (step.meets || goesToAirport(item)) return false;
  const isLong = endOf(step) - step.startMs >= ROAD_HOME_MS;
  if (isTransfer(step)) return isLong || soundsLikeBase(item) || (soundsOverland(item) && !goesToHotel(item));
  // "Load the truck" is work, but not if it takes until another day.
  return isDuty(step) && endOf(step) - step.startMs > DAY_MS / 2 && soundsOverland(item);
}

/** Their next bed, on the same clocks and with no flight to it, begins as this one ends. */
function drivesOn({ visits, spells }: Case['journey'], weekend: Check['weekend']): boolean {
  const index = visits.findIndex((visit) => visit.weekend === weekend);
  const [here, next] = [visits[index], visits[index + 1]];
  if (!here || !next || !sameClocks(Date.parse(weekend.endDate), weekend.timezone, next.weekend.timezone))
    return false;
  const fliesThere = spells.some(({ weekends, arrival }) => arrival && weekends.includes(next.weekend));
  return (
    !fliesThere && here.stays.some(({ checkOut }) => next.stays.some(({ checkIn }) => checkIn === checkOut))
  );
}

function isLeftThere({ journey, step: flight, back }: Arrival, { weekend }: Check): boolean {
  if (back) return false;
  const after = journey.steps.filter(
    (step) => step.weekend === weekend && step.plannedStartMs > flight.plannedStartMs,
  );
  const lastWork = after.findLast((step) => isDuty(step) && !soundsLikeBase(step.item) && !isRoadHome(step));
  const goesByRoad = after.some((step) => step.startMs > (lastWork ?? flight).startMs && isRoadHome(step));
  return (
    !goesByRoad &&
    !drivesOn(journey, weekend) &&
    (lastWork !== undefined || sameClocks(endOf(flight), endZoneOf(flight), weekend.timezone))
  );
}

export function missingWaysHome(check: Check): Finding[] {
  return byItem(arrivals(check, 'last')).flatMap((aboard) => {
    const cases = aboard.filter((found) => isLeftThere(found, check));
    if (cases.length === 0) return [];
    const [{ step: flight }] = aboard;
    const ways = groupedBy(
      aboard.flatMap(({ back }) => (back && !back.some(isLost) ? [back] : [])),
      (back) => back[0]?.item,
    );
    const fixes = ways
      .slice(0, 3)
      .map(([back]): Fix => back.map((leg) => putOn(check, leg, peopleIn(cases))));
    const words = (who: string): string =>
      `No flight home or onward for ${who} after ${named(check, flight)} on ${startInWords(flight)}.`;
    return findingOf(check, { kind: 'noWayHome', cases, steps: [flight], words, fixes }, true).map(
      (finding) => ({ ...finding, until: addDays(check.weekend.endDate, 1) }),
    );
  });
}
