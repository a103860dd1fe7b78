import { journeyOf } from '@crew-travel/contract/journey/journey';
import { overAt } from '@crew-travel/contract/journey/steps';
import { troubleInWords } from '@crew-travel/contract/journey/troubleWords';
import { dateAt } from '@crew-travel/contract/time/time';
import { inItineraryOrder } from '@crew-travel/contract/trip/personalPlan';
import type { Trip } from '@crew-travel/contract/trip/trip';
import type { NamedPerson } from '@/store/slices/actingSlice';
import { planLines, type PlanLine } from './planLines';

export interface SharedLine {
  key: string;
  line: PlanLine;
  drivers: NamedPerson[];
}

export interface SharedDay {
  date: string;
  rows: SharedLine[];
}

/** What is still to come for several people, by day. An item that is the same for two of them stands once. */
export function driversTimeline(drivers: NamedPerson[], trips: Trip[], nowMs: number): SharedDay[] {
  const rows = new Map<string, SharedLine>();
  for (const driver of drivers) {
    const own = trips.filter(({ personId }) => personId === driver.id);
    const journey = journeyOf(own);
    for (const line of own.flatMap((trip) => planLines(trip, trip.revision, journey))) {
      if (overAt(line.step) <= nowMs) continue;
      const key = [
        line.weekendId,
        line.id,
        line.dueAt,
        line.stay?.roomNumber,
        troubleInWords(line.step),
      ].join();
      const others = rows.get(key)?.drivers ?? [];
      // A seat is one person's.
      rows.set(key, {
        key,
        line: others.length > 0 ? { ...line, seat: '' } : line,
        drivers: [...others, driver],
      });
    }
  }
  const days: SharedDay[] = [];
  for (const row of [...rows.values()].sort((a, b) => inItineraryOrder(a.line, b.line))) {
    const date = dateAt(row.line.dueAt, row.line.startZone);
    if (days.at(-1)?.date !== date) days.push({ date, rows: [] });
    days.at(-1)!.rows.push(row);
  }
  return days;
}
