import { FieldError } from '@crew-travel/contract/common/fieldError';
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

export type WeekendForm = Record<keyof WeekendFields, string> & { keep: WeekendEdit['keep'] };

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
  return {
    ...known,
    keep: undefined,
    minRestHours: String(known.minRestHours),
    passportMonths: String(known.passportMonths),
    airportLeadMinutes: String(known.airportLeadMinutes),
  };
}

/** How many items a new zone would move. */
export function itemsInWeekendZone({ items }: Plan): number {
  return items.filter(({ start, end }) => start.zoneSource === 'weekend' || end?.zoneSource === 'weekend')
    .length;
}

const typedNumber = (typed: string): number => (typed.trim() === '' ? NaN : Number(typed.replace(',', '.')));

export function readWeekendForm(form: WeekendForm): WeekendFields {
  const fields = weekendFieldsSchema.parse({
    ...form,
    minRestHours: typedNumber(form.minRestHours),
    passportMonths: typedNumber(form.passportMonths),
    airportLeadMinutes: typedNumber(form.airportLeadMinutes),
  });
  checkWeekendDates(fields);
  return fields;
}

/** `plan` holds the weekend as it was when the form opened, so that a change made meanwhile is noticed. */
export function readWeekendEdit(form: WeekendForm, plan: Plan): Operation[] {
  try {
    const edited = planAfterWeekendEdit(plan, { ...readWeekendForm(form), keep: form.keep });
    edited.items.forEach(checkItem);
    return operationsBetween(plan, edited);
  } catch (error) {
    // Only a new zone can put an item's times wrong.
    throw error instanceof FieldError && !(error.field in form)
      ? new FieldError('timezone', error.message)
      : error;
  }
}
