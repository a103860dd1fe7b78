import { FieldError } from '@crew-travel/contract/common/fieldError';
import type { ImportField } from '@crew-travel/contract/imports/sheets';
import { FLIGHT_NUMBER_HINT, normaliseFlightNumber } from '@crew-travel/contract/plan/flightNumber';
import { momentAt, readMoment } from '@crew-travel/contract/plan/moments';
import type { Moment, PlanItem, Ticket } from '@crew-travel/contract/plan/plan';
import { instantsShowing, isRealDate, offsetLabel } from '@crew-travel/contract/time/time';
import { readTypedTime } from '@crew-travel/contract/time/typedClock';
import { findAirport } from '../../../flightData/airports';
import type { FlightFields, Segment, Status } from '../reading/reading';
import { landingOf } from '../reading/segments';
import { askAbout, askToComplete, belongsHere, leaveOut, ownersOf, settledStatus, type Part } from './asking';
import type { Entry, Joining } from './drop';

/** A segment with nothing left to ask. It has no times where it is not confirmed, or leaves them to the plan. */
export interface Leg extends Part {
  segment: Segment;
  status: Status;
  start: Moment | null;
  end: Moment | null;
  tickets: Ticket[];
}

const FORM: (Omit<ImportField, 'value'> & { name: keyof FlightFields })[] = [
  { name: 'from', label: 'From', kind: 'code' },
  { name: 'to', label: 'To', kind: 'code' },
  { name: 'departureDate', label: 'Leaves on', kind: 'date' },
  { name: 'departureTime', label: 'Leaves at', kind: 'time' },
  { name: 'arrivalDate', label: 'Lands on', kind: 'date' },
  { name: 'arrivalTime', label: 'Lands at', kind: 'time' },
  { name: 'flightNumber', label: 'Flight number', kind: 'code' },
];

/** The plan's item for this flight. One that lacks a number or airports is known by the rest. */
export function plannedFlight(items: Iterable<PlanItem>, segment: Segment): PlanItem | undefined {
  const { flightNumber, codeshare, from, to, departureDate, departureTime } = segment;
  const agrees = (a: string | null, b: string | null): boolean => !a || !b || a === b;
  for (const item of items) {
    if (item.type !== 'flight' || item.start.wall.slice(0, 10) !== departureDate) continue;
    const isIt = item.flightIata
      ? [flightNumber, codeshare].includes(item.flightIata) && agrees(item.from, from) && agrees(item.to, to)
      : !!from && item.from === from && item.to === to && item.start.wall.slice(11) === departureTime;
    if (isIt) return item;
  }
  return undefined;
}

function typedFlight(values: URLSearchParams): FlightFields | string {
  const typed = (name: keyof FlightFields): string => values.get(name)?.trim() ?? '';
  const flight = {
    flightNumber: normaliseFlightNumber(typed('flightNumber')),
    from: typed('from').toUpperCase(),
    to: typed('to').toUpperCase(),
    departureDate: typed('departureDate'),
    departureTime: readTypedTime(typed('departureTime')),
    arrivalDate: typed('arrivalDate') || null,
    arrivalTime: typed('arrivalTime') ? readTypedTime(typed('arrivalTime')) : null,
  };
  if (!flight.flightNumber) return FLIGHT_NUMBER_HINT;
  if (!findAirport(flight.from) || !findAirport(flight.to) || flight.from === flight.to)
    return 'Enter the codes of two airports, such as LHR.';
  if (![flight.departureDate, flight.arrivalDate ?? flight.departureDate].every(isRealDate))
    return 'Enter a real date.';
  if (!flight.departureTime || (typed('arrivalTime') && !flight.arrivalTime))
    return 'Enter a time such as 06:20.';
  const landing = landingOf(flight);
  if (landing && landing.flyingMs <= 0) return 'It would land before it leaves.';
  const whole = { ...flight, arrivalDate: landing?.date ?? null };
  return impossibleTime(whole) ?? whole;
}

function endsOf(flight: FlightFields): { wall: string | null; zone: string }[] {
  return [
    [flight.from, flight.departureDate, flight.departureTime],
    [flight.to, flight.arrivalDate, flight.arrivalTime],
  ].map(([code, date, time]) => {
    const zone = findAirport(code ?? '')?.zone ?? '';
    return { wall: zone && date && time ? `${date}T${time}` : null, zone };
  });
}

function impossibleTime(flight: FlightFields): string | null {
  try {
    for (const { wall, zone } of endsOf(flight))
      if (wall && instantsShowing(wall, zone).length < 2)
        readMoment(wall, { zone, zoneSource: 'airport' }, 'time');
    return null;
  } catch (error) {
    if (error instanceof FieldError) return error.message;
    throw error;
  }
}

/** Undefined while it is asked which of two equal clock times is meant. */
function momentsOf(joining: Joining, part: Part, flight: FlightFields): (Moment | null | undefined)[] {
  return endsOf(flight).map(({ wall, zone }) => {
    if (!wall) return null;
    const instants = instantsShowing(wall, zone);
    const at =
      instants.length < 2
        ? instants[0]
        : askAbout(joining, part, `twice ${wall} ${zone}`, {
            message: `${part.title}: ${wall.slice(11)} happens twice that night, as the clocks go back. Which is it?`,
            choices: instants.map((one, index) => [
              one,
              `The ${index ? 'second' : 'first'} (${offsetLabel(one, zone)})`,
            ]),
          });
    return at ? momentAt(at, { zone, zoneSource: 'airport' }) : undefined;
  });
}

function completed(joining: Joining, part: Part, read: Segment): Segment | null {
  const isPlanned = !!plannedFlight(joining.items.values(), read);
  const doubts = read.doubts
    .filter(
      ({ field, kind }) => FORM.some(({ name }) => name === field) && (kind === 'unclear' || !isPlanned),
    )
    .map(({ message }) => message);
  const fault = doubts.length === 0 && impossibleTime(read);
  if (fault === null) return read;
  const fields = FORM.map((field) => ({ ...field, value: read[field.name] ?? '' }));
  // Thirty passes for one flight lack the same times, and ask for them once.
  const isNamed = read.flightNumber && read.departureDate;
  const key = isNamed ? fields.map(({ value }) => value).join() : part.key;
  const flight = askToComplete(joining, { ...part, key }, fault ? [fault] : doubts, fields, typedFlight);
  const misfit = flight && landingOf(flight)?.misfit;
  if (misfit && !doubts.includes(misfit))
    askAbout(joining, { ...part, key }, `misfit ${misfit}`, {
      message: misfit,
      choices: [['yes', 'The times are right']],
    });
  return flight && { ...read, ...flight };
}

/** Null for a segment that is left out, or that waits for an answer. */
export function settleLeg(joining: Joining, entry: Entry, read: Segment, reference?: string): Leg | null {
  const part = {
    entry,
    key: `${entry.number} flight ${entry.segments.indexOf(read)}`,
    title: read.flightNumber ?? 'A flight',
    date: read.departureDate,
    source: read.source,
  };
  const isOurs = (flight: Segment): boolean =>
    !flight.departureDate ||
    !!plannedFlight(joining.plan.items, flight) ||
    belongsHere(joining, part, [flight.departureDate]);
  const isDated = !read.doubts.some(({ field }) => field === 'departureDate');
  if (isDated && !isOurs(read)) return null;

  const status = settledStatus(joining, part, read.status, read.doubts);
  const owners = read.passengers.map(({ name }) => ownersOf(joining, entry, name));
  if (owners.every((ids) => ids?.length === 0)) return leaveOut(joining, part, 'Nobody in the team');
  const segment = status === 'confirmed' ? completed(joining, part, read) : read;
  if (!status || !segment || (!isDated && !isOurs(segment))) return null;
  const [start, end] = status === 'confirmed' ? momentsOf(joining, part, segment) : [null, null];
  if (start === undefined || end === undefined) return null;

  const tickets = read.passengers.flatMap((passenger, index) =>
    (owners[index] ?? []).map((userId) => ({
      userId,
      seat: passenger.seat ?? '',
      bookingRef: (reference ?? passenger.reference ?? '').slice(0, 40),
    })),
  );
  const title = segment.flightNumber ?? part.title;
  return { ...part, title, date: segment.departureDate, segment, status, start, end, tickets };
}
