import { messagesByField } from '@crew-travel/contract/fieldError';
import { useState } from 'react';
import type { ZodType } from 'zod';
import { errorWords, fieldErrors } from '@/lib/api/errors';
import { useEntry } from './api/useEntry';

interface FieldProps {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

export interface EntryForm<Name extends string> {
  values: Record<Name, string>;
  field(name: Name): FieldProps;
  submit(server: string): void;
  busy: boolean;
  done: boolean;
  error: Error | null;
  /** A failure that belongs to no field. */
  problem: string | null;
}

/** A form that signs someone in, checked by the schema that the server uses. */
export function useEntryForm<Name extends string>(
  path: string,
  schema: ZodType<object>,
  initial: Record<Name, string>,
): EntryForm<Name> {
  const entry = useEntry();
  const [values, setValues] = useState(initial);
  const [messages, setMessages] = useState<Record<string, string | undefined>>({});
  const isBesideField = Object.keys(fieldErrors(entry.error)).some(
    (name) => name !== 'token' && name in values,
  );

  return {
    values,
    field: (name) => ({
      value: values[name],
      error: messages[name],
      onChangeText(text) {
        setValues((before) => ({ ...before, [name]: text }));
        setMessages((before) => ({ ...before, [name]: undefined }));
      },
    }),
    submit(server) {
      if (entry.isPending) return;
      const checked = schema.safeParse(values);
      setMessages(checked.success ? {} : messagesByField(checked.error.issues));
      if (!checked.success) return entry.reset();
      entry.mutate(
        { server, path, body: checked.data },
        { onError: (error) => setMessages(fieldErrors(error)) },
      );
    },
    busy: entry.isPending,
    done: entry.isSuccess,
    error: entry.error,
    problem: entry.error && !isBesideField ? errorWords(entry.error) : null,
  };
}
