import { addAccounts } from './accounts/routes';
import { addAttention } from './attention/routes';
import { addCalendar } from './calendar/routes';
import { addChat } from './chat/routes';
import { addDeletion } from './deletion/routes';
import { addDocuments } from './documents/routes';
import { addExpenses } from './expenses/routes';
import { addFiles } from './files/routes';
import { addFlights } from './flights/routes';
import { addHandouts } from './handouts/routes';
import { addNotifications } from './notifications/routes';
import { addPapers } from './papers/routes';
import { addParty } from './party/routes';
import { addPeople } from './people/routes';
import { addPlan } from './plan/routes';
import type { Api } from './platform/api';
import type { Services } from './platform/services';
import { addChecks } from './checks/routes';
import { addReopening } from './reopening/routes';
import { addRooms } from './rooms/routes';
import { addVehicles } from './vehicles/routes';
import { addImports } from './imports/routes';
import { addWeekends } from './weekends/routes';

/** Each adds its routes, jobs, listeners and socket events. */
export const SUBJECTS: ((api: Api, services: Services) => void | Promise<void>)[] = [
  addAccounts,
  addPeople,
  addWeekends,
  addPlan,
  addParty,
  addChecks,
  addAttention,
  addNotifications,
  addFlights,
  addCalendar,
  addHandouts,
  addImports,
  addRooms,
  addVehicles,
  addChat,
  addFiles,
  addDocuments,
  addPapers,
  addExpenses,
  addDeletion,
  addReopening,
];
