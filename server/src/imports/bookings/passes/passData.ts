import { addDays, daysBetween } from '@crew-travel/contract/time/time';
import { decode } from 'bcbp';
import { distinct, unclear, type ReadingContext, type Segment } from '../reading/reading';
import { checkedSegment, landingOf } from '../reading/segments';
import { flightNumberOf } from '../text/airlines';
import type { Role } from '../text/clues';
import { readFreeText, survey } from '../text/freeText';
import { seatOf } from '../text/writtenSeats';
import { withoutTitle } from '../text/writtenNames';

export interface PassData {
  name: string;
  legs: Segment[];
  issuedOn: string | null;
}

/** The library decodes any text without complaint, so the fixed start of IATA's format is checked first. */
const MANDATORY_PART = /^M[1-4].{28}[A-Z]{6}[A-Z\d]{2}.[\d ]{4}.[\d ]{2}\d/;
const ITINERARY_RECEIPT = 'I';
const MAX_DAYS_AHEAD = 62;

function dayOf(date: Date | undefined): string | null {
  return date && !Number.isNaN(date.getTime()) ? date.toISOString().slice(0, 10) : null;
}

/** A barcode has only the day of the year. */
function nearestOnThatDay(decoded: string, near: string): string | null {
  const daysIntoYear = daysBetween(`${decoded.slice(0, 4)}-01-01`, decoded);
  const dates = [-1, 0, 1].map((years) => addDays(`${Number(near.slice(0, 4)) + years}-01-01`, daysIntoYear));
  return dates.sort((a, b) => Math.abs(daysBetween(near, a)) - Math.abs(daysBetween(near, b)))[0] ?? null;
}

/** Null for a barcode that is no boarding pass. */
export function decodePass(text: string, near: string): PassData | null {
  const data = MANDATORY_PART.test(text) ? decode(text, Number(near.slice(0, 4))).data : undefined;
  if (!data?.passengerName || !data.legs || data.documentType === ITINERARY_RECEIPT) return null;
  const name = withoutTitle(data.passengerName);
  // The date of issue has the last digit of its year, and is believed only if it is shortly before the flight.
  const [issued, flown] = [dayOf(data.issuanceDate), dayOf(data.legs[0]?.flightDate)];
  const issuedOn = issued && flown && daysBetween(issued, flown) <= MAX_DAYS_AHEAD ? issued : null;
  const legs = data.legs.map((leg) => {
    const decoded = dayOf(leg.flightDate);
    const departureDate = decoded && nearestOnThatDay(decoded, near);
    return checkedSegment({
      flightNumber: flightNumberOf(leg.operatingCarrierDesignator ?? '', leg.flightNumber ?? ''),
      from: leg.departureAirport ?? null,
      to: leg.arrivalAirport ?? null,
      departureDate,
      passengers: [
        { name, seat: seatOf(leg.seatNumber), reference: leg.operatingCarrierPNR?.trim() ?? null },
      ],
      doubts:
        issuedOn && decoded !== departureDate
          ? [unclear('departureDate', 'This pass was issued in another year.')]
          : [],
      // What follows the seat is the airline's own, and some put a passport number there.
      source: text.slice(0, 52),
    });
  });
  return { name, legs, issuedOn };
}

/** Adds the times that are printed beside the barcode. One that is not plainly a departure or an arrival is left. */
export function withPrintedTimes(legs: Segment[], text: string, context: ReadingContext): Segment[] {
  const { times } = survey(text, context).clues;
  const labelled = (role: Role): string | null => {
    const clocks = distinct(
      times.filter((time) => time.role === role && !time.value.lacksHalf).map(({ value }) => value.time),
    );
    return legs.length === 1 && clocks.length === 1 ? (clocks[0] ?? null) : null;
  };
  const printed = readFreeText(text, context);
  const isAboutOthers = printed.segments.length > legs.length;
  // Two bare times may be boarding and departure, unless the pass marks its boarding time as such.
  const mayBeBoarding =
    printed.doubts.some(({ field }) => field === 'flights') ||
    (text.match(/\d:\d\d/g)?.length ?? 0) <= times.length;
  return legs.map((leg) => {
    const read = printed.segments.find(
      ({ from, to, doubts }) => from === leg.from && to === leg.to && doubts.length === 0,
    );
    const whole = read && (!mayBeBoarding || times.every(({ role }) => role)) ? read : undefined;
    const timed = {
      ...leg,
      departureTime: whole?.departureTime ?? (isAboutOthers ? null : labelled('departure')),
      arrivalTime: whole?.arrivalTime ?? (isAboutOthers ? null : labelled('arrival')),
      doubts: leg.doubts.filter(({ kind }) => kind === 'unclear'),
    };
    return landingOf(timed)?.misfit ? leg : checkedSegment(timed);
  });
}
