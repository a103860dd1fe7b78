import { FORMER_MEMBER } from '@crew-travel/contract/common/protocol';
import { dateAt, offsetLabel } from '@crew-travel/contract/time/time';
import type { Entry, EntryChange, Trip } from '@crew-travel/contract/trip/trip';
import { clockText, dateText, hourText, instantText } from '../time/formats';
import { EDGE_NAMES, PLACE_NAMES, routeText, TYPE_NAMES } from './itemWords';

/** Old beside new. Either may be empty. */
export interface Difference {
  label: string;
  now: string;
  was: string;
}

type Moment = [instant: string | null, zone: string | null];

/** Only the clock where nothing else differs; otherwise the day and offset too, on both. */
function movedTime(label: string, [now, nowZone]: Moment, [was, wasZone]: Moment): Difference {
  const isSameDay =
    now &&
    nowZone &&
    was &&
    wasZone &&
    dateAt(now, nowZone) === dateAt(was, wasZone) &&
    offsetLabel(now, nowZone) === offsetLabel(was, wasZone);
  const text = isSameDay ? clockText : instantText;
  return {
    label,
    now: now && nowZone ? text(now, nowZone) : '',
    was: was && wasZone ? text(was, wasZone) : '',
  };
}

export function differences({ before, after }: EntryChange, names: Trip['names']): Difference[] {
  if (!before || !after) return [];
  const field = (label: string, read: (entry: Entry) => string | null | undefined): Difference => ({
    label,
    now: read(after) ?? '',
    was: read(before) ?? '',
  });
  const times = after.stay
    ? [
        field('Date', ({ stay }) => stay && dateText(stay.date)),
        field('Hour', ({ stay }) => stay && hourText(stay.clock)),
      ]
    : [
        movedTime('Time', [after.startAt, after.startZone], [before.startAt, before.startZone]),
        movedTime(EDGE_NAMES[after.type].end, [after.endAt, after.endZone], [before.endAt, before.endZone]),
      ];

  return [
    ...times,
    field(PLACE_NAMES[after.type], (entry) => entry.location),
    field('Room', ({ stay }) => stay?.roomNumber),
    field('Sharing with', ({ stay }) => stay?.roommateIds.map((id) => names[id] ?? FORMER_MEMBER).join(', ')),
    field('Flight', (entry) => entry.flightIata),
    field('Route', routeText),
    field('Terminal', (entry) => entry.terminal),
    field('Seat', (entry) => entry.seat),
    field('Reference', (entry) => entry.bookingRef),
    field('Vehicle', (entry) => entry.vehicle),
    field('Driver', (entry) => entry.driverName),
    field('Driver’s phone', (entry) => entry.driverPhone),
    field('Name', (entry) => entry.title),
    field('Kind', (entry) => TYPE_NAMES[entry.type]),
    field('Note', (entry) => entry.note),
  ].filter(({ now, was }) => now !== was);
}
