import { stepOf } from '@crew-travel/contract/journey/steps';
import { aboard, HANDOVERS, VEHICLE_FIELDS } from '@crew-travel/contract/plan/vehicleFields';
import { counted } from '@crew-travel/contract/text/counts';
import { dateInWords, instantInWords } from '@crew-travel/contract/time/time';
import { entryOf } from '@crew-travel/contract/trip/personalPlan';
import type { OutgoingSheet } from '../imports/files/writeSheet';
import type { PlanReading } from '../plan/planReading';
import { notFound } from '../platform/refusal';
import { stampInWords, type Edition } from './edition';
import { dotted, lineOf, said } from './lines';
import type { Traveller } from './schedule';

export interface Manifest {
  title: string;
  facts: string[];
  headings: string[];
  /** One for each passenger. */
  rows: string[][];
}

/** `party` is in order of name. */
export function manifestOf(
  { plan, statusByItem }: Pick<PlanReading, 'plan' | 'statusByItem'>,
  party: Traveller[],
  id: string,
): Manifest {
  const listOf = (
    userIds: string[],
    columns: Record<string, (userId: string) => string | undefined>,
  ): Pick<Manifest, 'headings' | 'rows'> => {
    const isAboard = new Set(userIds);
    return {
      headings: ['Name', 'Groups', ...Object.keys(columns)],
      rows: party
        .filter((person) => isAboard.has(person.id))
        .map((person) => [
          person.displayName,
          person.groups.join(', '),
          ...Object.values(columns).map((cell) => cell(person.id) ?? ''),
        ]),
    };
  };

  const car = plan.vehicles.find((candidate) => candidate.id === id);
  if (car) {
    const handovers = HANDOVERS.map((edge) => {
      const handover = car[edge];
      return (
        handover &&
        dotted(
          `${VEHICLE_FIELDS[edge].label} ${instantInWords(handover.at, handover.zone)}`,
          handover.location,
        )
      );
    });
    return {
      title: car.name,
      facts: said(dotted(car.plate, counted(car.seats, 'seat')), ...handovers),
      ...listOf(aboard(car), { Place: (userId) => (car.driverIds.includes(userId) ? 'Driver' : 'Rider') }),
    };
  }

  const item = plan.items.find((candidate) => candidate.id === id);
  if (!item) throw notFound('flight, coach or car');
  const step = stepOf({ flightStatus: statusByItem.get(id) ?? null, ...entryOf(item) }, plan.weekend);
  const { title, date, clock, clockNotes, flag, facts } = lineOf(step, { isShared: true });
  const tickets = new Map(item.tickets.map((ticket) => [ticket.userId, ticket]));
  return {
    title,
    facts: said(dotted(`${dateInWords(date)} ${clock}`, ...clockNotes, flag), ...facts),
    ...listOf(
      item.assigneeIds,
      item.type === 'flight'
        ? {
            Seat: (userId) => tickets.get(userId)?.seat,
            Reference: (userId) => tickets.get(userId)?.bookingRef,
          }
        : {},
    ),
  };
}

/** Every row says what it is of, so that it still does once sorted, or pasted beside another manifest's. */
export function manifestAsSheet(edition: Edition, { title, facts, headings, rows }: Manifest): OutgoingSheet {
  return {
    name: `Manifest ${title}`,
    tab: 'Manifest',
    rows: [
      [...headings, 'On', 'Plan'],
      ...rows.map((row) => [...row, dotted(title, ...facts.slice(0, 2)), stampInWords(edition)]),
    ],
  };
}
