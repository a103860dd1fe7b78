import { lazyScreen } from '../lazyScreen';

export const sheetOfficeRoutes = {
  OfficeImport: {
    screen: lazyScreen(() => import('../office/OfficeImportScreen')),
    linking: 'office/import/:kind',
  },
  OfficeBookings: {
    screen: lazyScreen(() => import('../office/OfficeBookingsScreen')),
    linking: 'office/weekends/:weekendId/bookings',
  },
  OfficePrint: {
    screen: lazyScreen(() => import('../office/OfficePrintScreen')),
    linking: 'office/weekends/:weekendId/print',
  },
  OfficeExport: {
    screen: lazyScreen(() => import('../office/OfficeExportScreen')),
    linking: 'office/weekends/:weekendId/export',
  },
};
