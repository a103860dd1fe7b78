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
  OfficeExport: {
    screen: lazyScreen(() => import('../office/OfficeExportScreen')),
    linking: 'office/weekends/:weekendId/export',
  },
};
