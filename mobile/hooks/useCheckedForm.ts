import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm, useFormState, useWatch, type FieldError, type FieldValues } from 'react-hook-form';
import type { ZodType } from 'zod';
import { errorWords } from '@/lib/api/errors';
import { faultsIn, faultsOf, type Messages } from '@/lib/forms/faults';
import { announceRefusal } from '@/lib/forms/refusals';

export interface CheckedForm<Values> {
  values: Values;
  errors: Messages;
  /** A failure that belongs to no field. */
  problem: string | undefined;
  dirty: boolean;
  busy: boolean;
  /** The same for each attempt until something is changed, so that a retry is not stored twice. */
  attemptId: string;
  change(part: Partial<Values> | ((values: Values) => Partial<Values>)): void;
  /** Starts again from these values, with nothing left unsaved. */
  reset(values: Values): void;
  /** The props of a field for a choice, a date or people. */
  choice<Name extends keyof Values & string>(
    name: Name,
  ): { value: Values[Name]; error?: string; onChange(value: Values[Name]): void };
  /** The props of a TextField. */
  text<Name extends keyof Values & string>(
    name: Name,
  ): { value: Values[Name]; error?: string; onChangeText(text: Values[Name]): void };
  /**
   * Saves what `check` makes of the values, and says whether that went through: `save` throws or gives false if
   * not. `missing` adds faults that `check` cannot see, such as a file that is not chosen.
   */
  submit<Checked>(
    check: ZodType<Checked> | ((values: Values) => Checked),
    save: (checked: Checked) => unknown,
    missing?: Messages,
  ): Promise<boolean>;
}

const fieldOf = (path: string): string => path.replace(/\..*/, '');

/**
 * Every form's state, checked by the rules that the server uses. A refusal stays on it, with what was typed.
 * `otherFields` names the fields that show an error and are not a value of their own.
 */
export function useCheckedForm<Values extends object>(
  initial: Values,
  otherFields: readonly string[] = [],
): CheckedForm<Values> {
  const { control, getValues, setValues, setError, clearErrors, handleSubmit, reset } = useForm<FieldValues>({
    defaultValues: initial,
  });
  const values = useWatch({ control }) as Values;
  const state = useFormState({ control });
  const { root, ...byField } = state.errors as Record<string, FieldError>;
  const errors: Messages = {};
  for (const [name, { message, types }] of Object.entries(byField))
    Object.assign(errors, { [name]: message }, types);
  const [attemptId, setAttemptId] = useState(() => randomUUID());
  const saving = useRef(false);
  const failedCheck = useRef<() => Messages>(undefined);
  const [refusals, setRefusals] = useState(0);
  useEffect(() => {
    if (refusals > 0) announceRefusal();
  }, [refusals]);

  /** An error goes when its field is changed, or when a change elsewhere has put it right. */
  const change: CheckedForm<Values>['change'] = (edit) => {
    const before = getValues();
    const part: FieldValues = typeof edit === 'function' ? edit(before as Values) : edit;
    const changed = Object.keys(part).filter((name) => part[name] !== before[name]);
    setValues(part, { shouldDirty: true });
    const standing = Object.keys(failedCheck.current?.() ?? byField).map(fieldOf);
    const mended = Object.keys(byField).filter((name) => changed.includes(name) || !standing.includes(name));
    clearErrors(['root', ...mended]);
    if (changed.length > 0) setAttemptId(randomUUID());
  };

  function show(faults: Messages, otherwise?: string): false {
    const paths = Object.keys(faults).filter((path) => fieldOf(path) in values || otherFields.includes(path));
    for (const path of paths) {
      const within = Object.entries(faults).filter(([other]) => fieldOf(other) === fieldOf(path));
      setError(fieldOf(path), { message: faults[path], types: Object.fromEntries(within) });
    }
    if (paths.length === 0) setError('root', { message: Object.values(faults)[0] ?? otherwise });
    else setRefusals((count) => count + 1);
    return false;
  }

  const submit: CheckedForm<Values>['submit'] = async (check, save, missing = {}) => {
    if (saving.current) return false;
    const read = () =>
      typeof check === 'function' ? check(getValues() as Values) : check.parse(getValues());
    const lacking = Object.fromEntries(Object.entries(missing).filter(([, message]) => message));
    const findFaults = (): Messages => ({ ...faultsOf(read), ...lacking });
    const faults = findFaults();
    clearErrors();
    failedCheck.current = Object.keys(faults).length > 0 ? findFaults : undefined;
    if (failedCheck.current) return show(faults);
    saving.current = true;
    return handleSubmit(async () => (await save(read())) !== false)()
      .then(Boolean, (error: unknown) => show(faultsIn(error), errorWords(error)))
      .finally(() => {
        saving.current = false;
      });
  };

  const choice: CheckedForm<Values>['choice'] = (name) => ({
    value: values[name],
    error: errors[name],
    onChange: (value) => change((old) => ({ ...old, [name]: value })),
  });

  return {
    values,
    errors,
    problem: root?.message,
    dirty: state.isDirty,
    busy: state.isSubmitting,
    attemptId,
    change,
    reset,
    submit,
    choice,
    text(name) {
      const { onChange, ...field } = choice(name);
      return { ...field, onChangeText: onChange };
    },
  };
}
