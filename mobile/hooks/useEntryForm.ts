import type { ZodType } from 'zod';
import { useEntry } from './api/useEntry';
import { useCheckedForm, type CheckedForm } from './useCheckedForm';

type Values<Name extends string> = Record<Name, string>;

export interface EntryForm<Name extends string> extends Pick<
  CheckedForm<Values<Name>>,
  'values' | 'busy' | 'problem'
> {
  field: CheckedForm<Values<Name>>['text'];
  submit(server: string): void;
  done: boolean;
  error: Error | null;
}

/** A form that signs someone in. */
export function useEntryForm<Name extends string>(
  path: string,
  schema: ZodType<object>,
  initial: Values<Name>,
): EntryForm<Name> {
  const entry = useEntry();
  const { values, text, busy, problem, submit } = useCheckedForm(initial, ['token']);
  return {
    values,
    busy,
    problem,
    field: text,
    done: entry.isSuccess,
    error: entry.error,
    submit: (server) => void submit(schema, values, (body) => entry.mutateAsync({ server, path, body })),
  };
}
