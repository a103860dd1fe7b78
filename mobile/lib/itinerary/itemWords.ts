import type { ItemType } from '@crew-travel/contract/plan/plan';
import { clockAt } from '@crew-travel/contract/time/time';
import type { Entry } from '@crew-travel/contract/trip/trip';
import { clockText, hourText } from '../time/formats';

export const EDGE_NAMES: Record<ItemType, { start: string; end: string }> = {
  flight: { start: 'Departs', end: 'Lands' },
  transfer: { start: 'Leaves', end: 'Arrives' },
  hotel: { start: 'From', end: 'Until' },
  callTime: { start: 'Be there', end: 'Until' },
  other: { start: 'Starts', end: 'Ends' },
};

/** Explains a hotel's time where it is the person's own arrival or departure and not the hotel's hour. */
export function hotelHourText({ stay, startAt, startZone, dueAt }: Entry): string {
  if (!stay) return dueAt === startAt ? '' : `After you arrive. Opens ${clockText(startAt, startZone)}.`;
  if (clockAt(dueAt, startZone) === stay.clock) return '';
  return stay.edge === 'checkIn'
    ? `After you arrive. Check-in opens ${hourText(stay.clock)}.`
    : `Before you leave. The hotel’s limit is ${hourText(stay.clock)}.`;
}
