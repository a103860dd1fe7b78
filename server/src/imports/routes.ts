import type { Api } from '../platform/api';
import type { Services } from '../platform/services';
import { addExportRoutes } from './exportRoutes';
import { followImports } from './importer/memory';
import { addImportRoutes } from './importRoutes';

export function addSheets(api: Api, services: Services): void {
  services.events.on('planChanged', followImports);
  addImportRoutes(api, services);
  addExportRoutes(api, services);
}
