import type { z } from 'zod';
import type { Rule } from './fieldRules';
import type { NamedItem } from './linkWords';

// What can be said of a field, and what follows from it. kinds.ts lists the records that have fields.

/** How a reader is given names and times: a phone follows its locale, and the server has one way. */
export interface Wording {
  nameOf: (userId: string) => string;
  date: (date: string) => string;
  clock: (clock: string) => string;
  /** Only the office may be told of any item. */
  itemOf?: (itemId: string) => NamedItem | undefined;
}

/** Old beside new. Either may be empty. */
export interface Words {
  was: string;
  now: string;
  /** The day and offset that two clock times share. */
  when?: string;
}

export interface Worded<Value = unknown> {
  label: string;
  /** Labels for the types of item that call it something else. */
  labels?: Record<string, string>;
  /** For a value that does not read well as it is stored. */
  words?(was: Value | null, now: Value | null, wording: Wording): Words;
  /** Replaces "label now …, was …" in a push, which is short and shows on a locked screen. */
  brief?: (words: Words) => string;
}

/** For a list whose rows each belong to one person, and so change, conflict and are erased person by person. */
export interface PerPerson<Row = unknown, Details = Record<string, unknown>> {
  /** What a person's rows say, as values that change separately. */
  details: { [Name in keyof Details]: Worded<Details[Name]> };
  userIdOf(row: Row): string;
  detailsOf(rows: Row[]): Details;
  rowsOf(userId: string, details: Details): Row[];
}

/** For a plain list of user ids. */
export function listedAs(label: string): PerPerson<string, { isOn: boolean }> {
  return {
    details: { isOn: { label } },
    userIdOf: (userId) => userId,
    detailsOf: (rows) => ({ isOn: rows.length > 0 }),
    rowsOf: (userId, { isOn }) => (isOn ? [userId] : []),
  };
}

export interface TextControl {
  label?: string;
  placeholder?: string;
  hint?: string;
  multiline?: boolean;
  mono?: boolean;
  inputMode?: 'tel';
  autoCapitalize?: 'none' | 'words' | 'characters';
  autoCorrect?: boolean;
}

export interface Traits<Value = unknown> extends Worded<Value> {
  /** `crew` is everyone on the record. An `owner` gets only their own rows, and they are erased with them. */
  seenBy: 'crew' | 'owner' | 'driver' | 'office';
  /** A copy of the weekend leaves it behind. */
  ofOneBooking?: true;
  /** It holds a `Moment`, which moves with the weekend's zone and with a copy. */
  isMoment?: true;
  /** Its name in the API, where that differs. */
  sentAs?: string;
  /** For a new record, and for one stored before the field existed: every added field needs it. */
  initial?: Value;
  perPerson?: Value extends (infer Row)[] ? PerPerson<Row> : PerPerson;
  /** Its column: the usual headings, best first, and the label where that is not the field's own. */
  sheet?: { label?: string; headings: string };
  /** Makes it a text box in the record's editor. */
  control?: TextControl;
  /** The types of item whose editor asks for it; all of them unless given. */
  types?: readonly string[];
}

export type Field = Traits & { rule: Rule };
export type Fields = Record<string, Field>;
/** A record of any kind, or some of its fields. */
export type Values = Record<string, unknown>;

export type ValuesOf<Defined extends Fields> = {
  -readonly [Name in keyof Defined]: z.output<ReturnType<Defined[Name]['rule']>>;
};

export type NamesWith<Defined, Trait> = {
  [Name in keyof Defined & string]: Defined[Name] extends Trait ? Name : never;
}[keyof Defined & string];

export function field<Schema extends z.ZodType, const Own extends Traits<z.output<Schema>>>(
  rule: Rule<Schema>,
  traits: Own,
): Own & { rule: Rule<Schema> } {
  return { ...traits, rule };
}

/** Free text that may be left empty. */
export function textField<const Own extends Traits<string>>(
  maxLength: number,
  traits: Own,
): Own & { rule: Rule<z.ZodString>; initial: string; control: TextControl } {
  return { initial: '', control: {}, ...traits, rule: ({ freeText }) => freeText(maxLength) };
}

export function fieldsWith<Defined extends Fields, Trait extends keyof Traits>(
  fields: Defined,
  trait: Trait,
): NamesWith<Defined, Record<Trait, unknown>>[] {
  return Object.keys(fields).filter((name) => fields[name]?.[trait] !== undefined) as never;
}

export function fieldsSeenBy<Defined extends Fields, Reader extends Traits['seenBy']>(
  fields: Defined,
  reader: Reader,
): Pick<Defined, NamesWith<Defined, { seenBy: Reader }>> {
  return Object.fromEntries(Object.entries(fields).filter(([, { seenBy }]) => seenBy === reader)) as never;
}

export function defaultsOf<Defined extends Fields>(
  fields: Defined,
): Pick<ValuesOf<Defined>, NamesWith<Defined, { initial: unknown }>> {
  const names = fieldsWith(fields, 'initial');
  return Object.fromEntries(names.map((name) => [name, fields[name]?.initial])) as never;
}

/** Fills in the fields that a stored record lacks. Nearly all are whole, and those are not copied. */
export function withDefaults<Stored extends object>(
  stored: Stored,
  defaults: Partial<NoInfer<Stored>>,
): Stored {
  for (const name in defaults) if (!(name in stored)) return { ...defaults, ...stored };
  return stored;
}

export function columnsOf<Defined extends Fields>(
  fields: Defined,
): Record<NamesWith<Defined, { sheet: unknown }>, { label: string; headings: string }> {
  const column = (name: string): object => ({ label: fields[name]?.label, ...fields[name]?.sheet });
  return Object.fromEntries(fieldsWith(fields, 'sheet').map((name) => [name, column(name)])) as never;
}

export function pick<Whole, Name extends keyof Whole>(
  whole: Whole,
  names: readonly Name[],
): Pick<Whole, Name> {
  const part = {} as Pick<Whole, Name>;
  for (const name of names) part[name] = whole[name];
  return part;
}

export function namesOf<Defined extends object>(fields: Defined): (keyof Defined & string)[] {
  return Object.keys(fields) as never;
}

export function labelOf({ label, labels }: Pick<Worded, 'label' | 'labels'>, type?: unknown): string {
  return labels?.[String(type)] ?? label;
}

export function controlOf(defined: Field, type?: string): TextControl & { label: string } {
  return { label: labelOf(defined, type), ...defined.control };
}

/** `words` for a value that reads the same whatever it stands beside. */
export function eachInWords<Value>(
  inWords: (value: Value, wording: Wording) => string,
): (was: Value | null, now: Value | null, wording: Wording) => Words {
  return (was, now, wording) => ({
    was: was === null ? '' : inWords(was, wording),
    now: now === null ? '' : inWords(now, wording),
  });
}

export const dateWords = eachInWords((date: string, wording) => wording.date(date));
export const clockWords = eachInWords((clock: string, wording) => wording.clock(clock));
