import { dateAt, daysBetween, offsetLabel } from '@crew-travel/contract/time/time';
import type { Entry } from '@crew-travel/contract/trip/trip';

/** One way to read an instant: on the clock of the place, or on the weekend's. */
export interface Clock {
  instant: string;
  zone: string;
  /** "LHR · UTC+1", "Event time · UTC+11", or the bare offset where there is only one clock to read. */
  caption: string;
  /** "+1" when it ends on a later day than it starts, "-1" on an earlier one, else empty. */
  dayShift: string;
}

export interface ItemClocks {
  start: Clock[];
  end: Clock[];
  /** It starts or ends where the clocks differ from the weekend's. */
  crossesZones: boolean;
}

/** A hotel's time is one edge of a window. */
export function startQualifier({ stay, startAt, dueAt }: Entry): 'From' | 'By' | null {
  if (stay) return stay.edge === 'checkIn' ? 'From' : 'By';
  return dueAt === startAt ? null : 'From';
}

export function clocksOf(entry: Entry, weekendZone: string): ItemClocks {
  // For a hotel, the time that counts is when the person gets there or must leave.
  const startAt = entry.dueAt;
  const endAt = entry.endAt !== null && entry.endAt >= startAt ? entry.endAt : null;
  const endZone = entry.endZone ?? entry.startZone;
  const isAway = (instant: string, zone: string) =>
    offsetLabel(instant, zone) !== offsetLabel(instant, weekendZone);
  const crossesZones = isAway(startAt, entry.startZone) || (endAt !== null && isAway(endAt, endZone));

  function clock(instant: string, zone: string, place: string | null): Clock {
    const days = daysBetween(dateAt(startAt, entry.startZone), dateAt(instant, zone));
    const offset = offsetLabel(instant, zone);
    return {
      instant,
      zone,
      caption: place ? `${place} · ${offset}` : offset,
      dayShift: days === 0 ? '' : `${days > 0 ? '+' : ''}${days}`,
    };
  }

  function readings(instant: string, zone: string, airport: string | null): Clock[] {
    if (!isAway(instant, zone)) {
      return [clock(instant, zone, airport ?? (crossesZones ? 'Event time' : null))];
    }
    return [
      clock(instant, zone, airport ?? 'Local time'),
      { ...clock(instant, weekendZone, 'Event time'), dayShift: '' },
    ];
  }

  return {
    start: readings(startAt, entry.startZone, entry.from),
    end: endAt ? readings(endAt, endZone, entry.to) : [],
    crossesZones,
  };
}
