import { FieldError } from '@crew-travel/contract/common/fieldError';
import {
  factsByHand,
  type FlightState,
  type FlightStatus,
  type StatusByHand,
} from '@crew-travel/contract/flights/flightStatus';
import type { Moment, PlanItem } from '@crew-travel/contract/plan/plan';
import { addDays, clockAt, HOUR_MS, instantsShowing } from '@crew-travel/contract/time/time';
import { readTypedTime } from '@crew-travel/contract/time/typedClock';

/** Times are clock readings at the airport, as a departure board gives them. */
export interface StatusForm {
  status: FlightState;
  departureEstimated: string;
  departureGate: string;
  arrivalEstimated: string;
  /** For a delay of a day or more, which a clock alone cannot tell. */
  daysLater: number;
}

/** A clock a little before the planned one is an early flight; any earlier means the next day. */
const EARLY_MS = 2 * HOUR_MS;

/** The first instant, from a little before the planned one, at which the airport's clocks show this. */
export function instantAtClock(clock: string, planned: Moment, daysLater: number): string | undefined {
  if (readTypedTime(clock) !== clock) return undefined;
  const earliestMs = Date.parse(planned.at) - EARLY_MS + daysLater * 24 * HOUR_MS;
  return [-1, 0, 1]
    .flatMap((days) =>
      instantsShowing(`${addDays(planned.wall.slice(0, 10), daysLater + days)}T${clock}`, planned.zone),
    )
    .find((instant) => Date.parse(instant) >= earliestMs);
}

export function statusFormOf({ start, end }: PlanItem, status: FlightStatus | undefined): StatusForm {
  const { departureEstimated: departure, arrivalEstimated: arrival } = status ?? {};
  const lateMs = Date.parse(departure ?? start.at) - Date.parse(start.at);
  return {
    status: status?.status ?? 'scheduled',
    departureEstimated: departure ? clockAt(departure, start.zone) : '',
    departureGate: status?.departureGate ?? '',
    arrivalEstimated: arrival && end ? clockAt(arrival, end.zone) : '',
    daysLater: Math.max(0, Math.floor((lateMs + EARLY_MS) / (24 * HOUR_MS))),
  };
}

/** What to send. Throws a `FieldError`, by the rules that the server applies. */
export function statusToSend(item: PlanItem, form: StatusForm): StatusByHand {
  const estimate = (
    field: 'departureEstimated' | 'arrivalEstimated',
    planned: Moment | null,
  ): string | null => {
    if (form.status !== 'delayed' || !form[field] || !planned) return null;
    const instant = instantAtClock(form[field], planned, form.daysLater);
    if (!instant) throw new FieldError(field, 'Type a time such as 06:40.');
    return instant;
  };
  return factsByHand(item, {
    status: form.status,
    departureGate: form.departureGate.trim(),
    departureEstimated: estimate('departureEstimated', item.start),
    arrivalEstimated: estimate('arrivalEstimated', item.end),
  });
}
