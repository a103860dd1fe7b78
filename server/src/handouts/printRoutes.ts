import { FieldError } from '@crew-travel/contract/common/fieldError';
import { freeText, idParamsSchema, idSchema, plainDateSchema } from '@crew-travel/contract/common/schemas';
import { sheetFormatSchema } from '@crew-travel/contract/imports/sheets';
import { foldText } from '@crew-travel/contract/text/matching';
import { dotted } from '@crew-travel/contract/text/dotted';
import { z } from 'zod';
import { forOffice, forPerson } from '../access/routeRules';
import { requireTeammate, requireWeekend } from '../access/scope';
import type { Viewer } from '../access/viewer';
import { sendSheet } from '../imports/sendSheet';
import { listPeople } from '../people/peopleList';
import type { Api } from '../platform/api';
import { forbidden } from '../platform/refusal';
import type { Services } from '../platform/services';
import { workerTask } from '../platform/workers/pool';
import { basisOf, type Basis } from './basis';
import { fullItinerary } from './itinerary';
import { manifestAsSheet, type default as manifestTask } from './manifest.task';
import { documentOf } from './pages/frame';
import { itinerarySheet, manifestSheet } from './pages/paperSheets';
import type { default as printTask, PartyPrint } from './print.task';
import type { Traveller } from './schedule';
import { sendPage } from './sendPage';
import type { Plans } from './sharedLines';

const printForParty = workerTask<typeof printTask>('handouts/print');
const manifestOf = workerTask<typeof manifestTask>('handouts/manifest');

function asData([own, ...neighbours]: Plans): Plans {
  const dataOf = ({ plan, statusByItem }: Plans[0]): Plans[0] => ({ plan, statusByItem });
  return [dataOf(own), ...neighbours.map(dataOf)];
}

function groupCalled(typed: string | undefined, party: Traveller[]): string | undefined {
  if (!typed) return undefined;
  const names = party.flatMap(({ groups }) => groups);
  const group = names.includes(typed) ? typed : names.find((name) => foldText(name) === foldText(typed));
  if (!group) throw new FieldError('group', `Nobody on this weekend is in the group “${typed}”.`);
  return group;
}

export function addPrintRoutes(api: Api, services: Services): void {
  const { db } = services;
  const params = idParamsSchema;
  const forGroup = z.object({ group: freeText(50).optional() });

  async function basisWithParty(viewer: Viewer, weekendId: string): Promise<Basis & { party: Traveller[] }> {
    await requireWeekend(db, viewer, weekendId);
    const basis = await basisOf(services, viewer.teamId, weekendId);
    const team = await listPeople(services, db, viewer.teamId);
    return { ...basis, party: team.filter(({ id }) => basis.readings[0].party.has(id)) };
  }

  async function partyPages(viewer: Viewer, weekendId: string, print: PartyPrint): Promise<Buffer> {
    const { edition, readings, party } = await basisWithParty(viewer, weekendId);
    return printForParty(
      { ...print, group: groupCalled(print.group, party) },
      edition,
      asData(readings),
      party,
    );
  }

  for (const [path, kind, summary, querystring] of [
    ['schedule', 'schedule', 'The movement schedule, to print', forGroup],
    ['day', 'schedule', 'A day sheet, to print', forGroup.extend({ date: plainDateSchema })],
    ['people', 'itineraries', "Everyone's itinerary, to print at a page each", forGroup],
  ] as const) {
    api.get(
      `/weekends/:id/print/${path}`,
      forOffice({ summary, params, querystring }),
      async ({ viewer, params: { id }, query }, reply) =>
        sendPage(reply, await partyPages(viewer, id, { kind, ...query })),
    );
  }

  api.get(
    '/weekends/:id/print/person/:userId',
    forPerson({ summary: "One person's itinerary, to print", params: params.extend({ userId: idSchema }) }),
    async ({ viewer, params: { id, userId } }, reply) => {
      if (!viewer.isOffice && userId !== viewer.personId) throw forbidden();
      await requireWeekend(db, viewer, id);
      const { displayName } = await requireTeammate(db, viewer, userId);
      const { edition, readings } = await basisOf(services, viewer.teamId, id);
      const sheet = itinerarySheet(edition, displayName, fullItinerary(readings, userId, readings[0].nameOf));
      return sendPage(reply, documentOf(dotted(displayName, edition.weekend.name), 'paper', sheet));
    },
  );

  api.get(
    '/weekends/:id/print/manifest/:itemId',
    forOffice({
      summary: 'Who is on a flight, coach or car: to print or, with a format, as a sheet',
      params: params.extend({ itemId: idSchema }),
      querystring: z.object({ format: sheetFormatSchema.unwrap().optional() }),
    }),
    async ({ viewer, params: { id, itemId }, query: { format } }, reply) => {
      const { edition, readings, party } = await basisWithParty(viewer, id);
      const manifest = await manifestOf(asData(readings), party, itemId);
      if (format) return sendSheet(reply, manifestAsSheet(edition, manifest), format);
      return sendPage(
        reply,
        documentOf(dotted('Manifest', manifest.title), 'paper', manifestSheet(edition, manifest)),
      );
    },
  );
}
