import { lazyScreen } from '../lazyScreen';

export const personalRoutes = {
  Papers: { screen: lazyScreen('PapersScreen'), linking: 'papers' },
  Expenses: { screen: lazyScreen('ExpensesScreen'), linking: 'expenses' },
  Unsent: { screen: lazyScreen('UnsentScreen'), linking: 'unsent' },
  Party: { screen: lazyScreen('PartyScreen'), linking: 'party/:weekendId' },
  Drivers: { screen: lazyScreen('DriversScreen'), linking: 'drivers' },
  Settings: { screen: lazyScreen('SettingsScreen'), linking: 'settings' },
};

export const personalOfficeRoutes = {
  OfficePapers: {
    screen: lazyScreen('OfficePapersScreen'),
    linking: 'office/papers',
  },
  OfficeExpenses: {
    screen: lazyScreen('OfficeExpensesScreen'),
    linking: 'office/expenses',
  },
  OfficeDeletions: {
    screen: lazyScreen('OfficeDeletionsScreen'),
    linking: 'office/deletions',
  },
  OfficeDocuments: {
    screen: lazyScreen('OfficeDocumentsScreen'),
    linking: 'office/weekends/:weekendId/documents',
  },
};
