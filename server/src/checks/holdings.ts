import type { Holding } from '@crew-travel/contract/people/people';
import { MAX_SPAN_DAYS } from '@crew-travel/contract/plan/planRules';
import { addDays, dateInWords, instantInWords } from '@crew-travel/contract/time/time';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { Viewer } from '../access/viewer';
import { readingFor } from '../plan/planReading';
import type { Services } from '../platform/services';

/** The items, tickets, beds and cars that someone still has ahead of them, weekend by weekend. A stay can outlast its weekend. */
export async function listHoldings(services: Services, viewer: Viewer, userId: string): Promise<Holding[]> {
  const now = services.clock.instant();
  const today = now.slice(0, 10);
  const weekends = await services.db
    .selectFrom('travellers')
    .innerJoin('weekends', 'id', 'weekendId')
    .select(['weekendId', 'name', 'endDate'])
    .where('userId', '=', userId)
    .where('inParty', '=', 1)
    .where('endDate', '>=', addDays(today, -MAX_SPAN_DAYS))
    .orderBy('startDate')
    .execute();
  const holdings: Holding[] = [];
  for (const { weekendId, name, endDate } of weekends) {
    const { entries, stays, vehicles } = (await readingFor(services, viewer, weekendId)).partOf(userId);
    const lines = [
      ...entries
        .filter((entry) => !entry.stay && (entry.endAt ?? entry.startAt) >= now)
        .map(({ title, startAt, startZone, flightIata, bookingRef }) =>
          dotted(title, instantInWords(startAt, startZone), flightIata, bookingRef),
        ),
      ...stays
        .filter(({ checkOut }) => checkOut >= today)
        .map(
          ({ hotelName, checkIn, checkOut }) =>
            `A bed at ${hotelName} · ${dateInWords(checkIn)} to ${dateInWords(checkOut)}`,
        ),
      ...(endDate >= today ? vehicles : []).map(
        (vehicle) => `${vehicle.driverIds.includes(userId) ? 'Drives' : 'A seat in'} ${vehicle.name}`,
      ),
    ];
    if (lines.length === 0 && endDate >= today) lines.push('A place in the travel party');
    if (lines.length > 0) holdings.push({ weekendId, weekendName: name, lines });
  }
  return holdings;
}
