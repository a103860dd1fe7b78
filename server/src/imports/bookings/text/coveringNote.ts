import { isSamePerson } from '@crew-travel/contract/people/names';
import {
  distinct,
  unclear,
  type Doubt,
  type Itinerary,
  type ReadingContext,
  type Segment,
} from '../reading/reading';
import { coveringNote } from './displays';
import { survey, type Survey } from './freeText';
import { bestOf, unlabelledReference } from './references';
import { seatingOf, unplacedSeats } from './seats';
import { unsettled } from './wording';

// What an agent writes round a display.

/** An agent may paste only a display's flights into a mail, and say in words whose they are. */
function withNames(itinerary: Itinerary, { travellers: { names, passedOver, doubts } }: Survey): Itinerary {
  if (itinerary.travellers.length > 0 || names.length === 0) return itinerary;
  const segments = itinerary.segments.map((segment) => ({
    ...segment,
    passengers: segment.passengers.flatMap((passenger) => names.map((name) => ({ ...passenger, name }))),
  }));
  return { ...itinerary, segments, travellers: names, passedOver, doubts: [...itinerary.doubts, ...doubts] };
}

/** The words fill in a reference that the display lacks. Any other code in them may be the airline's. */
function withReference(itinerary: Itinerary, { references }: Survey, note: Survey): Itinerary {
  const [only = null, another] = distinct(bestOf(references).map(({ value }) => value.code));
  const segments = itinerary.segments.map((segment) => ({
    ...segment,
    passengers: segment.passengers.map((one) => ({
      ...one,
      reference: one.reference ?? (another ? null : only),
    })),
  }));
  const used = distinct(segments.flatMap(({ passengers }) => passengers.map(({ reference }) => reference)));
  const labelled = bestOf(note.references).flatMap(({ value }) => (value.rank > 1 ? value.code : []));
  const unlabelled = unlabelledReference(note.clues.scanner, note.references).flatMap(
    ({ choices }) => choices,
  );
  const spare = distinct([...labelled, ...unlabelled.filter((code) => /\d/.test(code))]).filter(
    (code) => !used.includes(code),
  );
  const doubts =
    spare.length > 0
      ? [unclear('reference', 'It has more than one booking reference.', [...used, ...spare].slice(0, 10))]
      : [];
  return { ...itinerary, segments, doubts: [...itinerary.doubts, ...doubts] };
}

/** An agent may give the seats in words. What cannot be placed is asked about. */
function withSeats(itinerary: Itinerary, { clues, travellers }: Survey): Itinerary {
  const names = itinerary.travellers;
  const mentions = travellers.mentions.map((one) => ({
    ...one,
    value: names.find((name) => isSamePerson(name, one.value)) ?? one.value,
  }));
  const end = clues.scanner.text.length;
  const legs = itinerary.segments.map((fields) => ({ fields, start: end, end }));
  const { byLeg, unplaced } = seatingOf(clues, legs, { names, mentions });
  const segments = itinerary.segments.map((segment, index) => ({
    ...segment,
    passengers: segment.passengers.map((one) => ({
      ...one,
      seat: one.seat ?? byLeg[index]?.get(one.name) ?? null,
    })),
  }));
  const given = new Set(segments.flatMap(({ passengers }) => passengers.map(({ seat }) => seat)));
  const spare = [...unplaced, ...byLeg.flatMap((seats) => [...seats.values()])].filter(
    (seat) => !given.has(seat),
  );
  return { ...itinerary, segments, doubts: [...itinerary.doubts, ...unplacedSeats(spare)] };
}

/** `rest` is the text less the display's flights. */
export function withNote(itinerary: Itinerary, rest: string, context: ReadingContext): Itinerary {
  const [whole, note] = [survey(rest, context), survey(coveringNote(rest, ''), context)];
  return withSeats(withReference(withNames(itinerary, whole), whole, note), note);
}

/** Seats that are only held show as confirmed too, so the agent's own words are judged like any mail's. */
export function doubtsOfNote(text: string, segments: Segment[], context: ReadingContext): Doubt[] {
  const { clues, ...found } = survey(coveringNote(text, 'CONFIRMED'), context);
  const legs = clues.scanner.find(/^CONFIRMED$/gm, () => true, clues.scanner.plain);
  return unsettled({ ...found, clues, legs, statuses: segments.map(({ status }) => status) }, 'display');
}
