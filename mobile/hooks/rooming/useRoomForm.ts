import { FieldError, messagesByField } from '@crew-travel/contract/fieldError';
import { sameValue } from '@crew-travel/contract/sameValue';
import { useState } from 'react';
import { ZodError } from 'zod';
import { useUnsavedGuard } from '../useUnsavedGuard';

type TextName<Values> = { [Name in keyof Values]: Values[Name] extends string ? Name : never }[keyof Values] &
  string;

export interface RoomForm<Values> {
  values: Values;
  errors: Record<string, string>;
  change(part: Partial<Values>): void;
  /** The props of a TextField. */
  text(name: TextName<Values>): { value: string; error?: string; onChangeText(text: string): void };
  /** The props of a DateField, TimeField or ZoneField. */
  parsed(name: TextName<Values>): { value: string; error?: string; onChange(text: string): void };
  /** Gives what `read` makes of the values, or shows the rule that they break. */
  attempt<Result>(read: (values: Values) => Result): Result | undefined;
  /** Closes the form, asking first if that loses typing. */
  dismiss(): Promise<void>;
}

/** The state of a hotel, block or room form. The rules themselves are the contract's. */
export function useRoomForm<Values extends object>(initial: Values, onClose: () => void): RoomForm<Values> {
  const [opened] = useState(initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<Record<string, string>>({});
  const { mayDiscard } = useUnsavedGuard(!sameValue(opened, values));

  const change = (part: Partial<Values>): void => {
    setValues((old) => ({ ...old, ...part }));
    setErrors((old) =>
      Object.fromEntries(Object.entries(old).filter(([path]) => !(path.replace(/\..*/, '') in part))),
    );
  };
  const field = (name: TextName<Values>) => ({ value: String(values[name]), error: errors[name] });
  const setter = (name: TextName<Values>) => (text: string) => change({ [name]: text } as Partial<Values>);

  return {
    values,
    errors,
    change,
    text: (name) => ({ ...field(name), onChangeText: setter(name) }),
    parsed: (name) => ({ ...field(name), onChange: setter(name) }),
    attempt(read) {
      try {
        return read(values);
      } catch (error) {
        if (error instanceof ZodError) setErrors(messagesByField(error.issues));
        else if (error instanceof FieldError) setErrors({ [error.field]: error.message });
        else throw error;
        return undefined;
      }
    },
    async dismiss() {
      if (await mayDiscard()) onClose();
    },
  };
}
