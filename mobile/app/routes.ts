import { lazyRoute } from './lazyScreen';
import WeekendTabs, { weekendTabLinks } from './tabs/WeekendTabs';
import WeekendsScreen from './WeekendsScreen';

export const signedOutRoutes = { SignIn: lazyRoute('SignInScreen', 'sign-in') };

export const signedInRoutes = {
  Weekends: { screen: WeekendsScreen, linking: '' },
  SignInAgain: lazyRoute('SignInScreen', 'sign-in-again'),
  Weekend: { screen: WeekendTabs, linking: { path: 'weekends/:weekendId', screens: weekendTabLinks } },
  HomeScreenGuide: lazyRoute('HomeScreenGuideScreen', 'home-screen'),
  Alerts: lazyRoute('AlertsScreen', 'alerts'),
  Papers: lazyRoute('PapersScreen', 'papers'),
  Expenses: lazyRoute('ExpensesScreen', 'expenses'),
  Unsent: lazyRoute('UnsentScreen', 'unsent'),
  Party: lazyRoute('PartyScreen', 'party/:weekendId'),
  Drivers: lazyRoute('DriversScreen', 'drivers'),
  Settings: lazyRoute('SettingsScreen', 'settings'),
};

export const officeRoutes = {
  Office: lazyRoute('OfficeHomeScreen', 'office'),
  OfficeDeletions: lazyRoute('OfficeDeletionsScreen', 'office/deletions'),
  OfficeExpenses: lazyRoute('OfficeExpensesScreen', 'office/expenses'),
  OfficeImport: lazyRoute('OfficeImportScreen', 'office/import/:kind'),
  OfficeNewWeekend: lazyRoute('OfficeNewWeekendScreen', 'office/new-weekend'),
  OfficePapers: lazyRoute('OfficePapersScreen', 'office/papers'),
  OfficePeople: lazyRoute('OfficePeopleScreen', 'office/people'),
  OfficeSharing: lazyRoute('OfficeSharingScreen', 'office/sharing'),
  OfficeBoard: lazyRoute('OfficeBoardScreen', 'office/weekends/:weekendId'),
  OfficeBookings: lazyRoute('OfficeBookingsScreen', 'office/weekends/:weekendId/bookings'),
  OfficeCars: lazyRoute('OfficeCarsScreen', 'office/weekends/:weekendId/cars'),
  OfficeCheck: lazyRoute('OfficeCheckScreen', 'office/weekends/:weekendId/check'),
  OfficeContinue: lazyRoute('OfficeContinueScreen', 'office/weekends/:weekendId/continue'),
  OfficeCopy: lazyRoute('OfficeCopyScreen', 'office/weekends/:weekendId/copy'),
  OfficeDocuments: lazyRoute('OfficeDocumentsScreen', 'office/weekends/:weekendId/documents'),
  OfficeWeekend: lazyRoute('OfficeWeekendScreen', 'office/weekends/:weekendId/edit'),
  OfficeExport: lazyRoute('OfficeExportScreen', 'office/weekends/:weekendId/export'),
  OfficeFlightStatus: lazyRoute('OfficeFlightStatusScreen', 'office/weekends/:weekendId/flights/:itemId'),
  OfficeRebook: lazyRoute('OfficeRebookScreen', 'office/weekends/:weekendId/flights/:itemId/rebook'),
  OfficeHistory: lazyRoute('OfficeHistoryScreen', 'office/weekends/:weekendId/history'),
  OfficePrint: lazyRoute('OfficePrintScreen', 'office/weekends/:weekendId/print'),
  OfficeReceipts: lazyRoute('OfficeReceiptsScreen', 'office/weekends/:weekendId/receipts'),
  OfficeRooms: lazyRoute('OfficeRoomsScreen', 'office/weekends/:weekendId/rooms'),
  OfficeSwap: lazyRoute('OfficeSwapScreen', 'office/weekends/:weekendId/swap'),
};

/** Opened from a link, whether or not anyone is signed in. */
export const linkRoutes = {
  AcceptInvite: lazyRoute('AcceptInviteScreen', 'invite/:token'),
  ResetPassword: lazyRoute('ResetPasswordScreen', 'reset/:token'),
  Setup: lazyRoute('SetupScreen', 'setup/:token'),
};
