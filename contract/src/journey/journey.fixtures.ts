import type { FlightStatus } from '../flights/flightStatus';
import { momentAt } from '../plan/moments';
import type { ItemType, Moment, Plan, PlanItem } from '../plan/plan';
import { planOf } from '../plan/planOperations';
import { HOTEL_DEFAULTS, ITEM_DEFAULTS, ROOM_DEFAULTS } from '../plan/planRecords';
import { WEEKEND_DEFAULTS, type Airport, type Weekend } from '../plan/weekends';
import { addDays, nearestInstant, toInstant } from '../time/time';
import { personalPlans } from '../trip/personalPlan';
import type { Entry } from '../trip/trip';
import { journeyOf, type CrewJourney } from './journey';
import type { PlanWithStatus } from './planJourneys';
import { endOf, endZoneOf, isLost, overAt, type JourneyItem, type Step } from './steps';

// Weekends from May 2027. A time is a day of that May with a clock, "13 09:00", or milliseconds since 1970.

const AIRPORTS = new Map(
  [
    'LHR|Heathrow|London|Europe/London|GB|51.48|-0.46',
    'LGW|Gatwick|London|Europe/London|GB|51.15|-0.18',
    'EDI|Edinburgh|Edinburgh|Europe/London|GB|55.95|-3.37',
    'BLQ|Marconi|Bologna|Europe/Rome|IT|44.53|11.29',
    'VCE|Marco Polo|Venice|Europe/Rome|IT|45.51|12.35',
    'FRA|Frankfurt|Frankfurt|Europe/Berlin|DE|50.03|8.57',
    'MUC|Munich|Munich|Europe/Berlin|DE|48.35|11.79',
    'ZRH|Zurich|Zurich|Europe/Zurich|CH|47.46|8.55',
    'NCE|Nice|Nice|Europe/Paris|FR|43.66|7.22',
    'BCN|El Prat|Barcelona|Europe/Madrid|ES|41.3|2.08',
    'GRO|Girona|Girona|Europe/Madrid|ES|41.9|2.76',
    'BUD|Liszt|Budapest|Europe/Budapest|HU|47.44|19.26',
    'VIE|Schwechat|Vienna|Europe/Vienna|AT|48.11|16.57',
    'HND|Haneda|Tokyo|Asia/Tokyo|JP|35.55|139.78',
    'NGO|Centrair|Nagoya|Asia/Tokyo|JP|34.86|136.81',
    'MEL|Tullamarine|Melbourne|Australia/Melbourne|AU|-37.67|144.84',
    'SFO|San Francisco|San Francisco|America/Los_Angeles|US|37.62|-122.37',
    'LAX|Los Angeles|Los Angeles|America/Los_Angeles|US|33.94|-118.41',
  ].map((row): [string, Airport] => {
    const [code = '', name = '', city = '', zone = '', country = '', latitude, longitude] = row.split('|');
    return [
      code,
      { code, name, city, zone, country, latitude: Number(latitude), longitude: Number(longitude) },
    ];
  }),
);

export const findAirport = (code: string): Airport | undefined => AIRPORTS.get(code);
export const zoneOf = (code: string): string => AIRPORTS.get(code)?.zone ?? 'UTC';
export const may = (day: number): string => addDays('2027-04-30', day);

type Time = string | number;
export const ROME = 'Europe/Rome';

export function msAt(time: Time, zone = ROME): number {
  if (typeof time === 'number') return time;
  const [day, clock] = time.split(' ');
  return Date.parse(nearestInstant(`${may(Number(day))}T${clock}`, zone));
}

const momentOf = (time: Time, zone: string): Moment =>
  momentAt(toInstant(msAt(time, zone)), { zone, zoneSource: 'chosen' });

type More = Partial<PlanItem> & { zone?: string };

export function item(
  type: ItemType,
  title: string,
  start: Time,
  end?: Time,
  { zone = ROME, ...more }: More = {},
): PlanItem {
  const times = { start: momentOf(start, zone), end: end ? momentOf(end, zone) : null };
  return { ...ITEM_DEFAULTS, ...times, id: title, type, title, assigneeIds: ['ilka'], ...more };
}

/** `route` is "LHR-BLQ"; each time is on its own airport's clock. */
export function flight(route: string, start: Time, end?: Time, more: Partial<PlanItem> = {}): PlanItem {
  const [from = '', to = ''] = route.split(/\W/);
  const landing = end ? momentOf(end, zoneOf(to)) : null;
  return item('flight', route, start, undefined, { zone: zoneOf(from), from, to, end: landing, ...more });
}

export function weekendFrom(name: string, friday: number, timezone: string): Weekend {
  const dates = { startDate: may(friday), endDate: may(friday + 2) };
  return { ...WEEKEND_DEFAULTS, ...dates, id: name, teamId: 'team', name, venue: name, timezone };
}

export const IMOLA = weekendFrom('Imola', 14, ROME);
export const BARCELONA = weekendFrom('Barcelona', 21, 'Europe/Madrid');

export type Bed = [userId: string, checkIn: number, checkOut: number];

export function planAt(weekend: Weekend, items: PlanItem[], beds: Bed[] = []): Plan {
  const hotel = { ...HOTEL_DEFAULTS, id: `${weekend.id}-inn`, name: 'Inn' };
  const rooms = beds.map(([userId, checkIn, checkOut], position) => {
    const nights = { checkIn: may(checkIn), checkOut: may(checkOut) };
    const occupants = [{ userId, ...nights }];
    return {
      ...ROOM_DEFAULTS,
      ...nights,
      id: `${weekend.id}-${position}`,
      hotelId: hotel.id,
      position,
      occupants,
    };
  });
  return { ...planOf(weekend, () => []), items, hotels: [hotel], rooms };
}

export function statusOf(
  leg: PlanItem,
  status: FlightStatus['status'],
  leaves?: Time,
  lands?: Time,
): [string, FlightStatus] {
  const estimate = (time: Time | undefined, zone?: string) => (time ? toInstant(msAt(time, zone)) : null);
  return [
    leg.id,
    {
      status,
      flightIata: leg.flightIata ?? '',
      date: leg.start.wall.slice(0, 10),
      departureEstimated: estimate(leaves, leg.start.zone),
      arrivalEstimated: estimate(lands, leg.end?.zone),
      departureGate: null,
      fetchedAt: leg.start.at,
      setByOffice: true,
    },
  ];
}

/** The journey as the person's own phone works it out. */
export function ownJourney(plans: PlanWithStatus[], userId = 'ilka'): CrewJourney<Entry> {
  return journeyOf(
    plans.map(({ plan, statusByItem }) => {
      const { entries, stays } = personalPlans(plan)(userId);
      const items = entries.map((entry) => ({ ...entry, flightStatus: statusByItem?.get(entry.id) ?? null }));
      return { weekend: plan.weekend, items, stays };
    }),
  );
}

type Whereabouts<Item> =
  | { kind: 'flying'; flight: Step<Item> }
  /** `airport` and `zone` are where they last landed or will first leave, and null for someone who never flies. */
  | { kind: 'home' | 'onTheWay'; airport: string | null; zone: string | null }
  | { kind: 'atWeekend'; weekend: Weekend; zone: string };

/** Where a journey has someone at an instant, for a test to compare with where they should be. */
export function whereAt<Item extends JourneyItem>(
  { steps, passages, spells }: CrewJourney<Item>,
  nowMs: number,
): Whereabouts<Item> {
  const hasLeft = (flight: Step): boolean =>
    !isLost(flight) && (flight.awaitsNews ? overAt(flight) : flight.startMs) <= nowMs;
  const passage = passages.filter(({ first }) => hasLeft(first)).at(-1);
  const flight = passage?.flights.filter(hasLeft).at(-1);
  if (flight && nowMs < endOf(flight)) return { kind: 'flying', flight };

  const setsOff = passages[0]?.first.item;
  const place = flight
    ? { airport: flight.item.to, zone: endZoneOf(flight) }
    : { airport: setsOff?.from ?? null, zone: setsOff?.startZone ?? null };
  if (flight !== passage?.last) return { kind: 'onTheWay', ...place };

  const spell = spells.find(({ weekends, arrival, departure }) => {
    const own = steps.filter(({ weekend }) => weekends.includes(weekend));
    const hasCome = arrival ? arrival === passage : own.some(({ startMs }) => startMs <= nowMs);
    return hasCome && (departure ? !hasLeft(departure.first) : own.some((step) => nowMs < overAt(step)));
  });
  const begun = spell?.weekends.filter(({ startDate }) => Date.parse(startDate) <= nowMs);
  const weekend = begun?.at(-1) ?? spell?.weekends[0];
  if (weekend) return { kind: 'atWeekend', weekend, zone: weekend.timezone };
  return { kind: spell ? 'onTheWay' : 'home', ...place };
}
