import { appendTo } from '../trip/personalPlan';
import type { Moment, Occupancy, Plan, PlanItem } from '../plan/plan';
import { byStart, partyOf } from '../plan/planRecords';
import { holdsNight, nightsIn, spanOf, type Nights } from '../plan/roomNights';
import { MAX_SPAN_DAYS } from '../plan/planRules';
import { addDays, dateAt, daysBetween, HOUR_MS } from '../time/time';
import type { Weekend } from '../plan/weekends';

/** Whoever is on the ground at this hour needs a bed: after landing at 00:30, but not before a 01:30 flight. */
const DEAD_OF_NIGHT = '04:00';
/** A shorter wait between two flights is spent at the airport. */
const LONGEST_CONNECTION_MS = 12 * HOUR_MS;
/** Someone who comes by road for an earlier start than this comes the night before. */
const EARLY_START = '09:00';

export interface Away {
  /** With no flight and no bed, someone is taken to sleep at home. */
  travels: boolean;
  /** The nights that their own plan proves them away, and that have no bed. */
  bedless: string[];
  /** The nights to book at the venue: as `bedless`, but to the weekend's edge where a flight is missing. */
  toBook: string[];
  arrival: PlanItem | null;
  departure: PlanItem | null;
}

export function landingOf(flight: PlanItem): Moment {
  return flight.end ?? flight.start;
}

/** The date of the evening to which a moment belongs, on its own clock. */
export function nightOf({ wall }: Moment, nightEnds = DEAD_OF_NIGHT): string {
  const date = wall.slice(0, 10);
  return wall.slice(11) < nightEnds ? addDays(date, -1) : date;
}

/** A spell longer than any stay comes from a mistyped year, and must not fill the board with nights. */
function nightsOfSpell(from: string, to: string): string[] {
  return daysBetween(from, to) > MAX_SPAN_DAYS ? [] : nightsIn({ checkIn: from, checkOut: to });
}

function connects(first: PlanItem, second: PlanItem, duties: PlanItem[]): boolean {
  const [landed, leaves] = [landingOf(first).at, second.start.at];
  const works = duties.some(({ start }) => start.at > landed && start.at < leaves);
  return !works && Date.parse(leaves) - Date.parse(landed) < LONGEST_CONNECTION_MS;
}

/** The plan does not name the venue's airport, so a flight's direction is read from the best sign at hand. */
function isInbound(flight: PlanItem, flights: PlanItem[], duties: PlanItem[], weekend: Weekend): boolean {
  const [first] = flights;
  const day = dateAt(flight.start.at, weekend.timezone);
  if (day > weekend.endDate) return false;
  const returns = flight !== first && flight.to !== null && flight.to === first?.from;
  if (returns) return !isInbound(first, flights, duties, weekend);
  if (day < weekend.startDate) return true;
  const landsHere = landingOf(flight).zone === weekend.timezone;
  if (landsHere !== (flight.start.zone === weekend.timezone)) return landsHere;
  if (duties.some(({ start }) => start.at > flight.start.at)) return true;
  if (duties.length > 0) return false;
  const previous = flights[flights.indexOf(flight) - 1];
  return day < weekend.endDate && (!previous || connects(previous, flight, duties));
}

/** A night on a coach, or in a hotel that the office typed in as an item, needs no room. */
function nightsLookedAfter({ type, start, end }: PlanItem): string[] {
  if (!end || (type !== 'transfer' && type !== 'hotel')) return [];
  return nightsOfSpell(start.wall.slice(0, 10), nightOf(end));
}

/** Where no flight marks an end of the trip: how far it surely runs, and how far it most likely does. */
function openEnds(duties: PlanItem[], beds: Nights[], weekend: Weekend): Record<'sure' | 'likely', Nights> {
  const [first, last] = [duties[0]?.start, duties.at(-1)?.start];
  const never = { checkIn: addDays(weekend.endDate, 1), checkOut: weekend.startDate };
  const worked = first && last ? [{ checkIn: first.wall.slice(0, 10), checkOut: nightOf(last) }] : [];
  const sure = spanOf(never, [...worked, ...beds]);
  if (beds.length > 0) return { sure, likely: sure };
  const early = first ? [{ checkIn: nightOf(first, EARLY_START), checkOut: sure.checkOut }] : [];
  return { sure, likely: spanOf({ checkIn: weekend.startDate, checkOut: weekend.endDate }, early) };
}

function awayOf(items: PlanItem[], beds: Nights[], weekend: Weekend): Away {
  const flights = items.filter(({ type }) => type === 'flight');
  const duties = items.filter(({ type, start }) => {
    const day = dateAt(start.at, weekend.timezone);
    return (type === 'callTime' || type === 'other') && day >= weekend.startDate && day <= weekend.endDate;
  });
  const inbound = flights.map((flight) => isInbound(flight, flights, duties, weekend));
  const ends = openEnds(duties, beds, weekend);
  const travels = flights.length > 0 || beds.length > 0;
  const [sure, likely] = [new Set<string>(), new Set<string>()];
  let arrival: PlanItem | null = null;
  let departure: PlanItem | null = null;

  // Each turn is one spell on the ground: before the first flight, between two, or after the last.
  for (let next = 0; next <= flights.length; next++) {
    const [came, leaves] = [flights[next - 1], flights[next]];
    if (came ? !inbound[next - 1] : inbound[next]) continue;
    if (came && leaves && connects(came, leaves, duties)) continue;
    const landed = came && nightOf(landingOf(came));
    const nightsWithin = ({ checkIn, checkOut }: Nights): string[] => {
      if (leaves) return nightsOfSpell(landed ?? checkIn, nightOf(leaves.start));
      const staysOver = landed && landed < weekend.endDate && landed >= checkOut;
      return nightsOfSpell(landed ?? checkIn, staysOver ? addDays(landed, 1) : checkOut);
    };
    if (travels) for (const night of nightsWithin(ends.sure)) sure.add(night);
    if (inbound[0]) arrival ??= came ?? null;
    const isStopover = inbound[next];
    if (isStopover) continue;
    for (const night of nightsWithin(ends.likely)) likely.add(night);
    departure = leaves ?? null;
  }

  const lookedAfter = new Set(items.flatMap(nightsLookedAfter));
  const lacksBed = (night: string): boolean =>
    !lookedAfter.has(night) && !beds.some((bed) => holdsNight(bed, night));
  return {
    travels,
    bedless: [...sure].filter(lacksBed).sort(),
    toBook: [...likely].filter(lacksBed).sort(),
    arrival,
    departure,
  };
}

/** For everyone in the party, the nights that they spend away, read from their flights and duties. */
export function nightsAway(plan: Plan): Map<string, Away> {
  const itemsOf = new Map<string, PlanItem[]>();
  const bedsOf = new Map<string, Occupancy[]>();
  for (const item of [...plan.items].sort(byStart))
    for (const userId of item.assigneeIds) appendTo(itemsOf, userId, item);
  for (const room of plan.rooms) for (const own of room.occupants) appendTo(bedsOf, own.userId, own);
  // Most of a team travels alike, so each distinct trip is worked out once.
  const byTrip = new Map<string, Away>();
  return new Map(
    [...partyOf(plan)].map((userId) => {
      const [items, beds] = [itemsOf.get(userId) ?? [], bedsOf.get(userId) ?? []];
      const trip = [...items.map(({ id }) => id), ...beds.map((bed) => bed.checkIn + bed.checkOut)].join();
      const away = byTrip.get(trip) ?? awayOf(items, beds, plan.weekend);
      byTrip.set(trip, away);
      return [userId, away];
    }),
  );
}
