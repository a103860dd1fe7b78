/** Minutes before the start. */
export const LEAD_CHOICES = {
  flight: [120, 180, 240],
  transfer: [15, 30, 60],
  callTime: [15, 30, 60],
} as const;
export type RemindedType = keyof typeof LEAD_CHOICES;

export const LONGEST_LEAD_MINUTES = Math.max(...Object.values(LEAD_CHOICES).flat());

/** Minutes before each type of item, where 0 is no reminder. */
export type ReminderLeads = Record<RemindedType, number>;

export const DEFAULT_LEADS: ReminderLeads = { flight: 180, transfer: 30, callTime: 30 };
