import { putOn } from '@crew-travel/contract/mending/itemEdits';
import type { Moment, PlanItem, Ticket } from '@crew-travel/contract/plan/plan';
import { ITEM_DEFAULTS } from '@crew-travel/contract/plan/planRecords';
import { printOf, sheetWins, type Prints } from '../../importer/merge';
import { askAbout, leaveOut, LEAVE_OUT } from './asking';
import { placeOf, type Joining } from './drop';
import { flightInWords, timesInWords } from './flightRows';
import { areAlternatives } from './moves';
import { plannedFlight, type Leg } from './settleLegs';

/** One person's place on one flight, as the drop gives it. */
export interface Boarding {
  leg: Leg;
  ticket: Ticket;
  itemId: string;
}

interface Disagreement {
  /** In the import's memory. */
  record: string;
  field: string;
  subject: string;
  app: string;
  booked: string;
  /** False where this booking may just as well be the older. */
  mayBeNewer: boolean;
}

/** A booking replaces what an earlier drop said. Against an edit, an old value or its own drop, the office is asked. */
function bookingWins(joining: Joining, leg: Leg, disagreement: Disagreement): boolean {
  const { memory, learnt, questions } = joining;
  const { record, field, subject, app, booked, mayBeNewer } = disagreement;
  const [known, said]: (Prints | null | undefined)[] = [memory.get(record), learnt.get(record)];
  const print = printOf(booked);
  learnt.set(record, { ...known, ...said, [field]: print, [`${field} ${print}`]: 'seen' });
  if (!app) return true;
  const isNews = mayBeNewer && !known?.[`${field} ${print}`] && (said?.[field] ?? print) === print;
  const base = isNews || known?.[field] === print ? known?.[field] : undefined;
  return sheetWins({ base, app, sheet: booked }, questions, () => ({
    key: `differs ${record} ${field} ${print}`,
    place: placeOf(leg.entry),
    noun: 'booking',
    subject,
    inApp: app,
    inSheet: booked,
  }));
}

function flightFor(joining: Joining, leg: Leg): PlanItem | null {
  const { flightNumber, from, to, departureDate, departureTerminal } = leg.segment;
  const isAboard = ({ assigneeIds }: PlanItem): boolean =>
    leg.tickets.some(({ userId }) => assigneeIds.includes(userId));
  const all = [...joining.items.values()];
  const old = plannedFlight(all.filter(isAboard), leg.segment) ?? plannedFlight(all, leg.segment);
  const terminal = old?.terminal || (departureTerminal ?? '').slice(0, 40);
  if (!old) {
    if (!leg.start) return null;
    const id = joining.newId('flight', flightNumber, departureDate, from, to);
    const flight = { flightIata: flightNumber, from, to, terminal, start: leg.start, end: leg.end };
    return { ...ITEM_DEFAULTS, ...flight, id, type: 'flight', title: `${from} to ${to}` };
  }

  const filled = { ...old, flightIata: old.flightIata ?? flightNumber, terminal };
  const start = leg.start ?? old.start;
  const end = [leg.end, old.end].find((moment): moment is Moment => !!moment && moment.at > start.at) ?? null;
  const booked = {
    ...filled,
    start,
    end,
    from: old.from ?? (leg.start && from),
    to: old.to ?? (leg.end && to),
  };
  if (start.at === old.start.at && (!old.end || end?.at === old.end.at)) return booked;
  if (leg.entry.pass) {
    joining.questions.notices.add(
      `A pass for ${leg.title} shows ${timesInWords(booked)}. The plan keeps ${timesInWords(old)}.`,
    );
    return filled;
  }
  return timesWin(joining, leg, booked, timesInWords(old), isAboard(old)) ? booked : filled;
}

const flightKey = ({ segment }: Leg): string =>
  `${segment.flightNumber} ${segment.departureDate} ${segment.from}`;

function timesWin(joining: Joining, leg: Leg, booked: PlanItem, app: string, mayBeNewer: boolean): boolean {
  const [record, subject] = [`flight ${flightKey(leg)}`, `The time of ${leg.title}`];
  return bookingWins(joining, leg, {
    record,
    field: 'times',
    subject,
    app,
    booked: timesInWords(booked),
    mayBeNewer,
  });
}

const ticketRecord = (leg: Leg, userId: string): string => `ticket ${flightKey(leg)} ${userId}`;

/** An old booking or pass, dropped again, must not put someone back on a flight that they have left. */
function mayJoin(joining: Joining, leg: Leg, flight: PlanItem, { userId, bookingRef }: Ticket): boolean {
  const name = joining.nameOf(userId);
  const part = { ...leg, key: `${flightKey(leg)} ${userId}` };
  const known = joining.memory.get(ticketRecord(leg, userId));
  const instead =
    leg.entry.pass &&
    [...joining.items.values()].find(
      (item) => item.assigneeIds.includes(userId) && areAlternatives(item, flight),
    );
  if (!known && !instead) return true;
  const answer = askAbout(joining, part, 'not aboard', {
    message: instead
      ? `This pass is for ${flightInWords(flight)}, but ${name} is on ${flightInWords(instead)}.`
      : `${name} was taken off ${flightInWords(flight)}, which this booking has.`,
    choices: [LEAVE_OUT, ['add', `Put them on ${leg.title}`]],
    safely: known && (known.bookingRef ?? '') === printOf(bookingRef) ? 'skip' : undefined,
  });
  if (answer === 'skip') leaveOut(joining, leg, `${name} is not on it`);
  return answer === 'add';
}

export function setTicket({ items }: Joining, itemId: string, userId: string, given: Partial<Ticket>): void {
  const item = items.get(itemId);
  if (!item) return;
  const ticket = { ...ticketOn(item, userId), ...given };
  items.set(itemId, { ...item, tickets: [...item.tickets.filter((own) => own.userId !== userId), ticket] });
}

function ticketOn({ tickets }: PlanItem, userId: string): Ticket {
  return tickets.find((own) => own.userId === userId) ?? { userId, seat: '', bookingRef: '' };
}

function joinTicket(joining: Joining, leg: Leg, flight: PlanItem, ticket: Ticket): void {
  const { userId } = ticket;
  const [record, old] = [ticketRecord(leg, userId), ticketOn(flight, userId)];
  joining.learnt.set(record, { ...joining.memory.get(record), ...joining.learnt.get(record) });
  const fields = [
    ['seat', 'seat'],
    ['bookingRef', 'reference'],
  ] as const;
  for (const [field, word] of fields) {
    // A pass sets its seat once it is known to be the newest, and its reference may be a partner airline's.
    if (!ticket[field] || (leg.entry.pass && (field === 'seat' || old[field]))) continue;
    const subject = `${joining.nameOf(userId)}’s ${word} on ${leg.title}`;
    const values = { app: old[field], booked: ticket[field], mayBeNewer: true };
    if (bookingWins(joining, leg, { record, field, subject, ...values }))
      setTicket(joining, flight.id, userId, { [field]: ticket[field] });
  }
}

/** Puts a confirmed leg's people on its flight, which it makes if the plan has none. */
export function joinFlight(joining: Joining, leg: Leg): Boarding[] {
  const flight = flightFor(joining, leg);
  if (!flight) return [];
  const tickets = leg.tickets.filter(
    (ticket) => flight.assigneeIds.includes(ticket.userId) || mayJoin(joining, leg, flight, ticket),
  );
  if (tickets.length === 0) return [];
  if (!joining.items.has(flight.id)) timesWin(joining, leg, flight, '', true);
  joining.items.set(flight.id, flight);
  putOn(
    joining.items,
    flight,
    tickets.map(({ userId }) => userId),
  );
  for (const ticket of tickets) joinTicket(joining, leg, flight, ticket);
  return tickets.map((ticket) => ({ leg, ticket, itemId: flight.id }));
}
