import { hintDocumentOwners } from '../documents/documentStore';
import type { Api } from '../platform/api';
import type { Services } from '../platform/services';
import { addBookingRoutes } from './bookingRoutes';
import { addExportRoutes } from './exportRoutes';
import { forgetStaffRow } from './importer/habits';
import { followImports } from './importer/memory';
import { addImportRoutes } from './importRoutes';

export function addImports(api: Api, services: Services): void {
  services.events.on('planChanged', async (trx, change) => {
    await followImports(trx, change);
    await hintDocumentOwners(services, trx, change);
  });
  services.events.on('personDeactivated', forgetStaffRow);
  addImportRoutes(api, services);
  addBookingRoutes(api, services);
  addExportRoutes(api, services);
}
