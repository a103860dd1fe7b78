import { groupedBy, type Finding, type NameOf } from '../checks/finding';
import { dotted } from '../text/dotted';
import { planFindings } from '../checks/planFindings';
import type { PlanWithStatus } from '../journey/planJourneys';
import { itemsById } from '../plan/links';
import type { Plan, PlanItem, PlanVehicle } from '../plan/plan';
import { byStart } from '../plan/planRecords';
import { nightsIn, nightsInWords } from '../plan/roomNights';
import { aboard, HANDOVERS, VEHICLE_FIELDS } from '../plan/vehicleFields';
import { listInWords } from '../text/counts';
import { instantInWords } from '../time/time';

export type Topic = 'flights' | 'transfers' | 'duties' | 'nights';

/** One thing that a proposal does, for the office to read before it agrees. */
export interface ProposalLine {
  topic: Topic;
  verb: 'Deleted' | 'Taken off' | 'Freed' | 'Unlinked' | 'New' | 'Put on' | 'Moved' | 'To book';
  title: string;
  detail: string;
  userIds: string[];
}

export const isRemoval = ({ verb }: ProposalLine): boolean =>
  ['Deleted', 'Taken off', 'Freed', 'Unlinked'].includes(verb);

const onlyIn = <Value>(some: Value[], others: Value[]): Value[] =>
  some.filter((value) => !others.includes(value));
const startOf = ({ start }: PlanItem): string => instantInWords(start.at, start.zone);

function linesOfItem(was: PlanItem | undefined, now: PlanItem | undefined, item: PlanItem): ProposalLine[] {
  const topic = item.type === 'flight' ? 'flights' : item.type === 'transfer' ? 'transfers' : 'duties';
  const title = [item.flightIata, item.title].filter(Boolean).join(' ');
  const line = (
    verb: ProposalLine['verb'],
    userIds: string[],
    ...details: (string | false)[]
  ): ProposalLine => ({
    topic,
    verb,
    title,
    userIds,
    detail: dotted(...details),
  });
  if (!was) return [line('New', item.assigneeIds, startOf(item), item.location, item.vehicle)];
  const off = onlyIn(was.assigneeIds, now?.assigneeIds ?? []);
  const references = [
    ...new Set(was.tickets.filter(({ userId }) => off.includes(userId)).map(({ bookingRef }) => bookingRef)),
  ].filter(Boolean);
  const booked = references.length > 0 && `booked as ${listInWords(references)}`;
  if (!now) return [line('Deleted', off, startOf(was), booked, was.vehicle)];

  const on = onlyIn(now.assigneeIds, was.assigneeIds);
  const place =
    now.location !== was.location && `at ${now.location}${was.location && `, was ${was.location}`}`;
  // The plan does not know how many a van holds, so the office is shown how full it gets.
  const load =
    now.type === 'transfer' &&
    `${now.assigneeIds.length} in ${now.vehicle || 'all'}, was ${was.assigneeIds.length}`;
  const hasMoved = now.start.at !== was.start.at || place !== false;
  return [
    off.length > 0 &&
      line('Taken off', off, startOf(was), booked, now.assigneeIds.length === 0 && 'nobody is left on it'),
    hasMoved && line('Moved', now.assigneeIds, `${startOf(now)}, was ${startOf(was)}`, place),
    on.length > 0 && line('Put on', on, startOf(now), load),
    was.follows !== null && !now.follows && !hasMoved && line('Unlinked', [], `Stays at ${startOf(now)}`),
  ].filter((some) => some !== false);
}

function linesOfVehicle(was: PlanVehicle, now: PlanVehicle): ProposalLine[] {
  const line = (verb: ProposalLine['verb'], userIds: string[], detail: string): ProposalLine[] =>
    userIds.length > 0 ? [{ topic: 'transfers', verb, title: now.name, detail, userIds }] : [];
  const load = `${aboard(now).length} of ${now.seats} seats taken`;
  const moves = HANDOVERS.flatMap((name) => {
    const [old, next] = [was[name], now[name]].map(
      (handover) =>
        handover &&
        [instantInWords(handover.at, handover.zone), handover.location].filter(Boolean).join(' at '),
    );
    return old === next
      ? []
      : line('Moved', now.driverIds, `${VEHICLE_FIELDS[name].label} ${next}, was ${old}`);
  });
  return [
    ...line('Taken off', onlyIn(aboard(was), aboard(now)), load),
    ...moves,
    ...line('Put on', onlyIn(aboard(now), aboard(was)), load),
  ];
}

function linesOfNights(before: Plan, after: Plan): ProposalLine[] {
  const nightsOf = ({ rooms }: Plan) =>
    rooms.flatMap(({ id, hotelId, occupants }) =>
      occupants.flatMap((own) =>
        nightsIn(own).map((night) => ({
          key: `${id} ${own.userId} ${night}`,
          id,
          hotelId,
          night,
          userId: own.userId,
        })),
      ),
    );
  const roomIds = new Set(before.rooms.map(({ id }) => id));
  const guestIds = new Set(nightsOf(before).map(({ userId }) => userId));
  const bedOf = ({ id, userId }: { id: string; userId: string }): string =>
    roomIds.has(id) ? 'Their own bed' : `A new room${guestIds.has(userId) ? ', as theirs is taken,' : ''}`;
  const lines = (verb: 'Freed' | 'To book', plan: Plan, other: Plan): ProposalLine[] => {
    const common = new Set(nightsOf(other).map(({ key }) => key));
    const changed = nightsOf(plan).filter(({ key }) => !common.has(key));
    const stays = groupedBy(changed, ({ id, userId }) => `${id} ${userId}`).map((own) => ({
      ...own[0],
      detail: `${bedOf(own[0])} for ${nightsInWords(own.map(({ night }) => night))}`,
    }));
    return groupedBy(stays, ({ hotelId, detail }) => hotelId + detail).map((alike) => ({
      topic: 'nights',
      verb,
      title: plan.hotels.find(({ id }) => id === alike[0].hotelId)?.name ?? 'Hotel',
      detail: alike[0].detail,
      userIds: alike.map(({ userId }) => userId),
    }));
  };
  return [...lines('Freed', before, after), ...lines('To book', after, before)];
}

/** All that differs between a plan and what is proposed for it, with what is removed first. */
export function proposalLines(before: Plan, after: Plan): ProposalLine[] {
  const [old, next] = [itemsById(before.items), itemsById(after.items)];
  const items = [...new Map([...old, ...next]).values()]
    .filter(({ id }) => old.get(id) !== next.get(id))
    .sort(byStart);
  const lines = [
    ...items.flatMap((item) => linesOfItem(old.get(item.id), next.get(item.id), item)),
    ...after.vehicles.flatMap((now) =>
      linesOfVehicle(before.vehicles.find(({ id }) => id === now.id) ?? now, now),
    ),
    ...linesOfNights(before, after),
  ];
  return [...lines.filter(isRemoval), ...lines.filter((line) => !isRemoval(line))];
}

/** What the check would still say of these people, as far as it can tell without the server's list of airports. */
export function findingsLeft(
  proposed: PlanWithStatus,
  neighbours: PlanWithStatus[],
  userIds: string[],
  nameOf: NameOf,
): Finding[] {
  return planFindings(proposed, neighbours, { nameOf, findAirport: () => undefined }).filter((finding) =>
    finding.userIds.some((userId) => userIds.includes(userId)),
  );
}
