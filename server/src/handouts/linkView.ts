import { plainWording } from '@crew-travel/contract/plan/differences';
import { changeInWords, differencesIn } from '@crew-travel/contract/trip/changeWords';
import { netChanges } from '@crew-travel/contract/trip/entryChanges';
import type { EntryChange, ToldEntry } from '@crew-travel/contract/trip/trip';
import { unacknowledgedRows } from '../plan/receipts';
import { wholeRevisions } from '../plan/revisions';
import type { Services } from '../platform/services';
import type { Basis } from './basis';
import { discretionFor } from './discretion';
import { discreetItinerary } from './itinerary';
import type { LinkView } from './pages/linkPage';
import type { OpenedLink } from './personalLinks';

const ASK = 'detail that this page leaves out has changed. Ask the travel office.';

/** Got it covers what the page may not show, too, so it says that there is something. */
function discreetChange(change: EntryChange, shown: (entry: ToldEntry) => ToldEntry): string {
  const { before, after } = change;
  const open = { ...change, before: before && shown(before), after: after && shown(after) };
  const [all = 0, told = 0] = [change, open].map((each) => differencesIn(each, plainWording(String)).length);
  const words = changeInWords(open, () => '');
  if (all === told) return words;
  return told > 0 ? `${words}. Another ${ASK}` : `${open.after?.title}: a ${ASK}`;
}

/** It writes nothing: a chat's preview opens a link too. */
export async function linkViewOf(
  services: Services,
  { reader, firstRevision }: OpenedLink,
  { edition, readings }: Basis,
): Promise<LinkView> {
  const { personId } = reader;
  const [{ revisions, party, nameOf }] = readings;
  const revision = revisions.get(personId) ?? 0;
  const rows = await unacknowledgedRows(services, reader, edition.weekend.id);
  const unacknowledged = await wholeRevisions(services.db, edition.weekend.id, rows);
  const log = unacknowledged.filter((logged) => logged.revision <= revision);
  // Until their first Got it, the plan as it stood when the link was made is no change.
  const changes = netChanges(log, log[0]?.revision === 1 ? firstRevision : 0);
  const discreet = discretionFor(
    readings.map(({ plan }) => plan),
    log.flatMap((logged) => logged.changes.flatMap(({ before }) => before ?? [])),
  );
  const words = changes.map((change) => discreetChange(change, (entry) => discreet.entry(entry, [personId])));
  return {
    edition,
    name: nameOf(personId),
    inParty: party.has(personId),
    ...discreetItinerary(readings, personId, discreet, services.clock.nowMs()),
    news: log.length > 0 ? { revision, epoch: services.epoch, changes: words } : null,
  };
}
