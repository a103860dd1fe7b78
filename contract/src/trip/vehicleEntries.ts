import { defaultsOf, fieldsSeenBy } from '../plan/fields';
import type { PlanVehicle } from '../plan/plan';
import { HANDOVERS, ridersOf, VEHICLE_FIELDS } from '../plan/vehicleFields';
import type { Weekend } from '../plan/weekends';
import { nearestInstant } from '../time/time';
import { ENTRY_DEFAULTS } from './entryFields';
import type { Entry, Revision, ToldEntry } from './trip';

const KEPT_FROM_RIDERS = defaultsOf(fieldsSeenBy(VEHICLE_FIELDS, 'driver'));

/** A vehicle as one of its people may see it. All that they are told of it is made from this. */
export function ownVehicle(vehicle: PlanVehicle, userId: string): PlanVehicle {
  return {
    ...vehicle,
    riderIds: ridersOf(vehicle),
    ...(!vehicle.driverIds.includes(userId) && KEPT_FROM_RIDERS),
  };
}

const labelOf = ({ name, plate }: PlanVehicle): string => (plate ? `${name} (${plate})` : name);

function entryAt(
  vehicle: PlanVehicle,
  at: string,
  zone: string,
  own: Pick<Entry, 'id' | 'title'> & Partial<Entry>,
): Entry {
  const times = { startAt: at, startZone: zone, endAt: null, endZone: null, dueAt: at };
  return { ...ENTRY_DEFAULTS, ...times, type: 'transfer', vehicle: labelOf(vehicle), stay: null, ...own };
}

/** A driver's pick-up and return. A second driver who flies in later, or out sooner, leaves that one to the other. */
export function handoverEntries(vehicle: PlanVehicle, entries: Entry[]): Entry[] {
  const flights = entries.filter(({ type }) => type === 'flight');
  return HANDOVERS.flatMap((edge) => {
    const handover = vehicle[edge];
    if (!handover) return [];
    const picksUp = edge === 'pickUp';
    const isAway = flights.length > 1 && flights.every(({ startAt }) => startAt > handover.at === picksUp);
    if (isAway && vehicle.driverIds.length > 1) return [];
    return entryAt(vehicle, handover.at, handover.zone, {
      id: `${vehicle.id}-${edge}`,
      title: `${picksUp ? 'Pick up' : 'Return'} ${vehicle.name}`,
      location: handover.location,
      bookingRef: picksUp ? vehicle.reference : '',
    });
  });
}

/**
 * Someone's place in each of their vehicles, which matters from their first item on. It is no line of the itinerary:
 * only its changes are told. The id survives a move to another car, so that the move reads as one change.
 */
export function seatEntries(
  vehicles: PlanVehicle[],
  [first]: Entry[],
  { startDate, timezone }: Weekend,
): Entry[] {
  return vehicles.map((vehicle, index) =>
    entryAt(
      vehicle,
      first?.endAt ?? first?.dueAt ?? nearestInstant(`${startDate}T06:00`, timezone),
      timezone,
      {
        id: `seat-in-car-${index}`,
        title: 'Your car',
        bookingRef: vehicle.reference,
        car: { driverIds: vehicle.driverIds, riderIds: vehicle.riderIds },
      },
    ),
  );
}

/** Someone's change log, less the references of the cars that they no longer drive. */
export function withoutFormerHires(
  changeLog: Revision[],
  vehicles: PlanVehicle[],
  userId: string,
): Revision[] {
  const driven = vehicles.filter(({ driverIds }) => driverIds.includes(userId));
  const isFormerHire = ({ id, car, vehicle, bookingRef }: Entry): boolean =>
    Boolean(bookingRef && (car ?? id.endsWith('-pickUp'))) &&
    !driven.some((own) => own.reference === bookingRef || labelOf(own) === vehicle);
  const told = (entry: ToldEntry | null): ToldEntry | null =>
    entry && isFormerHire(entry) ? { ...entry, bookingRef: '' } : entry;
  return changeLog.map((logged) => ({
    ...logged,
    changes: logged.changes.map(({ itemId, before, after }) => ({
      itemId,
      before: told(before),
      after: told(after),
    })),
  }));
}
