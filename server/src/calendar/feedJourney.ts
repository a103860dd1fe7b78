import { journeyOf, type JourneyPart } from '@crew-travel/contract/journey/journey';
import type { JourneyItem, Step } from '@crew-travel/contract/journey/steps';
import type { FlightStatus } from '@crew-travel/contract/flights/flightStatus';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { DAY_MS } from '@crew-travel/contract/time/time';
import type { Entry, ToldEntry } from '@crew-travel/contract/trip/trip';
import { currentReading } from '../notifications/currentReading';
import type { Services } from '../platform/services';

/** Only for flights this near is the plan loaded, for news too small for a revision. */
const LIVE_WITHIN_MS = 4 * DAY_MS;

/** The day on which the stay ends that a check-in begins. */
export function checkOutOf({ id, stay }: Entry, entries: Entry[]): string | undefined {
  if (stay?.edge !== 'checkIn') return undefined;
  return entries.find((other) => other.id === id.replace(/checkIn$/, 'checkOut'))?.stay?.date;
}

function toldStatus({ flightNews: news, flightIata, startAt }: ToldEntry): FlightStatus | null {
  if (!news) return null;
  return {
    ...{
      flightIata: flightIata ?? '',
      date: startAt.slice(0, 10),
      departureGate: null,
      fetchedAt: null,
      setByOffice: false,
    },
    status: news.status === 'early' ? 'scheduled' : news.status,
    departureEstimated: news.departsAt,
    arrivalEstimated: news.landsAt,
  };
}

/** The steps of a person's journey through these weekends, by weekend and item. */
export async function feedSteps(
  services: Services,
  weekends: { weekend: Weekend; standing: ToldEntry[] }[],
): Promise<Map<string, Step>> {
  const isLive = ({ type, startAt }: Entry): boolean =>
    type === 'flight' && Math.abs(Date.parse(startAt) - services.clock.nowMs()) < LIVE_WITHIN_MS;
  const parts: JourneyPart<JourneyItem>[] = [];
  for (const { weekend, standing } of weekends.filter((part) => part.standing.length > 0)) {
    const live = standing.some(isLive) && (await currentReading(services, weekend.id)).statusByItem;
    const items = standing.map((entry) => ({
      ...entry,
      flightStatus: live ? (live.get(entry.id) ?? null) : toldStatus(entry),
    }));
    const stays = standing.flatMap((entry) => {
      const checkOut = checkOutOf(entry, standing);
      return entry.stay && checkOut ? [{ checkIn: entry.stay.date, checkOut }] : [];
    });
    parts.push({ weekend, items, stays });
  }
  return new Map(journeyOf(parts).steps.map((step) => [`${step.weekend.id} ${step.item.id}`, step]));
}
