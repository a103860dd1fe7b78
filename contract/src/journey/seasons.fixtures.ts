import { kilometresBetween } from '../flights/distance';
import type { PlanItem } from '../plan/plan';
import type { Weekend } from '../plan/weekends';
import { daysBetween, HOUR_MS, MINUTE_MS } from '../time/time';
import { findAirport, flight, item, may, msAt, weekendFrom, zoneOf, type Bed } from './journey.fixtures';
import { nightAt } from './nightsAway';

// Sound travel of many shapes, made from a seed.

export interface Dice {
  pick<Value>(values: readonly Value[]): Value;
  chance(share: number): boolean;
  /** In milliseconds, a whole number of five minutes. */
  minutes(least: number, most: number): number;
}

export function diceFrom(seed: number): Dice {
  let state = seed;
  const next = (): number => {
    state = (Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) + 0x9e3779b9) >>> 0;
    return state / 2 ** 32;
  };
  return {
    pick: (values) => values[Math.floor(next() * values.length)]!,
    chance: (share) => next() < share,
    minutes: (least, most) => (least + 5 * Math.floor((next() * (most - least + 5)) / 5)) * MINUTE_MS,
  };
}

/** Each venue's airport, and another within a drive. */
const VENUES: Record<string, [string, string]> = {
  Imola: ['BLQ', 'VCE'],
  Barcelona: ['BCN', 'GRO'],
  Hungaroring: ['BUD', 'VIE'],
  Suzuka: ['NGO', 'HND'],
  Melbourne: ['MEL', 'MEL'],
  Sonoma: ['SFO', 'LAX'],
};
const HOMES = [['LHR', 'LGW'], ['LHR'], ['EDI'], ['MUC'], ['ZRH'], ['NCE']];
const HUB = 'FRA';

export function randomWeekends(dice: Dice, count: number): Weekend[] {
  const weekends: Weekend[] = [];
  for (let friday = 14; weekends.length < count; friday += 7) {
    const venue = dice.pick(Object.keys(VENUES).filter((name) => !weekends.some(({ id }) => id === name)));
    weekends.push(weekendFrom(venue, friday, zoneOf(VENUES[venue]![0])));
  }
  return weekends;
}

/** One person's weekend. `items` are those filed under it, which its flights need not be. */
export interface Round {
  weekend: Weekend;
  items: PlanItem[];
  beds: Bed[];
  flightsIn: PlanItem[];
  van?: PlanItem;
  flightsHome: PlanItem[];
}

export const startMsOf = ({ start }: PlanItem): number => Date.parse(start.at);
export const endMsOf = ({ start, end }: PlanItem): number => Date.parse((end ?? start).at);

export function randomTravel(dice: Dice, weekends: Weekend[], userId = 'ilka'): Round[] {
  const home = dice.pick(HOMES);
  const hasVans = dice.chance(0.8);
  let made = 0;
  const own = (zone?: string) => ({
    id: `${userId} ${made++}`,
    assigneeIds: [userId],
    ...(zone && { zone }),
  });
  const dayOf = (date: string): number => daysBetween(may(0), date);

  function flights(from: string, to: string, timed: { leaves: number } | { lands: number }): PlanItem[] {
    const stops = dice.chance(0.4) ? [from, HUB, to] : [from, to];
    let elapsed = 0;
    const legs = stops.slice(1).map((stop, index) => {
      const km = kilometresBetween(findAirport(stops[index]!)!, findAirport(stop)!);
      const start = elapsed + (index > 0 ? dice.minutes(35, 240) : 0);
      elapsed = start + (40 + 5 * Math.round(km / 70)) * MINUTE_MS;
      return { route: `${stops[index]}-${stop}`, start, end: elapsed };
    });
    const leaves = 'leaves' in timed ? timed.leaves : timed.lands - elapsed;
    return legs.map(({ route, start, end }) => flight(route, leaves + start, leaves + end, own()));
  }

  function ride(title: string, startMs: number, zone: string): PlanItem {
    return item('transfer', title, startMs, dice.chance(0.7) ? startMs + HOUR_MS : undefined, own(zone));
  }

  const rounds = weekends.map((weekend): Round => ({
    weekend,
    items: [],
    beds: [],
    flightsIn: [],
    flightsHome: [],
  }));
  const arrivals = rounds.map(({ weekend }) => {
    const morning = msAt(`${dayOf(weekend.startDate) - dice.pick([1, 2])} 05:00`, weekend.timezone);
    return flights(dice.pick(home), VENUES[weekend.id]![0], { lands: morning + dice.minutes(0, 15 * 60) });
  });

  rounds.forEach((round, index) => {
    const { weekend, items } = round;
    const [zone, friday] = [weekend.timezone, dayOf(weekend.startDate)];
    // Many offices leave an item at home on the weekend's clock.
    const homeZone = dice.pick([zoneOf(home[0]!), zone]);
    if (round.flightsIn.length === 0) {
      round.flightsIn = arrivals[index]!;
      const setsOff = startMsOf(round.flightsIn[0]!) - dice.minutes(150, 300);
      const title = dice.pick([
        'Coach to the airport',
        `Taxi to ${findAirport(round.flightsIn[0]!.from!)!.name}`,
      ]);
      items.push(...round.flightsIn, ...(dice.chance(0.5) ? [ride(title, setsOff, homeZone)] : []));
    }
    const lands = endMsOf(round.flightsIn.at(-1)!);
    if (hasVans)
      round.van = ride(
        dice.pick(['Van to the hotel', 'Bus to the circuit']),
        lands + dice.minutes(30, 75),
        zone,
      );
    items.push(round.van ?? item('other', 'Pick up the hire car', lands + HOUR_MS, undefined, own(zone)));
    for (const day of [friday, friday + 1, friday + 2]) {
      items.push(
        item('callTime', 'Lobby call', `${day} 07:00`, undefined, own(zone)),
        ...(hasVans ? [item('transfer', 'Shuttle', `${day} 07:00`, `${day} 07:30`, own(zone))] : []),
        item('other', 'Garage', `${day} 08:00`, `${day} 18:00`, own(zone)),
        item('callTime', 'Briefing', `${day} 10:00`, undefined, own(zone)),
      );
    }

    const leaves =
      msAt(`${friday + 2} 22:30`, zone) + dice.pick([dice.minutes(0, 5 * 60), dice.minutes(6 * 60, 24 * 60)]);
    const airport = dice.pick(VENUES[weekend.id]!);
    if (hasVans) items.push(ride('Van to the airport', leaves - 3 * HOUR_MS, zone));
    round.beds.push([userId, dayOf(nightAt(lands, zone)), dayOf(nightAt(leaves, zone))]);
    const back = flights(airport, dice.pick(home), { leaves });
    const [next, nextOut] = [rounds[index + 1], arrivals[index + 1]?.[0]];
    if (next && nextOut && (dice.chance(0.4) || startMsOf(nextOut) - endMsOf(back.at(-1)!) < 8 * HOUR_MS)) {
      next.flightsIn = flights(airport, VENUES[next.weekend.id]![0], { leaves });
      dice.pick([round, next]).items.push(...next.flightsIn);
    } else {
      round.flightsHome = back;
      items.push(
        ...back,
        ...(dice.chance(0.5) ? [ride('Taxi home', endMsOf(back.at(-1)!) + HOUR_MS, homeZone)] : []),
      );
    }
  });
  return rounds;
}
