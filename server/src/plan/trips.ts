import { changesBetweenEntries } from '@crew-travel/contract/trip/entryChanges';
import { entrySchema, type Entry, type Trip } from '@crew-travel/contract/trip/trip';

import type { Viewer } from '../access/viewer';
import { forbidden, notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { itineraryJson, packTrips, roommatesIn, tripsFor, type PackedTrips } from './packedTrips';
import { draftReadingFor } from './planReading';
import { acknowledgedRevisionOf } from './receipts';
import { changeLogOf } from './revisions';

/** Open to the party and the office, and to someone taken off until they acknowledge the cancellations. */
export async function openTrips(
  services: Services,
  viewer: Viewer,
  weekendId: string,
  drafted: boolean,
): Promise<PackedTrips> {
  const { personId } = viewer;
  if (drafted && viewer.role !== 'coordinator') throw forbidden('Only the travel office has drafts.');
  if (drafted) return packTrips(await draftReadingFor(services, viewer, weekendId), personId);
  const packed = await tripsFor(services, viewer, weekendId);
  if (packed.trips.has(personId) || (viewer.isOffice && !packed.deleted)) return packed;
  const revision = packed.revisions.get(personId) ?? 0;
  if (revision > (await acknowledgedRevisionOf(services, viewer, weekendId))) return packed;
  throw packed.deleted ? notFound('weekend') : forbidden('You are not in the travel party of this weekend.');
}

function entriesOf(packed: PackedTrips, personId: string): Entry[] {
  return entrySchema.array().parse(JSON.parse(itineraryJson(packed, personId).toString()));
}

/** The JSON of a `Trip`. A draft reads as one more revision. */
export async function tripJson(
  services: Services,
  viewer: Viewer,
  weekendId: string,
  drafted: boolean,
): Promise<Buffer> {
  const { personId } = viewer;
  const packed = await openTrips(services, viewer, weekendId, drafted);
  let revision = packed.revisions.get(personId) ?? 0;
  const acknowledgedRevision = Math.min(revision, await acknowledgedRevisionOf(services, viewer, weekendId));
  const log =
    revision > acknowledgedRevision
      ? await changeLogOf(services.db, weekendId, personId, acknowledgedRevision)
      : [];
  const changeLog = log.filter((logged) => logged.revision <= revision);
  if (drafted) {
    const live = await tripsFor(services, viewer, weekendId);
    const changes = changesBetweenEntries(entriesOf(live, personId), entriesOf(packed, personId));
    if (changes.length > 0) changeLog.push({ revision: (revision += 1), changes });
  }
  const own = packed.trips.get(personId);
  const logged = changeLog.flatMap(({ changes }) => changes.flatMap(({ before, after }) => [before, after]));
  const roommateIds = [...(own?.roommateIds ?? []), ...roommatesIn(logged)];
  const rest: Omit<Trip, 'items'> = {
    weekend: packed.weekend,
    personId,
    inParty: own !== undefined,
    stays: own?.stays ?? [],
    revision,
    acknowledgedRevision,
    changeLog,
    names: Object.fromEntries(roommateIds.map((id) => [id, packed.nameOf(id)])),
  };
  const opening = Buffer.from(`${JSON.stringify(rest).slice(0, -1)},"items":`);
  return Buffer.concat([opening, itineraryJson(packed, personId), Buffer.from('}')]);
}
