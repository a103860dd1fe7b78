import { aboard } from '@crew-travel/contract/plan/vehicleFields';
import { changesBetweenEntries } from '@crew-travel/contract/trip/entryChanges';
import type { PersonalPlan } from '@crew-travel/contract/trip/personalPlan';
import type { Entry, Revision, Trip } from '@crew-travel/contract/trip/trip';
import { withoutFormerHires } from '@crew-travel/contract/trip/vehicleEntries';
import type { Viewer } from '../access/viewer';
import { requireAccess } from '../access/weekendAccess';
import { forbidden } from '../platform/refusal';
import type { Services } from '../platform/services';
import { personalItinerary, withRoommateNames } from './itinerary';
import { draftReadingFor, readingFor, type PlanReading } from './planReading';
import { unacknowledgedRows } from './receipts';
import { wholeRevisions } from './revisions';
import { withoutPlainAdditions } from './storedChanges';

type TripChanges = Pick<Trip, 'revision' | 'acknowledgedRevision' | 'changeLog'>;

/** Answers are cached, so whatever goes in here comes from the reading, and its writers call `stampPlans`. */
function buildTrip(reading: PlanReading, personId: string, part: PersonalPlan, changes: TripChanges): Trip {
  const names: Trip['names'] = {};
  const nameOthers = (entry: Entry | null): void =>
    (entry?.car ? aboard(entry.car) : entry?.stay?.roommateIds)?.forEach(
      (id) => (names[id] = reading.nameOf(id)),
    );
  part.watched.forEach(nameOthers);
  for (const logged of changes.changeLog)
    for (const { before, after } of logged.changes) [before, after].forEach(nameOthers);
  return {
    weekend: reading.plan.weekend,
    personId,
    inParty: reading.party.has(personId),
    items: personalItinerary(reading, personId, part),
    stays: part.stays.map((stay) => withRoommateNames(reading, stay)),
    vehicles: part.vehicles,
    ...changes,
    changeLog: withoutFormerHires(changes.changeLog, part.vehicles, personId),
    names,
  };
}

/** All that one person reads of a weekend. The coordinator's draft reads as one more revision. */
export async function loadTrip(
  services: Services,
  viewer: Viewer,
  weekendId: string,
  drafted: boolean,
): Promise<Trip> {
  const { personId } = viewer;
  if (drafted && viewer.role !== 'coordinator') throw forbidden('Only the travel office has drafts.');
  const live = await readingFor(services, viewer, weekendId);
  const revision = live.revisions.get(personId) ?? 0;
  const part = live.partOf(personId);
  // Revisions have no gaps. Any that are newer than the reading wait for the next request.
  const rows = (await unacknowledgedRows(services, viewer, weekendId)).filter(
    (row) => row.revision <= revision,
  );
  const told = revision === 1 && !drafted ? rows.map(withoutPlainAdditions) : rows;
  const changeLog = (await wholeRevisions(services.db, weekendId, told, part.watched)).map(
    (logged): Revision => {
      if (logged.revision < revision) return logged;
      // That the newest was shown matters only once a later one, or a draft, follows. Until then the ETag stands.
      return { revision, changes: logged.changes, ...(drafted && { shown: 'held' }) };
    },
  );
  const acknowledgedRevision = revision - changeLog.length;
  const membership = {
    deleted: live.deleted,
    inParty: live.party.has(personId),
    revision,
    acknowledgedRevision,
  };
  if (!drafted) requireAccess(viewer, membership, 'withdrawn');

  const changes = { revision, acknowledgedRevision, changeLog };
  if (!drafted) return buildTrip(live, personId, part, changes);

  const draft = await draftReadingFor(services, viewer, weekendId);
  const draftPart = draft.partOf(personId);
  const unpublished = changesBetweenEntries(part.watched, draftPart.watched);
  if (unpublished.length > 0)
    changes.changeLog.push({ revision: (changes.revision += 1), changes: unpublished });
  return buildTrip(draft, personId, draftPart, changes);
}
