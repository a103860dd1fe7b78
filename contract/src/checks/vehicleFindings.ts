import { endOf, endZoneOf, plannedEndOf } from '../journey/steps';
import type { Plan, PlanVehicle } from '../plan/plan';
import { aboard, ridersOf } from '../plan/vehicleFields';
import { counted, plural } from '../text/counts';
import { instantInWords, toInstant } from '../time/time';
import { canTake, SIDES, type AirportCall, type Side, type TravelOf } from '../vehicles/groundTravel';
import { byVehicleName } from '../vehicles/vehicleMoves';
import { groupedBy, landingOf, listInWords, newFinding, type Finding, type NameOf } from './finding';

interface Knowledge {
  nameOf: NameOf;
  travelOf: TravelOf;
  departed?: ReadonlySet<string>;
}

type Fault = Pick<Finding, 'kind' | 'message' | 'userIds'> & Partial<Finding> & { vehicleIds: string[] };

function callInWords({ flight, airport, atMs }: AirportCall, side: Side): string {
  const when = instantInWords(
    toInstant(atMs),
    side === 'arrival' ? endZoneOf(flight) : flight.item.startZone,
  );
  return `${airport ? `${side === 'arrival' ? 'at' : 'from'} ${airport} ` : ''}on ${when}`;
}

const isDelayed = ({ flight }: AirportCall): boolean => endOf(flight) > plannedEndOf(flight);

function misfits(vehicle: PlanVehicle, side: Side, { nameOf, travelOf }: Knowledge): Fault[] {
  const { id, name, driverIds } = vehicle;
  const [driverId = ''] = driverIds;
  const theirs = travelOf(driverId)[side];
  if (!theirs) return [];
  const left = ridersOf(vehicle).flatMap((userId) => {
    const own = travelOf(userId)[side];
    return own && !driverIds.some((one) => canTake(travelOf(one), travelOf(userId), side))
      ? { userId, own }
      : [];
  });
  const verb = side === 'arrival' ? 'land' : 'leave';
  return groupedBy(left, ({ own }) => own.flight.item.id).map((riders) => {
    const [{ own }] = riders;
    const userIds = riders.map(({ userId }) => userId);
    const who = `${listInWords(userIds.map(nameOf).sort())} ${plural(userIds.length, `${verb}s`, verb)}`;
    const delayed = [own, theirs].find(isDelayed)?.flight;
    return {
      kind: 'flightsDoNotFit',
      cause: side === 'arrival' && delayed ? landingOf(delayed.item) : undefined,
      key: ['flightsDoNotFit', id, own.atMs, theirs.atMs, ...userIds].join(' '),
      message: `${who} ${callInWords(own, side)}, but ${nameOf(driverId)}, who drives ${name}, ${verb}s ${callInWords(theirs, side)}.`,
      userIds: [...userIds, driverId],
      itemIds: [own.flight.item.id, theirs.flight.item.id],
      vehicleIds: [id],
    };
  });
}

/** A pick-up before the first driver lands, or a return after the last has flown. */
function missedHandover(vehicle: PlanVehicle, side: Side, { nameOf, travelOf }: Knowledge): Fault[] {
  const { id, name, driverIds } = vehicle;
  const picksUp = side === 'arrival';
  const handover = picksUp ? vehicle.pickUp : vehicle.dropOff;
  if (!handover) return [];
  const atMs = Date.parse(handover.at);
  const away = driverIds.flatMap((userId) => {
    const call = travelOf(userId)[side];
    return call && (picksUp ? atMs < call.atMs : atMs > call.atMs) ? { userId, call } : [];
  });
  const nearest = away.sort((a, b) => a.call.atMs - b.call.atMs).at(picksUp ? 0 : -1);
  if (!nearest || away.length < driverIds.length) return [];
  const { userId, call } = nearest;
  const [done, fails] = picksUp ? ['picked up', 'lands later'] : ['returned', 'leaves sooner'];
  return [
    {
      kind: 'driverAway',
      cause: picksUp && isDelayed(call) ? landingOf(call.flight.item) : undefined,
      key: ['driverAway', id, handover.at, call.atMs].join(' '),
      message: `${name} is ${done} on ${instantInWords(handover.at, handover.zone)}, but ${nameOf(userId)}, who drives it, ${fails}, ${callInWords(call, side)}.`,
      userIds: driverIds,
      itemIds: [call.flight.item.id],
      vehicleIds: [id],
      at: handover.at,
    },
  ];
}

function faultsOf(vehicle: PlanVehicle, knowledge: Knowledge): Fault[] {
  const { nameOf, departed } = knowledge;
  const { id, name, seats, driverIds, pickUp } = vehicle;
  const about = { userIds: aboard(vehicle), vehicleIds: [id] };
  const count = about.userIds.length;
  const faults = SIDES.flatMap((side) => [
    ...misfits(vehicle, side, knowledge),
    ...missedHandover(vehicle, side, knowledge),
  ]);
  if (count > seats)
    faults.push({
      ...about,
      kind: 'overfullVehicle',
      message: `${name} has ${count} people and ${counted(seats, 'seat')}.`,
    });
  if (driverIds.length === 0 && (count > 0 || pickUp))
    faults.push({ ...about, kind: 'noDriver', message: `${name} has no driver.` });
  for (const userId of about.userIds.filter((one) => departed?.has(one))) {
    faults.push({
      kind: 'leaverInVehicle',
      message: `${nameOf(userId)} has left the team, but still ${driverIds.includes(userId) ? 'drives' : 'has a seat in'} ${name}.`,
      userIds: [userId],
      vehicleIds: [id],
      fixes: [[{ action: 'release', kind: 'vehicle', userId, words: `Free the seat of ${nameOf(userId)}` }]],
    });
  }
  return faults;
}

const isBackBefore = ({ dropOff }: PlanVehicle, { pickUp }: PlanVehicle): boolean =>
  dropOff !== null && pickUp !== null && dropOff.at <= pickUp.at;

function twoVehicles(vehicles: PlanVehicle[], nameOf: NameOf): Fault[] {
  const seats = vehicles.flatMap((vehicle) => aboard(vehicle).map((userId) => ({ userId, vehicle })));
  return groupedBy(seats, ({ userId }) => userId).flatMap((own) => {
    const [{ userId }] = own;
    const all = own.map(({ vehicle }) => vehicle);
    const atOnce = all.filter((a) => all.some((b) => a !== b && !isBackBefore(a, b) && !isBackBefore(b, a)));
    if (atOnce.length === 0) return [];
    const count = atOnce.length === 2 ? 'two' : atOnce.length;
    const message = `${nameOf(userId)} is in ${count} cars: ${listInWords(atOnce.map(({ name }) => name))}.`;
    return { kind: 'twoVehicles', message, userIds: [userId], vehicleIds: atOnce.map(({ id }) => id) };
  });
}

/** What the plan check finds in the cars. */
export function vehicleFindings(plan: Plan, knowledge: Knowledge): Finding[] {
  const vehicles = [...plan.vehicles].sort(byVehicleName);
  const faults = [
    ...vehicles.flatMap((one) => faultsOf(one, knowledge)),
    ...twoVehicles(vehicles, knowledge.nameOf),
  ];
  return faults.map((fault) =>
    newFinding({
      key: [fault.kind, ...fault.vehicleIds, ...fault.userIds].join(' '),
      at: plan.weekend.startDate,
      ...fault,
    }),
  );
}
