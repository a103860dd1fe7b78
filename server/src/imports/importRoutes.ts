import { idParamsSchema, switchSchema } from '@crew-travel/contract/common/schemas';
import { FieldError } from '@crew-travel/contract/common/fieldError';
import { MAX_SHEET_BYTES, SHEET_TOO_LARGE } from '@crew-travel/contract/imports/sheetLimits';
import {
  importChoicesSchema,
  importPreviewSchema,
  type ImportChoices,
} from '@crew-travel/contract/imports/sheets';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { forOffice } from '../access/routeRules';
import type { Api } from '../platform/api';
import type { Services } from '../platform/services';
import { workerTask } from '../platform/workers/pool';
import { badFile } from './files/grid';
import { importIntoPlan, type PlanImporter, type SheetUpload } from './importer/planImport';
import type importPlanTask from './importPlan.task';
import { changesSince } from './items/changesSince';
import { importPeople } from './people/importPeople';
import { guestHistory } from './rooming/formerRooms';
import type importRoomsTask from './rooming/importRooms.task';
import { sentLists } from './rooming/sentLists';
import { importSeason } from './season/importSeason';

const importPlan = workerTask<typeof importPlanTask>('imports/importPlan');
const importRooms = workerTask<typeof importRoomsTask>('imports/rooming/importRooms');

export const MAX_CHOICES_BYTES = 2 * 1024 * 1024;

export function choicesIn(sent: unknown): ImportChoices {
  try {
    return importChoicesSchema.parse(typeof sent === 'string' ? JSON.parse(sent) : sent);
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    throw new FieldError(
      ['choices', ...(issue?.path ?? [])].join('.'),
      issue?.message ?? 'Send the choices as JSON.',
    );
  }
}

async function uploadOf(request: FastifyRequest, apply: string | undefined): Promise<SheetUpload> {
  const limits = { fileSize: MAX_SHEET_BYTES, fieldSize: MAX_CHOICES_BYTES };
  let bytes: Buffer | undefined;
  let sent: unknown = {};
  try {
    for await (const part of request.isMultipart() ? request.parts({ limits }) : []) {
      if (part.type === 'file') bytes = await part.toBuffer();
      else if (part.fieldname === 'choices') sent = part.value;
      if (part.type === 'file' && part.file.truncated) throw badFile(413, SHEET_TOO_LARGE);
    }
  } catch (error) {
    const { status, statusCode = status } = error as { status?: number; statusCode?: number };
    throw statusCode === 413
      ? badFile(413, SHEET_TOO_LARGE)
      : badFile(400, 'The upload was cut short. Send it again.');
  }
  if (!bytes) throw new FieldError('file', 'Send the sheet as the multipart field "file".');
  return { bytes, choices: choicesIn(sent), apply: apply === 'true' };
}

export function addImportRoutes(api: Api, services: Services): void {
  const shared = {
    consumes: ['multipart/form-data'],
    querystring: z.object({ apply: switchSchema }),
    response: { 200: importPreviewSchema },
  };

  function addPlanImport(kind: string, importer: PlanImporter): void {
    api.post(
      `/weekends/:id/import/${kind}`,
      forOffice({ ...shared, summary: `Preview or apply a sheet: ${kind}`, params: idParamsSchema }),
      async (request) => {
        const upload = await uploadOf(request, request.query.apply);
        return importIntoPlan(services, request.viewer, request.params.id, importer, upload);
      },
    );
  }
  addPlanImport('itinerary', {
    summary: 'Imported the plan from a sheet',
    propose: (upload, basis) =>
      importPlan(upload, basis, (version) => changesSince(services.db, basis.plan.weekend.id, version)),
  });
  addPlanImport('rooms', {
    summary: 'Imported rooms from a sheet',
    propose: async (upload, basis) =>
      importRooms(upload, basis, {
        sent: await sentLists(services.db, basis.plan.weekend.id),
        history: await guestHistory(services.db, basis.plan.weekend.id),
      }),
  });

  for (const [subject, importer] of Object.entries({ people: importPeople, weekends: importSeason })) {
    api.post(
      `/${subject}/import`,
      forOffice({ ...shared, summary: `Preview or apply a sheet: ${subject}` }),
      async (request) => importer(services, request.viewer, await uploadOf(request, request.query.apply)),
    );
  }
}
