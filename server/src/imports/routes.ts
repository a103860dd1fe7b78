import type { Api } from '../platform/api';
import type { Services } from '../platform/services';
import { addExportRoutes } from './exportRoutes';
import { forgetStaffRow } from './importer/habits';
import { followImports } from './importer/memory';
import { addImportRoutes } from './importRoutes';

export function addSheets(api: Api, services: Services): void {
  services.events.on('planChanged', followImports);
  services.events.on('personDeactivated', forgetStaffRow);
  addImportRoutes(api, services);
  addExportRoutes(api, services);
}
