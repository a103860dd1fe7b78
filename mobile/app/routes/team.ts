import { lazyScreen } from '../lazyScreen';

export const teamOfficeRoutes = {
  OfficePeople: {
    screen: lazyScreen('OfficePeopleScreen'),
    linking: 'office/people',
  },
  OfficeCheck: {
    screen: lazyScreen('OfficeCheckScreen'),
    linking: 'office/weekends/:weekendId/check',
  },
  OfficeCopy: {
    screen: lazyScreen('OfficeCopyScreen'),
    linking: 'office/weekends/:weekendId/copy',
  },
  OfficeSwap: {
    screen: lazyScreen('OfficeSwapScreen'),
    linking: 'office/weekends/:weekendId/swap',
  },
  OfficeRebook: {
    screen: lazyScreen('OfficeRebookScreen'),
    linking: 'office/weekends/:weekendId/flights/:itemId/rebook',
  },
  OfficeContinue: {
    screen: lazyScreen('OfficeContinueScreen'),
    linking: 'office/weekends/:weekendId/continue',
  },
  OfficeReceipts: {
    screen: lazyScreen('OfficeReceiptsScreen'),
    linking: 'office/weekends/:weekendId/receipts',
  },
};
