import { pick, type Values } from './fields';
import { KINDS, type Kind, type ListedKind } from './kinds';
import { withFollowersPlaced } from './links';
import { momentAt } from './moments';
import type { Moment, Plan, PlanItem, PlanVehicle } from './plan';
import { withMomentsMoved } from './planEdits';
import { HOTEL_DEFAULTS } from './planRecords';
import { nightsLater, wallDaysLater } from './planShift';
import { HANDOVERS } from './vehicleFields';
import { flightsAtVenue } from './venueAirports';
import { daysBetween, instantsShowing, nearestInstant } from '../time/time';
import type { Weekend } from './weekends';

/** The name of a copied hotel at another venue, until the office gives it a real one. */
export const UNBOOKED_HOTEL = 'Hotel to be confirmed';

export type NotKept = NonNullable<PlanItem['notKept']>[number];

/** An airport's code or a time's clock reading, as `notKept` holds it. */
export function readingOf(item: PlanItem, field: NotKept['field']): string {
  const value = item[field];
  return typeof value === 'string' ? value : (value?.wall.slice(11) ?? '');
}

interface PlanCopier {
  copiedItem(item: PlanItem): PlanItem;
  withTheRest(copiedItems: PlanItem[]): Plan;
}

/**
 * A weekend's plan on new dates and in a new zone, with the same clock times and people. What belongs to one
 * booking is left behind and, at another venue, so are the old one's airports, hotels and addresses.
 */
export function copiedPlan(source: Plan, weekend: Weekend): Plan {
  const { copiedItem, withTheRest } = planCopier(source, weekend);
  return withTheRest(source.items.map(copiedItem));
}

/** Takes items one at a time, so a caller can pause between them. */
export function planCopier(source: Plan, weekend: Weekend): PlanCopier {
  const days = daysBetween(source.weekend.startDate, weekend.startDate);
  const isSameZone = weekend.timezone === source.weekend.timezone;
  const isSameVenue = isSameZone && weekend.venue !== '' && weekend.venue === source.weekend.venue;
  const atVenue = flightsAtVenue(source);
  const isLeft = (item: PlanItem, side: 'from' | 'to'): boolean => !isSameVenue && atVenue[side].has(item);
  // The airport for Spa is in Germany, and so is the van that waits there.
  const zonesOf = (areLeft: boolean): (string | undefined)[] =>
    source.items
      .filter(({ type }) => type === 'flight')
      .flatMap((flight) => [
        ...(isLeft(flight, 'from') === areLeft ? [flight.start.zone] : []),
        ...(isLeft(flight, 'to') === areLeft ? [flight.end?.zone] : []),
      ]);
  const elsewhere = new Set(zonesOf(false));
  const venueZones = new Set([
    source.weekend.timezone,
    ...zonesOf(true).filter((zone) => !elsewhere.has(zone)),
  ]);

  function moved(
    moment: Moment,
    isAtVenue = venueZones.has(moment.zone) && moment.zone !== weekend.timezone,
  ): Moment {
    const where = isAtVenue ? ({ zone: weekend.timezone, zoneSource: 'weekend' } as const) : moment;
    return momentAt(nearestInstant(wallDaysLater(moment.wall, days), where.zone), where);
  }

  function copied<Some extends Values>(record: Some, kind: ListedKind): Some {
    const { fields, defaults }: Kind = KINDS[kind];
    const booked = Object.keys(fields).filter((name) => fields[name]?.ofOneBooking);
    return { ...withMomentsMoved(record, moved, kind), ...pick(defaults, booked) };
  }

  function route(flight: PlanItem): Partial<PlanItem> {
    const [leaves, lands] = [isLeft(flight, 'from'), isLeft(flight, 'to')];
    const movedAt = (moment: Moment, airport: string | null): Moment =>
      airport ? moved(moment, false) : moved(moment);
    return {
      start: leaves ? moved(flight.start, true) : movedAt(flight.start, flight.from),
      // Another route takes another time.
      end: leaves || lands ? null : flight.end && movedAt(flight.end, flight.to),
      ...(leaves && { from: null, terminal: '' }),
      ...(lands && { to: null }),
    };
  }

  function copiedItem(item: PlanItem): PlanItem {
    const copy = { ...copied(item, 'item'), ...(item.type === 'flight' && route(item)) };
    if (copy.end && copy.end.at < copy.start.at) copy.end = null;
    // "Paddock" is another place at another venue.
    if (!isSameVenue) copy.address = '';
    const isInDoubt = (time: Moment | string | null): boolean =>
      time !== null && typeof time !== 'string' && instantsShowing(time.wall, time.zone).length > 1;
    const notKept = (['from', 'to', 'start', 'end'] as const).flatMap((field) => {
      const [was, left] = [readingOf(item, field), readingOf(copy, field)];
      if (was !== left || isInDoubt(copy[field])) return { field, was, left };
      return item.notKept?.find((earlier) => earlier.field === field && left === '') ?? [];
    });
    return { ...copy, notKept: notKept.length > 0 ? notKept : null };
  }

  function copiedVehicle(vehicle: PlanVehicle): PlanVehicle {
    const copy = copied(vehicle, 'vehicle');
    for (const edge of isSameVenue ? [] : HANDOVERS) copy[edge] &&= { ...copy[edge], location: '' };
    return copy;
  }

  const withTheRest = (items: PlanItem[]): Plan =>
    withFollowersPlaced({
      ...source,
      weekend,
      items,
      vehicles: source.vehicles.map(copiedVehicle),
      hotels: source.hotels.map((hotel, index) =>
        isSameVenue
          ? hotel
          : { ...HOTEL_DEFAULTS, id: hotel.id, name: UNBOOKED_HOTEL + (index ? ` ${index + 1}` : '') },
      ),
      rooms: source.rooms.map((room) => nightsLater(copied(room, 'room'), days)),
    });
  return { copiedItem, withTheRest };
}
