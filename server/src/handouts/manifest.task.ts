import { aboard, HANDOVERS, VEHICLE_FIELDS } from '@crew-travel/contract/plan/vehicleFields';
import { counted } from '@crew-travel/contract/text/counts';
import { dateInWords, instantInWords } from '@crew-travel/contract/time/time';
import { entryOf } from '@crew-travel/contract/trip/personalPlan';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { OutgoingSheet } from '../imports/files/writeSheet';
import { notFound } from '../platform/refusal';
import { stampInWords, type Edition } from './edition';
import { said } from './lines';
import type { Traveller } from './schedule';
import { sharedLiner, type Plans } from './sharedLines';

export interface Manifest {
  title: string;
  facts: string[];
  headings: string[];
  /** One for each passenger. */
  rows: string[][];
}

/** `party` is in order of name. */
export default function manifestOf(plans: Plans, party: Traveller[], id: string): Manifest {
  const [{ plan }] = plans;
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
  // A manifest goes to the airline or the coach's driver, and the note is for the passengers.
  const { title, date, clock, clockNotes, flag, facts } = sharedLiner(plans)({
    ...entryOf(item),
    note: '',
  }).line;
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
