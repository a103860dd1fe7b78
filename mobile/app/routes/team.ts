import { lazyScreen } from '../lazyScreen';

export const teamOfficeRoutes = {
  OfficePeople: {
    screen: lazyScreen(() => import('../office/OfficePeopleScreen')),
    linking: 'office/people',
  },
  OfficeCheck: {
    screen: lazyScreen(() => import('../office/OfficeCheckScreen')),
    linking: 'office/weekends/:weekendId/check',
  },
  OfficeCopy: {
    screen: lazyScreen(() => import('../office/OfficeCopyScreen')),
    linking: 'office/weekends/:weekendId/copy',
  },
  OfficeSwap: {
    screen: lazyScreen(() => import('../office/OfficeSwapScreen')),
    linking: 'office/weekends/:weekendId/swap',
  },
  OfficeRebook: {
    screen: lazyScreen(() => import('../office/OfficeRebookScreen')),
    linking: 'office/weekends/:weekendId/flights/:itemId/rebook',
  },
  OfficeContinue: {
    screen: lazyScreen(() => import('../office/OfficeContinueScreen')),
    linking: 'office/weekends/:weekendId/continue',
  },
  OfficeReceipts: {
    screen: lazyScreen(() => import('../office/OfficeReceiptsScreen')),
    linking: 'office/weekends/:weekendId/receipts',
  },
};
