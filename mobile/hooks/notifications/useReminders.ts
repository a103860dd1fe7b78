import type { ItemReminder } from '@crew-travel/contract/notifications/reminders';
import type { ReminderLeads } from '@crew-travel/contract/notifications/reminderLeads';
import { chooseLeads } from '@/lib/notifications/syncReminders';
import { remindersFor } from '@/lib/notifications/reminders';
import { showToast } from '@/lib/feedback/toast';
import { runtime } from '@/lib/runtime';
import { useTripsAhead } from '@/hooks/api/useTrips';
import { useNow } from '@/hooks/ui/useNow';
import { useOwnScope } from '@/hooks/session/useScope';
import { useAppState } from '@/store/hooks';

interface Reminders {
  /** Null until the device's choice has been read. */
  leads: ReminderLeads | null;
  coming: ItemReminder[];
  choose: (leads: ReminderLeads) => void;
}

export function useReminders(): Reminders {
  const leads = useAppState(({ choices }) => choices.reminderLeads);
  const trips = useTripsAhead(useOwnScope());
  const nowMs = useNow();
  return {
    leads,
    coming: leads ? remindersFor(trips, leads, nowMs) : [],
    choose: (chosen) =>
      void chooseLeads(runtime, chosen).catch(() =>
        showToast({
          tone: 'error',
          message: 'Could not save that on this phone. Free some space and try again.',
        }),
      ),
  };
}
