import { offsetLabel } from '@crew-travel/contract/time/time';
import type { Entry } from '@crew-travel/contract/trip/trip';
import { dotted } from '@crew-travel/contract/text/dotted';

/** One way to read an instant: on the clock of the place, or on the weekend's. */
export interface Clock {
  instant: string;
  zone: string;
  /** "LHR · UTC+1", "Event time · UTC+11", or the bare offset where there is only one clock to read. */
  caption: string;
}

/** A hotel's time is one edge of a window. */
export function startQualifier({ stay, startAt, dueAt }: Entry): 'From' | 'By' | null {
  if (stay) return stay.edge === 'checkIn' ? 'From' : 'By';
  return dueAt === startAt ? null : 'From';
}

/** The planned start on the place's clock and, where that differs, on the weekend's. */
export function startClocks({ dueAt: instant, startZone, from }: Entry, weekendZone: string): Clock[] {
  const clock = (zone: string, place: string | null): Clock => ({
    instant,
    zone,
    caption: dotted(place, offsetLabel(instant, zone)),
  });
  return offsetLabel(instant, startZone) === offsetLabel(instant, weekendZone)
    ? [clock(startZone, from)]
    : [clock(startZone, from ?? 'Local time'), clock(weekendZone, 'Event time')];
}
