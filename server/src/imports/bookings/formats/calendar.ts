import { isKnownZone, nearestInstant, toInstant, wallTimeAt } from '@crew-travel/contract/time/time';
import ICAL from 'ical.js';
import { findAirport } from '../../../flightData/airports';
import { distinct, unclear, type Itinerary, type ReadingContext, type Segment } from '../reading/reading';
import { checkedSegment, isEmpty, requireBookingSize } from '../reading/segments';
import { cleanText } from '../text/cleanText';
import { readText } from '../text/readText';
import type { Contents } from './contents';

type Event = InstanceType<typeof ICAL.Event>;

const REMINDER = /check[- ]?in|boarding|reminder|enregistrement|erinnerung/i;
const ENDS = [
  { property: 'dtstart', moment: 'startDate', place: 'from', date: 'departureDate', time: 'departureTime' },
  { property: 'dtend', moment: 'endDate', place: 'to', date: 'arrivalDate', time: 'arrivalTime' },
] as const;

/** One end of the event as the file writes it, and as the airport's clock shows it. */
function momentOf(
  event: Event,
  end: (typeof ENDS)[number],
  airport: string | null,
): { written: string; local: string } | null {
  const { component } = event;
  const property =
    component.getFirstProperty(end.property) ??
    (component.hasProperty('duration') ? component.getFirstProperty('dtstart') : null);
  if (!property) return null;
  const moment = event[end.moment];
  const written = moment.toString().slice(0, 16);
  if (moment.isDate) return end.property === 'dtstart' ? { written, local: written } : null;
  const zoneName = String(property.getParameter('tzid') ?? '');
  const isFloating = moment.zone === ICAL.Timezone.localTimezone;
  // Zones that the file does not define, one for each end, can only be the two airports' own.
  const zoneNames = ENDS.map((one) => component.getFirstProperty(one.property)?.getFirstParameter('tzid'));
  const isAirportsOwn = !zoneName || (!isKnownZone(zoneName) && distinct(zoneNames).length > 1);
  if (isFloating && isAirportsOwn) return { written, local: written };
  const instant = isKnownZone(zoneName)
    ? nearestInstant(written, zoneName)
    : isFloating
      ? null
      : toInstant(1000 * moment.toUnixTime());
  const zone = findAirport(airport ?? '')?.zone;
  return instant && zone ? { written, local: wallTimeAt(instant, zone) } : null;
}

function withEventTimes(segment: Segment, event: Event): Segment {
  const timed = { ...segment, doubts: segment.doubts.filter(({ kind }) => kind === 'unclear') };
  for (const end of ENDS) {
    const moment = momentOf(event, end, segment[end.place]);
    if (!moment) continue;
    const [date = '', time = null] = moment.local.split('T');
    for (const [field, value] of [
      [end.date, date],
      [end.time, time],
    ] as const) {
      const inWords = segment[field];
      timed[field] ??= value;
      // Some senders mark local times as UTC. Their words are right.
      if (inWords && value && inWords !== value && !moment.written.includes(inWords)) {
        timed.doubts.push(unclear(field, 'The event and its description differ.', [inWords, value]));
      }
    }
  }
  return checkedSegment(timed);
}

function readEvent(event: Event, text: string, isCancelled: boolean, context: ReadingContext): Itinerary[] {
  return readText(text, context).map((itinerary) => {
    const isTheFlight = itinerary.segments.length === 1 && !REMINDER.test(event.summary ?? '');
    const segments = itinerary.segments.map((segment) =>
      isTheFlight ? withEventTimes(segment, event) : segment,
    );
    return {
      ...itinerary,
      segments: isCancelled ? segments.map((segment) => ({ ...segment, status: 'cancelled' })) : segments,
    };
  });
}

export function readCalendar(source: string, context: ReadingContext): Contents {
  const parsed: unknown[] = ICAL.parse(source);
  const calendars = (typeof parsed[0] === 'string' ? [parsed] : parsed).map(
    (one) => new ICAL.Component(one as unknown[]),
  );
  const events = calendars.flatMap((calendar) =>
    calendar.getAllSubcomponents('vevent').map((component) => {
      const event = new ICAL.Event(component, { exceptions: [] });
      const isCancelled =
        calendar.getFirstPropertyValue('method') === 'CANCEL' ||
        component.getFirstPropertyValue('status') === 'CANCELLED';
      return {
        event,
        isCancelled,
        text: [event.summary, event.location, event.description].filter(Boolean).join('\n\n'),
      };
    }),
  );
  requireBookingSize(events.length);
  const text = cleanText(distinct(events.map((one) => one.text)).join('\n\n'));
  const itineraries = events.flatMap((one) =>
    readEvent(one.event, cleanText(one.text), one.isCancelled, context),
  );
  return { text, itineraries: itineraries.filter((itinerary) => !isEmpty(itinerary)) };
}
