import { isLost, LINGER_MS, stepOf, type Step } from '@crew-travel/contract/journey/steps';
import { troubleInWords } from '@crew-travel/contract/journey/troubleWords';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import type { RoomFields } from '@crew-travel/contract/plan/plan';
import { addDays, instantInWords, toInstant } from '@crew-travel/contract/time/time';
import type { Entry, ToldEntry } from '@crew-travel/contract/trip/trip';
import {
  foldLines,
  ICalCalendar,
  ICalEventStatus,
  ICalEventTransparency,
  type ICalEventData,
} from 'ical-generator';
import { LRUCache } from 'lru-cache';
import { secretsHider } from '../plan/secretsHider';
import { withChanges } from '../plan/storedChanges';
import type { Db } from '../platform/database';
import type { Services } from '../platform/services';
import { mapYielding } from '../platform/yieldToRequests';
import { withVersions, type FeedEvent } from './eventVersions';
import { checkOutOf, feedSteps } from './feedJourney';

const MAX_CACHED_CHARACTERS = 16 * 1024 * 1024;

export interface FeedOwner {
  userId: string;
  teamName: string;
}

/** The last that happened to one line of someone's itinerary. */
interface LastChange {
  entry: ToldEntry;
  cancelled: boolean;
  revision: number;
  changedAt: string;
}

/** Everything that was ever in a person's part of a weekend. */
async function lastChanges(db: Db, userId: string, weekendId: string): Promise<LastChange[]> {
  const rows = await db
    .selectFrom('revisions')
    .select(['revision', 'changes', 'createdAt as changedAt'])
    .where((row) => row.and({ userId, weekendId }))
    .orderBy('revision')
    .execute();
  const byItem = new Map<string, LastChange>();
  for (const { revision, changes, changedAt } of await withChanges(db, weekendId, rows))
    for (const { itemId, before, after } of changes)
      byItem.set(itemId, { entry: (after ?? before)!, cancelled: !after, revision, changedAt });
  return [...byItem.values()];
}

/** The hotels' references for the rooms that someone has a bed in, without loading whole plans. */
async function confirmationsOf(db: Db, userId: string, weekendId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('planRecords')
    .select('fields')
    .where('weekendId', '=', weekendId)
    .where('kind', '=', 'room')
    .where('fields', 'like', `%"${userId}"%`)
    .execute();
  return rows.map(({ fields }) => (JSON.parse(fields!) as RoomFields).confirmation);
}

function timing(
  entry: Entry,
  { startMs, endMs }: Step,
  entries: Entry[],
): Pick<ICalEventData, 'start' | 'end' | 'allDay' | 'transparency'> {
  const { stay } = entry;
  if (!stay)
    return {
      start: new Date(startMs),
      end: new Date(endMs && endMs > startMs ? endMs : startMs + LINGER_MS),
    };
  // A hotel's hours are a window, not an appointment.
  const [start, end] = [new Date(stay.date), new Date(checkOutOf(entry, entries) ?? addDays(stay.date, 1))];
  return { start, end, allDay: true, transparency: ICalEventTransparency.TRANSPARENT };
}

/** Some calendars ignore STATUS, so the title says it too. */
function statusOf(step: Step, isRemoved: boolean): { status: ICalEventStatus; prefix: string } {
  const flightState = step.item.flightStatus?.status;
  if (isRemoved || flightState === 'cancelled')
    return { status: ICalEventStatus.CANCELLED, prefix: 'Cancelled: ' };
  if (isLost(step)) return { status: ICalEventStatus.TENTATIVE, prefix: `${troubleInWords(step)}: ` };
  return { status: ICalEventStatus.CONFIRMED, prefix: flightState === 'delayed' ? 'Delayed: ' : '' };
}

/** The place with its address, for the calendar's map. A stay's place is its address already. */
function whereabouts({ location, from, address, stay }: Entry): string {
  return [location || from, !stay && address].filter(Boolean).join(', ');
}

/** Notes are left out, since they are where references, door codes and room numbers get written. */
function details(entry: Entry, step: Step): string[] {
  const { stay, type, startZone, endZone, flightIata, from, to, terminal, vehicle } = entry;
  if (stay) return [`${stay.edge === 'checkIn' ? 'From' : 'By'} ${stay.clock}, hotel time`];
  const [starts, ends] = type === 'flight' ? ['Departs', 'Lands'] : ['Starts', 'Ends'];
  const timeInWords = (ms: number, plannedMs: number | null, zone: string): string =>
    [...new Set([ms, plannedMs ?? ms])]
      .map((time) => instantInWords(toInstant(time), zone))
      .join(', planned ');
  return [
    [flightIata, from && to && `${from} to ${to}`].filter(Boolean).join(', '),
    `${starts} ${timeInWords(step.startMs, step.plannedStartMs, startZone)}`,
    step.endMs && endZone ? `${ends} ${timeInWords(step.endMs, step.plannedEndMs, endZone)}` : '',
    type === 'flight' && step.startMs > step.readyMs ? 'Bag drop may still close at the usual time.' : '',
    troubleInWords(step),
    terminal && `Terminal: ${terminal}`,
    vehicle && `Vehicle: ${vehicle}`,
  ].filter(Boolean);
}

/** iCalendar text holds no control characters, and a bare carriage return would start a property of its own. */
const printable = (text: string): string => text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n]/gu, ' ');

async function eventsOf(
  { db, config: { publicUrl } }: Services,
  userId: string,
  weekend: Weekend,
  changes: LastChange[],
  steps: Map<string, Step>,
): Promise<FeedEvent[]> {
  const { id: weekendId, name } = weekend;
  const entries = changes.map(({ entry }) => entry);
  const hide = secretsHider(
    [...entries.map(({ bookingRef }) => bookingRef), ...(await confirmationsOf(db, userId, weekendId))],
    entries.flatMap(({ stay }) => stay?.roomNumber ?? []),
  );
  const shown = (text: string): string => printable(hide(text));
  const listed = changes.filter(({ entry }) => !entry.car);
  return mapYielding(listed, ({ entry, cancelled, revision, changedAt }) => {
    const step = steps.get(`${weekendId} ${entry.id}`) ?? stepOf(entry, weekend);
    const { status, prefix } = statusOf(step, cancelled);
    const title = entry.stay?.edge === 'checkIn' ? `Stay at ${entry.stay.hotelName}` : entry.title;
    const content = {
      ...timing(entry, step, entries),
      id: `${weekendId}.${entry.id}.${userId}@crew-travel`,
      status,
      summary: shown(`${prefix}${title}`),
      location: printable(hide(whereabouts(entry), entry.stay ? [] : undefined)).trim() || null,
      description: shown([name, ...details(entry, step), 'The Crew Travel app has the latest.'].join('\n')),
      url: `${publicUrl}/weekends/${weekendId}/itinerary`,
    };
    return { content, revision, changedAt };
  });
}

async function writeCalendar(services: Services, owner: FeedOwner, weekends: Weekend[]): Promise<string> {
  const calendar = new ICalCalendar({
    name: printable(`${owner.teamName} travel`).replaceAll('\n', ' '),
    prodId: { company: 'Crew Travel', product: 'Itinerary', language: 'EN' },
    ttl: 15 * 60,
  });
  const parts: { weekend: Weekend; changes: LastChange[]; standing: Entry[] }[] = [];
  for (const weekend of weekends) {
    const changes = await lastChanges(services.db, owner.userId, weekend.id);
    const standing = changes.flatMap(({ entry, cancelled }) => (cancelled || entry.car ? [] : entry));
    parts.push({ weekend, changes, standing });
  }
  const steps = await feedSteps(services, parts);
  const events: FeedEvent[] = [];
  for (const { weekend, changes } of parts)
    events.push(...(await eventsOf(services, owner.userId, weekend, changes, steps)));
  // The library takes a millisecond to fold an event's lines, so a season's are not written in one call.
  const head = calendar.toString().replace(/END:VCALENDAR\s*$/, '');
  const versioned = await withVersions(services, owner.userId, events);
  const body = await mapYielding(versioned, (event) => foldLines(calendar.createEvent(event).toString()));
  return `${head}${body.join('')}END:VCALENDAR\r\n`;
}

const written = new LRUCache<string, { basis: string; text: string }>({
  maxSize: MAX_CACHED_CHARACTERS,
  sizeCalculation: ({ text }) => text.length,
});

/** A person's own items of all their weekends. Calendars ask all day, so it is written again only once one of those has changed. */
export async function calendarOf(services: Services, owner: FeedOwner): Promise<string> {
  const weekends = await services.db
    .selectFrom('travellers')
    .innerJoin('weekends', 'weekends.id', 'weekendId')
    .selectAll('weekends')
    .where('userId', '=', owner.userId)
    .orderBy('weekendId')
    .execute();
  const basis = JSON.stringify([services.epoch, services.config.publicUrl, owner.teamName, weekends]);
  const cached = written.get(owner.userId);
  if (cached?.basis === basis) return cached.text;
  const text = await writeCalendar(services, owner, weekends);
  written.set(owner.userId, { basis, text });
  return text;
}
