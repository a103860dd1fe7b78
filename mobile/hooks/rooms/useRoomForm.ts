import { FieldError, messagesByField } from '@crew-travel/contract/common/fieldError';
import { ZodError } from 'zod';
import { useCheckedForm, type CheckedForm } from '@/hooks/useCheckedForm';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';

export interface RoomForm<Values> extends CheckedForm<Values> {
  /** Gives what `read` makes of the values, or shows the rule that they break. */
  attempt<Result>(read: (values: Values) => Result): Result | undefined;
  /** Closes the form, asking first if that loses typing. */
  dismiss(): Promise<void>;
}

/** The state of a hotel, block or room form. The rules themselves are the contract's. */
export function useRoomForm<Values extends object>(initial: Values, onClose: () => void): RoomForm<Values> {
  const form = useCheckedForm(initial);
  const { mayDiscard } = useUnsavedGuard(form.dirty);
  return {
    ...form,
    attempt(read) {
      try {
        return read(form.values);
      } catch (error) {
        if (error instanceof ZodError) form.showErrors(messagesByField(error.issues));
        else if (error instanceof FieldError) form.showErrors({ [error.field]: error.message });
        else throw error;
        return undefined;
      }
    },
    async dismiss() {
      if (await mayDiscard()) onClose();
    },
  };
}
