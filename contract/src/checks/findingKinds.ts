const NEEDS_REBOOKING = ['flightCancelled', 'missedConnection'];

/** Unless it is mended, someone is left behind or is not where the plan has them. */
const BREAKS_JOURNEY = [
  ...NEEDS_REBOOKING,
  'connectionAtRisk',
  'transferBeforeLanding',
  'beforeArrival',
  'afterDeparture',
  'lateToAirport',
  'notThere',
  'twoFlights',
  'linkedToDelay',
  'unlikelyTime',
  'noRide',
  'noDriver',
  'driverAway',
  'flightsDoNotFit',
  'noWayHome',
];

const isOneOf =
  (kinds: string[]) =>
  ({ kind }: { kind: string }): boolean =>
    kinds.includes(kind);

export const needsRebooking = isOneOf(NEEDS_REBOOKING);
export const breaksJourney = isOneOf(BREAKS_JOURNEY);
export const isAboutPapers = isOneOf(['passportExpires', 'visaExpires']);
