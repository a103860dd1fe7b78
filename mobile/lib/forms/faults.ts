import { FieldError, messagesByField } from '@crew-travel/contract/common/fieldError';
import { ZodError } from 'zod';
import { fieldErrors } from '@/lib/api/errors';

/** By field name or, within a list, by dotted path. */
export type Messages = Partial<Record<string, string>>;

/** Fails a form's check at several fields at once. */
export function refuseFields(messages: Messages): never {
  throw new ZodError(
    Object.entries(messages).map(([path, message = '']) => ({ code: 'custom', path: [path], message })),
  );
}

/** What a schema, a rule of the contract or the server has against each field. */
export function faultsIn(error: unknown): Messages {
  if (error instanceof ZodError) return messagesByField(error.issues);
  return error instanceof FieldError ? { [error.field]: error.message } : fieldErrors(error);
}

export function faultsOf(check: () => unknown): Messages {
  try {
    check();
    return {};
  } catch (error) {
    return faultsIn(error);
  }
}
