import { outlineOf } from '@crew-travel/contract/journey/absences';
import type { CrewJourney } from '@crew-travel/contract/journey/journey';
import type { Passage } from '@crew-travel/contract/journey/route';
import { endOf, endZoneOf, isTransfer, type Step } from '@crew-travel/contract/journey/steps';
import { nightCount } from '@crew-travel/contract/plan/roomNights';
import { counted, listInWords } from '@crew-travel/contract/text/counts';
import { offsetLabel, toInstant } from '@crew-travel/contract/time/time';
import type { ItineraryItem, Trip } from '@crew-travel/contract/trip/trip';
import { dayClockText, instantText } from '../time/formats';
import { troubleNotes, type TroubleNote } from './troubleNotes';

export interface SummaryLine {
  label: string;
  title: string;
  detail?: string;
  trouble?: TroubleNote;
  /** What a tap opens. */
  item?: ItineraryItem;
}

const startText = ({ startMs, item }: Step): string => instantText(toInstant(startMs), item.startZone);

function flown(label: string, { flights, first, last }: Passage<ItineraryItem>): SummaryLine {
  const stops = [first.item.from, ...flights.map(({ item }) => item.to)];
  const [landsAt, zone] = [toInstant(endOf(last)), endZoneOf(last)];
  const landing = `\nLands ${dayClockText(landsAt, zone)} (${offsetLabel(landsAt, zone)})`;
  return {
    label,
    title: stops.every(Boolean) ? stops.join(' → ') : first.item.title,
    detail: startText(first) + (label === 'Home' && last.endMs ? landing : ''),
    trouble: troubleNotes(flights)[0],
    item: first.item,
  };
}

function onTheGround(label: string, step: Step<ItineraryItem>): SummaryLine {
  return { label, title: step.item.title, detail: startText(step), item: step.item };
}

/** A weekend in three lines: out, hotel and home. */
export function summaryLines(
  { weekend, stays, items }: Trip,
  journey: CrewJourney<ItineraryItem>,
): SummaryLine[] {
  const { out, back, comesFrom, goesOnTo } = outlineOf(journey, weekend);
  const steps = journey.steps.filter((step) => step.weekend === weekend && step.item.type !== 'hotel');
  const [first, last] = [steps[0], steps.slice(1).at(-1)];

  function wayOut(): SummaryLine {
    if (out) return flown('Out', out);
    if (first && isTransfer(first)) return onTheGround('Out', first);
    if (comesFrom) return { label: 'Out', title: `Straight from ${comesFrom.name}` };
    return first ? onTheGround('First', first) : { label: 'Out', title: 'No travel booked' };
  }

  function wayBack(): SummaryLine {
    if (back) return flown(goesOnTo ? 'Then' : 'Home', back);
    if (goesOnTo) return { label: 'Then', title: `Straight on to ${goesOnTo.name}` };
    return last && isTransfer(last)
      ? onTheGround('Home', last)
      : { label: 'Home', title: 'No travel booked' };
  }

  const nights = stays.reduce((sum, stay) => sum + nightCount(stay), 0);
  const hotel = {
    label: 'Hotel',
    title: listInWords([...new Set(stays.map(({ hotelName }) => hotelName))]) || 'No room booked',
    detail: nights > 0 ? counted(nights, 'night') : undefined,
    item: items.find(({ stay }) => stay),
  };
  const typedIn = journey.steps.find((step) => step.weekend === weekend && step.item.type === 'hotel');
  return [wayOut(), nights === 0 && typedIn ? onTheGround('Hotel', typedIn) : hotel, wayBack()];
}
