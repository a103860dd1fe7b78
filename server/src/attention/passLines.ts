import type { AttentionLine } from '@crew-travel/contract/checks/attention';
import { distinct, listInWords } from '@crew-travel/contract/checks/finding';
import { passCounts } from '@crew-travel/contract/paperwork/passes';
import { byStart } from '@crew-travel/contract/plan/planRecords';
import { plural } from '@crew-travel/contract/text/counts';
import { addDays, dateAt, DAY_MS, instantInWords } from '@crew-travel/contract/time/time';
import { listDocuments } from '../documents/documentStore';
import { readingFor } from '../plan/planReading';
import type { LineSource } from './season';

/** One line for a weekend's flights of today and tomorrow. */
export const missingPasses: LineSource = async (services, { viewer, now, nameOf, weekends }) => {
  const lines: AttentionLine[] = [];
  for (const { weekend } of weekends.filter(({ firstAt }) => firstAt <= services.clock.instant(2 * DAY_MS))) {
    const { plan, statusByItem } = await readingFor(services, viewer, weekend.id);
    const flights = plan.items.filter(
      ({ id, type, start: { at, zone } }) =>
        type === 'flight' &&
        at >= now &&
        dateAt(at, zone) <= addDays(dateAt(now, zone), 1) &&
        statusByItem.get(id)?.status !== 'cancelled',
    );
    if (flights.length === 0) continue;

    const documents = await listDocuments(services.db, viewer, weekend.id, undefined);
    const counts = passCounts(flights, documents);
    // A pass that is tied to no flight may well be for this one.
    const untied = new Set(
      documents.flatMap(({ mayBeFor = [], userId }) => mayBeFor.map((itemId) => `${itemId} ${userId}`)),
    );
    const lacks = flights
      .sort(byStart)
      .flatMap((flight) =>
        (counts.get(flight.id)?.missingIds ?? flight.assigneeIds).flatMap((userId) =>
          untied.has(`${flight.id} ${userId}`) ? [] : { flight, userId },
        ),
      );
    if (!lacks[0]) continue;

    const { at, zone } = lacks[0].flight.start;
    const names = distinct(lacks.map(({ userId }) => userId))
      .map(nameOf)
      .sort();
    const numbers = distinct(lacks.map(({ flight }) => flight.flightIata ?? flight.title));
    lines.push({
      kind: 'missingPasses',
      weekendId: weekend.id,
      message: `${listInWords(names)} ${plural(names.length, 'has', 'have')} no boarding pass for ${listInWords(numbers)}${plural(numbers.length, ' on', ', from')} ${instantInWords(at, zone)}.`,
      urgency: 'soon',
      at,
      action: 'Add passes',
      path: `/office/weekends/${weekend.id}/bookings`,
    });
  }
  return lines;
};
