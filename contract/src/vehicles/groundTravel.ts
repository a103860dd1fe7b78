import type { PlanStep, Travellers } from '../journey/planJourneys';
import { endOf, isLost, isTransfer } from '../journey/steps';
import { goesToAirport } from '../journey/wordSigns';
import type { Plan } from '../plan/plan';
import { holdsNight } from '../plan/roomNights';
import { HOUR_MS } from '../time/time';

/** The longest that anyone waits at an airport for the rest of their car. */
const LONGEST_WAIT_MS = 2 * HOUR_MS;
const RIDE_TO_AIRPORT_WITHIN_MS = 12 * HOUR_MS;

export const SIDES = ['arrival', 'departure'] as const;
export type Side = (typeof SIDES)[number];

/** Someone's landing at the weekend, or their flight away from it. */
export interface AirportCall {
  flight: PlanStep;
  airport: string | null;
  atMs: number;
  hasTransfer: boolean;
}

/** What decides who can share a car. */
export interface GroundTravel extends Partial<Record<Side, AirportCall>> {
  hotelId?: string;
}
export type TravelOf = (userId: string) => GroundTravel;

function callsOf({ steps, spells }: Travellers['journey'], weekendId: string): GroundTravel {
  const here = spells.filter(({ weekends }) => weekends.some(({ id }) => id === weekendId));
  const [lands, leaves] = [here[0]?.arrival?.last, here.at(-1)?.departure?.first].map((flight) =>
    flight && !isLost(flight) ? flight : undefined,
  );
  const transfers = steps.filter(isTransfer);
  const catches = (flight: PlanStep, { item, startMs }: PlanStep): boolean =>
    goesToAirport(item) && startMs < flight.startMs && flight.startMs - startMs < RIDE_TO_AIRPORT_WITHIN_MS;
  return {
    arrival: lands && {
      flight: lands,
      airport: lands.item.to,
      atMs: endOf(lands),
      hasTransfer: transfers.some(({ meets }) => meets === lands),
    },
    departure: leaves && {
      flight: leaves,
      airport: leaves.item.from,
      atMs: leaves.readyMs,
      hasTransfer: transfers.some((ride) => catches(leaves, ride)),
    },
  };
}

export function groundTravel({ weekend, rooms }: Plan, party: Travellers[]): TravelOf {
  const hotelOf = new Map<string, string>();
  for (const { hotelId, occupants } of rooms)
    for (const own of occupants)
      if (!hotelOf.has(own.userId) || holdsNight(own, weekend.startDate)) hotelOf.set(own.userId, hotelId);
  const travel = new Map<string, GroundTravel>();
  for (const { userIds, journey } of party) {
    const calls = callsOf(journey, weekend.id);
    for (const userId of userIds) travel.set(userId, { ...calls, hotelId: hotelOf.get(userId) });
  }
  return (userId) => travel.get(userId) ?? {};
}

/** They fly in, and nothing meets them. */
export const needsCar = ({ arrival }: GroundTravel): boolean => arrival !== undefined && !arrival.hasTransfer;

/** Whether a driver can take a rider from the airport, or to it. One who does not fly can be there at any time. */
export function canTake(driver: GroundTravel, rider: GroundTravel, side: Side): boolean {
  const [theirs, own] = [driver[side], rider[side]];
  if (!theirs || !own || own.hasTransfer) return true;
  const isSameAirport = !theirs.airport || !own.airport || theirs.airport === own.airport;
  return isSameAirport && Math.abs(theirs.atMs - own.atMs) <= LONGEST_WAIT_MS;
}

/** Whether one of these people can take the rider each way. */
export function fitsWith(userIds: string[], rider: GroundTravel, travelOf: TravelOf): boolean {
  return SIDES.every((side) => userIds.some((userId) => canTake(travelOf(userId), rider, side)));
}
