import { FieldError, messagesByField } from '@crew-travel/contract/common/fieldError';
import { sameValue } from '@crew-travel/contract/common/sameValue';
import { fieldsWith, type Field } from '@crew-travel/contract/plan/fields';
import { ITEM_FIELDS } from '@crew-travel/contract/plan/itemFields';
import { momentAt, readMoment, type MomentZone } from '@crew-travel/contract/plan/moments';
import {
  itemFieldsSchema,
  type ItemFields,
  type Moment,
  type PlanItem,
} from '@crew-travel/contract/plan/plan';
import { ITEM_DEFAULTS, withPeopleInOrder } from '@crew-travel/contract/plan/planRecords';
import { checkItem } from '@crew-travel/contract/plan/planRules';
import {
  addDays,
  daysBetween,
  instantsShowing,
  isRealDate,
  wallTimeAt,
} from '@crew-travel/contract/time/time';

export type Edge = 'start' | 'end';

export interface TimeForm {
  /** Empty on an end means the day on which the item starts. */
  date: string;
  time: string;
  /** The zone that was saved or chosen. Null follows the airport, or else the weekend. */
  zone: MomentZone | null;
  /** The instant that was saved or chosen, which settles a time that happens twice. */
  instant: string | null;
}

export const TEXT_BOXES = fieldsWith(ITEM_FIELDS, 'control');
export type TextBox = (typeof TEXT_BOXES)[number];

const TYPED = [...TEXT_BOXES, 'from', 'to'] as const;
type Typed = Record<(typeof TYPED)[number], string>;

export type ItemForm = Omit<ItemFields, keyof Typed | Edge> &
  Typed &
  Record<Edge, TimeForm> & {
    /** The last start date that could be read. An end on a later day moves along with it. */
    startedOn: string;
  };

export interface EditorSubject {
  id: string;
  initial: ItemForm;
  /** The item as it stood when it was opened, so that a change made meanwhile is noticed. */
  original?: PlanItem;
}

export type FormErrors = Partial<Record<string, string>>;

export interface FormContext {
  weekendZone: string;
  /** The zones of the form's airports, where they are known. */
  airportZones: Record<Edge, string | undefined>;
  /** The item as it was opened; none for a new one. */
  original?: ItemFields;
}

/** The fields that show an error of a time. */
export const TIME_FIELDS = ['startDate', 'startAt', 'endDate', 'endAt'];

export const AIRPORT_OF = { start: 'from', end: 'to' } as const;

function timeFormOf(moment: Moment | null | undefined, sameDayAs = ''): TimeForm {
  if (!moment) return { date: '', time: '', zone: null, instant: null };
  const [date = '', time = ''] = moment.wall.split('T');
  const { zone, zoneSource, at } = moment;
  return { date: date === sameDayAs ? '' : date, time, zone: { zone, zoneSource }, instant: at };
}

/** The form for an item, or for as much of a new one as is known. */
export function formOf(item: Partial<ItemFields>, date = ''): ItemForm {
  const fields = { type: 'callTime' as const, ...ITEM_DEFAULTS, ...item };
  const start = item.start ? timeFormOf(item.start) : { ...timeFormOf(null), date };
  return {
    ...fields,
    ...(Object.fromEntries(TYPED.map((name) => [name, fields[name] ?? ''])) as Typed),
    start,
    end: timeFormOf(item.end, start.date),
    startedOn: start.date,
  };
}

/** A detail that the type does not call for is still shown, and kept, where an import put one. */
export function hasDetail({ type }: ItemForm, name: keyof ItemFields, original?: ItemFields): boolean {
  const { types, initial }: Field = ITEM_FIELDS[name];
  return !types || types.includes(type) || (original?.type === type && !sameValue(original[name], initial));
}

export function withStartDate(form: ItemForm, date: string): ItemForm {
  const start = { ...form.start, date };
  if (!isRealDate(date)) return { ...form, start };
  const moves = isRealDate(form.end.date) && isRealDate(form.startedOn);
  const end = moves
    ? { ...form.end, date: addDays(form.end.date, daysBetween(form.startedOn, date)) }
    : form.end;
  return { ...form, start, end, startedOn: date };
}

export function withAirport(form: ItemForm, edge: Edge, typed: string): ItemForm {
  return { ...form, [AIRPORT_OF[edge]]: typed, [edge]: { ...form[edge], zone: null } };
}

export function withZone(form: ItemForm, edge: Edge, chosen: string | null): ItemForm {
  const zone: MomentZone | null = chosen ? { zone: chosen, zoneSource: 'chosen' } : null;
  const endFollows =
    edge === 'start' && form.type !== 'flight' && form.end.zone?.zone === form.start.zone?.zone;
  return {
    ...form,
    ...(endFollows && { end: { ...form.end, zone: null } }),
    [edge]: { ...form[edge], zone },
  };
}

/** The zone in which an edge's clock is read; null while its airport is not known. */
export function zoneOfEdge(form: ItemForm, edge: Edge, context: FormContext): MomentZone | null {
  const atAirport = hasDetail(form, AIRPORT_OF[edge], context.original);
  const held = form[edge].zone;
  // Someone may have corrected the weekend's zone since the form was opened.
  if (held?.zoneSource === 'weekend') return { ...held, zone: context.weekendZone };
  if (held && (atAirport || held.zoneSource !== 'airport' || context.original?.type === form.type))
    return held;
  if (atAirport && form[AIRPORT_OF[edge]].trim() !== '') {
    const zone = context.airportZones[edge];
    return zone ? { zone, zoneSource: 'airport' } : null;
  }
  if (edge === 'end' && form.type !== 'flight') return zoneOfEdge(form, 'start', context);
  return { zone: context.weekendZone, zoneSource: 'weekend' };
}

export interface EdgeReading {
  moment: Moment | null;
  /** Both instants, when the clocks show this time twice. */
  twice: string[];
  errors: FormErrors;
}

export function readEdge(form: ItemForm, edge: Edge, context: FormContext): EdgeReading {
  const { time, instant } = form[edge];
  const date = form[edge].date || form.start.date;
  const where = zoneOfEdge(form, edge, context);
  const errors: FormErrors = {};
  if (!where) errors[AIRPORT_OF[edge]] = 'Pick an airport from the list, or choose its time zone below.';
  if (edge === 'end' && time === '' && form.end.date === '') return { moment: null, twice: [], errors: {} };
  if (!isRealDate(date)) errors[`${form[edge].date ? edge : 'start'}Date`] = 'Enter a date.';
  if (!/^([01]\d|2[0-3]):[0-5]\d$/.test(time)) errors[`${edge}At`] = 'Enter a time.';
  if (!where || Object.keys(errors).length > 0) return { moment: null, twice: [], errors };

  const wall = `${date}T${time}`;
  const showing = instantsShowing(wall, where.zone);
  const twice = showing.length > 1 ? showing : [];
  try {
    const stillFits = instant !== null && wallTimeAt(instant, where.zone) === wall;
    return {
      moment: stillFits ? momentAt(instant, where) : readMoment(wall, where, `${edge}At`),
      twice,
      errors,
    };
  } catch (error) {
    if (!(error instanceof FieldError)) throw error;
    return { moment: null, twice, errors: { [error.field]: error.message } };
  }
}

const untimedSchema = itemFieldsSchema.omit({ start: true, end: true });

/** The item that the form describes, or what is wrong with it by field. */
export function readItemForm(
  form: ItemForm,
  context: FormContext,
): { item?: ItemFields; errors: FormErrors } {
  const fields = Object.entries<Field>(ITEM_FIELDS).map(([key, { initial }]) => {
    const name = key as keyof ItemFields;
    const value = form[name];
    const isBlank = (typeof value === 'string' && !value.trim()) || !hasDetail(form, name, context.original);
    return [name, isBlank && initial !== undefined ? initial : value];
  });
  const { data, error } = untimedSchema.safeParse(Object.fromEntries(fields));
  const [start, end] = [readEdge(form, 'start', context), readEdge(form, 'end', context)];
  const errors = { ...messagesByField(error?.issues ?? []), ...end.errors, ...start.errors };
  if (!data || !start.moment || Object.keys(errors).length > 0) return { errors };

  const item = withPeopleInOrder({ ...data, start: start.moment, end: end.moment });
  try {
    checkItem(item);
    return { item, errors };
  } catch (refusal) {
    if (!(refusal instanceof FieldError)) throw refusal;
    return { errors: { [refusal.field]: refusal.message } };
  }
}
