import { isSamePerson } from '@crew-travel/contract/people/names';
import { unclear, type Itinerary, type ReadingContext, type Segment } from '../reading/reading';
import { checkedSegment, FIELD_WORDS, isEmpty, isSameFlight, NEEDED_FIELDS } from '../reading/segments';
import { cleanText } from '../text/cleanText';
import { survey } from '../text/freeText';
import { readClearest } from '../text/readText';
import type { Contents } from './contents';
import { parseHtml } from './html';
import { readReservations } from './schemaOrg';

export interface Message {
  subject?: string;
  html?: string;
  text?: string;
}

/** The words fill what the data leaves out, and where the two differ that is a doubt. */
function heldAgainst(segment: Segment, inWords: Segment | undefined): Segment {
  if (!inWords || inWords.doubts.length > 0) return segment;
  const filled = { ...segment, doubts: segment.doubts.filter(({ kind }) => kind === 'unclear') };
  for (const field of NEEDED_FIELDS) {
    const [given, written] = [segment[field], inWords[field]];
    filled[field] ??= written;
    if (given && written && given !== written)
      filled.doubts.push(
        unclear(field, `The mail gives the ${FIELD_WORDS[field]} in two ways.`, [written, given]),
      );
  }
  return checkedSegment({
    ...filled,
    status: segment.status === 'confirmed' ? inWords.status : segment.status,
  });
}

/** Senders often mark up only the first traveller or the first flight. */
function withWords(marked: Itinerary, inWords: Segment[], named: string[]): Itinerary {
  const isMarked = (name: string | null): boolean =>
    !name || marked.travellers.some((other) => isSamePerson(name, other));
  const others = named.filter((name) => !isMarked(name));
  const travellers = [...marked.travellers, ...others];
  const isSame = (a: Segment, b: Segment): boolean =>
    isSameFlight(a, b) ||
    (!!a.departureTime && a.departureTime === b.departureTime && a.departureDate === b.departureDate);
  const unmarked = inWords.filter(
    (segment) =>
      segment.departureTime &&
      (segment.flightNumber ?? marked.segments[0]) &&
      !marked.segments.some((other) => isSame(segment, other)),
  );
  return {
    ...marked,
    travellers,
    segments: [
      ...marked.segments.map((segment) =>
        heldAgainst(
          segment,
          inWords.find((other) => isSame(segment, other)),
        ),
      ),
      ...unmarked,
    ],
    doubts:
      others.length > 0 ? [unclear('travellers', `It also names ${others.join(', ')}.`, travellers)] : [],
  };
}

/** The body of a mail, a saved page, or pasted text. */
export function readMessage({ subject = '', html, text }: Message, context: ReadingContext): Contents {
  const page = html ? parseHtml(html) : undefined;
  const cleaned = (body = ''): string => cleanText(`${subject}\n\n${body}`);
  const reading = readClearest(cleaned(page?.text ?? text), cleaned(text ?? page?.text), context);
  if (!page?.data.length) return reading;

  const { clues, travellers } = survey(reading.text, context);
  const marked = readReservations(page.data, new Set(clues.times.map(({ value }) => value.time)));
  if (isEmpty(marked)) return reading;
  const named = travellers.mentions.length > 0 ? travellers.names : [];
  return {
    text: reading.text,
    itineraries: [
      withWords(
        marked,
        reading.itineraries.flatMap(({ segments }) => segments),
        named,
      ),
    ],
  };
}
