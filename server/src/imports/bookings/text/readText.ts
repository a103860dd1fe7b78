import { isSamePerson } from '@crew-travel/contract/people/names';
import { unclear, type Itinerary, type ReadingContext } from '../reading/reading';
import { clarity, isEmpty, isSameFlight } from '../reading/segments';
import { partCells, unfoldColumns, unstackColumns, withoutHeadlineTimes } from './columns';
import { doubtsOfNote, withNote } from './coveringNote';
import { readDisplays } from './displays';
import { withoutExtras } from './extras';
import { readFreeText } from './freeText';
import { withoutWhatItAnswers } from './history';

function isClear({ doubts, segments }: Itinerary): boolean {
  return doubts.length === 0 && segments.every((segment) => segment.doubts.length === 0);
}

function isWhollyRead(itinerary: Itinerary): boolean {
  return isClear(itinerary) && !isEmpty(itinerary);
}

/** A table that has lost its shape, and a message typed without capitals, are tried again in the usual form. */
function readInAnyForm(text: string, context: ReadingContext): Itinerary {
  const asWritten = readFreeText(text, context);
  if (isWhollyRead(asWritten)) return asWritten;
  const recasts = isEmpty(asWritten)
    ? [text.toUpperCase()]
    : [unfoldColumns(text), unstackColumns(text), withoutHeadlineTimes(text)];
  for (const recast of [partCells(text), ...recasts].filter((other) => other !== text)) {
    const again = readFreeText(recast, context);
    if (isWhollyRead(again)) return again;
  }
  return asWritten;
}

/** A hotel's reference or an earlier offer could pass for part of the booking, so the reading without them is the better one. */
function readConfirmation(text: string, context: ReadingContext): Itinerary {
  const [whole, ofFlights] = [readInAnyForm(text, context), withoutExtras(withoutWhatItAnswers(text))];
  if (ofFlights === text) return whole;
  const flights = readInAnyForm(ofFlights, context);
  const leftOut = whole.travellers.filter(
    (name) => !flights.travellers.some((other) => isSamePerson(name, other)),
  );
  if (!isWhollyRead(flights) || (isClear(whole) && leftOut.length > 0)) return whole;
  return { ...flights, passedOver: [...(flights.passedOver ?? []), ...leftOut] };
}

/** Several people's receipts in one file each start with the same line. They are read apart if each is then clear. */
function readConfirmations(text: string, context: ReadingContext): Itinerary[] {
  const whole = readConfirmation(text, context);
  if (isEmpty(whole)) return [];
  const [heading = ''] = text.trimStart().split('\n', 1);
  const parts = `\n${text}`.split(`\n${heading}\n`).slice(1);
  if (isClear(whole) || parts.length < 2 || parts.length > whole.travellers.length) return [whole];
  const each = parts.map((part) => readConfirmation(`${heading}\n${part}`, context));
  return each.every((one) => isWhollyRead(one) && one.travellers.length > 0) ? each : [whole];
}

/** The bookings in a cleaned text: agents' displays if it has any, else confirmations. */
export function readText(text: string, context: ReadingContext): Itinerary[] {
  const { itineraries, rest } = readDisplays(text, context.near);
  const [first, ...others] = itineraries;
  if (!first) return readConfirmations(text, context);

  const shown = itineraries.flatMap(({ segments }) => segments);
  const inWords = readFreeText(rest, context).segments.filter(
    (segment) =>
      segment.departureTime &&
      (segment.from ?? segment.to) &&
      !shown.some((other) => isSameFlight(segment, other) && other.departureTime === segment.departureTime),
  );
  for (const doubt of doubtsOfNote(text, shown, context))
    for (const { doubts } of itineraries) doubts.push(doubt);
  first.doubts.push(
    ...inWords.map(({ source }) =>
      unclear('flights', `Outside the agent's display, it also says: ${source}`),
    ),
  );
  return others.length > 0 ? itineraries : [withNote(first, rest, context)];
}

export interface TextReading {
  text: string;
  itineraries: Itinerary[];
}

/** Of two renderings of one source, the one that reads best. The second is tried only if the first leaves a doubt. */
export function readClearest(text: string, otherText: string, context: ReadingContext): TextReading {
  const itineraries = readText(text, context);
  const isSettled = itineraries.length > 0 && itineraries.every(isClear);
  const others = isSettled || otherText === text ? [] : readText(otherText, context);
  return others.length > 0 && clarity(others) > clarity(itineraries)
    ? { text: otherText, itineraries: others }
    : { text, itineraries };
}
