import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { z } from 'zod';
import { forAnyone } from '../access/routeRules';
import type { Api } from '../platform/api';
import { notFound } from '../platform/refusal';
import type { Services } from '../platform/services';
import { addHandOverRoutes, addLinkPage } from './linkRoutes';
import { FONTS } from './pages/fonts';
import { deleteLinks } from './personalLinks';
import { addPrintRoutes } from './printRoutes';

/** A phone prints a page from no origin of ours, so any may read the fonts. */
const FONT_HEADERS = {
  'content-type': 'font/woff2',
  'cache-control': 'max-age=2592000',
  'access-control-allow-origin': '*',
};

/** The plan for those without the app: as a text, a personal link, or on paper. */
export async function addHandouts(api: Api, services: Services): Promise<void> {
  services.events.on('personDeactivated', (trx, { userId }) => deleteLinks(trx, { userId }));
  addHandOverRoutes(api, services);
  addPrintRoutes(api, services);
  await api.register(async (scope) => addLinkPage(scope, services));

  api.get(
    '/fonts/:file',
    forAnyone({ summary: 'A typeface of the printed pages', params: z.object({ file: z.string() }) }),
    async ({ params }, reply) => {
      const font = FONTS.find(({ file }) => file === params.file);
      if (!font) throw notFound('font');
      const bytes = await readFile(createRequire(import.meta.url).resolve(font.module));
      return reply.headers(FONT_HEADERS).send(bytes);
    },
  );
}
