import { messagesByField } from '@crew-travel/contract/fieldError';
import { sameValue } from '@crew-travel/contract/sameValue';
import { useState } from 'react';
import type { ZodType } from 'zod';
import { errorWords, fieldErrors } from '@/lib/api/errors';

export interface CheckedForm<Values, Checked> {
  values: Values;
  errors: Partial<Record<string, string>>;
  set: <Name extends keyof Values>(name: Name) => (value: Values[Name]) => void;
  /** Sends the values if the schema takes them. A refusal stays on the form, with what was typed. */
  submit: (send: (checked: Checked) => Promise<void>) => Promise<void>;
  dirty: boolean;
  busy: boolean;
  /** A failure that belongs to no field. */
  problem: string | null;
}

/** A form checked by the schema that the server uses. */
export function useCheckedForm<Values extends object, Checked>(
  schema: ZodType<Checked>,
  initial: Values,
): CheckedForm<Values, Checked> {
  const [opened] = useState(initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<Partial<Record<string, string>>>({});
  const [problem, setProblem] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);

  const showFailure = (error: unknown): void => {
    const byField = fieldErrors(error);
    setErrors(byField);
    if (!Object.keys(byField).some((name) => name in values)) setProblem(errorWords(error));
  };

  return {
    values,
    errors,
    problem,
    busy,
    dirty: !sameValue(values, opened),
    set: (name) => (value) => {
      setValues((before) => ({ ...before, [name]: value }));
      setErrors((before) => ({ ...before, [name]: undefined }));
    },
    async submit(send) {
      if (busy) return;
      const checked = schema.safeParse(values);
      const issues = checked.error?.issues.map(({ path, message }) => ({ path: path.slice(0, 1), message }));
      setErrors(messagesByField(issues ?? []));
      setProblem(null);
      if (!checked.success) return;
      setBusy(true);
      await send(checked.data).catch(showFailure);
      setBusy(false);
    },
  };
}
