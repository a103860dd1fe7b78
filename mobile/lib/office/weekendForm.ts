import { FieldError, messagesByField } from '@crew-travel/contract/common/fieldError';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { planAfterWeekendEdit } from '@crew-travel/contract/plan/planEdits';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { checkItem, checkWeekendDates } from '@crew-travel/contract/plan/planRules';
import {
  WEEKEND_DEFAULTS,
  weekendFieldsSchema,
  type Weekend,
  type WeekendEdit,
  type WeekendFields,
} from '@crew-travel/contract/plan/weekends';

export type WeekendForm = Record<keyof WeekendFields, string> & { keep?: WeekendEdit['keep'] };

export interface WeekendReading {
  fields?: WeekendFields;
  /** For an existing weekend, the change set that makes the edit. */
  operations: Operation[];
  errors: Partial<Record<string, string>>;
}

export function weekendFormOf(weekend?: Weekend): WeekendForm {
  const known = {
    name: '',
    venue: '',
    timezone: '',
    startDate: '',
    endDate: '',
    ...WEEKEND_DEFAULTS,
    ...weekend,
  };
  return { ...known, minRestHours: String(known.minRestHours) };
}

/** How many items a new zone would move. */
export function itemsInWeekendZone({ items }: Plan): number {
  return items.filter(({ start, end }) => start.zoneSource === 'weekend' || end?.zoneSource === 'weekend')
    .length;
}

/** `plan` holds the weekend as it was when the form opened, so that a change made meanwhile is noticed. */
export function readWeekendForm(form: WeekendForm, plan?: Plan): WeekendReading {
  const rest = form.minRestHours.trim().replace(',', '.');
  const { data: fields, error } = weekendFieldsSchema.safeParse({
    ...form,
    minRestHours: rest === '' ? NaN : Number(rest),
  });
  if (error) return { operations: [], errors: messagesByField(error.issues) };
  try {
    checkWeekendDates(fields);
    if (!plan) return { fields, operations: [], errors: {} };
    const edited = planAfterWeekendEdit(plan, { ...fields, keep: form.keep });
    edited.items.forEach(checkItem);
    return { fields, operations: operationsBetween(plan, edited), errors: {} };
  } catch (refusal) {
    if (!(refusal instanceof FieldError)) throw refusal;
    return {
      operations: [],
      errors: {
        [refusal.field in form || refusal.field === 'keep' ? refusal.field : 'timezone']: refusal.message,
      },
    };
  }
}
