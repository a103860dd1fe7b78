import {
  addDays,
  clockAt,
  dateAt,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  nearestInstant,
  toInstant,
} from '@crew-travel/contract/time/time';
import { nextToBite } from '@crew-travel/contract/trip/changeUrgency';
import { netChanges } from '@crew-travel/contract/trip/entryChanges';
import type { Entry, Revision } from '@crew-travel/contract/trip/trip';
import type { Chase } from './tables';

export const CHASED_WITHIN_MS = 12 * HOUR_MS;
const TIME_TO_ANSWER_MS = 20 * MINUTE_MS;
const NIGHT = { from: '22:00', until: '07:00' };

type Due = Pick<Entry, 'dueAt' | 'startZone' | 'type'>;

/** How long before something a person has to know of it. */
function noticeNeededMs({ type }: Due): number {
  return (type === 'flight' ? 4 : 2) * HOUR_MS;
}

/** Puts a time in the night, where the item starts, off until morning if that is soon enough. */
function sparingTheNight(atMs: number, entry: Due): number {
  const [at, zone] = [toInstant(atMs), entry.startZone];
  const clock = clockAt(at, zone);
  if (clock >= NIGHT.until && clock < NIGHT.from) return atMs;
  const day = addDays(dateAt(at, zone), clock < NIGHT.until ? 0 : 1);
  const morningMs = Date.parse(nearestInstant(`${day}T${NIGHT.until}`, zone));
  return Date.parse(entry.dueAt) - morningMs >= noticeNeededMs(entry) ? morningMs : atMs;
}

/** When to take the next step over something of which a person was last told at `toldMs`. */
export function followUpTime(entry: Due, toldMs: number): number {
  const dueMs = Date.parse(entry.dueAt);
  // A third of what is left, so that there is still time for the office to ring.
  const answerMs = Math.min(TIME_TO_ANSWER_MS, Math.floor((dueMs - toldMs) / 3));
  return sparingTheNight(Math.max(toldMs + answerMs, dueMs - CHASED_WITHIN_MS), entry);
}

export interface ChaseStep {
  action: 'resend' | 'tellOffice' | 'wait';
  chase: Chase;
  /** When to look again, if ever. */
  dueAt: string | null;
}

const soonest = (timesMs: number[]): string | null =>
  timesMs.length > 0 ? toInstant(timesMs.reduce((a, b) => Math.min(a, b))) : null;

/** What to do now about a person's unacknowledged revisions. */
export function nextChaseStep(chase: Chase, log: Revision[], nowMs: number): ChaseStep {
  const now = toInstant(nowMs);
  const ahead = netChanges(log).flatMap((change) => nextToBite(change, now) ?? []);
  if (ahead.length === 0) return { action: 'wait', chase: { ...chase, officeAt: null }, dueAt: null };
  const { toldAt, chasedRevision, chasedUntil, officeAt } = chase;
  if (officeAt && officeAt <= now)
    return { action: 'tellOffice', chase: { ...chase, officeAt: null }, dueAt: now };

  const changedSince = new Set(netChanges(log, chasedRevision).map(({ itemId }) => itemId));
  const unchased = ahead.filter(({ id, dueAt }) => changedSince.has(id) || dueAt > (chasedUntil ?? ''));
  const resendTimes = unchased.map((entry) =>
    sparingTheNight(Math.max(nowMs, followUpTime(entry, Date.parse(toldAt))), entry),
  );
  if (!resendTimes.includes(nowMs)) {
    const dueAt = soonest(officeAt ? [...resendTimes, Date.parse(officeAt)] : resendTimes);
    return { action: 'wait', chase, dueAt };
  }
  const next = soonest(unchased.map((entry) => followUpTime(entry, nowMs)));
  // One second telling stands for the whole day ahead, or each of its items would bring another.
  const chased = { chasedRevision: log.at(-1)?.revision ?? 0, chasedUntil: toInstant(nowMs + DAY_MS) };
  return {
    action: 'resend',
    chase: { ...chased, toldAt: now, officeAt: officeAt ?? next },
    dueAt: officeAt ?? next,
  };
}
