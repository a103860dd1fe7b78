/** An answer other than success that the caller can act on. For bad input, throw the contract's `FieldError`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** Sent beside `code` and `message`. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export function forbidden(message = 'This is not yours to see or change.'): Refusal {
  return new Refusal(403, 'forbidden', message);
}

export function notFound(what: string): Refusal {
  return new Refusal(404, 'notFound', `This ${what} does not exist, or has been removed.`);
}
