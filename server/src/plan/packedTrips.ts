import { sameValue } from '@crew-travel/contract/common/sameValue';
import type { BareStay } from '@crew-travel/contract/trip/stayEntries';
import type { Entry, Stay } from '@crew-travel/contract/trip/trip';
import type { Weekend } from '@crew-travel/contract/plan/weekends';
import { bytesOf, TextPacker, type Span } from '../platform/textPacker';
import { giveWay } from '../platform/turns';
import {
  companionsOn,
  sharedFacts,
  sharedFactsOfStay,
  withRoommateNames,
  type SharedFacts,
} from './itinerary';
import { loadReading, type PlanReading } from './planReading';
import { cachedByWeekend } from './weekendCache';

// Everyone's itinerary of one weekend, already serialised. The people on an item get nearly the same bytes, so
// those are held once, outside the JavaScript heap, and an answer is a list of spans to copy.

export interface PackedTrips {
  weekend: Weekend;
  deleted: boolean;
  revisions: Map<string, number>;
  nameOf(userId: string): string;
  /** By user id, for the party. */
  trips: Map<string, PackedTrip>;
  bytes: Buffer;
}

interface PackedTrip {
  itinerary: Uint32Array;
  /** Of the itinerary, once it has been read. */
  etag?: string;
  stays: Stay[];
  /** Those whom the check-ins name. */
  roommateIds: string[];
}

/** What the people on one item share. */
interface PackedItem {
  /** The last reader's entry, which is the next one's too unless either has something of their own in it. */
  entry: Entry;
  entrySpan: Span;
  factsSpan: Span;
  /** Everyone's name, each with a comma after it. */
  namesSpan: Span;
  nameSpans: Map<string, Span>;
  end: Span;
}

const MAX_CACHED_BYTES = 64 * 1024 * 1024;
const BYTES_A_PERSON = 300;

/** The names around the reader's own, less the last comma. */
function withoutOwnName([start, end]: Span, [ownStart, ownEnd]: Span): Span[] {
  if (ownEnd === end) return [[start, Math.max(start, ownStart - 1)]];
  return [
    [start, ownStart],
    [ownEnd, end - 1],
  ];
}

function itemPacker(
  reading: PlanReading,
  packer: TextPacker,
): (entry: Entry, userId: string, stays: BareStay[]) => Span[] {
  const packedItems = new Map<string, PackedItem>();
  const packEntry = (entry: Entry): Span => packer.add(`${JSON.stringify(entry).slice(0, -1)},`);

  function packItem(entry: Entry, facts: SharedFacts): PackedItem {
    const entrySpan = packEntry(entry);
    const factsSpan = packer.add(`${JSON.stringify(facts).slice(1, -1)},"companions":[`);
    const nameSpans = new Map<string, Span>();
    for (const { id, displayName } of companionsOn(reading, facts.assigneeIds))
      nameSpans.set(id, packer.add(`${JSON.stringify({ displayName })},`));
    const end = packer.add(']},');
    return { entry, entrySpan, factsSpan, namesSpan: [factsSpan[1], end[0]], nameSpans, end };
  }

  function packedFor(entry: Entry, userId: string, stays: BareStay[]): PackedItem {
    const item = entry.stay ? undefined : reading.itemById.get(entry.id);
    if (!item) return packItem(entry, sharedFactsOfStay(reading, entry, userId, stays));
    const packed = packedItems.get(item.id) ?? packItem(entry, sharedFacts(reading, item));
    packedItems.set(item.id, packed);
    if (!sameValue(packed.entry, entry)) Object.assign(packed, { entry, entrySpan: packEntry(entry) });
    return packed;
  }

  return (entry, userId, stays) => {
    const { entrySpan, factsSpan, namesSpan, nameSpans, end } = packedFor(entry, userId, stays);
    return [entrySpan, factsSpan, ...withoutOwnName(namesSpan, nameSpans.get(userId)!), end];
  };
}

export function roommatesIn(entries: (Entry | null)[]): string[] {
  return entries.flatMap((entry) => entry?.stay?.roommateIds ?? []);
}

/** Packs the party's trips, or only one person's. A large weekend takes turns with other requests. */
export async function packTrips(reading: PlanReading, onlyUserId?: string): Promise<PackedTrips> {
  const packer = new TextPacker();
  const spansOf = itemPacker(reading, packer);
  const [open, close] = [packer.add('['), packer.add(']')];
  const trips = new Map<string, PackedTrip>();

  for (const userId of reading.party) {
    if (onlyUserId && userId !== onlyUserId) continue;
    const { entries, stays } = reading.partOf(userId);
    const spans = [open];
    for (const entry of entries) spans.push(...spansOf(entry, userId, stays));
    const [start, end] = spans.pop()!;
    spans.push([start, entries.length > 0 ? end - 1 : end], close);
    trips.set(userId, {
      itinerary: TextPacker.joined(spans),
      stays: stays.map((stay) => withRoommateNames(reading, stay)),
      roommateIds: roommatesIn(entries),
    });
    await giveWay();
  }
  const { plan, deleted, revisions, nameOf } = reading;
  return { weekend: plan.weekend, deleted, revisions, nameOf, trips, bytes: packer.bytes() };
}

/** The JSON of a person's `ItineraryItem[]`. */
export function itineraryJson({ trips, bytes }: PackedTrips, userId: string): Buffer {
  const trip = trips.get(userId);
  return trip ? bytesOf(bytes, trip.itinerary) : Buffer.from('[]');
}

/** The live trips of a weekend of the viewer's team, deleted or not; the caller decides who may read them. */
export const tripsFor = cachedByWeekend(
  async (services, team, weekendId) => packTrips(await loadReading(services, team, weekendId)),
  {
    maxSize: MAX_CACHED_BYTES,
    sizeOf: ({ bytes, trips }) =>
      [...trips.values()].reduce(
        (size, { itinerary, stays }) => size + itinerary.byteLength + BYTES_A_PERSON * (1 + stays.length),
        bytes.length + 10_000,
      ),
  },
);
