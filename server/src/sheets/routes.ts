import { sheetFormatSchema } from '@crew-travel/contract/sheets';
import { z } from 'zod';
import type { Api } from '../platform/api';
import type { Services } from '../platform/services';
import { sendSheet } from './files/sendSheet';
import { inviteSheet } from './people/inviteSheet';

export function addSheets(api: Api, services: Services): void {
  api.post(
    '/invites/sheet',
    {
      config: { access: 'office' },
      schema: {
        summary: 'A sheet of fresh invite links for everyone not yet in',
        querystring: z.object({ format: sheetFormatSchema }),
      },
    },
    async ({ viewer, query }, reply) =>
      sendSheet(reply, await inviteSheet(services, viewer.teamId), query.format),
  );
}
