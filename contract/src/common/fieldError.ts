/** Input that breaks a rule. The server answers it with 400; a form shows the message beside the field. */
export class FieldError extends Error {
  constructor(
    readonly field: string,
    message: string,
    readonly code: string = 'invalidInput',
  ) {
    super(message);
  }
}

interface Issue {
  path: PropertyKey[];
  message: string;
}

/** The first message for each field of a failed schema, keyed by its dotted path. */
export function messagesByField(issues: readonly Issue[]): Record<string, string> {
  return Object.fromEntries([...issues].reverse().map((issue) => [issue.path.join('.'), issue.message]));
}
