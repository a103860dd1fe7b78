import { randomUUID } from 'node:crypto';
import type { Plan, PlanItem } from '@crew-travel/contract/plan/plan';
import { HOTEL_DEFAULTS, ROOM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { addDays } from '@crew-travel/contract/time/time';
import { editPlan, newWeekend } from '../../server/testing/testTeam';
import { carsOf } from './roundCars';
import { itemsOf, type Week } from './roundItems';
import type { Round } from './rounds';
import type { Team } from './team';

export interface PlannedRound extends Week {
  id: string;
  items: PlanItem[];
}

/** Twins within each group, and singles for the drivers. Numbers are known only from arrival. */
function roomingOf({ round, groups, day }: Week): Pick<Plan, 'hotels' | 'rooms'> {
  const comforts = { breakfast: 'From 05:30, ground floor', wifi: 'Network "Guest", no password' };
  const hotel = { ...HOTEL_DEFAULTS, ...round.hotel, ...comforts, id: randomUUID() };
  const parties = Object.values(groups).flatMap((ids) =>
    ids === groups.Drivers
      ? ids.map((id) => [id])
      : ids.flatMap((_, index) => (index % 2 ? [] : [ids.slice(index, index + 2)])),
  );
  const rooms = parties.map((guests, position) => {
    const isSingle = guests.length === 1;
    const [first, last] = isSingle && round.out?.drivers ? [2, 6] : [round.out ? 1 : 0, 7];
    const nights = { checkIn: day(first), checkOut: day(last) };
    return {
      ...{ ...ROOM_DEFAULTS, ...nights, id: randomUUID(), hotelId: hotel.id, position },
      beds: guests.length,
      roomType: isSingle ? 'Single' : 'Twin',
      confirmation: `HX${48210 + position}`,
      roomNumber: round.week > 0 ? null : `0${712 + position}`,
      occupants: guests.sort().map((userId) => ({ userId, ...nights })),
    };
  });
  return { hotels: [hotel], rooms };
}

/** An event from Thursday to Sunday, published as one change set. */
export async function planRound(
  { office, idsByGroup }: Team,
  round: Round,
  today: string,
): Promise<PlannedRound> {
  const { name, venue, timezone } = round;
  const sinceMonday = (new Date(today).getUTCDay() + 6) % 7;
  const day = (days: number): string => addDays(today, 7 * round.week - sinceMonday + days);
  const dates = { startDate: day(3), endDate: day(6) };
  const { id } = await newWeekend(office, { name, venue, timezone, ...dates, dutyPhone: '+44 7700 900100' });
  const week = { round, groups: idsByGroup, day };
  const items = itemsOf(week).sort((a, b) => Date.parse(a.start.at) - Date.parse(b.start.at));
  await editPlan(office, id, (plan) => ({ ...plan, items, vehicles: carsOf(week), ...roomingOf(week) }));
  return { ...week, id, items };
}
