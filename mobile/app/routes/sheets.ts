import { lazyScreen } from '../lazyScreen';

export const sheetOfficeRoutes = {
  OfficeImport: {
    screen: lazyScreen(() => import('../office/OfficeImportScreen')),
    linking: 'office/import/:kind',
  },
  OfficeExport: {
    screen: lazyScreen(() => import('../office/OfficeExportScreen')),
    linking: 'office/weekends/:weekendId/export',
  },
};
