import { isSamePerson } from '@crew-travel/contract/people/names';
import type { Booking, Segment } from './reading/reading';
import { isEmpty, NEEDED_FIELDS } from './reading/segments';

/** True when `fuller` says all that `segment` does. */
function covers(fuller: Segment, segment: Segment): boolean {
  const isDoubted = (field: string): boolean => segment.doubts.some((doubt) => doubt.field === field);
  return (
    fuller.doubts.length <= segment.doubts.length &&
    fuller.status === segment.status &&
    NEEDED_FIELDS.every(
      (field) => segment[field] === fuller[field] || (isDoubted(field) && !segment[field]),
    ) &&
    segment.passengers.every(({ name, seat, reference }) =>
      fuller.passengers.some(
        (other) =>
          (!name || isSamePerson(name, other.name ?? '')) &&
          (!seat || seat === other.seat) &&
          (!reference || !!other.reference || segment.doubts.length > 0),
      ),
    )
  );
}

/** A mail often tells of a flight in its words, its PDF and its calendar file. The fullest telling stays, a PDF's if they are equal. */
export function withoutRepeats(bookings: Booking[], legsOfPasses: Segment[]): Booking[] {
  const kept = new Set([...legsOfPasses, ...bookings.flatMap(({ segments }) => segments)]);
  const pdfsLast = [...bookings].sort((a, b) => Number(!!a.document?.pdf) - Number(!!b.document?.pdf));
  for (const segment of pdfsLast.flatMap(({ segments }) => segments)) {
    if ([...kept].some((other) => other !== segment && covers(other, segment))) kept.delete(segment);
  }
  return bookings
    .map((booking) => ({ ...booking, segments: booking.segments.filter((segment) => kept.has(segment)) }))
    .filter((booking) => !isEmpty(booking));
}
