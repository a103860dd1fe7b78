import type { ReachedHolder } from '@crew-travel/contract/notifications/reach';
import type {
  Addressing,
  AnnouncementReceipts,
  Message,
  Roster,
  UnreadCount,
} from '@crew-travel/contract/chat/chat';
import type { AttentionLine, WeekendReadiness } from '@crew-travel/contract/checks/attention';
import type { ListedFinding } from '@crew-travel/contract/checks/listedFindings';
import type { Hint } from '@crew-travel/contract/common/hints';
import type { OfficePlan } from '@crew-travel/contract/flights/officePlan';
import type { RoomingList } from '@crew-travel/contract/imports/sheets';
import type { CalendarState, PushSettings } from '@crew-travel/contract/notifications/subscriptions';
import type { TravelDocument } from '@crew-travel/contract/paperwork/documents';
import type { ClaimWeekend, Expense } from '@crew-travel/contract/paperwork/expenses';
import type { Paper, PaperRequest } from '@crew-travel/contract/paperwork/papers';
import type { PendingDeletion } from '@crew-travel/contract/people/deletion';
import type { PartyMember, PhoneSharing } from '@crew-travel/contract/people/party';
import type { Holding, OutsideServices, Person } from '@crew-travel/contract/people/people';
import type { HistoryDetail, HistoryEntry } from '@crew-travel/contract/plan/planChanges';
import type { Airport, ListedWeekend } from '@crew-travel/contract/plan/weekends';
import type { KnownHotel, Pairing, SharingMarks } from '@crew-travel/contract/rooms/sharing';
import type { Handout } from '@crew-travel/contract/trip/handouts';
import type { Trip } from '@crew-travel/contract/trip/trip';
import { scopeId, type Scope } from '@/store/scope';
import type { Params } from '../api/client';
import { travelPaths } from '../api/travelPaths';

/** Every resource in the cache, with the hints after which it may be out of date. */
const OUTDATED_BY = {
  weekends: ['trip', 'office'],
  trip: ['trip'],
  party: ['party', 'office', 'people'],
  phoneSharing: ['party', 'account'],
  plan: ['office'],
  history: ['office'],
  findings: ['office', 'papers', 'people'],
  attention: ['attention', 'office', 'receipts', 'people', 'documents', 'papers', 'expenses'],
  holders: ['office', 'receipts', 'people'],
  people: ['people'],
  deletions: ['people', 'expenses'],
  holdings: ['office', 'people'],
  hotels: ['office'],
  pairings: ['office', 'people'],
  sharing: ['people'],
  roomingLists: ['office', 'people'],
  // A plan change may have put someone into the party, or taken them out.
  thread: ['chat', 'trip'],
  roster: ['trip', 'office', 'people'],
  unread: ['chat'],
  announcementReceipts: ['office', 'receipts'],
  documents: ['documents', 'office'],
  papers: ['papers'],
  expenses: ['expenses'],
  claimWeekends: ['trip', 'office'],
  alerts: ['account'],
  chatSearch: [],
  airports: [],
  services: [],
  file: [],
  link: [],
} satisfies Record<string, Hint['topic'][]>;

type Resource = keyof typeof OUTDATED_BY;

/** Names one answer of the server, and says where to ask for it. */
export interface ReadKey<Answer = unknown> {
  resource: Resource;
  weekendId?: string;
  path: string;
  params?: Params;
  /** Never set: it carries the answer's type. */
  answer?: Answer;
}

/** What to refresh. A whole key stands for its resource in its weekend, whatever the path and parameters. */
export type KeyFilter = Partial<Pick<ReadKey, 'resource' | 'weekendId'>>;

export type CacheKey = readonly [scope: string, key: ReadKey, ...variant: unknown[]];

function key<Answer>(resource: Resource, path: string, weekendId?: string, params?: Params): ReadKey<Answer> {
  return { resource, path, weekendId, params };
}

export const travelKeys = {
  allOfWeekend: (weekendId: string): KeyFilter => ({ weekendId }),
  weekends: key<ListedWeekend[]>('weekends', travelPaths.weekends.all),
  trip: (weekendId: string, params?: { draft: true }): ReadKey<Trip> =>
    key('trip', travelPaths.weekends.trip(weekendId), weekendId, params),
  party: (weekendId: string): ReadKey<PartyMember[]> =>
    key('party', travelPaths.weekends.party(weekendId), weekendId),
  phoneSharing: key<PhoneSharing>('phoneSharing', travelPaths.account.sharedPhone),

  plan: (weekendId: string): ReadKey<OfficePlan> => key('plan', travelPaths.plan.whole(weekendId), weekendId),
  history: (weekendId: string, page: { before?: number; limit: number }): ReadKey<HistoryEntry[]> =>
    key('history', travelPaths.plan.changes(weekendId), weekendId, page),
  change: (weekendId: string, id: string): ReadKey<HistoryDetail> =>
    key('history', travelPaths.plan.change(weekendId, id), weekendId),
  findings: (weekendId: string): ReadKey<ListedFinding[]> =>
    key('findings', travelPaths.plan.findings(weekendId), weekendId),
  holders: (weekendId: string): ReadKey<ReachedHolder[]> =>
    key('holders', travelPaths.weekends.receipts(weekendId), weekendId),
  attention: key<AttentionLine[]>('attention', travelPaths.office.attention),
  readiness: key<WeekendReadiness[]>('attention', travelPaths.office.readiness),
  handout: (weekendId: string, userId: string): ReadKey<Handout> =>
    key('holders', travelPaths.handouts.ofPerson(weekendId, userId), weekendId),
  airports: (search: string): ReadKey<Airport[]> =>
    key('airports', travelPaths.airports, undefined, { search }),
  services: key<OutsideServices>('services', travelPaths.services),

  people: key<Person[]>('people', travelPaths.people.all),
  deletions: key<PendingDeletion[]>('deletions', travelPaths.people.deletions, undefined, { leavers: true }),
  holdings: (userId: string): ReadKey<Holding[]> => key('holdings', travelPaths.people.holdings(userId)),

  hotels: key<KnownHotel[]>('hotels', travelPaths.rooms.hotels),
  pairings: key<Pairing[]>('pairings', travelPaths.rooms.pairings),
  sharing: key<SharingMarks[]>('sharing', travelPaths.rooms.sharing),
  roomingLists: (weekendId: string): ReadKey<RoomingList[]> =>
    key('roomingLists', travelPaths.rooms.lists(weekendId), weekendId),

  thread: (weekendId: string): ReadKey => key('thread', travelPaths.chat.catchUp(weekendId), weekendId),
  unread: key<UnreadCount[]>('unread', travelPaths.chat.unread),
  roster: (weekendId: string, addressing?: Addressing): ReadKey<Roster> =>
    key('roster', travelPaths.chat.roster(weekendId), weekendId, addressing),
  chatSearch: (weekendId: string, text: string): ReadKey<Message[]> =>
    key('chatSearch', travelPaths.chat.search(weekendId), weekendId, { text }),
  announcementReceipts: (weekendId: string, seq: number): ReadKey<AnnouncementReceipts> =>
    key('announcementReceipts', travelPaths.chat.receipts(weekendId, seq), weekendId),

  ownDocuments: (weekendId: string): ReadKey<TravelDocument[]> =>
    key('documents', travelPaths.documents.own(weekendId), weekendId),
  documents: (weekendId: string): ReadKey<TravelDocument[]> =>
    key('documents', travelPaths.documents.all(weekendId), weekendId),
  ownPapers: key<Paper[]>('papers', travelPaths.papers.own),
  papers: key<Paper[]>('papers', travelPaths.papers.all),
  ownPaperRequests: key<PaperRequest[]>('papers', travelPaths.papers.ownRequests),
  paperRequests: key<PaperRequest[]>('papers', travelPaths.papers.requests),
  claimWeekends: key<ClaimWeekend[]>('claimWeekends', travelPaths.expenses.weekends),
  ownExpenses: key<Expense[]>('expenses', travelPaths.expenses.own),
  expenses: (status?: Expense['status']): ReadKey<Expense[]> =>
    key('expenses', travelPaths.expenses.all, undefined, { status }),
  file: (urlOrQueueId: string): ReadKey => key('file', urlOrQueueId),

  pushSettings: key<PushSettings>('alerts', travelPaths.alerts.notifications),
  calendar: key<CalendarState>('alerts', travelPaths.alerts.calendar),
  link: key('link', travelPaths.account.link),
  serverOffer: key('link', travelPaths.account.offer),
};

/** Where a key stands in the cache: under the server, the account and the person acted for, or under nobody. */
export function cacheKey(scope: Scope | null, readKey: ReadKey, ...variant: unknown[]): CacheKey {
  return [scope ? scopeId(scope) : '', readKey, ...variant];
}

export function matchesFilter(readKey: ReadKey, { resource, weekendId }: KeyFilter): boolean {
  return (!resource || resource === readKey.resource) && (!weekendId || weekendId === readKey.weekendId);
}

/** A hint about one weekend leaves the others alone, but not what spans them all. */
export function isOutdatedBy({ resource, weekendId }: ReadKey, hint: Hint): boolean {
  const topics: Hint['topic'][] = OUTDATED_BY[resource];
  return topics.includes(hint.topic) && (!weekendId || !hint.weekendId || weekendId === hint.weekendId);
}
