import { sameValue } from '../common/sameValue';
import { differenceIn, type Difference } from '../plan/differences';
import type { Wording } from '../plan/fields';
import { ITEM_FIELDS } from '../plan/itemFields';
import { listInWords } from '../text/counts';
import type { EntryChange, ToldEntry } from './trip';

export const ESTIMATE_LABELS = { start: 'Departure', end: 'Arrival' };

const MOST_NAMED = 3;

/** Whether news of the one still holds for the other. */
export function isSameTakeOff(a: ToldEntry, b: ToldEntry): boolean {
  return a.flightIata === b.flightIata && a.from === b.from && a.startAt === b.startAt && a.endAt === b.endAt;
}

/** A rebooking or a retiming ends the old news, and says so itself. */
function hasFlightNews({ before, after }: EntryChange): boolean {
  if (!after || sameValue(before?.flightNews, after.flightNews)) return false;
  return after.flightNews !== undefined || (before !== null && isSameTakeOff(before, after));
}

/** "BA246 is cancelled". Empty where a change holds no news of a flight. */
export function flightHeadline(change: EntryChange): string {
  const { before, after } = change;
  if (!after || !hasFlightNews(change)) return '';
  const name = after.flightIata ?? after.title;
  const [was, now] = [before?.flightNews, after.flightNews];
  if (now?.status === 'cancelled') return `${name} is cancelled`;
  if (was?.status === 'cancelled') return `${name} is no longer shown as cancelled`;
  if (!now) return `${name} is back to its planned time`;
  const isEarlier = now.departsAt !== null && now.departsAt < (was?.departsAt ?? after.startAt);
  return isEarlier || now.status === 'early' ? `${name} leaves earlier` : `${name} is delayed`;
}

function statusInWords({ flightNews: news }: ToldEntry): string {
  if (!news) return '';
  return news.status === 'delayed' && !news.departsAt ? 'delayed, with no new time' : news.status;
}

function expected({
  flightNews: news,
  startAt,
  startZone,
  endAt,
  endZone,
}: ToldEntry): Record<'start' | 'end', unknown> {
  const landsAt = news?.landsAt ?? endAt;
  return {
    start: { at: news?.departsAt ?? startAt, zone: startZone },
    end: landsAt && { at: landsAt, zone: endZone ?? startZone },
  };
}

/** Old beside new, for the news of a flight. */
export function flightDifferences(change: EntryChange, wording: Wording): Difference[] {
  const { after } = change;
  if (!after || !hasFlightNews(change)) return [];
  const { flightNews: news, ...asPlanned } = after;
  const before = change.before ?? asPlanned;
  const [was, now] = [expected(before), expected(after)];
  const isTimed = !news || news.departsAt !== null;
  const moved = (edge: 'start' | 'end'): Difference | undefined =>
    isTimed
      ? differenceIn({ ...ITEM_FIELDS.start, label: ESTIMATE_LABELS[edge] }, [was[edge], now[edge]], wording)
      : undefined;
  const affected = listInWords(news?.affects.map(({ name }) => name) ?? [], MOST_NAMED);
  return [
    differenceIn({ label: 'Status' }, [statusInWords(before), statusInWords(after) || 'as planned'], wording),
    moved('start'),
    moved('end'),
    affected ? { label: 'It', now: `affects ${affected}`, was: '' } : undefined,
  ].filter((difference) => difference !== undefined);
}
