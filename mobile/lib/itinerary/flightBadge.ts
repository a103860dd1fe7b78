import type { FlightState } from '@crew-travel/contract/flights/flightStatus';
import { dateAt } from '@crew-travel/contract/time/time';
import type { ItineraryItem } from '@crew-travel/contract/trip/trip';
import { clockText, dayClockText, recentText } from '../time/formats';

const LOOKS = {
  scheduled: { word: 'Scheduled', tone: 'neutral' },
  onTime: { word: 'On time', tone: 'green' },
  delayed: { word: 'Delayed', tone: 'amber' },
  cancelled: { word: 'Flight cancelled', tone: 'red' },
} as const satisfies Record<FlightState, object>;

export interface FlightBadge {
  label: string;
  tone: (typeof LOOKS)[FlightState]['tone'];
  gate: string | null;
  /** "as of 14:05 (UTC+1)". A status is always shown with its age. */
  asOf: string | null;
}

/** An estimate on the same clock as the scheduled time beside it, with its weekday when that differs. */
function estimateText(estimate: string, scheduled: string, zone: string): string {
  return (dateAt(estimate, zone) === dateAt(scheduled, zone) ? clockText : dayClockText)(estimate, zone);
}

export function flightBadge({ flightStatus, startAt, startZone }: ItineraryItem, nowMs: number): FlightBadge {
  const { status = 'scheduled', departureEstimated, departureGate, fetchedAt } = flightStatus ?? {};
  const { word, tone } = LOOKS[status];
  const isMoved = departureEstimated && Date.parse(departureEstimated) !== Date.parse(startAt);
  const estimate =
    isMoved && status !== 'cancelled' ? estimateText(departureEstimated, startAt, startZone) : null;
  return {
    label: estimate ? `${word}${status === 'delayed' ? ' to' : ', expected'} ${estimate}` : word,
    tone,
    gate: status === 'cancelled' ? null : (departureGate ?? null),
    asOf: fetchedAt ? `as of ${recentText(Date.parse(fetchedAt), startZone, nowMs)}` : null,
  };
}
