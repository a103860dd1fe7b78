import { journeyOf } from '@crew-travel/contract/journey/journey';
import { nextUp } from '@crew-travel/contract/journey/nextUp';
import type { NameOf } from '@crew-travel/contract/plan/differences';
import type { PlanVehicle } from '@crew-travel/contract/plan/plan';
import { aboard } from '@crew-travel/contract/plan/vehicleFields';
import { counted, listInWords } from '@crew-travel/contract/text/counts';
import { dateInWords, daysBetween } from '@crew-travel/contract/time/time';
import type { Entry } from '@crew-travel/contract/trip/trip';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { PlanReading } from '../plan/planReading';
import type { Discretion } from './discretion';
import { daysOf, lineOf, said, type Day, type EntryStep, type Line } from './lines';

type Source = Pick<PlanReading, 'plan' | 'statusByItem' | 'partOf'>;
/** The weekend, and then its neighbours, whose flights can move its steps. */
export type Sources = [Source, ...Source[]];

export function stepsOf(
  sources: Sources,
  userId: string,
  shown = (entry: Entry): Entry => entry,
): EntryStep[] {
  const parts = sources.map(({ plan: { weekend }, statusByItem, partOf }) => {
    const { entries, stays } = partOf(userId);
    const items = entries.map((entry) => ({
      flightStatus: statusByItem.get(entry.id) ?? null,
      ...shown(entry),
    }));
    return { weekend, items, stays };
  });
  return journeyOf(parts.filter(({ items }) => items.length > 0))
    .steps.filter(({ weekend }) => weekend === sources[0].plan.weekend)
    .sort((a, b) => a.startMs - b.startMs);
}

/** Without `nameOf`, a check-in says nothing of the room or who shares it. */
function withStay(step: EntryStep, { stays }: ReturnType<Source['partOf']>, nameOf?: NameOf): Line {
  const line = lineOf(step);
  const { id, stay: edge } = step.item;
  const stay = stays.find(
    ({ hotelId, checkIn }) => edge?.edge === 'checkIn' && id.startsWith(hotelId) && edge.date === checkIn,
  );
  if (!stay) return line;
  const { checkIn, checkOut, hotelPhone, roomNumber, confirmation, roommates } = stay;
  const nights = `${counted(daysBetween(checkIn, checkOut), 'night')} from ${dateInWords(checkIn)}`;
  const sharers = nameOf && listInWords([...new Set(roommates.map(({ userId }) => nameOf(userId)))]);
  return {
    ...line,
    facts: said(...line.facts, dotted(nights, hotelPhone, sharers && `With ${sharers}`)),
    aside: nameOf ? said(roomNumber && `Room ${roomNumber}`, confirmation && `Ref ${confirmation}`) : [],
  };
}

export interface Itinerary {
  days: Day[];
  cars: string[];
}

function carInWords({ name, plate, driverIds }: PlanVehicle, userId: string): string {
  return dotted(`${driverIds.includes(userId) ? 'You drive' : 'You ride in'} ${name}`, plate);
}

/** For the text and the printed page, which the office hands over itself. */
export function fullItinerary(sources: Sources, userId: string, nameOf: NameOf): Itinerary {
  const part = sources[0].partOf(userId);
  return {
    days: daysOf(stepsOf(sources, userId).map((step) => withStay(step, part, nameOf))),
    cars: part.vehicles.map((car) => {
      const others = listInWords(
        aboard(car)
          .filter((id) => id !== userId)
          .map(nameOf),
      );
      return dotted(
        carInWords(car, userId),
        others && `With ${others}`,
        car.reference && `Ref ${car.reference}`,
      );
    }),
  };
}

/** For the personal link, which may be forwarded. */
export function discreetItinerary(
  sources: Sources,
  userId: string,
  discreet: Discretion,
  nowMs: number,
): Itinerary & { next: Line | null } {
  const part = sources[0].partOf(userId);
  const steps = stepsOf(sources, userId, (entry) => discreet.entry(entry, [userId]));
  const lead = nextUp({ steps }, nowMs)?.lead;
  return {
    next: lead ? lineOf(lead) : null,
    days: daysOf(steps.map((step) => withStay(step, part))),
    cars: part.vehicles.map((car) => discreet.text(carInWords(car, userId))),
  };
}
