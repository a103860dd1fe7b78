import { personalPlans } from '@crew-travel/contract/trip/personalPlan';
import { dotted } from '@crew-travel/contract/text/dotted';
import type { Edition } from './edition';
import { fullItinerary, type Sources } from './itinerary';
import { dayTables } from './pages/dayTables';
import { documentOf } from './pages/frame';
import { itinerarySheet, scheduleSheet } from './pages/paperSheets';
import { scheduleOf, type Traveller } from './schedule';
import type { Plans } from './sharedLines';

export interface PartyPrint {
  kind: 'schedule' | 'itineraries';
  group?: string;
  date?: string;
}

/** The pages that cover the whole party, or a group of it. */
export default function printForParty(
  print: PartyPrint,
  edition: Edition,
  plans: Plans,
  party: Traveller[],
): Buffer {
  const { kind, group, date } = print;
  const sources = plans.map((own) => ({ ...own, partOf: personalPlans(own.plan) })) as Sources;
  const audience = party.filter(({ groups }) => !group || groups.includes(group));
  const titled = (what: string): string => dotted(what, date, group, edition.weekend.name);
  if (kind === 'schedule') {
    const sheet = scheduleSheet(edition, scheduleOf(sources, audience, print), print);
    return Buffer.from(
      documentOf(titled(date ? 'Day sheet' : 'Movement schedule'), date ? 'wall' : 'paper', sheet),
    );
  }
  const names = new Map(party.map(({ id, displayName }) => [id, displayName]));
  const nameOf = (userId: string): string => names.get(userId) ?? '';
  const sheets = audience.map(({ id, displayName }) =>
    itinerarySheet(edition, displayName, fullItinerary(sources, id, nameOf)),
  );
  return Buffer.from(
    documentOf(titled('Itineraries'), 'loose', sheets.length > 0 ? sheets : dayTables([], 'personal')),
  );
}
