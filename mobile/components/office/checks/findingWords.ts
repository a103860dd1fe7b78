import type { ListedFinding } from '@crew-travel/contract/checks/listedFindings';
import type { Status } from '@/components/core';
import type { NameOf } from '@/lib/office/officeView';

const ITEM_KINDS: Record<string, string> = {
  twoPlaces: 'Two places at once',
  transferBeforeLanding: 'Leaves before landing',
  beforeArrival: 'Before arrival',
  afterDeparture: 'After departure',
  lateToAirport: 'Late to the airport',
  missedConnection: 'Missed connection',
  connectionAtRisk: 'Connection at risk',
  notThere: 'Not there',
  twoFlights: 'Two flights',
  noRide: 'No ride',
  notKept: 'Not copied',
  noLanding: 'No landing time',
  unlikelyTime: 'Unlikely time',
  flightCancelled: 'Flight cancelled',
  linkedToDelay: 'Linked times',
  shortRest: 'Short rest',
  noWayHome: 'No way home',
  passportExpires: 'Passport',
  visaExpires: 'Visa',
  nothingPlanned: 'Nothing planned',
};

/** With more people than this, the message ends in "and 7 more". */
const NAMES_IN_MESSAGE = 4;
const MOST_NAMES = 30;

export const isAboutRooms = ({ kind, vehicleIds }: ListedFinding): boolean =>
  !(kind in ITEM_KINDS) && !vehicleIds;

export function findingChip({ kind, vehicleIds, dismissed }: ListedFinding): Status {
  return {
    label: ITEM_KINDS[kind] ?? (vehicleIds ? 'Cars' : 'Rooms'),
    tone: dismissed ? 'neutral' : 'amber',
  };
}

/** The people whom the message has no room to name, unless they are a crowd. */
export function namesInFull({ userIds }: ListedFinding, nameOf: NameOf): string {
  return userIds.length > NAMES_IN_MESSAGE && userIds.length <= MOST_NAMES
    ? userIds.map(nameOf).sort().join(', ')
    : '';
}
