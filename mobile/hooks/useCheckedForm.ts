import { FieldError, messagesByField } from '@crew-travel/contract/common/fieldError';
import { sameValue } from '@crew-travel/contract/common/sameValue';
import { useRef, useState } from 'react';
import type { ZodType } from 'zod';
import { errorWords, fieldErrors } from '@/lib/api/errors';

export type Messages = Record<string, string | undefined>;

export interface CheckedForm<Values> {
  values: Values;
  /** By field name or, within a list, by path. */
  errors: Messages;
  dirty: boolean;
  busy: boolean;
  /** A failure that belongs to no field. */
  problem: string | undefined;
  change(part: Partial<Values>): void;
  showErrors(errors: Messages): void;
  /** The props of a field for a choice, a date or people. */
  choice<Name extends keyof Values & string>(
    name: Name,
  ): { value: Values[Name]; error?: string; onChange(value: Values[Name]): void };
  /** The props of a TextField. */
  text<Name extends keyof Values & string>(
    name: Name,
  ): { value: Values[Name]; error?: string; onChangeText(text: Values[Name]): void };
  /** Checks `input`, shows what is wrong beside its fields, and says whether `save` went through. */
  submit<Checked>(
    schema: ZodType<Checked>,
    input: unknown,
    save: (checked: Checked) => Promise<unknown>,
    more?: Messages,
  ): Promise<boolean>;
}

const fieldOf = (path: string): string => path.replace(/\..*/, '');

/**
 * A form checked by the schema that the server uses. A refusal stays on it, with what was typed.
 * `hidden` names values that have no field to show an error beside.
 */
export function useCheckedForm<Values extends object>(
  initial: Values,
  hidden: string[] = [],
): CheckedForm<Values> {
  const [opened] = useState(initial);
  const [values, setValues] = useState(initial);
  const [errors, showErrors] = useState<Messages>({});
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);
  const saving = useRef(false);

  function change(part: Partial<Values>): void {
    setValues((before) => ({ ...before, ...part }));
    showErrors((before) =>
      Object.fromEntries(Object.entries(before).filter(([path]) => !(fieldOf(path) in part))),
    );
    setProblem(undefined);
  }

  const choice: CheckedForm<Values>['choice'] = (name) => ({
    value: values[name],
    error: errors[name],
    onChange: (value) => {
      const part: Partial<Values> = {};
      part[name] = value;
      change(part);
    },
  });

  function refuse(found: Messages, otherwise?: string): false {
    const messages = Object.entries(found).filter(([, message]) => message);
    const beside = messages
      .map(([path, message]) => [fieldOf(path), message] as const)
      .filter(([name]) => name in values && !hidden.includes(name));
    showErrors(Object.fromEntries(beside));
    setProblem(beside.length > 0 ? undefined : (otherwise ?? messages[0]?.[1]));
    return false;
  }

  return {
    values,
    errors,
    busy,
    problem,
    dirty: !sameValue(values, opened),
    change,
    showErrors,
    choice,
    text(name) {
      const { onChange, ...field } = choice(name);
      return { ...field, onChangeText: onChange };
    },
    async submit(schema, input, save, more = {}) {
      if (saving.current) return false;
      const checked = schema.safeParse(input);
      const extra = Object.entries(more).filter(([, message]) => message);
      refuse({ ...messagesByField(checked.error?.issues ?? []), ...Object.fromEntries(extra) });
      if (!checked.success || extra.length > 0) return false;
      saving.current = true;
      setBusy(true);
      try {
        await save(checked.data);
        return true;
      } catch (error) {
        if (error instanceof FieldError) return refuse({ [error.field]: error.message });
        return refuse(fieldErrors(error), errorWords(error));
      } finally {
        saving.current = false;
        setBusy(false);
      }
    },
  };
}
