import { lazyScreen } from '../lazyScreen';

export const personalRoutes = {
  Papers: { screen: lazyScreen(() => import('../PapersScreen')), linking: 'papers' },
  Expenses: { screen: lazyScreen(() => import('../ExpensesScreen')), linking: 'expenses' },
  Unsent: { screen: lazyScreen(() => import('../UnsentScreen')), linking: 'unsent' },
  Party: { screen: lazyScreen(() => import('../PartyScreen')), linking: 'party/:weekendId' },
  Drivers: { screen: lazyScreen(() => import('../DriversScreen')), linking: 'drivers' },
  Settings: { screen: lazyScreen(() => import('../SettingsScreen')), linking: 'settings' },
};

export const personalOfficeRoutes = {
  OfficePapers: {
    screen: lazyScreen(() => import('../office/OfficePapersScreen')),
    linking: 'office/papers',
  },
  OfficeExpenses: {
    screen: lazyScreen(() => import('../office/OfficeExpensesScreen')),
    linking: 'office/expenses',
  },
  OfficeDeletions: {
    screen: lazyScreen(() => import('../office/OfficeDeletionsScreen')),
    linking: 'office/deletions',
  },
  OfficeDocuments: {
    screen: lazyScreen(() => import('../office/OfficeDocumentsScreen')),
    linking: 'office/weekends/:weekendId/documents',
  },
};
