import { lazyScreen } from '../lazyScreen';

export const sheetOfficeRoutes = {
  OfficeImport: {
    screen: lazyScreen('OfficeImportScreen'),
    linking: 'office/import/:kind',
  },
  OfficeBookings: {
    screen: lazyScreen('OfficeBookingsScreen'),
    linking: 'office/weekends/:weekendId/bookings',
  },
  OfficePrint: {
    screen: lazyScreen('OfficePrintScreen'),
    linking: 'office/weekends/:weekendId/print',
  },
  OfficeExport: {
    screen: lazyScreen('OfficeExportScreen'),
    linking: 'office/weekends/:weekendId/export',
  },
};
