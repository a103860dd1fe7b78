import { FieldError } from '@crew-travel/contract/common/fieldError';
import { namesOf, pick } from '@crew-travel/contract/plan/fields';
import type { Plan } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { planAfterWeekendEdit } from '@crew-travel/contract/plan/planEdits';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { recordCount } from '@crew-travel/contract/plan/planRecords';
import { checkItem, checkWeekendDates } from '@crew-travel/contract/plan/planRules';
import {
  WEEKEND_DEFAULTS,
  weekendFieldsSchema,
  type Weekend,
  type WeekendEdit,
  type WeekendFields,
} from '@crew-travel/contract/plan/weekends';
import { daysBetween, isRealDate } from '@crew-travel/contract/time/time';

export type WeekendForm = Record<keyof WeekendFields, string> & {
  keep: WeekendEdit['keep'];
  plan: 'moves' | 'stays' | undefined;
};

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
    plan: undefined,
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

/** How many days the plan would move with the form's first day; 0 if there is no plan to move. */
export function daysToMove({ startDate }: WeekendForm, plan: Plan): number {
  return isRealDate(startDate) && recordCount(plan) > 0 ? daysBetween(plan.weekend.startDate, startDate) : 0;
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

/** The edit starts from the weekend as it was `opened`, so that a change made meanwhile is noticed. */
export function readWeekendEdit(form: WeekendForm, plan: Plan, opened: Weekend): Operation[] {
  try {
    const fields = readWeekendForm(form);
    const changed = namesOf(fields).filter((name) => fields[name] !== opened[name]);
    if (changed.includes('startDate') && daysToMove(form, plan) !== 0 && !form.plan)
      throw new FieldError('plan', 'Choose one.');
    const edit = { ...pick(fields, changed), keep: form.keep, movePlan: form.plan === 'moves' };
    const edited = planAfterWeekendEdit(plan, edit);
    edited.items.forEach(checkItem);
    return operationsBetween({ ...plan, weekend: opened }, { ...edited, weekend: { ...opened, ...fields } });
  } catch (error) {
    // Only a new zone can put an item's times wrong.
    throw error instanceof FieldError && !(error.field in form)
      ? new FieldError('timezone', error.message)
      : error;
  }
}
