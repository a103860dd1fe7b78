import { LINGER_MS } from '@crew-travel/contract/journey/steps';
import type { RoomFields } from '@crew-travel/contract/plan/plan';
import { addDays, instantInWords } from '@crew-travel/contract/time/time';
import type { Entry, EntryChange } from '@crew-travel/contract/trip/trip';
import { ICalCalendar, ICalEventStatus, ICalEventTransparency, type ICalEventData } from 'ical-generator';
import { LRUCache } from 'lru-cache';
import type { Db } from '../platform/database';
import type { Services } from '../platform/services';

const MAX_CACHED_CHARACTERS = 16 * 1024 * 1024;

export interface FeedOwner {
  userId: string;
  teamName: string;
}

interface FeedWeekend {
  weekendId: string;
  name: string;
}

/** The last that happened to one line of someone's itinerary. */
interface LastChange {
  entry: Entry;
  cancelled: boolean;
  revision: number;
  changedAt: string;
}

/** Everything that was ever in a person's plan, by weekend and item. */
async function lastChanges(db: Db, userId: string): Promise<Map<string, Map<string, LastChange>>> {
  const revisions = db.selectFrom('revisions').selectAll().where('userId', '=', userId);
  const rows = await revisions.orderBy('weekendId').orderBy('revision').execute();
  const byWeekend = new Map<string, Map<string, LastChange>>();
  for (const { weekendId, revision, changes, createdAt: changedAt } of rows) {
    const byItem = byWeekend.get(weekendId) ?? new Map<string, LastChange>();
    byWeekend.set(weekendId, byItem);
    for (const { itemId, before, after } of JSON.parse(changes) as EntryChange[]) {
      const entry = after ?? before;
      if (entry) byItem.set(itemId, { entry, cancelled: !after, revision, changedAt });
    }
  }
  return byWeekend;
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

const escapeRegExp = (text: string): string =>
  text.replace(/[^\p{L}\p{N}\s]/gu, (mark) => `\\u{${mark.codePointAt(0)?.toString(16)}}`);

/** Offices also type references and room numbers into titles and places. */
function secretsHider(entries: Entry[], confirmations: string[]): (text: string) => string {
  const references = [...entries.map(({ bookingRef }) => bookingRef), ...confirmations];
  const patterns = [
    ...new Set(references.filter((reference) => reference.length >= 4).map(escapeRegExp)),
    ...entries.flatMap(({ stay }) =>
      stay?.roomNumber ? [`(?<=(?:room|rm)\\W{0,3})${escapeRegExp(stay.roomNumber)}`] : [],
    ),
  ];
  const secrets = patterns.length > 0 && new RegExp(patterns.join('|'), 'giu');
  return (text) => (secrets ? text.replace(secrets, '…') : text);
}

function timing({
  stay,
  startAt,
  endAt,
}: Entry): Pick<ICalEventData, 'start' | 'end' | 'allDay' | 'transparency'> {
  if (!stay) return { start: new Date(startAt), end: new Date(endAt ?? Date.parse(startAt) + LINGER_MS) };
  // A hotel's hours are a window, not an appointment.
  const [start, end] = [new Date(stay.date), new Date(addDays(stay.date, 1))];
  return { start, end, allDay: true, transparency: ICalEventTransparency.TRANSPARENT };
}

/** Notes are left out, since they are where references, door codes and room numbers get written. */
function details(entry: Entry): string[] {
  const { stay, type, startAt, startZone, endAt, endZone, flightIata, from, to, terminal, vehicle } = entry;
  if (stay) return [`${stay.edge === 'checkIn' ? 'From' : 'By'} ${stay.clock}, hotel time`];
  const [starts, ends] = type === 'flight' ? ['Departs', 'Lands'] : ['Starts', 'Ends'];
  return [
    [flightIata, from && to && `${from} to ${to}`].filter(Boolean).join(', '),
    `${starts} ${instantInWords(startAt, startZone)}`,
    endAt && endZone ? `${ends} ${instantInWords(endAt, endZone)}` : '',
    terminal && `Terminal: ${terminal}`,
    vehicle && `Vehicle: ${vehicle}`,
  ].filter(Boolean);
}

/** iCalendar text holds no control characters, and a bare carriage return would start a property of its own. */
const printable = (text: string): string => text.replace(/\r\n?/g, '\n').replace(/[^\P{Cc}\n]/gu, ' ');

async function eventsOf(
  { db, config: { publicUrl } }: Services,
  userId: string,
  { weekendId, name }: FeedWeekend,
  changes: LastChange[],
): Promise<ICalEventData[]> {
  const entries = changes.map(({ entry }) => entry);
  const hide = secretsHider(entries, await confirmationsOf(db, userId, weekendId));
  const shown = (text: string): string => printable(hide(text));
  return changes.map(({ entry, cancelled, revision, changedAt }) => ({
    ...timing(entry),
    id: `${weekendId}.${entry.id}.${userId}@crew-travel`,
    sequence: revision,
    stamp: new Date(changedAt),
    lastModified: new Date(changedAt),
    // Some calendars ignore STATUS, so the title says it too.
    status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    summary: `${cancelled ? 'Cancelled: ' : ''}${shown(entry.title)}`,
    location: shown(entry.location || entry.from || '').trim() || null,
    description: shown([name, ...details(entry), 'The Crew Travel app has the latest.'].join('\n')),
    url: `${publicUrl}/weekends/${weekendId}/itinerary`,
  }));
}

async function writeCalendar(services: Services, owner: FeedOwner, weekends: FeedWeekend[]): Promise<string> {
  const calendar = new ICalCalendar({
    name: printable(`${owner.teamName} travel`).replaceAll('\n', ' '),
    prodId: { company: 'Crew Travel', product: 'Itinerary', language: 'EN' },
    ttl: 15 * 60,
  });
  const changesByWeekend = await lastChanges(services.db, owner.userId);
  for (const weekend of weekends) {
    const changes = changesByWeekend.get(weekend.weekendId)?.values() ?? [];
    calendar.events(await eventsOf(services, owner.userId, weekend, [...changes]));
  }
  return `${calendar.toString().trimEnd()}\r\n`;
}

const written = new LRUCache<string, { basis: string; text: string }>({
  maxSize: MAX_CACHED_CHARACTERS,
  sizeCalculation: ({ text }) => text.length,
});

/** A person's own items of all their weekends. Calendars ask all day, so it is written again only after a change. */
export async function calendarOf(services: Services, owner: FeedOwner): Promise<string> {
  const weekends = await services.db
    .selectFrom('travellers')
    .innerJoin('weekends', 'weekends.id', 'weekendId')
    .select(['weekendId', 'revision', 'name'])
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
