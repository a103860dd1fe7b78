import type { HotelFields, ItemFields, Plan, PlanItem, RoomFields } from './plan';

export const ITEM_DEFAULTS: Omit<ItemFields, 'type' | 'title' | 'start'> = {
  end: null,
  location: '',
  note: '',
  flightIata: null,
  from: null,
  to: null,
  terminal: '',
  vehicle: '',
  driverName: '',
  driverPhone: '',
  assigneeIds: [],
  tickets: [],
};

export const HOTEL_DEFAULTS: Omit<HotelFields, 'name'> = {
  address: '',
  localAddress: '',
  phone: '',
  zone: null,
  checkInFrom: '15:00',
  checkOutBy: '11:00',
  breakfast: '',
  parking: '',
  wifi: '',
};

export const ROOM_DEFAULTS: Omit<RoomFields, 'hotelId' | 'checkIn' | 'checkOut'> = {
  roomNumber: null,
  numberFromGuest: false,
  roomType: '',
  beds: 1,
  confirmation: '',
  position: 0,
  occupants: [],
};

/** The travel party: those whom the office added, and everyone with an item or a bed. */
export function partyOf(plan: Plan): Set<string> {
  const party = new Set(plan.members.map((member) => member.id));
  for (const item of plan.items) for (const userId of item.assigneeIds) party.add(userId);
  for (const room of plan.rooms) for (const { userId } of room.occupants) party.add(userId);
  return party;
}

/** The fields in which a record names people. */
export type PeopleFields = Partial<
  Pick<ItemFields, 'assigneeIds' | 'tickets'> & Pick<RoomFields, 'occupants'>
>;

export function peopleNamedIn(fields: PeopleFields | null | undefined): string[] {
  return [...(fields?.assigneeIds ?? []), ...(fields?.occupants ?? []).map(({ userId }) => userId)];
}

/** A copy of an item or a room, or of some of its fields, that names only the people who are kept. */
export function keepingPeople<Fields extends PeopleFields>(
  fields: Fields,
  keep: (userId: string) => boolean,
): Fields {
  const { assigneeIds, tickets, occupants } = fields;
  return {
    ...fields,
    ...(assigneeIds && { assigneeIds: assigneeIds.filter(keep) }),
    ...(tickets && { tickets: tickets.filter(({ userId }) => keep(userId)) }),
    ...(occupants && { occupants: occupants.filter(({ userId }) => keep(userId)) }),
  };
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** Puts a whole record's lists of people in one order, so that equal plans compare equal. */
export function withPeopleInOrder<Fields extends PeopleFields>(fields: Fields): Fields {
  const { assigneeIds, tickets, occupants } = fields;
  const assigned = new Set(assigneeIds);
  const held = tickets?.filter(
    ({ userId, seat, bookingRef }) => assigned.has(userId) && (seat || bookingRef),
  );
  const ticketOf = new Map(held?.map((ticket) => [ticket.userId, ticket]));
  return {
    ...fields,
    ...(assigneeIds && { assigneeIds: [...assigned].sort() }),
    ...(tickets && { tickets: [...ticketOf.values()].sort((a, b) => compareText(a.userId, b.userId)) }),
    ...(occupants && {
      occupants: [...occupants].sort((a, b) => compareText(a.userId + a.checkIn, b.userId + b.checkIn)),
    }),
  };
}

export function byStart(a: PlanItem, b: PlanItem): number {
  return compareText(a.start.at, b.start.at) || compareText(a.title, b.title) || compareText(a.id, b.id);
}
